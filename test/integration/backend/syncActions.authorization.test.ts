import { describe, expect, it } from 'vitest';
import { RECORD_COLLECTIONS } from '../../../domain/records';
import { MEMBER_NAMES } from './examFixture';
import { createIsolatedBackend } from './isolatedBackend';

const TEAM_LEADS = ['supervisor', 'coordinator'];
const STAFF_RECORD_READERS = ['proctor', ...TEAM_LEADS];
const ROOM_RECORD_READERS = ['roomSupervisor', ...TEAM_LEADS];

const MATRIX = [
  { type: 'recordCheckIn', owners: ['proctor'], readers: STAFF_RECORD_READERS },
  { type: 'recordWorkStart', owners: TEAM_LEADS, readers: STAFF_RECORD_READERS },
  { type: 'recordWorkEnd', owners: TEAM_LEADS, readers: STAFF_RECORD_READERS },
  { type: 'revertWorkEntry', owners: TEAM_LEADS, readers: STAFF_RECORD_READERS },
  { type: 'saveAbsenceDraft', owners: ['roomSupervisor'], readers: ROOM_RECORD_READERS },
  { type: 'submitAbsenceReport', owners: ['roomSupervisor'], readers: ROOM_RECORD_READERS },
  { type: 'recordEnvelopeReceipt', owners: TEAM_LEADS, readers: ROOM_RECORD_READERS },
  { type: 'revertEnvelopeReceipt', owners: TEAM_LEADS, readers: ROOM_RECORD_READERS },
];
const ACTIVE_MEMBER_NAMES = MEMBER_NAMES.filter((name) => name !== 'inactiveCoordinator');

describe('syncActions authorization', () => {
  it.each(MATRIX)('applies $type only for $owners', async ({ type, owners, readers }) => {
    const { members, actions, sendActions, readCollection } = await createIsolatedBackend();
    const starts = [actions.recordWorkStart(30), actions.recordWorkStart(31)];
    const receipts = [actions.recordEnvelopeReceipt(30), actions.recordEnvelopeReceipt(31)];
    await sendActions(members.supervisor, [...starts, ...receipts]);
    await sendActions(members.roomSupervisor, [actions.saveAbsenceDraft(0, { revision: 0 })]);
    const readRecords = () => Promise.all(RECORD_COLLECTIONS.map(readCollection));

    // Each owner's action is earlier than the previous owner's, or reverts another entry.
    const buildAction = (ownerIndex: number) =>
      actions[type]((type === 'recordWorkEnd' ? 60 : 20) - ownerIndex, {
        actionId: (type === 'revertWorkEntry' ? starts : receipts).at(ownerIndex).id,
      });

    for (const [caller, code, errorCode] of [
      [null, 'unauthenticated', 'unauthenticated'],
      [{ authId: 'self-registered' }, 'permission-denied', 'not_staff'],
      [members.inactiveCoordinator, 'permission-denied', 'not_staff'],
    ]) {
      await expect(sendActions(caller, [buildAction(0)])).rejects.toMatchObject({
        code,
        details: { errorCode },
      });
    }

    const initialRecords = await readRecords();
    for (const name of ACTIVE_MEMBER_NAMES.filter((name) => !owners.includes(name))) {
      const { results, records } = await sendActions(members[name], [buildAction(0)]);
      expect(results, name).toMatchObject([{ status: 'rejected', errorCode: 'not_authorized' }]);
      if (!readers.includes(name)) expect(Object.values(records).flat(), name).toEqual([]);
    }
    expect(await readRecords()).toEqual(initialRecords);

    for (const [ownerIndex, name] of owners.entries()) {
      const { results, records } = await sendActions(members[name], [buildAction(ownerIndex)]);
      expect(results, name).toMatchObject([{ status: 'applied' }]);
      expect(Object.values(records).flat(), name).not.toEqual([]);
    }
  });

  it('ignores a forged author, role or scope in an action', async () => {
    const { members, ids, actions, getOutcomes, readCollection } = await createIsolatedBackend();
    const { proctor, supervisor, coordinator } = members;
    const forged = {
      authorId: coordinator.id,
      staffId: coordinator.id,
      recordedBy: coordinator.id,
      supervisorId: proctor.id,
      role: 'coordinator',
      siteId: ids.otherSite,
      version: 99,
    };
    const buildForgedStart = () => ({ ...actions.recordWorkStart(0, forged), ...forged });

    expect(await getOutcomes(proctor, [buildForgedStart()])).toEqual(['not_authorized']);
    expect(await getOutcomes(supervisor, [buildForgedStart()])).toEqual(['applied']);
    expect(await readCollection('workLogs')).toMatchObject([
      {
        staffId: proctor.id,
        supervisorId: supervisor.id,
        recordedBy: supervisor.id,
        siteId: ids.site,
        version: 1,
        entries: [{ authorId: supervisor.id, authorName: supervisor.name }],
      },
    ]);
  });

  it('rejects ids that are not one Firestore path segment', async () => {
    const { members, ids, actions, sendActions, readCollection } = await createIsolatedBackend();
    const batch = [
      { ...actions.recordWorkStart(), id: 'a/b/c' },
      actions.recordWorkStart(0, { assignmentId: `${members.proctor.assignment.id}/` }),
      actions.recordEnvelopeReceipt(0, { roomId: `../rooms/${ids.room}` }),
      actions.recordEnvelopeReceipt(0, { roomId: '__a\nb__' }),
    ];

    const { results } = await sendActions(members.supervisor, batch);

    expect(results).toEqual(
      batch.map(({ id }) => ({ id, status: 'rejected', errorCode: 'invalid_action' })),
    );
    expect(await readCollection('actionLog')).toHaveLength(batch.length);
  });

  it('replays a result without the record once the caller may no longer read it', async () => {
    const { database, members, actions, sendActions, syncMembers } = await createIsolatedBackend();
    const { proctor, supervisor, otherSupervisor } = members;
    const start = actions.recordWorkStart();
    await sendActions(supervisor, [start]);
    await database
      .doc(`assignments/${proctor.assignment.id}`)
      .update({ supervisorId: otherSupervisor.id });
    await syncMembers(proctor);

    expect(await sendActions(supervisor, [start])).toMatchObject({
      results: [{ status: 'applied' }],
      records: { checkIns: [], workLogs: [] },
    });
  });

  it('applies the action of a user whose promotion the trigger has not processed', async () => {
    const { database, members, actions, getOutcomes } = await createIsolatedBackend();
    const { invitedCoordinator } = members;
    await database
      .doc(`assignments/${invitedCoordinator.assignment.id}`)
      .update({ status: 'confirmed' });

    expect(await getOutcomes(invitedCoordinator, [actions.recordWorkStart()])).toEqual(['applied']);
  });
});
