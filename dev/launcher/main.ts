import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { DEV_PORTS, LOOPBACK_HOST } from '../constants';
import { buildDemoData } from '../data/demoData';
import { seedDataset } from '../data/seedDataset';
import { connectAdminClients } from '../stack/adminClients';
import { runWithoutTriggers, warmUpCallables } from '../stack/emulatorControl';
import { CACHE_DIRECTORY } from '../stack/paths';
import { allocatePort } from '../stack/prerequisites';
import { runCommand, waitForAbort } from '../stack/runCommand';
import { startStack } from '../stack/startStack';
import { startDevServer } from './devServer';
import { findLanAddress } from './findLanAddress';
import { formatSummary } from './formatSummary';

const { lan } = new Command('npm run dev --')
  .description('Start the emulators, an inbox, demo data and the app.')
  .option('--lan', 'also serve Expo Go on a phone in the same network', false)
  .parse()
  .opts<{ lan: boolean }>();

runCommand(async (signal) => {
  const host = lan ? findLanAddress(networkInterfaces()) : LOOPBACK_HOST;
  const bindHost = lan ? '0.0.0.0' : LOOPBACK_HOST;
  const addressFile = path.join(CACHE_DIRECTORY, 'dev-stack.json');
  await allocatePort('app', bindHost, DEV_PORTS.app);

  console.log('Starting the Firebase emulators and the inbox…');
  const stack = await startStack({ fixedPorts: DEV_PORTS, bindHost, addressFile, signal });
  const devServer = startDevServer(host);
  try {
    console.log('Seeding the demo data and bundling the app…');
    const demoData = buildDemoData(new Date());
    const seedDemoData = () => seedDataset(connectAdminClients(stack), demoData);
    await Promise.all([
      runWithoutTriggers(stack, seedDemoData).then(() => warmUpCallables(stack)),
      devServer.buildWebBundle(signal),
    ]);
    console.log(await formatSummary(host, path.relative('.', stack.logFile), demoData.logins));

    await Promise.race([waitForAbort(signal), devServer.exit]);
    if (!signal.aborted) throw new Error('Expo exited unexpectedly.');
  } finally {
    console.log('Stopping…');
    await Promise.all([devServer.stop(), stack.stop()]);
  }
});
