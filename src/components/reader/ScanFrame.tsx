import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ScanFeedbackStore } from '../../hooks/useScanFeedback';
import { createThemedStyles, useColors } from '../../theme/styles';
import { radius } from '../../theme/tokens';

const HIGHLIGHT_DURATION_MS = 900;

type Props = { feedbackStore: ScanFeedbackStore };

/** Takes the colour of each result for a moment, so that two alike results are told apart. */
export function ScanFrame({ feedbackStore }: Props) {
  const feedback = useStore(feedbackStore);
  const styles = useStyles();
  const colors = useColors();
  const [expiredFeedback, setExpiredFeedback] = useState(feedback);

  useEffect(() => {
    const timeout = setTimeout(() => setExpiredFeedback(feedback), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [feedback]);

  const highlight = feedback &&
    feedback !== expiredFeedback && {
      borderWidth: 6,
      borderColor: colors[`${feedback.tone}Frame`],
    };
  return <View style={[styles.frame, highlight]} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, borderWidth: 3, borderColor: colors.onFill, borderRadius: radius.lg },
}));
