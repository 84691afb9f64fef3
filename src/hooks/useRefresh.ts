import { useAppStore } from './useAppStore';
import { useCommand } from './useCommand';

/** Props for pull-to-refresh. */
export function useRefresh() {
  const { run, isPending } = useCommand(useAppStore().refreshScope);
  return { refreshing: isPending, onRefresh: () => run() };
}
