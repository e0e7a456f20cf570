/** The form's optional departure, collapsed until the user expands it. */
import type { Station } from '@planeside/domain/station';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/TextField';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { SPACE } from '../../theme/metrics';
import { FormTimeFields } from './FormTimeFields';
import { normalizeCode, useRequestFormContext } from './requestFormContext';

const DEPARTURE_FIELDS = ['etdDate', 'etdTime', 'nextIcao'] as const;

export function DepartureCard({ station }: { station: Station }) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useRequestFormContext();
  const [isExpanded, setExpanded] = useState(() => getValues(DEPARTURE_FIELDS).some((value) => value !== ''));

  function removeDeparture(): void {
    for (const name of DEPARTURE_FIELDS) setValue(name, '', { shouldDirty: true, shouldValidate: true });
    setExpanded(false);
  }

  if (!isExpanded) {
    return (
      <Card>
        <ListRow
          icon="flight-takeoff"
          title={t('prearrival.addDeparture')}
          detail={t('prearrival.addDepartureDetail')}
          onPress={() => setExpanded(true)}
        />
      </Card>
    );
  }
  return (
    <Card
      title={t('prearrival.departure')}
      accessory={
        <Button
          variant="plain"
          label={t('prearrival.removeDeparture')}
          onPress={removeDeparture}
          style={{ marginVertical: -SPACE.md }}
        />
      }
    >
      <FormTimeFields kind="etd" station={station} />
      <FormTextField
        control={control}
        name="nextIcao"
        label={t('prearrival.nextAirport')}
        isCode
        normalize={normalizeCode}
      />
    </Card>
  );
}
