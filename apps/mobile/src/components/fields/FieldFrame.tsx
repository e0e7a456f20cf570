/** What every form field shares: a label above, a bordered box, and an error or hint below. */
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="error" size={17} color="danger" />
      <Text variant="detail" color="danger" grow>
        {message}
      </Text>
    </Row>
  );
}

export function FieldFrame({ label, error, hint, children }: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="detail" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The style of a field's bordered box. */
export function useFieldBoxStyle({ isInvalid = false, isFocused = false }): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, isInvalid && styles.invalid];
}

const useStyles = createStyleHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE + 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
}));
