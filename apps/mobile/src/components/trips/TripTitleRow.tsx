/** A trip's route, and one chip for where it stands: on this device or with the station. */
import type { TripStatus } from '@planeside/domain/trip';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TripView } from '../../services/outbox/tripViews';
import type { Tone } from '../../theme/palette';
import { StatusChip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const STATUS_TONES: Record<TripStatus | 'draft' | 'pending' | 'refused', Tone> = {
  draft: 'neutral',
  pending: 'caution',
  refused: 'danger',
  submitted: 'info',
  confirmed: 'good',
  changed: 'caution',
  cancelled: 'neutral',
  completed: 'neutral',
};

interface RouteRowProps {
  originIcao: string;
  destinationIcao: string | undefined;
  /** Shown after the route. */
  stationName?: string;
  status: keyof typeof STATUS_TONES;
  isLarge?: boolean;
}

const UNKNOWN_ICAO = '····';

export function RouteRow({ originIcao, destinationIcao, stationName, status, isLarge }: RouteRowProps) {
  const { t } = useTranslation();
  const variant = isLarge ? 'codeLarge' : 'codeMedium';
  return (
    <Row justify="space-between" wrap>
      <Row style={{ flexShrink: 1 }}>
        <Text variant={variant}>{originIcao || UNKNOWN_ICAO}</Text>
        <View style={{ transform: [{ rotate: '90deg' }] }}>
          <Icon name="flight" color="secondary" />
        </View>
        <Text variant={variant}>{destinationIcao ?? UNKNOWN_ICAO}</Text>
        {stationName !== undefined && <Text color="secondary">{stationName}</Text>}
      </Row>
      <StatusChip tone={STATUS_TONES[status]} label={t(`trips.status.${status}`)} />
    </Row>
  );
}

export function TripTitleRow({
  view,
  ...props
}: { view: TripView } & Pick<RouteRowProps, 'destinationIcao' | 'stationName' | 'isLarge'>) {
  const { trip, delivery } = view;
  const deliveryStatus = delivery?.refusal ? 'refused' : 'pending';
  return (
    <RouteRow {...props} originIcao={trip.originIcao} status={delivery ? deliveryStatus : trip.status} />
  );
}
