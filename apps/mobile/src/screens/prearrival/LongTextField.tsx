/** A multi-line field of the form that states its limit. Longer text is flagged, never cut off. */
import { formatNumber } from '@planeside/domain/requestText';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/fields/TextField';
import { useRequestFormContext } from './requestFormContext';

export function LongTextField({
  name,
  label,
  limit,
}: {
  name: 'notes' | 'catering';
  label: string;
  limit: number;
}) {
  const { t } = useTranslation();
  const { control } = useRequestFormContext();
  const { length } = useWatch({ control, name });
  const hint = t('prearrival.characterCount', { length: formatNumber(length), limit: formatNumber(limit) });
  return <FormTextField control={control} name={name} label={label} hint={hint} multiline />;
}
