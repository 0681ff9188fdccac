import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildInvoicePlan, splitInstallments } from '../../src/modules/finance/invoices/invoicePlan.js';
import { getNextDueDate } from '../../src/values/dates.js';
import { getCurrencyScale, sumAmounts } from '../../src/values/money.js';

function buildPlan(unitPrice: string, terms = {}, currency = 'BRL') {
  return buildInvoicePlan(
    { items: [{ quantity: 1, unitPrice }], firstDueDate: '2027-01-31', ...terms },
    currency,
  );
}

describe('buildInvoicePlan', () => {
  test.each([
    ['1000', 3, 'BRL', ['333.33', '333.33', '333.34']],
    ['1000', 6, 'BRL', ['166.66', '166.66', '166.66', '166.66', '166.66', '166.70']],
    ['10000', 3, 'JPY', ['3333', '3333', '3334']],
    ['1', 3, 'KWD', ['0.333', '0.333', '0.334']],
  ])('splits %s in %i in %s', (total, installmentCount, currency, expectedAmounts) => {
    const { installments } = buildPlan(total, { installmentCount }, currency);
    expect(installments.map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  test("keeps the first due date's day after a shorter month", () => {
    const { installments } = buildPlan('300', { installmentCount: 3 });
    expect(installments.map(({ dueDate }) => dueDate)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
  });

  test('rounds a percentage discount half up', () => {
    expect(buildPlan('100.05', { discountPct: 10 })).toMatchObject({ discount: '10.01', total: '90.04' });
  });
});

describe('splitInstallments', () => {
  const splitArbitrary = fc
    .record({
      minorUnits: fc.bigInt({ min: 1n, max: 10n ** 12n - 1n }),
      installmentCount: fc.integer({ min: 1, max: 60 }),
      currency: fc.constantFrom('BRL', 'JPY', 'KWD'),
    })
    .map(({ minorUnits, installmentCount, currency }) => {
      const minorUnit = new Big(10).pow(-getCurrencyScale(currency));
      const total = minorUnit.times(minorUnits.toString());
      return { total, minorUnit, amounts: splitInstallments(total, installmentCount, currency) };
    });
  const propertyOptions = { seed: 2027, numRuns: 2000 };

  test('returns amounts that sum to the total', () => {
    fc.assert(
      fc.property(splitArbitrary, ({ total, amounts }) => {
        expect(sumAmounts(amounts).toFixed()).toBe(total.toFixed());
      }),
      propertyOptions,
    );
  });

  test('adds less than one minor unit per installment to the last', () => {
    fc.assert(
      fc.property(splitArbitrary, ({ minorUnit, amounts }) => {
        const extraMinorUnits = amounts.at(-1).minus(amounts[0]).div(minorUnit).toNumber();
        expect([...amounts.keys()]).toContain(extraMinorUnits);
      }),
      propertyOptions,
    );
  });
});

test.each([
  ['2027-03-10', 10, '2027-03-10'],
  ['2027-03-11', 10, '2027-04-10'],
  ['2027-12-20', 5, '2028-01-05'],
  ['2027-02-01', 31, '2027-02-28'],
])('getNextDueDate from %s with dueDay %i is %s', (from, dueDay, expectedDate) => {
  expect(getNextDueDate(from, dueDay)).toBe(expectedDate);
});
