/** Changed fields, each with its old and its new value. */
import type { FieldChange } from '@planeside/domain/requestChanges';
import { describeChanges } from '@planeside/domain/requestText';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ChangeList({ changes }: { changes: FieldChange[] }) {
  const { t } = useTranslation();
  return describeChanges(changes).map(({ field, label, from, to }) => (
    <Column key={field} accessible role="group" aria-label={t('trips.changeLabel', { label, from, to })}>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        <Text color="secondary" style={{ textDecorationLine: 'line-through' }}>
          {from}
        </Text>
        <Row align="flex-start" style={{ flexShrink: 1 }}>
          <Icon name="arrow-right-alt" size={20} color="secondary" />
          <Text variant="bodyStrong">{to}</Text>
        </Row>
      </Row>
    </Column>
  ));
}
