import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppState } from '../hooks/useAppStore';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { CodeRequestScreen } from '../screens/CodeRequestScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { stackOptions } from './stackOptions';
import type { AccessStackParams } from './types';

const Stack = createNativeStackNavigator<AccessStackParams>();

export function AccessNavigator() {
  const hasCodeRequest = useAppState((state) => state.codeRequest !== null);
  return (
    <Stack.Navigator
      initialRouteName={hasCodeRequest ? 'CodeEntry' : 'SignIn'}
      screenOptions={stackOptions}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
    </Stack.Navigator>
  );
}
