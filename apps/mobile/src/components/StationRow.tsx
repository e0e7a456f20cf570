/** One station in a list: code, name, place, local time and a way to contact it. */
import type { StationDetail } from '@planeside/domain/station';
import { formatStationTime } from '@planeside/domain/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/useTheme';
import { showStationContacts } from '../stores/contactSheet';
import { RADIUS, SPACE } from '../theme/metrics';
import { IconButton } from './ui/Button';
import { Card } from './ui/Card';
import { Icon } from './ui/Icon';
import { Column } from './ui/Stack';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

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
  isFavorite: boolean;
  now: number;
  onOpen: (station: StationDetail) => void;
}

export const StationRow = memo(function StationRow({ station, isFavorite, now, onOpen }: StationRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
        </Column>
        <Column align="flex-end">
          <Text variant="codeLight" color="secondary" maxFontSizeMultiplier={1.3}>
            {formatStationTime(now, station.timezone)}
          </Text>
          {isFavorite && <Icon name="star" size={18} color="star" />}
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon="call"
        label={t('contact.contactStation', { station: station.name })}
        onPress={() => showStationContacts(station)}
      />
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
