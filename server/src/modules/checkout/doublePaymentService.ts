import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { formatCurrency, sumAmounts } from '../../values/money.js';
import type { Receipt } from '../finance/index.js';
import { raiseTask } from '../tasks/index.js';

/** Raises a task when part of the receipt found nothing to pay on the installments that the payer selected. */
export async function reportDoublePayment(
  context: UnitContext,
  receipt: Receipt,
  studentId: string,
): Promise<void> {
  const surplusAmount = sumAmounts([receipt.excessAmount, receipt.creditAmount]);
  if (surplusAmount.eq(0)) return;
  const { currency, language } = context.unit;
  const t = getTranslator(language, 'checkout', 'doublePaymentTask');
  await raiseTask(context, {
    title: t('title', {
      payerName: receipt.payerName,
      amount: formatCurrency(surplusAmount, currency, language),
    }),
    note: t('note', { receiptNumber: receipt.number }),
    studentId,
    permission: 'payments.refund',
  });
}
