import { write } from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';
import { createIsolatedBackend } from './isolatedBackend';

vi.mock('firebase-functions/logger', () => ({ write: vi.fn() }));

describe('syncDerivedData accounts', () => {
  it('never adopts a self-registered account that has the email', async () => {
    const { database, auth, members, syncMembers, readDocument } = await createIsolatedBackend();
    const user = {
      ...members.proctor.user,
      id: 'new',
      authId: 'new-uid',
      email: 'new@example.test',
    };
    await auth.createUser({ uid: 'self-registered', email: user.email, password: 'password1' });
    await database.doc('staffUsers/new').set(user);

    await syncMembers(user);

    expect(await auth.getUserByEmail(user.email)).toMatchObject({
      uid: user.authId,
      providerData: [],
    });
    expect(await readDocument('staffUsers/new')).toEqual(user);
    expect(await readDocument('staffGrants/self-registered')).toBeUndefined();
  });

  it("reports an email that another staff user has, and leaves that user's account", async () => {
    const { database, auth, members, syncMembers } = await createIsolatedBackend();
    const { proctor, supervisor } = members;
    await database.doc(`staffUsers/${proctor.id}`).update({ email: supervisor.email });

    expect(await syncMembers(proctor)).toEqual({ emailConflictStaffIds: [proctor.id] });
    expect(await auth.getUserByEmail(supervisor.email)).toMatchObject({ uid: supervisor.authId });
    await expect(auth.getUser(proctor.authId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('reports an unusable email, and keeps the name that supervisors search', async () => {
    const { database, members, syncMembers, readDocument } = await createIsolatedBackend();
    const { id, name, assignment } = members.proctor;
    await database.doc(`staffUsers/${id}`).update({ email: 'sem e-mail' });

    await syncMembers({ id });

    expect(await readDocument(`assignments/${assignment.id}`)).toMatchObject({ staffName: name });
    expect(write).toHaveBeenCalledWith(
      expect.objectContaining({ path: `staffUsers/${id}`, issues: 'email: email_invalid' }),
    );
  });

  it('reports no conflict when a concurrent call creates the account first', async () => {
    const { auth, members, syncMembers } = await createIsolatedBackend();
    vi.spyOn(auth, 'getUsers').mockResolvedValueOnce({ users: [], notFound: [] });

    expect(await syncMembers(members.proctor)).toEqual({ emailConflictStaffIds: [] });
  });

  it('exchanges two emails that the back office edits one after the other', async () => {
    const { database, auth, members, syncMembers } = await createIsolatedBackend();
    const { proctor, supervisor } = members;

    await database.doc(`staffUsers/${proctor.id}`).update({ email: supervisor.email });
    await database.doc(`staffUsers/${supervisor.id}`).update({ email: proctor.email });
    await syncMembers(proctor);
    await syncMembers(supervisor);

    expect(await auth.getUserByEmail(supervisor.email)).toMatchObject({ uid: proctor.authId });
    expect(await auth.getUserByEmail(proctor.email)).toMatchObject({ uid: supervisor.authId });
  });

  it('keeps the password when only the letter case of the email changes', async () => {
    const { database, auth, members, syncMembers, readDocument } = await createIsolatedBackend();
    const { proctor } = members;
    await auth.updateUser(proctor.authId, { password: 'password1' });
    await database.doc(`staffUsers/${proctor.id}`).update({ email: proctor.email.toUpperCase() });

    await syncMembers(proctor);

    expect(await readDocument(`staffUsers/${proctor.id}`)).toMatchObject({ hasPassword: true });
  });

  it('moves the grant and the email to a changed authId', async () => {
    const { database, auth, members, syncMembers, readDocument } = await createIsolatedBackend();
    const { supervisor } = members;
    const grant = await readDocument(`staffGrants/${supervisor.authId}`);
    await database.doc(`staffUsers/${supervisor.id}`).update({ authId: 'new-uid' });

    await syncMembers(supervisor);

    expect(await readDocument('staffGrants/new-uid')).toEqual(grant);
    expect(await readDocument(`staffGrants/${supervisor.authId}`)).toBeUndefined();
    expect(await auth.getUserByEmail(supervisor.email)).toMatchObject({ uid: 'new-uid' });
  });
});
