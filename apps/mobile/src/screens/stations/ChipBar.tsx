/** One line of chips above a list, scrolling sideways when they do not fit. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGutters } from '../../hooks/useGutters';
import { PAGE_MAX_WIDTH, SPACE } from '../../theme/metrics';

export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.content, useGutters()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, alignSelf: 'center', width: '100%', maxWidth: PAGE_MAX_WIDTH },
  content: { gap: SPACE.sm, paddingTop: SPACE.md, paddingBottom: 6 },
});
