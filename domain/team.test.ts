import { expect, test } from 'vitest';
import { createDomainScope, toInstant } from '../test/fixtures/domainScope';
import { countByWorkStatus, listTeamMembers } from './team';

const listMembers = (scope, staffId) =>
  listTeamMembers(scope.data.assignments, scope.getGrant(staffId), 'site', toInstant('06:00'));

test.each([
  ['coordinator', ['roomSupervisor', 'coordinator', 'otherSupervisor', 'proctor', 'supervisor']],
  ['supervisor', ['roomSupervisor', 'proctor']],
  ['otherSupervisor', []],
  ['roomSupervisor', []],
])('the team of %s is %j, sorted without accents', (staffId, expectedIds) => {
  const scope = createDomainScope();
  scope.updateAssignment('roomSupervisor-morning', { staffName: 'Álvaro' });
  expect(listMembers(scope, staffId).map(({ assignment }) => assignment.staffId)).toEqual(
    expectedIds,
  );
});

test('counts members by work status', () => {
  const scope = createDomainScope();
  const buildScan = (staffId) => ({
    assignmentId: `${staffId}-morning`,
    scannedCode: `SNT-${staffId}`,
  });
  scope.apply('coordinator', 'recordWorkStart', buildScan('proctor'), '06:00');
  scope.apply('coordinator', 'recordWorkStart', buildScan('supervisor'), '06:00');
  scope.apply('coordinator', 'recordWorkEnd', buildScan('supervisor'), '12:00');
  expect(countByWorkStatus(listMembers(scope, 'coordinator'), scope.data.workLogs)).toEqual({
    notStarted: 3,
    working: 1,
    finished: 1,
  });
});
