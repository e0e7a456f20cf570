/** Edits the user's name, phone, company and preference notes. */
import { contactDetailsSchema } from '@planeside/domain/profile';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/TextField';
import { CONTACT_SECTION } from '../../services/profileEdits';
import { ProfileEditor } from './ProfileEditor';

export function ContactDetailsScreen() {
  const { t } = useTranslation();
  const labels = t('profile.details.fields', { returnObjects: true });
  return (
    <ProfileEditor
      title={t('profile.details.title')}
      section={CONTACT_SECTION}
      schema={contactDetailsSchema}
      emptyValues={{ fullName: '', phone: '', company: '', preferenceNotes: '' }}
      labels={labels}
      renderFields={({ control, setFocus }) => (
        <>
          <FormTextField
            control={control}
            name="fullName"
            label={labels.fullName}
            icon="person"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('phone')}
          />
          <FormTextField
            control={control}
            name="phone"
            label={labels.phone}
            hint={t('profile.details.phoneHint')}
            icon="call"
            inputMode="tel"
            autoComplete="tel"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('company')}
          />
          <FormTextField
            control={control}
            name="company"
            label={labels.company}
            icon="business"
            autoComplete="organization"
            autoCapitalize="words"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('preferenceNotes')}
          />
          <FormTextField
            control={control}
            name="preferenceNotes"
            label={labels.preferenceNotes}
            placeholder={t('profile.details.notesPlaceholder')}
            hint={t('profile.details.notesHint')}
            multiline
          />
        </>
      )}
    />
  );
}
