/** The rows of a card of places: name, category, distance and rating. */
import { joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { formatGroundDistance, type NearbyPlace } from '../../../services/nearbyPlaces';
import { getPlaceIcon } from '../categoryIcons';

function RatingLabel({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <Row role="img" aria-label={t('local.rating', { rating: rating.toFixed(1) })} gap="xs">
      <Icon name="star" size={16} color="star" />
      <Text variant="bodyStrong">{rating.toFixed(1)}</Text>
    </Row>
  );
}

export function PlaceRows({ station, places }: { station: StationDetail; places: NearbyPlace[] }) {
  const navigation = useNavigation();
  return places.map((place, index) => (
    <Fragment key={place.id}>
      {index > 0 && <Divider />}
      <ListRow
        icon={getPlaceIcon(place.category)}
        tone={place.kind === 'pick' ? 'caution' : 'action'}
        title={place.name}
        detail={joinParts(place.category, formatGroundDistance(station, place))}
        accessory={place.kind === 'guide' && place.rating !== null && <RatingLabel rating={place.rating} />}
        onPress={() => navigation.navigate('Place', { stationId: station.id, placeId: place.id })}
      />
    </Fragment>
  ));
}
