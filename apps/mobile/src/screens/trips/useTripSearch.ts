/** The trips and drafts that match a search by tail, airport or reference. */
import { normalizeSearchText } from '@planeside/domain/stationSearch';
import type { Trip } from '@planeside/domain/trip';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import { useNetwork } from '../../hooks/useNetwork';
import { useTripViews } from '../../hooks/useTrips';

type Searchable = Pick<Trip, 'stationId' | 'tailNumber' | 'originIcao'> & { reference?: string };

export function useTripSearch(query: string) {
  const { stationById } = useNetwork();
  const { upcoming, past } = useTripViews();
  const drafts = useStore(useAccount().drafts.state);
  const terms = normalizeSearchText(query).split(' ').filter(Boolean);

  function isMatch({ stationId, tailNumber, originIcao, reference }: Searchable): boolean {
    const station = stationById.get(stationId);
    const fields = [
      tailNumber,
      originIcao,
      reference,
      station?.icao,
      station?.iata,
      station?.name,
      station?.city,
    ];
    // Without spaces, "phjtr" finds PH-JTR.
    return terms.every((term) =>
      fields.some((field) =>
        normalizeSearchText(field ?? '')
          .replaceAll(' ', '')
          .includes(term),
      ),
    );
  }

  return {
    upcoming: upcoming.filter((view) => isMatch(view.trip)),
    past: past.filter((view) => isMatch(view.trip)),
    drafts: [...drafts.values()]
      .filter(({ stationId, values }) => isMatch({ ...values, stationId }))
      .sort((left, right) => right.updatedAt - left.updatedAt),
  };
}
