import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the parent's remaining space. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...props }: Props) {
  return <View {...props} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

type RowProps = Props & { wrap?: boolean; spaceBetween?: boolean };

export function Row({ gap = 'sm', wrap, spaceBetween, style, ...props }: RowProps) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spaceBetween && styles.spaceBetween, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spaceBetween: { justifyContent: 'space-between' },
});
