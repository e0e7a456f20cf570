/** The API as the app sees it. Every method rejects with an `ApiError` or a `ConnectionError`. */
import type { CodeRequest, Credentials, PasswordReset, SessionGrant } from './account';
import type { Guide } from './guide';
import type { InboxPage } from './notification';
import type { Page } from './page';
import type { Amendment, Submission } from './prearrival';
import type { Profile, ProfileUpdate } from './profile';
import type { Favorite, StationDetail } from './station';
import type { Trip } from './trip';
import type { WeatherReport } from './weather';

export interface NetworkSnapshot {
  etag: string | null;
  stations: StationDetail[];
}

/** `upcoming` is ordered by ascending ETA, `past` by descending ETA. */
export type TripScope = 'upcoming' | 'past';

interface AccountApi {
  signUp(credentials: Credentials): Promise<SessionGrant>;
  signIn(credentials: Credentials): Promise<SessionGrant>;
  signOut(): Promise<void>;
  /** Resolves whether or not the address has an account. */
  requestCode(request: CodeRequest): Promise<void>;
  verifyEmail(code: string): Promise<Profile>;
  resetPassword(reset: PasswordReset): Promise<SessionGrant>;
  deleteAccount(): Promise<void>;
  fetchProfile(): Promise<Profile>;
  saveProfile(update: ProfileUpdate): Promise<Profile>;
}

export interface StationApi {
  /** Resolves to `null` when the network still has the given `etag`. */
  fetchNetwork(etag: string | null): Promise<NetworkSnapshot | null>;
  fetchStation(stationId: string): Promise<StationDetail>;
  fetchGuide(stationId: string): Promise<Guide>;
  /** The WebP image with the given hash. The caller verifies the content. */
  fetchDiagramImage(sha256: string, signal?: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
  fetchWeather(stationId: string): Promise<WeatherReport>;
  listFavorites(): Promise<Favorite[]>;
  addFavorite(stationId: string): Promise<void>;
  removeFavorite(stationId: string): Promise<void>;
}

export interface TripApi {
  submitTrip(submission: Submission): Promise<Trip>;
  listTrips(query: { scope: TripScope; cursor?: string }): Promise<Page<Trip>>;
  fetchTrip(tripId: string): Promise<Trip>;
  amendTrip(tripId: string, amendment: Amendment): Promise<Trip>;
  cancelTrip(tripId: string): Promise<Trip>;
}

interface InboxApi {
  listNotifications(cursor?: string): Promise<InboxPage>;
  markNotificationsRead(ids?: string[]): Promise<void>;
}

export type PlanesideApi = AccountApi & StationApi & TripApi & InboxApi;

/**
 * Every API response carries this header, with the server's clock in epoch milliseconds. A response
 * without it came from a proxy or a captive portal.
 */
export const SERVER_TIME_HEADER = 'x-planeside-time';
