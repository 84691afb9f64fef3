import { inflateRawSync } from 'node:zlib';
import { attempt } from 'es-toolkit';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../../dev/data/people';
import { buildReceipt, buildScan } from '../../fakes/actionInputs';
import { waitForAccessCode } from '../../support/inbox';
import { startPhone, startSignedInPhone } from './emulatorPhone';
import { seedSite } from './seedSite';

const isSignedOut = ({ session }) => session.status === 'signedOut';

/** All that can be read from AsyncStorage without a key, base64 and compression undone. */
function readRawStorage({ items }) {
  return [...items]
    .flatMap(([key, value]) => {
      const bytes = Buffer.from(value.replace(/^v1:/, ''), 'base64');
      return [key, value, bytes, attempt(() => inflateRawSync(bytes))[1]];
    })
    .join('\n');
}

test('raw storage holds no token, name, CPF or badge code, and sign-out empties it', async () => {
  const { site, room, coordinator, proctor } = await seedSite();
  const phone = await startSignedInPhone(coordinator);
  await phone.store.enqueueActions(() => [
    buildScan('recordWorkStart', proctor.assignments[0]),
    buildReceipt(room),
  ]);
  await phone.waitForState(({ settledActions }) => settledActions.length === 2);
  await phone.setConnected(false);
  await phone.store.enqueueActions(() => [buildScan('recordWorkEnd', proctor.assignments[0])]);

  const { storage, auth } = phone;
  const { refreshToken } = auth.currentUser;
  const secrets = [
    refreshToken,
    await auth.currentUser.getIdToken(),
    ...site.staff.flatMap(({ name, cpf, email, badgeCode }) => [name, cpf, email, badgeCode]),
  ];
  for (const part of ['/auth/', '/device/', '/cache/', '/queue/', '/settled/']) {
    expect(storage.listKeys(part)).not.toEqual([]);
  }
  expect(secrets.filter((secret) => readRawStorage(storage).includes(secret))).toEqual([]);
  expect(storage.secrets.get('sineta.sessionToken')).toBe(refreshToken);

  await phone.store.signOut();
  expect([...storage.items.keys()]).toEqual([]);
  expect([...storage.secrets.keys()].sort()).toEqual(['sineta.key.auth', 'sineta.key.device']);
});

test('a restart restores the Firebase session from encrypted storage and sends the queue', async () => {
  const { proctor, listDocuments } = await seedSite();
  const phone = await startSignedInPhone(proctor);
  await phone.setConnected(false);
  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignments[0])]);
  await phone.close();

  const restarted = await startPhone(phone.storage);
  await restarted.waitForState(({ settledActions }) => settledActions.length === 1);
  expect(await listDocuments('checkIns')).toMatchObject([{ staffId: proctor.id, source: 'self' }]);
});

test('deactivation signs the open app out with its reason, and keeps the queue', async () => {
  const { database, proctor } = await seedSite();
  const phone = await startSignedInPhone(proctor);
  phone.proxy.isDown = true;
  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignments[0])]);

  await database.doc(`staffUsers/${proctor.id}`).update({ active: false });
  await phone.waitForState(isSignedOut);

  expect(phone.getState().session.reason).toBe('deactivated');
  expect([...phone.storage.items.keys()]).toEqual([expect.stringContaining('/queue/')]);
});

test('a refused token refresh signs out, and the next sign-in sends the queue', async () => {
  const { auth, proctor } = await seedSite();
  const phone = await startSignedInPhone(proctor);
  phone.proxy.isDown = true;
  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignments[0])]);

  // A trigger that is still pending from the seed would enable the account again.
  await expect
    .poll(async () => {
      await auth.updateUser(proctor.authId, { disabled: true });
      await phone.auth.currentUser?.getIdToken(true).catch(() => {});
      return phone.getState().session;
    })
    .toEqual({ status: 'signedOut', reason: 'revoked' });

  await auth.updateUser(proctor.authId, { disabled: false });
  phone.proxy.isDown = false;
  await phone.store.signInWithPassword({ email: proctor.email, password: TEST_PASSWORD });
  await phone.waitForState(({ settledActions }) => settledActions[0]?.status === 'applied');
});

test('a wrong email and a wrong password fail alike, and a non-staff account gets no session', async () => {
  const { auth, proctor } = await seedSite();
  const outsider = { email: `outsider.${proctor.email}`, password: TEST_PASSWORD };
  await auth.createUser(outsider);
  const { store, getState } = await startPhone();

  for (const [credentials, code] of [
    [{ email: proctor.email, password: 'wrong-password-1' }, 'invalid_credentials'],
    [{ email: `unknown.${proctor.email}`, password: TEST_PASSWORD }, 'invalid_credentials'],
    [outsider, 'not_staff'],
  ]) {
    await expect(store.signInWithPassword(credentials)).rejects.toMatchObject({ code });
  }
  expect(getState().session.status).toBe('signedOut');
});

test('a code renews the login for a password change, and the session keeps working', async () => {
  const { proctor } = await seedSite();
  const { cpf, email } = proctor;
  const { store, getState, waitForState } = await startSignedInPhone(proctor);

  await store.requestAccessCode({ cpf, email, locale: 'en' });
  await store.verifyAccessCode(await waitForAccessCode(email));
  await store.changePassword('new-password-1');
  await store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignments[0])]);
  await waitForState(({ settledActions }) => settledActions[0]?.status === 'applied');

  await store.signOut();
  await store.signInWithPassword({ email, password: 'new-password-1' });
  expect(getState().session).toMatchObject({ status: 'signedIn', staffUser: { id: proctor.id } });
});
