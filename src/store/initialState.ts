import { createScopeData } from '../../domain/scopeData';
import type { AppState } from './types';

/** The part of the state that belongs to the signed-in user. Sign-out resets it. */
export type UserState = Omit<AppState, 'session' | 'locale' | 'codeRequest' | 'isOffline'>;

export const EMPTY_USER_STATE: UserState = {
  grant: null,
  data: createScopeData(),
  scopeStatus: {
    hasOwnAssignments: false,
    loadedSiteIds: [],
    isReadyOffline: false,
    updatedAt: null,
    hasError: false,
    malformedDocumentCount: 0,
  },
  pendingActions: [],
  settledActions: [],
  quarantinedCount: 0,
  hasUnseenQuarantine: false,
  clockSkewMs: null,
};

export const INITIAL_STATE: AppState = {
  ...EMPTY_USER_STATE,
  session: { status: 'loading' },
  locale: null,
  codeRequest: null,
  isOffline: false,
};
