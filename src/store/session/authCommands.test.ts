import { expect, test, vi } from 'vitest';
import { ServiceError } from '../../../domain/serviceError';
import { buildScan } from '../../../test/fakes/actionInputs';
import { failWithAuthError } from '../../../test/fakes/callFaults';
import { advanceTime, createScenario } from '../../../test/fakes/scenario';
import { REQUEST_TIMEOUT_MS } from '../concurrency';

async function createSignedOutPhone() {
  const { backend, proctor, createPhone } = createScenario();
  const phone = await createPhone();
  phone.device.callHandlers = {
    requestAccessCode: () => ({ message: '', retryAfterSeconds: 60 }),
    verifyAccessCode: () => ({ token: proctor.authId }),
    syncPasswordStatus: () =>
      backend.writeDocument('staffUsers', proctor.id, { hasPassword: true }),
  };
  backend.writeDocument('staffUsers', proctor.id, { hasPassword: false });
  const identity = { cpf: proctor.cpf, email: proctor.email };
  const requestCode = () => phone.store.requestAccessCode({ ...identity, locale: 'en' });
  return { backend, proctor, phone, identity, requestCode };
}

test('a code request survives a kill, and its verification signs in', async () => {
  const { phone, identity, requestCode } = await createSignedOutPhone();
  await requestCode();
  await phone.restart();
  expect(phone.state.codeRequest).toEqual({
    ...identity,
    resendAt: Date.now() + 60_000,
    lockedUntil: null,
  });

  await phone.store.verifyAccessCode('012345');
  expect(phone.device.calls[1].request).toEqual({ ...identity, code: '012345' });
  await phone.restart();
  expect(phone.state).toMatchObject({ session: { status: 'signedIn' }, codeRequest: null });
});

test('a sign-in that loses the network after its code was consumed succeeds on a retry', async () => {
  const { phone, proctor, requestCode } = await createSignedOutPhone();
  await requestCode();
  phone.device.callHandlers.verifyAccessCode = vi.fn(() => {
    phone.setNetwork('offline');
    return { token: proctor.authId };
  });
  await expect(phone.store.verifyAccessCode('012345')).rejects.toMatchObject({ code: 'offline' });

  phone.setNetwork('online');
  await phone.store.verifyAccessCode('012345');
  expect(phone.state.session.status).toBe('signedIn');
  expect(phone.device.callHandlers.verifyAccessCode).toHaveBeenCalledOnce();
});

test('a lock sets a deadline that a resend keeps, and the request expires after it', async () => {
  const { phone, requestCode } = await createSignedOutPhone();
  phone.device.callHandlers.verifyAccessCode = () =>
    Promise.reject(new ServiceError('code_locked', { retryAfterSeconds: 900 }));
  await requestCode();
  await expect(phone.store.verifyAccessCode('000000')).rejects.toMatchObject({
    code: 'code_locked',
  });
  await requestCode();
  expect(phone.state.codeRequest?.lockedUntil).toBe(Date.now() + 900_000);

  await advanceTime(14 * 60_000);
  await phone.restart();
  expect(phone.state.codeRequest).not.toBeNull();
  await advanceTime(2 * 60_000);
  await phone.restart();
  expect(phone.state.codeRequest).toBeNull();
});

test('an abandoned code request is erased at the first start after its code expires', async () => {
  const { phone, requestCode } = await createSignedOutPhone();
  await requestCode();
  await advanceTime(10 * 60_000);
  await phone.restart();
  expect(phone.state.codeRequest).not.toBeNull();
  await advanceTime(2 * 60_000);
  await phone.restart();
  expect(phone.state.codeRequest).toBeNull();
  expect(phone.device.storage.listKeys('codeRequest')).toEqual([]);
});

test('a request that gets no answer fails at its deadline', async () => {
  const { phone, requestCode } = await createSignedOutPhone();
  phone.setNetwork('unresponsive');
  await Promise.all([
    expect(requestCode()).rejects.toMatchObject({ code: 'timeout' }),
    advanceTime(REQUEST_TIMEOUT_MS),
  ]);
  expect(phone.state.codeRequest).toBeNull();
});

test.each([
  ['offline', ({ phone }) => phone.setNetwork('offline')],
  [
    'not_staff',
    ({ backend, proctor }) => backend.writeDocument('staffUsers', proctor.id, { active: false }),
  ],
  ['storage_failed', ({ phone }) => (phone.device.storage.capacity = 0)],
])('a sign-in that fails with %s leaves no session', async (code, injectFault) => {
  const context = await createSignedOutPhone();
  const { phone, proctor } = context;
  injectFault(context);
  await expect(phone.signIn(proctor)).rejects.toMatchObject({ code });
  expect(phone.state.session.status).toBe('signedOut');
  expect(phone.device.authId).toBeNull();
});

test('auth/requires-recent-login is resolved by a code, keeping the session and queue', async () => {
  const { phone, proctor, requestCode } = await createSignedOutPhone();
  await requestCode();
  await phone.store.verifyAccessCode('111111');
  await advanceTime();
  phone.device.callHandlers.syncActions = () => Promise.reject(new ServiceError('unknown'));
  await phone.store.enqueueActions(() => [buildScan('recordCheckIn', proctor.assignment)]);
  const statuses = new Set();
  phone.store.state.subscribe(({ session }) => statuses.add(session.status));
  vi.spyOn(phone.services.auth, 'updatePassword').mockImplementationOnce(async () =>
    failWithAuthError('auth/requires-recent-login'),
  );

  await expect(phone.store.changePassword('senha1234')).rejects.toMatchObject({
    code: 'recent_login_required',
  });
  await requestCode();
  await phone.store.verifyAccessCode('222222');
  await phone.store.changePassword('senha1234');
  await advanceTime();

  expect([...statuses]).toEqual(['signedIn']);
  expect(phone.state.session.staffUser.hasPassword).toBe(true);
  expect(phone.state.pendingActions).toHaveLength(1);
});

test('a password sign-in repairs a hasPassword that was never synced', async () => {
  const { phone, proctor } = await createSignedOutPhone();
  await phone.signIn(proctor);
  await advanceTime();
  expect(phone.state.session.staffUser.hasPassword).toBe(true);
});
