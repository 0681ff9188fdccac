import Big from 'big.js';
import { addCalendarMonths, getMonthStart, getNextDueDate } from '../../../values/dates.js';
import { calculatePercentage, formatAmount, sumAmounts } from '../../../values/money.js';
import type { AgreedTerms } from '../../enrolments/index.js';
import { splitInstallments } from '../invoices/invoicePlan.js';
import type { InvoicePlan } from '../invoices/invoiceSchemas.js';

type PricedTerms = AgreedTerms & { price: string };

interface AgreedAmounts {
  subtotal: Big;
  installments: { dueDate: string; amount: Big }[];
}

/** The price, before the discount, of the month that starts on `month`. */
export function getMonthPrice({ price, firstMonthPrice, firstDueDate }: PricedTerms, month: string): string {
  return month === getMonthStart(firstDueDate) ? (firstMonthPrice ?? price) : price;
}

function calculateCourseAmounts(terms: PricedTerms, currency: string): AgreedAmounts {
  const subtotal = new Big(terms.price);
  const amounts = splitInstallments(subtotal.minus(terms.discountAmount), terms.installmentCount, currency);
  return {
    subtotal,
    installments: amounts.map((amount, index) => ({
      amount,
      dueDate: addCalendarMonths(terms.firstDueDate, index),
    })),
  };
}

function calculateMonthlyAmounts(terms: PricedTerms, dueDay: number, currency: string): AgreedAmounts {
  const installments = Array.from({ length: terms.installmentCount }, (_, index) => {
    const month = addCalendarMonths(getMonthStart(terms.firstDueDate), index);
    const price = new Big(getMonthPrice(terms, month));
    return {
      price,
      amount: price.minus(calculatePercentage(price, terms.discountPct ?? 0, currency)),
      dueDate: index === 0 ? terms.firstDueDate : getNextDueDate(month, dueDay),
    };
  });
  return { subtotal: sumAmounts(installments.map(({ price }) => price)), installments };
}

/** Every payment of tuition that the terms foresee, invoiced or not. Null when they have no price. */
export function buildAgreedPlan(
  terms: AgreedTerms,
  defaultDueDay: number,
  currency: string,
): InvoicePlan | null {
  const { price } = terms;
  if (price === null) return null;
  const { subtotal, installments } =
    terms.billingMode === 'monthly'
      ? calculateMonthlyAmounts({ ...terms, price }, defaultDueDay, currency)
      : calculateCourseAmounts({ ...terms, price }, currency);
  const total = sumAmounts(installments.map(({ amount }) => amount));
  return {
    currency,
    subtotal: formatAmount(subtotal, currency),
    discount: formatAmount(subtotal.minus(total), currency),
    total: formatAmount(total, currency),
    installments: installments.map(({ dueDate, amount }, index) => ({
      number: index + 1,
      dueDate,
      amount: formatAmount(amount, currency),
    })),
  };
}
