import { useTranslation } from 'react-i18next';
import { WORK_STATUSES, type WorkStatus } from '../../../domain/team';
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
  counts: Record<WorkStatus, number>;
  value: WorkStatus | null;
  onChange: (status: WorkStatus | null) => void;
};

export function WorkStatusFilter({ counts, value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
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
