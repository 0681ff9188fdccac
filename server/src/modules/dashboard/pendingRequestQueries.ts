import { sql } from 'kysely';
import { z } from 'zod';
import { hasPermission } from '../../access/roles.js';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { decodeCursor, getPageLimit, type PageQuery } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { issueChargeExpression } from '../inventory/index.js';
import { matchAwaitingFranchisor } from '../orders/index.js';
import type { PendingRequest } from './schemas.js';

export interface PendingRequestRow {
  request: PendingRequest;
  priority: number;
  at: Date;
  totalCount: number;
}

const sortKeySchema = z.tuple([z.int32(), instantSchema, idSchema]);

/** Reported payments, reserved copies, then orders, each from the oldest. Across the network, orders lead. */
export async function findPendingRequests(context: RequestContext, { limit, cursor }: PageQuery) {
  // An order is listed for whoever takes its next step.
  const isOwnOrderStep = context.isNetworkScope
    ? matchAwaitingFranchisor
    : sql`status = 'confirmed' and not is_shortfall_reported`;
  const isAfterCursor = cursor
    ? sql`(priority, at, id) > (${sql.join(decodeCursor(cursor, sortKeySchema))})`
    : sql`true`;

  const { rows } = await sql<PendingRequestRow>`
    with requests as (
      select 'payment' as kind, 1 as priority, id, unit_id, created_at as at
      from payment_notices where status = 'open'
      union all
      select 'order', ${sql.lit(context.isNetworkScope ? 0 : 3)}, id, unit_id, updated_at
      from orders where ${isOwnOrderStep}
        and ${sql.lit(hasPermission(context.actor, 'orders.manage'))}
      union all
      select 'withdrawal', 2, id, unit_id, updated_at from materials where status = 'reserved'
    ), page as (
      select *, (count(*) over ())::int as total_count from requests
      where ${matchUnitScope(context, 'unitId')} and ${isAfterCursor}
      order by priority, at, id limit ${getPageLimit({ limit })}
    )
    select priority, at, total_count,
      jsonb_build_object(
        'kind', kind, 'id', page.id, 'unitId', unit_id, 'unitName', units.name,
        'date', (at at time zone units.time_zone)::date
      ) || case kind
        when 'payment' then (
          select jsonb_build_object(
            'installmentId', installments.id, 'invoiceId', invoice_id, 'studentName', full_name,
            'payerName', (select name from payer_profiles where id = notice.payer_id),
            'amount', notice.amount::text, 'currency', units.currency,
            'additionalInstallmentIds', array(
              select other.id from payment_notice_installments join installments as other on other.id = installment_id
              where notice_id = notice.id and other.id <> installments.id and other.outstanding
              order by other.due_date))
          from payment_notices as notice
          join payment_notice_installments as line on line.notice_id = notice.id
          join installments on installments.id = line.installment_id
          join people on people.id = student_id
          where notice.id = page.id order by due_date, installments.id limit 1)
        when 'order' then (
          select jsonb_build_object(
            'number', number, 'status', status, 'isShortfallReported', is_shortfall_reported,
            'bookCount', (select coalesce(sum(qty - received_qty), 0) from order_lines where order_id = orders.id))
          from orders where orders.id = page.id)
        else (
          select jsonb_build_object(
            'studentId', people.id, 'studentName', full_name, 'title', title,
            'issueCharge', ${issueChargeExpression}, 'currency', units.currency)
          from materials join titles on titles.id = title_id join people on people.id = holder_student_id
          where materials.id = page.id)
      end as request
    from page join units on units.id = page.unit_id
    order by priority, at, page.id
  `.execute(context.database);
  return rows;
}
