/** The form's arrival: ETA, origin and who is on board. */
import { COUNT_RANGES } from '@planeside/domain/prearrival';
import type { StationDetail } from '@planeside/domain/station';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StepperField } from '../../components/fields/StepperField';
import { FormTextField } from '../../components/fields/TextField';
import { EtaNotices } from '../../components/trips/EtaNotices';
import { Card } from '../../components/ui/Card';
import { Pair } from '../../components/ui/Pair';
import { parseUtcInstant } from '../../services/requestForm/parseForm';
import { FormTimeFields } from './FormTimeFields';
import { normalizeCode, useRequestFormContext } from './requestFormContext';

export function ArrivalCard({ station, tripId }: { station: StationDetail; tripId: string }) {
  const { t } = useTranslation();
  const { control } = useRequestFormContext();
  const [etaDate, etaTime, tailNumber] = useWatch({ control, name: ['etaDate', 'etaTime', 'tailNumber'] });
  const etaUtc = parseUtcInstant(etaDate, etaTime);
  return (
    <Card title={t('prearrival.arrival')}>
      <FormTimeFields kind="eta" station={station} />
      {etaUtc !== null && (
        <EtaNotices
          station={station}
          tripId={tripId}
          tailNumber={normalizeCode(tailNumber)}
          etaUtc={etaUtc}
        />
      )}
      <FormTextField
        control={control}
        name="originIcao"
        label={t('prearrival.origin')}
        isCode
        normalize={normalizeCode}
      />
      <Pair>
        <StepperField control={control} name="crew" label={t('prearrival.crew')} {...COUNT_RANGES.crew} />
        <StepperField control={control} name="pax" label={t('prearrival.passengers')} {...COUNT_RANGES.pax} />
      </Pair>
    </Card>
  );
}
