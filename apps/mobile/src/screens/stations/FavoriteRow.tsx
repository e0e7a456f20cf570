/** A favorite station, removed by a swipe to the left or by its star button. */
import type { StationDetail } from '@planeside/domain/station';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StationRow } from '../../components/StationRow';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/metrics';

const REMOVAL_DISTANCE = 110;

interface FavoriteRowProps {
  station: StationDetail;
  now: number;
  onOpen: () => void;
  onRemove: () => void;
}

function RemovalBackdrop() {
  const { t } = useTranslation();
  return (
    <Row aria-hidden grow justify="flex-end" style={useStyles().backdrop}>
      <Icon name="star-border" color="danger" />
      <Text variant="bodyStrong" color="danger">
        {t('stations.remove')}
      </Text>
    </Row>
  );
}

export function FavoriteRow({ station, now, onOpen, onRemove }: FavoriteRowProps) {
  const { t } = useTranslation();
  // Releasing a mouse after a swipe also presses the row.
  const isSwiping = useRef(false);
  return (
    <Swipeable
      rightThreshold={REMOVAL_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <RemovalBackdrop />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={onRemove}
    >
      <StationRow
        station={station}
        now={now}
        onOpen={() => {
          if (!isSwiping.current) onOpen();
        }}
        accessory={
          <IconButton
            variant="plain"
            icon="star"
            color="star"
            label={t('stations.removeFavorite', { name: station.name })}
            onPress={onRemove}
          />
        }
      />
    </Swipeable>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { paddingHorizontal: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: palette.dangerTint },
}));
