/** Pills that the user picks from, and small status labels. */
import { View } from 'react-native';
import { createStyleHook, usePalette } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected = false, role = 'radio', icon, trailingIcon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

export function StatusChip({ label, tone }: { label: string; tone: Tone }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.status, { backgroundColor: palette[`${tone}Tint`] }]}>
      <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: MIN_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  selectedChip: { borderColor: palette.action, backgroundColor: palette.action },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.chip,
  },
  dot: { width: 6, height: 6, borderRadius: RADIUS.round },
}));
