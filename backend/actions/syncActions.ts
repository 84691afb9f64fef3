import { sumBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { CALLABLE_SCHEMAS, type CallableResponse } from '../../domain/callables';
import { getInstant } from '../../domain/clock';
import type { StaffGrant, StaffUser } from '../../domain/documents';
import { canReadRecord } from '../../domain/permissions';
import type { RecordCollection, RecordSet } from '../../domain/records';
import { requireStaffUser, type HandlerRequest } from '../access/staffLookup';
import { parseRequest } from '../callableErrors';
import type { HandlerDependencies } from '../dependencies';
import { buildStoredGrant, storedGrantSchema, type StoredGrant } from '../derived/storedGrant';
import { syncDerivedData } from '../derived/syncDerivedData';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { commitBatch, UnverifiedDenialError, type BatchOutcome } from './commitBatch';
import { receiveAction, type ReceivedAction } from './receivedAction';

/** A payload is written to its record and to the log, and a commit holds at most 10 MiB. */
const MAX_BATCH_BYTES = 3_000_000;

/** Yields a single batch unless `actions` holds several absence reports near their size limit. */
function splitBySize(actions: readonly ReceivedAction[]): ReceivedAction[][] {
  const batches: ReceivedAction[][] = [];
  for (const action of actions) {
    const batch = batches.at(-1);
    if (batch && sumBy([...batch, action], ({ byteCount }) => byteCount) <= MAX_BATCH_BYTES) {
      batch.push(action);
    } else {
      batches.push([action]);
    }
  }
  return batches;
}

/** A self check-in is authorized by its assignment alone, so it needs no stored grant. */
async function readGrant(
  database: Firestore,
  { id, authId }: StaffUser,
  actions: readonly ReceivedAction[],
): Promise<StoredGrant> {
  if (actions.some(({ logFields }) => logFields.type !== 'recordCheckIn')) {
    const snapshot = await database.collection('staffGrants').doc(authId).get();
    const grant = parseSnapshot(storedGrantSchema, snapshot);
    if (grant?.staffId === id) return grant;
  }
  return buildStoredGrant(id, []);
}

function collectReadableRecords(
  outcomes: readonly BatchOutcome[],
  grant: StaffGrant,
  now: string,
): RecordSet {
  const collectRecords = <Name extends RecordCollection>(name: Name) => {
    const latestRecords = new Map(outcomes.flatMap(({ data }) => [...data[name].entries()]));
    return [...latestRecords.values()].filter((record) => canReadRecord(grant, record, now));
  };
  return {
    checkIns: collectRecords('checkIns'),
    workLogs: collectRecords('workLogs'),
    absenceReports: collectRecords('absenceReports'),
    envelopeReceipts: collectRecords('envelopeReceipts'),
  };
}

/** The only write path of the app. With no actions it is a one-read clock and staff check. */
export async function syncActions(
  dependencies: HandlerDependencies,
  request: HandlerRequest,
): Promise<CallableResponse<'syncActions'>> {
  const { database, clock } = dependencies;
  const now = getInstant(clock);
  const staffUser = await requireStaffUser(database, request);
  const input = parseRequest(CALLABLE_SCHEMAS.syncActions.request, request.data);
  const actions = input.actions.map(receiveAction);

  let grant = await readGrant(database, staffUser, actions);
  const commitWithGrant = (
    batch: ReceivedAction[],
    { isGrantVerified }: { isGrantVerified: boolean },
  ) =>
    commitBatch(database, batch, {
      grant,
      isGrantVerified,
      authorName: staffUser.name,
      ownBadgeCodes: grant.badgeCodes,
      now,
      clockSkewMs: Date.parse(now) - Date.parse(input.sentAt),
    });

  const outcomes: BatchOutcome[] = [];
  for (const batch of splitBySize(actions)) {
    try {
      outcomes.push(await commitWithGrant(batch, { isGrantVerified: false }));
    } catch (error) {
      if (!(error instanceof UnverifiedDenialError)) throw error;
      // A rejection is final, so it must not rest on a grant whose trigger is late.
      await syncDerivedData(dependencies, [staffUser.id]);
      grant = await readGrant(database, staffUser, actions);
      outcomes.push(await commitWithGrant(batch, { isGrantVerified: true }));
    }
  }
  return {
    results: outcomes.flatMap(({ results }) => results),
    records: collectReadableRecords(outcomes, grant, now),
    serverTime: now,
  };
}
