/** Tells the user what another device saved, before an edit replaces it. */
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/ui/Notice';
import type { SectionValues } from '../../services/profileEdits';

const MAX_LINE_COUNT = 8;

interface ConflictNoticeProps {
  /** `undefined` when the other device removed the entry. */
  remoteValues: Partial<SectionValues> | undefined;
  labels: Record<string, string>;
}

export function ConflictNotice({ remoteValues, labels }: ConflictNoticeProps) {
  const { t } = useTranslation();

  function formatValue(value: SectionValues[string] | undefined): string {
    if (typeof value === 'boolean') return t(value ? 'profile.yes' : 'profile.no');
    return value || t('profile.emptyValue');
  }

  const lines = [
    t(remoteValues ? 'profile.changedElsewhere' : 'profile.deletedElsewhere'),
    ...Object.entries(remoteValues ?? {}).map(([field, value]) => `${labels[field]}: ${formatValue(value)}`),
  ];
  return (
    <Notice
      role="alert"
      tone="caution"
      icon="sync-problem"
      text={lines.join('\n')}
      numberOfLines={MAX_LINE_COUNT}
    />
  );
}
