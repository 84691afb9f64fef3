import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { attempt } from 'es-toolkit';
import type { StackAddress } from './stackAddress';
import { waitUntil } from './waitUntil';

/** Includes the CLI's one-time download of the Firestore emulator. */
const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;

/** The Functions emulator starts one process per concurrent invocation; its default limit is 50. */
const MAX_PARALLEL_INVOCATIONS = 4;

const FUNCTIONS_LOADED_MESSAGE = 'Loaded functions definitions from source';
const READY_FILE_NAME = 'ready';

/**
 * `emulators:exec` runs this once the emulators are up, and stops them when it exits. It exits when
 * the stdin pipe closes, so the emulators stop even if this process is killed.
 */
const KEEP_ALIVE_COMMAND = `node -e "fs.writeFileSync('${READY_FILE_NAME}', ''); process.stdin.resume()"`;

/** Starts the Firebase CLI in the stack's run directory. Resolves with the function that stops it. */
export async function startEmulatorProcess(
  stack: StackAddress,
  signal?: AbortSignal,
): Promise<() => Promise<void>> {
  const { projectId, emulators, runDirectory, logFile } = stack;
  // Holds the hub's locator file and the workers' Unix sockets, whose paths must be short.
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'sineta-'));
  const log = await open(logFile, 'a');
  const child = spawn(
    'firebase',
    ['emulators:exec', '--project', projectId, '--only', emulators.join(','), KEEP_ALIVE_COMMAND],
    {
      cwd: runDirectory,
      detached: true,
      stdio: ['pipe', log.fd, log.fd],
      env: {
        ...process.env,
        TMPDIR: temporaryDirectory,
        XDG_CONFIG_HOME: runDirectory,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATIONS),
      },
    },
  );
  const exit = once(child, 'exit');
  await log.close();

  const isReady = () => existsSync(path.join(runDirectory, READY_FILE_NAME));
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  // `process.kill` throws ESRCH when the group has no process left.
  const killProcessGroup = () => attempt(() => child.pid && process.kill(-child.pid, 'SIGKILL'));

  async function stop() {
    // The CLI must exit in order: only it can stop Java, which has a process group of its own.
    child.stdin?.end();
    const killTimer = setTimeout(killProcessGroup, STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(killTimer);
    killProcessGroup();
    await rm(temporaryDirectory, { recursive: true, force: true });
  }

  try {
    await waitUntil(() => isReady() || hasExited() || signal?.aborted, {
      description: 'the Firebase emulators to start',
      timeoutMs: START_TIMEOUT_MS,
    });
    signal?.throwIfAborted();
    // The CLI keeps running after it fails to load the backend.
    const logText = await readFile(logFile, 'utf8');
    const lacksFunctions =
      emulators.includes('functions') && !logText.includes(FUNCTIONS_LOADED_MESSAGE);
    if (hasExited() || lacksFunctions) {
      throw new Error(`The Firebase emulators failed to start:\n${logText}`);
    }
    return stop;
  } catch (error) {
    child.kill('SIGINT');
    await stop();
    throw error;
  }
}
