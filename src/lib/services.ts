export type Unsubscribe = () => void;

export type SecureStorage = {
  /** Resolves with null for a missing key, and rejects when the store cannot be read. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type NetworkStatus = {
  /** Calls `listener` with the current state soon after subscription, and on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type Clock = {
  /** Device time in epoch milliseconds. */
  now(): number;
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
  secureStorage: SecureStorage;
  networkStatus: NetworkStatus;
  clock: Clock;
  systemSettings: SystemSettings;
  generateId(): string;
  pushService?: PushService;
  mediaStore?: MediaStore;
};
