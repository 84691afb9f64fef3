import { describe, expect, it, vi } from 'vitest';
import { syncDerivedData } from '../../../backend/derived/syncDerivedData';
import { handleAssignmentWrite } from '../../../backend/derived/triggers';
import { serializeDocument } from '../../../backend/firestore/serializeDocument';
import { createIsolatedBackend } from './isolatedBackend';

vi.mock('../../../backend/derived/syncDerivedData', { spy: true });

async function createAssignment({ database, dependencies }, { id, ...fields }) {
  const after = serializeDocument(fields);
  await database.doc(`assignments/${id}`).create(after);
  await handleAssignmentWrite(dependencies, { id, after });
}

async function readTeamRoomIds({ ids, members, readDocument }, shift: string) {
  const grant = await readDocument(`staffGrants/${members.supervisor.authId}`);
  return grant.sites[ids.site][shift].teamRoomIds;
}

describe('handleAssignmentWrite, for a new assignment', () => {
  it('syncs only the holder when the team already has the room', async () => {
    const backend = await createIsolatedBackend();
    const { proctor, supervisor } = backend.members;
    await createAssignment(backend, { ...proctor.assignment, id: 'new' });

    expect(vi.mocked(syncDerivedData).mock.lastCall[1]).toEqual([proctor.id]);
    expect(await backend.readDocument('assignments/new')).toMatchObject({
      staffName: proctor.name,
      supervisorName: supervisor.name,
    });
  });

  it("adds a new room to the supervisor's grant", async () => {
    const backend = await createIsolatedBackend();
    const { ids, members } = backend;
    const assignment = { ...members.proctor.assignment, id: 'new', roomId: ids.otherRoom };
    await createAssignment(backend, assignment);

    expect(await readTeamRoomIds(backend, 'morning')).toEqual([ids.room, ids.otherRoom].sort());
  });

  it.each([
    ['proctor', 'supervisor'],
    ['supervisor', 'proctor'],
  ])('grants the room of a new shift that the %s joins before the %s', async (...names) => {
    const backend = await createIsolatedBackend();
    for (const name of names) {
      const { assignment } = backend.members[name];
      await createAssignment(backend, { ...assignment, id: name, shift: 'afternoon' });
    }

    expect(await readTeamRoomIds(backend, 'afternoon')).toEqual([backend.ids.room]);
  });
});
