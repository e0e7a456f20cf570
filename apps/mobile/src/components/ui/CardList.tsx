/** A virtualised list of cards in titled sections. Only the rows on or near the screen are mounted. */
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutters } from '../../hooks/useGutters';
import { PAGE_MAX_WIDTH, SPACE } from '../../theme/metrics';
import { Heading } from './Card';
import { PullToRefresh } from './PullToRefresh';

interface CardSection<Item> {
  title?: string;
  items: readonly Item[];
}

interface CardListProps<Item> {
  sections: readonly CardSection<Item>[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  columnCount?: number;
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

/** One line of the list: a card for each column, under the section's title if the line is its first. */
interface Line<Item> {
  key: string;
  title: string | undefined;
  items: Item[];
}

const INITIAL_LINE_COUNT = 8;
// The visible screen, one above and one below.
const MOUNTED_SCREEN_COUNT = 3;

function toLines<Item>(
  { title, items }: CardSection<Item>,
  columnCount: number,
  getKey: (item: Item) => string,
): Line<Item>[] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, lineIndex) => {
    const lineItems = items.slice(lineIndex * columnCount, (lineIndex + 1) * columnCount);
    return {
      key: lineItems.map(getKey).join(),
      title: lineIndex === 0 ? title : undefined,
      items: lineItems,
    };
  });
}

export function CardList<Item>({
  sections,
  getKey,
  renderItem,
  columnCount = 1,
  scrollResetKey,
  onRefresh,
  onEndReached,
}: CardListProps<Item>) {
  const { paddingLeft, paddingRight } = useGutters();
  const { bottom } = useSafeAreaInsets();
  const lines = useMemo(
    () => sections.flatMap((section) => toLines(section, columnCount, getKey)),
    [sections, columnCount, getKey],
  );

  const list = useRef<FlatList<Line<Item>>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderLine({ item: { title, items } }: { item: Line<Item> }) {
    return (
      <View style={styles.line}>
        {title !== undefined && (
          <View style={[styles.cell, styles.heading]}>
            <Heading text={title} />
          </View>
        )}
        {items.map((item) => (
          <View key={getKey(item)} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {renderItem(item)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={list}
        data={lines}
        renderItem={renderLine}
        initialNumToRender={INITIAL_LINE_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        onEndReached={onEndReached}
        contentContainerStyle={{
          paddingLeft: paddingLeft - SPACE.xs,
          paddingRight: paddingRight - SPACE.xs,
          paddingTop: SPACE.xs,
          paddingBottom: bottom + SPACE.md,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: PAGE_MAX_WIDTH },
  cell: { padding: SPACE.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  heading: { width: '100%', paddingTop: SPACE.sm },
});
