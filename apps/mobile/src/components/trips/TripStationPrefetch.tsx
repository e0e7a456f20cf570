/** Keeps the station of each upcoming trip on the device, since the stored network omits retired ones. */
import { useNetwork, useStation } from '../../hooks/useNetwork';
import { useTripViews } from '../../hooks/useTrips';

function StationPrefetch({ stationId }: { stationId: string }) {
  useStation(stationId);
  return null;
}

export function TripStationPrefetch() {
  const { stationById } = useNetwork();
  const stationIds = new Set(useTripViews().upcoming.map(({ trip }) => trip.stationId));
  return [...stationIds]
    .filter((stationId) => !stationById.has(stationId))
    .map((stationId) => <StationPrefetch key={stationId} stationId={stationId} />);
}
