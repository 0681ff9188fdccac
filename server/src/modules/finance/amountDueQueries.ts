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

const INTEREST_DAYS_PER_MONTH = 30;

/** One row of what the installment's payments take off its late fee and interest. */
function selectPaidTotals(asOf: AsOfDate) {
  const principal = sql`(payment.amount - payment.late_fee_amount)`;
  const paidOn = sql`coalesce(receipt.paid_on, receipt.received_on)`;
  return sql`
    select
      coalesce(sum(${principal}) filter (where ${paidOn} <= installments.due_date), 0) as on_time_principal,
      coalesce(sum(${principal} * greatest(0, ${asOf}::date - greatest(${paidOn}, installments.due_date))), 0)
        as principal_days,
      coalesce(sum(payment.late_fee_amount), 0) as late_fee_amount
    from payments as payment
    join receipts as receipt on receipt.id = payment.receipt_id
    where payment.installment_id = installments.id`;
}

const zeroPaidTotals = sql`select 0 as on_time_principal, 0 as principal_days, 0 as late_fee_amount`;

function calculateLateFee(asOf: AsOfDate, paidTotals: Expression<unknown>) {
  return sql<string>`(
    select greatest(0,
      round(
        least(coalesce(late_fee_pct, 0), installments.max_late_fee_pct) * 0.01
          * (installments.amount - paid.on_time_principal),
        scale(installments.amount))
      + round(
        least(coalesce(monthly_interest_pct, 0), installments.max_monthly_interest_pct) * 0.01
          * (installments.amount * (${asOf}::date - installments.due_date) - paid.principal_days)
          / ${sql.lit(INTEREST_DAYS_PER_MONTH)},
        scale(installments.amount))
      - paid.late_fee_amount)
    from settings, (${paidTotals}) as paid
    where settings.unit_id = installments.unit_id)`;
}

/**
 * The late fee and the interest, each rounded half up, less what was already received of them. The fee is a
 * percentage of the principal that was unpaid when the due date ended. Interest is simple, on the principal
 * that was unpaid on each day since. A payment, even a negative one, counts on the day its receipt was paid.
 * Every payment includes principal, so an installment with no paid_amount needs no look at its payments.
 */
export function selectLateFee(asOf: AsOfDate) {
  return sql<string>`(case when ${matchOverdue(asOf)} then
    case when installments.paid_amount > 0 then ${calculateLateFee(asOf, selectPaidTotals(asOf))}
      else ${calculateLateFee(asOf, zeroPaidTotals)} end
    else 0 end)`;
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
