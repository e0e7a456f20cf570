/** The `PlanesideApi` over HTTP. */
import type { PlanesideApi } from '@planeside/domain/api';
import type { Page } from '@planeside/domain/page';
import type { Favorite, StationDetail } from '@planeside/domain/station';
import type { ApiOptions } from '../platform/platform';
import { BINARY_RESPONSE_CONFIG, createHttpTransport } from './httpTransport';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export function createHttpApi(baseUrl: string, options: ApiOptions): PlanesideApi {
  const sendRequest = createHttpTransport(baseUrl, options);

  async function getJson<Body>(url: string, params?: object): Promise<Body> {
    return (await sendRequest<Body>({ url, params })).data;
  }

  async function sendJson<Body>(method: string, url: string, data?: object): Promise<Body> {
    // Without a body, axios would send a form content type, which the API refuses.
    return (await sendRequest<Body>({ method, url, data: data ?? {} })).data;
  }

  const getTripPath = (tripId: string) => `/prearrivals/${encodeURIComponent(tripId)}`;
  const getFavoritePath = (stationId: string) => `/favorites/${encodeURIComponent(stationId)}`;
  const getStationPath = (stationId: string) => `/stations/${encodeURIComponent(stationId)}`;

  return {
    signUp: (credentials) => sendJson('POST', '/auth/signup', credentials),
    signIn: (credentials) => sendJson('POST', '/auth/login', credentials),
    signOut: () => sendJson('POST', '/auth/logout'),
    requestCode: (request) => sendJson('POST', '/auth/codes', request),
    verifyEmail: (code) => sendJson('POST', '/auth/verify', { code }),
    resetPassword: (reset) => sendJson('POST', '/auth/reset', reset),
    deleteAccount: () => sendJson('DELETE', '/account'),
    fetchProfile: () => getJson('/profile'),
    saveProfile: (update) => sendJson('PUT', '/profile', update),

    async fetchNetwork(etag) {
      const { status, headers, data } = await sendRequest<Page<StationDetail>>({
        url: '/network',
        headers: { 'if-none-match': etag },
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      if (status === 304) return null;
      return { etag: typeof headers.etag === 'string' ? headers.etag : null, stations: data.items };
    },
    fetchStation: (stationId) => getJson(getStationPath(stationId)),
    fetchGuide: (stationId) => getJson(`${getStationPath(stationId)}/guide`),
    async fetchDiagramImage(sha256, signal) {
      const { data } = await sendRequest<ArrayBuffer>({
        ...BINARY_RESPONSE_CONFIG,
        url: `/diagrams/${encodeURIComponent(sha256)}.webp`,
        timeout: DOWNLOAD_TIMEOUT_MS,
        signal,
      });
      return new Uint8Array(data);
    },
    fetchWeather: (stationId) => getJson(`${getStationPath(stationId)}/weather`),
    listFavorites: async () => (await getJson<Page<Favorite>>('/favorites')).items,
    addFavorite: (stationId) => sendJson('PUT', getFavoritePath(stationId)),
    removeFavorite: (stationId) => sendJson('DELETE', getFavoritePath(stationId)),

    submitTrip: (submission) => sendJson('POST', '/prearrivals', submission),
    listTrips: (query) => getJson('/prearrivals', query),
    fetchTrip: (tripId) => getJson(getTripPath(tripId)),
    amendTrip: (tripId, amendment) => sendJson('PATCH', getTripPath(tripId), amendment),
    cancelTrip: (tripId) => sendJson('POST', `${getTripPath(tripId)}/cancel`),

    listNotifications: (cursor) => getJson('/notifications', { cursor }),
    markNotificationsRead: (ids) => sendJson('POST', '/notifications/read', { ids }),
  };
}
