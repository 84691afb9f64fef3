import { useTranslation } from 'react-i18next';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Reports queue entries that could not be read. Dismissing it removes only the status banner. */
export function QuarantineNotice() {
  const { t } = useTranslation();
  const count = useAppState((state) => state.quarantinedCount);
  const isUnseen = useAppState((state) => state.hasUnseenQuarantine);
  const dismissal = useCommand(useAppStore().dismissQuarantine);
  if (count === 0) return null;
  return (
    <>
      <Notice tone="error" message={t('sync.quarantined', { count })} />
      {isUnseen && (
        <Button compact variant="tinted" label={t('sync.dismiss')} onPress={dismissal.run} />
      )}
    </>
  );
}
