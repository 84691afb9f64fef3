import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { LogOutIcon } from '../../theme/icons';
import { ConfirmDialog } from '../layout/ConfirmDialog';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useCommand(useAppStore().signOut);
  const pendingCount = useAppState((state) => state.pendingActions.length);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ErrorNotice errorCode={signOut.errorCode} />
      <Button
        variant="danger"
        icon={LogOutIcon}
        label={t('profile.signOut.button')}
        loading={signOut.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('profile.signOut.title', { count: pendingCount })}
          message={t(
            pendingCount > 0 ? 'profile.signOut.unsentMessage' : 'profile.signOut.message',
          )}
          confirmLabel={t(pendingCount > 0 ? 'profile.signOut.discard' : 'profile.signOut.button')}
          cancelLabel={t('profile.signOut.cancel')}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
