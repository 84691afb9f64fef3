import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { ScanFeedbackStore } from '../../hooks/useScanFeedback';
import { ScanLineIcon } from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { TONE_ICONS } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { feedbackStore: ScanFeedbackStore; instruction: string | null };

/** The latest result, which stays until the next scan. Before the first, the instruction. */
export function ScanResultBanner({ feedbackStore, instruction }: Props) {
  const feedback = useStore(feedbackStore);
  const colors = useColors();

  // Keyed on the object, so that a result is announced even when its text equals the last one.
  useEffect(() => {
    if (feedback)
      AccessibilityInfo.announceForAccessibility(`${feedback.title}. ${feedback.detail}`);
  }, [feedback]);

  if (!feedback) {
    if (instruction === null) return null;
    return (
      <Column style={[styles.banner, { backgroundColor: colors.primaryTint }]}>
        <Row gap="gap">
          <Icon source={ScanLineIcon} color="primary" size={30} />
          <Text variant="bodyStrong" color="primary">
            {instruction}
          </Text>
        </Row>
      </Column>
    );
  }
  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor: colors[`${feedback.tone}Fill`] }]}>
      <Row gap="gap" role="alert" testID="scan-result">
        <Icon source={feedback.icon ?? TONE_ICONS[feedback.tone]} color="onFill" size={30} />
        <Column fill>
          <Text variant="heading" color="onFill" numberOfLines={2}>
            {feedback.title}
          </Text>
          <Text variant="caption" color="onFill">
            {feedback.detail}
          </Text>
        </Column>
      </Row>
      {feedback.action && <Button compact variant="inverse" {...feedback.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 82,
    marginBottom: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
});
