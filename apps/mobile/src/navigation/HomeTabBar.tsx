/** The five main tabs: a bar at the foot of a phone, a rail at the side of a tablet. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '../components/illustrations/Brand';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useInbox } from '../hooks/useInbox';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { createStyleHook } from '../hooks/useTheme';
import { RADIUS, SPACE } from '../theme/metrics';
import type { HomeTabParams } from './routes';
import { selectTab } from './selectTab';

const TAB_ICONS: Record<keyof HomeTabParams, IconName> = {
  Stations: 'flight-land',
  Favorites: 'star',
  Trips: 'luggage',
  Inbox: 'notifications',
  Profile: 'person',
};

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayoutSize();
  const unreadCount = useInbox().data?.unreadCount ?? 0;
  const frameStyle = isWide
    ? [
        styles.rail,
        { paddingTop: insets.top + SPACE.md, paddingLeft: insets.left, paddingBottom: insets.bottom },
      ]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View style={frameStyle}>
      {isWide && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
      {isWide && <BrandMark size={44} />}
      <View role="tablist" style={isWide ? styles.railTabs : styles.barTabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof HomeTabParams;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'action' : 'secondary';
          const count = name === 'Inbox' ? unreadCount : 0;
          const badgeText = count > 99 ? '99+' : String(count);
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={count > 0 ? t('common.unreadTab', { label, badgeText }) : label}
              onPress={() => selectTab(navigation, route)}
              style={styles.tab}
            >
              <View style={[styles.iconBox, isSelected && styles.selectedIconBox]}>
                <Icon name={TAB_ICONS[name]} size={22} color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </Text>
              {count > 0 && (
                <View style={styles.badge}>
                  <Text variant="caption" color="card" allowFontScaling={false}>
                    {badgeText}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.cardBorder, backgroundColor: palette.card },
  barTabs: { flexDirection: 'row', paddingVertical: 6 },
  rail: {
    alignItems: 'center',
    gap: SPACE.sm,
    borderRightWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: -1,
    backgroundColor: palette.headerStart,
  },
  railTabs: { flex: 1, width: 84, maxHeight: 380 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  iconBox: {
    width: 36,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedIconBox: { backgroundColor: palette.actionTint },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -27,
    marginLeft: 6,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.danger,
  },
}));
