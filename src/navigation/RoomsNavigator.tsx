import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AbsencesScreen } from '../screens/AbsencesScreen';
import { EnvelopeReceiptScreen } from '../screens/EnvelopeReceiptScreen';
import { RoomScreen } from '../screens/RoomScreen';
import { RoomsScreen } from '../screens/RoomsScreen';
import { stackOptions } from './stackOptions';
import type { RoomsStackParams } from './types';

const Stack = createNativeStackNavigator<RoomsStackParams>();

export function RoomsNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Rooms" component={RoomsScreen} />
      <Stack.Screen name="Room" component={RoomScreen} />
      <Stack.Screen name="Absences" component={AbsencesScreen} />
      <Stack.Screen name="EnvelopeReceipt" component={EnvelopeReceiptScreen} />
    </Stack.Navigator>
  );
}
