/** Moves a trip's ETA: by a preset delay in one tap, or to a typed time. */
import { diffRequest } from '@planeside/domain/requestChanges';
import { findRequestErrors } from '@planeside/domain/requestRules';
import {
  formatClock,
  formatDayZulu,
  formatIsoDate,
  formatZulu,
  MINUTE_MS,
  toEpochMs,
} from '@planeside/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UtcTimeFields } from '../../components/fields/UtcTimeFields';
import { EtaNotices } from '../../components/trips/EtaNotices';
import type { LoadedTrip } from '../../components/trips/TripLoader';
import { Button } from '../../components/ui/Button';
import { Heading } from '../../components/ui/Card';
import { Pair } from '../../components/ui/Pair';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useHaptics } from '../../hooks/useHaptics';
import { useNow } from '../../hooks/useNow';
import { usePlatform } from '../../hooks/usePlatform';
import { createStyleHook } from '../../hooks/useTheme';
import { describeFailure, reportFailure } from '../../services/errorReporting';
import { parseUtcInstant } from '../../services/requestForm/parseForm';
import { getServerNow } from '../../stores/connection';
import { RADIUS, SPACE } from '../../theme/metrics';

const DELAYS_IN_MINUTES = [15, 30, 60];

export function UpdateEtaSheet({ view, station, onClose }: LoadedTrip & { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useAccount();
  const platform = usePlatform();
  const playHaptic = useHaptics();
  // The trip as it was when the sheet opened, so that a double tap cannot add a delay twice.
  const [trip] = useState(view.trip);
  const [date, setDate] = useState(formatIsoDate(trip.etaUtc));
  const [time, setTime] = useState(formatClock(trip.etaUtc));
  const [error, setError] = useState<string>();
  // For a flight that is already late, the presets count from now.
  const presetBaseMs = Math.max(toEpochMs(trip.etaUtc), Math.ceil(useNow() / MINUTE_MS) * MINUTE_MS);
  const typedEta = parseUtcInstant(date, time, trip.etaUtc);
  const isConfirmed = view.trip.status === 'confirmed' && !view.delivery;

  async function queueEta(etaUtc: string): Promise<void> {
    const changes = diffRequest(trip, { etaUtc });
    if (changes.length > 0) await outbox.amendTrip(trip.id, changes);
    playHaptic('success');
    onClose();
  }

  function saveEta(etaUtc: string | null): void {
    if (!etaUtc) return setError(t('prearrival.errors.time'));
    const errors = findRequestErrors(
      { etaUtc, etdUtc: trip.etdUtc },
      { now: getServerNow(), previousEtaUtc: trip.etaUtc },
    );
    if (errors.etaUtc) return setError(errors.etaUtc);
    if (errors.etdUtc) return setError(t('trips.etaAfterDeparture'));

    // A toast would be hidden behind the sheet.
    queueEta(etaUtc).catch((failure: unknown) => {
      reportFailure(platform, 'update ETA', failure);
      setError(describeFailure(failure));
    });
  }

  return (
    <Sheet title={t('trips.updateEta')} onClose={onClose}>
      <Text color="secondary">
        {t(isConfirmed ? 'trips.confirmedEta' : 'trips.currentEta', { eta: formatDayZulu(trip.etaUtc) })}
      </Text>
      <Pair>
        {DELAYS_IN_MINUTES.map((minutes) => {
          const etaUtc = new Date(presetBaseMs + minutes * MINUTE_MS).toISOString();
          return (
            <Touchable key={minutes} onPress={() => saveEta(etaUtc)} style={styles.preset}>
              <Text variant="rowTitle" color="action">
                {t('trips.delay', { minutes })}
              </Text>
              <Text variant="codeLight" color="action">
                {formatZulu(etaUtc)}
              </Text>
            </Touchable>
          );
        })}
      </Pair>
      <Heading text={t('trips.typeEta')} />
      <UtcTimeFields
        kind="eta"
        station={station}
        date={date}
        time={time}
        error={error}
        onChangeDate={(value) => {
          setDate(value);
          setError(undefined);
        }}
        onChangeTime={(value) => {
          setTime(value);
          setError(undefined);
        }}
      />
      {typedEta !== null && (
        <EtaNotices station={station} tripId={trip.id} tailNumber={trip.tailNumber} etaUtc={typedEta} />
      )}
      <Button label={t('trips.sendEta')} onPress={() => saveEta(typedEta)} />
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  preset: {
    alignItems: 'center',
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: palette.actionTint,
  },
}));
