/** The root stack. Screens are given by `getComponent`, so each one's code loads when it first opens. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo } from 'react';
import { useReducedMotionSetting } from '../hooks/useReducedMotionSetting';
import { ColorSchemeContext } from '../hooks/useTheme';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { DiagramScreen } from '../screens/diagram/DiagramScreen';
import { ChooseStationScreen } from '../screens/prearrival/ChooseStationScreen';
import { ConfirmationScreen } from '../screens/prearrival/ConfirmationScreen';
import { EditTripScreen } from '../screens/prearrival/EditTripScreen';
import { PreArrivalScreen } from '../screens/prearrival/PreArrivalScreen';
import { AircraftScreen } from '../screens/profile/AircraftScreen';
import { ContactDetailsScreen } from '../screens/profile/ContactDetailsScreen';
import { LoyaltyProgramScreen } from '../screens/profile/LoyaltyProgramScreen';
import { OfflineDiagramsScreen } from '../screens/profile/OfflineDiagramsScreen';
import { PlaceScreen } from '../screens/stations/local/PlaceScreen';
import { TripScreen } from '../screens/trips/TripScreen';
import { useSessionStore } from '../stores/session';
import { PALETTES } from '../theme/palette';
import { AccountScope } from './AccountScope';
import { LINKING_OPTIONS, useDeferredDeepLink } from './deepLinks';
import { HomeTabs } from './HomeTabs';
import type { RootParams } from './routes';
import { StationTabs } from './StationTabs';

const Stack = createNativeStackNavigator<RootParams>();

function RootStack() {
  const account = useSessionStore((session) => session.account);
  const isMotionReduced = useReducedMotionSetting();
  useDeferredDeepLink(account !== null);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      layout={({ children }) =>
        account ? (
          <AccountScope key={account.token} account={account}>
            {children}
          </AccountScope>
        ) : (
          <>{children}</>
        )
      }
    >
      {account ? (
        <Stack.Group>
          <Stack.Screen name="Home" getComponent={() => HomeTabs} />
          <Stack.Screen name="ContactDetails" getComponent={() => ContactDetailsScreen} />
          <Stack.Screen name="OfflineDiagrams" getComponent={() => OfflineDiagramsScreen} />
          <Stack.Screen
            name="Aircraft"
            getComponent={() => AircraftScreen}
            getId={({ params }) => params?.aircraftId}
          />
          <Stack.Screen
            name="LoyaltyProgram"
            getComponent={() => LoyaltyProgramScreen}
            getId={({ params }) => params?.programId}
          />

          <Stack.Screen
            name="Station"
            getComponent={() => StationTabs}
            getId={({ params }) => params.stationId}
          />
          <Stack.Screen
            name="Diagram"
            getComponent={() => DiagramScreen}
            getId={({ params }) => params.stationId}
            // On iOS, a pan to the right would otherwise close the viewer.
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Place" getComponent={() => PlaceScreen} />

          <Stack.Screen name="ChooseStation" getComponent={() => ChooseStationScreen} />
          <Stack.Screen name="PreArrival" getComponent={() => PreArrivalScreen} />
          <Stack.Screen name="Confirmation" getComponent={() => ConfirmationScreen} />
          <Stack.Screen name="Trip" getComponent={() => TripScreen} />
          <Stack.Screen name="EditTrip" getComponent={() => EditTripScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="SignUp" getComponent={() => SignUpScreen} />
          <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

/** After a crash, `ignoresLaunchLink` keeps the app from reopening the screen that may have caused it. */
export function RootNavigator({ ignoresLaunchLink }: { ignoresLaunchLink: boolean }) {
  const scheme = use(ColorSchemeContext);
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: PALETTES[scheme].page } };
  }, [scheme]);

  return (
    <NavigationContainer
      theme={theme}
      linking={LINKING_OPTIONS}
      initialState={ignoresLaunchLink ? { routes: [{ name: 'Home' }] } : undefined}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
