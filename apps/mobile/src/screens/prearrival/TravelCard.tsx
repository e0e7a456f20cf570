/** The form's travel needs: hotel, car and catering. */
import { COUNT_RANGES, TEXT_LIMITS } from '@planeside/domain/prearrival';
import { joinParts } from '@planeside/domain/requestText';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { StepperField } from '../../components/fields/StepperField';
import { FormTextField } from '../../components/fields/TextField';
import { Card, Divider } from '../../components/ui/Card';
import { Pair } from '../../components/ui/Pair';
import { useProfile } from '../../hooks/useProfile';
import { LongTextField } from './LongTextField';
import { useRequestFormContext } from './requestFormContext';

const CAR_CLASS_KEYS = ['sedan', 'suv', 'van'] as const;

function LoyaltyFields({ kind }: { kind: 'hotel' | 'car' }) {
  const { t } = useTranslation();
  const { control, setValue } = useRequestFormContext();
  const { field: idField } = useController({ control, name: `${kind}LoyaltyId` });
  const programs = useProfile().data?.loyaltyPrograms.filter((program) => program.kind === kind) ?? [];
  const findProgram = (programId: string) => programs.find(({ id }) => id === programId);
  const program = findProgram(idField.value);

  function selectProgram(programId: string): void {
    idField.onChange(programId);
    setValue(`${kind}LoyaltyNumber`, findProgram(programId)?.memberNumber ?? '', { shouldDirty: true });
  }

  return (
    <>
      {programs.length > 1 && (
        <FieldFrame label={t(`prearrival.loyalty.${kind}.program`)}>
          <ChoiceChips
            label={t(`prearrival.loyalty.${kind}.program`)}
            options={programs.map(({ id, programName }) => ({ value: id, label: programName }))}
            value={idField.value}
            onChange={selectProgram}
          />
        </FieldFrame>
      )}
      <FormTextField
        control={control}
        name={`${kind}LoyaltyNumber`}
        label={t(`prearrival.loyalty.${kind}.number`)}
        hint={joinParts(
          programs.length === 1 && program?.programName,
          program?.preference,
          t(`prearrival.loyalty.${kind}.hint`),
        )}
        isCode
      />
    </>
  );
}

export function TravelCard() {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useRequestFormContext();
  const { field: carField, fieldState: carState } = useController({ control, name: 'carClass' });
  const carClasses = new Set([
    '',
    ...CAR_CLASS_KEYS.map((key) => t(`prearrival.carClasses.${key}`)),
    carField.value,
  ]);

  /** Rooms and nights are zero together or not at all. */
  function alignHotelCount(name: 'rooms' | 'hotelNights', otherCount: number): void {
    if (otherCount === 0) setValue(name, '0');
    else if (Number(getValues(name)) === 0) setValue(name, '1');
  }

  return (
    <Card title={t('prearrival.travel')}>
      <Pair>
        <StepperField
          control={control}
          name="rooms"
          label={t('prearrival.rooms')}
          min={0}
          max={COUNT_RANGES.rooms.max}
          onChangeCount={(count) => alignHotelCount('hotelNights', count)}
        />
        <StepperField
          control={control}
          name="hotelNights"
          label={t('prearrival.nights')}
          min={0}
          max={COUNT_RANGES.hotelNights.max}
          onChangeCount={(count) => alignHotelCount('rooms', count)}
        />
      </Pair>
      <LoyaltyFields kind="hotel" />
      <Divider />
      <FieldFrame label={t('prearrival.car')} error={carState.error?.message}>
        <ChoiceChips
          label={t('prearrival.car')}
          options={[...carClasses].map((value) => ({ value, label: value || t('prearrival.noCar') }))}
          value={carField.value}
          onChange={carField.onChange}
        />
      </FieldFrame>
      <LoyaltyFields kind="car" />
      <Divider />
      <LongTextField name="catering" label={t('prearrival.catering')} limit={TEXT_LIMITS.catering} />
    </Card>
  );
}
