import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';
import type { EmulatorAddress } from './constants';

export function connectEmulators(
  { auth, firestore, functions }: { auth: Auth; firestore: Firestore; functions: Functions },
  { host, ports }: EmulatorAddress,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}
