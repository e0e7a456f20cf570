/** Station Detail, Services: amenities by category. A requestable one opens the form with it ticked. */
import type { Amenity, StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AsOfNotice } from '../../components/FetchStatus';
import { Card } from '../../components/ui/Card';
import { Icon, IconTile } from '../../components/ui/Icon';
import { CardColumns, ScrollBody } from '../../components/ui/ScrollBody';
import { Row } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStation } from '../../hooks/useNetwork';
import { createStyleHook } from '../../hooks/useTheme';
import { showStationContacts } from '../../stores/contactSheet';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/metrics';
import { filterByCategory, listCategories } from '../../utils/categories';
import { getAmenityIcon } from './categoryIcons';

function AmenityRow({ station, amenity }: { station: StationDetail; amenity: Amenity }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const service = amenity.label;

  if (!amenity.requestable || station.retired) {
    return (
      <View style={styles.row}>
        <Text grow>{service}</Text>
        <Icon name="check" color="good" />
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('PreArrival', { stationId: station.id, service })}
      style={styles.row}
    >
      <Text grow>{service}</Text>
      <Text variant="label" color="action">
        {t('amenities.request')}
      </Text>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

function CategoryCard({ station, category }: { station: StationDetail; category: string }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile name={getAmenityIcon(category)} size={36} />
        <Text role="heading" variant="rowTitle" grow>
          {category}
        </Text>
      </Row>
      <View>
        {filterByCategory(station.amenities, category).map((amenity, index) => (
          <AmenityRow key={index} station={station} amenity={amenity} />
        ))}
      </View>
    </Card>
  );
}

/** The index of the first category in the second column, chosen to even out the columns' row counts. */
function getSplitIndex(amenities: Amenity[], categories: string[]): number {
  let remainingRowCount = (amenities.length + categories.length) / 2;
  for (const [index, category] of categories.entries()) {
    const rowCount = filterByCategory(amenities, category).length + 1;
    if (remainingRowCount < rowCount / 2) return index;
    remainingRowCount -= rowCount;
  }
  return categories.length;
}

export function ServicesTab({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const stationState = useStation(station.id);
  const categories = listCategories(station.amenities);
  const cards = categories.map((category) => (
    <CategoryCard key={category} station={station} category={category} />
  ));
  const splitIndex = getSplitIndex(station.amenities, categories);

  return (
    <ScrollBody onRefresh={stationState.refetch}>
      {cards.length > 0 ? (
        <CardColumns first={cards.slice(0, splitIndex)} second={cards.slice(splitIndex)} />
      ) : (
        <StateMessage
          drawing="search"
          title={t('amenities.emptyTitle')}
          text={t('amenities.emptyText')}
          action={{
            variant: 'tint',
            icon: 'call',
            label: t('amenities.contact'),
            onPress: () => showStationContacts(station),
          }}
        />
      )}
      <AsOfNotice state={stationState} />
    </ScrollBody>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { paddingBottom: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.cardBorder,
  },
}));
