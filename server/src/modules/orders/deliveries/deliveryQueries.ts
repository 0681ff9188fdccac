import { sql } from 'kysely';
import type { RequestContext } from '../../../context.js';
import type { OrderRow } from '../queries.js';
import type { DeliveryEventKind, DeliveryLine } from '../schemas.js';

export async function addReceivedQuantities(
  { database }: RequestContext,
  orderId: string,
  lines: DeliveryLine[],
) {
  await sql`
    update order_lines set received_qty = received_qty + delivery.qty
    from jsonb_to_recordset(${JSON.stringify(lines)}) as delivery (id uuid, qty integer)
    where order_id = ${orderId} and order_lines.id = delivery.id`.execute(database);
}

export interface DeliveryEvent {
  kind: DeliveryEventKind;
  copyCount: number;
  note?: string | null;
}

export async function insertDeliveryEvent(
  { database, actor, now }: RequestContext,
  { id, unitId, status }: OrderRow,
  event: DeliveryEvent,
) {
  await database
    .insertInto('orderEvents')
    .values({ ...event, orderId: id, unitId, status, byUserId: actor.userId, at: now })
    .execute();
}
