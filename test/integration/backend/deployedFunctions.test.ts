import { readFile } from 'node:fs/promises';
import { escapeRegExp } from 'es-toolkit';
import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  updatePassword,
} from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { DEV_SECRETS } from '../../../dev/stack/firebaseProject';
import { readStackAddress } from '../../../dev/stack/stackAddress';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { createUniqueId, getAdminClients } from '../../support/adminClients';
import { waitForAccessCode, waitForMail } from '../../support/inbox';
import { createTestClient } from '../../support/testClient';
import { buildExam, createActionBuilders, writeCollections } from './examFixture';

const PASSWORD = 'senha-de-teste-1';

const { database, auth } = getAdminClients();
const exam = buildExam(Date.now());
const actions = createActionBuilders(exam, Date.now());
const { proctor, otherProctor, roomSupervisor, supervisor, otherSupervisor, coordinator } =
  exam.members;

function openClient() {
  const client = createTestClient();
  onTestFinished(client.close);
  const sendActions = (batch: unknown[]) =>
    client.callFunction('syncActions', { sentAt: new Date().toISOString(), actions: batch });
  const readDocument = async (path: string) => (await getDoc(doc(client.firestore, path))).data();
  return { ...client, sendActions, readDocument };
}

function waitForField(path: string, field: string, expected: unknown) {
  return waitUntil(async () => (await database.doc(path).get()).get(field) === expected, {
    description: `${field} of ${path} to be ${expected}`,
  });
}

async function findLoggedValues(values: string[]) {
  const log = await readFile(readStackAddress().logFile, 'utf8');
  expect(log).toContain('Callable request verification passed');
  return values.filter((value) =>
    new RegExp(`(?<![\\w.])${escapeRegExp(value)}(?!\\w)`, 'i').test(log),
  );
}

beforeAll(async () => {
  const members = [proctor, otherProctor, roomSupervisor, supervisor, otherSupervisor, coordinator];
  await writeCollections(database, {
    ...exam.collections,
    staffUsers: members.map(({ user }) => user),
    assignments: members.map(({ assignment }) => assignment),
  });
  for (const { id, authId } of members) await waitForField(`staffGrants/${authId}`, 'staffId', id);
});

describe('the functions on a site typed directly into the database', () => {
  it('signs in by mailed code, then by password despite a lock, and logs no secret', async () => {
    const client = openClient();
    const identity = { cpf: proctor.cpf, email: proctor.email.toLowerCase() };
    await client.callFunction('requestAccessCode', { ...identity, locale: 'en' });
    const code = await waitForAccessCode(identity.email);
    expect(await waitForMail(identity.email)).toMatchObject({
      subject: 'Your Sineta access code',
      html: expect.stringContaining(code),
    });

    const { token } = await client.callFunction('verifyAccessCode', { ...identity, code });
    const { user } = await signInWithCustomToken(client.auth, token);
    const idToken = await user.getIdToken();
    expect(user).toMatchObject({ uid: proctor.authId, email: identity.email });
    expect(await client.readDocument(`assignments/${proctor.assignment.id}`)).toMatchObject({
      supervisorName: supervisor.name,
    });
    expect(await client.callFunction('syncPasswordStatus', { hasPassword: true })).toEqual({
      hasPassword: false,
    });

    await updatePassword(user, PASSWORD);
    expect(await client.callFunction('syncPasswordStatus')).toEqual({ hasPassword: true });
    await waitUntil(() =>
      client.callFunction('verifyAccessCode', { ...identity, code }).then(
        () => false,
        (error) => error.code === 'functions/resource-exhausted',
      ),
    );
    await client.auth.signOut();
    await client.signInWithPassword(identity.email, PASSWORD);
    expect(await client.readDocument(`staffUsers/${proctor.id}`)).toMatchObject({
      hasPassword: true,
    });

    const secrets = [
      code,
      token,
      idToken,
      ...Object.values(identity),
      ...Object.values(DEV_SECRETS),
    ];
    expect(await findLoggedValues(secrets)).toEqual([]);
  });

  it("moves a person's entries to their new supervisor", async () => {
    const [previous, current] = [openClient(), openClient()];
    await previous.signInWithAuthId(supervisor.authId);
    await current.signInWithAuthId(otherSupervisor.authId);
    const workLogPath = `workLogs/${proctor.assignment.id}`;
    expect(await previous.sendActions([actions.recordWorkStart()])).toMatchObject({
      results: [{ status: 'applied' }],
    });

    await database
      .doc(`assignments/${proctor.assignment.id}`)
      .update({ supervisorId: otherSupervisor.id });
    await waitForField(workLogPath, 'supervisorId', otherSupervisor.id);

    expect(await current.readDocument(workLogPath)).toMatchObject({ recordedBy: supervisor.id });
    await expect(previous.readDocument(workLogPath)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it("ends the previous owner's session and password when the email changes", async () => {
    const client = openClient();
    const staffUserPath = `staffUsers/${otherProctor.id}`;
    const newEmail = `${createUniqueId('owner')}@example.test`;
    await auth.updateUser(otherProctor.authId, { password: PASSWORD });
    await client.signInWithPassword(otherProctor.email, PASSWORD);
    await client.callFunction('syncPasswordStatus');

    await database.doc(staffUserPath).update({ email: newEmail });

    await expect(client.sendActions([])).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
    await expect(client.readDocument(`sites/${exam.ids.site}`)).rejects.toMatchObject({
      code: 'permission-denied',
    });
    await waitForField(staffUserPath, 'hasPassword', false);
    expect(await auth.getUserByEmail(newEmail)).toMatchObject({ uid: otherProctor.authId });
    for (const email of [otherProctor.email, newEmail]) {
      await expect(client.signInWithPassword(email, PASSWORD)).rejects.toMatchObject({
        code: 'auth/invalid-credential',
      });
    }
  });

  it('refuses a self-registered account, and a deactivated user on their next call', async () => {
    const [selfRegistered, deactivated] = [openClient(), openClient()];
    await createUserWithEmailAndPassword(
      selfRegistered.auth,
      `${createUniqueId('visitor')}@example.test`,
      PASSWORD,
    );
    await deactivated.signInWithAuthId(coordinator.authId);
    await deactivated.sendActions([]);

    await database.doc(`staffUsers/${coordinator.id}`).update({ active: false });

    for (const client of [selfRegistered, deactivated]) {
      for (const name of ['syncActions', 'syncPasswordStatus', 'sendComplaint']) {
        await expect(client.callFunction(name)).rejects.toMatchObject({
          code: 'functions/permission-denied',
          details: { errorCode: 'not_staff' },
        });
      }
    }
  });

  it('logs neither the sender nor the reference of an anonymous complaint', async () => {
    const client = openClient();
    const { id, authId, email, cpf } = roomSupervisor;
    await client.signInWithAuthId(authId);
    const requestId = createUniqueId('request');
    const text = 'Faltou água para a equipe durante a prova';

    const { reference } = await client.callFunction('sendComplaint', {
      requestId,
      text,
      category: 'working_conditions',
      anonymous: true,
    });

    expect(await findLoggedValues([id, authId, email, cpf, requestId, text, reference])).toEqual(
      [],
    );
  });
});
