/** A labeled text input, alone or bound to a react-hook-form field. */
import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, usePalette } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { Icon, type IconName } from '../ui/Icon';
import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';

interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  icon?: IconName;
  /** A unit or a button at the end of the box. */
  accessory?: ReactNode;
  /** For codes: monospaced, capitals and no autocorrection. */
  isCode?: boolean;
  /** Marks the box but leaves `error` for the caller to show, such as under a pair of fields. */
  hidesErrorText?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;

export function TextField({
  label,
  error,
  hint,
  icon,
  accessory,
  isCode,
  hidesErrorText,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isInvalid: Boolean(error), isFocused });

  function handleBlur(): void {
    setFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} error={hidesErrorText ? undefined : error} hint={hint}>
      <View style={[boxStyle, icon && styles.boxWithIcon]}>
        {icon && <Icon name={icon} size={18} color="secondary" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.secondary}
          // iOS keeps a multiline input above the keyboard only when the input itself cannot scroll.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...(isCode && CODE_INPUT_PROPS)}
          {...inputProps}
          onFocus={() => setFocused(true)}
          onBlur={handleBlur}
          style={[
            styles.input,
            isCode && (inputProps.value ? styles.code : styles.emptyCode),
            inputProps.multiline && styles.multiline,
          ]}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Rewrites the typed text when the field loses focus. */
  normalize?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  normalize,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const text = String(field.value ?? '');

  function handleBlur(): void {
    const normalizedText = normalize?.(text) ?? text;
    if (normalizedText !== text) field.onChange(normalizedText);
    field.onBlur();
  }

  return (
    <TextField
      error={fieldState.error?.message}
      {...props}
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      onBlur={handleBlur}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  boxWithIcon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    fontFamily: TEXT_STYLES.lead.fontFamily,
    fontSize: TEXT_STYLES.lead.fontSize,
    color: palette.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { fontFamily: TEXT_STYLES.code.fontFamily },
  emptyCode: { fontFamily: TEXT_STYLES.codeLight.fontFamily },
  multiline: { minHeight: 84, paddingVertical: SPACE.md, textAlignVertical: 'top' },
}));
