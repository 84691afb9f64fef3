import { connectProject } from '../backend/admin/connectProject';
import { runAdmin } from '../backend/admin/runAdmin';
import { DEMO_PROJECT_ID, DEV_PORTS, LOOPBACK_HOST, type EmulatorAddress } from './constants';
import { getEmulatorEnvironment, readStackAddress } from './stack/stackAddress';

/** Connects to the stack that SINETA_STACK_FILE names, or else to that of `npm run dev`. */
async function connect(projectId: string) {
  const address: EmulatorAddress = process.env.SINETA_STACK_FILE
    ? readStackAddress()
    : { host: LOOPBACK_HOST, ports: DEV_PORTS };
  const firestoreUrl = `http://${address.host}:${address.ports.firestore}`;
  // The Firestore client would retry a refused connection for minutes.
  await fetch(firestoreUrl, { method: 'HEAD' }).catch((cause: unknown) => {
    throw new Error(`No emulator answers at ${firestoreUrl}: start \`npm run dev\`.`, { cause });
  });
  Object.assign(process.env, getEmulatorEnvironment(address));
  return connectProject(projectId);
}

void runAdmin(process.argv.slice(2), {
  programName: 'npm run dev:admin --',
  defaultProjectId: DEMO_PROJECT_ID,
  connect,
  output: console,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
