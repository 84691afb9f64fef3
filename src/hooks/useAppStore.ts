import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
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

export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore().state, selector);
}

export function useStaffUser(): StaffUser {
  const staffUser = useContext(StaffUserContext);
  if (!staffUser) throw new Error('StaffUserContext has no provider');
  return staffUser;
}
