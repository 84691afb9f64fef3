import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/layout/ErrorBoundary';
import { LocaleProvider } from './src/components/layout/LocaleProvider';
import { AppContext } from './src/hooks/useAppStore';
import type { Services } from './src/lib/services';
import { AppNavigator } from './src/navigation/AppNavigator';
import { createAppStore } from './src/store/createAppStore';
import type { AppStore } from './src/store/types';
import { fontAssets } from './src/theme/fonts';
import { ColorSchemeContext } from './src/theme/styles';

void preventAutoHideAsync();

type Props = { services: Services; onStoreCreated?: (store: AppStore) => void };

export function App({ services, onStoreCreated }: Props) {
  const [context] = useState(() => ({ services, store: createAppStore(services) }));
  const { store } = context;
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useStore(store.state, ({ session }) => session.status !== 'loading');
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void store.start();
    return store.stop;
  }, [store]);

  useEffect(() => {
    onStoreCreated?.(store);
  }, [store, onStoreCreated]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <QueryClientProvider client={store.queryClient}>
            <ColorSchemeContext value={colorScheme}>
              <LocaleProvider>
                <ErrorBoundary>
                  <AppNavigator />
                </ErrorBoundary>
              </LocaleProvider>
            </ColorSchemeContext>
          </QueryClientProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
