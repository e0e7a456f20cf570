/** Says whether a station is open now. Renders nothing when its hours are not known. */
import type { OpeningStatus } from '@planeside/domain/openingHours';
import { useTranslation } from 'react-i18next';
import { StatusChip } from './ui/Chip';

export function OpeningChip({ status }: { status: OpeningStatus | null }) {
  const { t } = useTranslation();
  if (!status) return null;
  return (
    <StatusChip
      tone={status.isOpen ? 'good' : 'danger'}
      label={t(status.isOpen ? 'station.open' : 'station.closed')}
    />
  );
}
