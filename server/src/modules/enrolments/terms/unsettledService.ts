import type { UnitContext } from '../../../context.js';
import type { Page } from '../../../http/pagination.js';
import { formatAmount } from '../../../values/money.js';
import { updateEnrolmentRow } from '../queries.js';
import { publishStudentChanges } from '../resultService.js';
import { getEnrolment } from '../service.js';
import { findUnsettledInvoices } from './unsettledQueries.js';
import type { UnsettledInvoice } from './unsettledSchemas.js';

export async function listUnsettledInvoices(context: UnitContext): Promise<Page<UnsettledInvoice>> {
  const { currency } = context.unit;
  const rows = await findUnsettledInvoices(context);
  return {
    items: rows.map((row) => ({ ...row, unpaidAmount: formatAmount(row.unpaidAmount, currency) })),
    nextCursor: null,
  };
}

/** Records that everything stays due. It changes nothing for an enrolment that is not on the list. */
export async function keepUnsettledBalance(context: UnitContext, id: string): Promise<void> {
  const enrolment = await getEnrolment(context, id);
  if (!(await findUnsettledInvoices(context)).some(({ enrolmentId }) => enrolmentId === id)) return;
  await updateEnrolmentRow(context, id, { settlementMode: 'full_amount' });
  await publishStudentChanges(context, [enrolment]);
}
