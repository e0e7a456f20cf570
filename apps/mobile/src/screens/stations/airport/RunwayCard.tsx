/** An airport's runways, longest first, in feet and meters. */
import { METERS_PER_FOOT } from '@planeside/domain/geo';
import { formatNumber } from '@planeside/domain/requestText';
import type { Runway } from '@planeside/domain/station';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { SPACE } from '../../../theme/metrics';

function formatDimensions({ lengthFt, widthFt }: Runway, unitsPerFoot: number) {
  const formatFeet = (feet: number) => formatNumber(Math.round(feet * unitsPerFoot));
  return { length: formatFeet(lengthFt), width: formatFeet(widthFt) };
}

export function RunwayCard({ runways }: { runways: Runway[] }) {
  const { t } = useTranslation();
  const longestFirst = [...runways].sort((left, right) => right.lengthFt - left.lengthFt);
  return (
    <Card title={t('diagram.runways')} style={{ gap: SPACE.sm }}>
      {longestFirst.map((runway, index) => (
        <Fragment key={index}>
          <Divider />
          <Column accessible>
            <Row justify="space-between" wrap>
              <Text variant="code">{`${runway.end1}/${runway.end2}`}</Text>
              <Text variant="bodyStrong">{t('diagram.runwayFeet', formatDimensions(runway, 1))}</Text>
            </Row>
            <Row justify="space-between" wrap>
              <Text variant="detail" color="secondary">
                {runway.surface}
              </Text>
              <Text variant="detail" color="secondary">
                {t('diagram.runwayMeters', formatDimensions(runway, METERS_PER_FOOT))}
              </Text>
            </Row>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
