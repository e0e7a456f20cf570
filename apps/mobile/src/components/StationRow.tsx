/** One station in a list: code, name, place, local time and a way to contact it. */
import { METERS_PER_NAUTICAL_MILE } from '@planeside/domain/geo';
import { formatNumber } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { formatStationTime } from '@planeside/domain/time';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { showStationContacts } from '../stores/contactSheet';
import { RADIUS, SPACE } from '../theme/metrics';
import { SavedDiagramMark } from './diagram/SavedDiagramMark';
import { IconButton } from './ui/Button';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Column, Row } from './ui/Stack';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

/** Below this window width, at normal text size, the time moves under the name. */
const SIDE_COLUMN_MIN_WIDTH = 370;

export function IcaoTile({ icao }: { icao: string }) {
  return (
    <View style={useStyles().tile}>
      <Text variant="codeSmall" color="action" maxFontSizeMultiplier={1.3}>
        {icao}
      </Text>
    </View>
  );
}

interface StationRowProps {
  station: StationDetail;
  /** Shows the star. */
  isFavorite?: boolean;
  /** The distance from the user. */
  distanceM?: number;
  now: number;
  onOpen: (station: StationDetail) => void;
  /** A second button, after the contact button. */
  accessory?: ReactNode;
}

export const StationRow = memo(function StationRow(props: StationRowProps) {
  const { station, isFavorite, distanceM, now, onOpen, accessory } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasSideColumn = !accessory && distanceM === undefined && width / fontScale >= SIDE_COLUMN_MIN_WIDTH;

  const facts = (
    <View style={hasSideColumn ? styles.factColumn : styles.factLine}>
      <Text variant="codeLight" color="secondary" maxFontSizeMultiplier={1.3}>
        {formatStationTime(now, station.timezone)}
      </Text>
      <Row gap="xs">
        {distanceM !== undefined && (
          <Text variant="label" color="action" maxFontSizeMultiplier={1.3}>
            {t('stations.distance', {
              distance: formatNumber(Math.round(distanceM / METERS_PER_NAUTICAL_MILE)),
            })}
          </Text>
        )}
        <SavedDiagramMark station={station} now={now} />
        {isFavorite && <Icon name="star" size={18} color="star" />}
      </Row>
    </View>
  );
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={isFavorite ? t('stations.favorite') : undefined}
        onPress={() => onOpen(station)}
        style={styles.summary}
      >
        <IcaoTile icao={station.icao} />
        <Column grow>
          <Text variant="rowTitle" numberOfLines={2}>
            {station.name}
          </Text>
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {station.city}, {station.countryName}
          </Text>
          {!hasSideColumn && facts}
        </Column>
        {hasSideColumn && facts}
      </Touchable>
      <IconButton
        variant="plain"
        icon="call"
        label={t('contact.contactStation', { station: station.name })}
        onPress={() => showStationContacts(station)}
      />
      {accessory}
    </Card>
  );
});

const useStyles = createStyleHook((palette) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.md,
  },
  factColumn: { alignItems: 'flex-end' },
  factLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  tile: {
    minWidth: 50,
    minHeight: 48,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: palette.actionTint,
  },
}));
