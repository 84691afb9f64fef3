import { expect, test } from 'vitest';
import { buildScan } from '../../fakes/actionInputs';
import { startSignedInPhone } from './emulatorPhone';
import { seedSite } from './seedSite';

test('an event, site and room created after their assignment appear without a refresh', async () => {
  const { database, proctor } = await seedSite();
  const [{ eventId, siteId, roomId }] = proctor.assignments;
  const paths = [`events/${eventId}`, `sites/${siteId}`, `rooms/${roomId}`];
  const snapshots = await database.getAll(...paths.map((path) => database.doc(path)));
  await Promise.all(snapshots.map(({ ref }) => ref.delete()));

  const phone = await startSignedInPhone(proctor);
  expect(phone.getState().scopeStatus).toMatchObject({ hasOwnAssignments: true, hasError: false });

  // One at a time: the emulator can report concurrent writes out of order, and the SDK then
  // discards a document that is older than the last snapshot in which it was missing.
  for (const snapshot of snapshots) {
    await snapshot.ref.set(snapshot.data());
    await phone.waitForState(({ data }) => data[snapshot.ref.parent.id].has(snapshot.id));
  }
});

test('after a reconnect the listeners are live, and a person who left the team is gone', async () => {
  const { database, coordinator, supervisor, proctor } = await seedSite();
  const [assignment] = proctor.assignments;
  const phone = await startSignedInPhone(supervisor);
  await phone.store.enqueueActions(() => [buildScan('recordWorkStart', assignment)]);
  await phone.waitForState(({ settledActions }) => settledActions.length === 1);
  await phone.setConnected(false);
  await database.doc(`assignments/${assignment.id}`).update({ supervisorId: coordinator.id });
  expect(phone.getState().data.workLogs.size).toBe(1);

  for (const reconnect of [() => phone.setConnected(true), phone.store.refreshScope]) {
    const startedAt = new Date().toISOString();
    await reconnect();
    await phone.waitForState(({ scopeStatus }) => scopeStatus.updatedAt > startedAt);
  }
  await phone.waitForState(({ data }) => data.workLogs.size + data.checkIns.size === 0);
  expect(phone.getState()).toMatchObject({ isOffline: false, scopeStatus: { hasError: false } });
});
