import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { StaffUser } from '../../domain/documents';
import type { Services } from '../lib/services';
import type { AppState, AppStore } from '../store/types';

export const AppContext = createContext<{ services: Services; store: AppStore } | null>(null);

/** Provided above the signed-in navigator, so that screens never observe a missing user. */
export const StaffUserContext = createContext<StaffUser | null>(null);

function useAppContext() {
  const context = useContext(AppContext);
  if (!context) throw new Error('AppContext has no provider');
  return context;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useAppStore(): AppStore {
  return useAppContext().store;
}

/** A covered screen catches up when it regains focus, so a scan renders only the reader. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  const { state } = useAppStore();
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        state.subscribe(() => navigation?.isFocused() !== false && listener()),
        navigation?.addListener('focus', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(state.getState()));
}

export function useStaffUser(): StaffUser {
  const staffUser = useContext(StaffUserContext);
  if (!staffUser) throw new Error('StaffUserContext has no provider');
  return staffUser;
}
