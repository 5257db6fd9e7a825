/** Groups `items` by key. The groups, and the items in each, keep the order of first appearance. */
export function groupItems<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): [key: string, items: Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}
