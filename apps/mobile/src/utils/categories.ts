/** Grouping by a free-text category, ignoring case and accents. */
import { normalizeSearchText } from '@planeside/domain/stationSearch';

interface Categorized {
  category: string;
}

/** Each category once, in the order and spelling of its first use. */
export function listCategories(items: readonly Categorized[]): string[] {
  const categoryByKey = new Map<string, string>();
  for (const { category } of items) {
    const key = normalizeSearchText(category);
    if (!categoryByKey.has(key)) categoryByKey.set(key, category);
  }
  return [...categoryByKey.values()];
}

export function filterByCategory<Item extends Categorized>(items: readonly Item[], category: string): Item[] {
  const key = normalizeSearchText(category);
  return items.filter((item) => normalizeSearchText(item.category) === key);
}
