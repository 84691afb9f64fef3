import { mapValues } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { buildReceipt, buildScan } from '../../../test/fakes/actionInputs';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';

const DAY_MS = 86_400_000;

test.each([
  ['proctor', { assignments: 2, rooms: 1 }, 8],
  ['room_supervisor', { assignments: 2, rooms: 1 }, 12],
  ['supervisor', { assignments: 10, rooms: 2 }, 18],
  ['coordinator', { assignments: 22, rooms: 4 }, 18],
])('a %s caches exactly their scope after one sign-in', async (role, sizes, listenerCount) => {
  const { siteId, getMember, createPhone } = createScenario();
  const phone = await createPhone(getMember(role));
  expect(phone.services.database.getOpenQueries()).toHaveLength(listenerCount);

  phone.setNetwork('unresponsive');
  await phone.restart();
  expect(mapValues(phone.state.data, ({ size }) => size)).toMatchObject({
    ...sizes,
    events: 1,
    sites: 1,
  });
  expect(phone.state.scopeStatus).toMatchObject({
    hasOwnAssignments: true,
    loadedSiteIds: [siteId],
    isReadyOffline: true,
  });
});

test('the phone is not ready offline until the last query is stored', async () => {
  const { supervisor, createPhone } = createScenario();
  const phone = await createPhone();
  phone.device.isQueryDelayed = ({ collection }) => collection === 'envelopeReceipts';
  await phone.signIn(supervisor);
  await advanceTime();
  expect(phone.state.scopeStatus).toMatchObject({
    hasOwnAssignments: true,
    loadedSiteIds: [],
    isReadyOffline: false,
  });

  phone.device.isQueryDelayed = () => false;
  phone.services.database.deliverResults();
  expect(phone.state.scopeStatus.isReadyOffline).toBe(false);
  await advanceTime();
  expect(phone.state.scopeStatus.isReadyOffline).toBe(true);
});

test.each(['events', 'sites', 'rooms'])(
  'a missing document of %s appears once created',
  async (name) => {
    const { site, backend, proctor, createPhone } = createScenario();
    const [document] = site[name];
    backend.writeDocument(name, document.id, null);
    const phone = await createPhone(proctor);
    expect(phone.state.scopeStatus.hasOwnAssignments).toBe(true);

    phone.setNetwork('offline');
    phone.setNetwork('online');
    await advanceTime();
    backend.writeDocument(name, document.id, document);
    await advanceTime();
    expect(phone.state.data[name].get(document.id)).toEqual(document);
  },
);

test('a user whose grant is not written yet has no assignments until it is', async () => {
  const { backend, proctor, createPhone } = createScenario();
  backend.writeDocument('staffGrants', proctor.authId, null);
  const phone = await createPhone(proctor);
  expect(phone.state).toMatchObject({ grant: null, scopeStatus: { hasOwnAssignments: true } });

  backend.writeDocument('assignments', proctor.assignment.id, {});
  await advanceTime();
  expect(phone.state.data.assignments.size).toBe(2);
});

test('a malformed document is counted, and keeps its last valid copy', async () => {
  const { siteId, room, backend, coordinator, createPhone } = createScenario();
  const phone = await createPhone(coordinator);
  backend.writeDocument('rooms', 'new-room', { siteId });
  backend.writeDocument('rooms', room.id, { capacity: 'forty' });
  await advanceTime();
  expect(phone.state.scopeStatus.malformedDocumentCount).toBe(2);
  expect(phone.state.data.rooms.size).toBe(4);
  expect(phone.state.data.rooms.get(room.id)).toEqual(room);

  backend.writeDocument('rooms', room.id, { capacity: 41 });
  await advanceTime();
  expect(phone.state.scopeStatus.malformedDocumentCount).toBe(1);
});

test('a denied listener is reported, blocks no other, and recovers by itself', async () => {
  const { proctor, createPhone } = createScenario();
  const phone = await createPhone();
  phone.device.isQueryDenied = ({ collection }) => collection === 'rooms';
  await phone.signIn(proctor);
  await advanceTime();
  expect(phone.state.scopeStatus).toMatchObject({
    hasOwnAssignments: true,
    hasError: true,
    isReadyOffline: false,
  });

  phone.device.isQueryDenied = () => false;
  await advanceTime(5000);
  expect(phone.state.scopeStatus).toMatchObject({ hasError: false, isReadyOffline: true });
});

