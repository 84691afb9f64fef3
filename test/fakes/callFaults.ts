import { attempt, delay } from 'es-toolkit';
import { throwServiceError } from '../../src/lib/firebaseErrors';
import { REQUEST_TIMEOUT_MS } from '../../src/store/concurrency';

type Deliver = () => unknown;

/** Fails as the Functions SDK does; src/lib/callables.test.ts checks the same cases on the SDK. */
function failCall(code: string, httpStatus: number, details?: object): never {
  throwServiceError({ code: `functions/${code}`, message: `${code} [${httpStatus}]`, details });
}

export function failWithAuthError(code: string): never {
  throwServiceError({ code, message: `Firebase: Error (${code}).` });
}

/** What can happen to one call. `deliver` runs it on the server and returns the reply. */
export const CALL_FAULTS = {
  lostRequest: () => failCall('internal', 0),
  lostReply(deliver: Deliver) {
    deliver();
    failCall('internal', 0);
  },
  duplicateDelivery(deliver: Deliver) {
    setTimeout(() => attempt(deliver), 5000);
    return deliver();
  },
  /** The request reaches the server only after the caller's deadline. */
  timeout: (deliver: Deliver) => delay(REQUEST_TIMEOUT_MS + 5000).then(deliver),
  async slowReply(deliver: Deliver) {
    const reply = deliver();
    await delay(5000);
    return reply;
  },
  http401: () => failCall('unauthenticated', 401, { errorCode: 'unauthenticated' }),
  http403: () => failCall('permission-denied', 403, { errorCode: 'not_staff' }),
  http429: () => failCall('resource-exhausted', 429),
  http500: () => failCall('internal', 500),
  htmlReply: () => failCall('internal', 200),
};

export type CallFault = keyof typeof CALL_FAULTS;
