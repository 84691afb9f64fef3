import { timingSafeEqual } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { deliverAccessCode } from '../../../backend/access/deliverAccessCode';
import { requestAccessCode } from '../../../backend/access/requestAccessCode';
import { formatCpf } from '../../../domain/cpf';
import { createAccessCodeFlow } from './accessCodeFlow';

vi.mock('node:crypto', async (importOriginal) => {
  const crypto = await importOriginal<typeof import('node:crypto')>();
  return { ...crypto, timingSafeEqual: vi.fn(crypto.timingSafeEqual) };
});

const TOKEN_REPLY = { token: expect.any(String) };
const INVALID_CODE_REFUSAL = { code: 'permission-denied', errorCode: 'invalid_code' };
const LOCK_REFUSAL = { code: 'resource-exhausted', errorCode: 'code_locked' };

describe('access codes', () => {
  it('accepts a code once, with the CPF punctuated and the email in any case', async () => {
    const { members, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    const { cpf, email } = members.proctor;

    expect(await requestCode({ cpf: formatCpf(cpf), email: ` ${email.toUpperCase()} ` })).toEqual({
      message: 'If the data matches a registration, a code was sent',
      retryAfterSeconds: 60,
    });
    expect(await verifyCode(codes[0], members.supervisor)).toEqual(INVALID_CODE_REFUSAL);
    expect(await verifyCode(codes[0])).toEqual(TOKEN_REPLY);
    expect(await verifyCode(codes[0])).toEqual(INVALID_CODE_REFUSAL);
  });

  it('stores only keyed hashes of the code and the pair', async () => {
    const flow = await createAccessCodeFlow();
    const { cpf, email } = flow.members.proctor;
    await flow.requestCode();

    const [snapshot] = (await flow.database.collection('accessCodes').get()).docs;
    const storedText = JSON.stringify([snapshot.id, snapshot.data()]);
    expect(storedText).not.toMatch(new RegExp(`\\b(${flow.codes[0]}|${cpf}|${email})\\b`, 'i'));
    expect(await flow.readCollection('accessCodeRequests')).toEqual([]);
    flow.dependencies.hmacKey = 'another-key';
    expect(await flow.verifyCode(flow.codes[0])).toEqual(INVALID_CODE_REFUSAL);
  });

  it('refuses malformed input without counting an attempt', async () => {
    const { members, requestCode, verifyCode, readCollection } = await createAccessCodeFlow();

    for (const fields of [
      { cpf: '111.111.111-11' },
      { cpf: 5 },
      { email: 'a@' },
      { email: null },
    ]) {
      await expect(requestCode({ ...members.proctor, ...fields })).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { errorCode: 'invalid_request' },
      });
    }
    expect(await verifyCode('12345')).toEqual({
      code: 'invalid-argument',
      errorCode: 'invalid_request',
    });
    expect(await readCollection('accessCodes')).toEqual([]);
  });

  it.each([
    [599, TOKEN_REPLY],
    [600, INVALID_CODE_REFUSAL],
  ])('expires a code at 10 minutes: verification after %i s', async (seconds, expected) => {
    const { clock, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    await requestCode();
    clock.advanceSeconds(seconds);

    expect(await verifyCode(codes[0])).toEqual(expected);
  });

  it('keeps the two latest codes valid, and consumes both on a success', async () => {
    const { clock, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    while (codes.length < 3) clock.advanceSeconds((await requestCode()).retryAfterSeconds);

    expect(await verifyCode(codes[0])).toEqual(INVALID_CODE_REFUSAL);
    expect(await verifyCode(codes[1])).toEqual(TOKEN_REPLY);
    expect(await verifyCode(codes[2])).toEqual(INVALID_CODE_REFUSAL);
  });

  it('sends nothing during the 60 s cooldown, which a successful sign-in ends', async () => {
    const { clock, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    await requestCode();
    clock.advanceSeconds(59);
    expect(await requestCode()).toMatchObject({ retryAfterSeconds: 1 });
    expect(codes).toHaveLength(1);

    clock.advanceSeconds(1);
    await requestCode();
    await verifyCode(codes[1]);
    await requestCode();
    expect(codes).toHaveLength(3);
  });

  it('sends one mail for parallel requests and a redelivered event', async () => {
    const { database, dependencies, members, codes } = await createAccessCodeFlow();
    await Promise.all(
      range(10).map(() => requestAccessCode(dependencies, { data: members.proctor.user })),
    );

    const requests = await database.collection('accessCodeRequests').listDocuments();
    for (const { id } of [...requests, ...requests]) await deliverAccessCode(dependencies, id);

    expect(codes).toHaveLength(1);
  });

  it('sends at most 10 codes in 24 hours, whether or not they are used', async () => {
    const { clock, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    for (const index of range(10)) {
      await requestCode();
      if (index === 5) await verifyCode(codes[index]);
      clock.advanceSeconds(3600);
    }

    expect(await requestCode()).toMatchObject({ retryAfterSeconds: 14 * 3600 });
    expect(codes).toHaveLength(10);
    clock.advanceSeconds(14 * 3600);
    await requestCode();
    expect(codes).toHaveLength(11);
  });

  it('locks for 15 minutes after four wrong codes, a resend and one more', async () => {
    const { clock, codes, requestCode, verifyCode, getWrongCode } = await createAccessCodeFlow();
    await requestCode();
    const refusals = await Promise.all(range(4).map(() => verifyCode(getWrongCode())));
    expect(refusals).toEqual(Array(4).fill(INVALID_CODE_REFUSAL));
    clock.advanceSeconds(60);
    await requestCode();

    expect(await verifyCode(getWrongCode())).toEqual({ ...LOCK_REFUSAL, retryAfterSeconds: 900 });
    clock.advanceSeconds(100);
    expect(await verifyCode(codes[1])).toEqual({ ...LOCK_REFUSAL, retryAfterSeconds: 800 });
    expect(await requestCode()).toMatchObject({ retryAfterSeconds: 800 });
    expect(codes).toHaveLength(2);

    clock.advanceSeconds(800);
    await requestCode();
    expect(await verifyCode(getWrongCode())).toEqual(INVALID_CODE_REFUSAL);
    expect(await verifyCode(codes[2])).toEqual(TOKEN_REPLY);
  });

  it('accepts the right code as the fifth attempt and leaves no lock', async () => {
    const { codes, requestCode, verifyCode, getWrongCode } = await createAccessCodeFlow();
    await requestCode();
    await Promise.all(range(4).map(() => verifyCode(getWrongCode())));

    expect(await verifyCode(codes[0])).toEqual(TOKEN_REPLY);
    expect(await verifyCode(getWrongCode())).toEqual(INVALID_CODE_REFUSAL);
  });

  it('yields 1 token for 20 parallel verifications of the right code', async () => {
    const { codes, requestCode, verifyCode } = await createAccessCodeFlow();
    await requestCode();

    const replies = await Promise.all(range(20).map(() => verifyCode(codes[0])));

    expect(replies.filter(({ token }) => token)).toHaveLength(1);
  });

  it('compares 5 of 50 parallel wrong guesses', async () => {
    const { requestCode, verifyCode, getWrongCode } = await createAccessCodeFlow();
    await requestCode();
    vi.mocked(timingSafeEqual).mockClear();

    const refusals = await Promise.all(range(50).map(() => verifyCode(getWrongCode())));

    expect(timingSafeEqual).toHaveBeenCalledTimes(5);
    expect(countBy(refusals, ({ errorCode }) => errorCode)).toEqual({
      invalid_code: 4,
      code_locked: 46,
    });
  });

  it('gives unknown, mismatched and inactive pairs the same replies, and no mail', async () => {
    const { clock, members, codes, requestCode, verifyCode, getWrongCode } =
      await createAccessCodeFlow();
    const collectReplies = async (identity) => {
      const replies = [await requestCode(identity)];
      clock.advanceSeconds(10);
      replies.push(await requestCode(identity));
      while (replies.length < 8) replies.push(await verifyCode(getWrongCode(), identity));
      clock.advanceSeconds(100);
      return [...replies, await requestCode(identity)];
    };

    const expectedReplies = await collectReplies(members.proctor);

    expect(expectedReplies.at(-1)).toMatchObject({ retryAfterSeconds: 800 });
    for (const identity of [
      { cpf: '529.982.247-25', email: 'unknown@example.test' },
      { cpf: members.supervisor.cpf, email: members.coordinator.email },
      members.inactiveCoordinator,
    ]) {
      expect(await collectReplies(identity)).toEqual(expectedReplies);
    }
    expect(codes).toHaveLength(1);
  });

  it.each([{ active: false }, { email: 'new.owner@example.test' }])(
    'refuses a code that was mailed before the change %o',
    async (change) => {
      const { database, members, codes, requestCode, verifyCode } = await createAccessCodeFlow();
      await requestCode();
      await database.doc(`staffUsers/${members.proctor.id}`).update(change);

      expect(await verifyCode(codes[0])).toEqual(INVALID_CODE_REFUSAL);
    },
  );

  it('creates a missing account, with its email, before it issues a token', async () => {
    const { auth, members, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    const { authId, email } = members.proctor;
    await auth.deleteUser(authId);
    await requestCode();

    expect(await verifyCode(codes[0])).toEqual(TOKEN_REPLY);
    expect(await auth.getUser(authId)).toMatchObject({ email: email.toLowerCase() });
  });

  it('issues no token to a staff user whose email belongs to another', async () => {
    const { database, members, codes, requestCode, verifyCode } = await createAccessCodeFlow();
    const identity = { cpf: members.proctor.cpf, email: members.supervisor.email };
    await database.doc(`staffUsers/${members.proctor.id}`).update(identity);
    await requestCode(identity);

    expect(await verifyCode(codes[0], identity)).toEqual({
      code: 'permission-denied',
      errorCode: 'not_staff',
    });
  });
});
