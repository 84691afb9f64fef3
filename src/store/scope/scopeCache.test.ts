import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';
import { SITE_SIZES } from '../../../dev/data/generateSite';
import {
  buildReceipt,
  buildScan,
  buildSubmission,
  listAssignments,
} from '../../../test/fakes/actionInputs';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';

test('own assignments show before the site is restored, and a scan waits for the site', async () => {
  const { coordinator, proctor, createPhone } = createScenario();
  const phone = await createPhone(coordinator);
  phone.setNetwork('unresponsive');
  phone.device.storage.interceptor = ({ key }, run) =>
    key.includes('/shard/') ? delay(10).then(run) : run();

  void phone.restart();
  await advanceTime(0);
  expect(phone.state.data.assignments.size).toBe(2);
  expect(phone.state).toMatchObject({
    session: { status: 'signedIn' },
    scopeStatus: { hasOwnAssignments: true, loadedSiteIds: [], isReadyOffline: false },
  });

  const result = phone.store.enqueueActions(() => [
    buildScan('recordWorkStart', proctor.assignment),
  ]);
  await advanceTime();
  expect(await result).toMatchObject({ status: 'queued' });
});

test.each(['manifest', 'own', 'shard/'])(
  'an unreadable cache/%s entry is fetched again',
  async (name) => {
    const { coordinator, createPhone } = createScenario();
    const phone = await createPhone(coordinator);
    const { storage } = phone.device;
    const { data } = phone.state;
    phone.setNetwork('offline');
    storage.items.set(storage.listKeys(`/cache/${name}`)[0], 'v1:corrupt');

    await phone.restart();
    await advanceTime();
    expect(phone.state.scopeStatus).toMatchObject({
      hasOwnAssignments: name === 'shard/',
      loadedSiteIds: [],
      isReadyOffline: false,
    });

    phone.setNetwork('online');
    await advanceTime();
    phone.setNetwork('offline');
    await phone.restart();
    expect(phone.state.data).toEqual(data);
    expect(phone.state.scopeStatus.isReadyOffline).toBe(true);
  },
);

test('a scan writes one queue entry and leaves unrelated documents identical', async () => {
  const { site, siteId, backend, coordinator, createPhone } = createScenario();
  const phone = await createPhone(coordinator);
  const [first, second] = listAssignments(site);
  phone.device.callFaults = Array(9).fill('lostRequest');
  await phone.store.enqueueActions(() => [buildScan('recordWorkStart', first)]);
  const { assignments, workLogs } = phone.state.data;
  const operations = [];
  phone.device.storage.interceptor = (operation, run) => [operations.push(operation), run()];

  await phone.store.enqueueActions(() => [buildScan('recordWorkStart', second)]);
  expect(operations).toEqual([{ kind: 'write', key: expect.stringContaining('/queue/') }]);

  const { checkIns } = phone.state.data;
  backend.writeDocument('sites', siteId, { school: 'Escola Nova' });
  await advanceTime();
  expect(phone.state.data.assignments).toBe(assignments);
  expect(phone.state.data.checkIns).toBe(checkIns);
  expect(phone.state.data.workLogs.get(first.id)).toBe(workLogs.get(first.id));
});

test("a campus coordinator's whole day takes under 2 MB of storage", async () => {
  const { site, backend, coordinator, createPhone } = createScenario(SITE_SIZES.campus);
  const recordActions = (author, arrivalTime, inputs) =>
    backend.syncActions(author, {
      sentAt: arrivalTime,
      actions: inputs.map((input, index) => ({
        ...input,
        id: randomUUID(),
        createdAt: new Date(
          Date.parse(arrivalTime) + backend.actionLog.size * 997 + index,
        ).toISOString(),
      })),
    });
  await advanceTime(12 * 3_600_000);
  for (const member of site.staff) {
    for (const assignment of member.assignments) {
      const { arrivalTime, roomId, shift } = assignment;
      const rooms = member.role === 'room_supervisor' ? [backend.getData().rooms.get(roomId)] : [];
      recordActions(member, arrivalTime, [
        buildScan('recordCheckIn', assignment),
        ...rooms.map((room) => buildSubmission(room, 16, shift)),
      ]);
      recordActions(coordinator, arrivalTime, [
        buildScan('recordWorkStart', assignment),
        buildScan('recordWorkEnd', assignment),
        ...rooms.map((room) => buildReceipt(room, shift)),
      ]);
    }
  }

  const phone = await createPhone(coordinator);
  expect(phone.state.scopeStatus.isReadyOffline).toBe(true);
  expect(phone.state.data.workLogs.size).toBe(1300);
  expect(phone.state.data.absenceReports.size).toBe(440);
  expect(phone.device.storage.getSize()).toBeLessThan(2_000_000);
});
