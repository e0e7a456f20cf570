/** What the one contact sheet shows. Its content is swapped, because iOS cannot open a modal as another closes. */
import type { StationDetail } from '@planeside/domain/station';
import { create } from 'zustand';
import type { TripView } from '../services/outbox/tripViews';

/** A number or address that no app on the device would open. */
export interface UnopenedLink {
  kind: 'phone' | 'email';
  value: string;
  /** The prepared mail, so that it can be pasted elsewhere. */
  message?: string;
}

type ContactSheetContent = { kind: 'station'; station: StationDetail; tripView?: TripView } | UnopenedLink;

export const useContactSheetStore = create<{ content: ContactSheetContent | null }>(() => ({
  content: null,
}));

export function showStationContacts(station: StationDetail, tripView?: TripView): void {
  useContactSheetStore.setState({ content: { kind: 'station', station, tripView } });
}

export function showUnopenedLink(link: UnopenedLink): void {
  useContactSheetStore.setState({ content: link });
}

export function closeContactSheet(): void {
  useContactSheetStore.setState({ content: null });
}
