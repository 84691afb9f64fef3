import { expect, test } from 'vitest';
import { buildRoom, createDomainScope, toInstant } from '../test/fixtures/domainScope';
import { listRoomsInScope } from './rooms';

test.each([
  ['coordinator', ['room1', 'room2', 'room10']],
  ['supervisor', ['room1']],
  ['roomSupervisor', ['room1']],
  ['proctor', []],
])('the rooms of %s are %j, in numeric order', (staffId, expectedIds) => {
  const scope = createDomainScope();
  const rooms = new Map([['room10', buildRoom('room10')], ...scope.data.rooms]);
  const target = { siteId: 'site', shift: 'morning' } as const;
  expect(
    listRoomsInScope(rooms, scope.getGrant(staffId), target, toInstant('06:00')).map(
      ({ id }) => id,
    ),
  ).toEqual(expectedIds);
});
