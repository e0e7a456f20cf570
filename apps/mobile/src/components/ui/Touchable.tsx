/** The base of every control: a button that dims while pressed or disabled. */
import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Shares the free width of a row. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Touchable({ style, grow, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        grow && { flexGrow: 1, maxWidth: '100%' },
        style,
        pressed && { opacity: 0.65 },
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
