import { useState } from 'react';
import { getServiceErrorCode } from '../../domain/serviceError';
import { useAppState, useAppStore, useStaffUser } from './useAppStore';
import { useCommand } from './useCommand';
import { useLocale } from './useLocale';

/** Saves a password. When Firebase demands a recent login, it sends a code and waits for `resume`. */
export function usePasswordChange() {
  const store = useAppStore();
  const locale = useLocale();
  const { cpf, email } = useStaffUser();
  const codeRequest = useAppState((state) => state.codeRequest);
  const [deferredPassword, setDeferredPassword] = useState<string>();

  const change = useCommand(async (password: string) => {
    try {
      await store.changePassword(password);
      return 'saved';
    } catch (error) {
      if (getServiceErrorCode(error) !== 'recent_login_required') throw error;
      await store.requestAccessCode({ cpf, email, locale });
      setDeferredPassword(password);
      return 'deferred';
    }
  });

  return {
    savePassword: change.run,
    isPending: change.isPending,
    isSaved: change.result === 'saved',
    errorCode: change.errorCode,
    verification:
      deferredPassword !== undefined && codeRequest
        ? { request: codeRequest, resume: () => change.run(deferredPassword) }
        : undefined,
  };
}
