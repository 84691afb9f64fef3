import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildBackend } from '../../backend/buildBackend';
import { runWithoutTriggers } from './emulatorControl';
import { REPOSITORY_ROOT } from './paths';
import type { StackAddress } from './stackAddress';

const FUNCTIONS_DIRECTORY_NAME = 'functions';

export const DEV_SECRETS = {
  SMTP_PASSWORD: 'dev-smtp-password',
  ACCESS_CODE_HMAC_KEY: 'dev-access-code-hmac-key-0123456789abcdef',
};
export const DEV_SMTP_USER = 'sineta';

function writeEnvironmentFile(file: string, values: Record<string, string | number>) {
  const lines = Object.entries(values).map(([name, value]) => `${name}="${value}"\n`);
  return writeFile(file, lines.join(''));
}

async function writeFunctionsDirectory({ runDirectory, projectId, host, ports }: StackAddress) {
  const functionsDirectory = path.join(runDirectory, FUNCTIONS_DIRECTORY_NAME);
  await buildBackend(functionsDirectory);
  await writeEnvironmentFile(path.join(functionsDirectory, '.secret.local'), DEV_SECRETS);
  await writeEnvironmentFile(path.join(functionsDirectory, `.env.${projectId}`), {
    SMTP_HOST: host,
    SMTP_PORT: ports.smtp,
    SMTP_USER: DEV_SMTP_USER,
    MAIL_FROM: 'Sineta <nao-responda@sineta.example>',
    MIN_INSTANCES: 0,
    METADATA_SERVER_DETECTION: 'none',
  });
}

/** Fills the stack's run directory with everything that the Firebase CLI reads. */
export async function writeFirebaseProject(stack: StackAddress, bindHost: string): Promise<void> {
  const { runDirectory, host, ports } = stack;
  const hasFunctions = stack.emulators.includes('functions');
  if (hasFunctions) await writeFunctionsDirectory(stack);

  const firebaseConfig = {
    firestore: {
      rules: path.join(REPOSITORY_ROOT, 'backend/firestore.rules'),
      indexes: path.join(REPOSITORY_ROOT, 'backend/firestore.indexes.json'),
    },
    ...(hasFunctions && { functions: { source: FUNCTIONS_DIRECTORY_NAME, runtime: 'nodejs22' } }),
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(firebaseConfig));

  // Without a recent `motd.fetched`, the CLI requests its message of the day from the internet.
  await mkdir(path.join(runDirectory, 'configstore'));
  await writeFile(
    path.join(runDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Rebuilds the backend and, if the bundle changed, waits until the running stack has loaded it. */
export async function reloadBackend(stack: StackAddress): Promise<void> {
  const stagedBundle = path.join(stack.runDirectory, `staging-${process.pid}`, 'index.js');
  const loadedBundle = path.join(stack.runDirectory, FUNCTIONS_DIRECTORY_NAME, 'index.js');
  await buildBackend(path.dirname(stagedBundle));
  if ((await readFile(stagedBundle)).equals(await readFile(loadedBundle))) return;

  // The emulator does not watch paths under a dot directory, but it reloads when triggers resume.
  await runWithoutTriggers(stack, () => copyFile(stagedBundle, loadedBundle));
}
