import { uniq } from 'es-toolkit';
import { getExpectedCandidates } from '../../../domain/absenceDraft';
import type { Room } from '../../../domain/documents';
import { findEffectiveEntry, hasUnreliableTime } from '../../../domain/entries';
import { SHIFTS, type Shift } from '../../../domain/fields';
import { getRoomRecordId, type Entry } from '../../../domain/records';
import { groupToMap } from '../groupToMap';
import { buildTable, type Columns, type Table } from './csvFile';
import type { ExportData } from './exportData';
import { LOCATION_COLUMNS, sortByLocation, type LocationRow } from './locationColumns';

type SiteRoomShift = { roomId: string; siteId: string; shift: Shift };

function getSiteShiftKey({ siteId, shift }: Omit<SiteRoomShift, 'roomId'>): string {
  return `${siteId}/${shift}`;
}

/** One row for each room and shift that is in use or has a record, with who is responsible. */
function buildRoomRows(data: ExportData) {
  const confirmed = [...data.assignments.values()].filter(({ status }) => status === 'confirmed');
  const staffByRoom = groupToMap(
    confirmed,
    ({ roomId, shift }) => roomId && getRoomRecordId({ roomId, shift }),
  );
  const leadsBySite = groupToMap(
    confirmed.filter(({ role }) => role === 'supervisor' || role === 'coordinator'),
    getSiteShiftKey,
  );
  const formatNames = (assignments: { staffId: string }[]) =>
    uniq(assignments.map(({ staffId }) => data.staffUsers.get(staffId)?.name ?? staffId)).join(
      ', ',
    );

  /** The shifts with staff or with a candidate count of their own; failing that, all the event's. */
  const findShiftsInUse = (room: Room): SiteRoomShift[] => {
    const shifts = SHIFTS.filter(
      (shift) =>
        staffByRoom.has(getRoomRecordId({ roomId: room.id, shift })) ||
        room.expectedCandidatesByShift?.[shift],
    );
    return (shifts.length > 0 ? shifts : data.event.shifts).map((shift) => ({
      roomId: room.id,
      siteId: room.siteId,
      shift,
    }));
  };

  const roomShifts = [
    ...[...data.rooms.values()].flatMap(findShiftsInUse),
    ...data.absenceReports.values(),
    ...data.envelopeReceipts.values(),
  ];
  const rows = Array.from(groupToMap(roomShifts, getRoomRecordId), ([recordId, [roomShift]]) => {
    const staff = staffByRoom.get(recordId) ?? [];
    const leads = leadsBySite.get(getSiteShiftKey(roomShift)) ?? [];
    const coordinators = leads.filter(({ role }) => role === 'coordinator');
    const supervisors = leads.filter(
      ({ role, staffId }) =>
        role === 'supervisor' &&
        staff.some((member) => [member.staffId, member.supervisorId].includes(staffId)),
    );
    return {
      site: data.sites.get(roomShift.siteId),
      room: data.rooms.get(roomShift.roomId),
      shift: roomShift.shift,
      reporterNames: formatNames(staff.filter(({ role }) => role === 'room_supervisor')),
      receiverNames: formatNames(supervisors.length > 0 ? supervisors : coordinators),
      coordinatorNames: formatNames(coordinators),
      report: data.absenceReports.get(recordId),
      receipt: data.envelopeReceipts.get(recordId),
    };
  });
  return sortByLocation(rows, ({ room }) => [room?.building, room?.label, room?.floor].join(' '));
}

function buildFlagColumns<Row extends LocationRow>(
  { event }: ExportData,
  getEntries: (row: Row) => readonly Entry[] | undefined,
): Columns<Row> {
  return {
    'Relógio divergente': (row) => {
      const entry = findEffectiveEntry(getEntries(row) ?? []);
      return entry && row.site && hasUnreliableTime(entry, event, row.site);
    },
    'Registro desfeito': (row) => getEntries(row)?.some(({ revert }) => revert !== null),
  };
}

export function buildAbsenceTable(data: ExportData): Table {
  const rows = buildRoomRows(data).map((row) => ({
    ...row,
    expectedCount: row.room && getExpectedCandidates(row.room, row.shift),
  }));
  return buildTable(rows, {
    ...LOCATION_COLUMNS,
    Situação: ({ report }) =>
      report ? { draft: 'Rascunho', submitted: 'Enviado' }[report.status] : 'Sem registro',
    Responsável: ({ reporterNames }) => reporterNames,
    Coordenação: ({ coordinatorNames }) => coordinatorNames,
    Inscritos: ({ expectedCount }) => expectedCount,
    Ausentes: ({ report }) => report?.declaredCount,
    Presentes: ({ report, expectedCount }) =>
      report?.status === 'submitted' && expectedCount !== undefined
        ? expectedCount - report.declaredCount
        : null,
    'Códigos dos ausentes': ({ report }) => report?.codes.join(' | '),
    'Enviado por': ({ report }) => findEffectiveEntry(report?.entries ?? [])?.authorName,
    'Enviado em': ({ report, site }) => ({ instant: report?.submittedAt, site }),
    ...buildFlagColumns<(typeof rows)[number]>(data, ({ report }) => report?.entries),
  });
}

export function buildEnvelopeTable(data: ExportData): Table {
  const rows = buildRoomRows(data).map((row) => ({
    ...row,
    entry: findEffectiveEntry(row.receipt?.entries ?? []),
  }));
  return buildTable(rows, {
    ...LOCATION_COLUMNS,
    Situação: ({ entry }) => (entry ? 'Recebido' : 'Sem registro'),
    Responsável: ({ receiverNames }) => receiverNames,
    Coordenação: ({ coordinatorNames }) => coordinatorNames,
    Envelopes: ({ entry }) => entry?.envelopeCount,
    'Entregue por': ({ entry }) => entry?.deliveredBy,
    Divergência: ({ entry }) => entry?.discrepancy,
    Observações: ({ entry }) => entry?.notes,
    'Recebido por': ({ entry }) => entry?.authorName,
    'Recebido em': ({ entry, site }) => ({ instant: entry?.at, site }),
    ...buildFlagColumns<(typeof rows)[number]>(data, ({ receipt }) => receipt?.entries),
  });
}
