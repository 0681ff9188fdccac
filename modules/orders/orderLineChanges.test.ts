import { getLineChanges } from './orderLineChanges';

const createLines = (qtyByItemId: Record<string, number>) =>
  Object.entries(qtyByItemId).map(([catalogueItemId, qty]) => ({ catalogueItemId, qty }));

test.each([
  ['an edited line', { a1: 9, a2: 5 }, { a1: 9 }],
  ['an added line', { a1: 5, a2: 5, b1: 1 }, { b1: 1 }],
  ['a removed line, with qty 0', { a2: 5 }, { a1: 0 }],
])('getLineChanges returns only %s', (_label, quantities, expectedQuantities) => {
  const changes = getLineChanges(createLines({ a1: 5, a2: 5 }), createLines(quantities));
  expect(changes).toEqual(createLines(expectedQuantities));
});
