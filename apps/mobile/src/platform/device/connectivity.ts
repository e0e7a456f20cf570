/** Connection changes from NetInfo. */
import NetInfo from '@react-native-community/netinfo';
import { SERVER_TIME_HEADER } from '@planeside/domain/api';
import type { Unsubscribe } from '../platform';

export function subscribeToConnectivity(apiUrl: string, handler: (isOnline: boolean) => void): Unsubscribe {
  // Must precede the first subscription, or NetInfo probes a third party's address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.headers.has(SERVER_TIME_HEADER)),
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') handler(isInternetReachable);
  });
}
