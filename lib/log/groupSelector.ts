import { LayeredMap } from './layeredMap';

export type GroupSelector<Item> = (records: ReadonlyMap<string, Item>, groupKey: string | null) => readonly Item[];

interface Group<Item> {
  items: Item[];
  /** Computed on first use. */
  sortedItems?: readonly Item[];
}

const NO_ITEMS: readonly never[] = [];

/**
 * Returns a selector of the sorted records that share a key. It keeps an index of the last map that it was given and
 * updates it from the difference, so a group keeps its identity until one of its records changes.
 */
export function createGroupSelector<Item extends { id: string }>(
  getKey: (item: Item) => string,
  compare: (first: Item, second: Item) => number,
): GroupSelector<Item> {
  let indexedRecords: ReadonlyMap<string, Item> | undefined;
  const groups = new Map<string, Group<Item>>();

  function addItem(item: Item): void {
    const key = getKey(item);
    const group = groups.get(key);
    if (!group) return void groups.set(key, { items: [item] });
    group.items.push(item);
    group.sortedItems = undefined;
  }

  function removeItem(item: Item): void {
    const key = getKey(item);
    const items = groups.get(key)?.items.filter(({ id }) => id !== item.id) ?? [];
    if (items.length > 0) groups.set(key, { items });
    else groups.delete(key);
  }

  function updateIndex(records: ReadonlyMap<string, Item>): void {
    if (!indexedRecords) return records.forEach(addItem);
    for (const id of LayeredMap.listChangedKeys(indexedRecords, records)) {
      const previousItem = indexedRecords.get(id);
      const item = records.get(id);
      if (previousItem) removeItem(previousItem);
      if (item) addItem(item);
    }
  }

  return (records, groupKey) => {
    if (records !== indexedRecords) updateIndex(records);
    indexedRecords = records;
    const group = groupKey === null ? undefined : groups.get(groupKey);
    if (!group) return NO_ITEMS;
    group.sortedItems ??= [...group.items].sort(compare);
    return group.sortedItems;
  };
}
