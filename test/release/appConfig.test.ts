import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../../dev/stack/expoCommand';
import lockfile from '../../package-lock.json';
import packageJson from '../../package.json';
import { RELEASE_SETTINGS } from './releaseSettings';

const ALLOWED_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE'].map(
  (name) => `android.permission.${name}`,
);
const TRACKER_PATTERN =
  /analytics|tracking|telemetry|insights|sentry|bugsnag|crashlytics|amplitude|mixpanel|segment|posthog|appsflyer|fbsdk|admob|mobile-ads|device-info|expo-(application|device|updates|observe)$/;

const productionPackageDirectories = Object.entries(lockfile.packages)
  .filter(([directory, entry]) => directory !== '' && !('dev' in entry))
  .map(([directory]) => directory);

let config;
let manifest;
let infoPlist;

beforeAll(async () => {
  config = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json'], RELEASE_SETTINGS),
  );
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config.ios.infoPlist;
});

function listNames(elements, { isRemoved }) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

describe('identity', () => {
  test('has a name, identifiers, a URL scheme and the version of package.json', () => {
    expect(config).toMatchObject({
      name: 'Sineta',
      version: packageJson.version,
      android: { package: 'br.com.sineta.app' },
      ios: { bundleIdentifier: 'br.com.sineta.app' },
    });
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('sineta');
    expect(JSON.stringify(manifest.application[0].activity)).toContain('"android:scheme":"sineta"');
  });

  test('has an icon, an adaptive icon and a splash image of 1024 by 1024 pixels', () => {
    const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
    for (const file of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image]) {
      const png = readFileSync(file);
      expect({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) }).toEqual({
        width: 1024,
        height: 1024,
      });
    }
  });
});

describe('Android', () => {
  test('requests only camera, internet, network state and vibration', () => {
    expect(listNames(manifest['uses-permission'], { isRemoved: false })).toEqual(
      ALLOWED_PERMISSIONS,
    );
  });

  test("blocks every other permission in the libraries' manifests", () => {
    const libraryPermissions = productionPackageDirectories
      .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name);
    const blockedPermissions = listNames(manifest['uses-permission'], { isRemoved: true });

    expect(libraryPermissions).toContain('android.permission.CAMERA');
    expect([...ALLOWED_PERMISSIONS, ...blockedPermissions]).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  test('allows no cleartext traffic and no backup', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
  });

  test("removes the service that uploads the barcode decoder's metrics", () => {
    expect(listNames(manifest.application[0].service, { isRemoved: true })).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    ]);
  });
});

describe('iOS', () => {
  test('has the camera usage text alone, in both languages', () => {
    expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
    ]);
    expect(infoPlist.NSCameraUsageDescription).toContain('câmera');
    expect(config.locales['pt-BR'].ios.NSCameraUsageDescription).toBe(
      infoPlist.NSCameraUsageDescription,
    );
    expect(config.locales.en.ios.NSCameraUsageDescription).toContain('camera');
  });

  test('allows no cleartext traffic and has no entitlement or background mode', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
    expect(config.ios.entitlements ?? {}).toEqual({});
  });
});

test('no dependency or native module is an analytics or tracking library', () => {
  const nativeModules = productionPackageDirectories.filter((directory) =>
    ['android', 'ios'].some((platform) => existsSync(path.join(directory, platform))),
  );
  const names = [...Object.keys(packageJson.dependencies), ...nativeModules];

  expect(names).toContain('node_modules/expo-camera');
  expect(names.filter((name) => TRACKER_PATTERN.test(name))).toEqual([]);
});
