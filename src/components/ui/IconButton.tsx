import type { IconComponent } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = { icon: IconComponent; label: string; onPress: () => void; onDark?: boolean };

export function IconButton({ icon, label, onPress, onDark }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, onDark && styles.dark]}>
      <Icon source={icon} color={onDark ? 'onFill' : 'text'} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: radius.full },
  dark: { backgroundColor: colors.neutralFill },
}));
