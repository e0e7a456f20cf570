/** A `refreshControl` whose spinner shows only for a refresh that the user started. */
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { usePalette } from '../../hooks/useTheme';

/** On Android the scroll view passes itself and its style to this element, so other props are forwarded. */
export function PullToRefresh({ onRefresh, ...props }: { onRefresh: () => Promise<unknown> }) {
  const [isRefreshing, setRefreshing] = useState(false);
  const runAction = useAction();

  function startRefresh(): void {
    setRefreshing(true);
    runAction('refresh', () => onRefresh().finally(() => setRefreshing(false)));
  }
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={usePalette().secondary}
    />
  );
}
