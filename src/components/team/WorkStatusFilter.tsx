import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { WORK_STATUSES, type TeamMember, type WorkStatus } from '../../../domain/team';
import { useWorkCounts } from '../../hooks/useTeamMembers';
import { createThemedStyles, useColors } from '../../theme/styles';
import { radius, spacing, type Tone } from '../../theme/tokens';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STATUS_TONES: Record<WorkStatus, Tone> = {
  notStarted: 'warning',
  working: 'primary',
  finished: 'success',
};

type Props = {
  members: readonly TeamMember[];
  value: WorkStatus | null;
  onChange: (status: WorkStatus | null) => void;
};

type TileProps = Pick<Props, 'onChange'> & {
  status: WorkStatus;
  count: number;
  isSelected: boolean;
};

const StatusTile = memo(function StatusTile({ status, count, isSelected, onChange }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const tone = STATUS_TONES[status];
  const label = t(`team.statuses.${status}`);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}: ${count}`}
      onPress={() => onChange(isSelected ? null : status)}
      style={[
        styles.tile,
        isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
      ]}
    >
      <Text variant="heading" color={tone}>
        {count}
      </Text>
      <Text variant="small" color={isSelected ? tone : 'neutral'}>
        {label}
      </Text>
    </Touchable>
  );
});

export function WorkStatusFilter({ members, value, onChange }: Props) {
  const counts = useWorkCounts(members);
  return (
    <Row wrap>
      {WORK_STATUSES.map((status) => (
        <StatusTile
          key={status}
          status={status}
          count={counts[status]}
          isSelected={status === value}
          onChange={onChange}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
}));
