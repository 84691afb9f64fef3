import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEV_PORTS, LOOPBACK_HOST } from '../constants';
import { EXPO_COMMAND, getExpoEnvironment } from '../stack/expoCommand';
import { REPOSITORY_ROOT } from '../stack/paths';
import { waitUntil } from '../stack/waitUntil';

const APP_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.app}`;

async function fetchText(urlPath: string, signal: AbortSignal): Promise<string> {
  return (await fetch(new URL(urlPath, APP_URL), { signal })).text();
}

/** Starts Metro for the dev entry. It listens beyond loopback only if `host` is not loopback. */
export function startDevServer(host: string) {
  const hostType = host === LOOPBACK_HOST ? 'localhost' : 'lan';
  const child = spawn(
    EXPO_COMMAND,
    ['start', '--host', hostType, '--port', String(DEV_PORTS.app), 'dev'],
    {
      cwd: REPOSITORY_ROOT,
      env: getExpoEnvironment({ REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  // Through a pipe, Metro does not clear the terminal or draw over the launcher's output.
  child.stdout.pipe(process.stdout);
  const exit = once(child, 'exit');

  return {
    exit,
    /** Waits for the server and builds the web bundle, so that the first page load is quick. */
    async buildWebBundle(signal: AbortSignal): Promise<void> {
      const html = await waitUntil(
        () => {
          signal.throwIfAborted();
          if (child.exitCode !== null) throw new Error(`Expo exited with code ${child.exitCode}.`);
          return fetchText('/?platform=web', signal).catch(() => null);
        },
        { description: `Expo to serve ${APP_URL}`, timeoutMs: 180_000 },
      );
      const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
      if (bundlePath) await fetchText(bundlePath, signal);
    },
    async stop(): Promise<void> {
      child.kill();
      await exit;
    },
  };
}
