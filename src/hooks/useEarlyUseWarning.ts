import { useState } from 'react';
import { getInstant } from '../../domain/clock';
import type { Site } from '../../domain/documents';
import { getSiteDate } from '../../domain/siteTime';
import { useAppStore, useServices } from './useAppStore';

/**
 * Returns a warning, until it is confirmed, on a recording screen that was opened before the
 * event's day. The earliest record is the effective one, so a trial would displace the real record.
 */
export function useEarlyUseWarning(site: Site) {
  const store = useAppStore();
  const { clock } = useServices();
  const [eventDate, setEventDate] = useState(() => {
    const event = store.state.getState().data.events.get(site.eventId);
    const today = getSiteDate(getInstant(clock), site.utcOffsetMinutes);
    return event && today < event.date ? event.date : null;
  });
  return eventDate === null ? null : { eventDate, onConfirm: () => setEventDate(null) };
}
