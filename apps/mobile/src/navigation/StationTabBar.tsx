/** The row of tabs under a station's header. It scrolls sideways when large text makes it too wide. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createStyleHook } from '../hooks/useTheme';
import { FORM_MAX_WIDTH, MIN_TARGET_SIZE, SPACE } from '../theme/metrics';
import type { StationTabParams } from './routes';
import { selectTab } from './selectTab';

export function StationTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(navigation, route)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text variant="label" color={isSelected ? 'action' : 'secondary'}>
                {t(`station.tabs.${route.name as keyof StationTabParams}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.cardBorder, backgroundColor: palette.card },
  scroller: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.xs,
    paddingTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: palette.card,
  },
  selectedTab: { borderBottomColor: palette.accent },
}));
