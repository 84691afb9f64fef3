import { sortBy } from 'es-toolkit';
import type { ActionErrorCode } from '../../../domain/actions/results';
import type { ActionType } from '../../../domain/actions/schemas';
import { formatCpf } from '../../../domain/cpf';
import { buildTable, type Table } from './csvFile';
import type { ExportData } from './exportData';
import { LOCATION_COLUMNS } from './locationColumns';

const ACTION_LABELS = new Map(
  Object.entries({
    recordCheckIn: 'Check-in',
    recordWorkStart: 'Entrada',
    recordWorkEnd: 'Saída',
    revertWorkEntry: 'Desfazer entrada ou saída',
    saveAbsenceDraft: 'Rascunho de ausentes',
    submitAbsenceReport: 'Envio de ausentes',
    recordEnvelopeReceipt: 'Recebimento de envelopes',
    revertEnvelopeReceipt: 'Desfazer recebimento de envelopes',
  } satisfies Record<ActionType, string>),
);

const REASON_LABELS: Record<ActionErrorCode, string> = {
  already_recorded: 'Já registrado',
  already_submitted: 'Já enviado',
  invalid_action: 'Registro malformado',
  invalid_document: 'Cadastro com dados inválidos',
  not_found: 'Escala ou sala não encontrada',
  not_authorized: 'Sem permissão',
  assignment_not_confirmed: 'Escala não confirmada',
  assignment_reassigned: 'Escala passada a outra pessoa',
  badge_mismatch: 'Crachá não confere',
  check_in_not_open: 'Check-in ainda não aberto',
  check_in_closed: 'Check-in encerrado',
  no_start: 'Saída sem entrada',
  end_before_start: 'Saída anterior à entrada',
  entry_not_found: 'Registro a desfazer não encontrado',
  too_many_entries: 'Limite de registros atingido',
  invalid_code_length: 'Código vazio ou longo demais',
  too_many_codes: 'Limite de códigos excedido',
  duplicate_code: 'Código repetido',
  staff_badge: 'Crachá de colaborador entre os ausentes',
  count_over_capacity: 'Ausentes acima da capacidade da sala',
  count_mismatch: 'Quantidade diferente dos códigos lidos',
  report_reopened: 'Anterior à reabertura da lista de ausentes',
  envelope_count_invalid: 'Quantidade de envelopes inválida',
  notes_required: 'Divergência sem observações',
  notes_too_long: 'Observações longas demais',
};

export function buildRejectedActionTable(data: ExportData): Table {
  const rows = sortBy(data.rejectedActions, ['receivedAt', 'createdAt']).map((action) => {
    const { assignmentId, roomId, expectedStaffId } = action.payload;
    const assignment = data.assignments.get(String(assignmentId));
    return {
      ...action,
      site: data.sites.get(action.siteId ?? ''),
      room: data.rooms.get(String(roomId ?? assignment?.roomId)),
      author: data.staffUsers.get(action.staffId),
      subject: data.staffUsers.get(String(expectedStaffId ?? assignment?.staffId)),
    };
  });
  return buildTable(rows, {
    Ação: ({ type }) => ACTION_LABELS.get(type ?? '') ?? type,
    Motivo: ({ errorCode }) => errorCode && REASON_LABELS[errorCode],
    'Código do erro': ({ errorCode }) => errorCode,
    'Colaborador(a)': ({ subject }) => subject?.name,
    CPF: ({ subject }) => subject && formatCpf(subject.cpf),
    ...LOCATION_COLUMNS,
    'Registrado por': ({ staffName }) => staffName,
    'CPF de quem registrou': ({ author }) => author && formatCpf(author.cpf),
    'Registrado em': ({ createdAt, site }) => ({ instant: createdAt, site }),
    'Recebido em': ({ receivedAt, site }) => ({ instant: receivedAt, site }),
    Conteúdo: ({ rawAction, payload }) => rawAction ?? JSON.stringify(payload),
  });
}
