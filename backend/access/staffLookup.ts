import type { Firestore } from 'firebase-admin/firestore';
import type { StaffIdentity } from '../../domain/callables';
import { staffUserSchema, type StaffUser } from '../../domain/documents';
import { createCallableError } from '../callableErrors';
import { parseSnapshots } from '../firestore/parseSnapshot';

/** The parts of a callable's request that handlers read. */
export type HandlerRequest = {
  data: unknown;
  /** `signInEmail` is the address that received the code of a code sign-in. */
  auth?: { uid: string; token: { email?: string; signInEmail?: string } };
};

async function findActiveStaffUsers(database: Firestore, field: 'authId' | 'cpf', value: string) {
  const { docs } = await database.collection('staffUsers').where(field, '==', value).get();
  return parseSnapshots(staffUserSchema, docs).filter(({ active }) => active);
}

/** The email is compared after parsing, because the back office may store it in any letter case. */
export async function findStaffByIdentity(database: Firestore, { cpf, email }: StaffIdentity) {
  const staffUsers = await findActiveStaffUsers(database, 'cpf', cpf);
  return staffUsers.find((staffUser) => staffUser.email === email);
}

/** Returns the caller's active staff user, in one read. Mirrors `isCaller` in firestore.rules. */
export async function requireStaffUser(
  database: Firestore,
  { auth }: HandlerRequest,
): Promise<StaffUser> {
  if (!auth) throw createCallableError({ errorCode: 'unauthenticated' });
  const [staffUser] = await findActiveStaffUsers(database, 'authId', auth.uid);
  if (!staffUser) throw createCallableError({ errorCode: 'not_staff' });

  const tokenEmail = auth.token.signInEmail ?? auth.token.email;
  const isPreviousOwner = tokenEmail !== undefined && tokenEmail !== staffUser.email;
  if (isPreviousOwner) throw createCallableError({ errorCode: 'unauthenticated' });
  return staffUser;
}
