import { expect, it } from 'vitest';
import { runAdmin } from './runAdmin';

async function runWithoutFirebase(commandLine: string) {
  const lines: string[] = [];
  const appendLine = (line: string) => lines.push(line);
  const exitCode = await runAdmin(commandLine.split(' '), {
    programName: 'admin',
    connect: (projectId) => Promise.reject(new Error(`${projectId} is unreachable`)),
    output: { log: appendLine, error: appendLine },
  });
  return { exitCode, text: lines.join('\n') };
}

const IMPORT = 'import-roster a.csv --project p --event e --title T';

it.each([
  ['--help', 0, /reopen-absence-report[^]*Exit codes/],
  ['import-roster --help', 0, /--morning-end[^]*Brasília/],
  ['export-records --event e --output-directory out', 2, /--project <id>' not specified/],
  ['export-records --project p --event a/b', 2, /'a\/b' is invalid/],
  [`${IMPORT} --date 03/04/2030`, 2, /YYYY-MM-DD/],
  [`${IMPORT} --date 2030-02-30`, 2, /YYYY-MM-DD/],
  [`${IMPORT} --date 2030-03-10 --morning-end 13:00+04:00`, 2, /Expected a time/],
  ['generate-badges --project p --event e --output-file roster.csv', 2, /ends in \.pdf/],
  ['generate-badges --project p --event e --cpf 123', 2, /valid check digits/],
  ['reopen-absence-report --project p --event e --shift night', 2, /Expected morning/],
  [`${IMPORT} --date 2030-03-10`, 3, /p is unreachable/],
])('%s exits with %i', async (commandLine, exitCode, pattern) => {
  expect(await runWithoutFirebase(commandLine)).toEqual({
    exitCode,
    text: expect.stringMatching(pattern),
  });
});
