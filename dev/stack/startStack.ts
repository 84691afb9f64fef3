import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { zipObject } from 'es-toolkit';
import { DEMO_PROJECT_ID, LOOPBACK_HOST } from '../constants';
import { enableEnumerationProtection } from './emulatorControl';
import { startEmulatorProcess } from './emulatorProcess';
import { DEV_SECRETS, DEV_SMTP_USER, reloadBackend, writeFirebaseProject } from './firebaseProject';
import { createRunDirectory } from './paths';
import { allocatePort, checkRequiredPrograms, PrerequisiteError } from './prerequisites';
import {
  emulatorNameSchema,
  portNameSchema,
  readStackAddress,
  type EmulatorName,
  type PortName,
  type StackAddress,
} from './stackAddress';

type StackOptions = {
  emulators?: EmulatorName[];
  /** Services that are not listed take a free port. */
  fixedPorts?: Partial<Record<PortName, number>>;
  /** The interface on which the emulators and the inbox's web page listen. */
  bindHost?: string;
  addressFile?: string;
  /** Aborts the start-up. */
  signal?: AbortSignal;
};

export type RunningStack = StackAddress & { addressFile: string; stop(): Promise<void> };

async function startInbox({ host, ports, runDirectory }: StackAddress, bindHost: string) {
  const { MailDev } = await import('maildev');
  const inbox = new MailDev({
    ip: host,
    smtp: ports.smtp,
    incomingUser: DEV_SMTP_USER,
    incomingPass: DEV_SECRETS.SMTP_PASSWORD,
    webIp: bindHost,
    web: ports.inbox,
    mailDirectory: path.join(runDirectory, 'mail'),
    silent: true,
  });
  await inbox.start();
  return () => inbox.stop();
}

/** Starts the Firebase emulators, with a fresh build of the backend, and an SMTP inbox. */
export async function startStack(options: StackOptions = {}): Promise<RunningStack> {
  const { emulators = emulatorNameSchema.options, fixedPorts, bindHost = LOOPBACK_HOST } = options;
  checkRequiredPrograms();
  const portNames = portNameSchema.options;
  const portNumbers = await Promise.all(
    portNames.map((name) => allocatePort(name, bindHost, fixedPorts?.[name])),
  );
  const runDirectory = await createRunDirectory('stack');
  const addressFile = path.resolve(options.addressFile ?? path.join(runDirectory, 'address.json'));
  const stack: StackAddress = {
    projectId: DEMO_PROJECT_ID,
    host: LOOPBACK_HOST,
    ports: zipObject(portNames, portNumbers),
    emulators,
    runDirectory,
    logFile: path.join(runDirectory, 'emulators.log'),
  };

  const stopCallbacks: (() => Promise<void>)[] = [];
  async function stop() {
    for (const stopService of stopCallbacks.splice(0).reverse()) await stopService();
    await rm(addressFile, { force: true });
    await rm(runDirectory, { recursive: true, force: true });
  }

  try {
    await writeFirebaseProject(stack, bindHost);
    stopCallbacks.push(await startInbox(stack, bindHost));
    stopCallbacks.push(await startEmulatorProcess(stack, options.signal));
    if (emulators.includes('auth')) await enableEnumerationProtection(stack);
    await writeFile(addressFile, JSON.stringify(stack, null, 2));
    return { ...stack, addressFile, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Reuses the stack named by SINETA_STACK_FILE, which `stop` leaves running, or starts one. */
export async function acquireStack(
  options: Pick<StackOptions, 'emulators' | 'signal'> = {},
): Promise<RunningStack> {
  const addressFile = process.env.SINETA_STACK_FILE;
  if (!addressFile) return startStack(options);
  if (!existsSync(addressFile)) {
    throw new PrerequisiteError(`No stack is running at SINETA_STACK_FILE=${addressFile}.`);
  }
  const stack = readStackAddress(addressFile);
  if (stack.emulators.includes('functions')) await reloadBackend(stack);
  return { ...stack, addressFile: path.resolve(addressFile), stop: async () => {} };
}
