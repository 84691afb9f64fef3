import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkStatus } from './services';

export function createNetworkStatus(): NetworkStatus {
  // The reachability probe would contact a Google host.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
