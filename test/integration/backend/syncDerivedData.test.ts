import { range } from 'es-toolkit';
import { write } from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';
import { buildStoredGrant, storedGrantSchema } from '../../../backend/derived/storedGrant';
import { generateSite, SITE_SIZES } from '../../../dev/data/generateSite';
import { seedDataset } from '../../../dev/data/seedDataset';
import { createIsolatedBackend } from './isolatedBackend';

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));

describe('syncDerivedData', () => {
  it('derives accounts, grants and names from documents with only the required fields', async () => {
    const { auth, ids, members, readDocument, readCollection } = await createIsolatedBackend();
    const { proctor, supervisor } = members;

    expect(await auth.getUser(proctor.authId)).toMatchObject({
      email: proctor.email.toLowerCase(),
      providerData: [],
    });
    expect(await readDocument(`assignments/${proctor.assignment.id}`)).toMatchObject({
      staffName: proctor.name,
      staffCpf: proctor.cpf,
      supervisorName: supervisor.name,
    });
    expect(await readCollection('staffGrants')).toHaveLength(Object.keys(members).length);
    expect(storedGrantSchema.parse(await readDocument(`staffGrants/${supervisor.authId}`))).toEqual(
      {
        staffId: supervisor.id,
        eventIds: [ids.event],
        badgeCodes: [supervisor.assignment.badgeCode],
        sites: {
          [ids.site]: {
            morning: {
              roles: ['supervisor'],
              ownRoomIds: [],
              teamRoomIds: [ids.room],
              expiresAt: '2026-04-14T10:00:00.000Z',
            },
          },
        },
      },
    );
  });

  it('derives a campus in one call, and writes nothing in a second', async () => {
    const backend = await createIsolatedBackend();
    const site = generateSite({ size: SITE_SIZES.campus, seed: 2 });
    const assignments = site.staff.flatMap((member) => member.assignments);
    await seedDataset(backend, {
      ...site,
      staff: site.staff.map((member) => ({ ...member, hasPassword: false })),
    });
    const dump = await backend.dumpDatabase();

    for (const {
      id,
      authId,
      name,
      assignments: [assignment],
    } of site.staff) {
      expect(storedGrantSchema.parse(dump[`staffGrants/${authId}`][0])).toEqual(
        buildStoredGrant(id, assignments),
      );
      expect(dump[`assignments/${assignment.id}`][0].staffName).toBe(name);
    }
    const createBatch = vi.spyOn(backend.database, 'batch');
    expect(await backend.syncMembers(...site.staff)).toEqual({ emailConflictStaffIds: [] });
    expect(createBatch).not.toHaveBeenCalled();
  });

  it("copies a supervisor's new name to their own and their team's assignments", async () => {
    const { database, members, syncMembers, readDocument } = await createIsolatedBackend();
    const { proctor, supervisor } = members;
    await database.doc(`staffUsers/${supervisor.id}`).update({ name: 'Nome Novo' });

    await syncMembers(supervisor);

    expect(await readDocument(`assignments/${supervisor.assignment.id}`)).toMatchObject({
      staffName: 'Nome Novo',
    });
    expect(await readDocument(`assignments/${proctor.assignment.id}`)).toMatchObject({
      staffName: proctor.name,
      supervisorName: 'Nome Novo',
    });
  });

  it('moves entries with a person who changes team', async () => {
    const backend = await createIsolatedBackend();
    const { database, members, actions, getOutcomes, readCollection } = backend;
    const { proctor, supervisor, otherSupervisor } = members;
    await getOutcomes(supervisor, [actions.recordWorkStart()]);
    await database
      .doc(`assignments/${proctor.assignment.id}`)
      .update({ supervisorId: otherSupervisor.id });

    await backend.syncMembers(proctor, supervisor, otherSupervisor);

    const expected = {
      supervisorId: otherSupervisor.id,
      version: 2,
      entries: [{ authorId: supervisor.id }],
    };
    expect(await readCollection('workLogs')).toMatchObject([expected]);
    expect(await readCollection('checkIns')).toMatchObject([expected]);
    expect(await getOutcomes(supervisor, [actions.recordWorkEnd(60)])).toEqual(['not_authorized']);
    expect(await getOutcomes(otherSupervisor, [actions.recordWorkEnd(60)])).toEqual(['applied']);
  });

  it("never credits a substitute with the previous holder's entries", async () => {
    const backend = await createIsolatedBackend();
    const { database, members, actions, getOutcomes, readCollection } = backend;
    const { proctor, supervisor, invitedCoordinator: substitute } = members;
    await getOutcomes(supervisor, [actions.recordWorkStart()]);
    await database.doc(`assignments/${proctor.assignment.id}`).update({ staffId: substitute.id });

    await backend.syncMembers(proctor, substitute);

    const expected = { staffId: substitute.id, entries: [{ staffId: proctor.id }] };
    expect(await readCollection('workLogs')).toMatchObject([{ ...expected, startAt: null }]);
    expect(await readCollection('checkIns')).toMatchObject([{ ...expected, at: null }]);
    expect(
      await getOutcomes(supervisor, [
        actions.recordWorkStart(1, { expectedStaffId: proctor.id }),
        actions.recordWorkEnd(20),
        actions.recordWorkStart(30),
      ]),
    ).toEqual(['assignment_reassigned', 'no_start', 'applied']);
  });

  it('corrects its own write when the source changed after it was read', async () => {
    const { database, auth, members, syncMembers, readDocument } = await createIsolatedBackend();
    const { invitedCoordinator: member } = members;
    const assignment = database.doc(`assignments/${member.assignment.id}`);
    await assignment.update({ status: 'confirmed' });
    // Accounts are read after the assignments and before any write.
    vi.spyOn(auth, 'getUsers').mockImplementationOnce(async (identifiers) => {
      await assignment.update({ status: 'cancelled' });
      await syncMembers(member);
      return auth.getUsers(identifiers);
    });

    await syncMembers(member);

    expect((await readDocument(`staffGrants/${member.authId}`)).sites).toEqual({});
  });

  it('creates one account and grant under parallel calls', async () => {
    const { database, auth, members, syncMembers, readDocument } = await createIsolatedBackend();
    const user = {
      ...members.proctor.user,
      id: 'new',
      authId: 'new-uid',
      email: 'new@example.test',
    };
    await database.doc('staffUsers/new').set(user);

    const reports = await Promise.all(range(8).map(() => syncMembers(user)));

    expect(reports.flatMap(({ emailConflictStaffIds }) => emailConflictStaffIds)).toEqual([]);
    expect(await auth.getUserByEmail(user.email)).toMatchObject({ uid: user.authId });
    expect(await readDocument('staffGrants/new-uid')).toMatchObject({ staffId: user.id });
  });

  it('removes the grant of a deleted or malformed staff user, and logs no CPF', async () => {
    const { database, members, syncMembers, readDocument } = await createIsolatedBackend();
    const { proctor, supervisor } = members;
    await database.doc(`staffUsers/${proctor.id}`).delete();
    await database.doc(`staffUsers/${supervisor.id}`).update({ active: 'yes' });
    await database.doc(`staffUsers/${proctor.cpf}`).set({ cpf: Number(proctor.cpf) });

    await syncMembers(proctor, supervisor, { id: proctor.cpf });

    expect(await readDocument(`staffGrants/${proctor.authId}`)).toBeUndefined();
    expect(await readDocument(`staffGrants/${supervisor.authId}`)).toBeUndefined();
    expect(write).toHaveBeenCalledWith(
      expect.objectContaining({
        path: `staffUsers/${supervisor.id}`,
        issues: expect.stringMatching(/^active:/),
      }),
    );
    expect(JSON.stringify(vi.mocked(write).mock.calls)).not.toContain(proctor.cpf);
  });
});
