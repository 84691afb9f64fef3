import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { ScanFeedback } from '../../hooks/useScanFeedback';
import { createThemedStyles, useColors } from '../../theme/styles';
import { radius } from '../../theme/tokens';

const HIGHLIGHT_DURATION_MS = 900;

type Props = { feedback: ScanFeedback | undefined };

/** Takes the colour of each result for a moment, so that two alike results are told apart. */
export function ScanFrame({ feedback }: Props) {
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
