import { expect, test, vi } from 'vitest';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';
import { REQUEST_TIMEOUT_MS } from '../concurrency';

const HOUR_MS = 3_600_000;

async function createProctorPhone() {
  const scenario = createScenario();
  const phone = await scenario.createPhone(scenario.proctor);
  const getUpdateAgeMs = () => Date.now() - Date.parse(phone.state.scopeStatus.updatedAt);
  return { ...scenario, phone, getUpdateAgeMs };
}

test.each(['offline', 'unresponsive'])(
  'updatedAt advances until the network is %s',
  async (mode) => {
    const { phone, getUpdateAgeMs } = await createProctorPhone();
    await advanceTime(HOUR_MS);
    expect(getUpdateAgeMs()).toBeLessThanOrEqual(60_000);

    const { updatedAt } = phone.state.scopeStatus;
    phone.setNetwork(mode);
    await advanceTime(HOUR_MS);
    await phone.restart();
    await advanceTime(HOUR_MS);
    expect(phone.state).toMatchObject({ isOffline: true, scopeStatus: { updatedAt } });
  },
);

test('a suspended process does not take its old listeners for live ones', async () => {
  const { phone, getUpdateAgeMs } = await createProctorPhone();
  phone.device.isReachable = false;
  vi.setSystemTime(Date.now() + HOUR_MS);
  await advanceTime(120_000);
  expect(getUpdateAgeMs()).toBeGreaterThan(HOUR_MS);
});

test('listeners that stop answering count as offline, with nothing to upload', async () => {
  const { phone } = await createProctorPhone();
  phone.setNetwork('unresponsive');
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(phone.state.isOffline).toBe(true);

  phone.setNetwork('online');
  phone.setForeground(true);
  await advanceTime(0);
  expect(phone.state.isOffline).toBe(false);
});

test('a live connection is not replaced on foreground', async () => {
  const { phone } = await createProctorPhone();
  const reconnect = vi.spyOn(phone.services.database, 'reconnect');
  phone.setForeground(false);
  phone.setForeground(true);
  await advanceTime(HOUR_MS);
  expect(reconnect).not.toHaveBeenCalled();
});

test.each([
  ['a reconnect', (phone) => phone.setNetwork('online')],
  ['a refresh', (phone) => phone.store.refreshScope()],
  ['a push message', (phone) => phone.services.pushService.emitMessage({ type: 'assignments' })],
])('%s delivers a change that the listeners missed', async (_name, trigger) => {
  const { phone, backend, siteId } = await createProctorPhone();
  phone.setNetwork('offline');
  backend.writeDocument('sites', siteId, { school: 'Escola Nova' });
  phone.device.isReachable = true;

  await trigger(phone);
  await advanceTime(0);
  expect(phone.state.data.sites.get(siteId)?.school).toBe('Escola Nova');
});

test('a site stays live after a reconnect', async () => {
  const { phone, backend, siteId } = await createProctorPhone();
  phone.setNetwork('offline');
  phone.setNetwork('online');
  await advanceTime();

  backend.writeDocument('sites', siteId, { school: 'Escola Nova' });
  await advanceTime(0);
  expect(phone.state.data.sites.get(siteId)?.school).toBe('Escola Nova');
});

test('a refresh resolves at its deadline when nothing answers, and keeps the cache', async () => {
  const { phone } = await createProctorPhone();
  const { data } = phone.state;
  phone.setNetwork('unresponsive');
  await Promise.all([phone.store.refreshScope(), advanceTime(REQUEST_TIMEOUT_MS)]);
  expect(phone.state.data).toBe(data);
});
