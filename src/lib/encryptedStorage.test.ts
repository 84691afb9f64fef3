import { expect, test } from 'vitest';
import { createFakeStorage } from '../../test/fakes/fakeStorage';

test('any text survives a round trip', async () => {
  const storage = await createFakeStorage().connect().openStorage('device');
  const value = ['Conceição', '🔔\n\0', '\ud800'];
  await storage.write('key', value);
  expect(await storage.read('key')).toEqual(value);
});

test('similar namespaces share no entry and no key, and have valid SecureStore names', async () => {
  const device = createFakeStorage();
  const namespaces = ['user-a', 'user-a/b', 'user-a_47_b', 'user-a|b'];
  const storages = await Promise.all(namespaces.map(device.connect().openStorage));
  await Promise.all(storages.map((storage) => storage.write('key', 1)));
  await storages[0].destroy();

  expect(device.items.size).toBe(3);
  expect([...device.secrets.keys()]).toEqual(Array(3).fill(expect.stringMatching(/^[\w.-]+$/)));
});

test('a value in an unknown format version is not read, and is left in place', async () => {
  const device = createFakeStorage();
  const storage = await device.connect().openStorage('device');
  await storage.write('key', 1);
  device.items.forEach((value, key) => device.items.set(key, value.replace('v1:', 'v2:')));
  expect(await storage.read('key')).toBeUndefined();
  expect(await storage.listKeys('')).toEqual(['key']);
});
