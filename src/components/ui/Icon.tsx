import { memo } from 'react';
import { View } from 'react-native';
import type { IconComponent } from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { size as sizes, type ColorName } from '../../theme/tokens';

type Props = { source: IconComponent; color?: ColorName; size?: number };

/** Icons are decorative: the words beside them, or their button's label, carry the meaning. */
export const Icon = memo(function Icon({
  source: Source,
  color = 'neutral',
  size = sizes.icon,
}: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} />
    </View>
  );
});
