import type { StaffMember } from '../../dev/data/generateSite';
import { TEST_PASSWORD } from '../../dev/data/people';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import type { CallableName } from '../../domain/callables';
import { ServiceError } from '../../domain/serviceError';
import { queryBuilders, type DatabaseQuery } from '../../src/lib/queries';
import type { AuthService, CallFunction } from '../../src/lib/services';
import { createAppStore } from '../../src/store/createAppStore';
import { CALL_FAULTS, type CallFault } from './callFaults';
import { createEmitter } from './emitter';
import type { FakeBackend } from './fakeBackend';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeStorage } from './fakeStorage';

/** An `unresponsive` network reports a connection and answers nothing. */
type NetworkMode = 'online' | 'offline' | 'unresponsive';

/** The state that outlives a process. Tests change it to inject faults. */
function createDevice() {
  return {
    storage: createFakeStorage(),
    authId: null as string | null,
    isConnected: true,
    isReachable: true,
    clockOffsetMs: 0,
    idCount: 0,
    isQueryDelayed: (_query: DatabaseQuery) => false,
    isQueryDenied: (_query: DatabaseQuery) => false,
    /** Each call that reaches the network consumes one. */
    callFaults: [] as CallFault[],
    /** Replies of the callables other than `syncActions`. */
    callHandlers: {} as Partial<Record<CallableName, (request: unknown) => unknown>>,
    calls: [] as { name: CallableName; request: unknown }[],
  };
}

function createProcess(backend: FakeBackend, device: ReturnType<typeof createDevice>, id: string) {
  const controller = new AbortController();
  const events = {
    auth: createEmitter<string | null>(),
    network: createEmitter<boolean>(),
    lifecycle: createEmitter<boolean>(),
  };
  const findStaffUser = (field: 'authId' | 'email', value: string | null) =>
    [...backend.getData().staffUsers.values()].find((staffUser) => staffUser[field] === value);

  function setAuthId(authId: string | null) {
    if (controller.signal.aborted) return;
    device.authId = authId;
    events.auth.emit(authId);
  }

  async function signIn(authId: string | undefined) {
    if (!device.isReachable) throw new ServiceError('offline');
    if (!authId) throw new ServiceError('invalid_credentials');
    setAuthId(authId);
    return authId;
  }

  const auth: AuthService = {
    subscribe(listener) {
      // Firebase Auth tries to reload a stored user before its first event.
      const delayMs = device.authId && !device.isReachable ? 60_000 : 0;
      setTimeout(() => events.auth.emit(device.authId), delayMs);
      return events.auth.subscribe(listener);
    },
    signInWithPassword: (email) => signIn(findStaffUser('email', email)?.authId),
    signInWithToken: signIn,
    updatePassword: async () => {},
    signOut: async () => setAuthId(null),
  };

  async function callFunction(name: CallableName, request: unknown) {
    if (controller.signal.aborted) return new Promise(() => {});
    device.calls.push({ name, request });
    if (!device.isReachable) {
      return device.isConnected ? new Promise(() => {}) : CALL_FAULTS.lostRequest();
    }
    const caller = findStaffUser('authId', device.authId);
    const handler = device.callHandlers[name] ?? (() => backend.syncActions(caller, request));
    const fault = device.callFaults.shift();
    return fault ? CALL_FAULTS[fault](() => handler(request)) : handler(request);
  }

  const services = {
    auth,
    callFunction: callFunction as CallFunction,
    database: createFakeDatabase(backend, device, controller.signal),
    queries: queryBuilders,
    openStorage: device.storage.connect(controller.signal).openStorage,
    appLifecycle: events.lifecycle,
    networkStatus: {
      subscribe(listener: (isConnected: boolean) => void) {
        listener(device.isConnected);
        return events.network.subscribe(listener);
      },
    },
    clock: { now: () => Date.now() + device.clockOffsetMs },
    systemSettings: { open: async () => {} },
    generateId: () => `${id}-${String(++device.idCount).padStart(6, '0')}`,
    pushService: createFakePushService(),
  };
  return { controller, events, services, setAuthId, store: createAppStore(services) };
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** The real store on a simulated phone. Its action ids start with `id` and ascend. */
export function createFakePhone(backend: FakeBackend, id: string) {
  const device = createDevice();
  let process = createProcess(backend, device, id);

  /** From this instant, nothing that the process does reaches storage or the network. */
  function kill() {
    process.controller.abort();
    process.store.stop();
  }

  return {
    device,
    kill,
    get store() {
      return process.store;
    },
    get services() {
      return process.services;
    },
    get state() {
      return process.store.state.getState();
    },
    get isKilled() {
      return process.controller.signal.aborted;
    },

    restart() {
      kill();
      process = createProcess(backend, device, id);
      return process.store.start();
    },

    signIn: ({ email }: StaffMember) =>
      process.store.signInWithPassword({ email, password: TEST_PASSWORD }),
    revokeToken: () => process.setAuthId(null),
    setForeground: (isForeground: boolean) => process.events.lifecycle.emit(isForeground),

    setNetwork(mode: NetworkMode) {
      device.isReachable = mode === 'online';
      device.isConnected = mode !== 'offline';
      if (!device.isReachable) process.services.database.closeStream();
      process.events.network.emit(device.isConnected);
    },
  };
}
