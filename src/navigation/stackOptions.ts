import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Each screen draws its own header, below the status banners. */
export const stackOptions: NativeStackNavigationOptions = { headerShown: false };
