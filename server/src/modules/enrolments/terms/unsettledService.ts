import type { UnitContext } from '../../../context.js';
import { toPage, type PageQuery } from '../../../http/pagination.js';
import { formatAmount } from '../../../values/money.js';
import { updateEnrolmentRow } from '../queries.js';
import { publishStudentChanges } from '../resultService.js';
import { getEnrolment } from '../service.js';
import { countUnsettledInvoices, findUnsettledInvoice, findUnsettledInvoices } from './unsettledQueries.js';
import type { UnsettledInvoices } from './unsettledSchemas.js';

export async function listUnsettledInvoices(
  context: UnitContext,
  query: PageQuery,
): Promise<UnsettledInvoices> {
  const { currency } = context.unit;
  const rows = await findUnsettledInvoices(context, query);
  const invoices = rows.map((row) => ({ ...row, unpaidAmount: formatAmount(row.unpaidAmount, currency) }));
  return {
    ...toPage(invoices, query.limit, (invoice) => [
      invoice.endDate,
      invoice.invoiceNumber,
      invoice.enrolmentId,
    ]),
    invoiceCount: await countUnsettledInvoices(context),
  };
}

/** Records that everything stays due. It changes nothing for an enrolment that is not on the list. */
export async function keepUnsettledBalance(context: UnitContext, id: string): Promise<void> {
  const enrolment = await getEnrolment(context, id);
  if (!(await findUnsettledInvoice(context, id))) return;
  await updateEnrolmentRow(context, id, { settlementMode: 'full_amount' });
  await publishStudentChanges(context, [enrolment]);
}
