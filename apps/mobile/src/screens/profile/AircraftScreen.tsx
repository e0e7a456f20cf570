/** Adds, edits or deletes one aircraft of the profile. */
import { aircraftInputSchema } from '@planeside/domain/profile';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/fields/SwitchField';
import { FormTextField } from '../../components/fields/TextField';
import { Divider } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { usePlatform } from '../../hooks/usePlatform';
import { useProfile } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/routes';
import { createAircraftSection } from '../../services/profileEdits';
import { normalizeCode } from '../prearrival/requestFormContext';
import { ProfileEditor } from './ProfileEditor';

const aircraftFormSchema = aircraftInputSchema.omit({ id: true });

export function AircraftScreen({ route }: RootScreenProps<'Aircraft'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const savedId = route.params?.aircraftId;
  // The device makes a new entry's id, so saving again after a lost reply cannot add it twice.
  const [id] = useState(() => savedId ?? platform.generateId());
  const hasOtherDefault = useProfile().data?.aircraft.some(
    (aircraft) => aircraft.isDefault && aircraft.id !== id,
  );
  const labels = t('profile.aircraft.fields', { returnObjects: true });
  return (
    <ProfileEditor
      title={t(savedId ? 'profile.aircraft.edit' : 'profile.aircraft.add')}
      section={createAircraftSection(id)}
      schema={aircraftFormSchema}
      emptyValues={{ tailNumber: '', type: '', isDefault: !hasOtherDefault }}
      labels={labels}
      deleteLabel={t('profile.aircraft.delete')}
      renderFields={({ control, setFocus }) => (
        <>
          <FormTextField
            control={control}
            name="tailNumber"
            label={labels.tailNumber}
            hint={t('profile.aircraft.tailHint')}
            isCode
            normalize={normalizeCode}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('type')}
          />
          <FormTextField
            control={control}
            name="type"
            label={labels.type}
            hint={t('profile.aircraft.typeHint')}
            isCode
            normalize={normalizeCode}
            enterKeyHint="done"
          />
          <Divider />
          {hasOtherDefault ? (
            <Controller
              control={control}
              name="isDefault"
              render={({ field }) => (
                <SwitchField
                  label={labels.isDefault}
                  detail={t('profile.aircraft.defaultHint')}
                  value={field.value === true}
                  onChange={field.onChange}
                />
              )}
            />
          ) : (
            <ListRow
              icon="check"
              tone="info"
              title={labels.isDefault}
              detail={t('profile.aircraft.defaultHint')}
            />
          )}
        </>
      )}
    />
  );
}
