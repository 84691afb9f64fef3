import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ComplaintScreen } from '../screens/ComplaintScreen';
import { PasswordScreen } from '../screens/PasswordScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { stackOptions } from './stackOptions';
import type { ProfileStackParams } from './types';

const Stack = createNativeStackNavigator<ProfileStackParams>();

export function ProfileNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="Complaint" component={ComplaintScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
