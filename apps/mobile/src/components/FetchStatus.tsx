/** What a screen shows when its data is missing or could not be refreshed. */
import { formatTimestamp, MINUTE_MS } from '@planeside/domain/time';
import { useIsFetching } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasElapsed } from '../hooks/useHasElapsed';
import { useNow } from '../hooks/useNow';
import type { FetchState, ResourceState } from '../hooks/useResource';
import { useConnectionStore } from '../stores/connection';
import { LoadingCards } from './ui/LoadingCards';
import { Notice } from './ui/Notice';
import { StateMessage } from './ui/StateMessage';

const REFRESH_GRACE_MS = 1500;
const MAX_UNMARKED_AGE_MS = 10 * MINUTE_MS;

/** Stands in for data that the device does not have: a skeleton, or the offline or failed state. */
export function MissingData({
  state,
  ...skeleton
}: { state: FetchState } & ComponentProps<typeof LoadingCards>) {
  const { t } = useTranslation();
  if (!state.failure) return <LoadingCards {...skeleton} />;
  return (
    <StateMessage
      drawing={state.failure}
      title={t(`common.${state.failure}Title`)}
      text={t(`common.${state.failure}Text`)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void state.refetch() }}
    />
  );
}

/** Dates cached data while it cannot be refreshed. Renders nothing otherwise. */
export function AsOfNotice({ state, isStrip }: { state: ResourceState<unknown>; isStrip?: boolean }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  // On a hanging connection, a request can take its whole timeout to fail.
  const isFetching = useIsFetching({ queryKey: [state.key] }) > 0;
  const isOverdue =
    useHasElapsed(REFRESH_GRACE_MS) && isFetching && now - state.fetchedAt > MAX_UNMARKED_AGE_MS;
  if (state.data === undefined || (isOnline && !state.failure && !isOverdue)) return null;
  return (
    <Notice
      isStrip={isStrip}
      tone="neutral"
      icon="history"
      text={t('common.asOf', { time: formatTimestamp(state.fetchedAt, now) })}
    />
  );
}
