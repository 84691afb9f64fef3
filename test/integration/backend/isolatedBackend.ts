import { syncActions } from '../../../backend/actions/syncActions';
import { syncDerivedData } from '../../../backend/derived/syncDerivedData';
import { createIsolatedAdminClients } from '../../support/adminClients';
import { buildExam, createActionBuilders, writeCollections } from './examFixture';

/** 06:00 at the site. */
export const START_TIME = Date.parse('2026-03-15T09:00:00Z');

/** An exam in a project with no triggers, for calling handlers in-process with a settable clock. */
export async function createIsolatedBackend() {
  const { database, auth } = createIsolatedAdminClients();
  let now = START_TIME;
  const clock = { now: () => now, advanceSeconds: (seconds: number) => (now += seconds * 1000) };
  const dependencies = { database, auth, clock, hmacKey: 'test-hmac-key' };

  const exam = buildExam(START_TIME);
  await writeCollections(database, exam.collections);
  const syncMembers = (...members: { id: string }[]) =>
    syncDerivedData(
      dependencies,
      members.map(({ id }) => id),
    );
  await syncMembers(...exam.collections.staffUsers);

  const buildRequest = (caller: { authId: string } | null, data: unknown) => ({
    auth: caller ? { uid: caller.authId, token: {} } : undefined,
    data,
  });
  const sendActions = (caller: { authId: string } | null, actions: unknown[], sentAt = now) =>
    syncActions(
      dependencies,
      buildRequest(caller, { sentAt: new Date(sentAt).toISOString(), actions }),
    );

  return {
    ...exam,
    ...dependencies,
    dependencies,
    actions: createActionBuilders(exam, START_TIME),
    syncMembers,
    buildRequest,
    sendActions,
    /** Resolves with each action's error code, or `applied`. */
    getOutcomes: async (caller: { authId: string } | null, actions: unknown[]) =>
      (await sendActions(caller, actions)).results.map(
        ({ status, errorCode }) => errorCode ?? status,
      ),
    readDocument: async (path: string) => (await database.doc(path).get()).data(),
    readCollection: async (name: string) =>
      (await database.collection(name).get()).docs.map((snapshot) => snapshot.data()),
    /** Every document's fields and update time, by path. */
    dumpDatabase: async () => {
      const results = await Promise.all(
        (await database.listCollections()).map((collection) => collection.get()),
      );
      return Object.fromEntries(
        results
          .flatMap(({ docs }) => docs)
          .map((snapshot) => [snapshot.ref.path, [snapshot.data(), snapshot.updateTime]]),
      );
    },
  };
}

export type IsolatedBackend = Awaited<ReturnType<typeof createIsolatedBackend>>;
