import { ActivityIndicator } from 'react-native';
import type { IconComponent } from '../../theme/icons';
import { createThemedStyles, useColors } from '../../theme/styles';
import { radius, size, spacing, type ColorName } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'primary',
  tinted: 'primary',
  text: 'primary',
  inverse: 'brand',
  danger: 'error',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /** Replaces `label` for screen readers, to name the row that the button acts on. */
  accessibilityLabel?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  disabled,
  loading,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const color = disabled ? 'neutral' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        disabled && styles.disabled,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !loading && <Icon source={icon} color={color} />}
      <Text variant={compact ? 'captionStrong' : 'bodyStrong'} color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: spacing.gap },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint },
  text: {},
  inverse: { backgroundColor: colors.onFill },
  danger: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.border },
  disabled: { backgroundColor: colors.neutralTint, borderWidth: 0 },
}));
