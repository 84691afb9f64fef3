import { countBy, without } from 'es-toolkit';
import { getDoc, getDocs } from 'firebase/firestore';
import { afterAll, describe, expect, it } from 'vitest';
import { fieldOverrides } from '../../backend/firestore.indexes.json';
import { RECORD_COLLECTIONS } from '../../domain/records';
import {
  buildGrantQuery,
  buildScopeQueries,
  buildStaffUserQuery,
  toFirestoreTarget,
  type DatabaseQuery,
} from '../../src/lib/queries';
import { MEMBER_NAMES, type MemberName } from '../integration/backend/examFixture';
import { createRulesEnvironment } from './rulesEnvironment';

const { ids, members, grants, clients, close } = await createRulesEnvironment();
afterAll(close);

function buildAppQueries(name: MemberName): DatabaseQuery[] {
  const { authId, assignment } = members[name];
  return [
    buildStaffUserQuery(authId),
    buildGrantQuery(authId),
    ...buildScopeQueries(grants[name], [assignment], new Date().toISOString()),
  ];
}

/** Counts the distinct documents that `queries` return, by collection. */
async function countDocuments(client, queries: DatabaseQuery[]) {
  const paths = new Set<string>();
  for (const query of queries) {
    const target = toFirestoreTarget(client, query);
    const snapshots =
      target.type === 'document' ? [await getDoc(target)] : (await getDocs(target)).docs;
    snapshots.filter((snapshot) => snapshot.exists()).forEach(({ ref }) => paths.add(ref.path));
  }
  return countBy([...paths], (path) => path.split('/')[0]);
}

function isIndexed(collection: string, field: string): boolean {
  const findOverride = (path: string) =>
    fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === path,
    );
  return (findOverride(field) ?? findOverride('*'))?.indexes.length !== 0;
}

describe("the app's queries", () => {
  const account = { staffUsers: 1, staffGrants: 1 };
  const confirmed = { ...account, events: 1, sites: 1, assignments: 1 };
  const roomRecords = { absenceReports: 1, envelopeReceipts: 1 };
  const allRecords = { ...roomRecords, checkIns: 1, workLogs: 1 };
  const expectedCounts = {
    proctor: { ...confirmed, rooms: 1, checkIns: 1, workLogs: 1 },
    otherProctor: { ...confirmed, rooms: 1 },
    roomSupervisor: { ...confirmed, ...roomRecords, rooms: 1 },
    otherRoomSupervisor: { ...confirmed, rooms: 1 },
    supervisor: { ...confirmed, ...allRecords, rooms: 1, assignments: 4 },
    otherSupervisor: { ...confirmed, rooms: 1, assignments: 2 },
    coordinator: { ...confirmed, ...allRecords, rooms: 2, assignments: 9 },
    otherSiteCoordinator: confirmed,
    otherShiftCoordinator: { ...confirmed, rooms: 2 },
    invitedCoordinator: account,
    cancelledCoordinator: account,
    expiredCoordinator: confirmed,
  };

  it.each(without(MEMBER_NAMES, 'inactiveCoordinator'))(
    'return the scope of the %s',
    async (name) => {
      expect(await countDocuments(clients[name], buildAppQueries(name))).toEqual(
        expectedCounts[name],
      );
    },
  );

  it.each([
    ['inactiveCoordinator', members.inactiveCoordinator.authId],
    ['nonStaff', 'self-registered'],
  ])('find no staff user for the %s, without an error', async (name, authId) => {
    expect(await countDocuments(clients[name], [buildStaffUserQuery(authId)])).toEqual({});
  });

  it('are denied to an inactive user', async () => {
    const [, ...queries] = buildAppQueries('inactiveCoordinator');
    for (const query of queries) {
      await expect(countDocuments(clients.inactiveCoordinator, [query])).rejects.toMatchObject({
        code: 'permission-denied',
      });
    }
  });

  it('are allowed for a grant or room that does not exist yet', async () => {
    const roomQuery = {
      collection: 'rooms',
      filters: { siteId: ids.site, id: [ids.room, 'missing'] },
    };

    expect(await countDocuments(clients.nonStaff, [buildGrantQuery('self-registered')])).toEqual(
      {},
    );
    expect(await countDocuments(clients.proctor, [roomQuery])).toEqual({ rooms: 1 });
  });

  it('filter only on indexed fields', () => {
    const unindexedFields = MEMBER_NAMES.flatMap(buildAppQueries).flatMap(
      ({ collection, filters }) =>
        Object.keys(filters)
          .filter((field) => field !== 'id' && !isIndexed(collection, field))
          .map((field) => `${collection}.${field}`),
    );

    expect(unindexedFields).toEqual([]);
  });
});

describe('firestore.indexes.json', () => {
  it.each([
    ['checkIns', 'assignmentId'],
    ['workLogs', 'assignmentId'],
    ['staffGrants', 'staffId'],
    ['actionLog', 'status'],
    ...[...RECORD_COLLECTIONS, 'actionLog'].map((collection) => [collection, 'eventId']),
  ])('indexes %s.%s, which the server queries', (collection, field) => {
    expect(isIndexed(collection, field)).toBe(true);
  });

  it.each([...RECORD_COLLECTIONS, 'actionLog', 'accessCodes', 'accessCodeRequests'])(
    'indexes no increasing timestamp of %s',
    (collection) => {
      const fields = [
        'at',
        'startAt',
        'endAt',
        'submittedAt',
        'createdAt',
        'receivedAt',
        'expiresAt',
        'entries',
      ];

      expect(fields.filter((field) => isIndexed(collection, field))).toEqual([]);
    },
  );

  it.each(['accessCodes', 'accessCodeRequests'])('has a TTL policy on %s', (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  });
});
