import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppStore';
import { CalendarXIcon } from '../../theme/icons';
import { MissingDataState } from '../sync/MissingDataState';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

type Props = { title: string };

/** Replaces a screen whose assignment or room is not loaded yet, or has left the user's scope. */
export function UnavailableScreen({ title }: Props) {
  const { t } = useTranslation();
  const isScopeComplete = useAppState((state) => state.scopeStatus.isReadyOffline);
  return (
    <Screen title={title}>
      {isScopeComplete ? (
        <EmptyState
          icon={CalendarXIcon}
          title={t('common.unavailable.title')}
          message={t('common.unavailable.message')}
        />
      ) : (
        <MissingDataState />
      )}
    </Screen>
  );
}
