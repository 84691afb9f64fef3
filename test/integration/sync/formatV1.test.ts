import { cloneDeepWith, pickBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { syncActions } from '../../../backend/actions/syncActions';
import { loadComplaintTable } from '../../../backend/admin/export/complaintTable';
import { storedGrantSchema } from '../../../backend/derived/storedGrant';
import { actionLogEntrySchema } from '../../../backend/firestore/actionLog';
import { parseSnapshot } from '../../../backend/firestore/parseSnapshot';
import { staffUserSchema } from '../../../domain/documents';
import { SCOPE_SCHEMAS } from '../../../domain/scopeData';
import appState from '../../fixtures/format-v1/appState.json';
import { capturedAt } from '../../fixtures/format-v1/deviceStorage.json';
import documents from '../../fixtures/format-v1/firestore.json';
import { createIsolatedAdminClients } from '../../support/adminClients';

// Deployed databases hold this format. If a test fails, change the code and never the fixtures.

const SCHEMAS = {
  ...SCOPE_SCHEMAS,
  staffUsers: staffUserSchema,
  staffGrants: storedGrantSchema,
  actionLog: actionLogEntrySchema,
};

function mapTimestamps(convert: (instant: string) => unknown) {
  return cloneDeepWith(documents, (value) => value?.$timestamp && convert(value.$timestamp));
}

function getExpectedDocuments(collection: string) {
  return Object.values(
    pickBy(mapTimestamps(String), (_fields, path) => path.startsWith(`${collection}/`)),
  );
}

async function loadFixture() {
  const clients = createIsolatedAdminClients();
  const batch = clients.database.batch();
  for (const [path, fields] of Object.entries(mapTimestamps((instant) => new Date(instant)))) {
    batch.set(clients.database.doc(path), fields);
  }
  await batch.commit();
  return { ...clients, clock: { now: () => Date.parse(capturedAt) } };
}

test('documents in format version 1 parse with every field', async () => {
  const { database } = await loadFixture();
  for (const [collection, schema] of Object.entries(SCHEMAS)) {
    const { docs } = await database.collection(collection).get();
    expect(docs).not.toHaveLength(0);
    expect(docs.map((snapshot) => parseSnapshot(schema, snapshot))).toMatchObject(
      getExpectedDocuments(collection),
    );
  }
});

test('complaints in format version 1 are exported', async () => {
  const table = JSON.stringify(await loadComplaintTable(await loadFixture()));
  expect.assertions(4);
  for (const { reference, text } of getExpectedDocuments('complaints')) {
    expect(table).toContain(reference);
    expect(table).toContain(text);
  }
});

test('actions in format version 1 replay with their first result, and queued ones apply', async () => {
  const { session, settledActions, pendingActions } = appState;
  const { results } = await syncActions(await loadFixture(), {
    auth: { uid: session.staffUser.authId, token: {} },
    data: { sentAt: capturedAt, actions: [...settledActions, ...pendingActions] },
  });
  expect(results).toMatchObject([
    ...settledActions.map(({ id, status }) => ({ id, status })),
    ...pendingActions.map(({ id }) => ({ id, status: 'applied' })),
  ]);
});
