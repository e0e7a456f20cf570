/** Shows both values of each conflicting field and sends the user's choice. */
import type { FieldChange, RequestField } from '@planeside/domain/requestChanges';
import { describeChanges } from '@planeside/domain/requestText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { ChoiceChips } from '../fields/ChoiceChips';
import { FieldFrame } from '../fields/FieldFrame';
import { Button } from '../ui/Button';

export function ConflictChoices({ tripId, conflicts }: { tripId: string; conflicts: FieldChange[] }) {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const runAction = useAction();
  const [choices, setChoices] = useState<Partial<Record<RequestField, 'theirs' | 'mine'>>>({});
  const labeledConflicts = describeChanges(conflicts);
  const acceptedFields = conflicts.map(({ field }) => field).filter((field) => choices[field] === 'theirs');

  return (
    <>
      {labeledConflicts.map(({ field, label, from, to }) => (
        <FieldFrame key={field} label={label}>
          <ChoiceChips
            label={label}
            options={[
              { value: 'theirs', label: t('delivery.theirValue', { value: from }) },
              { value: 'mine', label: t('delivery.myValue', { value: to }) },
            ]}
            value={choices[field]}
            onChange={(choice) => setChoices({ ...choices, [field]: choice })}
          />
        </FieldFrame>
      ))}
      <Button
        label={t('delivery.useChoices')}
        disabled={labeledConflicts.some(({ field }) => !choices[field])}
        onPress={() => runAction('resolve conflict', () => outbox.resolveConflict(tripId, acceptedFields))}
      />
    </>
  );
}
