import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppStore';
import { CloudUploadIcon } from '../../theme/icons';
import { Notice } from '../ui/Notice';

/** The queue uploads only while the app is open, so the user has to come back to it. */
export function PendingUploadsNotice() {
  const { t } = useTranslation();
  const isWaiting = useAppState((state) => state.isOffline && state.pendingActions.length > 0);
  if (!isWaiting) return null;
  return <Notice tone="warning" icon={CloudUploadIcon} message={t('sync.reopenWithSignal')} />;
}
