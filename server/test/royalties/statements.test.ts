import { describe, expect, test } from 'vitest';
import { getCreditBalance } from '../factories/orders.js';
import { createTestRevenue } from '../factories/reports.js';
import { createRoyaltyFranchise, setTestTerms, TEST_TERMS } from '../factories/royalties.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function voidReceipt(admin, { receiptId }) {
  return readBody(admin.post(`/receipts/${receiptId}/void`, { reason: 'Entered twice' }));
}

describe('amounts', () => {
  test('20,000 at 8% and 2% is 2,000', async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server);
    await createTestRevenue(admin, '20000.00', '2026-12-15');
    expect(await issueMonth('2026-12')).toMatchObject({
      baseAmount: '20000.00',
      total: '2000.00',
      lines: [
        { type: 'royalty', pct: 8, amount: '1600.00' },
        { type: 'marketing', pct: 2, amount: '400.00' },
      ],
    });
  });

  test('5,000 with a minimum of 600 is 700', async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server, { minimumAmount: '600' });
    await createTestRevenue(admin, '5000.00', '2026-12-15');
    expect((await issueMonth('2026-12')).total).toBe('700.00');
  });

  test('revenue from before startMonth is not charged', async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server);
    await createTestRevenue(admin, '5000.00', '2026-11-30');
    expect(await issueMonth('2026-12')).toMatchObject({ baseAmount: '0.00', total: '0.00' });
  });

  test("a unit is charged at its own currency's scale", async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server, {}, { currency: 'JPY' });
    await createTestRevenue(admin, '1234', '2026-12-15');
    expect(await issueMonth('2026-12')).toMatchObject({ currency: 'JPY', total: '124' });
  });

  test("the base equals the finance report's revenue", async () => {
    const { admin, getMonth } = await createRoyaltyFranchise(server);
    await createTestRevenue(admin, '300.00', '2026-12-01');
    await voidReceipt(admin, await createTestRevenue(admin, '70.00', '2026-12-31'));
    const report = await readBody(admin.get('/reports/finance?from=2026-12-01&to=2026-12-31'));
    expect([(await getMonth('2026-12')).baseAmount, report.currencies[0].revenue]).toEqual([
      '300.00',
      '300.00',
    ]);
  });
});

describe('corrections', () => {
  test("a December receipt of 500 entered after December's statement joins January's base", async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server);
    await issueMonth('2026-12');
    await createTestRevenue(admin, '500.00', '2026-12-20');
    await createTestRevenue(admin, '1000.00', '2027-01-20');
    expect(await issueMonth('2027-01')).toMatchObject({
      baseAmount: '1500.00',
      total: '150.00',
      revenues: [
        { month: '2027-01', amount: '1000.00' },
        { month: '2026-12', amount: '500.00' },
      ],
    });
  });

  test("a correction takes its own month's rates", async () => {
    const { franchisor, unit, admin, issueMonth } = await createRoyaltyFranchise(server);
    await issueMonth('2026-12');
    await setTestTerms(franchisor, unit.id, { royaltyPct: 20, startMonth: '2027-01' });
    await createTestRevenue(admin, '500.00', '2026-12-20');
    expect((await issueMonth('2027-01')).total).toBe('50.00');
  });

  test('an issued statement never changes', async () => {
    const { admin, issueMonth, getMonth } = await createRoyaltyFranchise(server);
    const payment = await createTestRevenue(admin, '500.00', '2026-12-20');
    const statement = await issueMonth('2026-12');
    await voidReceipt(admin, payment);
    expect(await getMonth('2026-12')).toEqual(statement);
  });

  test('a negative base carries forward', async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server);
    const payment = await createTestRevenue(admin, '1000.00', '2026-12-20');
    await issueMonth('2026-12');
    await voidReceipt(admin, payment);
    await createTestRevenue(admin, '300.00', '2027-01-20');
    await createTestRevenue(admin, '2000.00', '2027-02-20');
    expect([await issueMonth('2027-01'), await issueMonth('2027-02')]).toMatchObject([
      { baseAmount: '0.00', carriedAmount: '-700.00', total: '0.00' },
      { baseAmount: '1300.00', carriedAmount: null, total: '130.00' },
    ]);
  });

  test('a correction at a higher rate than the month can credit the unit', async () => {
    const { franchisor, unit, admin, issueMonth } = await createRoyaltyFranchise(server);
    const payment = await createTestRevenue(admin, '1000.00', '2026-12-20');
    await issueMonth('2026-12');
    await setTestTerms(franchisor, unit.id, { royaltyPct: 1, marketingPct: 0, startMonth: '2027-01' });
    await voidReceipt(admin, payment);
    await createTestRevenue(admin, '1000.00', '2027-01-20');
    await issueMonth('2027-01');
    expect(await getCreditBalance(admin, unit.id)).toBe('-10.00');
  });
});

