/** The Stations screen's choices of view and order. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';

export type StationsView = 'list' | 'map';
export type StationOrder = 'name' | 'distance';

const VIEW_SEGMENTS = [
  { value: 'list', icon: 'view-list' },
  { value: 'map', icon: 'map' },
] as const;
const SEGMENT_INSET = 3;

export function ViewToggle({
  view,
  onChange,
}: {
  view: StationsView;
  onChange: (view: StationsView) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('stations.view')} style={styles.track}>
      {VIEW_SEGMENTS.map(({ value, icon }) => {
        const isSelected = value === view;
        const color = isSelected ? 'headerStart' : 'onHeader';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Icon name={icon} size={18} color={color} />
              <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
                {t(`stations.views.${value}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function OrderChips({
  order,
  onChange,
}: {
  order: StationOrder;
  onChange: (order: StationOrder) => void;
}) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('stations.order')}>
      <Chip
        label={t('stations.orders.name')}
        isSelected={order === 'name'}
        onPress={() => onChange('name')}
      />
      <Chip
        icon="near-me"
        label={t('stations.orders.distance')}
        isSelected={order === 'distance'}
        onPress={() => onChange('distance')}
      />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: palette.headerControl },
  target: { padding: SEGMENT_INSET },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE - 2 * SEGMENT_INSET,
    paddingHorizontal: SPACE.md - SEGMENT_INSET,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
  selectedSegment: { backgroundColor: palette.onHeader },
}));
