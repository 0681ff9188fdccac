/** An independent model of the money rules, in integer cents, for one student at a 2% late fee. */

export interface ModelPayment {
  id: string;
  principal: number;
  fee: number;
  receivedOn: string;
  isReversed: boolean;
}

export interface ModelInstallment {
  id: string;
  invoiceId: string;
  amount: number;
  dueDate: string;
  isCancelled: boolean;
  payments: ModelPayment[];
}

export const LATE_FEE_PCT = 2;

export function toCents(amount: string) {
  return Number(amount.replace('.', ''));
}

export function toAmount(cents: number) {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

export function sumBy<TItem>(items: TItem[], getValue: (item: TItem) => number) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

function getValidPayments(installment: ModelInstallment) {
  return installment.payments.filter((payment) => !payment.isReversed);
}

export function getPaidCents(installment: ModelInstallment) {
  return sumBy(getValidPayments(installment), (payment) => payment.principal);
}

export function getRevenueCents(installment: ModelInstallment) {
  return sumBy(getValidPayments(installment), (payment) => payment.principal + payment.fee);
}

export function getUnpaidCents(installment: ModelInstallment) {
  return installment.isCancelled ? 0 : installment.amount - getPaidCents(installment);
}

export function getOverdueCents(installment: ModelInstallment, date: string) {
  return installment.dueDate < date ? getUnpaidCents(installment) : 0;
}

export function getFeeCents(installment: ModelInstallment, date: string) {
  if (getOverdueCents(installment, date) === 0) return 0;
  const payments = getValidPayments(installment);
  const onTimePayments = payments.filter((payment) => payment.receivedOn <= installment.dueDate);
  const lateCents = installment.amount - sumBy(onTimePayments, (payment) => payment.principal);
  const feeCents = Math.floor((lateCents * LATE_FEE_PCT + 50) / 100);
  return Math.max(0, feeCents - sumBy(payments, (payment) => payment.fee));
}

export function getInvoiceStatus(installments: ModelInstallment[]) {
  if (installments.some((installment) => installment.isCancelled)) return 'cancelled';
  if (installments.every((installment) => getUnpaidCents(installment) === 0)) return 'paid';
  return sumBy(installments, getPaidCents) > 0 ? 'partial' : 'open';
}
