import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { CALLABLE_SCHEMAS, type CallableResponse } from '../../domain/callables';
import { ACCESS_CODE_VALIDITY_MINUTES } from '../../domain/limits';
import { parseRequest } from '../callableErrors';
import type { AccessCodeDependencies } from '../dependencies';
import { retryOnConflict } from '../firestore/optimisticWrites';
import { getSecondsUntil, loadAccessCodeState, type AccessCodeState } from './accessCodeState';
import type { HandlerRequest } from './staffLookup';

const NEUTRAL_MESSAGE = 'If the data matches a registration, a code was sent';
const COOLDOWN_SECONDS = 60;
const MAX_CODES_PER_DAY = 10;

function getWaitSeconds({ resendAt, lockedUntil, requestTimes }: AccessCodeState, now: number) {
  const oldestCountedRequest = requestTimes.at(-MAX_CODES_PER_DAY);
  const dailyCapEnd = oldestCountedRequest && addHours(oldestCountedRequest, 24);
  return Math.max(
    ...[resendAt, lockedUntil, dailyCapEnd].map((deadline) => getSecondsUntil(deadline, now)),
  );
}

/**
 * Applies the rate limits and stores a request for `deliverAccessCode`. It never reads a staff
 * user, so neither its reply nor its duration depends on whether the pair is registered.
 */
export async function requestAccessCode(
  dependencies: AccessCodeDependencies,
  request: HandlerRequest,
): Promise<CallableResponse<'requestAccessCode'>> {
  const { database } = dependencies;
  const input = parseRequest(CALLABLE_SCHEMAS.requestAccessCode.request, request.data);

  const retryAfterSeconds = await retryOnConflict(async () => {
    const { state, now, saveState } = await loadAccessCodeState(dependencies, input);
    const waitSeconds = getWaitSeconds(state, now);
    if (waitSeconds > 0) return waitSeconds;

    const batch = database.batch().create(database.collection('accessCodeRequests').doc(), {
      ...input,
      expiresAt: addMinutes(now, ACCESS_CODE_VALIDITY_MINUTES),
    });
    const requestTimes = [...state.requestTimes, new Date(now)].slice(-MAX_CODES_PER_DAY);
    await saveState({ requestTimes, resendAt: addSeconds(now, COOLDOWN_SECONDS) }, batch);
    return COOLDOWN_SECONDS;
  });
  return { message: NEUTRAL_MESSAGE, retryAfterSeconds };
}
