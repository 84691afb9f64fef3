import type { CallableResponse } from '../../domain/callables';
import type { FirebaseDependencies } from '../dependencies';
import { hasPasswordProvider } from '../derived/authAccounts';
import { requireStaffUser, type HandlerRequest } from './staffLookup';

/** Sets the caller's `hasPassword` from their Auth account. The request's data is ignored. */
export async function syncPasswordStatus(
  { database, auth }: FirebaseDependencies,
  request: HandlerRequest,
): Promise<CallableResponse<'syncPasswordStatus'>> {
  const staffUser = await requireStaffUser(database, request);
  const hasPassword = hasPasswordProvider(await auth.getUser(staffUser.authId));
  if (hasPassword !== staffUser.hasPassword) {
    await database.collection('staffUsers').doc(staffUser.id).update({ hasPassword });
  }
  return { hasPassword };
}
