import { createServices, type ServiceOptions } from '../src/lib/createServices';
import { connectEmulators } from './connectEmulators';
import { DEMO_FIREBASE_OPTIONS, type EmulatorAddress } from './constants';
import { createFakeMediaStore } from './fakes/fakeMediaStore';
import { createFakePushService } from './fakes/fakePushService';

/** The production services, connected to the emulators, with fakes for push and media. */
export function createDevServices(
  address: EmulatorAddress,
  storageOptions: Pick<ServiceOptions, 'secureStorage' | 'createAuthPersistence'>,
) {
  return {
    ...createServices({
      firebaseOptions: DEMO_FIREBASE_OPTIONS,
      ...storageOptions,
      onFirebaseInitialized: (clients) => connectEmulators(clients, address),
    }),
    pushService: createFakePushService(),
    mediaStore: createFakeMediaStore(),
  };
}
