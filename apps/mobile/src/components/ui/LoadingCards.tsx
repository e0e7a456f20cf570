/** Skeleton cards, shown while content loads for the first time. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useReducedMotionSetting } from '../../hooks/useReducedMotionSetting';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Card } from './Card';
import { Column, Row } from './Stack';

const LINE_WIDTHS = ['55%', '85%', '70%'] as const;

interface LoadingCardsProps {
  cardCount?: number;
  lineCount?: number;
  /** Starts each card with a square, like a station row's code. */
  hasTile?: boolean;
}

export function LoadingCards({ cardCount = 4, lineCount = 2, hasTile }: LoadingCardsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotionSetting();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: SPACE.sm }}
    >
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <Row gap="md">
            {hasTile && <View style={styles.tile} />}
            <Column grow gap="md">
              {Array.from({ length: lineCount }, (_, lineIndex) => (
                <View
                  key={lineIndex}
                  style={[styles.line, { width: LINE_WIDTHS[lineIndex % LINE_WIDTHS.length] }]}
                />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: { width: 54, height: 48, borderRadius: RADIUS.control, backgroundColor: palette.cardBorder },
  line: { height: 12, borderRadius: RADIUS.chip, backgroundColor: palette.cardBorder },
}));
