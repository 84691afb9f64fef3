import { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit/function/noop';
import { createStore } from 'zustand/vanilla';
import type { Services, Unsubscribe } from '../lib/services';
import { runWithDeadline } from './concurrency';
import { INITIAL_STATE } from './initialState';
import { createAuthCommands } from './session/authCommands';
import { createDeviceStorage } from './session/deviceStorage';
import { createSessionManager } from './session/sessionManager';
import type { AppStore } from './types';

export function createAppStore(services: Services): AppStore {
  const state = createStore(() => INITIAL_STATE);
  // Network status is only a hint, so React Query must never pause a request because of it.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  const deviceStorage = createDeviceStorage(services);
  const sessions = createSessionManager({ services, state, queryClient, deviceStorage });
  const { getCommands } = sessions;
  let unsubscribeFromNetwork: Unsubscribe | undefined;

  return {
    state,
    queryClient,
    ...createAuthCommands({ services, state, deviceStorage, sessions }),
    signOut: sessions.signOut,

    async start() {
      unsubscribeFromNetwork ??= services.networkStatus.subscribe(sessions.setConnected);
      await sessions.restore();
      await getCommands();
    },

    stop() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = undefined;
      void sessions.close();
    },

    async setLocale(locale) {
      state.setState({ locale });
      // If storage fails, the choice lasts until the app restarts.
      await deviceStorage.write('locale', locale).catch(noop);
    },

    async enqueueActions(buildInputs) {
      const commands = await getCommands();
      if (!commands) return { status: 'refused', errorCode: 'not_authorized' };
      try {
        return await commands.enqueueActions(buildInputs);
      } catch (error) {
        console.error('buildInputs or the validation of its actions threw', error);
        return { status: 'refused', errorCode: 'invalid_action' };
      }
    },

    sendPendingActions: async () => (await getCommands())?.sendPendingActions(),
    dismissSettledAction: async (actionId) => (await getCommands())?.dismissSettledAction(actionId),
    dismissQuarantine: async () => (await getCommands())?.dismissQuarantine(),
    refreshScope: async () => (await getCommands())?.refreshScope(),
    loadSite: (siteId) => void getCommands().then((commands) => commands?.loadSite(siteId)),

    async sendComplaint(complaint) {
      const reply = await runWithDeadline(() => services.callFunction('sendComplaint', complaint));
      return reply.reference;
    },
  };
}
