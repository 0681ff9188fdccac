import type { UnitContext } from '../../../context.js';
import { addPostponedInstallments } from '../../enrolments/index.js';
import { insertAdjustments } from '../adjustments/adjustmentQueries.js';
import { insertInvoices } from '../invoices/invoiceWriteQueries.js';
import { applyCredit } from '../payers/creditService.js';
import { updateInstallments } from '../payments/paymentWriteQueries.js';
import type { PendingInvoice } from './monthInvoice.js';
import { findInvoiceInstallmentIds } from './pendingChargeQueries.js';

/** Issues invoices of one installment each, lowers them by their reductions, and then settles them from credit. */
export async function issuePendingInvoices(context: UnitContext, invoices: PendingInvoice[]): Promise<void> {
  const payerIds = await insertInvoices(context, invoices);
  const invoicesById = new Map(invoices.map((invoice) => [invoice.id, invoice]));
  const installments = (await findInvoiceInstallmentIds(context, [...invoicesById.keys()])).map(
    ({ installmentId, invoiceId }) => ({ installmentId, ...invoicesById.get(invoiceId) }),
  );
  const adjustments = installments.flatMap(({ installmentId, reductions = [] }) =>
    reductions.map((reduction) => ({ ...reduction, installmentId, kind: 'settlement' as const })),
  );
  await insertAdjustments(context, adjustments);
  await updateInstallments(
    context,
    adjustments.map(({ installmentId, amount }) => ({
      installmentId,
      reduction: amount,
      paidAmountChange: '0',
    })),
  );
  await addPostponedInstallments(
    context,
    installments.flatMap(({ installmentId, postponingPauseIds = [] }) =>
      postponingPauseIds.map((pauseId) => ({ pauseId, installmentId })),
    ),
  );
  await applyCredit(context, payerIds);
}
