/** A whole number with minus and plus buttons. It can also be typed. */
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { IconButton } from '../ui/Button';
import { FieldFrame, useFieldBoxStyle } from './FieldFrame';

interface StepperFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  min: number;
  max: number;
  onChangeCount?: (count: number) => void;
}

export function StepperField<Values extends FieldValues, Output>(props: StepperFieldProps<Values, Output>) {
  const { control, name, label, min, max, onChangeCount } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isInvalid: fieldState.invalid, isFocused });
  const count = parseInt(field.value, 10) || 0;

  function setText(text: string): void {
    field.onChange(text);
    if (/^\d+$/.test(text)) onChangeCount?.(Number(text));
  }
  const addToCount = (step: number) => setText(String(Math.min(Math.max(count + step, min), max)));

  function handleBlur(): void {
    setFocused(false);
    field.onBlur();
  }

  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <View style={boxStyle}>
        <IconButton
          variant="plain"
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={count <= min}
          onPress={() => addToCount(-1)}
        />
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={setText}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          variant="plain"
          icon="add"
          label={t('common.increase', { label })}
          disabled={count >= max}
          onPress={() => addToCount(1)}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.code.fontFamily,
    fontSize: TEXT_STYLES.code.fontSize,
    color: palette.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
