import { invariant, uniqBy, zip } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { applyActions } from '../../domain/actions/applyAction';
import type { ActionContext } from '../../domain/actions/outcome';
import { actionResultSchema, type ActionResult } from '../../domain/actions/results';
import type { Action } from '../../domain/actions/schemas';
import { RECORD_COLLECTIONS } from '../../domain/records';
import type { ScopeData } from '../../domain/scopeData';
import { getActionLogReference, writeActionLogEntry } from '../firestore/actionLog';
import { retryOnConflict, writeIfUnchanged } from '../firestore/optimisticWrites';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { getSnapshots } from '../firestore/readDocuments';
import {
  dependsOnMalformedDocument,
  getTargetScope,
  readBatchDocuments,
  type BatchDocuments,
} from './batchDocuments';
import type { ReceivedAction } from './receivedAction';

const loggedResultSchema = actionResultSchema.omit({ id: true });
type LoggedResult = Omit<ActionResult, 'id'>;
/** Keyed by the `actionId` of the log. */
type ResultsByActionId = Map<string, LoggedResult>;

const INVALID_DOCUMENT_RESULT: LoggedResult = { status: 'rejected', errorCode: 'invalid_document' };

export type BatchOutcome = { results: ActionResult[]; data: ScopeData };

/** Thrown, before anything is written, when a grant that may be stale would deny an action. */
export class UnverifiedDenialError extends Error {}

function getResult(results: ResultsByActionId, { logFields }: ReceivedAction): LoggedResult {
  const result = results.get(logFields.actionId);
  invariant(result, `Action ${logFields.actionId} has no result`);
  return result.errorCode ? result : { status: result.status };
}

async function readLoggedResults(
  database: Firestore,
  staffId: string,
  batch: readonly ReceivedAction[],
): Promise<ResultsByActionId> {
  const actionIds = batch.map(({ logFields }) => logFields.actionId);
  const references = actionIds.map((actionId) =>
    getActionLogReference(database, staffId, actionId),
  );
  return new Map(
    zip(actionIds, await getSnapshots(database, references))
      .filter(([, snapshot]) => snapshot.exists)
      .map(([actionId, snapshot]) => [
        actionId,
        parseSnapshot(loggedResultSchema, snapshot) ?? INVALID_DOCUMENT_RESULT,
      ]),
  );
}

function evaluateActions(
  batch: readonly ReceivedAction[],
  documents: BatchDocuments,
  context: ActionContext,
) {
  const results: ResultsByActionId = new Map();
  const actions: Action[] = [];
  for (const { parsed, logFields } of batch) {
    if ('errorCode' in parsed) {
      results.set(logFields.actionId, { status: 'rejected', errorCode: parsed.errorCode });
    } else if (dependsOnMalformedDocument(documents, parsed.action)) {
      results.set(logFields.actionId, INVALID_DOCUMENT_RESULT);
    } else {
      actions.push(parsed.action);
    }
  }
  const outcome = applyActions(actions, documents.data, context);
  for (const { id, ...result } of outcome.results) results.set(id, result);
  return { results, data: outcome.data };
}

function writeChangedRecords(transaction: Transaction, documents: BatchDocuments, data: ScopeData) {
  for (const collection of RECORD_COLLECTIONS) {
    for (const [id, record] of data[collection]) {
      if (record === documents.data[collection].get(id)) continue;
      const snapshot = documents.snapshots.get(`${collection}/${id}`);
      invariant(snapshot, `Record ${collection}/${id} was changed without being read`);
      writeIfUnchanged(transaction, snapshot, record);
    }
  }
}

/** Applies `batch` in order, and commits its records and log entries in one transaction. */
export function commitBatch(
  database: Firestore,
  batch: readonly ReceivedAction[],
  context: ActionContext & { isGrantVerified: boolean },
): Promise<BatchOutcome> {
  const { staffId } = context.grant;
  const uniqueActions = uniqBy(batch, ({ logFields }) => logFields.actionId);

  return retryOnConflict((isRetry) =>
    database.runTransaction(async (transaction) => {
      // Replays are rare, so the first attempt saves the log reads. Creating the log entry of a
      // replayed action fails that attempt, and the retry reads the log: before the records, so
      // that these include the effect of every logged action.
      const loggedResults = await readLoggedResults(
        database,
        staffId,
        isRetry ? uniqueActions : [],
      );
      const documents = await readBatchDocuments(database, transaction, uniqueActions);
      const newActions = uniqueActions.filter(
        ({ logFields }) => !loggedResults.has(logFields.actionId),
      );
      const { results, data } = evaluateActions(newActions, documents, context);
      const hasDenial = [...results.values()].some(
        ({ errorCode }) => errorCode === 'not_authorized',
      );
      if (hasDenial && !context.isGrantVerified) throw new UnverifiedDenialError();

      writeChangedRecords(transaction, documents, data);
      for (const action of newActions) {
        const { status, errorCode = null } = getResult(results, action);
        writeActionLogEntry(database, transaction, {
          ...action.logFields,
          ...getTargetScope(documents.snapshots, action.target),
          staffId,
          staffName: context.authorName,
          receivedAt: context.now,
          clockSkewMs: context.clockSkewMs,
          status,
          errorCode,
        });
      }
      const allResults = new Map([...loggedResults, ...results]);
      return {
        results: batch.map((action) => ({ id: action.id, ...getResult(allResults, action) })),
        data,
      };
    }),
  );
}
