/** The scrolling part of a screen, and its two-column arrangement on a tablet. */
import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutters } from '../../hooks/useGutters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { FORM_MAX_WIDTH, PAGE_MAX_WIDTH, SPACE } from '../../theme/metrics';
import { PullToRefresh } from './PullToRefresh';
import { Column } from './Stack';

interface ScrollBodyProps {
  children: ReactNode;
  /** Keeps the content to the width of a form. */
  isNarrow?: boolean;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({ children, isNarrow, onRefresh, ref }: ScrollBodyProps) {
  const gutters = useGutters();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{
        ...gutters,
        flexGrow: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: isNarrow ? FORM_MAX_WIDTH : PAGE_MAX_WIDTH,
        gap: SPACE.md,
        paddingTop: SPACE.md,
        paddingBottom: bottom + SPACE.lg,
      }}
    >
      {children}
    </ScrollView>
  );
}

/** Two groups of cards: side by side on a tablet, `first` above `second` on a phone. */
export function CardColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { isWide } = useLayoutSize();
  return (
    <Column gap="md" style={isWide && { flexDirection: 'row' }}>
      <Column gap="md" grow={isWide}>
        {first}
      </Column>
      <Column gap="md" grow={isWide}>
        {second}
      </Column>
    </Column>
  );
}
