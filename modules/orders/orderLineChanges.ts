interface OrderLine {
  catalogueItemId: string;
  qty: number;
}

/** The added and edited lines, then each removed line with `qty` 0. */
export function getLineChanges(initialLines: OrderLine[], lines: OrderLine[]): OrderLine[] {
  const getQty = (source: OrderLine[], itemId: string): number =>
    source.find((line) => line.catalogueItemId === itemId)?.qty ?? 0;
  const itemIds = new Set([...lines, ...initialLines].map((line) => line.catalogueItemId));
  return [...itemIds]
    .filter((itemId) => getQty(lines, itemId) !== getQty(initialLines, itemId))
    .map((itemId) => ({ catalogueItemId: itemId, qty: getQty(lines, itemId) }));
}
