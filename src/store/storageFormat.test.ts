import { mapValues } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createFakePhone } from '../../test/fakes/fakePhone';
import { createScenario } from '../../test/fakes/scenario';
import expectedState from '../../test/fixtures/format-v1/appState.json';
import fixture from '../../test/fixtures/format-v1/deviceStorage.json';
import { createAuthStorage } from '../lib/authStorage';

// Installed phones hold this format. If this test fails, change the code and never the fixtures.
test('device storage in format version 1 opens whole, with no network', async () => {
  const phone = createFakePhone(createScenario().backend, 'phone');
  const { storage } = phone.device;
  storage.items = new Map(Object.entries(fixture.asyncStorage));
  storage.secrets = new Map(Object.entries(fixture.secureStore));
  vi.setSystemTime(fixture.capturedAt);
  phone.setNetwork('offline');

  await phone.restart();

  const data = mapValues(phone.state.data, (documents) => Object.fromEntries(documents));
  expect({ ...phone.state, data }).toMatchObject({ ...expectedState, quarantinedCount: 0 });
  expect(new Set(phone.state.pendingActions.map(({ type }) => type)).size).toBe(8);

  const authStorage = createAuthStorage(() => phone.services.openStorage('auth'));
  const authUser = await authStorage.getItem('firebase:authUser:demo-api-key:[DEFAULT]');
  expect(JSON.parse(authUser).uid).toBe(expectedState.session.staffUser.authId);
});
