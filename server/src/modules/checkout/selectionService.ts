import type { UnitContext } from '../../context.js';
import { previewPayment } from '../finance/index.js';
import type { PricedSelection } from './queries.js';
import type { InstallmentSelection } from './schemas.js';

export function getInstallmentIds({
  installmentId,
  additionalInstallmentIds,
}: InstallmentSelection): string[] {
  return [installmentId, ...additionalInstallmentIds];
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
