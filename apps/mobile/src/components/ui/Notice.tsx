/** A tinted line of information, caution or danger. */
import { useEffect } from 'react';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps extends ViewProps {
  tone: Tone;
  icon: IconName;
  text: string;
  numberOfLines?: number;
  /** Spans the screen's width with square corners. */
  isStrip?: boolean;
}

/** With the role `alert` or `status`, screen readers announce `text` when it appears or changes. */
export function Notice({ tone, icon, text, numberOfLines, isStrip, style, ...props }: NoticeProps) {
  const isAnnounced = props.role === 'alert' || props.role === 'status';
  // iOS has no live regions, so `aria-live` would leave VoiceOver silent.
  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(text);
  }, [isAnnounced, text]);

  const frame = {
    paddingHorizontal: isStrip ? SPACE.lg : SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: isStrip ? 0 : RADIUS.control,
    backgroundColor: usePalette()[`${tone}Tint`],
  };
  return (
    <Row {...props} align="flex-start" style={[frame, style]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} grow numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Row>
  );
}
