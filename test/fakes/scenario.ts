import { vi } from 'vitest';
import {
  generateSite,
  getMemberByRole,
  type SiteSize,
  type StaffMember,
} from '../../dev/data/generateSite';
import { buildConsecutiveSchedule } from '../../dev/data/schedule';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../../domain/documents';
import { SHIFTS, type Role, type Shift } from '../../domain/fields';
import { createFakeBackend } from './fakeBackend';
import { createFakePhone } from './fakePhone';

const EXAM_MORNING = '2027-03-14T09:30:00.000Z';

const SMALL_SITE = { roomCount: 4, supervisorCount: 2, proctorCount: 4, supportCount: 0 };

export async function advanceTime(durationMs = 1000): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** A site on a fake backend, with fake timers set to the morning's arrival time. */
export function createScenario(size: SiteSize = SMALL_SITE, shifts: readonly Shift[] = SHIFTS) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  vi.clearAllTimers();
  vi.setSystemTime(EXAM_MORNING);
  const schedule = buildConsecutiveSchedule(shifts, new Date(), DEFAULT_UTC_OFFSET_MINUTES);
  const site = generateSite({ size, seed: 1, schedule });
  const backend = createFakeBackend(site);
  let phoneCount = 0;

  /** `assignment` is the morning's. */
  function getMember(role: Role, index = 0) {
    const member = getMemberByRole(site, role, index);
    return { ...member, assignment: member.assignments[0]! };
  }

  /** A started phone; with `member`, signed in and with the whole scope stored. */
  async function createPhone(member?: StaffMember) {
    const phone = createFakePhone(backend, `phone${++phoneCount}`);
    await phone.store.start();
    if (member) await phone.signIn(member);
    await advanceTime();
    return phone;
  }

  return {
    site,
    backend,
    getMember,
    createPhone,
    siteId: site.sites[0].id,
    /** The room of `roomSupervisor` and `proctor`, who are in the team of `supervisor`. */
    room: site.rooms[0]!,
    coordinator: getMember('coordinator'),
    supervisor: getMember('supervisor'),
    roomSupervisor: getMember('room_supervisor'),
    proctor: getMember('proctor'),
  };
}
