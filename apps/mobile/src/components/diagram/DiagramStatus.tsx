/** What the Airport tab and the viewer say about a diagram that is missing or may be out of date. */
import { getEditionCurrency } from '@planeside/domain/diagramRules';
import { formatDate } from '@planeside/domain/time';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import type { StationDiagram } from '../../hooks/useDiagram';
import { useNow } from '../../hooks/useNow';
import { usePalette } from '../../hooks/useTheme';
import { SPACE } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column, Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

/** Takes the place of a diagram that does not exist, is being downloaded, or could not be saved. */
export function MissingDiagram({ icao, diagram }: { icao: string; diagram: StationDiagram | null }) {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!diagram)
    return (
      <StateMessage drawing="diagram" title={t('diagram.noneTitle')} text={t('diagram.noneText', { icao })} />
    );
  if (diagram.failure) {
    return (
      <StateMessage
        drawing="diagram"
        title={t('diagram.notSaved')}
        text={t(`diagram.failures.${diagram.failure}`)}
        action={{ label: t('common.retry'), icon: 'refresh', variant: 'tint', onPress: diagram.retrySave }}
      />
    );
  }
  return (
    <Column grow gap="md" align="center" justify="center">
      <ActivityIndicator aria-hidden color={palette.action} />
      <Text color="secondary">{t('diagram.saving')}</Text>
    </Column>
  );
}

/** A strip for a superseded, expired or aging edition. Renders nothing for a current one. */
export function EditionWarning({
  diagram,
  style,
}: {
  diagram: StationDiagram;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const backgroundColor = usePalette().cautionTint;
  const currency = getEditionCurrency(diagram.edition, useNow());
  const isSuperseded = diagram.availability === 'superseded';
  const warnings = [
    currency.state === 'expired' && t('diagram.expired', { until: formatDate(currency.effectiveUntil) }),
    currency.state === 'aging' && !isSuperseded && t('diagram.aging', { count: currency.ageDays }),
    isSuperseded && t(`diagram.superseded.${diagram.failure ?? 'saving'}`),
  ].filter(Boolean);
  if (warnings.length === 0) return null;

  return (
    <Row style={[{ backgroundColor, paddingHorizontal: SPACE.md }, style]}>
      <Notice
        role="alert"
        tone="caution"
        icon="warning"
        text={warnings.join(' ')}
        style={{ flex: 1, paddingHorizontal: 0 }}
      />
      {isSuperseded && diagram.failure && (
        <Button variant="plain" label={t('common.retry')} onPress={diagram.retrySave} />
      )}
    </Row>
  );
}
