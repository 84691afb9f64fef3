import { addDays } from 'date-fns/addDays';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../../domain/documents';
import type { Role } from '../../domain/fields';
import {
  generateSite,
  getMemberByRole,
  SITE_SIZES,
  type Dataset,
  type GeneratedSite,
  type StaffMember,
} from './generateSite';
import { buildOpenSchedule, buildStandardSchedule } from './schedule';

const SMALL_SITE_SIZE = { roomCount: 3, supervisorCount: 1, proctorCount: 3, supportCount: 0 };
const DAYS_TO_UPCOMING_EVENT = 14;

export type TestLogin = { label: string; member: StaffMember };
export type DemoData = Dataset & { logins: TestLogin[] };

/** Gives the assignments of `source` to the people who hold the same positions in `target`. */
function transferAssignments(source: GeneratedSite, target: GeneratedSite): void {
  const holders = new Map<string | null, StaffMember>(
    source.staff.map((member) => {
      const index = source.staff.filter(({ role }) => role === member.role).indexOf(member);
      return [member.id, getMemberByRole(target, member.role, index)];
    }),
  );
  for (const assignment of source.staff.flatMap(({ assignments }) => assignments)) {
    const holder = holders.get(assignment.staffId);
    const supervisorId = holders.get(assignment.supervisorId)?.id ?? null;
    holder?.assignments.push({
      ...assignment,
      staffId: holder.id,
      badgeCode: holder.badgeCode,
      supervisorId,
    });
  }
}

/** People, ids and codes are the same in every call; only dates, times and shifts follow `now`. */
export function buildDemoData(now: Date): DemoData {
  const schedule = buildOpenSchedule(now, DEFAULT_UTC_OFFSET_MINUTES);
  const main = generateSite({ size: SITE_SIZES.typical, seed: 11, idPrefix: 'demo', schedule });

  const second = generateSite({
    size: SMALL_SITE_SIZE,
    seed: 22,
    idPrefix: 'demo-second',
    eventId: main.events[0].id,
    schedule,
  });
  second.sites[0].school = 'Colégio Municipal Anísio Teixeira';
  second.sites[0].address = 'Avenida dos Ipês, 1.150, Vila Nova';

  const upcoming = generateSite({
    size: SMALL_SITE_SIZE,
    seed: 33,
    idPrefix: 'demo-upcoming',
    schedule: buildStandardSchedule(
      addDays(now, DAYS_TO_UPCOMING_EVENT),
      DEFAULT_UTC_OFFSET_MINUTES,
    ),
  });
  upcoming.events[0].title = 'Processo Seletivo do Hospital Regional';
  upcoming.sites[0].school = 'Instituto de Educação Cora Coralina';
  upcoming.sites[0].address = 'Praça da Matriz, 35, Centro';

  const logins: TestLogin[] = [];
  function addLogin(label: string, mailbox: string, role: Role, index = 0): StaffMember {
    const member = getMemberByRole(main, role, index);
    member.email = `${mailbox}@sineta.example`;
    logins.push({ label, member });
    return member;
  }

  addLogin('Coordinator', 'coordenador', 'coordinator');
  addLogin('Supervisor', 'supervisor', 'supervisor');
  addLogin('Room supervisor', 'chefe', 'room_supervisor');
  const proctor = addLogin('Proctor', 'fiscal', 'proctor');
  addLogin('Reader', 'ledor', 'reader');
  addLogin('Interpreter', 'interprete', 'interpreter');
  addLogin('Other role', 'apoio', 'other');
  addLogin('Proctor on both shifts', 'integral', 'proctor', 1);
  addLogin('No password', 'sem.senha', 'proctor', 2).hasPassword = false;
  addLogin('No assignments', 'sem.escala', 'proctor', 3).assignments = [];
  addLogin('Inactive', 'inativo', 'proctor', 4).active = false;

  // Where a room has a second proctor, that person works only the open shift.
  for (const member of main.staff
    .filter(({ role }) => role === 'proctor')
    .slice(main.rooms.length)) {
    member.assignments = member.assignments.filter(({ shift }) => shift === schedule.openShift);
  }

  transferAssignments(upcoming, main);
  for (const assignment of proctor.assignments) {
    if (assignment.shift === schedule.openShift) continue;
    assignment.status = assignment.eventId === main.events[0].id ? 'cancelled' : 'invited';
  }

  return {
    events: [...main.events, ...upcoming.events],
    sites: [...main.sites, ...second.sites, ...upcoming.sites],
    rooms: [...main.rooms, ...second.rooms, ...upcoming.rooms],
    staff: [...main.staff, ...second.staff],
    logins,
  };
}
