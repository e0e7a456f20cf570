/** Favorites: the user's starred stations. */
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MissingData } from '../../components/FetchStatus';
import { Screen } from '../../components/Screen';
import { CardList } from '../../components/ui/CardList';
import { TabHeader } from '../../components/ui/Header';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useFavorites } from '../../hooks/useFavorites';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useNetwork } from '../../hooks/useNetwork';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { FAVORITES_KEY } from '../../services/favorites';
import { showToast } from '../../stores/toasts';
import { FavoriteRow } from './FavoriteRow';

function NoFavorites() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const network = useNetwork();
  const favorites = useFavorites();
  if (!network.data) return <MissingData state={network} hasTile />;
  if (!favorites.isLoaded) return <MissingData state={favorites} hasTile />;
  return (
    <StateMessage
      drawing="favorites"
      title={t('stations.noFavoritesTitle')}
      text={t('stations.noFavoritesText')}
      action={{
        label: t('stations.browse'),
        onPress: () => navigation.navigate('Home', { screen: 'Stations' }),
      }}
    />
  );
}

export function FavoritesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayoutSize();
  const now = useNow();
  const { favoriteIds, setFavorite, refetch } = useFavorites();
  const stations = useNetwork().data?.filter(({ id }) => favoriteIds.has(id)) ?? [];
  useRefetchOnFocus(FAVORITES_KEY);

  function removeFavorite({ id, name }: StationDetail): void {
    setFavorite(id, false);
    showToast(t('stations.removedFavorite', { name }), {
      label: t('common.undo'),
      onPress: () => setFavorite(id, true),
    });
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.Favorites')} />}>
      {stations.length === 0 ? (
        <ScrollBody onRefresh={refetch}>
          <NoFavorites />
        </ScrollBody>
      ) : (
        <GestureHandlerRootView>
          <CardList
            sections={[{ title: t('stations.stationCount', { count: stations.length }), items: stations }]}
            columnCount={isWide ? 2 : 1}
            getKey={({ id }) => id}
            renderItem={(station) => (
              <FavoriteRow
                // A recycled cell must not inherit another station's swipe offset.
                key={station.id}
                station={station}
                now={now}
                onOpen={() => navigation.navigate('Station', { stationId: station.id })}
                onRemove={() => removeFavorite(station)}
              />
            )}
            onRefresh={refetch}
          />
        </GestureHandlerRootView>
      )}
    </Screen>
  );
}
