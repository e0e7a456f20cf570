/** The navigator of the five main tabs. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { FavoritesScreen } from '../screens/stations/FavoritesScreen';
import { StationsScreen } from '../screens/stations/StationsScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { HomeTabBar } from './HomeTabBar';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs() {
  const { isWide } = useLayoutSize();
  return (
    <Tabs.Navigator
      tabBar={(props) => <HomeTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="Stations" getComponent={() => StationsScreen} />
      <Tabs.Screen name="Favorites" getComponent={() => FavoritesScreen} />
      <Tabs.Screen name="Trips" getComponent={() => TripsScreen} />
      <Tabs.Screen name="Inbox" getComponent={() => InboxScreen} />
      <Tabs.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tabs.Navigator>
  );
}
