/** A stand-in for the system's date picker: one month of UTC days. */
import { DAY_MS, formatDate, formatIsoDate, WEEKDAYS } from '@planeside/domain/time';
import { IconButton } from '@planeside/mobile/src/components/ui/Button';
import { Column, Row } from '@planeside/mobile/src/components/ui/Stack';
import { Text } from '@planeside/mobile/src/components/ui/Text';
import { Touchable } from '@planeside/mobile/src/components/ui/Touchable';
import { createStyleHook } from '@planeside/mobile/src/hooks/useTheme';
import type { DatePickerProps } from '@planeside/mobile/src/platform/platform';
import { MIN_TARGET_SIZE, RADIUS } from '@planeside/mobile/src/theme/metrics';
import { useState } from 'react';
import { View } from 'react-native';

const CELL_COUNT = 6 * 7;

export function Calendar({ date, minDate, maxDate, onPick }: DatePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(date.slice(0, 7));
  const firstDay = new Date(`${month}-01`);
  const getDayAt = (dayOffset: number) => formatIsoDate(firstDay.getTime() + dayOffset * DAY_MS);
  const leadingCellCount = (firstDay.getUTCDay() + 6) % 7;
  const days = Array.from({ length: CELL_COUNT }, (_, index) => getDayAt(index - leadingCellCount));

  return (
    <Column gap="sm">
      <Row>
        <Text variant="rowTitle" grow>
          {firstDay.toLocaleDateString('en-US', { month: 'long', year: 'numeric', timeZone: 'UTC' })}
        </Text>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={minDate.startsWith(month)}
          onPress={() => setMonth(getDayAt(-1).slice(0, 7))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={maxDate.startsWith(month)}
          onPress={() => setMonth(getDayAt(31).slice(0, 7))}
        />
      </Row>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <View key={weekday} style={styles.cell}>
            <Text variant="caption" color="secondary">
              {weekday}
            </Text>
          </View>
        ))}
        {days.map((day) =>
          day.startsWith(month) ? (
            <Touchable
              key={day}
              aria-label={formatDate(day)}
              disabled={day < minDate || day > maxDate}
              onPress={() => onPick(day)}
              style={[styles.cell, day === date && styles.selectedCell]}
            >
              <Text variant="rowTitle" color={day === date ? 'onAction' : 'text'}>
                {Number(day.slice(8))}
              </Text>
            </Touchable>
          ) : (
            <View key={day} style={styles.cell} />
          ),
        )}
      </View>
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedCell: { borderRadius: RADIUS.control, backgroundColor: palette.action },
}));
