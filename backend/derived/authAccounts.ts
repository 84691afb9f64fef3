import { randomUUID } from 'node:crypto';
import { chunk, uniqBy } from 'es-toolkit';
import { FirebaseAuthError, type UserRecord } from 'firebase-admin/auth';
import { z } from 'zod';
import { emailSchema } from '../../domain/credentials';
import { staffUserSchema, type StaffUser } from '../../domain/documents';
import type { FirebaseDependencies, SyncDependencies } from '../dependencies';
import { logMalformedDocument, parseSnapshot } from '../firestore/parseSnapshot';
import { findDocumentsByField } from '../firestore/readDocuments';
import { formatIssues } from '../formatIssues';
import { logError } from '../logError';

/** The limit of `Auth.getUsers`. */
const PAGE_SIZE = 100;

/** What Firebase Auth accepts. A staff user that fails it keeps its name and grant. */
const accountFieldsSchema = z.object({ authId: z.string().max(128), email: emailSchema });
const accountLinkSchema = staffUserSchema.pick({ authId: true, email: true });

/** An account as it was found. One that is `changed` is checked again in the next pass. */
type AccountStatus = 'withPassword' | 'withoutPassword' | 'changed' | 'emailConflict';
export type AccountResult = { staffUser: StaffUser; status: AccountStatus };

/** A concurrent call that recreates an account deletes it first. */
function ignoreMissingAccount(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

export function hasPasswordProvider(account: UserRecord): boolean {
  return account.providerData.some(({ providerId }) => providerId === 'password');
}

/**
 * Takes each of `emails` from any account that holds it without being its staff user's, such as a
 * self-registered one. Returns, by email, the uid of each account that keeps its email.
 */
async function releaseEmails({ database, auth }: FirebaseDependencies, emails: readonly string[]) {
  const { users: holders } = await auth.getUsers(emails.map((email) => ({ email })));
  const links = await findDocumentsByField(
    database.collection('staffUsers'),
    ['authId'],
    new Set(holders.map(({ uid }) => uid)),
    (snapshot) => parseSnapshot(accountLinkSchema, snapshot),
  );
  const ownerUids = new Map<string | undefined, string>();
  for (const { uid, email } of holders) {
    if ([...links.values()].some((link) => link.authId === uid && link.email === email)) {
      ownerUids.set(email, uid);
    } else {
      await auth
        .updateUser(uid, { email: `${randomUUID()}@released.invalid` })
        .catch(ignoreMissingAccount);
      logError("Removed a staff user's email from an Auth account with another uid", { uid });
    }
  }
  return ownerUids;
}

async function syncAccountPage(dependencies: FirebaseDependencies, staffUsers: StaffUser[]) {
  const { auth } = dependencies;
  const { users } = await auth.getUsers(staffUsers.map(({ authId }) => ({ uid: authId })));
  const accounts = new Map(users.map((account) => [account.uid, account]));
  const outdatedUsers = staffUsers.filter(
    ({ authId, email }) => accounts.get(authId)?.email !== email,
  );

  const transferredUids = outdatedUsers
    .map(({ authId }) => authId)
    .filter((uid) => accounts.has(uid));
  await auth.deleteUsers(transferredUids);

  const candidates = uniqBy(outdatedUsers, ({ email }) => email);
  const ownerUids = await releaseEmails(
    dependencies,
    candidates.map(({ email }) => email),
  );
  const newAccounts = candidates
    .filter(({ email }) => !ownerUids.has(email))
    .map(({ authId, email }) => ({ uid: authId, email }));
  // The failure of a single account is not thrown; the next pass finds and retries it.
  await auth.importUsers(newAccounts);
  for (const { uid } of newAccounts) {
    if (accounts.has(uid)) await auth.revokeRefreshTokens(uid).catch(ignoreMissingAccount);
  }

  const getStatus = ({ authId, email }: StaffUser): AccountStatus => {
    const account = accounts.get(authId);
    if (account?.email === email)
      return hasPasswordProvider(account) ? 'withPassword' : 'withoutPassword';
    const isEmailTaken = ownerUids.has(email) && ownerUids.get(email) !== authId;
    return isEmailTaken && !account ? 'emailConflict' : 'changed';
  };
  return staffUsers.map((staffUser) => ({ staffUser, status: getStatus(staffUser) }));
}

/**
 * Gives each of `staffUsers` an Auth account with its `authId` and `email`. An account with another
 * email has changed owner: it is recreated, which drops its password, providers and refresh tokens.
 */
export async function syncAuthAccounts(
  dependencies: SyncDependencies,
  staffUsers: readonly StaffUser[],
) {
  const { onMalformed = logMalformedDocument, onProgress } = dependencies;
  const validUsers = staffUsers.filter((staffUser) => {
    const { error } = accountFieldsSchema.safeParse(staffUser);
    if (error) onMalformed({ path: `staffUsers/${staffUser.id}`, issues: formatIssues(error) });
    return !error;
  });

  const results: AccountResult[] = [];
  for (const page of chunk(validUsers, PAGE_SIZE)) {
    results.push(...(await syncAccountPage(dependencies, page)));
    onProgress?.(results.length);
  }
  return results;
}
