import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createServices } from './src/lib/createServices';
import { expoSecureStorage } from './src/lib/secureStorage';

const services = createServices({
  // app.config.ts fails the build when one of these settings is missing.
  firebaseOptions: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  secureStorage: expoSecureStorage,
});

registerRootComponent(() => createElement(App, { services }));
