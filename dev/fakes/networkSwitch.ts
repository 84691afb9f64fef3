import { createStore } from 'zustand/vanilla';
import type { NetworkStatus } from '../../src/lib/services';

export type NetworkSwitch = ReturnType<typeof createNetworkSwitch>;

/** Airplane mode: while `isCut`, `fetch` fails, open responses end, and the status is offline. */
export function createNetworkSwitch(realFetch: typeof fetch, realStatus: NetworkStatus) {
  const state = createStore(() => ({ isCut: false }));
  let openRequests = new AbortController();

  const switchedFetch: typeof fetch = async (input, init) => {
    const callerSignal = init?.signal ?? (input instanceof Request ? input.signal : null);
    const signals = callerSignal ? [callerSignal, openRequests.signal] : [openRequests.signal];
    return realFetch(input, { ...init, signal: AbortSignal.any(signals) });
  };

  const networkStatus: NetworkStatus = {
    subscribe(listener) {
      let isConnected = true;
      const notifyListener = () => listener(isConnected && !state.getState().isCut);
      const unsubscribeFromSwitch = state.subscribe(notifyListener);
      const unsubscribeFromDevice = realStatus.subscribe((isDeviceConnected) => {
        isConnected = isDeviceConnected;
        notifyListener();
      });
      return () => {
        unsubscribeFromSwitch();
        unsubscribeFromDevice();
      };
    },
  };

  function setCut(isCut: boolean): void {
    if (isCut === state.getState().isCut) return;
    if (isCut) openRequests.abort(new TypeError('Failed to fetch'));
    else openRequests = new AbortController();
    state.setState({ isCut });
  }

  return { state, setCut, fetch: switchedFetch, networkStatus };
}
