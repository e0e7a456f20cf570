/** Text in one of the theme's styles and colors. */
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import type { ColorRole } from '../../theme/palette';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Takes the free width of a row. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, grow, style, ...props }: TextProps) {
  const palette = usePalette();
  const layout = grow ? { flex: 1 } : { flexShrink: 1 };
  return (
    <NativeText
      {...props}
      style={[TEXT_STYLES[variant], layout, { color: palette[color], textAlign: align }, style]}
    />
  );
}
