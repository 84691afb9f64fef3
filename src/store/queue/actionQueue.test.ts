import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SITE_SIZES } from '../../../dev/data/generateSite';
import {
  buildNextDraft,
  buildReceipt,
  buildScan,
  buildSubmission,
  getMorningReport,
  listAssignments,
} from '../../../test/fakes/actionInputs';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';
import { MAX_HISTORY_LENGTH } from './actionQueue';

test('an offline scan shows at once, survives a restart and syncs with its device time', async () => {
  const { backend, proctor, createPhone } = createScenario();
  const phone = await createPhone(proctor);
  phone.setNetwork('offline');
  const scannedAt = new Date().toISOString();

  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignment)]);
  expect(phone.state.data.checkIns.get(proctor.assignment.id)?.at).toBe(scannedAt);

  await phone.restart();
  await advanceTime(3_600_000);
  expect(phone.state.data.checkIns.get(proctor.assignment.id)?.at).toBe(scannedAt);
  expect(phone.state.pendingActions).toMatchObject([
    { subject: { label: proctor.name, shift: 'morning', utcOffsetMinutes: -180 } },
  ]);

  phone.setNetwork('online');
  await advanceTime(0);
  expect(backend.getData().checkIns.get(proctor.assignment.id)?.at).toBe(scannedAt);
  expect(phone.state).toMatchObject({
    pendingActions: [],
    settledActions: [{ status: 'applied' }],
  });
});

test('one refused action queues none of its group', async () => {
  const { supervisor, proctor, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  const result = await phone.store.enqueueActions(() => [
    buildScan('recordWorkStart', proctor.assignment),
    buildScan('recordWorkEnd', roomSupervisor.assignment),
  ]);
  expect(result).toEqual({ status: 'refused', errorCode: 'no_start' });
  expect(phone.state.data.workLogs.size).toBe(0);
  expect(phone.device.storage.listKeys('/queue/')).toEqual([]);
});

test('input past a limit is refused with the name of that limit', async () => {
  const { room, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(roomSupervisor);
  const result = await phone.store.enqueueActions(() => [buildSubmission(room, 1001)]);
  expect(result).toEqual({ status: 'refused', errorCode: 'too_many_codes' });
});

test('a double tap queues one action', async () => {
  const { proctor, createPhone } = createScenario();
  const phone = await createPhone(proctor);
  const checkIn = () =>
    phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignment)]);
  expect(await Promise.all([checkIn(), checkIn()])).toMatchObject([
    { status: 'queued' },
    { status: 'refused', errorCode: 'already_recorded' },
  ]);
});

test.each(['online', 'offline'])('a kill at 5 of 7 absences resumes there, %s', async (mode) => {
  const { room, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(roomSupervisor);
  phone.setNetwork(mode);
  phone.device.isQueryDelayed = () => true;

  await Promise.all(
    range(5).map(() => phone.store.enqueueActions((data) => [buildNextDraft(data, room)])),
  );
  await phone.store.sendPendingActions();
  phone.setNetwork('offline');
  await phone.restart();

  expect(getMorningReport(phone.state.data, room)?.codes).toHaveLength(5);
  expect(phone.state.pendingActions).toHaveLength(mode === 'online' ? 0 : 1);
});

test('a draft replaced while in flight is not undone by its reply', async () => {
  const { room, backend, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(roomSupervisor);
  phone.device.callFaults = ['slowReply'];
  await phone.store.enqueueActions((data) => [buildNextDraft(data, room)]);
  await advanceTime();
  await phone.store.enqueueActions((data) => [buildNextDraft(data, room)]);
  const codeCounts = new Set();
  phone.store.state.subscribe(({ data }) =>
    codeCounts.add(getMorningReport(data, room)?.codes.length),
  );

  await advanceTime(20_000);

  expect([...codeCounts]).toEqual([2]);
  expect(getMorningReport(backend.getData(), room)?.codes).toHaveLength(2);
  expect(phone.device.storage.listKeys('/queue/')).toEqual([]);
});

test('a rejection blocks nothing, and requires attention across restarts until dismissed', async () => {
  const { backend, supervisor, proctor, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  phone.setNetwork('offline');
  for (const { assignment } of [proctor, roomSupervisor]) {
    await phone.store.enqueueActions(() => [buildScan('recordWorkStart', assignment)]);
  }
  backend.writeDocument('assignments', proctor.assignment.id, { status: 'cancelled' });
  phone.setNetwork('online');
  await advanceTime();
  expect([...phone.state.data.workLogs.keys()]).toEqual([roomSupervisor.assignment.id]);

  await phone.restart();
  expect(phone.state.settledActions).toMatchObject([
    { status: 'applied', requiresAttention: false },
    {
      errorCode: 'assignment_not_confirmed',
      requiresAttention: true,
      subject: { label: proctor.name },
    },
  ]);

  await phone.store.dismissSettledAction(phone.state.settledActions[1].id);
  await phone.restart();
  expect(phone.state.settledActions[1]).toMatchObject({
    status: 'rejected',
    requiresAttention: false,
  });
});

test('a superseded action names the effective entry', async () => {
  const { room, coordinator, supervisor, proctor, createPhone } = createScenario();
  const [earlierPhone, laterPhone] = [
    await createPhone(coordinator),
    await createPhone(supervisor),
  ];
  const inputs = [buildScan('recordWorkStart', proctor.assignment), buildReceipt(room)];
  const effective = { at: new Date().toISOString(), authorName: coordinator.name };
  laterPhone.setNetwork('offline');
  await earlierPhone.store.enqueueActions(() => inputs);
  await advanceTime();
  await laterPhone.store.enqueueActions(() => inputs);
  laterPhone.setNetwork('online');
  await advanceTime();

  expect(laterPhone.state.settledActions).toMatchObject([
    { type: 'recordEnvelopeReceipt', status: 'superseded', effective, requiresAttention: true },
    { type: 'recordWorkStart', status: 'superseded', effective, requiresAttention: false },
  ]);
});

test('the history is bounded, but never evicts an item that requires attention', async () => {
  const { site, backend, coordinator, createPhone } = createScenario(SITE_SIZES.large);
  const phone = await createPhone(coordinator);
  const assignments = listAssignments(site).reverse();
  phone.setNetwork('offline');
  for (const assignment of assignments) {
    await phone.store.enqueueActions(() => [buildScan('recordWorkStart', assignment)]);
  }
  backend.writeDocument('assignments', assignments[0].id, { status: 'cancelled' });
  phone.setNetwork('online');
  await advanceTime();
  await phone.restart();

  expect(phone.state.settledActions).toHaveLength(MAX_HISTORY_LENGTH + 1);
  expect(phone.state.settledActions.at(-1)?.status).toBe('rejected');
});
