/** The screen around a profile form: Save, Delete, conflicts with another device, and unsaved changes. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FailureNotice } from '../../components/FailureNotice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StackHeader } from '../../components/ui/Header';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { ConfirmDialog } from '../../components/ui/Sheet';
import { useFormFailure } from '../../hooks/useFormFailure';
import { useProfile } from '../../hooks/useProfile';
import type { EditConflict, ProfileSection, SectionValues } from '../../services/profileEdits';
import { showToast } from '../../stores/toasts';
import { ConflictNotice } from './ConflictNotice';

interface ProfileEditorProps<Input extends FieldValues, Values extends SectionValues> {
  title: string;
  section: ProfileSection<Values>;
  schema: z.ZodType<Values, Input>;
  /** What the form shows for a new entry, and in place of a saved `null`. */
  emptyValues: NoInfer<DefaultValues<Input>>;
  labels: Record<keyof NoInfer<Values>, string>;
  /** Offers to delete a saved entry. */
  deleteLabel?: string;
  renderFields: (form: UseFormReturn<Input, unknown, Values>) => ReactNode;
}

function ProfileForm<Input extends FieldValues, Values extends SectionValues>({
  savedValues,
  ...props
}: ProfileEditorProps<Input, Values> & { savedValues: Values | undefined }) {
  const { t } = useTranslation();
  const { saveEdit } = useProfile();
  // Kept from the first render, so that a background refresh cannot pass for something the user has seen.
  const [initialValues] = useState(savedValues);
  const [conflict, setConflict] = useState<EditConflict<Values> | null>(null);
  const [status, setStatus] = useState<'editing' | 'confirmingDelete' | 'deleting' | 'done'>('editing');

  const filledEntries = Object.entries(initialValues ?? {}).filter(([, value]) => value !== null);
  const form = useForm<Input, unknown, Values>({
    defaultValues: { ...props.emptyValues, ...Object.fromEntries(filledEntries) },
    resolver: zodResolver(props.schema),
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const showFailure = useFormFailure(form);

  /** `undefined` deletes the entry. */
  async function saveValues(edited: Values | undefined): Promise<void> {
    try {
      const base = conflict ? conflict.nextBase : initialValues;
      const newConflict = await saveEdit({ section: props.section, base, edited });
      setStatus(newConflict ? 'editing' : 'done');
      if (newConflict) setConflict(newConflict);
      else showToast(t(edited ? 'profile.saved' : 'profile.deleted'));
    } catch (error) {
      setStatus('editing');
      showFailure('save profile', error);
    }
  }

  function deleteEntry(): void {
    form.clearErrors('root');
    setStatus('deleting');
    void saveValues(undefined);
  }

  const failureReason = errors.root?.message;
  const footer = (
    <>
      <FailureNotice message={failureReason && t('profile.notSaved', { reason: failureReason })} />
      {conflict && <ConflictNotice remoteValues={conflict.remoteValues} labels={props.labels} />}
      <Button
        label={t(conflict ? 'profile.saveMine' : 'profile.save')}
        isBusy={isSubmitting}
        onPress={() => void form.handleSubmit(saveValues)()}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={props.title} />} footer={footer}>
      <ScrollBody isNarrow>
        <Card>{props.renderFields(form)}</Card>
        {props.deleteLabel !== undefined && initialValues && (
          <Button
            variant="danger"
            icon="delete-outline"
            label={props.deleteLabel}
            isBusy={status === 'deleting'}
            onPress={() => setStatus('confirmingDelete')}
          />
        )}
      </ScrollBody>
      {status === 'confirmingDelete' && (
        <ConfirmDialog
          isDestructive
          title={t('profile.deleteTitle')}
          text={t('profile.deleteText')}
          confirmLabel={t('profile.delete')}
          onConfirm={deleteEntry}
          onCancel={() => setStatus('editing')}
        />
      )}
      <DiscardGuard isDirty={isDirty} isSaved={status === 'done'} />
    </Screen>
  );
}

export function ProfileEditor<Input extends FieldValues, Values extends SectionValues>(
  props: ProfileEditorProps<Input, Values>,
) {
  const profile = useProfile();
  if (!profile.data) return <PendingScreen title={props.title} state={profile} />;
  return <ProfileForm {...props} savedValues={props.section.readValues(profile.data)} />;
}
