import { useEffect, useState } from 'react';
import { SHIFTS, type Role } from '../../domain/fields';
import { hasActiveRole } from '../../domain/permissions';
import { findCurrentItem } from '../../domain/schedule';
import { useAppState, useAppStore } from './useAppStore';
import { useNow } from './useClock';
import { useSchedule } from './useSchedule';

export type SiteSelection = ReturnType<typeof useSiteSelection>;

/** Returns the site only when the user's whole scope there is loaded. */
export function useLoadedSite(siteId: string | undefined) {
  return useAppState(({ data, scopeStatus }) =>
    siteId && scopeStatus.loadedSiteIds.includes(siteId) ? data.sites.get(siteId) : undefined,
  );
}

/** Chooses among the sites where the user holds one of `roles`, starting at the current one. */
export function useSiteSelection(roles: readonly Role[]) {
  const store = useAppStore();
  const now = useNow();
  const grant = useAppState((state) => state.grant);
  const [chosenSiteId, selectSite] = useState<string>();

  const items = useSchedule().items.filter(
    ({ assignment }) => grant && hasActiveRole(grant, assignment, roles, now),
  );
  const chosenItems = items.filter(({ site }) => site.id === chosenSiteId);
  const current = findCurrentItem(chosenItems.length > 0 ? chosenItems : items, now);
  const siteId = current?.site.id;

  useEffect(() => {
    if (siteId) store.loadSite(siteId);
  }, [store, siteId]);

  return {
    /** The user's own assignment at the selected site for the shift under way. */
    current,
    /** One item per site. */
    options: [...new Map(items.map((item) => [item.site.id, item])).values()],
    shifts: SHIFTS.filter((shift) =>
      items.some(({ site, assignment }) => site.id === siteId && assignment.shift === shift),
    ),
    loadedSite: useLoadedSite(siteId),
    selectSite,
  };
}
