import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AbsenceReaderScreen } from '../screens/AbsenceReaderScreen';
import { CheckInReaderScreen } from '../screens/CheckInReaderScreen';
import { MemberReaderScreen } from '../screens/MemberReaderScreen';
import { TeamReaderScreen } from '../screens/TeamReaderScreen';
import { UploadsScreen } from '../screens/UploadsScreen';
import { MainTabNavigator } from './MainTabNavigator';
import { stackOptions } from './stackOptions';
import type { SignedInStackParams } from './types';

const Stack = createNativeStackNavigator<SignedInStackParams>();

export function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Main" component={MainTabNavigator} />
      <Stack.Screen name="CheckInReader" component={CheckInReaderScreen} />
      <Stack.Screen name="MemberReader" component={MemberReaderScreen} />
      <Stack.Screen name="TeamReader" component={TeamReaderScreen} />
      <Stack.Screen name="AbsenceReader" component={AbsenceReaderScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
    </Stack.Navigator>
  );
}
