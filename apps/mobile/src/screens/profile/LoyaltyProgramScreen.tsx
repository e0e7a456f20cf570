/** Adds, edits or deletes one hotel or car loyalty program of the profile. */
import { LOYALTY_KINDS, loyaltyProgramInputSchema } from '@planeside/domain/profile';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { FormTextField } from '../../components/fields/TextField';
import { usePlatform } from '../../hooks/usePlatform';
import type { RootScreenProps } from '../../navigation/routes';
import { createLoyaltySection } from '../../services/profileEdits';
import { ProfileEditor } from './ProfileEditor';

const programFormSchema = loyaltyProgramInputSchema.omit({ id: true });

export function LoyaltyProgramScreen({ route }: RootScreenProps<'LoyaltyProgram'>) {
  const { t } = useTranslation();
  const platform = usePlatform();
  const savedId = route.params?.programId;
  const [id] = useState(() => savedId ?? platform.generateId());
  const labels = t('profile.loyalty.fields', { returnObjects: true });
  return (
    <ProfileEditor
      title={t(savedId ? 'profile.loyalty.edit' : 'profile.loyalty.add')}
      section={createLoyaltySection(id)}
      schema={programFormSchema}
      emptyValues={{ kind: 'hotel', programName: '', memberNumber: '', preference: '' }}
      labels={labels}
      deleteLabel={t('profile.loyalty.delete')}
      renderFields={({ control, setFocus, watch }) => (
        <>
          <Controller
            control={control}
            name="kind"
            render={({ field }) => (
              <FieldFrame label={labels.kind}>
                <ChoiceChips
                  label={labels.kind}
                  options={LOYALTY_KINDS.map((value) => ({
                    value,
                    label: t(`profile.loyalty.kinds.${value}`),
                  }))}
                  value={field.value}
                  onChange={field.onChange}
                />
              </FieldFrame>
            )}
          />
          <FormTextField
            control={control}
            name="programName"
            label={labels.programName}
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('memberNumber')}
          />
          <FormTextField
            control={control}
            name="memberNumber"
            label={labels.memberNumber}
            isCode
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('preference')}
          />
          <FormTextField
            control={control}
            name="preference"
            label={labels.preference}
            hint={t(`profile.loyalty.preferenceHints.${watch('kind')}`)}
            enterKeyHint="done"
          />
        </>
      )}
    />
  );
}
