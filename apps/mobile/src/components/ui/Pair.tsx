/** Lays controls side by side in equal widths, or one above the other when large text leaves no room. */
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Column, Row } from './Stack';

/** `firstWeight` is the first child's width relative to each of the others. */
export function Pair({ children, firstWeight = 1 }: { children: ReactNode; firstWeight?: number }) {
  const { isCramped } = useLayoutSize();
  if (isCramped) return <Column gap="md">{children}</Column>;
  return (
    <Row align="flex-start">
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={{ flex: index === 0 ? firstWeight : 1 }}>
          {child}
        </View>
      ))}
    </Row>
  );
}
