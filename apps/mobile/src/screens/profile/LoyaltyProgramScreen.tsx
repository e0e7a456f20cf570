/** Adds, edits or deletes one hotel or car loyalty program of the profile. */
import { LOYALTY_KINDS, loyaltyProgramInputSchema } from '@planeside/domain/profile';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/fields/FieldFrame';
import { FormTextField } from '../../components/fields/TextField';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Stack';
import { usePlatform } from '../../hooks/usePlatform';
import type { RootScreenProps } from '../../navigation/routes';
import { createLoyaltySection } from '../../services/profileEdits';
import { ProfileEditor } from './ProfileEditor';
import { LOYALTY_ICONS } from './ProfileLists';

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
                <Row role="radiogroup" aria-label={labels.kind} wrap>
                  {LOYALTY_KINDS.map((kind) => (
                    <Chip
                      key={kind}
                      icon={LOYALTY_ICONS[kind]}
                      label={t(`profile.loyalty.kinds.${kind}`)}
                      isSelected={field.value === kind}
                      onPress={() => field.onChange(kind)}
                    />
                  ))}
                </Row>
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
