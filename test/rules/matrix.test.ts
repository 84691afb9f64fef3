import { filterAsync, without } from 'es-toolkit';
import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { toFirestoreTarget } from '../../src/lib/queries';
import { MEMBER_NAMES } from '../integration/backend/examFixture';
import { createRulesEnvironment, isAllowed } from './rulesEnvironment';

const { database, ids, members, clients, connectAccount, close } = await createRulesEnvironment();
afterAll(close);

const { proctor, supervisor, coordinator } = members;
const SERVER_COLLECTIONS = ['complaints', 'actionLog', 'accessCodes', 'accessCodeRequests'];
for (const name of SERVER_COLLECTIONS)
  await database.doc(`${name}/sample`).set({ staffId: proctor.id });

const eventReaders = without(
  MEMBER_NAMES,
  'invitedCoordinator',
  'cancelledCoordinator',
  'inactiveCoordinator',
);
const siteReaders = without(eventReaders, 'otherSiteCoordinator');
const ownFilters = { staffId: proctor.id };
const shiftFilters = { siteId: ids.site, shift: 'morning' };
const staffDocument = {
  id: proctor.assignment.id,
  filters: { ...ownFilters, ...shiftFilters, supervisorId: supervisor.id },
  readers: ['proctor', 'supervisor', 'coordinator'],
};
const roomRecord = {
  id: `${ids.room}_morning`,
  filters: { ...shiftFilters, roomId: ids.room },
  readers: ['roomSupervisor', 'supervisor', 'coordinator'],
};

/** One document per collection, the narrowest query that finds it, and who may read it. */
const MATRIX = [
  {
    collection: 'staffUsers',
    id: proctor.id,
    filters: { authId: proctor.authId, active: true },
    readers: ['proctor'],
  },
  {
    collection: 'staffGrants',
    id: proctor.authId,
    filters: ownFilters,
    readers: ['proctor'],
    listReaders: [],
  },
  { collection: 'events', id: ids.event, filters: { id: [ids.event] }, readers: eventReaders },
  { collection: 'sites', id: ids.site, filters: { id: [ids.site] }, readers: siteReaders },
  { collection: 'rooms', id: ids.room, filters: { siteId: ids.site }, readers: siteReaders },
  {
    collection: 'assignments',
    ...staffDocument,
    filters: { ...staffDocument.filters, status: 'confirmed' },
  },
  { collection: 'checkIns', ...staffDocument },
  { collection: 'workLogs', ...staffDocument },
  { collection: 'absenceReports', ...roomRecord },
  { collection: 'envelopeReceipts', ...roomRecord },
  ...SERVER_COLLECTIONS.map((collection) => ({
    collection,
    id: 'sample',
    filters: ownFilters,
    readers: [],
  })),
];

function findAllowedCallers(runOperation: (client) => Promise<unknown>) {
  return filterAsync(Object.keys(clients), (name) => isAllowed(runOperation(clients[name])));
}

function findReaders(path: string) {
  return findAllowedCallers((client) => getDoc(doc(client, path)));
}

function findListReaders(collection: string, filters: object) {
  return findAllowedCallers((client) =>
    getDocs(toFirestoreTarget(client, { collection, filters })),
  );
}

describe.each(MATRIX)(
  '$collection',
  ({ collection, id, filters, readers, listReaders = readers }) => {
    const path = `${collection}/${id}`;

    it('allows get only to readers', async () => {
      expect(await findReaders(path)).toEqual(readers);
    });

    it('allows list only to readers, and never without filters', async () => {
      expect(await findListReaders(collection, filters)).toEqual(listReaders);
      expect(await findListReaders(collection, {})).toEqual([]);
    });

    it.each([
      ['create', (client) => setDoc(doc(client, collection, 'created'), filters)],
      ['update', (client) => updateDoc(doc(client, path), filters)],
      ['delete', (client) => deleteDoc(doc(client, path))],
    ])('denies %s to everyone', async (_operation, runOperation) => {
      expect(await findAllowedCallers(runOperation)).toEqual([]);
      expect((await database.doc(path).get()).exists).toBe(true);
    });
  },
);

describe('scope boundaries', () => {
  it.each(['assignments', 'checkIns', 'workLogs', 'absenceReports', 'envelopeReceipts'])(
    "allows only the shift's coordinator to list its %s",
    async (collection) => {
      expect(await findListReaders(collection, { ...shiftFilters, status: 'confirmed' })).toEqual([
        'coordinator',
      ]);
    },
  );

  it.each(['invitedCoordinator', 'cancelledCoordinator'])(
    'hides the assignment of the %s from everyone',
    async (name) => {
      expect(await findReaders(`assignments/${members[name].assignment.id}`)).toEqual([]);
    },
  );

  it("keeps a user's own assignment and records readable after their scope expires", async () => {
    const filters = { staffId: members.expiredCoordinator.id, status: 'confirmed' };
    for (const collection of ['assignments', 'checkIns', 'workLogs']) {
      expect(await findListReaders(collection, filters)).toEqual(['expiredCoordinator']);
    }
  });

  it('gives nothing to a user who is named as supervisor without having the role', async () => {
    const filters = { ...shiftFilters, supervisorId: members.otherProctor.id };

    expect(await findListReaders('workLogs', filters)).toEqual(['coordinator']);
  });
});

describe('revocation before any trigger runs', () => {
  const staffUserPath = `staffUsers/${coordinator.id}`;
  const paths = [
    staffUserPath,
    `staffGrants/${coordinator.authId}`,
    `assignments/${coordinator.assignment.id}`,
    ...MATRIX.filter(({ readers }) => readers.includes('coordinator')).map(
      ({ collection, id }) => `${collection}/${id}`,
    ),
  ];
  const findReadablePaths = (client) =>
    filterAsync(paths, (path) => isAllowed(getDoc(doc(client, path))));

  it.each([
    [{ active: false }, []],
    [{ authId: 'new-uid' }, []],
    [{ email: 'new.owner@example.test' }, [staffUserPath]],
  ])('denies the next read after the change %o', async (change, expectedPaths) => {
    expect(await findReadablePaths(clients.coordinator)).toEqual(paths);
    await database.doc(staffUserPath).update(change);
    onTestFinished(() => database.doc(staffUserPath).set(coordinator.user));

    expect(await findReadablePaths(clients.coordinator)).toEqual(expectedPaths);
  });

  it("denies a session from a previous owner's custom token", async () => {
    const claims = { email: coordinator.email.toLowerCase(), signInEmail: 'previous@example.test' };

    expect(await findReadablePaths(connectAccount(coordinator.authId, claims))).toEqual([
      staffUserPath,
    ]);
  });
});
