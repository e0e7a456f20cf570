/** The user's position. The permission is requested only by `requestAccess`. */
import { MINUTE_MS } from '@planeside/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { savePreferences, usePreferenceStore } from '../stores/preferences';
import { showToast } from '../stores/toasts';
import { usePlatform } from './usePlatform';

/** The position is read only while `isPositionNeeded`. Both queries refresh on return to the foreground. */
export function useUserLocation(isPositionNeeded: boolean) {
  const { t } = useTranslation();
  const platform = usePlatform();
  // Android offers to prompt again after one denial, so the user's answer is kept as well.
  const hasDeniedLocation = usePreferenceStore((preferences) => preferences.hasDeniedLocation);
  const permissionQuery = useQuery({
    queryKey: ['location-permission'],
    queryFn: () => platform.location.getPermission(),
  });
  const isGranted = permissionQuery.data === 'granted';
  const positionQuery = useQuery({
    queryKey: ['position'],
    queryFn: () => platform.location.getPosition(),
    enabled: isGranted && isPositionNeeded,
    staleTime: ({ state }) => (state.data ? MINUTE_MS : 0),
  });

  /** Resolves to whether the user allowed access. */
  async function requestAccess(): Promise<boolean> {
    const isAllowed = await platform.location.requestPermission();
    if (!isAllowed) showToast(t('stations.locationDenied'));
    await Promise.all([
      savePreferences(platform, { hasDeniedLocation: !isAllowed }),
      permissionQuery.refetch(),
    ]);
    if (isAllowed) void positionQuery.refetch();
    return isAllowed;
  }

  return {
    isDenied: !isGranted && (hasDeniedLocation || permissionQuery.data === 'denied'),
    isLocating: positionQuery.isFetching,
    position: isGranted && positionQuery.isSuccess ? positionQuery.data : null,
    requestAccess,
  };
}
