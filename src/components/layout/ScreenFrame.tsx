import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/styles';
import { size } from '../../theme/tokens';
import { StatusBanners } from '../sync/StatusBanners';

type Props = { dark?: boolean; children: ReactNode };

/** What every screen has: safe areas, keyboard avoidance, the status banners and a centred column. */
export function ScreenFrame({ dark, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View role="main" style={[styles.screen, dark && styles.dark, { paddingTop: insets.top }]}>
        {isFocused && <StatusBar style={dark ? 'light' : 'auto'} />}
        {isFocused && <StatusBanners />}
        <View style={styles.column}>{children}</View>
      </View>
      {!isAboveTabBar && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dark: { backgroundColor: colors.readerBackground },
  column: { flex: 1, width: '100%', maxWidth: size.maxColumn, alignSelf: 'center' },
}));
