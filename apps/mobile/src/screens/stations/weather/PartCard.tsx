/** The frame of each part of the weather: its name, its "as of" time, and why it is missing or old. */
import { joinParts } from '@planeside/domain/requestText';
import { formatDuration, formatTimestamp, toEpochMs } from '@planeside/domain/time';
import type { WeatherPart } from '@planeside/domain/weather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Heading } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { OutdatedNotice, type ReportProps } from '../../../components/weather/WeatherNotices';
import { createStyleHook } from '../../../hooks/useTheme';
import { RADIUS, SPACE } from '../../../theme/metrics';

const ICON_BY_STATUS = { pending: 'hourglass-empty', failed: 'cloud-off', unset: 'block' } as const;

export function PartMessage({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} color="secondary" />
      <Text color="secondary" grow>
        {text}
      </Text>
    </Row>
  );
}

export function RawReport({ text }: { text: string | null }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.rawReport}>
      <Text variant="codeLight" selectable style={styles.rawText}>
        {text}
      </Text>
    </View>
  );
}

interface PartCardProps extends ReportProps {
  part: WeatherPart;
  /** Dates the card, with its age, in place of the time at which the part was fetched. */
  observedAt?: string | null;
  accessory?: ReactNode;
  /** Takes the place of the notice that the part is not up to date. */
  warning?: string;
  /** Shown once the part's source has answered. */
  children: ReactNode;
}

export function PartCard({ report, now, part, observedAt, accessory, warning, children }: PartCardProps) {
  const { t } = useTranslation();
  const title = t(`weather.parts.${part}`);
  const status = report.status[part];
  const asOf = observedAt ?? report.asOf[part];
  const age = observedAt && t('weather.ago', { duration: formatDuration(now - toEpochMs(observedAt)) });
  return (
    <Card role="region" aria-label={title}>
      <Row>
        <Row grow wrap align="baseline" style={{ rowGap: 0 }}>
          <Heading text={title} />
          {asOf !== null && (
            <Text variant="detail" color="secondary">
              {joinParts(t('weather.asOf', { time: formatTimestamp(asOf, now) }), age)}
            </Text>
          )}
        </Row>
        {accessory}
      </Row>
      {warning ? (
        <Notice tone="caution" icon="warning" text={warning} />
      ) : (
        <OutdatedNotice report={report} part={part} now={now} />
      )}
      {asOf === null && status !== 'current' ? (
        <PartMessage icon={ICON_BY_STATUS[status]} text={t(`weather.missing.${status}`)} />
      ) : (
        children
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  // The font would draw a run of slashes, which marks a missing value, as one ligature.
  rawText: { fontVariant: ['no-contextual'] },
  rawReport: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
}));
