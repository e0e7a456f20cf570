/** One NOTAM with its validity and schedule. A long text starts folded. */
import { joinParts } from '@planeside/domain/requestText';
import { formatTimestamp } from '@planeside/domain/time';
import type { Notam } from '@planeside/domain/weather';
import { isNotamUpcoming } from '@planeside/domain/weatherRules';
import type { TFunction } from 'i18next';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Divider } from '../../../components/ui/Card';
import { StatusChip } from '../../../components/ui/Chip';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';

const FOLDED_LINE_COUNT = 4;
const MAX_UNFOLDED_LENGTH = 220;

/** A schedule is free text that is never evaluated, so a scheduled notice is not called in force. */
function getStateKey(notam: Notam, now: number) {
  if (isNotamUpcoming(notam, now)) return 'upcoming';
  return notam.schedule ? 'scheduled' : 'inForce';
}

function describeEnd({ validTo, isPermanent, isEndEstimated }: Notam, now: number, t: TFunction): string {
  if (!validTo) return t(isPermanent ? 'weather.notams.permanent' : 'weather.notams.untilFurtherNotice');
  return t(isEndEstimated ? 'weather.notams.untilEstimated' : 'weather.notams.until', {
    time: formatTimestamp(validTo, now),
  });
}

function NotamText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const isLong = text.length > MAX_UNFOLDED_LENGTH || text.split('\n').length > FOLDED_LINE_COUNT + 2;
  return (
    <Column align="flex-start">
      {/* Android ignores the ellipsis of selectable text. */}
      <Text
        variant="codeLight"
        selectable={!isLong || isExpanded}
        numberOfLines={isLong && !isExpanded ? FOLDED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Button
          variant="plain"
          icon={isExpanded ? 'expand-less' : 'expand-more'}
          label={t(isExpanded ? 'weather.notams.collapse' : 'weather.notams.expand')}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

export const NotamRow = memo(function NotamRow({ notam, now }: { notam: Notam; now: number }) {
  const { t } = useTranslation();
  const { number, text, validFrom, schedule, closure } = notam;
  const stateKey = getStateKey(notam, now);
  return (
    <Column role="listitem" gap="sm">
      <Divider />
      <Row wrap justify="space-between">
        <Row wrap style={{ flexShrink: 1 }}>
          <Text variant="codeSmall">{number}</Text>
          {closure && <StatusChip tone="danger" label={t(`weather.notams.closures.${closure}`)} />}
        </Row>
        <Text variant="caption" color={stateKey === 'upcoming' ? 'info' : 'secondary'}>
          {t(`weather.notams.${stateKey}`)}
        </Text>
      </Row>
      <NotamText text={text} />
      {schedule !== null && (
        <Row align="flex-start">
          <Icon name="schedule" size={18} color="caution" />
          <Text variant="label" color="caution" grow>
            {t('weather.notams.schedule', { schedule })}
          </Text>
        </Row>
      )}
      <Text variant="detail" color="secondary">
        {joinParts(
          validFrom && t('weather.notams.from', { time: formatTimestamp(validFrom, now) }),
          describeEnd(notam, now, t),
        )}
      </Text>
    </Column>
  );
});
