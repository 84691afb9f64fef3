import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { REPOSITORY_ROOT } from './paths';

export const EXPO_COMMAND = path.join(REPOSITORY_ROOT, 'node_modules/.bin/expo');

/** Keeps the Expo CLI off the internet. */
export function getExpoEnvironment(overrides: Record<string, string> = {}): NodeJS.ProcessEnv {
  return {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...overrides,
  };
}

/** Runs the Expo CLI in production mode. Resolves with its standard output. */
export async function runExpo(
  expoArguments: string[],
  environment?: Record<string, string>,
): Promise<string> {
  const { stdout } = await promisify(execFile)(EXPO_COMMAND, expoArguments, {
    cwd: REPOSITORY_ROOT,
    env: getExpoEnvironment({ NODE_ENV: 'production', ...environment }),
    maxBuffer: Infinity,
  });
  return stdout;
}
