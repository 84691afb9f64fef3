/** The `demo-` prefix makes the Firebase CLI and SDKs refuse to contact real services. */
export const DEMO_PROJECT_ID = 'demo-sineta';

export const DEMO_FIREBASE_OPTIONS = {
  projectId: DEMO_PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
};

export const LOOPBACK_HOST = '127.0.0.1';

/** The ports of `npm run dev`. Test stacks take free ports instead. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  app: 8081,
};

export type EmulatorAddress = {
  host: string;
  ports: Record<'auth' | 'firestore' | 'functions', number>;
};
