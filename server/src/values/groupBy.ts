/** Like `Map.groupBy`, which Node 20 lacks. An item whose key is undefined is left out. */
export function groupBy<TItem>(
  items: TItem[],
  getKey: (item: TItem) => string | undefined,
): Map<string, TItem[]> {
  const groups = new Map<string, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
