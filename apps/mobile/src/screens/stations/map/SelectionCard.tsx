/** The card over the map for the selected station, or for each station at the selected airport. */
import { getOpeningStatus } from '@planeside/domain/openingHours';
import type { StationDetail } from '@planeside/domain/station';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { OpeningChip } from '../../../components/OpeningChip';
import { IcaoTile } from '../../../components/StationRow';
import { Button, IconButton } from '../../../components/ui/Button';
import { Card, Divider } from '../../../components/ui/Card';
import { Pair } from '../../../components/ui/Pair';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { useContactActions } from '../../../hooks/useContactActions';
import { useNow } from '../../../hooks/useNow';
import { createStyleHook } from '../../../hooks/useTheme';
import { SPACE } from '../../../theme/metrics';

interface StationSummaryProps {
  station: StationDetail;
  onOpen: (station: StationDetail) => void;
  accessory: ReactNode;
}

function StationSummary({ station, onOpen, accessory }: StationSummaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { startCall } = useContactActions(station);
  const openingStatus = getOpeningStatus(station, useNow());
  return (
    <>
      <Row gap="md">
        <IcaoTile icao={station.icao} />
        <Column grow gap="xs">
          <Text variant="rowTitle">{station.name}</Text>
          <Row wrap style={styles.hours}>
            <OpeningChip status={openingStatus} />
            <Text variant="detail" color="secondary">
              {station.hours}
            </Text>
          </Row>
        </Column>
        {accessory}
      </Row>
      <Pair>
        <Button
          variant="tint"
          icon="call"
          label={t('stations.map.call')}
          aria-label={t('stations.map.callStation', { name: station.name })}
          onPress={startCall}
          style={styles.button}
        />
        <Button
          label={t('stations.map.open')}
          aria-label={t('stations.map.openStation', { name: station.name })}
          onPress={() => onOpen(station)}
          style={styles.button}
        />
      </Pair>
    </>
  );
}

interface SelectionCardProps {
  stations: StationDetail[];
  onOpen: (station: StationDetail) => void;
  onClose: () => void;
}

export function SelectionCard({ stations, onOpen, onClose }: SelectionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A press on the map does not close the card: Apple Maps reports one for each marker press too.
  const closeButton = (
    <IconButton
      variant="plain"
      icon="close"
      color="secondary"
      label={t('common.close')}
      onPress={onClose}
      style={styles.closeButton}
    />
  );
  return (
    <Card aria-live="polite" style={styles.card}>
      <ScrollView contentContainerStyle={styles.content}>
        {stations.map((station, index) => (
          <Fragment key={station.id}>
            {index > 0 && <Divider />}
            <StationSummary station={station} onOpen={onOpen} accessory={index === 0 && closeButton} />
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: 0,
    paddingVertical: 0,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
  content: { gap: SPACE.md, padding: SPACE.md },
  hours: { rowGap: SPACE.xs },
  button: { minHeight: 48, paddingHorizontal: SPACE.sm },
  closeButton: { alignSelf: 'flex-start', marginTop: -SPACE.sm, marginHorizontal: -SPACE.sm },
}));
