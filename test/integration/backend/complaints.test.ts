import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { sendComplaint } from '../../../backend/complaints/sendComplaint';
import { createIsolatedBackend, START_TIME, type IsolatedBackend } from './isolatedBackend';

const COMPLAINT = { category: 'payment', text: 'O pagamento da última prova não chegou.' };

function submitComplaint(
  backend: IsolatedBackend,
  caller: { authId: string } | null,
  overrides = {},
) {
  const data = { ...COMPLAINT, requestId: 'request-1', anonymous: true, ...overrides };
  return sendComplaint(backend.dependencies, backend.buildRequest(caller, data));
}

describe('sendComplaint', () => {
  it('stores an identified complaint with the caller, never a sender named in the request', async () => {
    const backend = await createIsolatedBackend();
    const { proctor, supervisor } = backend.members;

    const { reference } = await submitComplaint(backend, proctor, {
      anonymous: false,
      staffId: supervisor.id,
    });

    expect(reference).toMatch(/^\w{4}-\w{4}-\w{4}$/);
    expect(await backend.readCollection('complaints')).toMatchObject([
      { ...COMPLAINT, reference, staffId: proctor.id, createdAt: Timestamp.fromMillis(START_TIME) },
    ]);
  });

  it('writes one document, with the day and nothing of the sender, when anonymous', async () => {
    const backend = await createIsolatedBackend();
    const { proctor } = backend.members;
    const initialDump = await backend.dumpDatabase();
    backend.clock.advanceSeconds(17 * 3600);

    const { reference } = await submitComplaint(backend, proctor, { requestId: `${proctor.id}-1` });

    const [complaint] = await backend.readCollection('complaints');
    expect(complaint).toEqual({
      ...COMPLAINT,
      id: expect.stringMatching(/^[\da-f]{64}$/),
      anonymous: true,
      reference,
      createdAt: Timestamp.fromDate(new Date('2026-03-15T00:00:00-03:00')),
    });
    expect(await backend.dumpDatabase()).toEqual({
      ...initialDump,
      [`complaints/${complaint.id}`]: expect.anything(),
    });
  });

  it('derives the document id from nothing about the sender', async () => {
    const backends = [await createIsolatedBackend(), await createIsolatedBackend()];

    const [first, second] = await Promise.all(
      backends.map(async (backend) => {
        await submitComplaint(backend, backend.members.proctor);
        return (await backend.readCollection('complaints'))[0];
      }),
    );

    expect(first.id).toBe(second.id);
    expect(first.reference).not.toBe(second.reference);
  });

  it('returns one reference for a repeated requestId, also in parallel', async () => {
    const backend = await createIsolatedBackend();

    const replies = await Promise.all(
      range(5).map(() => submitComplaint(backend, backend.members.proctor)),
    );

    expect(replies).toEqual(Array(5).fill(replies[0]));
    expect(await backend.readCollection('complaints')).toMatchObject([replies[0]]);
  });

  it('stores text that ends in half of a surrogate pair', async () => {
    const backend = await createIsolatedBackend();

    await submitComplaint(backend, backend.members.proctor, {
      text: 'Faltou água na escola \ud83d',
    });

    expect(await backend.readCollection('complaints')).toMatchObject([
      { text: 'Faltou água na escola \ufffd' },
    ]);
  });

  it('refuses callers who are not active staff, and invalid complaints', async () => {
    const backend = await createIsolatedBackend();
    const { proctor, inactiveCoordinator } = backend.members;

    for (const [caller, overrides, errorCode] of [
      [null, {}, 'unauthenticated'],
      [{ authId: 'self-registered' }, {}, 'not_staff'],
      [inactiveCoordinator, {}, 'not_staff'],
      [proctor, { text: 'x'.repeat(19) }, 'invalid_request'],
      [proctor, { text: 'x'.repeat(2001) }, 'invalid_request'],
      [proctor, { category: 'unknown' }, 'invalid_request'],
    ]) {
      await expect(submitComplaint(backend, caller, overrides)).rejects.toMatchObject({
        details: { errorCode },
      });
    }
    expect(await backend.readCollection('complaints')).toEqual([]);
  });
});
