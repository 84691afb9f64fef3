import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { CommandContext } from '../commandContext';
import { runWithProgress } from '../progress';
import { buildAttendanceTable } from './attendanceTable';
import { loadComplaintTable } from './complaintTable';
import { writeCsvFile, type Table } from './csvFile';
import { loadExportData } from './exportData';
import { buildRejectedActionTable } from './rejectedActionTable';
import { buildAbsenceTable, buildEnvelopeTable } from './roomTables';

type ExportOptions = { event: string; outputDirectory: string; complaints: boolean };

export async function exportRecords(
  context: CommandContext,
  options: ExportOptions,
): Promise<void> {
  const { output } = context;
  const data = await runWithProgress(output, 'Reading the records', () =>
    loadExportData(context, options.event),
  );

  await mkdir(options.outputDirectory, { recursive: true });
  const writeTable = async (fileName: string, table: Table) => {
    const filePath = join(options.outputDirectory, fileName);
    await writeCsvFile(filePath, table);
    output.log(`Wrote ${filePath} (rows: ${table.rows.length})`);
  };
  await writeTable('attendance.csv', buildAttendanceTable(data));
  await writeTable('absences.csv', buildAbsenceTable(data));
  await writeTable('envelopes.csv', buildEnvelopeTable(data));
  await writeTable('rejected-actions.csv', buildRejectedActionTable(data));
  if (options.complaints) await writeTable('complaints.csv', await loadComplaintTable(context));
}
