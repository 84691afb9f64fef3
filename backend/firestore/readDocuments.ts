import { chunk, flatMapAsync, forEachAsync, uniq } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { z } from 'zod';
import { MAX_IN_FILTER_VALUES } from '../../domain/limits';
import { parseSnapshots, type MalformedDocumentHandler } from './parseSnapshot';

const PAGE_SIZE = 1000;
const READ_OPTIONS = { concurrency: 4 };
const MIN_VALUES_FOR_SCAN = 300;
const MAX_SCANNED_DOCUMENTS_PER_VALUE = 8;

/** `getAll`, which also accepts an empty list. */
export async function getSnapshots(
  reader: Firestore | Transaction,
  references: readonly DocumentReference[],
): Promise<DocumentSnapshot[]> {
  return references.length > 0 ? reader.getAll(...references) : [];
}

/** Reads any number of documents, skipping missing and malformed ones. */
export function readDocumentsById<Schema extends z.ZodType>(
  collection: CollectionReference,
  schema: Schema,
  ids: readonly string[],
  onMalformed?: MalformedDocumentHandler,
): Promise<z.output<Schema>[]> {
  const readPage = async (pageIds: string[]) => {
    const references = pageIds.map((id) => collection.doc(id));
    return parseSnapshots(schema, await collection.firestore.getAll(...references), onMalformed);
  };
  return flatMapAsync(chunk(uniq(ids), PAGE_SIZE), readPage, READ_OPTIONS);
}

async function shouldScan(collection: CollectionReference, valueCount: number): Promise<boolean> {
  if (valueCount < MIN_VALUES_FOR_SCAN) return false;
  const { count } = (await collection.count().get()).data();
  return count <= valueCount * MAX_SCANNED_DOCUMENTS_PER_VALUE;
}

/**
 * Finds the documents in which any of `fields` is one of `values`, and returns the defined results
 * of `parse` by document id. When `values` covers much of the collection, as in an import, one
 * streamed scan replaces thousands of `in` queries. Reads are linear in `values` either way.
 */
export async function findDocumentsByField<Document>(
  collection: CollectionReference,
  fields: readonly string[],
  values: ReadonlySet<string>,
  parse: (snapshot: QueryDocumentSnapshot) => Document | undefined,
): Promise<Map<string, Document>> {
  const documents = new Map<string, Document>();
  const addDocument = (snapshot: QueryDocumentSnapshot) => {
    const document = parse(snapshot);
    if (document !== undefined) documents.set(snapshot.id, document);
  };

  if (await shouldScan(collection, values.size)) {
    // The SDK declares a byte stream, but emits snapshots.
    const snapshots: AsyncIterable<unknown> = collection.stream();
    for await (const snapshot of snapshots as AsyncIterable<QueryDocumentSnapshot>) {
      if (fields.some((field) => values.has(snapshot.get(field)))) addDocument(snapshot);
    }
    return documents;
  }

  const queries = chunk([...values], MAX_IN_FILTER_VALUES).flatMap((filterValues) =>
    fields.map((field) => collection.where(field, 'in', filterValues)),
  );
  await forEachAsync(
    queries,
    async (query) => (await query.get()).forEach(addDocument),
    READ_OPTIONS,
  );
  return documents;
}
