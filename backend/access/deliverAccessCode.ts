import { randomInt } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import type { z } from 'zod';
import { CALLABLE_SCHEMAS } from '../../domain/callables';
import type { StaffUser } from '../../domain/documents';
import { ACCESS_CODE_LENGTH } from '../../domain/limits';
import type { AccessCodeDependencies } from '../dependencies';
import { retryOnConflict } from '../firestore/optimisticWrites';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { logError } from '../logError';
import { buildAccessCodeMail } from '../mail/accessCodeMail';
import { describeMailFailure, type Mailer } from '../mail/mailer';
import { dateSchema, hashAccessCode, loadAccessCodeState } from './accessCodeState';
import { findStaffByIdentity } from './staffLookup';

/** Mail can be slow, so a resend leaves the previous code valid. */
const VALID_CODE_COUNT = 2;
const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const codeRequestSchema = CALLABLE_SCHEMAS.requestAccessCode.request.extend({
  expiresAt: dateSchema,
});
type CodeRequest = z.infer<typeof codeRequestSchema>;

type DeliveryDependencies = AccessCodeDependencies & {
  mailer: Mailer;
  delay(durationMs: number): Promise<void>;
};

function generateAccessCode(): string {
  return String(randomInt(10 ** ACCESS_CODE_LENGTH)).padStart(ACCESS_CODE_LENGTH, '0');
}

function storeCodeHash(dependencies: DeliveryDependencies, request: CodeRequest, hash: string) {
  return retryOnConflict(async () => {
    const { state, saveState } = await loadAccessCodeState(dependencies, request);
    const codes = sortBy([...state.codes, { hash, expiresAt: request.expiresAt }], ['expiresAt']);
    await saveState({ codes: codes.slice(-VALID_CODE_COUNT) });
  });
}

async function isCodeValid(dependencies: DeliveryDependencies, request: CodeRequest, hash: string) {
  const { state } = await loadAccessCodeState(dependencies, request);
  return state.codes.some((code) => code.hash === hash);
}

async function sendNewCode(
  dependencies: DeliveryDependencies,
  request: CodeRequest,
  staffUser: StaffUser,
) {
  const code = generateAccessCode();
  const hash = hashAccessCode(dependencies.hmacKey, request, code);
  await storeCodeHash(dependencies, request, hash);

  let failure: ReturnType<typeof describeMailFailure> | undefined;
  for (let retryCount = 0; await isCodeValid(dependencies, request, hash); retryCount++) {
    try {
      await dependencies.mailer.sendMail(buildAccessCodeMail(staffUser, code, request.locale));
      return;
    } catch (error) {
      failure = describeMailFailure(error);
    }
    if (failure.kind === 'permanent') break;
    await dependencies.delay(Math.min(MAX_RETRY_DELAY_MS, BASE_RETRY_DELAY_MS * 2 ** retryCount));
  }
  logError('Access code mail was not delivered', { staffId: staffUser.id, ...failure });
}

/**
 * Processes and deletes one document of `accessCodeRequests`. A registered pair is mailed a code,
 * and a transient SMTP failure is retried until that code is expired, used or replaced.
 */
export async function deliverAccessCode(
  dependencies: DeliveryDependencies,
  requestId: string,
): Promise<void> {
  const requestReference = dependencies.database.collection('accessCodeRequests').doc(requestId);
  // Events are delivered at least once; a processed request no longer exists.
  const request = parseSnapshot(codeRequestSchema, await requestReference.get());
  const staffUser = request && (await findStaffByIdentity(dependencies.database, request));
  if (staffUser) await sendNewCode(dependencies, request, staffUser);
  await requestReference.delete();
}
