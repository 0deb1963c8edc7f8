import {
  createNavigationContainerRef,
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {FirstAidKind} from '../rules/firstAid';

export type TabRoutes = {
  Home: undefined;
  Collection: undefined;
  Challenges: undefined;
  Stats: undefined;
};

/** The id of the photo that a name is being looked for, if there is one. */
type Naming = {naming?: string};

type SearchParams = Naming & {
  q?: string;
  /** Lists its members. An everyday group has no profile of its own. */
  group?: {within: string; title: string; hasProfile?: boolean};
};

export type StackRoutes = {
  Welcome: undefined;
  Unreadable: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: undefined;
  Identifying: {observationId: string};
  Result: {observationId: string};
  Viewer: {observationId: string; onlyToLook?: boolean};
  /** With an observation, its photo is on top. */
  Species: {speciesId: string; observationId?: string};
  Search: SearchParams | undefined;
  Profile: {scientificName: string} & Naming;
  Settings: undefined;
  FirstAid: {kinds: FirstAidKind[]} | undefined;
  Backups: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export const useStack = useNavigation<NativeStackNavigationProp<StackRoutes>>;

/** For what happens outside any screen, such as a tapped reminder. */
export const rootStack = createNavigationContainerRef<StackRoutes>();
