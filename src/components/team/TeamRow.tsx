import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { maskCpf } from '../../../domain/cpf';
import type { Assignment, Site } from '../../../domain/documents';
import type { WorkEntry } from '../../../domain/records';
import { formatSiteTime } from '../../../domain/siteTime';
import { useAppState } from '../../hooks/useAppStore';
import { useCheckInEntry, useWorkEntries } from '../../hooks/useStaffRecords';
import { formatRole, formatRoomLabel, formatStaffName, joinParts } from '../../i18n/format';
import { CircleCheckIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { spacing } from '../../theme/tokens';
import { UploadStatusTag } from '../sync/UploadStatusTag';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { StatusTag } from '../ui/StatusTag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WorkFlags } from './WorkFlags';

type Props = { assignment: Assignment; site: Site };

export const TeamRow = memo(function TeamRow({ assignment, site }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const room = useAppState((state) => state.data.rooms.get(assignment.roomId ?? ''));
  const checkIn = useCheckInEntry(assignment);
  const { start, end } = useWorkEntries(assignment);

  const assignmentId = assignment.id;
  const name = formatStaffName(t, assignment);
  const shift = t(`common.shifts.${assignment.shift}`);
  const nextKind = start ? 'end' : 'start';
  const actionLabel = t(`team.record.${nextKind}`);
  const entries = [start, end].filter((entry) => entry !== undefined);
  const renderTime = (entry: WorkEntry | undefined) => (
    <Text variant="captionStrong">
      {entry ? formatSiteTime(entry.at, site.utcOffsetMinutes) : '—'}
    </Text>
  );

  return (
    <Row wrap testID="team-row" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('TeamMember', { assignmentId })}
        style={styles.summary}
      >
        <Row wrap style={styles.name}>
          <Text variant="bodyStrong">{name}</Text>
          <StatusTag tone="primary" label={shift} />
        </Row>
        <Text variant="caption" color="neutral">
          {joinParts([formatRole(t, assignment), room && formatRoomLabel(t, room.label)])}
          {'\n'}
          {joinParts([
            assignment.staffCpf && maskCpf(assignment.staffCpf),
            t(checkIn ? 'team.checkedIn' : 'assignments.notCheckedIn'),
          ])}
          {'\n'}
          {t('team.kinds.start')} {renderTime(start)} · {t('team.kinds.end')} {renderTime(end)}
        </Text>
        {entries.some(({ receivedAt }) => receivedAt === null) && <UploadStatusTag isPending />}
        {start && <WorkFlags entries={entries} site={site} />}
      </Touchable>
      {end ? (
        <Icon source={CircleCheckIcon} color="success" size={26} />
      ) : (
        <Button
          compact
          variant="tinted"
          label={actionLabel.replace(' ', '\n')}
          accessibilityLabel={`${actionLabel}: ${name}, ${shift}`}
          onPress={() => navigation.navigate('MemberReader', { assignmentId, kind: nextKind })}
        />
      )}
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.gap, borderBottomWidth: 1, borderBottomColor: colors.border },
  summary: { flex: 1, minWidth: '58%', gap: spacing.xs },
  name: { rowGap: 0 },
}));
