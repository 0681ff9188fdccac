import Big from 'big.js';
import { runInTransaction, type UnitContext } from '../../context.js';
import { assertPermission } from '../../access/roles.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import type { InvoiceKind } from '../../database/schema.generated.js';
import { recordReceipt, type Receipt } from '../../modules/finance/index.js';
import { assertExpectedAmount, formatAmount, sumAmounts } from '../../values/money.js';
import { findFirstInstallments } from './firstPaymentQueries.js';
import type {
  FirstPayment,
  FirstPaymentInput,
  PaidEnrolment,
  PaidEnrolmentInput,
} from './firstPaymentSchemas.js';
import type { CreateEnrolmentInput } from './schemas.js';
import { createEnrolment } from './service.js';

type FirstInstallment = Awaited<ReturnType<typeof findFirstInstallments>>[number];

function sumFirstPayment(installments: FirstInstallment[], currency: string): FirstPayment {
  function sumKind(kind: InvoiceKind): string {
    const amounts = installments.filter((row) => row.kind === kind).map(({ amount }) => amount);
    return formatAmount(sumAmounts(amounts), currency);
  }
  const total = sumAmounts(installments.map(({ amount }) => amount));
  const creditAmount = sumAmounts(installments.map(({ paidAmount }) => paidAmount));
  return {
    tuitionAmount: sumKind('tuition'),
    feeAmount: sumKind('other'),
    materialAmount: sumKind('material'),
    creditAmount: formatAmount(creditAmount, currency),
    amountDue: formatAmount(total.minus(creditAmount), currency),
  };
}

/** Calculates the first payment of new enrolments that share a payer, and records it when `input` is given. */
export async function settleFirstPayment(
  context: UnitContext,
  enrolmentIds: string[],
  input?: FirstPaymentInput,
): Promise<{ firstPayment: FirstPayment; receipt: Receipt | null }> {
  const { currency } = context.unit;
  const installments = await findFirstInstallments(context, enrolmentIds);
  const firstPayment = sumFirstPayment(installments, currency);
  if (!input) return { firstPayment, receipt: null };

  assertPermission(context.actor, 'payments.take');
  assertExpectedAmount(firstPayment.amountDue, input.expectedAmount, currency);
  const unpaidInstallments = installments.filter(({ amount, paidAmount }) => new Big(amount).gt(paidAmount));
  const payerId = unpaidInstallments[0]?.payerId;
  if (!payerId) return { firstPayment, receipt: null };
  const receipt = await recordReceipt(context, {
    payerId,
    amount: firstPayment.amountDue,
    method: input.method,
    installmentIds: unpaidInstallments.map(({ id }) => id),
  });
  return { firstPayment, receipt };
}

export async function createPaidEnrolment(
  context: UnitContext,
  { firstPayment, ...input }: PaidEnrolmentInput,
): Promise<PaidEnrolment> {
  const enrolment = await createEnrolment(context, input);
  const payment = firstPayment && (await settleFirstPayment(context, [enrolment.id], firstPayment));
  return { ...enrolment, receiptId: payment?.receipt?.id ?? null };
}

/** Enrols and rolls back, so the figures are those of the invoices that enrolling issues. */
export function previewFirstPayment(
  context: UnitContext,
  input: CreateEnrolmentInput,
): Promise<FirstPayment> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, async () => {
      const { id } = await createEnrolment(transaction, input);
      return (await settleFirstPayment(transaction, [id])).firstPayment;
    }),
  );
}
