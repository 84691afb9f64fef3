import type { ConfigContext } from 'expo/config';
import packageJson from './package.json';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

function checkSettings(environment: NodeJS.ProcessEnv): void {
  const missingSettings = REQUIRED_SETTINGS.filter((name) => !environment[name]?.trim());
  if (missingSettings.length > 0) {
    throw new Error(
      `Missing Firebase settings: ${missingSettings.join(', ')}. ` +
        'Copy .env.example to .env and fill it in. `npm run dev` needs no settings.',
    );
  }
}

/** Completes app.json, and stops a build that would ship without a backend. */
export default function buildAppConfig({ config }: ConfigContext): ConfigContext['config'] {
  checkSettings(process.env);
  return { ...config, version: packageJson.version };
}
