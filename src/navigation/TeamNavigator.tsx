import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TeamMemberScreen } from '../screens/TeamMemberScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { stackOptions } from './stackOptions';
import type { TeamStackParams } from './types';

const Stack = createNativeStackNavigator<TeamStackParams>();

export function TeamNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="TeamMember" component={TeamMemberScreen} />
    </Stack.Navigator>
  );
}
