/** A UTC date and a typed time, with the station's own time beneath. */
import { MAX_ETA_DAYS_AHEAD } from '@planeside/domain/requestRules';
import type { Station } from '@planeside/domain/station';
import { DAY_MS, formatDayClock, formatIsoDate, toWallClock } from '@planeside/domain/time';
import { parseTypedTime } from '@planeside/domain/typedInput';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { parseUtcInstant } from '../../services/requestForm/parseForm';
import { SPACE } from '../../theme/metrics';
import { Notice } from '../ui/Notice';
import { Pair } from '../ui/Pair';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DateField } from './DateField';
import { FieldError } from './FieldFrame';
import { TextField } from './TextField';

function StationTimeNotice({ instant, station }: { instant: string; station: Station }) {
  const { t } = useTranslation();
  const wallClock = toWallClock(instant, station.timezone);
  if (!wallClock) return null;
  const [stationDay, utcDay] = [formatIsoDate(wallClock), formatIsoDate(instant)];
  const otherDayKey = stationDay < utcDay ? 'dayBefore' : 'dayAfter';
  const text = t(`prearrival.stationTime.${stationDay === utcDay ? 'sameDay' : otherDayKey}`, {
    time: formatDayClock(wallClock),
    city: station.city,
  });
  return <Notice tone="info" icon="schedule" text={text} />;
}

interface UtcTimeFieldsProps {
  kind: 'eta' | 'etd';
  station: Station;
  date: string;
  time: string;
  error: string | undefined;
  onChangeDate: (date: string) => void;
  onChangeTime: (time: string) => void;
  onBlur?: () => void;
  timeRef?: Ref<TextInput>;
}

export function UtcTimeFields({
  kind,
  station,
  date,
  time,
  error,
  onChangeDate,
  onChangeTime,
  onBlur,
  timeRef,
}: UtcTimeFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const today = formatIsoDate(now);
  const instant = parseUtcInstant(date, time);

  function handleBlur(): void {
    const normalizedTime = parseTypedTime(time) ?? time;
    if (normalizedTime !== time) onChangeTime(normalizedTime);
    onBlur?.();
  }

  return (
    <Column gap="sm">
      <Pair firstWeight={1.5}>
        <DateField
          label={t(`prearrival.${kind}Date`)}
          date={date}
          minDate={date < today ? date : today}
          maxDate={formatIsoDate(now + MAX_ETA_DAYS_AHEAD * DAY_MS)}
          onChange={onChangeDate}
        />
        <TextField
          ref={timeRef}
          label={t(`prearrival.${kind}Time`)}
          placeholder={t('prearrival.timePlaceholder')}
          isCode
          inputMode="numeric"
          value={time}
          error={error}
          hidesErrorText
          onChangeText={onChangeTime}
          onBlur={handleBlur}
          accessory={
            <Text
              aria-hidden
              variant="detail"
              color="secondary"
              style={{ marginLeft: -SPACE.sm, marginRight: SPACE.md }}
            >
              Z
            </Text>
          }
        />
      </Pair>
      {error !== undefined && <FieldError message={error} />}
      {instant !== null && <StationTimeNotice instant={instant} station={station} />}
    </Column>
  );
}
