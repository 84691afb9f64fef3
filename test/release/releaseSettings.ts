/** Placeholders: the release tests build the app and never run it. */
export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-test-api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-test-project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'release-test-app-id',
};
