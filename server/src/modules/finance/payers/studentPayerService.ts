import type { UnitContext } from '../../../context.js';
import { formatAmount, sumAmounts } from '../../../values/money.js';
import { recordActivity } from '../../activity/index.js';
import { resetEnrolmentPayers } from '../../enrolments/index.js';
import { getPerson, setDefaultPayer } from '../../people/index.js';
import { assertCanLowerDebt } from '../financeAccess.js';
import { updateInvoicePayers } from '../invoices/invoiceWriteQueries.js';
import { publishInstallmentEvents } from '../notifications.js';
import { findDebts, findStudentDebts, type DebtRow } from '../payments/debtQueries.js';
import { applyCredit } from './creditService.js';
import { findFamilyPayers } from './payerQueries.js';
import type { ChangePayerInput, StudentPayer } from './payerSchemas.js';
import { getEligiblePayer, getPayer } from './payerService.js';

interface PayerChange {
  studentId: string;
  previousPayerId: string;
  payerId: string;
}

async function findOpenDebts(context: UnitContext, studentId: string, payerId: string): Promise<DebtRow[]> {
  const debts = await findStudentDebts(context, studentId, context.today);
  return debts.filter((debt) => debt.payerId === payerId);
}

/** The student's default payer, the alternatives, and what a change could move. */
export async function getStudentPayer(context: UnitContext, studentId: string): Promise<StudentPayer> {
  const { currency } = context.unit;
  const student = await getPerson(context, studentId, 'student');
  const payer = await getPayer(context, student.payerId ?? studentId);
  const debts = await findOpenDebts(context, studentId, payer.id);
  return {
    payer,
    options: await findFamilyPayers(context, studentId),
    openInvoiceCount: new Set(debts.map(({ invoiceId }) => invoiceId)).size,
    currency,
    unpaidAmount: formatAmount(sumAmounts(debts.map(({ unpaidAmount }) => unpaidAmount)), currency),
  };
}

/** Credit pays no late fee, so it waives the fee of an installment that it settles. */
async function assertCanWaiveSettledFees(context: UnitContext, previousDebts: DebtRow[]): Promise<void> {
  const installmentIds = previousDebts.map(({ installmentId }) => installmentId);
  const debts = await findDebts(context, installmentIds, context.today);
  const previousFee = sumAmounts(previousDebts.map(({ lateFee }) => lateFee));
  if (sumAmounts(debts.map(({ lateFee }) => lateFee)).lt(previousFee)) {
    assertCanLowerDebt(context, 'settling an installment that has a late fee from credit');
  }
}

/** Moves a student's open invoices and enrolments to their new default payer, whose credit then applies. */
export async function moveOpenInvoices(
  context: UnitContext,
  { studentId, previousPayerId, payerId }: PayerChange,
): Promise<void> {
  await resetEnrolmentPayers(context, studentId, previousPayerId);
  const debts = await findOpenDebts(context, studentId, previousPayerId);
  if (debts.length === 0) return;
  const invoiceIds = debts.map(({ invoiceId }) => invoiceId);
  await updateInvoicePayers(context, invoiceIds, payerId);
  await applyCredit(context, [payerId]);
  await assertCanWaiveSettledFees(context, debts);
  await publishInstallmentEvents(context, debts);
}

export async function changeStudentPayer(
  context: UnitContext,
  studentId: string,
  input: ChangePayerInput,
): Promise<StudentPayer> {
  const student = await getPerson(context, studentId, 'student');
  const payer = await getEligiblePayer(context, studentId, input.payerId);
  const previousPayerId = student.payerId ?? studentId;
  if (payer.id === previousPayerId) return getStudentPayer(context, studentId);

  await setDefaultPayer(context, studentId, payer);
  if (input.moveOpenInvoices) {
    await moveOpenInvoices(context, { studentId, previousPayerId, payerId: payer.id });
  } else {
    await resetEnrolmentPayers(context, studentId, previousPayerId);
  }
  await recordActivity(
    context,
    {
      type: 'payer_changed',
      parameters: { name: student.fullName },
      entity: 'person',
      entityId: studentId,
      personId: studentId,
    },
    [{ type: 'student', unitId: context.unit.id, studentId }],
  );
  return getStudentPayer(context, studentId);
}
