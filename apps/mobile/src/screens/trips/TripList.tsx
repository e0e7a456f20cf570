/** Trips grouped by the UTC day of their ETA. */
import { groupBy } from '@planeside/domain/groupBy';
import { formatDay, formatIsoDate } from '@planeside/domain/time';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/ui/CardList';
import { useNow } from '../../hooks/useNow';
import type { TripView } from '../../services/outbox/tripViews';
import { TripCard } from './TripCard';

interface TripListProps {
  views: TripView[];
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
}

const getTripKey = (view: TripView) => view.trip.id;
const renderTrip = (view: TripView) => <TripCard view={view} />;

export function TripList({ views, ...listProps }: TripListProps) {
  const { t } = useTranslation();
  const today = formatIsoDate(useNow());

  function formatDayTitle(date: string): string {
    const year = date.slice(0, 4);
    const day = today.startsWith(year) ? formatDay(date) : `${formatDay(date)} ${year}`;
    return t(date === today ? 'trips.today' : 'trips.day', { day });
  }

  const sections = [...groupBy(views, (view) => formatIsoDate(view.trip.etaUtc))].map(([date, items]) => ({
    title: formatDayTitle(date),
    items,
  }));
  return <CardList {...listProps} sections={sections} getKey={getTripKey} renderItem={renderTrip} />;
}
