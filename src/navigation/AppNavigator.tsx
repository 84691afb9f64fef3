import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { RecoveryView } from '../components/layout/RecoveryView';
import { StaffUserContext, useAppState, useAppStore } from '../hooks/useAppStore';
import { useColors } from '../theme/styles';
import { AccessNavigator } from './AccessNavigator';
import { accessLinking, signedInLinking } from './linking';
import { SignedInNavigator } from './SignedInNavigator';

const documentTitle = { formatter: () => 'Sineta' };

/** Each session has its own container, so no navigation state passes from one user to the next. */
export function AppNavigator() {
  const store = useAppStore();
  const session = useAppState((state) => state.session);
  const colors = useColors();
  const theme = useMemo(() => {
    const { primary, background, text, border, error } = colors;
    return {
      ...DefaultTheme,
      colors: { primary, background, text, border, card: background, notification: error },
    };
  }, [colors]);

  switch (session.status) {
    case 'loading':
      return null;
    case 'storageUnavailable':
      return <RecoveryView cause="storage" onRetry={store.start} />;
    case 'signedOut':
      return (
        <NavigationContainer theme={theme} documentTitle={documentTitle} linking={accessLinking}>
          <AccessNavigator />
        </NavigationContainer>
      );
    case 'signedIn':
      return (
        <StaffUserContext key={session.staffUser.id} value={session.staffUser}>
          <NavigationContainer
            theme={theme}
            documentTitle={documentTitle}
            linking={signedInLinking}
          >
            <SignedInNavigator />
          </NavigationContainer>
        </StaffUserContext>
      );
  }
}
