import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { serializeDocument } from '../../backend/firestore/serializeDocument';
import { applyActions } from '../../domain/actions/applyAction';
import { actionSchema } from '../../domain/actions/schemas';
import { buildStaffGrant } from '../../domain/grant';
import { RECORD_COLLECTIONS } from '../../domain/records';
import { createScopeData, SCOPE_SCHEMAS } from '../../domain/scopeData';
import {
  buildExam,
  createActionBuilders,
  writeCollections,
} from '../integration/backend/examFixture';
import { createIsolatedAdminClients } from '../support/adminClients';

/** An exam with grants, one record of each kind on the proctor and their room, and the rules. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const { projectId, database } = createIsolatedAdminClients();
  const rules = await readFile(path.join(__dirname, '../../backend/firestore.rules'), 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });

  const now = Date.now();
  const exam = buildExam(now);
  const { staffUsers, ...scopeCollections } = exam.collections;
  const documents = mapValues(scopeCollections, (items, name) =>
    SCOPE_SCHEMAS[name].array().parse(items),
  );
  const grants = mapValues(exam.members, ({ id }) => buildStaffGrant(id, documents.assignments));

  const actions = createActionBuilders(exam, now);
  let data = createScopeData(documents);
  for (const [grant, action] of [
    [grants.supervisor, actions.recordWorkStart()],
    [grants.supervisor, actions.recordEnvelopeReceipt()],
    [grants.roomSupervisor, actions.submitAbsenceReport()],
  ]) {
    const context = {
      grant,
      authorName: 'Ana',
      ownBadgeCodes: [],
      now: action.createdAt,
      clockSkewMs: 0,
    };
    data = applyActions([actionSchema.parse(action)], data, context).data;
  }

  await writeCollections(database, {
    staffUsers,
    ...scopeCollections,
    ...Object.fromEntries(RECORD_COLLECTIONS.map((name) => [name, [...data[name].values()]])),
  });
  for (const [name, { authId }] of Object.entries(exam.members)) {
    await database.doc(`staffGrants/${authId}`).set(serializeDocument(grants[name]));
  }

  const connectAccount = (uid: string, claims: object) =>
    environment.authenticatedContext(uid, claims).firestore();
  const clients = {
    signedOut: environment.unauthenticatedContext().firestore(),
    nonStaff: connectAccount('self-registered', {
      email: exam.members.coordinator.email.toLowerCase(),
    }),
    ...mapValues(exam.members, ({ authId, email }) =>
      connectAccount(authId, { email: email.toLowerCase() }),
    ),
  };
  return { ...exam, database, grants, clients, connectAccount, close: () => environment.cleanup() };
}

/** Any failure other than a denial by the rules is thrown. */
export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