describe('issuing', () => {
  test('debits the ledger once, below 0, when two requests race', async () => {
    const { franchisor, unit, admin } = await createRoyaltyFranchise(server, { minimumAmount: '600' });
    const sendRequest = () => franchisor.post('/royalty-statements', { unitId: unit.id, month: '2026-12' });
    const responses = await Promise.all([sendRequest(), sendRequest().set('X-Unit-Id', unit.id)]);
    const { items } = await readBody(admin.get(`/units/${unit.id}/credit-transactions`));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(items).toMatchObject([{ kind: 'royalty', statementMonth: '2026-12', balanceAfter: '-600.00' }]);
  });

  test.each([
    ['month_not_ended', { month: '2027-03' }],
    ['statement_out_of_order', { month: '2027-02' }],
    ['statement_exists', { month: '2026-12' }],
    ['royalty_terms_missing', { month: '2026-11' }],
    ['amount_changed', { month: '2027-01', expectedAmount: '1.00' }],
  ])('returns 409 %s for %o', async (code, body) => {
    const { franchisor, unit, issueMonth } = await createRoyaltyFranchise(server);
    await issueMonth('2026-12');
    const response = await franchisor.post('/royalty-statements', { unitId: unit.id, ...body });
    expect([response.status, response.body.code]).toEqual([409, code]);
  });

  test("a month ends in the unit's time zone", async () => {
    server.adapters.clock.setTime('2027-01-01T05:00:00Z');
    const { getMonth } = await createRoyaltyFranchise(server, {}, { timeZone: 'America/Los_Angeles' });
    expect((await getMonth('2026-12')).refusal).toBe('month_not_ended');
  });

  test('the PDF shows the lines and the base', async () => {
    const { admin, issueMonth } = await createRoyaltyFranchise(server);
    await createTestRevenue(admin, '20000.00', '2026-12-15');
    const { id } = await issueMonth('2026-12');
    const text = await readPdfText(
      (await admin.get(`/royalty-statements/${id}/pdf`).responseType('blob')).body,
    );
    expect(text).toMatch(/Marketing fund.*400\.00.*Received in December 2026.*20,000\.00/s);
  });
});

describe('terms', () => {
  test('cannot start in an issued month', async () => {
    const { franchisor, unit, issueMonth } = await createRoyaltyFranchise(server);
    await issueMonth('2026-12');
    const response = await franchisor.put(`/units/${unit.id}/royalty-terms`, TEST_TERMS);
    expect(response.body.code).toBe('royalty_month_issued');
  });

  test('cannot be deleted once their first month is issued', async () => {
    const { franchisor, terms, issueMonth } = await createRoyaltyFranchise(server);
    await issueMonth('2026-12');
    expect((await franchisor.delete(`/royalty-terms/${terms.id}`)).body.code).toBe('royalty_month_issued');
  });

  test('replace those with the same startMonth', async () => {
    const { franchisor, unit, admin } = await createRoyaltyFranchise(server);
    await setTestTerms(franchisor, unit.id, { royaltyPct: 7.35 });
    expect((await readBody(admin.get(`/units/${unit.id}/royalties`))).terms).toMatchObject([
      { royaltyPct: 7.35 },
    ]);
  });

  test("lock the unit's currency", async () => {
    const { franchisor, unit } = await createRoyaltyFranchise(server);
    expect((await franchisor.patch(`/units/${unit.id}`, { currency: 'JPY' })).body.code).toBe(
      'currency_locked',
    );
  });

  test('are refused for the head office', async () => {
    const { franchisor } = await createRoyaltyFranchise(server);
    const response = await franchisor.put(`/units/${franchisor.user.unitId}/royalty-terms`, TEST_TERMS);
    expect(response.status).toBe(404);
  });
});
