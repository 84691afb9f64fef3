import { expect, test } from 'vitest';
import { SITE_SIZES } from '../../../dev/data/generateSite';
import {
  buildNextDraft,
  buildScan,
  getMorningReport,
  listAssignments,
} from '../../../test/fakes/actionInputs';
import { CALL_FAULTS } from '../../../test/fakes/callFaults';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';
import { DRAFT_UPLOAD_INTERVAL_MS, UPLOAD_DELAY_MS } from './syncLoop';

async function createProctorPhone() {
  const { backend, proctor, createPhone } = createScenario();
  const phone = await createPhone(proctor);
  phone.device.calls = [];
  const checkIn = () =>
    phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignment)]);
  return { backend, phone, checkIn };
}

/** An offline coordinator with 300 actions queued. */
async function createBackloggedPhone() {
  const { site, backend, coordinator, createPhone } = createScenario(SITE_SIZES.large);
  const phone = await createPhone(coordinator);
  phone.setNetwork('offline');
  for (const assignment of listAssignments(site)) {
    await phone.store.enqueueActions(() => [buildScan('recordWorkStart', assignment)]);
  }
  phone.device.calls = [];
  return { backend, phone };
}

test.each(Object.keys(CALL_FAULTS))(
  'an action outlasts 30 calls with the fault %s',
  async (fault) => {
    const { backend, phone, checkIn } = await createProctorPhone();
    phone.device.callFaults = Array(30).fill(fault);
    await checkIn();
    await advanceTime(30 * 60_000);

    expect(backend.actionLog.size).toBe(1);
    expect(phone.state).toMatchObject({
      session: { status: 'signedIn' },
      pendingActions: [],
      settledActions: [{ status: 'applied' }],
      isOffline: false,
    });
  },
);

test('a reply with no result for the batch is retried with backoff', async () => {
  const { backend, phone, checkIn } = await createProctorPhone();
  const { staffUser } = phone.state.session;
  phone.device.callHandlers.syncActions = (request) =>
    backend.syncActions(staffUser, { ...request, actions: [] });
  await checkIn();
  await advanceTime(400);
  expect(phone.device.calls).toHaveLength(1);
  expect(phone.state.pendingActions).toMatchObject([{ attempts: 1 }]);
});

test('the batch halves after a timeout and grows back', async () => {
  const { phone } = await createBackloggedPhone();
  phone.device.callFaults = ['timeout', 'timeout'];
  phone.setNetwork('online');
  await advanceTime(60_000);
  const batchSizes = phone.device.calls.map(({ request }) => request.actions.length);
  expect(batchSizes).toEqual([100, 50, 25, 50, 100, 100, 25]);
});

test('every action reaches the server while storage rejects all writes', async () => {
  const { backend, phone } = await createBackloggedPhone();
  phone.device.storage.capacity = 0;
  phone.setNetwork('online');
  await advanceTime(0);
  expect(backend.actionLog.size).toBe(300);

  phone.device.storage.capacity = Infinity;
  await advanceTime(5000);
  expect(phone.state.pendingActions).toEqual([]);
});

test('a reconnect sends at once, without waiting for a request that hangs', async () => {
  const { backend, phone, checkIn } = await createProctorPhone();
  phone.setNetwork('unresponsive');
  await checkIn();
  await advanceTime();
  phone.setNetwork('offline');
  phone.setNetwork('online');
  await advanceTime(0);
  expect(backend.actionLog.size).toBe(1);
});

test.each([
  ['"Send now"', (phone) => phone.store.sendPendingActions()],
  ['foreground', (phone) => phone.setForeground(true)],
])('%s sends during backoff, although the device reports no connection', async (_name, trigger) => {
  const { backend, phone, checkIn } = await createProctorPhone();
  phone.setNetwork('offline');
  await checkIn();
  await advanceTime(600_000);
  phone.device.isReachable = true;
  trigger(phone);
  await advanceTime(0);
  expect(backend.actionLog.size).toBe(1);
});

test('repeated failures count as offline while the device reports a connection', async () => {
  const { phone, checkIn } = await createProctorPhone();
  phone.device.callFaults = ['htmlReply', 'htmlReply'];
  await checkIn();
  await advanceTime(UPLOAD_DELAY_MS);
  expect(phone.state.isOffline).toBe(false);
  await phone.store.sendPendingActions();
  expect(phone.state.isOffline).toBe(true);
  await phone.store.sendPendingActions();
  expect(phone.state.isOffline).toBe(false);
});

test('rapid drafts are coalesced, and a check-in is not delayed by them', async () => {
  const { room, backend, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(roomSupervisor);
  const scanAbsence = () => phone.store.enqueueActions((data) => [buildNextDraft(data, room)]);
  phone.device.calls = [];
  for (let count = 0; count < 6; count++) {
    await scanAbsence();
    await advanceTime();
  }
  await advanceTime(DRAFT_UPLOAD_INTERVAL_MS);
  expect(phone.device.calls).toHaveLength(2);
  expect(getMorningReport(backend.getData(), room)?.codes).toHaveLength(6);
  expect(phone.state.settledActions).toHaveLength(1);

  await scanAbsence();
  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', roomSupervisor.assignment)]);
  await advanceTime(UPLOAD_DELAY_MS);
  expect(phone.state.pendingActions).toEqual([]);
});

test('an idle phone makes no call, also after a reconnect', async () => {
  const { phone } = await createProctorPhone();
  phone.setForeground(true);
  await advanceTime(3_600_000);
  phone.setNetwork('offline');
  phone.setNetwork('online');
  await advanceTime(3_600_000);
  expect(phone.device.calls).toEqual([]);
});

test('clock skew is known before the first scan, and is measured again on foreground', async () => {
  const { phone } = await createProctorPhone();
  phone.device.clockOffsetMs = 600_000;
  await phone.restart();
  await advanceTime();
  expect(phone.state.clockSkewMs).toBe(-600_000);

  phone.device.clockOffsetMs = 0;
  phone.setForeground(true);
  await advanceTime();
  expect(phone.state.clockSkewMs).toBe(0);
});
