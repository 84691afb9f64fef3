import { randomInt } from 'node:crypto';
import { addDays, addHours } from 'date-fns';
import { mapValues } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { serializeDocument } from '../../../backend/firestore/serializeDocument';
import { appendCpfCheckDigits } from '../../../domain/cpf';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../../../domain/documents';
import { getSiteDate } from '../../../domain/siteTime';
import { createUniqueId } from '../../support/adminClients';

/** Everyone has one assignment: confirmed, in the morning and at the main site unless stated. */
const ROSTER = {
  proctor: { role: 'proctor', room: 'room', supervisor: 'supervisor' },
  otherProctor: { role: 'proctor', room: 'room', supervisor: 'supervisor' },
  roomSupervisor: { role: 'room_supervisor', room: 'room', supervisor: 'supervisor' },
  otherRoomSupervisor: {
    role: 'room_supervisor',
    room: 'otherRoom',
    supervisor: 'otherSupervisor',
  },
  supervisor: { role: 'supervisor', supervisor: 'coordinator' },
  otherSupervisor: { role: 'supervisor', supervisor: 'coordinator' },
  coordinator: { role: 'coordinator' },
  otherSiteCoordinator: { role: 'coordinator', site: 'otherSite' },
  otherShiftCoordinator: { role: 'coordinator', shift: 'afternoon' },
  invitedCoordinator: { role: 'coordinator', status: 'invited' },
  cancelledCoordinator: { role: 'coordinator', status: 'cancelled' },
  expiredCoordinator: { role: 'coordinator', ageDays: 31 },
  inactiveCoordinator: { role: 'coordinator', active: false },
};
export type MemberName = keyof typeof ROSTER;
export const MEMBER_NAMES = Object.keys(ROSTER) as MemberName[];

/**
 * An exam whose arrival time is an hour after `now`, as the back office would type it: required
 * fields only, ids with no pattern, and emails in mixed case.
 */
export function buildExam(now: number) {
  const ids = Object.fromEntries(
    ['event', 'site', 'otherSite', 'room', 'otherRoom', ...MEMBER_NAMES].map((name) => [
      name,
      createUniqueId('Id'),
    ]),
  );
  const members = mapValues(ROSTER, (entry, name) => {
    const { role, room, supervisor, site = 'site', shift = 'morning' } = entry;
    const { status = 'confirmed', ageDays = 0, active = true } = entry;
    const user = {
      id: ids[name],
      authId: createUniqueId('uid'),
      name: `Nome ${name}`,
      cpf: appendCpfCheckDigits(String(randomInt(10 ** 8, 10 ** 9))),
      email: `${ids[name]}@Example.test`,
      hasPassword: false,
      active,
    };
    const assignment = {
      id: createUniqueId('Id'),
      eventId: ids.event,
      staffId: user.id,
      siteId: ids[site],
      ...(room && { roomId: ids[room] }),
      shift,
      role,
      arrivalTime: addDays(addHours(now, 1), -ageDays).toISOString(),
      supervisorId: ids[supervisor] ?? null,
      status,
      badgeCode: createUniqueId('badge'),
    };
    return { ...user, user, assignment };
  });

  const date = getSiteDate(new Date(now).toISOString(), DEFAULT_UTC_OFFSET_MINUTES);
  const site = { eventId: ids.event, city: 'Recife', school: 'Escola Modelo', address: 'Rua A, 1' };
  const room = {
    siteId: ids.site,
    building: 'A',
    floor: '1',
    capacity: 40,
    expectedCandidates: 35,
  };
  const collections = {
    events: [{ id: ids.event, title: 'Concurso', date, shifts: ['morning', 'afternoon'] }],
    sites: [ids.site, ids.otherSite].map((id) => ({ id, ...site })),
    rooms: [ids.room, ids.otherRoom].map((id, index) => ({ id, ...room, label: `10${index}` })),
    staffUsers: Object.values(members).map(({ user }) => user),
    assignments: Object.values(members).map(({ assignment }) => assignment),
  };
  return { ids, members, collections };
}

export type Exam = ReturnType<typeof buildExam>;

export async function writeCollections(
  database: Firestore,
  collections: Record<string, { id: string }[]>,
) {
  const batch = database.batch();
  for (const [name, documents] of Object.entries(collections)) {
    for (const document of documents) {
      batch.set(database.collection(name).doc(document.id), serializeDocument(document));
    }
  }
  await batch.commit();
}

/** Builders of valid actions on the proctor's assignment and room, dated `minute` after `now`. */
export function createActionBuilders({ ids, members }: Exam, now: number) {
  const { id: assignmentId, badgeCode: scannedCode } = members.proctor.assignment;
  const room = { roomId: ids.room, shift: 'morning' };
  const absences = { ...room, declaredCount: 2, codes: ['A', 'B'] };
  const payloads = {
    recordCheckIn: { assignmentId, scannedCode },
    recordWorkStart: { assignmentId, scannedCode },
    recordWorkEnd: { assignmentId, scannedCode },
    revertWorkEntry: { assignmentId, reason: 'wrong_person' },
    saveAbsenceDraft: { ...absences, revision: 1 },
    submitAbsenceReport: absences,
    recordEnvelopeReceipt: { ...room, envelopeCount: 2, deliveredBy: 'Ana', discrepancy: false },
    revertEnvelopeReceipt: { ...room, reason: 'wrong_count' },
  };
  return mapValues(payloads, (payload, type) => (minute = 0, overrides = {}) => ({
    id: createUniqueId('action'),
    type,
    payload: { ...payload, ...overrides },
    createdAt: new Date(now + minute * 60_000).toISOString(),
  }));
}
