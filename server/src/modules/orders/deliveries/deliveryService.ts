import type { RequestContext } from '../../../context.js';
import { ConflictError, InvalidFieldError } from '../../../errors/httpErrors.js';
import { assertExpectedAmount, formatAmount } from '../../../values/money.js';
import { recordActivities } from '../../activity/index.js';
import { addOrderedCopies } from '../../inventory/index.js';
import { getOutstandingCount } from '../actions.js';
import { refundOrder } from '../confirmationService.js';
import { findOrderLines, updateOrderRows, type OrderRow } from '../queries.js';
import type { CreditShortfallInput, DeliveryLine, Order } from '../schemas.js';
import { getOrder } from '../service.js';
import { createStatusConflict, lockOrderFor, setOrderStatus } from '../statusService.js';
import { addReceivedQuantities, insertDeliveryEvent, type DeliveryEvent } from './deliveryQueries.js';

type OrderLine = Awaited<ReturnType<typeof findOrderLines>>[number];

/** Adds a timeline entry and an activity, and leaves the status. */
async function recordDeliveryEvent(
  context: RequestContext,
  order: OrderRow,
  event: DeliveryEvent,
): Promise<void> {
  await insertDeliveryEvent(context, order, event);
  await recordActivities(context, [
    {
      type: `order_${event.kind}`,
      parameters: { number: order.number, count: event.copyCount },
      unitId: order.unitId,
      entity: 'order',
      entityId: order.id,
    },
  ]);
}

/** Without `requestedLines`, the delivery is everything that is outstanding. */
function planDelivery(orderLines: OrderLine[], requestedLines?: DeliveryLine[]): OrderLine[] {
  const outstandingLines = orderLines.map((line) => ({ ...line, qty: line.qty - line.receivedQty }));
  const deliveredLines = requestedLines?.map(({ id, qty }, index) => {
    const line = outstandingLines.find((candidate) => candidate.id === id);
    if (!line) throw new InvalidFieldError(`lines.${index}.id`, 'invalid', `order has no line ${id}`);
    if (qty > line.qty) {
      const message = `lines.${index}.qty ${qty} exceeds the ${line.qty} outstanding copies`;
      throw new ConflictError('delivery_exceeds_order', message, { title: line.title, count: line.qty });
    }
    return { ...line, qty };
  });
  return (deliveredLines ?? outstandingLines).filter((line) => line.qty > 0);
}

/** The order stays confirmed until its last copy arrives. */
export async function receiveOrder(
  context: RequestContext,
  id: string,
  requestedLines?: DeliveryLine[],
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'received');
  const lines = planDelivery(await findOrderLines(context, order), requestedLines);
  const copyCount = lines.reduce((total, line) => total + line.qty, 0);
  if (copyCount === 0) throw new InvalidFieldError('lines', 'too_small', 'lines must have a qty above 0');

  await addOrderedCopies(context, id, lines);
  await addReceivedQuantities(context, id, lines);
  if (copyCount < order.copyCount) await recordDeliveryEvent(context, order, { kind: 'delivery', copyCount });
  if (copyCount === getOutstandingCount(order)) await setOrderStatus(context, [order], 'received');
  return getOrder(context, id);
}

/** Asks the franchisor to credit the outstanding copies, or ends that request. No credit changes. */
export async function setShortfallReported(
  context: RequestContext,
  id: string,
  isShortfallReported: boolean,
  note?: string | null,
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'received');
  if (order.isShortfallReported === isShortfallReported) throw createStatusConflict(order, 'confirmed');
  await updateOrderRows(context, [id], { isShortfallReported });
  const kind = isShortfallReported ? 'shortfall_reported' : 'shortfall_dismissed';
  await recordDeliveryEvent(context, order, { kind, copyCount: getOutstandingCount(order), note });
  return getOrder(context, id);
}

/** Refunds the outstanding copies at their order prices, and closes the order. */
export async function creditShortfall(
  context: RequestContext,
  id: string,
  { expectedAmount, note }: CreditShortfallInput,
): Promise<Order> {
  const order = await lockOrderFor(context, id, 'received');
  const amount = formatAmount(order.undeliveredAmount, order.currency);
  assertExpectedAmount(amount, expectedAmount, order.currency);
  await refundOrder(context, order, amount, note);
  const copyCount = getOutstandingCount(order);
  await recordDeliveryEvent(context, order, { kind: 'shortfall_credited', copyCount, note });
  const closedOrder = { ...order, copyCount: order.receivedCount };
  await setOrderStatus(context, [closedOrder], order.receivedCount > 0 ? 'received' : 'cancelled');
  return getOrder(context, id);
}
