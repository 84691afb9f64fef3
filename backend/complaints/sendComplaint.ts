import { createHash, randomInt } from 'node:crypto';
import { generateTypeableCode } from '../../domain/badgeCode';
import { CALLABLE_SCHEMAS, type CallableResponse } from '../../domain/callables';
import { getInstant } from '../../domain/clock';
import { DEFAULT_UTC_OFFSET_MINUTES } from '../../domain/documents';
import { getSiteDate, parseSiteTime } from '../../domain/siteTime';
import { requireStaffUser, type HandlerRequest } from '../access/staffLookup';
import { parseRequest } from '../callableErrors';
import type { HandlerDependencies } from '../dependencies';
import { retryOnConflict } from '../firestore/optimisticWrites';
import { serializeDocument } from '../firestore/serializeDocument';

const REFERENCE_GROUP_COUNT = 3;

function truncateToDay(instant: string): string {
  const date = getSiteDate(instant, DEFAULT_UTC_OFFSET_MINUTES);
  return parseSiteTime(date, '00:00', DEFAULT_UTC_OFFSET_MINUTES);
}

export async function sendComplaint(
  { database, clock }: HandlerDependencies,
  request: HandlerRequest,
): Promise<CallableResponse<'sendComplaint'>> {
  const schemas = CALLABLE_SCHEMAS.sendComplaint;
  const staffUser = await requireStaffUser(database, request);
  const { requestId, ...complaint } = parseRequest(schemas.request, request.data);
  const now = getInstant(clock);
  const origin = complaint.anonymous
    ? { createdAt: truncateToDay(now) }
    : { createdAt: now, staffId: staffUser.id };

  // The digest hides whatever `requestId` encodes, such as a time. It must not cover the sender:
  // that would let a reader test each staff id against it.
  const complaintId = createHash('sha256').update(requestId).digest('hex');
  const document = database.collection('complaints').doc(complaintId);
  return retryOnConflict(async () => {
    const snapshot = await document.get();
    if (snapshot.exists) return schemas.response.parse(snapshot.data());
    const reference = generateTypeableCode(randomInt, REFERENCE_GROUP_COUNT);
    await document.create(
      serializeDocument({ id: complaintId, ...complaint, ...origin, reference }),
    );
    return { reference };
  });
}
