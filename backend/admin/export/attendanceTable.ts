import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { compact, uniq } from 'es-toolkit';
import { formatCpf } from '../../../domain/cpf';
import type { Assignment } from '../../../domain/documents';
import {
  findEffectiveCheckIn,
  findEffectiveWork,
  hasUnreliableTime,
  isSelfRecorded,
} from '../../../domain/entries';
import { formatRole, STATUS_LABELS } from '../labels';
import { buildTable, type Table } from './csvFile';
import type { ExportData } from './exportData';
import { LOCATION_COLUMNS, sortByLocation } from './locationColumns';

type AssignmentScope = Pick<Assignment, 'id' | 'siteId' | 'shift'>;

function formatHolderStatus(assignment: Assignment | undefined, staffId: string): string {
  if (!assignment) return 'Escala não encontrada';
  return assignment.staffId === staffId ? STATUS_LABELS[assignment.status] : 'Substituído';
}

/** One row for the confirmed holder and for each other person with entries, each with their own. */
function buildHolderRows(data: ExportData, { id, siteId, shift }: AssignmentScope) {
  const assignment = data.assignments.get(id);
  const site = data.sites.get(siteId);
  const checkInEntries = data.checkIns.get(id)?.entries ?? [];
  const workEntries = data.workLogs.get(id)?.entries ?? [];
  const entries = [...checkInEntries, ...workEntries];
  const holders = assignment?.status === 'confirmed' ? [assignment, ...entries] : entries;

  return uniq(holders.map(({ staffId }) => staffId)).map((staffId) => {
    const user = data.staffUsers.get(staffId);
    const checkIn = findEffectiveCheckIn(checkInEntries, staffId);
    const { start, end } = findEffectiveWork(workEntries, staffId);
    return {
      name: user?.name ?? `staffUsers/${staffId}`,
      cpf: user && formatCpf(user.cpf),
      site,
      room: data.rooms.get(assignment?.roomId ?? ''),
      shift,
      role: assignment && formatRole(assignment),
      status: formatHolderStatus(assignment, staffId),
      checkIn,
      start,
      end,
      hasClockSkew: compact([checkIn, start, end]).some(
        (entry) => !site || hasUnreliableTime(entry, data.event, site),
      ),
      hasRevert: entries.some((entry) => entry.staffId === staffId && entry.revert !== null),
    };
  });
}

export function buildAttendanceTable(data: ExportData): Table {
  // The records of a deleted assignment stand in for it.
  const scopes = new Map<string, AssignmentScope>([
    ...data.checkIns,
    ...data.workLogs,
    ...data.assignments,
  ]);
  const rows = [...scopes.values()].flatMap((scope) => buildHolderRows(data, scope));
  return buildTable(
    sortByLocation(rows, ({ name }) => name),
    {
      Nome: ({ name }) => name,
      CPF: ({ cpf }) => cpf,
      ...LOCATION_COLUMNS,
      Função: ({ role }) => role,
      Situação: ({ status }) => status,
      'Check-in': ({ checkIn, site }) => ({ instant: checkIn?.at, site }),
      Entrada: ({ start, site }) => ({ instant: start?.at, site }),
      Saída: ({ end, site }) => ({ instant: end?.at, site }),
      'Minutos trabalhados': ({ start, end }) =>
        start && end && differenceInMinutes(end.at, start.at),
      'Entrada registrada por': ({ start }) => start?.authorName,
      'Saída registrada por': ({ end }) => end?.authorName,
      'Registro próprio': ({ start, end }) => compact([start, end]).some(isSelfRecorded),
      'Relógio divergente': ({ hasClockSkew }) => hasClockSkew,
      'Registro desfeito': ({ hasRevert }) => hasRevert,
      'Sem saída': ({ start, end }) => start !== undefined && end === undefined,
    },
  );
}
