import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CircleAlertIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { radius, size, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  label?: string;
  hint?: string;
  error?: string;
  /** For a tall control, whose lower edge may be scrolled out of view. */
  errorAbove?: boolean;
  children: ReactNode;
};

/** A form control with its label, error and hint. */
export function Field({ label, hint, error, errorAbove, children }: Props) {
  useAnnouncement(error);
  const errorMessage = error !== undefined && (
    <Row gap="xs" role="alert">
      <Icon source={CircleAlertIcon} color="error" size={16} />
      <Text variant="caption" color="error">
        {error}
      </Text>
    </Row>
  );
  return (
    <Column gap="xs">
      {label !== undefined && <Text variant="captionStrong">{label}</Text>}
      {errorAbove && errorMessage}
      {children}
      {!errorAbove && errorMessage}
      {hint !== undefined && (
        <Text variant="small" color="neutral">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
