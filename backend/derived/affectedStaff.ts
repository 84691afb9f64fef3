import { isEqual, omit, uniq } from 'es-toolkit';
import type { DocumentData } from 'firebase-admin/firestore';
import { idSchema } from '../../domain/fields';

/** A document's fields around a write; undefined where the document does not exist. */
export type DocumentChange = { before?: DocumentData; after?: DocumentData };

/** The server never removes a derived field, so a removal is an overwrite by the back office. */
function isDerivedChange({ before, after }: DocumentChange, derivedFields: string[]): boolean {
  if (!before || !after) return false;
  return (
    derivedFields.every((field) => field in after || !(field in before)) &&
    isEqual(omit(before, derivedFields), omit(after, derivedFields))
  );
}

/** The old and new holder and supervisor, or nobody when only derived fields were written. */
export function getStaffAffectedByAssignment(change: DocumentChange): string[] {
  if (isDerivedChange(change, ['staffName', 'staffCpf', 'supervisorName'])) return [];
  return uniq(
    [change.before, change.after]
      .flatMap((assignment): unknown[] => [assignment?.staffId, assignment?.supervisorId])
      .flatMap((value) => idSchema.safeParse(value).data ?? []),
  );
}

export function getStaffAffectedByStaffUser(staffId: string, change: DocumentChange): string[] {
  return isDerivedChange(change, ['hasPassword']) ? [] : [staffId];
}
