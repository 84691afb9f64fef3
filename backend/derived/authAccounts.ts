import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit';
import type { UserRecord } from 'firebase-admin/auth';
import { emailSchema } from '../../domain/credentials';
import { staffUserSchema, type StaffUser } from '../../domain/documents';
import type { FirebaseDependencies } from '../dependencies';
import { parseSnapshot } from '../firestore/parseSnapshot';
import { findDocumentsByField } from '../firestore/readDocuments';
import { logError } from '../logError';

/** The limit of `Auth.getUsers`. */
export const MAX_ACCOUNTS_PER_CALL = 100;
const MAX_UID_LENGTH = 128;

/** A staff user whose `authId` and `email` Firebase Auth accepts. */
export const accountOwnerSchema = staffUserSchema.extend({
  authId: staffUserSchema.shape.authId.max(MAX_UID_LENGTH),
  email: emailSchema,
});
const accountLinkSchema = staffUserSchema.pick({ authId: true, email: true });

export function hasPasswordProvider(account: UserRecord): boolean {
  return account.providerData.some(({ providerId }) => providerId === 'password');
}

/**
 * Takes each of `emails` from any account that holds it without being its staff user's, such as a
 * self-registered one. Returns the emails that stay with a staff user's account.
 */
async function releaseEmails({ database, auth }: FirebaseDependencies, emails: readonly string[]) {
  const { users: holders } = await auth.getUsers(emails.map((email) => ({ email })));
  const links = await findDocumentsByField(
    database.collection('staffUsers'),
    ['authId'],
    new Set(holders.map(({ uid }) => uid)),
    (snapshot) => parseSnapshot(accountLinkSchema, snapshot),
  );
  const retainedEmails = new Set<string | undefined>();
  for (const { uid, email } of holders) {
    if ([...links.values()].some((link) => link.authId === uid && link.email === email)) {
      retainedEmails.add(email);
    } else {
      await auth.updateUser(uid, { email: `${randomUUID()}@released.invalid` });
      logError("Removed a staff user's email from an Auth account with another uid", { uid });
    }
  }
  return retainedEmails;
}

/**
 * Gives each of `staffUsers` an Auth account with its `authId` and `email`. An account with another
 * email has changed owner: it is recreated, which drops its password, providers and refresh tokens.
 * Returns, by uid, the accounts that were already correct.
 */
export async function syncAuthAccounts(
  dependencies: FirebaseDependencies,
  staffUsers: readonly StaffUser[],
): Promise<{ accounts: Map<string, UserRecord>; changeCount: number }> {
  const { auth } = dependencies;
  const { users } = await auth.getUsers(staffUsers.map(({ authId }) => ({ uid: authId })));
  const accounts = new Map(users.map((account) => [account.uid, account]));
  const expectedAccounts = staffUsers
    .filter(({ authId, email }) => accounts.get(authId)?.email !== email)
    .map(({ authId, email }) => ({ uid: authId, email }));
  if (expectedAccounts.length === 0) return { accounts, changeCount: 0 };

  const transferredUids = expectedAccounts.map(({ uid }) => uid).filter((uid) => accounts.has(uid));
  transferredUids.forEach((uid) => accounts.delete(uid));
  await auth.deleteUsers(transferredUids);

  const candidates = uniqBy(expectedAccounts, ({ email }) => email);
  const retainedEmails = await releaseEmails(
    dependencies,
    candidates.map(({ email }) => email),
  );
  const newAccounts = candidates.filter(({ email }) => !retainedEmails.has(email));
  // A failure of a single account is not thrown. The caller's next pass finds and retries it.
  await auth.importUsers(newAccounts);
  for (const { uid } of newAccounts) {
    if (transferredUids.includes(uid)) await auth.revokeRefreshTokens(uid);
  }
  return { accounts, changeCount: transferredUids.length + newAccounts.length };
}
