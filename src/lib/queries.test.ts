import { expect, test } from 'vitest';
import { generateSite, getMemberByRole } from '../../dev/data/generateSite';
import { buildStaffGrant } from '../../domain/grant';
import { listAssignments } from '../../test/fakes/actionInputs';
import { buildScopeQueries } from './queries';

test("a team's rooms are split at Firestore's limit of 30 values", () => {
  const size = { roomCount: 31, supervisorCount: 1, proctorCount: 0, supportCount: 0 };
  const site = generateSite({ size, seed: 1 });
  const { id, assignments } = getMemberByRole(site, 'supervisor');
  const queries = buildScopeQueries(
    buildStaffGrant(id, listAssignments(site)),
    assignments,
    new Date().toISOString(),
  );
  const getValueCounts = (name, field) =>
    queries
      .filter(({ collection }) => collection === name)
      .map(({ filters }) => filters[field].length);

  expect(getValueCounts('rooms', 'id')).toEqual([30, 1]);
  expect(getValueCounts('absenceReports', 'roomId')).toEqual([30, 1, 30, 1]);
});
