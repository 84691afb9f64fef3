import { z } from 'zod';
import { callableErrorDetailsSchema } from '../../domain/callables';
import { ServiceError, type ServiceErrorCode } from '../../domain/serviceError';

const SERVICE_ERROR_CODES: Record<string, ServiceErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_credentials',
  'auth/missing-password': 'invalid_credentials',
  'auth/user-not-found': 'invalid_credentials',
  'auth/wrong-password': 'invalid_credentials',
  'auth/user-disabled': 'not_staff',
  'auth/user-token-expired': 'unauthenticated',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/requires-recent-login': 'recent_login_required',
  'auth/weak-password': 'weak_password',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'functions/deadline-exceeded': 'timeout',
};

/** The Functions SDK appends the HTTP status to its messages, and 0 when there was no response. */
const NO_RESPONSE_SUFFIX = '[0]';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: callableErrorDetailsSchema.optional().catch(undefined),
});

export function throwServiceError(cause: unknown): never {
  const { code = '', message = '', details } = firebaseErrorSchema.safeParse(cause).data ?? {};
  const transportCode = message.endsWith(NO_RESPONSE_SUFFIX) ? 'offline' : 'unknown';
  throw new ServiceError(details?.errorCode ?? SERVICE_ERROR_CODES[code] ?? transportCode, {
    cause,
    retryAfterSeconds: details?.retryAfterSeconds,
  });
}
