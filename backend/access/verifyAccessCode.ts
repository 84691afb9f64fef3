import { timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import {
  CALLABLE_SCHEMAS,
  type CallableResponse,
  type StaffIdentity,
} from '../../domain/callables';
import { createCallableError, parseRequest } from '../callableErrors';
import type { AccessCodeDependencies } from '../dependencies';
import { syncDerivedData } from '../derived/syncDerivedData';
import { retryOnConflict } from '../firestore/optimisticWrites';
import {
  getSecondsUntil,
  hashAccessCode,
  INITIAL_STATE,
  loadAccessCodeState,
} from './accessCodeState';
import { findStaffByIdentity, type HandlerRequest } from './staffLookup';

const MAX_ATTEMPTS = 5;
const LOCK_MINUTES = 15;

function assertUnlocked(lockedUntil: Date | null, now: number): void {
  const retryAfterSeconds = getSecondsUntil(lockedUntil, now);
  if (retryAfterSeconds > 0) {
    throw createCallableError({ errorCode: 'code_locked', retryAfterSeconds });
  }
}

/** Counts an attempt before its code is compared, so parallel guesses cannot exceed the limit. */
function reserveAttempt(dependencies: AccessCodeDependencies, identity: StaffIdentity) {
  return retryOnConflict(async () => {
    const { state, now, saveState } = await loadAccessCodeState(dependencies, identity);
    assertUnlocked(state.lockedUntil, now);
    const isLastAttempt = state.attemptCount + 1 >= MAX_ATTEMPTS;
    const lockedUntil = isLastAttempt ? addMinutes(now, LOCK_MINUTES) : null;
    await saveState({ attemptCount: isLastAttempt ? 0 : state.attemptCount + 1, lockedUntil });
    return { codes: state.codes, lockedUntil, now };
  });
}

/** Clears everything but the daily count. Returns false if a parallel call consumed `hash` first. */
function consumeCodes(dependencies: AccessCodeDependencies, identity: StaffIdentity, hash: string) {
  return retryOnConflict(async () => {
    const { state, saveState } = await loadAccessCodeState(dependencies, identity);
    if (!state.codes.some((code) => code.hash === hash)) return false;
    await saveState({ ...INITIAL_STATE, requestTimes: state.requestTimes });
    return true;
  });
}

export async function verifyAccessCode(
  dependencies: AccessCodeDependencies,
  request: HandlerRequest,
): Promise<CallableResponse<'verifyAccessCode'>> {
  const { database, auth, hmacKey } = dependencies;
  const { code, ...identity } = parseRequest(
    CALLABLE_SCHEMAS.verifyAccessCode.request,
    request.data,
  );

  const { codes, lockedUntil, now } = await reserveAttempt(dependencies, identity);
  const hash = hashAccessCode(hmacKey, identity, code);
  const isMatch = codes.some((stored) =>
    timingSafeEqual(Buffer.from(stored.hash), Buffer.from(hash)),
  );
  if (!isMatch) assertUnlocked(lockedUntil, now);
  const isConsumed = isMatch && (await consumeCodes(dependencies, identity, hash));
  const staffUser = isConsumed && (await findStaffByIdentity(database, identity));
  if (!staffUser) throw createCallableError({ errorCode: 'invalid_code' });

  // A custom token for an unknown uid would create an account without an email.
  const { emailConflictStaffIds } = await syncDerivedData(dependencies, [staffUser.id]);
  if (emailConflictStaffIds.length > 0) throw createCallableError({ errorCode: 'not_staff' });
  return { token: await auth.createCustomToken(staffUser.authId, { signInEmail: identity.email }) };
}
