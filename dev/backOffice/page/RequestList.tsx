/** The Requests tab: every trip in the feed, newest first. */
import { useState } from 'react';
import { ListNotices } from './ListNotices';
import { useFeed, useTripStations } from './queries';
import { RequestCard } from './RequestCard';

const CARDS_PER_PAGE = 25;

export function RequestList() {
  const feed = useFeed();
  const stations = useTripStations();
  const [searchText, setSearchText] = useState('');
  const [cardLimit, setCardLimit] = useState(CARDS_PER_PAGE);
  // The card last worked on stays listed when new requests push it past `cardLimit`.
  const [focusedTripId, setFocusedTripId] = useState<string>();

  const matches = Object.values(feed.data?.snapshotById ?? {})
    .reverse()
    .flatMap((snapshot) => {
      const station = stations.data?.find(({ id }) => id === snapshot.stationId);
      if (!station) return [];
      const searchableText = [snapshot.reference, snapshot.tailNumber, station.icao, station.name].join(' ');
      return searchableText.toUpperCase().includes(searchText.trim().toUpperCase())
        ? [{ snapshot, station }]
        : [];
    });
  const listedMatches = matches.filter(
    ({ snapshot }, index) => index < cardLimit || snapshot.id === focusedTripId,
  );
  const isEmpty = feed.isSuccess && stations.isSuccess && matches.length === 0;
  const emptyText = searchText ? 'No request matches your search.' : 'No requests yet. File one in the app.';

  return (
    <div className="stack">
      <label>
        Search by reference, tail or station
        <input type="search" value={searchText} onChange={(event) => setSearchText(event.target.value)} />
      </label>
      <ListNotices isDisconnected={feed.isError || stations.isError} emptyText={isEmpty && emptyText} />
      {listedMatches.map(({ snapshot, station }) => (
        <div key={snapshot.id} onFocus={() => setFocusedTripId(snapshot.id)}>
          <RequestCard snapshot={snapshot} station={station} />
        </div>
      ))}
      {matches.length > cardLimit && (
        <button onClick={() => setCardLimit(cardLimit + CARDS_PER_PAGE)}>Show older requests</button>
      )}
    </div>
  );
}
