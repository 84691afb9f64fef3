import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../../../domain/schedule';
import { WORK_KINDS } from '../../../domain/workScan';
import { useWorkEntries } from '../../hooks/useStaffRecords';
import { WORK_KIND_ICONS, WorkEntryRow } from '../team/WorkEntryRow';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/Section';

type Props = { item: ScheduleItem };

export function OwnWorkSection({ item: { assignment, site } }: Props) {
  const { t } = useTranslation();
  const work = useWorkEntries(assignment);
  return (
    <ListSection title={t('assignments.workLog')}>
      {WORK_KINDS.map((kind) =>
        work[kind] ? (
          <WorkEntryRow key={kind} entry={work[kind]} site={site} isEffective />
        ) : (
          <ListRow
            key={kind}
            icon={WORK_KIND_ICONS[kind]}
            tone="neutral"
            overline={t(`team.kinds.${kind}`)}
            title={t('assignments.notRecorded')}
          />
        ),
      )}
    </ListSection>
  );
}
