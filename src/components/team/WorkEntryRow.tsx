import { useTranslation } from 'react-i18next';
import type { Site } from '../../../domain/documents';
import type { WorkEntry } from '../../../domain/records';
import { WORK_REVERT_REASONS } from '../../../domain/workScan';
import { formatWorkEntry } from '../../i18n/format';
import { InfoIcon, LogInIcon, LogOutIcon, Undo2Icon } from '../../theme/icons';
import { UploadStatusTag } from '../sync/UploadStatusTag';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { WorkFlags } from './WorkFlags';

export const WORK_KIND_ICONS = { start: LogInIcon, end: LogOutIcon };

function RevertTag({ revert }: { revert: NonNullable<WorkEntry['revert']> }) {
  const { t } = useTranslation();
  const knownReason = WORK_REVERT_REASONS.find((reason) => reason === revert.reason);
  const reason = knownReason ? t(`team.undo.reasons.${knownReason}`) : revert.reason;
  return (
    <StatusTag icon={Undo2Icon} label={t('team.undo.done', { name: revert.authorName, reason })} />
  );
}

type Props = { entry: WorkEntry; site: Site; isEffective: boolean; onUndo?: () => void };

export function WorkEntryRow({ entry, site, isEffective, onUndo }: Props) {
  const { t } = useTranslation();
  const title = formatWorkEntry(t, entry, site);
  return (
    <ListRow
      icon={WORK_KIND_ICONS[entry.kind]}
      tone={isEffective ? 'success' : 'neutral'}
      title={title}
    >
      <Text variant="caption" color="neutral">
        {t('team.recordedBy', { name: entry.authorName })}
      </Text>
      {entry.revert ? (
        <RevertTag revert={entry.revert} />
      ) : (
        <>
          <UploadStatusTag isPending={entry.receivedAt === null} />
          <WorkFlags entries={[entry]} site={site} />
          {!isEffective && <StatusTag icon={InfoIcon} label={t('team.notEffective')} />}
          {onUndo && (
            <Button
              compact
              variant="tinted"
              icon={Undo2Icon}
              label={t('team.undo.button')}
              accessibilityLabel={`${t('team.undo.button')}: ${title}`}
              onPress={onUndo}
            />
          )}
        </>
      )}
    </ListRow>
  );
}
