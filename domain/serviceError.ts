import type { CallableErrorDetails } from './callables';

export type ServiceErrorCode =
  | CallableErrorDetails['errorCode']
  | 'offline'
  | 'timeout'
  | 'invalid_credentials'
  | 'too_many_attempts'
  | 'recent_login_required'
  | 'weak_password'
  | 'storage_failed'
  | 'unknown';

/** A failure of Firebase or device storage, reduced to a code that the app can translate. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(
    code: ServiceErrorCode,
    options: { cause?: unknown; retryAfterSeconds?: number | null } = {},
  ) {
    super(`Service call failed with code ${code}`, { cause: options.cause });
    this.name = 'ServiceError';
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds ?? null;
  }
}

export function getServiceErrorCode(error: unknown): ServiceErrorCode {
  return error instanceof ServiceError ? error.code : 'unknown';
}
