/** A flight category in the color that pilots know, always with its word. */
import type { FlightCategory } from '@planeside/domain/weatherConditions';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/palette';
import { StatusChip } from '../ui/Chip';

const TONE_BY_CATEGORY = { VFR: 'good', MVFR: 'info', IFR: 'danger', LIFR: 'magenta' } as const;

export function getCategoryTone(category: FlightCategory | null): Tone {
  return category ? TONE_BY_CATEGORY[category] : 'neutral';
}

/** `isPartial`: the ceiling or the visibility is unknown. */
export function CategoryChip({
  category,
  isPartial,
}: {
  category: FlightCategory | null;
  isPartial: boolean;
}) {
  const { t } = useTranslation();
  const canBeWorse = isPartial && category !== null && category !== 'LIFR';
  const label = canBeWorse
    ? t('weather.categoryOrWorse', { category })
    : (category ?? t('weather.categoryUnknown'));
  return <StatusChip label={label} tone={getCategoryTone(category)} />;
}
