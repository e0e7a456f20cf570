/** The row of the Profile tab that leads to Offline diagrams. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ui/ListRow';
import { useSavedAirports } from '../../hooks/useSavedAirports';

export function OfflineDiagramsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { summary } = useSavedAirports();
  return (
    <ListRow
      icon="offline-pin"
      title={t('diagram.offline.title')}
      detail={summary}
      onPress={() => navigation.navigate('OfflineDiagrams')}
    />
  );
}
