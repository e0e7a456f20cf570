/** The ETA or the departure time, bound to the form. */
import type { Station } from '@planeside/domain/station';
import { useController, useWatch } from 'react-hook-form';
import { UtcTimeFields } from '../../components/fields/UtcTimeFields';
import { useRequestFormContext } from './requestFormContext';

export function FormTimeFields({ kind, station }: { kind: 'eta' | 'etd'; station: Station }) {
  const { control, trigger } = useRequestFormContext();
  const { field: dateField } = useController({ control, name: `${kind}Date` });
  const { field: timeField, fieldState } = useController({ control, name: `${kind}Time` });
  const etaDate = useWatch({ control, name: 'etaDate' });

  function changeDate(date: string): void {
    dateField.onChange(date);
    // The pair's error is kept on the time field.
    if (timeField.value !== '') void trigger(timeField.name);
  }

  return (
    <UtcTimeFields
      kind={kind}
      station={station}
      // Until a departure day is chosen, it follows the ETA's.
      date={dateField.value || etaDate}
      time={timeField.value}
      error={fieldState.error?.message}
      onChangeDate={changeDate}
      onChangeTime={timeField.onChange}
      onBlur={timeField.onBlur}
      timeRef={timeField.ref}
    />
  );
}
