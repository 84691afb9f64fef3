import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countByWorkStatus,
  WORK_STATUSES,
  type TeamMember,
  type WorkStatus,
} from '../../../domain/team';
import { useAppState } from '../../hooks/useAppStore';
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

export const WorkStatusFilter = memo(function WorkStatusFilter({
  members,
  value,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const workLogs = useAppState((state) => state.data.workLogs);
  const counts = countByWorkStatus(members, workLogs);
  return (
    <Row wrap>
      {WORK_STATUSES.map((status) => {
        const tone = STATUS_TONES[status];
        const isSelected = status === value;
        const label = t(`team.statuses.${status}`);
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${label}: ${counts[status]}`}
            onPress={() => onChange(isSelected ? null : status)}
            style={[
              styles.tile,
              isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <Text variant="heading" color={tone}>
              {counts[status]}
            </Text>
            <Text variant="small" color={isSelected ? tone : 'neutral'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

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
