import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../constants';
import { runExpo } from './expoCommand';
import { createRunDirectory } from './paths';
import { allocatePort } from './prerequisites';

export type ServedApp = { url: string; stop(): Promise<void> };

/** Reuses SINETA_APP_URL, or exports the dev entry in production mode and serves it. */
export async function acquireWebApp(): Promise<ServedApp> {
  const runningUrl = process.env.SINETA_APP_URL;
  if (runningUrl) return { url: runningUrl, stop: async () => {} };

  const outputDirectory = await createRunDirectory('web');
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
  const port = await allocatePort('app', LOOPBACK_HOST);
  const server = createServer(sirv(outputDirectory, { single: true })).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close().closeAllConnections();
      await rm(outputDirectory, { recursive: true, force: true });
    },
  };
}
