import type { UnitContext } from '../../../context.js';
import { canLowerDebt } from '../financeAccess.js';
import { findDebts } from '../payments/debtQueries.js';
import { sumAmountsDue, type ReceiptPlan } from './receiptPlan.js';

/** True when the installments that the plan reaches owe less on receivedOn than they do on reportedOn. */
async function isFeeLoweredByDate(context: UnitContext, plan: ReceiptPlan): Promise<boolean> {
  const { receivedOn, reportedOn = context.today } = plan;
  if (receivedOn >= reportedOn) return false;
  const debtsWhenReceived = plan.allocations.map(({ installment }) => installment);
  const installmentIds = debtsWhenReceived.map(({ installmentId }) => installmentId);
  const debtsWhenReported = await findDebts(context, installmentIds, reportedOn);
  return sumAmountsDue(debtsWhenReceived).lt(sumAmountsDue(debtsWhenReported));
}

/** True when the plan lowers a late fee, by its amount or by its date, and the actor may not lower a debt. */
export async function isAdminRequired(context: UnitContext, plan: ReceiptPlan): Promise<boolean> {
  if (canLowerDebt(context)) return false;
  return plan.waivedLateFee.gt(0) || isFeeLoweredByDate(context, plan);
}
