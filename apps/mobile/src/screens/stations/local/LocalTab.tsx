/** Station Detail, Local: the operator's picks, then the area guide. */
import type { Guide } from '@planeside/domain/guide';
import type { StationDetail } from '@planeside/domain/station';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AsOfNotice } from '../../../components/FetchStatus';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { LoadingCards } from '../../../components/ui/LoadingCards';
import { CardColumns, ScrollBody } from '../../../components/ui/ScrollBody';
import { Row } from '../../../components/ui/Stack';
import { StateMessage } from '../../../components/ui/StateMessage';
import { Text } from '../../../components/ui/Text';
import { useGuide } from '../../../hooks/useGuide';
import type { ResourceState } from '../../../hooks/useResource';
import { listGuidePlaces, listPicks } from '../../../services/nearbyPlaces';
import { filterByCategory, listCategories } from '../../../utils/categories';
import { ChipBar } from '../ChipBar';
import { PlaceRows } from './PlaceRows';

/** Says why the guide has no entries. Only a successful answer leads to "No entries nearby". */
function MissingGuide({ guide }: { guide: ResourceState<Guide> }) {
  const { t } = useTranslation();
  const { data, failure } = guide;
  if (!failure && (!data || data.status === 'pending')) return <LoadingCards hasTile cardCount={3} />;

  const reason = failure ?? (data?.status === 'unset' ? 'unset' : 'empty');
  return (
    <Card title={t('local.guide')}>
      <StateMessage
        drawing={failure ?? 'places'}
        title={t(`local.${reason}Title`)}
        text={t(`local.${reason}Text`)}
        action={
          failure
            ? {
                variant: 'tint',
                icon: 'refresh',
                label: t('common.retry'),
                onPress: () => void guide.refetch(),
              }
            : undefined
        }
      />
    </Card>
  );
}

export function LocalTab({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const guide = useGuide(station.id);
  const [chosenCategory, setCategory] = useState<string | null>(null);

  const allPicks = listPicks(station);
  const allEntries = listGuidePlaces(guide.data);
  const categories = listCategories([...allPicks, ...allEntries]);
  // A refresh can remove the chosen category.
  const category = categories.find((listed) => listed === chosenCategory) ?? null;
  const picks = category ? filterByCategory(allPicks, category) : allPicks;
  const entries = category ? filterByCategory(allEntries, category) : allEntries;

  const picksCard = picks.length > 0 && (
    <Card title={t('local.picks')}>
      <PlaceRows station={station} places={picks} />
    </Card>
  );
  const entriesCard = entries.length > 0 && (
    <Card
      title={t('local.guide')}
      accessory={
        <Text variant="detail" color="secondary">
          {t('local.credit', { source: guide.data?.credit })}
        </Text>
      }
    >
      <AsOfNotice state={guide} />
      <PlaceRows station={station} places={entries} />
    </Card>
  );
  const guideCard = allEntries.length > 0 ? entriesCard : <MissingGuide guide={guide} />;

  return (
    <>
      {categories.length > 1 && (
        <ChipBar>
          <Row role="radiogroup" aria-label={t('local.category')}>
            {[null, ...categories].map((option) => (
              <Chip
                key={option ?? ''}
                label={option ?? t('local.allCategories')}
                isSelected={option === category}
                onPress={() => setCategory(option)}
              />
            ))}
          </Row>
        </ChipBar>
      )}
      <ScrollBody key={category} onRefresh={guide.refetch}>
        {picksCard && guideCard ? (
          <CardColumns first={picksCard} second={guideCard} />
        ) : (
          picksCard || guideCard
        )}
      </ScrollBody>
    </>
  );
}
