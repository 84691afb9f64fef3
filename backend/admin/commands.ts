import type { Command } from 'commander';
import { parseSiteTime } from '../../domain/siteTime';
import {
  parseCpfArgument,
  parseDateArgument,
  parseIdArgument,
  parsePathArgument,
  parsePdfPathArgument,
  parseReasonArgument,
  parseShiftArgument,
  parseTitleArgument,
  parseZonedTimeArgument,
  type ZonedTime,
} from './argumentParsers';
import { generateBadges } from './badges/generateBadges';
import type { CommandContext } from './commandContext';
import { exportRecords } from './export/exportRecords';
import { importRoster } from './import/importRoster';
import { reopenReport } from './reopenReport';

type ImportArguments = {
  event: string;
  title: string;
  date: string;
  morningEnd?: ZonedTime;
  afternoonEnd?: ZonedTime;
  cancelMissing: boolean;
  updateEmails: boolean;
  dryRun: boolean;
};

function buildImportOptions({ event, morningEnd, afternoonEnd, ...options }: ImportArguments) {
  const getInstant = ({ time, utcOffsetMinutes }: ZonedTime) =>
    parseSiteTime(options.date, time, utcOffsetMinutes);
  const shiftEndsAt = {
    ...(morningEnd && { morning: getInstant(morningEnd) }),
    ...(afternoonEnd && { afternoon: getInstant(afternoonEnd) }),
  };
  return { ...options, eventId: event, shiftEndsAt };
}

/** `getContext` connects to Firebase, and is called only after the arguments are accepted. */
export function addCommands(program: Command, getContext: () => Promise<CommandContext>): void {
  const addEventCommand = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .requiredOption('--event <id>', "the event's document id", parseIdArgument);

  addEventCommand('import-roster', 'Create or update an event from a roster sheet')
    .argument('<file>', 'CSV or XLSX, one row per person and shift', parsePathArgument)
    .requiredOption('--title <text>', "the event's title", parseTitleArgument)
    .requiredOption('--date <date>', 'the exam day, as YYYY-MM-DD', parseDateArgument)
    .option(
      '--morning-end <time>',
      'end of the morning shift at all sites: 13:30 in Brasília time, or 12:30-04:00 (default: the stored end, else 13:00 at each site)',
      parseZonedTimeArgument,
    )
    .option(
      '--afternoon-end <time>',
      'end of the afternoon shift, in the same form (default: the stored end, else 19:00 at each site)',
      parseZonedTimeArgument,
    )
    .option('--cancel-missing', "cancel the event's assignments that the file omits", false)
    .option('--update-emails', 'transfer accounts to changed emails, dropping passwords', false)
    .option('--dry-run', 'validate and print the summary, but write nothing', false)
    .action(async (filePath: string, options: ImportArguments) =>
      importRoster(await getContext(), { ...buildImportOptions(options), filePath }),
    );

  addEventCommand('generate-badges', 'Write A4 sheets of badges for confirmed staff')
    .option('--school <text>', 'only the sites with this school or city')
    .option('--cpf <cpf>', 'only this person', parseCpfArgument)
    .requiredOption('--output-file <file>', 'the PDF file to write', parsePdfPathArgument)
    .action(async (options) => generateBadges(await getContext(), options));

  addEventCommand('export-records', "Write the event's records as CSV files for Excel")
    .requiredOption('--output-directory <directory>', 'created if missing', parsePathArgument)
    .option('--complaints', 'also write all complaints, of any event', false)
    .action(async (options) => exportRecords(await getContext(), options));

  addEventCommand('reopen-absence-report', 'Return a submitted absence report to draft')
    .requiredOption('--school <text>', 'the school, or a part of "school, city"')
    .requiredOption('--room <label>', 'the label, or "Sala 12, Bloco A, Andar 1º" if it repeats')
    .requiredOption('--shift <shift>', 'morning or afternoon', parseShiftArgument)
    .requiredOption(
      '--reason <text>',
      'stored in the report and the action log',
      parseReasonArgument,
    )
    .action(async (options) => reopenReport(await getContext(), options));
}
