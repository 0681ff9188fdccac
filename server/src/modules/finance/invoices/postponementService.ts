import type { UnitContext } from '../../../context.js';
import { publishInstallmentEvents } from '../notifications.js';
import { shiftDueDates } from './invoiceWriteQueries.js';

/** Moves the due dates of those installments that are outstanding, and returns their ids. `dayCount` is signed. */
export async function postponeInstallments(
  context: UnitContext,
  installmentIds: string[],
  dayCount: number,
): Promise<string[]> {
  const installments = await shiftDueDates(context, installmentIds, dayCount);
  await publishInstallmentEvents(context, installments);
  return installments.map(({ installmentId }) => installmentId);
}
