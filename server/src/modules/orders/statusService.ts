import type { RequestContext } from '../../context.js';
import type { OrderStatus } from '../../database/schema.generated.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { recordActivities } from '../activity/index.js';
import {
  insertOrderEvents,
  lockOrderRows,
  updateOrderRows,
  WAITING_STATUSES,
  type OrderRow,
} from './queries.js';

const sourceStatusesByTarget: Record<OrderStatus, OrderStatus[]> = {
  draft: ['draft'],
  submitted: ['draft'],
  grouped: ['submitted'],
  priced: WAITING_STATUSES,
  confirmed: ['priced'],
  received: ['confirmed'],
  cancelled: ['draft', ...WAITING_STATUSES, 'confirmed'],
};

export function createStatusConflict({ id, number, status }: OrderRow, target: OrderStatus): ConflictError {
  return new ConflictError('order_status_conflict', `order ${id} is ${status} and cannot become ${target}`, {
    number,
    status,
  });
}

export function canTransition(order: OrderRow, target: OrderStatus): boolean {
  if (target === 'cancelled' && order.receivedCount > 0) return false;
  return sourceStatusesByTarget[target].includes(order.status);
}

export function assertTransition(order: OrderRow, target: OrderStatus): void {
  if (!canTransition(order, target)) throw createStatusConflict(order, target);
}

export async function lockOrder(context: RequestContext, id: string): Promise<OrderRow> {
  const [order] = await lockOrderRows(context, { ids: [id] });
  if (!order) throw new NotFoundError('order', id);
  return order;
}

/** Locks the order, and throws 409 unless it can move to `target`. */
export async function lockOrderFor(
  context: RequestContext,
  id: string,
  target: OrderStatus,
): Promise<OrderRow> {
  const order = await lockOrder(context, id);
  assertTransition(order, target);
  return order;
}

/** Sets the status of locked orders, each with its timeline entry and activity. */
export async function setOrderStatus(
  context: RequestContext,
  orders: OrderRow[],
  status: OrderStatus,
  note?: string | null,
): Promise<void> {
  if (orders.length === 0) return;
  const orderIds = orders.map((order) => order.id);
  await updateOrderRows(context, orderIds, { status, isShortfallReported: false });
  await insertOrderEvents(context, orders, status, note);
  await recordActivities(
    context,
    orders.map(({ id, unitId, number, copyCount }) => ({
      type: status === 'draft' ? 'order_drafted' : `order_${status}`,
      parameters: { number, count: copyCount },
      unitId,
      entity: 'order',
      entityId: id,
    })),
  );
}
