import type { CallableName, CallableRequest, CallableResponse } from '../../domain/callables';
import type { Clock } from '../../domain/clock';
import type { DatabaseQuery, QueryBuilders } from './queries';

export type Unsubscribe = () => void;

export type SecureStorage = {
  /** Resolves with null for a missing key, and rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** AES-256-GCM. A key is base64; ciphertext is the base64 of the IV, the data and the tag. */
export type Cipher = {
  generateKey(): Promise<string>;
  importKey(key: string): Promise<{
    encrypt(plaintext: Uint8Array): Promise<string>;
    decrypt(ciphertext: string): Promise<Uint8Array>;
  }>;
};

/** JSON values under one namespace and one encryption key. */
export type EncryptedStorage = {
  /** Resolves with the keys that start with `prefix`, in ascending order. */
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves with undefined for a missing or corrupt entry, and rejects on an I/O error. */
  read(key: string): Promise<unknown>;
  write(key: string, value: unknown): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  /** Waits for running writes and removals, and rejects all later ones. */
  close(): Promise<void>;
  /** Closes the storage and removes the entries whose keys start with `prefix`. */
  closeAndRemove(prefix: string): Promise<void>;
  /** Closes the storage and removes every entry and the encryption key. */
  destroy(): Promise<void>;
};

/** Methods reject with `ServiceError`. The sign-in methods resolve with the user's `authId`. */
export type AuthService = {
  /** The first event can take a minute on a network that does not answer. */
  subscribe(listener: (authId: string | null) => void): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<string>;
  signInWithToken(customToken: string): Promise<string>;
  updatePassword(password: string): Promise<void>;
  /** Erases the stored tokens without waiting for the network. */
  signOut(): Promise<void>;
};

export type RawDocument = { id: string; [field: string]: unknown };

export type QueryObserver = {
  /** The complete, server-confirmed result. Unchanged documents keep their identity. */
  onResult(documents: readonly RawDocument[]): void;
  /** The listener is not in sync with the server. It resumes with `onResult`. */
  onStale(): void;
  /** The listener has ended. */
  onError(error: unknown): void;
};

export type Database = {
  subscribe(query: DatabaseQuery, observer: QueryObserver): Unsubscribe;
  /** Skips the SDK's backoff. Every open listener delivers its result, and is billed, again. */
  reconnect(): Promise<void>;
};

/** Resolves with the parsed response, or rejects with `ServiceError`. It has no deadline. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

export type AppLifecycle = {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type NetworkStatus = {
  /** Calls `listener` with the current state soon after subscription, and on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type SystemSettings = {
  /** Opens this app's page in the operating system's settings. */
  open(): Promise<void>;
};

export type PushMessage = { type: string };

export type PushService = {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
};

export type MediaStore = {
  put(key: string, content: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array | null>;
};

/** Every outside dependency of the app. An entry point builds these and passes them to `App`. */
export type Services = {
  auth: AuthService;
  database: Database;
  queries: QueryBuilders;
  callFunction: CallFunction;
  /** Loads the namespace's key, or creates a missing one. Rejects if the key cannot be read. */
  openStorage(namespace: string): Promise<EncryptedStorage>;
  appLifecycle: AppLifecycle;
  networkStatus: NetworkStatus;
  clock: Clock;
  systemSettings: SystemSettings;
  generateId(): string;
  pushService?: PushService;
  mediaStore?: MediaStore;
};
