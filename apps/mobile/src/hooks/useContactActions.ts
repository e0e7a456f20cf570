/** Opens the dialer or the mail app. When neither opens, the number or address is shown instead. */
import { buildMailtoUrl, getContact, getNumberToCall, type DialTarget } from '@planeside/domain/contactLinks';
import type { StationDetail } from '@planeside/domain/station';
import { AppState } from 'react-native';
import type { Platform } from '../platform/platform';
import { composeContactMail } from '../services/contactMail';
import type { TripView } from '../services/outbox/tripViews';
import { getServerNow } from '../stores/connection';
import { showUnopenedLink, type UnopenedLink } from '../stores/contactSheet';
import { usePlatform } from './usePlatform';
import { useProfile } from './useProfile';

/** `canOpenURL` is not consulted, because it gives both false positives and false negatives. */
async function openLink(platform: Platform, url: string, fallback: UnopenedLink): Promise<void> {
  // iOS rejects alike when no app takes the link and when the user cancels its call prompt. Only the
  // prompt makes the app inactive.
  let wasPromptShown = false;
  const subscription = AppState.addEventListener('change', (state) => {
    wasPromptShown ||= fallback.kind === 'phone' && state === 'inactive';
  });
  const [result] = await Promise.allSettled([platform.openUrl(url)]);
  subscription.remove();

  const isOpened = result.status === 'fulfilled' && result.value;
  if (!isOpened && !wasPromptShown) showUnopenedLink(fallback);
}

export function useContactActions(station: StationDetail, tripView?: TripView) {
  const platform = usePlatform();
  const { data: profile } = useProfile();

  /** By default, calls whoever answers for service right now. */
  function startCall({ url, display }: DialTarget = getNumberToCall(station, getServerNow())): void {
    void openLink(platform, url, { kind: 'phone', value: display });
  }

  /** By default, writes to the service contact. */
  function startMail(address: string = getContact(station, 'service').email): void {
    const { subject, body } = composeContactMail(station, profile, tripView);
    const message = tripView && `${subject}\n\n${body}`;
    void openLink(platform, buildMailtoUrl(address, subject, body), {
      kind: 'email',
      value: address,
      message,
    });
  }

  return { startCall, startMail };
}
