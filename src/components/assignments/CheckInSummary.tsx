import { useTranslation } from 'react-i18next';
import type { Site } from '../../../domain/documents';
import type { CheckInEntry } from '../../../domain/records';
import { formatSiteTime } from '../../../domain/siteTime';
import { SavedRecordCard } from '../sync/SavedRecordCard';

type Props = { entry: CheckInEntry; site: Site };

export function CheckInSummary({ entry, site }: Props) {
  const { t } = useTranslation();
  return (
    <SavedRecordCard
      title={t('assignments.checkedInAt', {
        time: formatSiteTime(entry.at, site.utcOffsetMinutes),
      })}
      detail={t(`assignments.checkInSource.${entry.source}`, { name: entry.authorName })}
      isPending={entry.receivedAt === null}
    />
  );
}
