import type { RouteProp } from '@react-navigation/native';

/** The props of the screen registered as `Name` in navigation/types.ts. */
export type ScreenProps<Name extends keyof ReactNavigation.RootParamList> = {
  route: RouteProp<Pick<ReactNavigation.RootParamList, Name>, Name>;
};
