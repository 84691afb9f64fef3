import { useTranslation } from 'react-i18next';
import type { Site } from '../../../domain/documents';
import { hasUnreliableTime, isSelfRecorded } from '../../../domain/entries';
import type { WorkEntry } from '../../../domain/records';
import { useAppState } from '../../hooks/useAppStore';
import { ClockIcon, UserCheckIcon } from '../../theme/icons';
import { StatusTag } from '../ui/StatusTag';

type Props = { entries: readonly WorkEntry[]; site: Site };

/** Marks entries that payroll may want to review. */
export function WorkFlags({ entries, site }: Props) {
  const { t } = useTranslation();
  const event = useAppState((state) => state.data.events.get(site.eventId));
  return (
    <>
      {entries.some(isSelfRecorded) && (
        <StatusTag icon={UserCheckIcon} label={t('team.selfRecorded')} />
      )}
      {event && entries.some((entry) => hasUnreliableTime(entry, event, site)) && (
        <StatusTag tone="warning" icon={ClockIcon} label={t('team.unreliableTime')} />
      )}
    </>
  );
}
