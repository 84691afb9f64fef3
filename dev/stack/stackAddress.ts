import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { FUNCTIONS_REGION } from '../../domain/callables';
import type { EmulatorAddress } from '../constants';

export const emulatorNameSchema = z.enum(['auth', 'firestore', 'functions']);
export type EmulatorName = z.infer<typeof emulatorNameSchema>;

export const portNameSchema = z.enum([
  ...emulatorNameSchema.options,
  'smtp',
  'inbox',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'firestoreWebsocket',
]);
export type PortName = z.infer<typeof portNameSchema>;

const stackAddressSchema = z.object({
  projectId: z.string(),
  host: z.string(),
  ports: z.record(portNameSchema, z.int()),
  emulators: z.array(emulatorNameSchema),
  runDirectory: z.string(),
  /** The output of the Firebase CLI, which includes the functions' logs. */
  logFile: z.string(),
});
export type StackAddress = z.infer<typeof stackAddressSchema>;

export function readStackAddress(addressFile = process.env.SINETA_STACK_FILE): StackAddress {
  if (!addressFile) throw new Error(`SINETA_STACK_FILE is not set.`);
  return stackAddressSchema.parse(JSON.parse(readFileSync(addressFile, 'utf8')));
}

export function getServiceUrl({ host, ports }: StackAddress, portName: PortName): string {
  return `http://${host}:${ports[portName]}`;
}

export function getCallableUrl(stack: StackAddress, functionName: string): string {
  return [getServiceUrl(stack, 'functions'), stack.projectId, FUNCTIONS_REGION, functionName].join(
    '/',
  );
}

/** The variables that direct firebase-admin to the emulators and disable its credential lookup. */
export function getEmulatorEnvironment({ host, ports }: EmulatorAddress): Record<string, string> {
  return {
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  };
}
