import { randomBytes } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createSiblingDatabase, dropSiblingDatabase } from '../../dev/databases.js';
import { connectClient } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { releases } from './releases.js';

const suffix = `test_${randomBytes(6).toString('hex')}`;
const databaseUrl = await createSiblingDatabase(suffix);
const client = await connectClient(databaseUrl);
afterAll(async () => {
  await client.end();
  await dropSiblingDatabase(suffix);
});

const readRows = async (query: string) => (await client.query(query)).rows;

await client.query(releases.find(({ version }) => version === '0.1.0').readDump());
// The recorded data has no receipt with several payments. This adds one, and reverses only its first payment.
await client.query(`
  SET search_path = public;
  INSERT INTO payments (unit_id, installment_id, amount, late_fee_amount, method, received_on, receipt_number, at)
    SELECT unit_id, id, 10.20 * number, 0.20 * number, 'cash', '2026-11-30', 9001, now() FROM installments
    WHERE number <= 2 AND invoice_id = (SELECT invoice_id FROM installments WHERE number = 2 LIMIT 1);
  INSERT INTO payments (unit_id, installment_id, amount, late_fee_amount, method, received_on, reverses_payment_id,
      reversal_reason, at)
    SELECT unit_id, installment_id, -amount, -late_fee_amount, method, '2026-12-01', id, 'Bounced', now()
    FROM payments WHERE receipt_number = 9001 AND amount = 10.20`);
const releasedReceipts = await readRows(`
  SELECT unit_id, receipt_number AS number, sum(amount) AS amount FROM payments
  WHERE receipt_number IS NOT NULL GROUP BY 1, 2 ORDER BY 1, 2`);
const releasedRevenues = await readRows(`
  SELECT unit_id, received_on AS date, method, sum(amount) FROM payments GROUP BY 1, 2, 3 ORDER BY 1, 2, 3`);
await migrateDatabase(databaseUrl);

test('each receipt number keeps its amount', async () => {
  expect(await readRows('SELECT unit_id, number, amount FROM receipts ORDER BY 1, 2')).toEqual(
    releasedReceipts,
  );
});

test('each day keeps its revenue by method', async () => {
  const query =
    'SELECT unit_id, date, method, sum(amount) FROM revenue_entries GROUP BY 1, 2, 3 ORDER BY 1, 2, 3';
  expect(await readRows(query)).toEqual(releasedRevenues);
});

test('the reversal of one payment becomes a correction of its receipt', async () => {
  const corrections = await readRows(`
    SELECT kind, amount, reason FROM receipt_corrections
    WHERE receipt_id = (SELECT id FROM receipts WHERE number = 9001)`);
  expect(corrections).toEqual([{ kind: 'reversal', amount: '10.20', reason: 'Bounced' }]);
});

test('no receipt gains credit', async () => {
  expect(await readRows('SELECT * FROM receipt_balances WHERE credit_amount <> 0')).toEqual([]);
});
