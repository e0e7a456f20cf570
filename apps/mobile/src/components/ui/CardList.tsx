/** A virtualised list of cards in titled sections. Only the rows on or near the screen are mounted. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutters } from '../../hooks/useGutters';
import { PAGE_MAX_WIDTH, SPACE } from '../../theme/metrics';
import { Heading } from './Card';
import { PullToRefresh } from './PullToRefresh';

export interface CardSection<Item> {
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

type ListEntry<Item> = { key: string } & ({ type: 'heading'; title: string } | { type: 'card'; item: Item });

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
  const entries = useMemo(
    () =>
      sections.flatMap(({ title, items }, sectionIndex): ListEntry<Item>[] => {
        const cards = items.map((item) => ({ type: 'card' as const, key: getKey(item), item }));
        return title && cards.length > 0
          ? [{ type: 'heading', key: `heading:${sectionIndex}`, title }, ...cards]
          : cards;
      }),
    [sections, getKey],
  );

  const list = useRef<FlashListRef<ListEntry<Item>>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  return (
    <View style={styles.frame}>
      <FlashList
        ref={list}
        data={entries}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        overrideItemLayout={(layout, entry) => {
          layout.span = entry.type === 'heading' ? columnCount : 1;
        }}
        renderItem={({ item: entry }) =>
          entry.type === 'card' ? (
            <View style={styles.cell}>{renderItem(entry.item)}</View>
          ) : (
            <View style={[styles.cell, styles.heading]}>
              <Heading text={entry.title} />
            </View>
          )
        }
        // Left on, a row added at the top would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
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
  heading: { paddingTop: SPACE.sm },
});