test('a new team room hides nothing while its queries have no answer', async () => {
  const { site, siteId, room, backend, supervisor, proctor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  await phone.store.enqueueActions(() => [buildReceipt(room)]);
  await advanceTime();
  const { rooms, envelopeReceipts } = phone.state.data;

  phone.device.isQueryDelayed = ({ collection }) => collection !== 'staffGrants';
  backend.writeDocument('assignments', proctor.assignment.id, { roomId: site.rooms[3].id });
  await advanceTime();
  await phone.restart();

  expect(phone.state.grant?.sites[siteId].morning.teamRoomIds).toHaveLength(3);
  expect(phone.state.data).toMatchObject({ rooms, envelopeReceipts });
  expect(phone.state.scopeStatus).toMatchObject({ loadedSiteIds: [siteId], isReadyOffline: false });
});

test('a person moved to another team takes their records from one phone to the other', async () => {
  const { backend, supervisor, proctor, getMember, createPhone } = createScenario();
  const nextSupervisor = getMember('supervisor', 1);
  const [phone, nextPhone] = [await createPhone(supervisor), await createPhone(nextSupervisor)];
  // The record reaches the first phone only in a reply.
  phone.services.database.closeStream();
  await phone.store.enqueueActions(() => [buildScan('recordWorkStart', proctor.assignment)]);
  await advanceTime();
  expect(phone.state.data.workLogs.size).toBe(1);

  backend.writeDocument('assignments', proctor.assignment.id, { supervisorId: nextSupervisor.id });
  await phone.store.refreshScope();
  await advanceTime();
  phone.setNetwork('offline');
  await phone.restart();

  for (const name of ['assignments', 'checkIns', 'workLogs']) {
    expect(phone.state.data[name].has(proctor.assignment.id)).toBe(false);
    expect(nextPhone.state.data[name].has(proctor.assignment.id)).toBe(true);
  }
});

test('a lagging listener neither removes nor downgrades a record from a reply', async () => {
  const { supervisor, proctor, roomSupervisor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  phone.device.isQueryDelayed = () => true;
  for (const input of [
    buildScan('recordWorkStart', roomSupervisor.assignment),
    buildScan('recordWorkStart', proctor.assignment),
    buildScan('recordWorkEnd', proctor.assignment),
  ]) {
    await phone.store.enqueueActions(() => [input]);
    await advanceTime();
  }
  const observedData = new Set([phone.state.data]);
  phone.store.state.subscribe(({ data }) => observedData.add(data));

  phone.device.isQueryDelayed = () => false;
  phone.services.database.deliverResults();
  expect(observedData.size).toBe(1);
});

test('a record that was deleted and created again replaces its higher cached version', async () => {
  const { backend, proctor, createPhone } = createScenario();
  const phone = await createPhone(proctor);
  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignment)]);
  for (const version of [5, 1]) {
    await advanceTime();
    backend.writeDocument('checkIns', proctor.assignment.id, { version });
  }
  await advanceTime();
  expect(phone.state.data.checkIns.get(proctor.assignment.id)?.version).toBe(1);
});

test('a past site loads only on demand', async () => {
  const { siteId, coordinator, createPhone } = createScenario();
  vi.setSystemTime(Date.now() + 7 * DAY_MS);
  const phone = await createPhone(coordinator);
  expect(phone.state.scopeStatus).toMatchObject({ loadedSiteIds: [], isReadyOffline: true });
  expect(phone.state.data.assignments.size).toBe(2);

  phone.store.loadSite(siteId);
  await advanceTime();
  expect(phone.state.scopeStatus.loadedSiteIds).toEqual([siteId]);
  expect(phone.state.data.assignments.size).toBe(22);
});

test("an expired grant purges other people's data offline, but not the queue", async () => {
  const { supervisor, proctor, createPhone } = createScenario();
  const phone = await createPhone(supervisor);
  await phone.store.enqueueActions(() => [buildScan('recordWorkStart', proctor.assignment)]);
  await advanceTime();
  phone.setNetwork('offline');
  await phone.store.enqueueActions(() => [buildScan('recordWorkEnd', proctor.assignment)]);
  expect(phone.state.settledActions).toHaveLength(1);

  phone.device.clockOffsetMs = 31 * DAY_MS;
  await advanceTime(61_000);
  phone.device.clockOffsetMs = 0;
  await phone.restart();

  expect([...phone.state.data.assignments.values()]).toMatchObject(supervisor.assignments);
  expect(phone.state.scopeStatus).toMatchObject({ loadedSiteIds: [], isReadyOffline: false });
  expect(phone.state).toMatchObject({
    pendingActions: [{ type: 'recordWorkEnd' }],
    settledActions: [],
  });
});
