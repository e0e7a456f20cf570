/** The top of Trip Detail: route, status, times, and the actions used most. */
import { formatDay, formatDuration, formatStationTime, formatZulu, toEpochMs } from '@planeside/domain/time';
import { isTripOpen } from '@planeside/domain/tripRules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactButtons } from '../../components/contact/ContactButtons';
import type { LoadedTrip } from '../../components/trips/TripLoader';
import { TripTitleRow } from '../../components/trips/TripTitleRow';
import { Button, IconButton } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useContactActions } from '../../hooks/useContactActions';
import { useNow } from '../../hooks/useNow';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/metrics';
import { UpdateEtaSheet } from './UpdateEtaSheet';

/** Without a `flexBasis`, Yoga measures a row of growing children at its parent's full width and wraps it. */
const ICON_ROW_WIDTH = 3 * MIN_TARGET_SIZE + 2 * SPACE.sm;

function TimeFact({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <Text variant="codeMedium">{value}</Text>
    </Column>
  );
}

function TripActions({ view, station }: LoadedTrip) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startCall, startMail } = useContactActions(station, view);
  const [isEtaSheetOpen, setEtaSheetOpen] = useState(false);
  const names = { station: station.name, role: t('contact.role.service').toLowerCase() };
  return (
    <Row wrap>
      <Button
        grow
        variant="tint"
        icon="update"
        label={t('trips.updateEta')}
        onPress={() => setEtaSheetOpen(true)}
        style={{ flexGrow: 100 }}
      />
      <Row style={{ flexGrow: 1, flexBasis: ICON_ROW_WIDTH }}>
        <IconButton
          grow
          icon="edit"
          label={t('trips.edit')}
          onPress={() => navigation.navigate('EditTrip', { tripId: view.trip.id })}
        />
        <IconButton grow icon="call" label={t('contact.callLabel', names)} onPress={startCall} />
        <IconButton grow icon="email" label={t('contact.emailLabel', names)} onPress={startMail} />
      </Row>
      {isEtaSheetOpen && (
        <UpdateEtaSheet view={view} station={station} onClose={() => setEtaSheetOpen(false)} />
      )}
    </Row>
  );
}

export function SummaryCard({ view, station }: LoadedTrip) {
  const { t } = useTranslation();
  const { trip, delivery } = view;
  const remainingMs = toEpochMs(trip.etaUtc) - useNow();
  const stationTime = formatStationTime(trip.etaUtc, station.timezone);
  // While a cancellation is pending, DeliveryCard has the contact buttons.
  const isCancelling = delivery?.subject === 'cancellation' && !delivery.refusal;
  // "3 h 8 min" becomes "3h 8m", which fits a third of a phone's width.
  const countdown = formatDuration(Math.abs(remainingMs)).replace(/ ([dhm])\w*/g, '$1');

  return (
    <Card>
      <TripTitleRow view={view} destinationIcao={station.icao} isLarge />
      <Divider />
      <Row gap="md" wrap>
        <TimeFact label={`${t('trips.eta')} · ${formatDay(trip.etaUtc)}`} value={formatZulu(trip.etaUtc)} />
        {stationTime !== null && (
          <TimeFact label={t('trips.inCity', { city: station.city })} value={stationTime} />
        )}
        {isTripOpen(trip) && (
          <TimeFact label={t(remainingMs >= 0 ? 'trips.arrivesIn' : 'trips.pastEta')} value={countdown} />
        )}
      </Row>
      {isTripOpen(trip) && !isCancelling && <TripActions view={view} station={station} />}
      {!isTripOpen(trip) && !isCancelling && <ContactButtons station={station} tripView={view} />}
    </Card>
  );
}
