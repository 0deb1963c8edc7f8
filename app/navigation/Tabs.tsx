import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ChallengesScreen} from '../components/Challenges/ChallengesScreen';
import {CollectionScreen} from '../components/Collection/CollectionScreen';
import {HomeScreen} from '../components/Home/HomeScreen';
import {StatsScreen} from '../components/Stats/StatsScreen';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function Tabs(): ReactElement {
  return (
    <Navigator
      tabBar={renderTabBar}
      detachInactiveScreens
      screenOptions={{headerShown: false}}>
      <Screen name="Home" component={HomeScreen} />
      <Screen name="Collection" component={CollectionScreen} />
      <Screen name="Challenges" component={ChallengesScreen} />
      <Screen name="Stats" component={StatsScreen} />
    </Navigator>
  );
}
