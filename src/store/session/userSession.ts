import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { shallow } from 'zustand/vanilla/shallow';
import type { ActionContext } from '../../../domain/actions/outcome';
import { getInstant } from '../../../domain/clock';
import type { StaffUser } from '../../../domain/documents';
import { getActiveScope } from '../../../domain/permissions';
import type { EncryptedStorage, Services } from '../../lib/services';
import { createSerialExecutor } from '../concurrency';
import { EMPTY_USER_STATE, type UserState } from '../initialState';
import { describeSubject, toSettledAction } from '../queue/actionDetails';
import { openActionQueue } from '../queue/actionQueue';
import { createOverlay } from '../queue/overlay';
import { prepareActions } from '../queue/prepareActions';
import { createSyncLoop, type SyncReply } from '../queue/syncLoop';
import { openScopeCache } from '../scope/scopeCache';
import { createScopeSubscriptions } from '../scope/scopeSubscriptions';
import type { AppStore, EnqueueResult } from '../types';

type Options = {
  services: Services;
  queryClient: QueryClient;
  storage: EncryptedStorage;
  staffUser: StaffUser;
  /** Aborting it ends the session: no listener, timer, request or callback follows. */
  signal: AbortSignal;
  onStaffUser(staffUser: StaffUser | null): void;
  onChange(state: UserState, isUnreachable: boolean): void;
};

type BuildInputs = Parameters<AppStore['enqueueActions']>[0];

type OpenedSession = Awaited<ReturnType<typeof openUserSession>>;
export type UserCommands = Awaited<ReturnType<OpenedSession['start']>>;

/** Connects one user's cache, queue, listeners and uploads. Resolves once their own data is read. */
export async function openUserSession({ services, storage, signal, ...options }: Options) {
  let { staffUser } = options;
  const { id: staffId, authId } = staffUser;
  const [queue, cache] = await Promise.all([
    openActionQueue(storage),
    openScopeCache({
      storage,
      queryClient: options.queryClient,
      staffId,
      signal,
      onFlush: publish,
    }),
  ]);
  const overlay = createOverlay(getActionContext);
  const scope = createScopeSubscriptions({
    services,
    cache,
    authId,
    signal,
    onStaffUser(current) {
      staffUser = current ?? staffUser;
      options.onStaffUser(current);
    },
    onScopeChange: () => void purgeHistory(),
    onLive: () => syncLoop.retryNow(),
    onChange: publish,
  });
  const runCommitSerially = createSerialExecutor();
  const syncLoop = createSyncLoop({
    services,
    queue,
    signal,
    commitReply: (reply) => runCommitSerially(() => commitReply(reply)),
    onRecover: scope.connection.reconnectIfStale,
    onChange: publish,
  });
  let overlayInputs: unknown[] = [];
  let scopeStatus = EMPTY_USER_STATE.scopeStatus;

  function getActionContext(): ActionContext | null {
    const { grant } = cache.getMetadata();
    return (
      grant && {
        grant,
        authorName: staffUser.name,
        ownBadgeCodes: cache.getOwnAssignments().map(({ badgeCode }) => badgeCode),
        now: getInstant(services.clock),
        clockSkewMs: null,
      }
    );
  }

  function publish(): void {
    if (signal.aborted) return;
    const { grant } = cache.getMetadata();
    const cachedData = cache.getData();
    // The pending actions are not an input: `enqueue` extends the overlay with each new one.
    const inputs = [cachedData, grant, queue.getSettled()];
    if (!shallow(inputs, overlayInputs)) overlay.rebuild(cachedData, queue.getPending());
    overlayInputs = inputs;
    scopeStatus = replaceEqualDeep(scopeStatus, scope.getStatus());
    const { isFailing, ...syncStatus } = syncLoop.getStatus();
    const state = {
      ...syncStatus,
      grant,
      scopeStatus,
      data: overlay.getData(),
      pendingActions: queue.getPending(),
      settledActions: queue.getSettled(),
      ...queue.getQuarantineStatus(),
    };
    options.onChange(state, isFailing || scope.connection.isUnreachable());
  }

  async function purgeHistory(): Promise<void> {
    const context = getActionContext();
    if (!context) return;
    const { grant, now } = context;
    await queue.purgeHistory(({ subject }) => getActiveScope(grant, subject, now) !== undefined);
    publish();
  }

  /** The records are durable before their actions leave the queue, so a kill hides no scan. */
  async function commitReply({ results, records }: SyncReply): Promise<void> {
    if (results.length === 0) return;
    scope.applyReplyRecords(records);
    await cache.commit();
    const resultsById = new Map(results.map((result) => [result.id, result]));
    const settled = queue.getPending().flatMap((action) => {
      const result = resultsById.get(action.id);
      return result ? [toSettledAction(action, result, records)] : [];
    });
    await cache.runWithEviction(() => queue.settle(settled));
  }

  async function enqueue(buildInputs: BuildInputs): Promise<EnqueueResult> {
    const context = getActionContext();
    if (!context || signal.aborted) return { status: 'refused', errorCode: 'not_authorized' };
    const data = overlay.getData();
    const prepared = prepareActions(buildInputs(data), data, context, services.generateId);
    if ('errorCode' in prepared) return { status: 'refused', ...prepared };
    const { actions } = prepared;
    if (actions.length === 0) return { status: 'queued', actions };

    const pending = actions.map((action) => ({
      ...action,
      attempts: 0,
      subject: describeSubject(action, data),
    }));
    try {
      await cache.runWithEviction(() => queue.append(pending));
    } catch {
      return { status: 'refused', errorCode: 'storage_failed' };
    }
    overlay.extend(actions);
    publish();
    syncLoop.scheduleUpload(actions);
    return { status: 'queued', actions };
  }

  const runEnqueueSerially = createSerialExecutor();
  const commands = {
    enqueueActions: (buildInputs: BuildInputs) => runEnqueueSerially(() => enqueue(buildInputs)),
    sendPendingActions: syncLoop.run,
    dismissSettledAction: (actionId: string) => queue.dismissSettled(actionId).then(publish),
    dismissQuarantine: () => queue.dismissQuarantine().then(publish),
    refreshScope: scope.connection.refresh,
    loadSite: scope.loadSite,
    setConnected(isConnected: boolean) {
      if (isConnected) syncLoop.handleReconnect();
      scope.connection.setConnected(isConnected);
    },
    setForeground(isForeground: boolean) {
      syncLoop.handleLifecycleChange(isForeground);
      if (isForeground) scope.connection.reconnectIfStale();
    },
  };

  return {
    /** Restores the rest of the cache. No command is available against a half-restored one. */
    async start() {
      publish();
      await cache.restoreSites();
      scope.connection.start();
      void syncLoop.run();
      return commands;
    },
  };
}
