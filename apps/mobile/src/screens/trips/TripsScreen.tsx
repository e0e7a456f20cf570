/** My Trips: upcoming trips, past trips and drafts, with search. */
import { joinParts } from '@planeside/domain/requestText';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AsOfNotice, MissingData } from '../../components/FetchStatus';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { Screen } from '../../components/Screen';
import { IconButton } from '../../components/ui/Button';
import { TabHeader } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SearchBox } from '../../components/ui/SearchBox';
import { Column } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGutters } from '../../hooks/useGutters';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { UPCOMING_TRIPS_KEY, usePastTripsSync, useUpcomingTripsSync } from '../../hooks/useTrips';
import { TRIP_LISTS, type HomeTabParams, type TripListName } from '../../navigation/routes';
import { PAGE_MAX_WIDTH, SPACE } from '../../theme/metrics';
import { DraftList } from './DraftList';
import { NoTripMatch } from './NoTripMatch';
import { TripList } from './TripList';
import { useTripSearch } from './useTripSearch';

export function TripsScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<HomeTabParams, 'Trips'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gutters = useGutters();
  const list = TRIP_LISTS.find((name) => name === route.params?.list) ?? 'upcoming';
  const [query, setQuery] = useState('');
  const [filedTripId, setFiledTripId] = useState(route.params?.filedTripId);
  if (route.params?.filedTripId !== filedTripId) {
    setFiledTripId(route.params?.filedTripId);
    setQuery('');
  }

  const matches = useTripSearch(query);
  const matchingList = TRIP_LISTS.find((name) => matches[name].length > 0);
  const isSearchingPast = query !== '' && (list === 'past' || !matchingList);
  const upcomingSync = useUpcomingTripsSync();
  const pastSync = usePastTripsSync({ enabled: list === 'past' || isSearchingPast });
  useRefetchOnFocus(UPCOMING_TRIPS_KEY);

  // A search covers every past trip, not only the pages loaded so far.
  useEffect(() => {
    if (isSearchingPast) pastSync.loadMore();
  });

  const startPreArrival = () => navigation.navigate('ChooseStation');
  const selectList = (name: TripListName) => tabNavigation.setParams({ list: name });

  function renderEmptyList() {
    if (list === 'upcoming' && !upcomingSync.data) return <MissingData state={upcomingSync} />;
    if (list === 'past' && !pastSync.isComplete) return <MissingData state={pastSync} />;
    if (query !== '') {
      return (
        <NoTripMatch
          list={list}
          matchingList={matchingList}
          onSelectList={selectList}
          onClearSearch={() => setQuery('')}
        />
      );
    }
    return (
      <StateMessage
        drawing={list === 'drafts' ? 'drafts' : 'trips'}
        title={t(`trips.empty.${list}.title`)}
        text={t(`trips.empty.${list}.text`)}
        action={{ label: t('station.preArrival'), icon: 'flight-land', onPress: startPreArrival }}
      />
    );
  }

  function renderList() {
    if (matches[list].length === 0)
      return <ScrollBody onRefresh={upcomingSync.refetch}>{renderEmptyList()}</ScrollBody>;
    if (list === 'drafts') return <DraftList drafts={matches.drafts} />;
    if (list === 'upcoming')
      return <TripList key={list} views={matches.upcoming} onRefresh={upcomingSync.refetch} />;
    return (
      <TripList
        key={list}
        views={matches.past}
        onRefresh={pastSync.refetch}
        onEndReached={pastSync.loadMore}
      />
    );
  }

  const listOptions = TRIP_LISTS.map((value) => {
    const count = value === 'past' ? 0 : matches[value].length;
    return { value, label: joinParts(t(`trips.lists.${value}`), count > 0 && String(count)) };
  });

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Trips')}
          accessory={
            <IconButton variant="header" icon="add" label={t('trips.new')} onPress={startPreArrival} />
          }
        >
          <SearchBox
            label={t('trips.search')}
            placeholder={t('trips.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
        </TabHeader>
      }
    >
      <Column gap="sm" style={[styles.filters, gutters]}>
        <ChoiceChips
          label={t('common.tabs.Trips')}
          options={listOptions}
          value={list}
          onChange={selectList}
        />
        {list === 'upcoming' && <AsOfNotice state={upcomingSync} />}
        {list === 'past' && pastSync.failure !== null && matches.past.length > 0 && (
          <Notice tone="neutral" icon="history" text={t('trips.pastNotCurrent')} />
        )}
      </Column>
      {renderList()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
});
