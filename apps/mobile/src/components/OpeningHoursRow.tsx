/** A station's hours as the operator wrote them, whether it is open, and when that changes. */
import { getOpeningStatus } from '@planeside/domain/openingHours';
import type { StationDetail } from '@planeside/domain/station';
import { formatDuration, MINUTE_MS } from '@planeside/domain/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/useNow';
import { OpeningChip } from './OpeningChip';
import { ListRow } from './ui/ListRow';

export function OpeningHoursRow({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const status = getOpeningStatus(station, now);

  function describeNextChange(): string | null {
    if (!status) return null;
    if (status.changesAt === null) return t('station.alwaysOpen');
    const duration = formatDuration(Math.ceil((status.changesAt - now) / MINUTE_MS) * MINUTE_MS);
    return t(status.isOpen ? 'station.closesIn' : 'station.opensIn', { duration });
  }

  return (
    <ListRow
      icon="schedule"
      title={station.hours}
      detail={describeNextChange()}
      accessory={<OpeningChip status={status} />}
    />
  );
}
