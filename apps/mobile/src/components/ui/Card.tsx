/** The flat bordered card, and the pieces that go inside it. */
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, children, style, ...props }: CardProps) {
  return (
    <View {...props} style={[useStyles().card, style]}>
      {title !== undefined && (
        <Row justify="space-between">
          <Heading text={title} />
          {accessory}
        </Row>
      )}
      {children}
    </View>
  );
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable {...props} style={[useStyles().card, style]} />;
}

/** The small capitals above a card's content or a group of list rows. */
export function Heading({ text }: { text: string }) {
  return (
    <Text role="heading" variant="cardHeading" color="secondary">
      {text}
    </Text>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const MAX_INLINE_VALUE_LENGTH = 60;

/** A label with its value opposite. A long value goes below the label. */
export function FactRow({ label, value, isCode }: { label: string; value: string; isCode?: boolean }) {
  const styles = useStyles();
  const isInline = value.length <= MAX_INLINE_VALUE_LENGTH && !value.includes('\n');
  const textVariant = isInline ? 'bodyStrong' : 'body';
  return (
    <View accessible style={isInline && styles.factRow}>
      <Text variant="detail" color="secondary" style={styles.factLabel}>
        {label}
      </Text>
      <Text variant={isCode ? 'code' : textVariant} grow={isInline} align={isInline ? 'right' : undefined}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  divider: { height: 1, backgroundColor: palette.cardBorder },
  factRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.lg },
  factLabel: { flexShrink: 0, maxWidth: '50%' },
}));
