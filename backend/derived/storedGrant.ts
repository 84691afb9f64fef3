import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { staffGrantSchema, type Assignment } from '../../domain/documents';
import { buildStaffGrant } from '../../domain/grant';

/** `badgeCodes` saves `syncActions` a query of the author's assignments for every absence scan. */
export const storedGrantSchema = staffGrantSchema.extend({
  badgeCodes: z.array(z.string()).default([]),
});
export type StoredGrant = z.infer<typeof storedGrantSchema>;

export function buildStoredGrant(staffId: string, assignments: readonly Assignment[]): StoredGrant {
  const badgeCodes = assignments
    .filter((assignment) => assignment.staffId === staffId && assignment.status === 'confirmed')
    .map(({ badgeCode }) => badgeCode);
  return { ...buildStaffGrant(staffId, assignments), badgeCodes: uniq(badgeCodes).sort() };
}
