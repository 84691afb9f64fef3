import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from '../../theme/styles';
import { typography, type ColorName } from '../../theme/tokens';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  centered?: boolean;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2;
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  headingLevel,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles.text,
        styles[variant],
        centered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
