import { expect, test } from 'vitest';
import { buildAssignment } from '../test/fixtures/domainScope';
import { buildStaffGrant } from './grant';

test("a supervisor's rooms are their own and their confirmed team's on the same site and shift", () => {
  const assignments = [
    buildAssignment('supervisor', { role: 'supervisor', roomId: 'own' }),
    buildAssignment('supervisor', {
      role: 'room_supervisor',
      roomId: 'afternoon',
      shift: 'afternoon',
    }),
    buildAssignment('a', { roomId: 'team' }),
    buildAssignment('b', { roomId: 'invited', status: 'invited' }),
    buildAssignment('c', { roomId: 'otherShift', shift: 'afternoon' }),
    buildAssignment('d', { roomId: 'otherSite', siteId: 'otherSite' }),
    buildAssignment('e', { roomId: 'otherTeam', supervisorId: 'other' }),
  ];
  const grant = buildStaffGrant('supervisor', assignments);
  expect(grant).toEqual({
    staffId: 'supervisor',
    eventIds: ['event'],
    sites: {
      site: {
        morning: {
          roles: ['supervisor'],
          ownRoomIds: [],
          teamRoomIds: ['own', 'team'],
          expiresAt: '2027-04-13T09:30:00.000Z',
        },
        afternoon: {
          roles: ['room_supervisor'],
          ownRoomIds: ['afternoon'],
          teamRoomIds: [],
          expiresAt: '2027-04-13T15:30:00.000Z',
        },
      },
    },
  });
  expect(buildStaffGrant('supervisor', assignments.toReversed())).toEqual(grant);
});

test.each(['invited', 'cancelled'])('an assignment that is %s grants nothing', (status) => {
  const assignment = buildAssignment('ana', { role: 'coordinator', status });
  expect(buildStaffGrant('ana', [assignment])).toEqual({ staffId: 'ana', eventIds: [], sites: {} });
});
