/** The names and parameters of every screen. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const TRIP_LISTS = ['upcoming', 'past', 'drafts'] as const;
export type TripListName = (typeof TRIP_LISTS)[number];

export type HomeTabParams = {
  Stations: undefined;
  Favorites: undefined;
  /** A new `filedTripId` clears the search, which could hide that trip. */
  Trips: { list?: TripListName; filedTripId?: string } | undefined;
  Inbox: undefined;
  Profile: undefined;
};

export type StationTabParams = {
  Overview: undefined;
  Services: undefined;
  Airport: undefined;
  Weather: undefined;
  Local: undefined;
};

export type RootParams = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string } | undefined;

  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  ContactDetails: undefined;
  OfflineDiagrams: undefined;
  /** Without an id, these two add an entry. */
  Aircraft: { aircraftId?: string } | undefined;
  LoyaltyProgram: { programId?: string } | undefined;

  Station: { stationId: string; screen?: keyof StationTabParams };
  Diagram: { stationId: string };
  Place: { stationId: string; placeId: string };
  /** Leads to `PreArrival`, passing `previousLegId` on. */
  ChooseStation: { previousLegId?: string } | undefined;

  PreArrival: {
    stationId: string;
    /** The draft to continue. */
    draftId?: string;
    /** A service to tick. */
    service?: string;
    /** The trip to copy, for "File again". */
    templateId?: string;
    /** The trip that this one follows, for "Next leg". */
    previousLegId?: string;
  };
  Confirmation: { tripId: string };
  Trip: { tripId: string };
  EditTrip: { tripId: string };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootParams {}
  }
}
