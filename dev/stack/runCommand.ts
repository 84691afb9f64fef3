import { once } from 'node:events';
import { PrerequisiteError } from './prerequisites';

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

export function printError(error: unknown): void {
  console.error(error instanceof PrerequisiteError ? error.message : error);
}

/** Runs a command's `main`, aborts `signal` on Ctrl-C or termination, and exits when it settles. */
export function runCommand(main: (signal: AbortSignal) => Promise<void>): void {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(name, () => controller.abort());
  void main(controller.signal)
    .catch((error: unknown) => {
      process.exitCode = 1;
      if (!controller.signal.aborted) printError(error);
    })
    .finally(() => process.exit());
}
