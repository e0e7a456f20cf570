/** An airport's frequency table. */
import { listFrequencyEntries } from '@planeside/domain/frequencies';
import type { Frequency } from '@planeside/domain/station';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../theme/metrics';
import { Card, Divider } from '../ui/Card';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function FrequencyCard({ frequencies }: { frequencies: Frequency[] }) {
  const { t } = useTranslation();
  const unit = (
    <Text variant="detail" color="secondary">
      {t('diagram.frequencyUnit')}
    </Text>
  );
  return (
    <Card
      title={t('diagram.frequencies')}
      accessory={frequencies.length > 0 && unit}
      style={{ gap: SPACE.sm }}
    >
      {frequencies.length === 0 && <Text color="secondary">{t('diagram.noFrequencies')}</Text>}
      {listFrequencyEntries(frequencies).map(({ title, qualifier, mhzText }, index) => (
        <Fragment key={index}>
          <Divider />
          <Row accessible gap="md">
            <Text variant="bodyStrong" grow>
              {title}
              {qualifier !== '' && <Text variant="detail" color="secondary">{` ${qualifier}`}</Text>}
            </Text>
            <Text variant="code">{mhzText}</Text>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
