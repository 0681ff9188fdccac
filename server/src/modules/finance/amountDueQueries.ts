import { sql, type Expression } from 'kysely';
import { matchInvoiceScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';

// The one definition of what an installment owes. Each expression reads the row `installments` of the
// enclosing query. Pass amounts through `formatAmount`, because a zero comes back without its scale.

/** A unit's local date, or an expression that gives it for each row. */
export type AsOfDate = string | Expression<string>;

export function matchOverdue(asOf: AsOfDate) {
  return sql<boolean>`(installments.outstanding and installments.due_date < ${asOf})`;
}

/** The principal still owed. Zero on a cancelled invoice. */
export function selectUnpaidAmount() {
  return sql<string>`(case when installments.outstanding then installments.amount - installments.paid_amount else 0 end)`;
}

/**
 * The unit's lateFeePct of the principal that was unpaid when the due date ended, rounded half up, less
 * any fee already received. A reversal counts on the date of the payment that it reverses.
 * Every payment includes principal, so an installment with no paid_amount needs no look at its payments.
 */
export function selectLateFee(asOf: AsOfDate) {
  return sql<string>`(case when ${matchOverdue(asOf)} then (
    select greatest(0, round(
      (select coalesce(late_fee_pct, 0) * 0.01 from settings where unit_id = installments.unit_id)
        * (installments.amount - coalesce(sum(payment.amount - payment.late_fee_amount) filter (
            where coalesce(original.received_on, payment.received_on) <= installments.due_date), 0)),
      scale(installments.amount)
    ) - coalesce(sum(payment.late_fee_amount), 0))
    from payments as payment
    left join payments as original on original.id = payment.reverses_payment_id
    where payment.installment_id = installments.id and installments.paid_amount > 0
  ) else 0 end)`;
}

export function selectAmountDue(asOf: AsOfDate) {
  return sql<string>`(${selectUnpaidAmount()} + ${selectLateFee(asOf)})`;
}

export function selectVisibleInstallments(context: UnitContext) {
  return context.database
    .selectFrom('installments')
    .where('installments.unitId', '=', context.unit.id)
    .where(matchInvoiceScope(context, 'installments'));
}
