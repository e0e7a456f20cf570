/** Rows and columns with the theme's spacing. */
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: StackProps) {
  const layout = {
    gap: gap && SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
