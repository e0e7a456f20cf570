/** The airport's NOTAMs, closures first, with a search box and a filter. */
import type { Notam } from '@planeside/domain/weather';
import {
  hasNotamEnded,
  isNotamUpcoming,
  isPartOutdated,
  searchNotams,
  sortNotams,
} from '@planeside/domain/weatherRules';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { SearchBox } from '../../../components/ui/SearchBox';
import { Column, Row } from '../../../components/ui/Stack';
import type { ReportProps } from '../../../components/weather/WeatherNotices';
import { createStyleHook } from '../../../hooks/useTheme';
import { RADIUS } from '../../../theme/metrics';
import { NotamRow } from './NotamRow';
import { PartCard, PartMessage } from './PartCard';

/** A large airport has hundreds of notices, and the card is not a virtualized list. */
const FIRST_PAGE_SIZE = 12;
const NEXT_PAGE_SIZE = 50;
const FILTERS = ['all', 'inForce', 'upcoming'] as const;

function NotamList({ notams, now }: { notams: Notam[]; now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);

  const matches = searchNotams(notams, query);
  const notamsByFilter = {
    all: matches,
    inForce: matches.filter((notam) => !isNotamUpcoming(notam, now)),
    upcoming: matches.filter((notam) => isNotamUpcoming(notam, now)),
  };
  const listed = notamsByFilter[filter];
  return (
    <>
      <View style={styles.searchFrame}>
        <SearchBox
          label={t('weather.notams.search')}
          placeholder={t('weather.notams.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <Row wrap role="radiogroup" aria-label={t('weather.notams.filter')}>
        {FILTERS.map((name) => (
          <Chip
            key={name}
            label={t(`weather.notams.filters.${name}`, { count: notamsByFilter[name].length })}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </Row>
      {listed.length === 0 ? (
        <PartMessage icon="search-off" text={t('weather.notams.noMatch')} />
      ) : (
        <Column role="list" gap="md">
          {listed.slice(0, visibleCount).map((notam) => (
            <NotamRow key={notam.id} notam={notam} now={now} />
          ))}
        </Column>
      )}
      {listed.length > visibleCount && (
        <Button
          variant="tint"
          label={t('weather.notams.showMore', { count: listed.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + NEXT_PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function NotamCard({ report, now }: ReportProps) {
  const { t } = useTranslation();
  const notams = useMemo(
    () => sortNotams(report.notams?.filter((notam) => !hasNotamEnded(notam, now)) ?? [], now),
    [report.notams, now],
  );
  // An old list that is empty says nothing about the present.
  const emptyText = t(
    isPartOutdated(report, 'notams', now) ? 'weather.notams.noneOutdated' : 'weather.notams.none',
  );
  return (
    <PartCard report={report} now={now} part="notams">
      {notams.length > 0 ? (
        <NotamList notams={notams} now={now} />
      ) : (
        <PartMessage icon="remove-circle-outline" text={emptyText} />
      )}
    </PartCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  searchFrame: { borderWidth: 1, borderRadius: RADIUS.control + 1, borderColor: palette.fieldBorder },
}));
