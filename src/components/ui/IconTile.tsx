import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { radius, size, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';

type Props = { icon: IconComponent; tone?: Tone; large?: boolean };

export function IconTile({ icon, tone = 'primary', large }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon source={icon} color={tone} size={large ? 30 : size.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.iconTile,
    height: size.iconTile,
    borderRadius: radius.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 64, height: 64, borderRadius: radius.lg },
});
