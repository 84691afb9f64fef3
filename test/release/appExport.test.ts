import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DEMO_FIREBASE_OPTIONS, DEV_PORTS } from '../../dev/constants';
import { buildDemoData } from '../../dev/data/demoData';
import { TEST_PASSWORD } from '../../dev/data/people';
import { runExpo } from '../../dev/stack/expoCommand';
import { createRunDirectory } from '../../dev/stack/paths';
import { RELEASE_SETTINGS } from './releaseSettings';

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_ARGUMENTS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await createRunDirectory('export');
});

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

function exportApp(settings) {
  return runExpo(
    ['export', '--source-maps', ...BYTECODE_ARGUMENTS, '--output-dir', outputDirectory],
    settings,
  );
}

function readOutput(file) {
  return readFileSync(path.join(outputDirectory, file), 'utf8');
}

test('an export without Firebase settings fails and names the missing ones', async () => {
  await expect(
    exportApp({
      ...RELEASE_SETTINGS,
      EXPO_PUBLIC_FIREBASE_API_KEY: '',
      EXPO_PUBLIC_FIREBASE_APP_ID: ' ',
    }),
  ).rejects.toThrow(
    'Missing Firebase settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});

test("builds for different Firebase projects do not share Metro's cache", () => {
  const getCacheVersion = (projectId) =>
    execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
      env: { ...process.env, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId },
      encoding: 'utf8',
    });
  expect(getCacheVersion('staging')).not.toBe(getCacheVersion('production'));
});

describe('the export of the production entry', () => {
  beforeAll(async () => {
    await exportApp(RELEASE_SETTINGS);
  });

  describe.each(['android', 'ios'])('for %s', (platform) => {
    let bundle;
    let modules;

    beforeAll(() => {
      const bundleFile = JSON.parse(readOutput('metadata.json')).fileMetadata[platform].bundle;
      const { sources, sourcesContent } = JSON.parse(readOutput(`${bundleFile}.map`));
      bundle = readOutput(bundleFile);
      modules = sources.map((file, index) => ({ file, content: sourcesContent[index] }));
    });

    const listFiles = (pattern) =>
      modules.map(({ file }) => file).filter((file) => pattern.test(file));

    test('holds the app and its Firebase settings', () => {
      expect(listFiles(/^\/(index\.ts|App\.tsx)$/).sort()).toEqual(['/App.tsx', '/index.ts']);
      expect(Object.values(RELEASE_SETTINGS).filter((value) => !bundle.includes(value))).toEqual(
        [],
      );
    });

    test('holds no development, backend or analytics module', () => {
      expect(listFiles(/^\/(dev|test|bench|scripts|backend)\//)).toEqual([]);
      expect(listFiles(/firebase-admin|@firebase\/(analytics|performance|installations)/)).toEqual(
        [],
      );
    });

    test('holds no test login', () => {
      const { logins } = buildDemoData(new Date());
      const credentials = [
        TEST_PASSWORD,
        ...logins.flatMap(({ member }) => [member.email, member.cpf]),
      ];
      expect(credentials.filter((value) => bundle.includes(value))).toEqual([]);
    });

    test('holds no emulator address and never connects to an emulator', () => {
      const { auth, firestore, functions, inbox } = DEV_PORTS;
      const addresses = [
        ...Object.values(DEMO_FIREBASE_OPTIONS),
        ...['localhost', '127.0.0.1', '10.0.2.2'].flatMap((host) =>
          [auth, firestore, functions, inbox].map((port) => `${host}:${port}`),
        ),
      ];
      const emulatorModules = modules.filter(
        ({ file, content }) =>
          !file.includes('node_modules') &&
          /connect\w+Emulator|localhost|127\.0\.0\.1/.test(content),
      );
      expect(addresses.filter((value) => bundle.includes(value))).toEqual([]);
      expect(emulatorModules.map(({ file }) => file)).toEqual([]);
    });
  });
});
