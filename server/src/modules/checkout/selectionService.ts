import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../http/errors.js';
import { lockInstallmentInvoices } from '../finance/invoiceWriteQueries.js';
import { previewPayment } from '../finance/paymentService.js';
import type { PricedSelection } from './queries.js';
import type { InstallmentSelection } from './schemas.js';

export function getInstallmentIds({
  installmentId,
  additionalInstallmentIds,
}: InstallmentSelection): string[] {
  return [installmentId, ...additionalInstallmentIds];
}

/** Serializes everything that may settle the installments. Throws 404 when none is in the actor's scope. */
export async function lockSelection(context: UnitContext, selection: InstallmentSelection): Promise<void> {
  const invoices = await lockInstallmentInvoices(context, getInstallmentIds(selection));
  if (invoices.length === 0) throw new NotFoundError('installment', selection.installmentId);
}

/** Throws as `previewPayment` does unless every installment is one student's and is payable. */
export async function priceSelection(
  context: UnitContext,
  selection: InstallmentSelection,
): Promise<PricedSelection> {
  const { installments, amountDue } = await previewPayment(context, selection.installmentId, selection);
  const selectedIds = installments.filter(({ isSelected }) => isSelected).map(({ id }) => id);
  const [installmentId = selection.installmentId, ...additionalInstallmentIds] = selectedIds;
  return { installmentId, additionalInstallmentIds, amount: amountDue };
}
