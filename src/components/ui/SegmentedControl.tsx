import { View } from 'react-native';
import { createThemedStyles } from '../../theme/styles';
import { radius, shadow, spacing } from '../../theme/tokens';
import type { Option } from './OptionList';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onDark?: boolean;
};

export function SegmentedControl<Value>({ label, options, value, onChange, onDark }: Props<Value>) {
  const styles = useStyles();
  const selectedColor = onDark ? 'brand' : 'primary';
  const unselectedColor = onDark ? 'onFill' : 'neutral';
  const selectedStyle = onDark ? styles.darkSelected : styles.selected;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onDark && styles.darkTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? selectedColor : unselectedColor}
                centered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colors.neutralTint,
  },
  darkTrack: { backgroundColor: colors.neutralFill },
  target: { flexGrow: 1, minWidth: '30%', padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: colors.background, boxShadow: shadow },
  darkSelected: { backgroundColor: colors.onFill },
}));
