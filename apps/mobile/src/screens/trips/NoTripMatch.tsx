/** Says that a search found nothing in one list, and leads to another list that has a match. */
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/ui/StateMessage';
import type { TripListName } from '../../navigation/routes';

interface NoTripMatchProps {
  list: TripListName;
  matchingList: TripListName | undefined;
  onSelectList: (list: TripListName) => void;
  onClearSearch: () => void;
}

export function NoTripMatch({ list, matchingList, onSelectList, onClearSearch }: NoTripMatchProps) {
  const { t } = useTranslation();
  const action = matchingList
    ? { label: t(`trips.otherMatch.${matchingList}.action`), onPress: () => onSelectList(matchingList) }
    : { label: t('trips.showAll'), onPress: onClearSearch };
  return (
    <StateMessage
      drawing="search"
      title={t(`trips.noMatchTitle.${list}`)}
      text={t(matchingList ? `trips.otherMatch.${matchingList}.text` : 'trips.noMatchText')}
      action={{ ...action, variant: 'tint' }}
    />
  );
}
