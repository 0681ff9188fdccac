import type { RequestContext } from '../../src/context.js';
import { cancelOrder, confirmOrder } from '../../src/modules/orders/confirmationService.js';
import { adjustCredit, transferCredit } from '../../src/modules/orders/credit/creditService.js';
import { receiveOrder, setShortfallReported } from '../../src/modules/orders/deliveries/deliveryService.js';
import {
  confirmOrderGroup,
  createOrderGroup,
  priceOrderGroup,
} from '../../src/modules/orders/groups/groupService.js';
import type { Order, OrderInput } from '../../src/modules/orders/schemas.js';
import { createOrder, priceOrder, submitOrder } from '../../src/modules/orders/service.js';
import { backdateByDays, type DemoNetwork } from './demoNetwork.js';
import type { DemoBook } from './seedCatalogue.js';

const TERM_ORDER_QTY = 13;

function createLines(books: DemoBook[], qty: number): OrderInput['lines'] {
  return books.map(({ id }) => ({ catalogueItemId: id, qty }));
}

function toSuggestedPrice<TLine extends { suggestedUnitPrice: string | null }>(
  line: TLine,
): TLine & { unitPrice: string } {
  return { ...line, unitPrice: line.suggestedUnitPrice ?? '0' };
}

async function placeOrder(context: RequestContext, daysAgo: number, input: OrderInput): Promise<Order> {
  const { id } = await createOrder(backdateByDays(context, daysAgo, '09:20'), input);
  return submitOrder(backdateByDays(context, daysAgo, '09:35'), id);
}

function priceAsSuggested(context: RequestContext, daysAgo: number, { id, lines }: Order): Promise<Order> {
  return priceOrder(backdateByDays(context, daysAgo, '14:10'), id, { lines: lines.map(toSuggestedPrice) });
}

/** Each school's stock for the current term: ordered, priced as one group, and received. */
async function seedTermOrders({ franchisorContext, schools }: DemoNetwork, books: DemoBook[]): Promise<void> {
  const orderIds: string[] = [];
  for (const { context } of schools) {
    const { id: unitId } = context.unit;
    await adjustCredit(backdateByDays(franchisorContext, 170), unitId, {
      amount: '5000',
      note: 'Opening deposit',
    });
    await adjustCredit(backdateByDays(franchisorContext, 96), unitId, {
      amount: '10000',
      note: 'Bank transfer',
    });
    const lines = createLines(books, TERM_ORDER_QTY);
    orderIds.push((await placeOrder(context, 95, { lines, note: 'Books for the new term' })).id);
  }
  const group = await createOrderGroup(backdateByDays(franchisorContext, 92), {
    name: 'Start of term',
    orderIds,
  });
  await priceOrderGroup(backdateByDays(franchisorContext, 91), group.id, {
    lines: group.lines.map(toSuggestedPrice),
  });
  await confirmOrderGroup(backdateByDays(franchisorContext, 90), group.id);
  for (const [index, orderId] of orderIds.entries()) {
    const school = schools[index];
    if (school) await receiveOrder(backdateByDays(school.context, 82), orderId);
  }
}

/** An order that arrived short, and waits for the franchisor to credit the rest. */
async function seedShortDelivery(
  context: RequestContext,
  franchisorContext: RequestContext,
  books: DemoBook[],
): Promise<void> {
  const order = await placeOrder(context, 21, { lines: createLines(books.slice(6, 8), 4) });
  await priceAsSuggested(franchisorContext, 20, order);
  await confirmOrder(backdateByDays(franchisorContext, 19), order.id);
  const lines = order.lines.map(({ id, qty }, index) => ({ id, qty: index === 0 ? 1 : qty }));
  await receiveOrder(backdateByDays(context, 12), order.id, lines);
  await setShortfallReported(backdateByDays(context, 2), order.id, true, 'The carrier lost the second box');
}

/** Leaves the first school with an order in every status. The third school cannot afford its priced one. */
export async function seedOrders(network: DemoNetwork, books: DemoBook[]): Promise<void> {
  await seedTermOrders(network, books);
  const { franchisorContext } = network;
  const [first, second, third] = network.schools.map((school) => school.context);
  if (!first || !second || !third) return;

  const duplicateOrder = await placeOrder(first, 44, { lines: createLines(books.slice(0, 1), 4) });
  await priceAsSuggested(franchisorContext, 43, duplicateOrder);
  await confirmOrder(backdateByDays(franchisorContext, 42), duplicateOrder.id);
  await cancelOrder(backdateByDays(franchisorContext, 40), duplicateOrder.id, 'Ordered twice by mistake');
  await transferCredit(backdateByDays(franchisorContext, 25), third.unit.id, {
    toUnitId: first.unit.id,
    amount: '1200',
    note: 'Shared stand at the education fair',
  });

  await seedShortDelivery(second, franchisorContext, books);

  const confirmedOrder = await placeOrder(first, 9, { lines: createLines(books.slice(3, 5), 4) });
  await priceAsSuggested(franchisorContext, 8, confirmedOrder);
  await confirmOrder(backdateByDays(franchisorContext, 7), confirmedOrder.id);

  await priceAsSuggested(
    franchisorContext,
    5,
    await placeOrder(first, 6, { lines: createLines(books.slice(10), 3) }),
  );
  await priceAsSuggested(
    franchisorContext,
    5,
    await placeOrder(third, 6, { lines: createLines(books.slice(8, 10), 12) }),
  );

  const groupedOrders = [
    await placeOrder(first, 4, { lines: createLines(books.slice(6, 9), 4) }),
    await placeOrder(second, 4, { lines: createLines(books.slice(6, 10), 6) }),
  ];
  const orderIds = groupedOrders.map((order) => order.id);
  await createOrderGroup(backdateByDays(franchisorContext, 3), { name: 'Mid-term restock', orderIds });

  await placeOrder(second, 2, { lines: createLines(books.slice(3, 6), 5) });
  await placeOrder(first, 1, { lines: createLines(books.slice(4, 6), 5), note: 'For the new Teens group' });
  await createOrder(backdateByDays(first, 1, '16:40'), { lines: createLines(books.slice(9, 10), 2) });
}
