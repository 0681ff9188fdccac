import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocatePayment } from '../../src/modules/finance/payments/paymentAllocation.js';
import { sumAmounts } from '../../src/values/money.js';
import { sumBy, toAmount } from './ledgerModel.js';

const overdueInstallment = { unpaidAmount: '100', lateFee: '2' };

test.each([
  ['30', ['30 + 0']],
  ['100', ['100 + 0, 2 waived']],
  ['102', ['100 + 2']],
  ['150', ['100 + 2', '48 + 0']],
  ['200', ['100 + 0, 2 waived', '100 + 0, 2 waived']],
  ['203', ['100 + 2', '100 + 1, 1 waived']],
  ['204', ['100 + 2', '100 + 2']],
])('%s over two installments of 100 with fees of 2 is allocated as %j', (amount, expectedAllocations) => {
  const allocations = allocatePayment(new Big(amount), [overdueInstallment, overdueInstallment]);
  expect(
    allocations.map(
      ({ principal, lateFee, waivedLateFee }) =>
        `${principal} + ${lateFee}${waivedLateFee.gt(0) ? `, ${waivedLateFee} waived` : ''}`,
    ),
  ).toEqual(expectedAllocations);
});

test('the allocations sum to any amount up to the amount due', () => {
  const debtArbitrary = fc.record({ unpaid: fc.integer({ min: 1, max: 500 }), fee: fc.nat(200) });
  const property = fc.property(fc.array(debtArbitrary, { minLength: 1 }), fc.nat(), (debts, offset) => {
    const amount = toAmount(1 + (offset % sumBy(debts, ({ unpaid, fee }) => unpaid + fee)));
    const allocations = allocatePayment(
      new Big(amount),
      debts.map(({ unpaid, fee }) => ({ unpaidAmount: toAmount(unpaid), lateFee: toAmount(fee) })),
    );
    const parts = allocations.flatMap(({ principal, lateFee }) => [principal, lateFee]);
    expect(sumAmounts(parts).toFixed(2)).toBe(amount);
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
