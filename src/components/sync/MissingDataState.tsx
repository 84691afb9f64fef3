import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppStore';
import { useRefresh } from '../../hooks/useRefresh';
import { RefreshCwIcon, TriangleAlertIcon, WifiOffIcon } from '../../theme/icons';
import { Button } from '../ui/Button';
import { EmptyState, LoadingState } from '../ui/EmptyState';

/** Stands in for data that has never reached this phone, so that it does not read as "none". */
export function MissingDataState() {
  const { t } = useTranslation();
  const isOffline = useAppState((state) => state.isOffline);
  const hasError = useAppState((state) => state.scopeStatus.hasError);
  const { refreshing, onRefresh } = useRefresh();
  if (!isOffline && !hasError) return <LoadingState />;

  const cause = isOffline ? 'offline' : 'error';
  return (
    <EmptyState
      icon={isOffline ? WifiOffIcon : TriangleAlertIcon}
      tone="warning"
      title={t(`sync.missingData.${cause}.title`)}
      message={t(`sync.missingData.${cause}.message`)}
    >
      <Button
        variant="secondary"
        icon={RefreshCwIcon}
        label={t('common.retry')}
        loading={refreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  );
}
