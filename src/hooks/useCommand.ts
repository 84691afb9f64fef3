import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { getServiceErrorCode } from '../../domain/serviceError';
import type { AppStore } from '../store/types';
import { useAppStore } from './useAppStore';

/** Runs `execute` with progress and error state. Calls made while one is running are ignored. */
export function useCommand<Result, Input = void>(execute: (input: Input) => Promise<Result>) {
  // A ref, because the second tap of a double tap can arrive before `isPending` renders.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: (input: Input) => execute(input),
    networkMode: 'always',
    // Inputs include passwords, which must not stay in the mutation cache.
    gcTime: 0,
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(input: Input) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(input);
  }

  return {
    run,
    reset: mutation.reset,
    result: mutation.data,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    errorCode: mutation.isError ? getServiceErrorCode(mutation.error) : undefined,
  };
}

/** Queues actions from a button or form, and reports a refusal as `errorCode`. */
export function useEnqueueCommand(onQueued?: () => void) {
  const store = useAppStore();
  const { run, result, isPending } = useCommand(
    async (buildInputs: Parameters<AppStore['enqueueActions']>[0]) => {
      const enqueueResult = await store.enqueueActions(buildInputs);
      if (enqueueResult.status === 'queued') onQueued?.();
      return enqueueResult;
    },
  );
  return {
    run,
    isPending,
    isQueued: result?.status === 'queued',
    errorCode: result?.status === 'refused' ? result.errorCode : undefined,
  };
}
