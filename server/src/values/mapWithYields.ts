import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_YIELD = 500;

/** Like `Array.map`, but yields to the event loop, so that other requests run while a large file is processed. */
export async function mapWithYields<TItem, TResult>(
  items: TItem[],
  mapItem: (item: TItem) => TResult,
): Promise<TResult[]> {
  const results: TResult[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % ITEMS_PER_YIELD === 0) await setImmediate();
  }
  return results;
}
