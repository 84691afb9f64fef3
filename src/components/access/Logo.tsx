import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS } from '../../theme/logo';
import { createThemedStyles, useColors } from '../../theme/styles';
import { radius } from '../../theme/tokens';

export function Logo() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={44} height={44} viewBox="0 0 48 48">
        {LOGO_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.onFill} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryFill,
  },
}));
