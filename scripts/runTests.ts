import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { createRunDirectory, REPOSITORY_ROOT } from '../dev/stack/paths';
import { printError, runCommand } from '../dev/stack/runCommand';
import { acquireStack, type RunningStack } from '../dev/stack/startStack';
import packageJson from '../package.json';
import { countResults, type TestCounts } from './testReports';

const EMULATOR_SCRIPTS = ['test:rules', 'test:integration', 'test:e2e'];

type ScriptResult = TestCounts & { seconds: number };

function getReporterArguments(command: string, reportFile: string): string[] {
  if (command.startsWith('vitest'))
    return ['--reporter=default', '--reporter=json', `--outputFile=${reportFile}`];
  if (command.startsWith('jest')) return ['--json', `--outputFile=${reportFile}`];
  return command.startsWith('playwright') ? ['--reporter=list,json', '--forbid-only'] : [];
}

async function runScript(name: string, command: string, reportFile: string): Promise<TestCounts> {
  const child = spawn('npm', ['run', name, '--', ...getReporterArguments(command, reportFile)], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'exit');
  const report: unknown = existsSync(reportFile)
    ? JSON.parse(readFileSync(reportFile, 'utf8'))
    : undefined;
  return countResults(child.exitCode === 0, report);
}

runCommand(async (signal) => {
  const scripts = Object.entries(packageJson.scripts).filter(([name]) =>
    /^(check|test):/.test(name),
  );
  const reportDirectory = await createRunDirectory('reports');
  const results: Record<string, ScriptResult> = {};
  let stack: RunningStack | undefined;

  for (const [index, [name, command]] of scripts.entries()) {
    const startTime = performance.now();
    let counts = countResults(false);
    try {
      signal.throwIfAborted();
      if (EMULATOR_SCRIPTS.includes(name)) {
        stack ??= await acquireStack({ signal });
        process.env.SINETA_STACK_FILE = stack.addressFile;
      }
      counts = await runScript(name, command, path.join(reportDirectory, `${index}.json`));
    } catch (error) {
      if (!signal.aborted) printError(error);
    }
    results[name] = { ...counts, seconds: Math.round((performance.now() - startTime) / 1000) };
  }
  await stack?.stop();
  rmSync(reportDirectory, { recursive: true });

  const passedCount = sumBy(Object.values(results), ({ passed }) => passed);
  const failedCount = sumBy(Object.values(results), ({ failed }) => failed);
  console.table(results);
  console.log(`${passedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
});
