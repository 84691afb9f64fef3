import { expect, test } from 'vitest';
import {
  buildReceipt,
  buildReceiptRevert,
  buildScan,
  listAssignments,
} from '../../../test/fakes/actionInputs';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';

test('a kill after the first write of a correction keeps both of its actions', async () => {
  const { room, supervisor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  const { actions } = await phone.store.enqueueActions(() => [buildReceipt(room)]);
  await advanceTime();
  phone.setNetwork('offline');
  phone.device.storage.interceptor = (_operation, run) => [run(), phone.kill()];

  void phone.store.enqueueActions(() => [
    buildReceiptRevert(room, actions[0].id),
    buildReceipt(room),
  ]);
  await advanceTime(0);
  phone.device.storage.interceptor = null;
  await phone.restart();

  expect(phone.state.pendingActions.map(({ type }) => type)).toEqual([
    'revertEnvelopeReceipt',
    'recordEnvelopeReceipt',
  ]);
});

test('a scan that cannot be stored is refused, and the cache survives the failure', async () => {
  const { siteId, supervisor, proctor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  phone.setNetwork('offline');
  phone.device.storage.capacity = 0;

  const result = await phone.store.enqueueActions(() => [
    buildScan('recordWorkStart', proctor.assignment),
  ]);
  await advanceTime();
  expect(result).toEqual({ status: 'refused', errorCode: 'storage_failed' });
  expect(phone.state.data.workLogs.size).toBe(0);
  expect(phone.state).toMatchObject({ pendingActions: [], scopeStatus: { isReadyOffline: false } });

  phone.device.storage.capacity = Infinity;
  await advanceTime(5000);
  await phone.restart();
  expect(phone.state.scopeStatus).toMatchObject({ isReadyOffline: true, loadedSiteIds: [siteId] });
});

test('full storage evicts the cache for the queue, which still drains', async () => {
  const { site, backend, coordinator, createPhone } = createScenario();
  const phone = await createPhone(coordinator);
  phone.setNetwork('offline');
  phone.device.storage.capacity = phone.device.storage.getSize();

  for (const assignment of listAssignments(site).slice(2, 12)) {
    const result = await phone.store.enqueueActions(() => [
      buildScan('recordWorkStart', assignment),
    ]);
    expect(result.status).toBe('queued');
    await advanceTime();
  }
  expect(phone.state.scopeStatus.isReadyOffline).toBe(false);

  phone.setNetwork('online');
  await advanceTime(10_000);
  expect(backend.getData().workLogs.size).toBe(10);
  expect(phone.state.pendingActions).toEqual([]);
});

test('an unreadable entry is kept and reported, and the rest are sent', async () => {
  const { site, backend, coordinator, createPhone } = createScenario();
  const phone = await createPhone(coordinator);
  const { storage } = phone.device;
  const [first, second, third] = listAssignments(site);
  const recordStart = (assignment) =>
    phone.store.enqueueActions(() => [buildScan('recordWorkStart', assignment)]);
  phone.setNetwork('offline');
  await recordStart(first);
  await recordStart(second);
  const corruptKey = storage.listKeys('/queue/')[1];
  storage.items.set(corruptKey, 'v1:corrupt');

  await phone.restart();
  await recordStart(third);
  phone.setNetwork('online');
  await advanceTime();

  expect([...backend.getData().workLogs.keys()]).toEqual([first.id, third.id]);
  expect(phone.state.quarantinedCount).toBe(1);
  expect(storage.items.get(corruptKey)).toBe('v1:corrupt');
});

test('a dismissed quarantine stays dismissed until another entry is unreadable', async () => {
  const { proctor, createPhone } = createScenario();
  const phone = await createPhone(proctor);
  for (const quarantinedCount of [1, 2]) {
    phone.device.storage.items.set(
      `sineta/user-${proctor.authId}/queue/${quarantinedCount}`,
      'v1:corrupt',
    );
    await phone.restart();
    expect(phone.state).toMatchObject({ quarantinedCount, hasUnseenQuarantine: true });

    await phone.store.dismissQuarantine();
    expect(phone.state.hasUnseenQuarantine).toBe(false);
    await phone.restart();
    expect(phone.state).toMatchObject({ quarantinedCount, hasUnseenQuarantine: false });
  }
});
