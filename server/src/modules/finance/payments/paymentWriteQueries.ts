import { sql, type Insertable } from 'kysely';
import type { UnitContext } from '../../../context.js';
import type { PaymentMethod, Payments } from '../../../database/schema.generated.js';

export type NewPayment = Omit<Insertable<Payments>, 'unitId' | 'at'>;

export interface InstallmentChange {
  installmentId: string;
  /** Added to paid_amount. */
  paidAmountChange: string;
  /** Taken off the installment's amount and the invoice's total. */
  reduction?: string;
  /** Stored when the change makes the installment paid. */
  paidAt?: Date;
  method?: PaymentMethod;
}

export async function insertPayments({ database, unit, now }: UnitContext, payments: NewPayment[]) {
  if (payments.length === 0) return;
  await database
    .insertInto('payments')
    .values(payments.map((payment) => ({ ...payment, unitId: unit.id, at: now })))
    .execute();
}

/** Applies the changes, and derives the total and status of their invoices, in one statement. */
export async function updateInstallments({ database }: UnitContext, changes: InstallmentChange[]) {
  if (changes.length === 0) return;
  const rows = changes.map(
    ({ installmentId, paidAmountChange, reduction = '0', paidAt = null, method = null }) =>
      sql`(${installmentId}::uuid, ${paidAmountChange}::numeric, ${reduction}::numeric,
        ${paidAt}::timestamptz, ${method}::payment_method)`,
  );
  const isPaid = sql`paid_amount + paid_change > 0 and paid_amount + paid_change >= amount - reduction`;
  // A statement does not see its own updates, so the invoices take the changed installments from `updated`.
  await sql`
    with changes as (
      select id, sum(paid_change) as paid_change, sum(reduction) as reduction, max(paid_at) as paid_at,
        (array_agg(method order by paid_at desc nulls last))[1] as method
      from (values ${sql.join(rows)}) as change (id, paid_change, reduction, paid_at, method)
      group by id
    ), updated as (
      update installments set
        amount = amount - reduction,
        paid_amount = paid_amount + paid_change,
        paid_at = case when ${isPaid} then coalesce(installments.paid_at, changes.paid_at) end,
        method = case when ${isPaid} then coalesce(installments.method, changes.method) end
      from changes where installments.id = changes.id
      returning installments.id, invoice_id, amount, paid_amount
    )
    update invoices set (total, status) = (
      select sum(amount), case
        when invoices.status = 'cancelled' then 'cancelled'
        when bool_and(paid_amount >= amount) then 'paid'
        when bool_or(paid_amount > 0) then 'partial'
        else 'open'
      end::invoice_status
      from (
        select amount, paid_amount from updated where invoice_id = invoices.id
        union all
        select amount, paid_amount from installments
        where invoice_id = invoices.id and id not in (select id from updated)
      ) as current_installments)
    where id in (select invoice_id from updated)`.execute(database);
}
