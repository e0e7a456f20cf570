/** Maps links such as `planeside://trips/<id>` to screens, and keeps one that arrives while signed out. */
import {
  getActionFromState,
  getStateFromPath,
  useNavigation,
  type LinkingOptions,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { usePlatform } from '../hooks/usePlatform';
import { runInBackground } from '../services/errorReporting';
import type { RootParams } from './routes';

const SIGNED_OUT_PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ResetPassword: 'reset-password',
};

const STATION_CONFIG = {
  path: 'stations/:stationId',
  screens: { Overview: '', Services: 'services', Airport: 'airport', Weather: 'weather', Local: 'local' },
};

const SIGNED_IN_CONFIG: NonNullable<LinkingOptions<RootParams>['config']> = {
  initialRouteName: 'Home',
  screens: {
    Home: {
      screens: { Stations: '', Favorites: 'favorites', Trips: 'trips', Inbox: 'inbox', Profile: 'profile' },
    },
    ContactDetails: 'profile/details',
    OfflineDiagrams: 'profile/diagrams',
    Aircraft: 'profile/aircraft/:aircraftId?',
    LoyaltyProgram: 'profile/programs/:programId?',

    Station: STATION_CONFIG,
    Diagram: 'stations/:stationId/diagram',
    Place: 'stations/:stationId/local/:placeId',
    ChooseStation: 'pre-arrival',

    PreArrival: 'pre-arrival/:stationId',
    Confirmation: 'trips/:tripId/confirmation',
    Trip: 'trips/:tripId',
    EditTrip: 'trips/:tripId/edit',
  },
};

export const LINKING_OPTIONS: LinkingOptions<RootParams> = {
  prefixes: ['planeside://', 'planeside-preview://', 'planeside-dev://'],
  config: { ...SIGNED_IN_CONFIG, screens: { ...SIGNED_OUT_PATHS, ...SIGNED_IN_CONFIG.screens } },
};

function toNavigationAction(url: string) {
  const path = url.replace(/^(https?:\/\/[^/]+|[\w-]+:\/\/)/, '');
  const state = getStateFromPath(path, SIGNED_IN_CONFIG);
  return state && getActionFromState(state, SIGNED_IN_CONFIG);
}

/** Opens, after sign-in or unlocking, the last link that arrived before it. */
export function useDeferredDeepLink(isSignedIn: boolean): void {
  const platform = usePlatform();
  const navigation = useNavigation();
  const deferredUrl = useRef<string | null>(null);
  const wasSignedInAtLaunch = useRef(isSignedIn);

  useEffect(() => {
    if (wasSignedInAtLaunch.current) return;
    const readLaunchUrl = Linking.getInitialURL().then((url) => (deferredUrl.current ??= url));
    runInBackground(platform, 'read launch link', readLaunchUrl);
  }, [platform]);

  useEffect(() => {
    if (!isSignedIn) {
      const subscription = Linking.addEventListener('url', ({ url }) => (deferredUrl.current = url));
      return () => subscription.remove();
    }
    const action = deferredUrl.current && toNavigationAction(deferredUrl.current);
    deferredUrl.current = null;
    if (action) navigation.dispatch(action);
  }, [isSignedIn, navigation]);
}
