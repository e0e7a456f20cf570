/** What a press on a custom tab bar does. */
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

export function selectTab(
  navigation: BottomTabBarProps['navigation'],
  route: { key: string; name: string },
): void {
  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
  navigation.navigate(route.name);
}
