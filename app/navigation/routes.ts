import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Collection: undefined;
  Challenges: undefined;
  Stats: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: undefined;
  Identifying: {observationId: string};
  Result: {observationId: string};
  Species: {speciesId: string};
  Settings: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useStack = useNavigation<NativeStackNavigationProp<StackRoutes>>;

/** For what happens outside any screen, such as a tapped reminder. */
export const rootStack = createNavigationContainerRef<StackRoutes>();
