import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AssignmentDetailScreen } from '../screens/AssignmentDetailScreen';
import { AssignmentsScreen } from '../screens/AssignmentsScreen';
import { stackOptions } from './stackOptions';
import type { AssignmentsStackParams } from './types';

const Stack = createNativeStackNavigator<AssignmentsStackParams>();

export function AssignmentsNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Assignments" component={AssignmentsScreen} />
      <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
    </Stack.Navigator>
  );
}
