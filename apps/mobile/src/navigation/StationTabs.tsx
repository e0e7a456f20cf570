/** Station Detail: a tab navigator with its bar at the top, so the Pre-arrival button keeps the foot. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../components/PendingScreen';
import { useStation } from '../hooks/useNetwork';
import { AirportTab } from '../screens/stations/airport/AirportTab';
import { LocalTab } from '../screens/stations/local/LocalTab';
import { OverviewTab } from '../screens/stations/OverviewTab';
import { ServicesTab } from '../screens/stations/ServicesTab';
import { StationFrame } from '../screens/stations/StationFrame';
import { WeatherTab } from '../screens/stations/weather/WeatherTab';
import type { RootScreenProps, StationTabParams } from './routes';
import { StationTabBar } from './StationTabBar';

const Tabs = createBottomTabNavigator<StationTabParams>();

export function StationTabs({ route }: RootScreenProps<'Station'>) {
  const { t } = useTranslation();
  const stationState = useStation(route.params.stationId);
  const station = stationState.data;
  if (!station) return <PendingScreen title={t('station.title')} state={stationState} />;

  return (
    <StationFrame station={station}>
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <StationTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen name="Overview">{() => <OverviewTab station={station} />}</Tabs.Screen>
        <Tabs.Screen name="Services">{() => <ServicesTab station={station} />}</Tabs.Screen>
        <Tabs.Screen name="Airport">{() => <AirportTab station={station} />}</Tabs.Screen>
        <Tabs.Screen name="Weather">{() => <WeatherTab station={station} />}</Tabs.Screen>
        <Tabs.Screen name="Local">{() => <LocalTab station={station} />}</Tabs.Screen>
      </Tabs.Navigator>
    </StationFrame>
  );
}
