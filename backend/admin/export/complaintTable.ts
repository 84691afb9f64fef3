import { compact, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { ComplaintInput } from '../../../domain/callables';
import { formatCpf } from '../../../domain/cpf';
import { defaultToNull, idSchema, instantSchema } from '../../../domain/fields';
import { parseSnapshots } from '../../firestore/parseSnapshot';
import type { CommandContext } from '../commandContext';
import { loadStaffUsers } from '../eventData';
import { buildTable, type Table } from './csvFile';

const CATEGORY_LABELS = new Map(
  Object.entries({
    payment: 'Pagamento',
    working_conditions: 'Alimentação e condições de trabalho',
    harassment: 'Assédio ou discriminação',
    staff_conduct: 'Conduta da equipe',
    fraud: 'Suspeita de fraude',
    materials: 'Material ou local',
    app: 'Aplicativo',
    other: 'Outro',
  } satisfies Record<ComplaintInput['category'], string>),
);

const storedComplaintSchema = z.object({
  reference: z.string(),
  category: z.string(),
  text: z.string(),
  anonymous: z.boolean(),
  staffId: defaultToNull(idSchema),
  createdAt: instantSchema,
});

/** Complaints belong to no event or site, so this lists all of them, in Brasília time. */
export async function loadComplaintTable(context: CommandContext): Promise<Table> {
  const { docs } = await context.database.collection('complaints').get();
  const complaints = parseSnapshots(storedComplaintSchema, docs, context.onMalformed);
  const senders = await loadStaffUsers(context, compact(complaints.map(({ staffId }) => staffId)));
  const rows = sortBy(complaints, ['createdAt', 'reference']).map((complaint) => ({
    ...complaint,
    sender: senders.get(complaint.staffId ?? ''),
  }));
  return buildTable(rows, {
    Protocolo: ({ reference }) => reference,
    Data: ({ createdAt, anonymous }) => ({ instant: createdAt, isDateOnly: anonymous }),
    Categoria: ({ category }) => CATEGORY_LABELS.get(category) ?? category,
    Anônima: ({ anonymous }) => anonymous,
    Nome: ({ sender }) => sender?.name,
    CPF: ({ sender }) => sender && formatCpf(sender.cpf),
    'E-mail': ({ sender }) => sender?.email,
    Texto: ({ text }) => text,
  });
}
