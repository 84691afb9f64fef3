import { createHmac } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { StaffIdentity } from '../../domain/callables';
import { instantSchema } from '../../domain/fields';
import type { AccessCodeDependencies } from '../dependencies';
import { writeIfUnchanged } from '../firestore/optimisticWrites';
import { parseSnapshot } from '../firestore/parseSnapshot';

export const dateSchema = instantSchema.transform((instant) => new Date(instant));

const accessCodeStateSchema = z.object({
  codes: z.array(z.object({ hash: z.hash('sha256'), expiresAt: dateSchema })),
  /** The latest accepted requests, oldest first. */
  requestTimes: z.array(dateSchema),
  resendAt: dateSchema.nullable(),
  /** Attempts since the last success or lock. */
  attemptCount: z.int(),
  lockedUntil: dateSchema.nullable(),
});
/** The codes and counters of one CPF and email pair, whether or not it is registered. */
export type AccessCodeState = z.infer<typeof accessCodeStateSchema>;

export const INITIAL_STATE: AccessCodeState = {
  codes: [],
  requestTimes: [],
  resendAt: null,
  attemptCount: 0,
  lockedUntil: null,
};

function computeHmac(hmacKey: string, values: readonly string[]): string {
  return createHmac('sha256', hmacKey).update(JSON.stringify(values)).digest('hex');
}

export function hashAccessCode(hmacKey: string, { cpf, email }: StaffIdentity, code: string) {
  return computeHmac(hmacKey, [cpf, email, code]);
}

/** Rounds up; zero for a deadline that is absent or has passed. */
export function getSecondsUntil(deadline: Date | null | undefined, now: number): number {
  return deadline ? Math.max(0, Math.ceil((deadline.getTime() - now) / 1000)) : 0;
}

/**
 * Reads a pair's state without its expired codes. `saveState` commits only if the stored state is
 * still the one that was read, so call both inside `retryOnConflict`.
 */
export async function loadAccessCodeState(
  { database, clock, hmacKey }: AccessCodeDependencies,
  { cpf, email }: StaffIdentity,
) {
  const pairId = computeHmac(hmacKey, [cpf, email]);
  const snapshot = await database.collection('accessCodes').doc(pairId).get();
  const stored = parseSnapshot(accessCodeStateSchema, snapshot) ?? INITIAL_STATE;
  const now = clock.now();
  const codes = stored.codes.filter(({ expiresAt }) => expiresAt.getTime() > now);
  const state: AccessCodeState = { ...stored, codes };

  const saveState = async (
    changes: Partial<AccessCodeState>,
    batch: WriteBatch = database.batch(),
  ) => {
    const expiresAt = new Date(now + millisecondsInDay);
    writeIfUnchanged(batch, snapshot, { ...state, ...changes, expiresAt });
    await batch.commit();
  };
  return { state, now, saveState };
}
