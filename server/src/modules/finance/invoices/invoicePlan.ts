import Big from 'big.js';
import { InvalidFieldError } from '../../../errors/httpErrors.js';
import { addCalendarMonths } from '../../../values/dates.js';
import {
  AMOUNT_LIMIT,
  calculatePercentage,
  formatAmount,
  getCurrencyScale,
  parseAmount,
  parsePositiveAmount,
} from '../../../values/money.js';
import type { InvoicePlan, InvoiceTerms, PreviewInvoiceInput } from './invoiceSchemas.js';

/** Rounds each share down to the currency's scale. The last installment takes the rest. */
export function splitInstallments(total: Big, installmentCount: number, currency: string): Big[] {
  const share = total.div(installmentCount).round(getCurrencyScale(currency), Big.roundDown);
  const lastShare = total.minus(share.times(installmentCount - 1));
  return [...Array.from({ length: installmentCount - 1 }, () => share), lastShare];
}

function calculateDiscount(subtotal: Big, terms: InvoiceTerms, currency: string): Big {
  if (terms.discountPct === undefined) return parseAmount(terms.discount ?? '0', currency, 'discount');
  if (terms.discount !== undefined) {
    throw new InvalidFieldError('discount', 'invalid', 'discount and discountPct are mutually exclusive');
  }
  return calculatePercentage(subtotal, terms.discountPct, currency);
}

function calculateSubtotal(items: PreviewInvoiceInput['items'], currency: string): Big {
  let subtotal = new Big(0);
  for (const [index, { unitPrice, quantity }] of items.entries()) {
    const field = `items.${index}.unitPrice`;
    subtotal = subtotal.plus(parsePositiveAmount(unitPrice, currency, field).times(quantity));
    if (subtotal.gte(AMOUNT_LIMIT)) {
      throw new InvalidFieldError(field, 'too_big', `the subtotal must be below ${AMOUNT_LIMIT.toFixed()}`);
    }
  }
  return subtotal;
}

/** The totals and monthly installments of an invoice. Refuses a plan with a zero installment. */
export function buildInvoicePlan(
  input: PreviewInvoiceInput & { firstDueDate: string },
  currency: string,
): InvoicePlan {
  const subtotal = calculateSubtotal(input.items, currency);
  const discount = calculateDiscount(subtotal, input, currency);
  const total = subtotal.minus(discount);
  if (total.lte(0)) {
    const field = input.discountPct === undefined ? 'discount' : 'discountPct';
    const message = `discount ${discount.toFixed()} must be below the subtotal ${subtotal.toFixed()}`;
    throw new InvalidFieldError(field, 'discount_too_big', message);
  }
  const amounts = splitInstallments(total, input.installmentCount ?? 1, currency);
  if (amounts.some((amount) => amount.eq(0))) {
    const message = `total ${total.toFixed()} in ${amounts.length} installments leaves one at zero`;
    throw new InvalidFieldError('installmentCount', 'zero_installment', message);
  }
  return {
    currency,
    subtotal: formatAmount(subtotal, currency),
    discount: formatAmount(discount, currency),
    total: formatAmount(total, currency),
    installments: amounts.map((amount, index) => ({
      number: index + 1,
      dueDate: addCalendarMonths(input.firstDueDate, index),
      amount: formatAmount(amount, currency),
    })),
  };
}
