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

  // Fixed per site, so that the clock never changes the shift between two records.
  const [initialItem, setInitialItem] = useState(current);
  if (initialItem?.site.id !== siteId) setInitialItem(current);
  const shifts = SHIFTS.filter((shift) =>
    items.some(({ site, assignment }) => site.id === siteId && assignment.shift === shift),
  );

  useEffect(() => {
    if (siteId) store.loadSite(siteId);
  }, [store, siteId]);

  return {
    /** One of the user's own assignments at the selected site. */
    current,
    /** One item per site. */
    options: [...new Map(items.map((item) => [item.site.id, item])).values()],
    shifts,
    defaultShift:
      shifts.find((shift) => shift === initialItem?.assignment.shift) ?? shifts[0] ?? 'morning',
    loadedSite: useLoadedSite(siteId),
    selectSite,
  };
}
