import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { z } from 'zod';
import type { CallableErrorDetails } from '../domain/callables';
import { MAX_BATCH_SIZE } from '../domain/limits';
import { formatIssues } from './formatIssues';

const CALLABLE_ERRORS: Record<CallableErrorDetails['errorCode'], [FunctionsErrorCode, string]> = {
  invalid_request: ['invalid-argument', 'The request is malformed'],
  batch_too_large: ['invalid-argument', `actions must have at most ${MAX_BATCH_SIZE} items`],
  invalid_code: ['permission-denied', 'The access code is wrong, used or expired'],
  code_locked: ['resource-exhausted', 'Code sign-in is locked after too many wrong codes'],
  unauthenticated: ['unauthenticated', 'The request has no current ID token'],
  not_staff: ['permission-denied', 'The account has no active staff user'],
};

export function createCallableError(details: CallableErrorDetails, cause?: string): HttpsError {
  const [code, message] = CALLABLE_ERRORS[details.errorCode];
  return new HttpsError(code, cause ? `${message}: ${cause}` : message, details);
}

export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const { issues } = parsed.error;
  if (issues.some(({ code, path }) => code === 'too_big' && path[0] === 'actions')) {
    throw createCallableError({ errorCode: 'batch_too_large' });
  }
  throw createCallableError({ errorCode: 'invalid_request' }, formatIssues(parsed.error));
}
