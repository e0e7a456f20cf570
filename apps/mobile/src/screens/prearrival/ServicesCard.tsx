/** The form's services, from the station's own list, and free notes. */
import { TEXT_LIMITS } from '@planeside/domain/prearrival';
import type { StationDetail } from '@planeside/domain/station';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/fields/FieldFrame';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Stack';
import { listRequestableServices } from '../../services/requestForm/formValues';
import { LongTextField } from './LongTextField';
import { useRequestFormContext } from './requestFormContext';

export function ServicesCard({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const { control } = useRequestFormContext();
  const { field, fieldState } = useController({ control, name: 'services' });
  // A service already on the request stays listed even if the station no longer offers it.
  const [initialServices] = useState(field.value);
  const services = [...new Set([...listRequestableServices(station), ...initialServices])];

  return (
    <Card title={t('prearrival.services')}>
      <Row wrap>
        {services.map((service) => {
          const isSelected = field.value.includes(service);
          return (
            <Chip
              key={service}
              role="checkbox"
              icon={isSelected ? 'check-box' : 'check-box-outline-blank'}
              label={service}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected ? field.value.filter((entry) => entry !== service) : [...field.value, service],
                )
              }
            />
          );
        })}
      </Row>
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
      <LongTextField name="notes" label={t('prearrival.notes')} limit={TEXT_LIMITS.notes} />
    </Card>
  );
}
