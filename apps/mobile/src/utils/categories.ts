/** Grouping by a free-text category, ignoring case and accents. */
import { groupBy } from '@planeside/domain/groupBy';
import { normalizeSearchText } from '@planeside/domain/stationSearch';

interface Categorized {
  category: string;
}

/** Each category once, in the order and spelling of its first use. */
export function listCategories(items: readonly Categorized[]): string[] {
  const groups = groupBy(items, ({ category }) => normalizeSearchText(category));
  return [...groups.values()].flatMap(([firstItem]) => firstItem?.category ?? []);
}

export function filterByCategory<Item extends Categorized>(items: readonly Item[], category: string): Item[] {
  const key = normalizeSearchText(category);
  return items.filter((item) => normalizeSearchText(item.category) === key);
}
