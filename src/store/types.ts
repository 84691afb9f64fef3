import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { ActionErrorCode, ActionResult } from '../../domain/actions/results';
import type { Action, ActionInput } from '../../domain/actions/schemas';
import type { ComplaintInput, StaffIdentity } from '../../domain/callables';
import type { StaffGrant, StaffUser } from '../../domain/documents';
import type { Locale, Shift } from '../../domain/fields';
import type { ScopeData } from '../../domain/scopeData';

export type Session =
  | { status: 'loading' }
  /** Device storage could not be read, as when the phone is locked. `start` retries. */
  | { status: 'storageUnavailable' }
  | { status: 'signedOut'; reason: 'deactivated' | 'revoked' | null }
  | { status: 'signedIn'; staffUser: StaffUser };

/** A code sign-in in progress. It is persisted, so Code Entry survives a process kill. */
export type CodeRequest = StaffIdentity & {
  /** Device time, in epoch milliseconds, from which another code may be requested. */
  resendAt: number;
  /** Device time, in epoch milliseconds, at which a lock ends. */
  lockedUntil: number | null;
};

/** Describes an action's target even after that target has left the cache. */
export type ActionSubject = {
  /** The staff member's name, or the room's label. */
  label: string;
  siteId: string;
  shift: Shift;
  utcOffsetMinutes: number;
};

export type PendingAction = Action & { attempts: number; subject: ActionSubject };

/** An action that left the queue with the server's result. */
export type SettledAction = PendingAction & {
  status: ActionResult['status'];
  errorCode: ActionErrorCode | null;
  /** For a superseded action, the entry that is effective instead, if the reply held it. */
  effective: { at: string; authorName: string } | null;
  /**
   * True, until dismissed, for a rejection and for a superseded absence report or receipt. Such
   * items are durable and never evicted; the rest are a bounded history.
   */
  requiresAttention: boolean;
};

export type ScopeStatus = {
  /** The user's own assignments, with those of their events, sites and rooms that exist, have loaded. */
  hasOwnAssignments: boolean;
  /**
   * Sites for which every query of the user's scope has had a result in `data`. Like
   * `hasOwnAssignments`, it is not withdrawn while the queries of a changed grant are loading.
   */
  loadedSiteIds: readonly string[];
  /** Every query of current and upcoming events has a result that is stored on the device. */
  isReadyOffline: boolean;
  /** The last device time at which the cache was known to match the server. */
  updatedAt: string | null;
  /** A listener ended with an error and has not recovered. */
  hasError: boolean;
  /** Documents skipped because they failed their schema. */
  malformedDocumentCount: number;
};

export type AppState = {
  session: Session;
  /** The user's explicit choice; null follows the device. It outlives sign-out. */
  locale: Locale | null;
  codeRequest: CodeRequest | null;
  grant: StaffGrant | null;
  /** The cache with the queue applied. Unchanged maps and documents keep their identity. */
  data: ScopeData;
  scopeStatus: ScopeStatus;
  /** In queue order. */
  pendingActions: readonly PendingAction[];
  /** Newest first. */
  settledActions: readonly SettledAction[];
  /** Queue entries that could not be read and were set aside. */
  quarantinedCount: number;
  /** An entry was quarantined since the last `dismissQuarantine`. */
  hasUnseenQuarantine: boolean;
  /** The device reports no connection, or it reports one and requests keep failing. */
  isOffline: boolean;
  /** Server time minus device time, or null before the first reply. */
  clockSkewMs: number | null;
};

export type EnqueueResult =
  | { status: 'queued'; actions: Action[] }
  /** `applyAction` gave a status other than `applied`, or storage failed. Nothing was queued. */
  | { status: 'refused'; errorCode: ActionErrorCode | 'storage_failed' };

/** Commands that need the network reject with `ServiceError`. All are safe to call unbound. */
export type AppStore = {
  state: StoreApi<AppState>;
  queryClient: QueryClient;

  /** Restores the session, cache and queue from the device without waiting for the network. */
  start(): Promise<void>;
  /** Releases listeners and timers. */
  stop(): void;
  setLocale(locale: Locale): Promise<void>;

  /** Resolves once `session` is `signedIn`. An account with no active staff user is `not_staff`. */
  signInWithPassword(credentials: { email: string; password: string }): Promise<void>;
  /** Sends or resends a code and sets `codeRequest`. Works signed out and signed in. */
  requestAccessCode(request: StaffIdentity & { locale: Locale }): Promise<void>;
  /**
   * Verifies `code` for `codeRequest` and clears it; a lock sets `codeRequest.lockedUntil`. When
   * signed in, it renews the login and keeps the session, cache and queue.
   */
  verifyAccessCode(code: string): Promise<void>;
  cancelCodeRequest(): Promise<void>;
  /** Rejects with `recent_login_required` when the caller must verify a code and try again. */
  changePassword(password: string): Promise<void>;
  /** Ends the session and erases this user's cache, queue and key. Works offline. */
  signOut(): Promise<void>;

  /**
   * Validates the actions against `data` and stores all of them durably, or none. Calls are
   * serialized, and `buildInputs` runs in turn with the latest `data`, so rapid scans never work
   * from a stale draft. `data` includes the actions before the promise resolves. Never rejects.
   */
  enqueueActions(buildInputs: (data: ScopeData) => ActionInput[]): Promise<EnqueueResult>;
  /** Attempts an upload immediately, ignoring backoff. Resolves after the attempt; never rejects. */
  sendPendingActions(): Promise<void>;
  /** Clears `requiresAttention`. */
  dismissSettledAction(actionId: string): Promise<void>;
  /** Clears `hasUnseenQuarantine`. The entries stay in storage. */
  dismissQuarantine(): Promise<void>;

  /** Reconnects the listeners. Resolves when they answer or time out; never rejects. */
  refreshScope(): Promise<void>;
  /** Subscribes to a site of a past event. Current and upcoming sites load without this. */
  loadSite(siteId: string): void;

  /** Resolves with the reference number. A retry with the same `requestId` is idempotent. */
  sendComplaint(complaint: ComplaintInput & { requestId: string }): Promise<string>;
};
