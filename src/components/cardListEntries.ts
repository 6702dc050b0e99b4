export interface ListSection {
  title: string;
  /** Shown at the right of the title, such as the day's total. */
  detail?: string;
}

export type CardListEntry<Item> =
  | { type: 'section'; key: string; section: ListSection; isFirst: boolean }
  | { type: 'row'; key: string; item: Item; index: number; isFirst: boolean; isLast: boolean };

/** Flattens items into rows and section headers. Neighbours with one title share a card. */
export function buildCardListEntries<Item>(
  items: readonly Item[],
  getKey: (item: Item, index: number) => string,
  getSection?: (item: Item) => ListSection,
): CardListEntry<Item>[] {
  const sections = items.map(item => getSection?.(item));
  return items.flatMap((item, index): CardListEntry<Item>[] => {
    const key = getKey(item, index);
    const section = sections[index];
    const isFirst = index === 0 || sections[index - 1]?.title !== section?.title;
    const isLast = index === items.length - 1 || sections[index + 1]?.title !== section?.title;
    const row = { type: 'row', key, item, index, isFirst, isLast } as const;
    if (!section || !isFirst) return [row];
    return [{ type: 'section', key: `section:${key}`, section, isFirst: index === 0 }, row];
  });
}
