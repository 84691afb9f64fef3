import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../../theme/styles';
import { radius, shadow, spacing } from '../../theme/tokens';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.gap,
    padding: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
