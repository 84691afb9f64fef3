import { useState } from 'react';
import type { ComplaintInput } from '../../domain/callables';
import { useAppStore, useServices } from './useAppStore';
import { useCommand } from './useCommand';

/**
 * Sends a complaint. A retry of the same content reuses its request id, so a lost reply causes no
 * duplicate. Edited content gets a new id, so the server does not discard the edit as a replay.
 */
export function useComplaint() {
  const store = useAppStore();
  const { generateId } = useServices();
  const [requestIds] = useState(() => new Map<string, string>());
  return useCommand((complaint: ComplaintInput) => {
    const content = JSON.stringify(complaint);
    const requestId = requestIds.get(content) ?? generateId();
    requestIds.set(content, requestId);
    return store.sendComplaint({ ...complaint, requestId });
  });
}
