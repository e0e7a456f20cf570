/** The form's aircraft: one of the profile's, or any other. */
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { FormTextField } from '../../components/fields/TextField';
import { Card } from '../../components/ui/Card';
import { Pair } from '../../components/ui/Pair';
import { useProfile } from '../../hooks/useProfile';
import { normalizeCode, useRequestFormContext } from './requestFormContext';

export function AircraftCard() {
  const { t } = useTranslation();
  const { control, setValue } = useRequestFormContext();
  const fleet = useProfile().data?.aircraft ?? [];
  const typedTail = useWatch({ control, name: 'tailNumber' });

  function selectAircraft(tailNumber: string): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('tailNumber', tailNumber, options);
    setValue(
      'aircraftType',
      fleet.find((aircraft) => aircraft.tailNumber === tailNumber)?.type ?? '',
      options,
    );
  }

  return (
    <Card title={t('prearrival.aircraft')}>
      {fleet.length > 0 && (
        <ChoiceChips
          label={t('prearrival.aircraft')}
          options={fleet.map(({ tailNumber }) => ({ value: tailNumber, label: tailNumber }))}
          value={normalizeCode(typedTail)}
          onChange={selectAircraft}
        />
      )}
      <Pair>
        <FormTextField
          control={control}
          name="tailNumber"
          label={t('prearrival.tailNumber')}
          isCode
          normalize={normalizeCode}
        />
        <FormTextField
          control={control}
          name="aircraftType"
          label={t('prearrival.aircraftType')}
          isCode
          normalize={normalizeCode}
        />
      </Pair>
    </Card>
  );
}
