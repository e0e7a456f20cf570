/** Buttons with a label, and with an icon alone. */
import { createButton } from '@gluestack-ui/core/button/creator';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import type { ColorRole } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'action', foreground: 'onAction' },
  tint: { background: 'actionTint', foreground: 'action' },
  surface: { background: 'card', foreground: 'action' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  accent: { background: 'accent', foreground: 'onAccent' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  plain: { background: null, foreground: 'action' },
} as const satisfies Record<string, { background: ColorRole | null; foreground: ColorRole }>;

/** gluestack supplies `states`; a hardware keyboard's focus shows as an amber ring. */
function ButtonRoot({ states, style, ...props }: TouchableProps & { states?: { focusVisible: boolean } }) {
  const focusRing = { outlineStyle: 'solid', outlineWidth: 2, outlineColor: usePalette().star } as const;
  return <Touchable {...props} style={[style, states?.focusVisible && focusRing]} />;
}

const ButtonBase = createButton({ Root: ButtonRoot, Text, Icon, Group: View, Spinner: ActivityIndicator });

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'ref'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, isBusy, style, ...props }: ButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <ButtonBase
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.base,
        styles.labeled,
        variant === 'primary' && styles.primary,
        background ? { backgroundColor: palette[background] } : styles.plain,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <Text variant={variant === 'primary' ? 'rowTitle' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </ButtonBase>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'isBusy'> {
  icon: IconName;
  color?: ColorRole;
}

/** `label` is what a screen reader says. */
export function IconButton({
  label,
  onPress,
  variant = 'tint',
  icon,
  color,
  style,
  ...props
}: IconButtonProps) {
  const palette = usePalette();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.base,
        (variant === 'header' || variant === 'accent') && styles.round,
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      <Icon name={icon} size={variant === 'header' ? 22 : 20} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labeled: { flexDirection: 'row', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  primary: { minHeight: 48, paddingHorizontal: SPACE.lg },
  plain: { paddingHorizontal: 0 },
  round: { borderRadius: RADIUS.round },
});
