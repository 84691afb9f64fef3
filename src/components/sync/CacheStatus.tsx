import { useTranslation } from 'react-i18next';
import type { Site } from '../../../domain/documents';
import { useAppState } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useClock';
import { formatDayAndTime } from '../../i18n/format';
import { ClockIcon, CloudCheckIcon, CloudDownloadIcon } from '../../theme/icons';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';

type Props = { site: Site };

function useUpdateTime(site: Site): string | null {
  const { t } = useTranslation();
  const now = useNow();
  const updatedAt = useAppState((state) => state.scopeStatus.updatedAt);
  return updatedAt && formatDayAndTime(t, updatedAt, now, site);
}

export function OfflineReadiness({ site }: Props) {
  const { t } = useTranslation();
  const isReady = useAppState((state) => state.scopeStatus.isReadyOffline);
  const isOffline = useAppState((state) => state.isOffline);
  const when = useUpdateTime(site);
  if (!isReady) {
    const label = t(isOffline ? 'sync.incompleteData' : 'sync.downloading');
    return <StatusTag tone="warning" icon={CloudDownloadIcon} label={label} />;
  }
  return (
    <Column gap="xs">
      <StatusTag tone="success" icon={CloudCheckIcon} label={t('sync.readyOffline')} />
      {when !== null && (
        <Text variant="small" color="neutral" centered>
          {t('sync.updated', { when })}
        </Text>
      )}
    </Column>
  );
}

/** Warns that a list of other people's records may be out of date or incomplete. */
export function StaleDataNotice({ site }: Props) {
  const { t } = useTranslation();
  const isStale = useAppState((state) => state.isOffline || state.scopeStatus.hasError);
  const when = useUpdateTime(site);
  return (
    <>
      {isStale && when !== null && (
        <Notice tone="warning" icon={ClockIcon} message={t('sync.staleData', { when })} />
      )}
      <MalformedDataNotice />
    </>
  );
}

export function MalformedDataNotice() {
  const { t } = useTranslation();
  const count = useAppState((state) => state.scopeStatus.malformedDocumentCount);
  return count > 0 ? <Notice tone="warning" message={t('sync.malformedData', { count })} /> : null;
}
