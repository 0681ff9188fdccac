import Big from 'big.js';
import { runInTransaction, type UnitContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import {
  addPostponedInstallments,
  findEnrolmentPauses,
  getEnrolment,
  type PauseRow,
} from '../../modules/enrolments/index.js';
import {
  createInvoice,
  findTuitionInstallments,
  findUninvoicedEnrolments,
  getInvoice,
  previewInvoice,
  resolveInvoiceTask,
  type CreateInvoiceInput,
  type InvoiceDetail,
  type InvoicePlan,
} from '../../modules/finance/index.js';
import { formatAmount, sumAmounts } from '../../values/money.js';
import {
  applyPauseBilling,
  findTransferChain,
  findTransferTarget,
  runWithResettlement,
} from '../enrolmentChanges/index.js';
import type { PreviewSettledInvoiceInput } from './schemas.js';

async function isOnlyTuitionInvoice(context: UnitContext, enrolmentId: string, id: string): Promise<boolean> {
  return (await findTuitionInstallments(context, enrolmentId))
    .filter(({ invoiceId }) => invoiceId !== id)
    .every(({ chargedAmount, settledAmount }) => sumAmounts([chargedAmount, settledAmount]).eq(0));
}

/** The pauses of the enrolment's chain of transfers, earliest first. */
async function findChainPauses(context: UnitContext, enrolmentId: string): Promise<PauseRow[]> {
  const pauses: PauseRow[] = [];
  for (const { id } of await findTransferChain(context, enrolmentId)) {
    pauses.push(...(await findEnrolmentPauses(context, id)));
  }
  return pauses.sort((first, second) => first.startDate.localeCompare(second.startDate));
}

async function applyPauses(context: UnitContext, pauses: PauseRow[]): Promise<void> {
  for (const pause of pauses) {
    const { postponedInstallmentIds } = await applyPauseBilling(context, pause);
    await addPostponedInstallments(
      context,
      postponedInstallmentIds.map((installmentId) => ({ pauseId: pause.id, installmentId })),
    );
  }
}

/** True when staff moved `firstDueDate` past both `agreedDueDate` and the pause's endDate. */
function isPostponedManually({ endDate }: PauseRow, agreedDueDate: string, firstDueDate?: string): boolean {
  if (firstDueDate === undefined || endDate === null) return false;
  return firstDueDate > agreedDueDate && firstDueDate > endDate;
}

/**
 * Issues the invoice. A course's only tuition invoice then takes the pauses and the leaving saved before it, except
 * where staff have lowered its total or postponed it manually.
 */
export async function createSettledInvoice(
  context: UnitContext,
  input: CreateInvoiceInput,
): Promise<InvoiceDetail> {
  const invoice = await createInvoice(context, input);
  const { id, kind, enrolmentId, total } = invoice;
  if (kind !== 'tuition' || !enrolmentId) return invoice;
  await resolveInvoiceTask(context, enrolmentId);
  const { status, terms } = await getEnrolment(context, enrolmentId);
  if (status !== 'active' || terms?.billingMode !== 'course') return invoice;
  if (!(await isOnlyTuitionInvoice(context, enrolmentId, id))) return invoice;

  const pauses = await findChainPauses(context, enrolmentId);
  const postponingPauses = pauses.filter(
    (pause) =>
      pause.billing === 'postpone' && !isPostponedManually(pause, terms.firstDueDate, input.firstDueDate),
  );
  await applyPauses(context, postponingPauses);
  if (new Big(total).gte(terms.amount)) {
    const waivingPauses = pauses.filter(({ billing }) => billing === 'waive');
    await runWithResettlement(context, enrolmentId, () => applyPauses(context, waivingPauses));
  }
  return getInvoice(context, id);
}

/** For an enrolment's tuition, issues the invoice and rolls it back. */
export async function previewSettledInvoice(
  context: UnitContext,
  { enrolmentId, kind, ...input }: PreviewSettledInvoiceInput,
): Promise<InvoicePlan> {
  const plan = await previewInvoice(context, input);
  if (kind !== 'tuition' || !enrolmentId) return plan;
  const { studentId, className } = await getEnrolment(context, enrolmentId);
  const items = input.items.map((item) => ({ ...item, description: className }));
  const { total, installments } = await runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () =>
      createSettledInvoice(transaction, { ...input, studentId, enrolmentId, kind, items }),
    ),
  );
  return {
    ...plan,
    settledAmount: formatAmount(new Big(plan.total).minus(total), plan.currency),
    total,
    installments: installments.map(({ number, dueDate, amount }) => ({ number, dueDate, amount })),
  };
}

/** Issues the invoice that the invoice form suggests. Returns false when the course has an invoice or no charge. */
export async function invoiceAgreedCourse(context: UnitContext, enrolmentId: string): Promise<boolean> {
  const target = await findTransferTarget(context, enrolmentId);
  if (target) return invoiceAgreedCourse(context, target.id);
  const { studentId } = await getEnrolment(context, enrolmentId);
  const course = (await findUninvoicedEnrolments(context, studentId)).find(({ id }) => id === enrolmentId);
  if (!course?.tuitionAmount || new Big(course.tuitionAmount).lte(course.discountAmount)) return false;
  const { currency } = context.unit;
  const unitPrice = formatAmount(new Big(course.tuitionAmount), currency);
  await createSettledInvoice(context, {
    studentId,
    enrolmentId,
    kind: 'tuition',
    items: [{ description: course.className, quantity: 1, unitPrice }],
    discount: formatAmount(new Big(course.discountAmount), currency),
    installmentCount: course.installmentCount,
    firstDueDate: course.firstDueDate ?? undefined,
  });
  return true;
}
