/** The system's date picker, pinned to UTC so that the device's zone cannot shift the day. */
import { formatIsoDate } from '@planeside/domain/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '../platform';

function SystemDatePicker({ date, minDate, maxDate, onPick, onDismiss, colorScheme }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      timeZoneName="UTC"
      themeVariant={colorScheme}
      value={new Date(`${date}T12:00:00Z`)}
      minimumDate={new Date(`${minDate}T00:00:00Z`)}
      maximumDate={new Date(`${maxDate}T23:59:00Z`)}
      onValueChange={(_event, pickedDate) => onPick(formatIsoDate(pickedDate))}
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Component: SystemDatePicker,
};
