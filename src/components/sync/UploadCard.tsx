import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import { useCommand } from '../../hooks/useCommand';
import { formatAuthorship, formatDayAndTime, formatRoomLabel, joinParts } from '../../i18n/format';
import type { PendingAction, SettledAction } from '../../store/types';
import { CircleAlertIcon } from '../../theme/icons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Column } from '../ui/Stack';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { UploadStatusTag } from './UploadStatusTag';

function UploadResult({ action }: { action: SettledAction }) {
  const { t } = useTranslation();
  const dismissal = useCommand(useAppStore().dismissSettledAction);
  return (
    <>
      {action.status === 'rejected' || action.requiresAttention ? (
        <StatusTag tone="error" icon={CircleAlertIcon} label={t('sync.rejected')} />
      ) : (
        <UploadStatusTag isPending={false} />
      )}
      {action.errorCode && <Text variant="caption">{t(`errors.${action.errorCode}`)}</Text>}
      {action.effective && (
        <Text variant="captionStrong">{formatAuthorship(t, action.effective, action.subject)}</Text>
      )}
      <ErrorNotice errorCode={dismissal.errorCode} />
      {action.requiresAttention && (
        <Button
          compact
          variant="tinted"
          label={t('sync.dismiss')}
          onPress={() => dismissal.run(action.id)}
        />
      )}
    </>
  );
}

type Props = { action: PendingAction | SettledAction; now: string };

export function UploadCard({ action, now }: Props) {
  const { t } = useTranslation();
  const { subject } = action;
  const label = 'roomId' in action.payload ? formatRoomLabel(t, subject.label) : subject.label;
  return (
    <Card>
      <Column>
        <Text variant="bodyStrong">{joinParts([t(`sync.actionTypes.${action.type}`), label])}</Text>
        <Text variant="caption" color="neutral">
          {joinParts([
            t(`common.shifts.${subject.shift}`),
            formatDayAndTime(t, action.createdAt, now, subject),
          ])}
        </Text>
      </Column>
      {'status' in action ? <UploadResult action={action} /> : <UploadStatusTag isPending />}
    </Card>
  );
}
