import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildScan } from '../../../test/fakes/actionInputs';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';
import { EMPTY_USER_STATE } from '../initialState';

/** A supervisor with one work start queued. Its upload starts when time advances. */
async function createPhoneWithScan() {
  const scenario = createScenario();
  const phone = await scenario.createPhone(scenario.supervisor);
  await phone.store.enqueueActions(() => [
    buildScan('recordWorkStart', scenario.proctor.assignment),
  ]);
  return { ...scenario, phone, storage: phone.device.storage };
}

test.each(['slowReply', 'lostRequest'])(
  'sign-out during a sync (%s) leaves nothing for the next user',
  async (fault) => {
    const { phone, storage, supervisor, roomSupervisor } = await createPhoneWithScan();
    phone.device.callFaults = [fault];
    await phone.store.setLocale('en');
    await advanceTime(0);

    await phone.store.signOut();
    expect(phone.state).toMatchObject({
      ...EMPTY_USER_STATE,
      session: { status: 'signedOut', reason: null },
    });
    expect(phone.store.queryClient.getQueryCache().getAll()).toEqual([]);
    phone.device.calls = [];
    await phone.signIn(roomSupervisor);
    await advanceTime(60_000);

    expect(phone.state).toMatchObject({ pendingActions: [], settledActions: [] });
    expect(phone.state.data.workLogs.size).toBe(0);
    expect(phone.device.calls.flatMap(({ request }) => request.actions)).toEqual([]);
    expect([...storage.items.keys(), ...storage.secrets.keys()].join()).not.toContain(
      supervisor.authId,
    );
    await phone.restart();
    expect(phone.state.locale).toBe('en');
  },
);

test('sign-out waits for a running write, and then erases it', async () => {
  const { phone, storage, supervisor } = await createPhoneWithScan();
  storage.interceptor = ({ kind }, run) => (kind === 'write' ? delay(500).then(run) : run());
  await advanceTime(0);
  await Promise.all([phone.store.signOut(), advanceTime(60_000)]);
  expect(storage.listKeys(supervisor.authId)).toEqual([]);
});

test.each([
  ['a revoked token', 'revoked', null],
  ['a changed email', 'revoked', { email: 'new.owner@seed1.example' }],
  ['deactivation', 'deactivated', { active: false }],
])('%s clears the cache and keeps the queue for that user only', async (_name, reason, fields) => {
  const { phone, storage, backend, supervisor, coordinator } = await createPhoneWithScan();
  phone.device.callFaults = ['http401'];
  await advanceTime(0);

  if (fields) backend.writeDocument('staffUsers', supervisor.id, fields);
  else phone.revokeToken();
  await advanceTime();
  expect(phone.state).toMatchObject({
    ...EMPTY_USER_STATE,
    session: { status: 'signedOut', reason },
  });
  expect(storage.listKeys('/cache/')).toEqual([]);
  expect(phone.device.authId).toBeNull();

  await phone.restart();
  await phone.signIn(coordinator);
  await advanceTime();
  await phone.store.signOut();
  expect(backend.actionLog.size).toBe(0);

  backend.writeDocument('staffUsers', supervisor.id, { active: true, email: supervisor.email });
  await phone.signIn(supervisor);
  await advanceTime();
  expect([...backend.actionLog.values()]).toMatchObject([
    { staffId: supervisor.id, status: 'applied' },
  ]);
});

test.each(['sineta.key.device', 'sineta.key.user'])(
  'an unreadable %s is never replaced',
  async (prefix) => {
    const { phone, storage } = await createPhoneWithScan();
    const secrets = new Map(storage.secrets);
    phone.setNetwork('offline');
    storage.interceptor = ({ kind, key }, run) =>
      kind === 'read' && key.startsWith(prefix) ? Promise.reject(new Error('Locked')) : run();

    await phone.restart();
    expect(phone.state.session).toEqual({ status: 'storageUnavailable' });

    storage.interceptor = null;
    await phone.store.start();
    expect(phone.state.pendingActions).toHaveLength(1);
    expect(storage.secrets).toEqual(secrets);
  },
);

test('stop releases the listeners, and start opens them once again', async () => {
  const { phone, backend } = await createPhoneWithScan();
  const { getOpenQueries } = phone.services.database;
  const listenerCount = getOpenQueries().length;
  phone.store.stop();
  await advanceTime(60_000);
  expect(getOpenQueries()).toEqual([]);
  expect(backend.actionLog.size).toBe(0);

  await Promise.all([phone.store.start(), phone.store.start()]);
  await advanceTime();
  expect(getOpenQueries()).toHaveLength(listenerCount);
  expect(backend.actionLog.size).toBe(1);
});
