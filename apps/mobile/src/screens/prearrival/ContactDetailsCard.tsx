/** Who the station should reach about the request, with an offer to complete the profile. */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/fields/SwitchField';
import { FormTextField } from '../../components/fields/TextField';
import { Card } from '../../components/ui/Card';
import { useProfile } from '../../hooks/useProfile';
import { useRequestFormContext } from './requestFormContext';

export function ContactDetailsCard() {
  const { t } = useTranslation();
  const { control } = useRequestFormContext();
  const { field: saveField } = useController({ control, name: 'shouldSaveContact' });
  const { data: profile } = useProfile();
  return (
    <Card title={t('prearrival.contact')}>
      <FormTextField
        control={control}
        name="contactName"
        label={t('prearrival.contactName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="contactPhone"
        label={t('prearrival.contactPhone')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="contactCompany"
        label={t('prearrival.contactCompany')}
        autoCapitalize="words"
      />
      {!(profile?.fullName && profile.phone) && (
        <SwitchField
          isSwitchFirst
          label={t('prearrival.saveContact')}
          value={saveField.value}
          onChange={saveField.onChange}
        />
      )}
    </Card>
  );
}
