import { delay, range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { SHIFTS } from '../../../domain/fields';
import {
  buildReceipt,
  buildReceiptRevert,
  buildScan,
  buildWorkRevert,
  listAssignments,
} from '../../fakes/actionInputs';
import { startSignedInPhone, STATE_TIMEOUT_MS } from './emulatorPhone';
import { seedSite } from './seedSite';

/** Resolves with the queued action, after which the device time is later than its `createdAt`. */
async function enqueueAction({ store }, input) {
  const result = await store.enqueueActions(() => [input]);
  expect(result).toMatchObject({ status: 'queued' });
  await delay(2);
  return result.actions[0];
}

const isDrained = ({ pendingActions }) => pendingActions.length === 0;

test('760 queued actions drain through cut connections, none lost or doubled', async () => {
  const { site, room, database, coordinator, listDocuments } = await seedSite();
  const rooms = range(180).map((index) => ({ ...room, id: `${room.id}-${index}` }));
  const batch = database.batch();
  rooms.forEach((item) => batch.set(database.doc(`rooms/${item.id}`), item));
  await batch.commit();
  const phone = await startSignedInPhone(coordinator);
  await phone.setConnected(false);
  // The listeners stay offline: the emulator would resend their whole results after every write.
  vi.spyOn(phone.database, 'reconnect').mockResolvedValue();

  // Each revert and each end is valid only after the action before it, so order is checked too.
  for (const assignment of listAssignments(site)) {
    const start = await enqueueAction(phone, buildScan('recordWorkStart', assignment));
    await enqueueAction(phone, buildWorkRevert(assignment, start.id));
    await enqueueAction(phone, buildScan('recordWorkStart', assignment));
    const end = await enqueueAction(phone, buildScan('recordWorkEnd', assignment));
    await enqueueAction(phone, buildWorkRevert(assignment, end.id));
  }
  for (const item of rooms) {
    const receipt = await enqueueAction(phone, buildReceipt(item));
    await enqueueAction(phone, buildReceiptRevert(item, receipt.id));
    for (const shift of SHIFTS) await enqueueAction(phone, buildReceipt(item, shift));
  }
  const queued = phone.getState().pendingActions;
  expect(queued).toHaveLength(760);

  phone.proxy.cuts = [
    'beforeReply',
    'midReply',
    null,
    'beforeRequest',
    null,
    'midReply',
    null,
    'beforeReply',
    'beforeRequest',
  ];
  await phone.setConnected(true);
  await phone.waitForState(isDrained);

  const log = await listDocuments('actionLog');
  const records = [
    ...(await listDocuments('workLogs')),
    ...(await listDocuments('envelopeReceipts')),
  ];
  const storedEntries = records
    .flatMap(({ entries }) => entries)
    .flatMap((entry) => (entry.revert ? [entry, entry.revert] : entry));
  expect(phone.proxy.cuts).toEqual([]);
  expect(log.map(({ status }) => status)).toEqual(Array(760).fill('applied'));
  expect(
    storedEntries.map(({ actionId, at }) => `${actionId} ${at.toDate().toISOString()}`).sort(),
  ).toEqual(queued.map(({ id, createdAt }) => `${id} ${createdAt}`).sort());
  expect(phone.storage.listKeys('/queue/')).toEqual([]);
});

test('overlapping queues sync at the same time, and the earliest entries are effective', async () => {
  const { coordinator, supervisor, roomSupervisor, proctor, listDocuments } = await seedSite();
  const phones = await Promise.all([coordinator, supervisor].map(startSignedInPhone));
  await Promise.all(phones.map((phone) => phone.setConnected(false)));

  const expected = [];
  for (const assignment of [...roomSupervisor.assignments, ...proctor.assignments]) {
    const [first, second] = phones.reverse();
    const start = await enqueueAction(first, buildScan('recordWorkStart', assignment));
    await enqueueAction(second, buildScan('recordWorkStart', assignment));
    const end = await enqueueAction(second, buildScan('recordWorkEnd', assignment));
    await enqueueAction(first, buildScan('recordWorkEnd', assignment));
    expected.push({
      id: assignment.id,
      version: 4,
      startAt: start.createdAt,
      endAt: end.createdAt,
    });
  }
  await Promise.all(phones.map((phone) => phone.setConnected(true)));

  for (const phone of phones) {
    await phone.waitForState(isDrained);
    await expect
      .poll(() => expected.map(({ id }) => phone.getState().data.workLogs.get(id)), {
        timeout: STATE_TIMEOUT_MS,
      })
      .toMatchObject(expected);
  }
  const stored = (await listDocuments('workLogs')).map(
    ({ assignmentId, version, startAt, endAt }) => ({
      id: assignmentId,
      version,
      startAt: startAt.toDate().toISOString(),
      endAt: endAt.toDate().toISOString(),
    }),
  );
  expect(new Set(stored)).toEqual(new Set(expected));
});

test('a cancelled assignment disappears, and its queued scan is visibly rejected and logged', async () => {
  const { database, proctor, listDocuments } = await seedSite();
  const [assignment] = proctor.assignments;
  const phone = await startSignedInPhone(proctor);
  await phone.setConnected(false);
  await enqueueAction(phone, buildScan('recordCheckIn', assignment));
  await database.doc(`assignments/${assignment.id}`).update({ status: 'cancelled' });

  await phone.setConnected(true);
  await phone.waitForState(
    (state) => isDrained(state) && !state.data.assignments.has(assignment.id),
  );

  const rejection = { status: 'rejected', errorCode: 'assignment_not_confirmed' };
  expect(phone.getState().settledActions).toMatchObject([
    { ...rejection, requiresAttention: true },
  ]);
  expect(await listDocuments('actionLog')).toMatchObject([rejection]);
});
