import { selectionAsync } from 'expo-haptics';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme/tokens';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a 48-point target, and visual and haptic press feedback. */
export function Touchable({ onPress, style, ...props }: Props) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.985 }] },
});
