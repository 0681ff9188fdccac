import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculatePercentage, sumAmounts } from '../../src/values/money.js';
import { createTestStudent } from '../factories/people.js';
import { recordTestReceipt } from '../factories/finance.js';
import { getCreditBalance } from '../factories/orders.js';
import { createRoyaltyFranchise, setTestTerms } from '../factories/royalties.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const MONTHS = ['2026-10', '2026-11', '2026-12', '2027-01', '2027-02'];

const pctArbitrary = fc.integer({ min: 0, max: 1500 }).map((basisPoints) => basisPoints / 100);
/** What happens before a month is issued. A receipt is dated `monthsAgo` earlier, at most in the first month. */
const monthArbitrary = fc.record({
  terms: fc.record({
    royaltyPct: pctArbitrary,
    marketingPct: pctArbitrary,
    minimumAmount: fc.constantFrom('0', '40'),
  }),
  receipts: fc.array(fc.record({ cents: fc.integer({ min: 1, max: 99_999 }), monthsAgo: fc.nat(2) }), {
    maxLength: 2,
  }),
  voidCount: fc.nat(2),
});
const runArbitrary = fc.array(monthArbitrary, { minLength: 2, maxLength: MONTHS.length });

/** Issues each month of `run`. The last one also has a receipt that exceeds any carried base. */
async function issueRun(run) {
  const { franchisor, unit, admin, issueMonth } = await createRoyaltyFranchise(server, {
    startMonth: MONTHS[0],
  });
  const { payerId } = await createTestStudent(admin);
  const validReceipts = [];
  const statements = [];
  for (const [index, { terms, receipts, voidCount }] of run.entries()) {
    await setTestTerms(franchisor, unit.id, { ...terms, startMonth: MONTHS[index] });
    for (const { id } of validReceipts.splice(0, voidCount)) {
      await readBody(admin.post(`/receipts/${id}/void`, { reason: 'Entered twice' }));
    }
    const finalReceipts = index === run.length - 1 ? [{ cents: 1_000_000, monthsAgo: 0 }] : [];
    for (const { cents, monthsAgo } of [...receipts, ...finalReceipts]) {
      const monthIndex = Math.max(0, index - monthsAgo);
      const amount = new Big(cents).div(100).toFixed(2);
      const { id } = await recordTestReceipt(admin, payerId, amount, {
        receivedOn: `${MONTHS[monthIndex]}-15`,
      });
      validReceipts.push({ id, amount, monthIndex });
    }
    statements.push(await issueMonth(MONTHS[index]));
  }
  return { unit, admin, validReceipts, statements };
}

test("a run's statements add up to the royalty on its revenue, minimums aside", async () => {
  const property = fc.asyncProperty(runArbitrary, async (run) => {
    const { validReceipts, statements } = await issueRun(run);
    const expectedCharges = run.flatMap(({ terms }, index) => {
      const receipts = validReceipts.filter(({ monthIndex }) => monthIndex === index);
      const revenue = sumAmounts(receipts.map(({ amount }) => amount));
      return [terms.royaltyPct, terms.marketingPct].map((pct) => calculatePercentage(revenue, pct, 'BRL'));
    });
    const topUps = statements.flatMap(({ lines }) => lines).filter(({ type }) => type === 'minimum');
    const total = sumAmounts(statements.map((statement) => statement.total));
    expect(total.minus(sumAmounts(topUps.map(({ amount }) => amount))).toFixed(2)).toBe(
      sumAmounts(expectedCharges).toFixed(2),
    );
  });
  await fc.assert(property, { seed: 2027, numRuns: 12 });
}, 120_000);

test('the credit balance equals both its ledger and the statements', async () => {
  const property = fc.asyncProperty(runArbitrary, async (run) => {
    const { unit, admin, statements } = await issueRun(run);
    const { items } = await readBody(admin.get(`/units/${unit.id}/credit-transactions`));
    const balance = new Big(await getCreditBalance(admin, unit.id));
    expect(balance.eq(sumAmounts(items.map(({ amount }) => amount)))).toBe(true);
    expect(balance.neg().eq(sumAmounts(statements.map(({ total }) => total)))).toBe(true);
  });
  await fc.assert(property, { seed: 2028, numRuns: 4 });
}, 120_000);
