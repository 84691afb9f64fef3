import { chunk } from 'es-toolkit';
import type { FirebaseDependencies } from '../../backend/dependencies';
import { syncDerivedData } from '../../backend/derived/syncDerivedData';
import { forEachWriteBatch } from '../../backend/firestore/forEachWriteBatch';
import { serializeDocument } from '../../backend/firestore/serializeDocument';
import { staffUserSchema } from '../../domain/documents';
import type { Dataset } from './generateSite';
import { TEST_PASSWORD } from './people';

const ACCOUNT_BATCH_SIZE = 25;

function listDocuments({ events, sites, rooms, staff }: Dataset) {
  const collections: Record<string, { id: string }[]> = {
    events,
    sites,
    rooms,
    staffUsers: staff.map((member) => staffUserSchema.parse(member)),
    assignments: staff.flatMap(({ assignments }) => assignments),
  };
  return Object.entries(collections).flatMap(([collection, documents]) =>
    documents.map((data) => ({ path: `${collection}/${data.id}`, data })),
  );
}

/**
 * Writes the documents, Auth accounts and derived data. Each staff user and assignment fires a
 * trigger, so seed more than a few dozen inside `runWithoutTriggers`.
 */
export async function seedDataset(
  { database, auth }: FirebaseDependencies,
  dataset: Dataset,
): Promise<void> {
  const passwordUsers = dataset.staff.filter(({ hasPassword }) => hasPassword);
  for (const users of chunk(passwordUsers, ACCOUNT_BATCH_SIZE)) {
    await Promise.all(
      users.map(({ authId, email }) =>
        auth.createUser({ uid: authId, email, password: TEST_PASSWORD }),
      ),
    );
  }
  await forEachWriteBatch(listDocuments(dataset), async (documents) => {
    const batch = database.batch();
    for (const { path, data } of documents) batch.set(database.doc(path), serializeDocument(data));
    await batch.commit();
  });
  await syncDerivedData(
    { database, auth },
    dataset.staff.map(({ id }) => id),
  );
}
