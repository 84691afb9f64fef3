import { View } from 'react-native';
import { createThemedStyles } from '../../theme/styles';
import { radius, spacing } from '../../theme/tokens';

type Props = { label: string; value: number; total: number; onDark?: boolean };

export function ProgressBar({ label, value, total, onDark }: Props) {
  const styles = useStyles();
  const percentage = total > 0 ? Math.min(100, (value / total) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      style={[styles.track, onDark && styles.darkTrack]}
    >
      <View style={[styles.bar, onDark && styles.darkBar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.border },
  darkTrack: { backgroundColor: colors.neutralFill },
  bar: { flex: 1, borderRadius: radius.full, backgroundColor: colors.primary },
  darkBar: { backgroundColor: colors.onFill },
}));
