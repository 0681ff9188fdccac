import pg from 'pg';
import { beforeEach, expect, test, vi } from 'vitest';
import { getCreditBalance } from '../factories/orders.js';
import { createRoyaltyFranchise, setTestTerms } from '../factories/royalties.js';
import { createTestUnit } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const month = '2026-12';
let franchisor;
let unit;

// The action covers the whole database, so each test starts with no other unit under terms.
beforeEach(async () => {
  await server.pool.query('TRUNCATE royalty_terms, statements CASCADE');
  ({ franchisor, unit } = await createRoyaltyFranchise(server, { minimumAmount: '600' }));
});

async function addUnit(termOverrides = {}, unitOverrides = {}) {
  const { id } = await createTestUnit(server, { parentUnitId: franchisor.user.unitId, ...unitOverrides });
  await setTestTerms(franchisor, id, { minimumAmount: '100', ...termOverrides });
  return id;
}

const issueAll = (body = {}) => franchisor.post('/royalty-statements/issue-all', { month, ...body });

test('the overview never adds different currencies', async () => {
  await addUnit();
  await addUnit({}, { currency: 'EUR' });
  expect((await readBody(franchisor.get(`/royalty-statements?month=${month}`))).currencies).toMatchObject([
    { currency: 'BRL', unitCount: 2, issuableTotal: '700.00' },
    { currency: 'EUR', unitCount: 1, issuableTotal: '100.00' },
  ]);
});

test('issues the units that are ready, and skips one that lacks an earlier month', async () => {
  const unitIds = [unit.id, await addUnit({}, { currency: 'JPY' }), await addUnit({ startMonth: '2026-11' })];
  await readBody(issueAll());
  const balances = await Promise.all(unitIds.map((id) => getCreditBalance(franchisor, id)));
  expect(balances).toEqual(['-600.00', '-100', '0.00']);
});

test('a repeat issues nothing', async () => {
  await readBody(issueAll());
  expect(await readBody(issueAll())).toEqual({ issuedCount: 0 });
});

test('returns 409 amount_changed when a currency is missing from expectedTotals', async () => {
  await addUnit({}, { currency: 'EUR' });
  const response = await issueAll({ expectedTotals: [{ currency: 'BRL', amount: '600.00' }] });
  expect(response.body.code).toBe('amount_changed');
});

test('runs as many SQL statements for 200 units as for one', async () => {
  async function countSqlStatements(issuedMonth) {
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    const { issuedCount } = await readBody(issueAll({ month: issuedMonth }));
    const sqlCount = querySpy.mock.calls.length;
    querySpy.mockRestore();
    return { issuedCount, sqlCount };
  }
  const { sqlCount } = await countSqlStatements(month);
  await server.pool.query(`
    WITH added AS (
      INSERT INTO units (name, currency, time_zone, country_code, language)
      SELECT 'School', 'BRL', 'UTC', 'BR', 'en' FROM generate_series(1, 199) RETURNING id)
    INSERT INTO royalty_terms (unit_id, start_month, royalty_pct, marketing_pct, minimum_amount)
    SELECT id, '2027-01', 8, 2, 100.00 FROM added`);
  expect(sqlCount).toBeGreaterThan(0);
  expect(await countSqlStatements('2027-01')).toEqual({ issuedCount: 200, sqlCount });
});
