import type { Firestore } from 'firebase-admin/firestore';
import { assignmentSchema, type Assignment } from '../../domain/documents';
import type { FirebaseDependencies } from '../dependencies';
import { parseSnapshots } from '../firestore/parseSnapshot';
import {
  getStaffAffectedByAssignment,
  getStaffAffectedByStaffUser,
  type DocumentChange,
} from './affectedStaff';
import { storedGrantSchema } from './storedGrant';
import { syncDerivedData } from './syncDerivedData';

type DocumentWrite = DocumentChange & { id: string };

/**
 * A grant that does not supervise the shift yet needs no sync either: whoever writes that role
 * reads the team again afterwards, as does a concurrent sync that removes the room.
 */
async function isTeamRoomMissing(database: Firestore, assignment: Assignment): Promise<boolean> {
  const { supervisorId, siteId, shift, roomId } = assignment;
  if (!supervisorId || !roomId) return false;
  const grants = database.collection('staffGrants').where('staffId', '==', supervisorId);
  return parseSnapshots(storedGrantSchema, (await grants.get()).docs).some(({ sites }) => {
    const scope = sites[siteId]?.[shift];
    return scope?.roles.includes('supervisor') && !scope.teamRoomIds.includes(roomId);
  });
}

/**
 * Syncing a supervisor reads their whole team, which for every row of an import would be quadratic.
 * A new assignment can only add a room to their grant, so they are skipped when it does not.
 */
export async function handleAssignmentWrite(
  dependencies: FirebaseDependencies,
  change: DocumentWrite,
): Promise<void> {
  const created =
    !change.before && assignmentSchema.safeParse({ ...change.after, id: change.id }).data;
  const affectsOnlyHolder = created && !(await isTeamRoomMissing(dependencies.database, created));
  const staffIds = affectsOnlyHolder ? [created.staffId] : getStaffAffectedByAssignment(change);
  await syncDerivedData(dependencies, staffIds);
}

export async function handleStaffUserWrite(
  dependencies: FirebaseDependencies,
  change: DocumentWrite,
): Promise<void> {
  await syncDerivedData(dependencies, getStaffAffectedByStaffUser(change.id, change));
}
