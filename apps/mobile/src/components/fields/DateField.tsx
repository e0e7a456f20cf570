/** A UTC day, chosen with the system's date picker. */
import { formatDate, formatWeekday } from '@planeside/domain/time';
import { use, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { ColorSchemeContext } from '../../hooks/useTheme';
import type { DatePickerProps } from '../../platform/platform';
import { SPACE } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';

interface DateFieldProps extends Pick<DatePickerProps, 'date' | 'minDate' | 'maxDate'> {
  label: string;
  onChange: (date: string) => void;
}

export function DateField({ label, date, minDate, maxDate, onChange }: DateFieldProps) {
  const { presentation, Component: Picker } = usePlatform().datePicker;
  const colorScheme = use(ColorSchemeContext);
  // Fixed while the picker is open, because Android's dialog resets itself when its props change.
  const [pickerProps, setPickerProps] = useState<DatePickerProps | null>(null);
  const boxStyle = useFieldBoxStyle({ isFocused: pickerProps !== null });
  const text = `${formatWeekday(date)} ${formatDate(date)}`;

  const closePicker = () => setPickerProps(null);

  function pickDate(pickedDate: string): void {
    closePicker();
    onChange(pickedDate);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerProps({ date, minDate, maxDate, colorScheme, onPick: pickDate, onDismiss: closePicker });
  }

  return (
    <FieldFrame label={label}>
      <Touchable aria-label={`${label}, ${text}`} onPress={openPicker} style={[boxStyle, styles.box]}>
        <Icon name="event" size={18} color="secondary" />
        <Text variant="lead">{text}</Text>
      </Touchable>
      {pickerProps && presentation === 'dialog' && <Picker {...pickerProps} />}
      {pickerProps && presentation === 'inline' && (
        <Sheet title={label} onClose={closePicker}>
          <Picker {...pickerProps} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { gap: 6, paddingLeft: 10, paddingRight: SPACE.xs } });
