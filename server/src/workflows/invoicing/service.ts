import Big from 'big.js';
import type { UnitContext } from '../../context.js';
import { findEnrolmentPauses, getEnrolment } from '../../modules/enrolments/index.js';
import {
  createInvoice,
  findTuitionInstallments,
  getInvoice,
  type CreateInvoiceInput,
  type InvoiceDetail,
} from '../../modules/finance/index.js';
import { sumAmounts } from '../../values/money.js';
import { applyPauseBilling, findTransferChain, runWithResettlement } from '../enrolmentChanges/index.js';

/** True when `invoice` alone bills an active enrolment's course, and staff have not lowered it by hand. */
async function isWholeCourseInvoice(
  context: UnitContext,
  enrolmentId: string,
  invoice: InvoiceDetail,
): Promise<boolean> {
  const { status, terms } = await getEnrolment(context, enrolmentId);
  if (status !== 'active' || terms?.billingMode !== 'course' || new Big(invoice.total).lt(terms.amount))
    return false;
  return (await findTuitionInstallments(context, enrolmentId))
    .filter(({ invoiceId }) => invoiceId !== invoice.id)
    .every(({ chargedAmount, settledAmount }) => sumAmounts([chargedAmount, settledAmount]).eq(0));
}

async function applyWaivedPauses(context: UnitContext, enrolmentId: string): Promise<void> {
  for (const { id } of await findTransferChain(context, enrolmentId)) {
    for (const pause of await findEnrolmentPauses(context, id)) {
      if (pause.billing === 'waive') await applyPauseBilling(context, pause);
    }
  }
}

/** Issues the invoice. A course's tuition is then lowered by the waived pauses and the leaving saved before it. */
export async function createSettledInvoice(
  context: UnitContext,
  input: CreateInvoiceInput,
): Promise<InvoiceDetail> {
  const invoice = await createInvoice(context, input);
  const { kind, enrolmentId } = invoice;
  if (kind !== 'tuition' || !enrolmentId || !(await isWholeCourseInvoice(context, enrolmentId, invoice)))
    return invoice;
  await runWithResettlement(context, enrolmentId, () => applyWaivedPauses(context, enrolmentId));
  return getInvoice(context, invoice.id);
}
