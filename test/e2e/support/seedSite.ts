import { randomInt } from 'node:crypto';
import { startOfMinute } from 'date-fns/startOfMinute';
import {
  generateSite,
  getMemberByRole,
  type GeneratedSite,
  type SiteSize,
} from '../../../dev/data/generateSite';
import { buildConsecutiveSchedule, type Schedule } from '../../../dev/data/schedule';
import { seedDataset } from '../../../dev/data/seedDataset';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../../../domain/documents';
import type { Shift } from '../../../domain/fields';
import { formatSiteTime } from '../../../domain/siteTime';
import { createUniqueId, getAdminClients } from '../../support/adminClients';

const DEFAULT_SIZE: SiteSize = {
  roomCount: 1,
  supervisorCount: 1,
  proctorCount: 3,
  supportCount: 0,
};

export type TestSite = ReturnType<typeof describeSite>;

type SeedOptions = Partial<SiteSize> & {
  utcOffsetMinutes?: number;
  /** Consecutive six-hour shifts from `arrivalTime`. Everyone works all of them. */
  shifts?: Shift[];
  arrivalTime?: Date;
  /** Exact dates and times, instead of `shifts` and `arrivalTime`. */
  schedule?: Schedule;
  /** Edits the generated documents in place before they are written. */
  customize?: (site: TestSite) => void;
};

function describeSite(dataset: GeneratedSite) {
  const [site] = dataset.sites;
  return {
    ...dataset,
    event: dataset.events[0],
    site,
    room: dataset.rooms[0]!,
    coordinator: getMemberByRole(dataset, 'coordinator'),
    supervisor: getMemberByRole(dataset, 'supervisor'),
    roomSupervisor: getMemberByRole(dataset, 'room_supervisor'),
    proctor: getMemberByRole(dataset, 'proctor'),
    proctors: dataset.staff.filter(({ role }) => role === 'proctor'),
    /** `HH:mm` at the site, as the app shows it. */
    formatTime: (instant: Date | string) =>
      formatSiteTime(new Date(instant).toISOString(), site.utcOffsetMinutes),
  };
}

/** Seeds a site that shares no id, email or CPF with another test. */
export async function seedSite({
  utcOffsetMinutes = DEFAULT_UTC_OFFSET_MINUTES,
  shifts = ['morning'],
  arrivalTime = startOfMinute(new Date()),
  schedule = buildConsecutiveSchedule(shifts, arrivalTime, utcOffsetMinutes),
  customize,
  ...size
}: SeedOptions = {}): Promise<TestSite> {
  const site = describeSite(
    generateSite({
      size: { ...DEFAULT_SIZE, ...size },
      seed: randomInt(2 ** 31),
      idPrefix: createUniqueId('test'),
      utcOffsetMinutes,
      schedule,
    }),
  );
  customize?.(site);
  await seedDataset(getAdminClients(), site);
  return site;
}
