import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

/** States that release 0.1.0 could store, and that its recorded database lacks. */
const RELEASED_STATES = `
  SET search_path = public;
  UPDATE settings SET reminder_days_before = 45, default_due_day = 0, late_fee_pct = -2, passing_grade = 60,
    minimum_attendance_pct = 750;
  UPDATE payment_notices AS notice SET additional_installment_ids = gen_random_uuid() || ARRAY(
      SELECT sibling.id FROM installments JOIN installments AS sibling USING (invoice_id)
      WHERE installments.id = notice.installment_id AND sibling.id <> installments.id LIMIT 1)
    WHERE sequence = 1;
  UPDATE installments SET cancelled = true WHERE id = (SELECT installment_id FROM payment_notices WHERE sequence = 2);
  UPDATE payment_notices SET declined = true WHERE sequence = 3;`;

const release = releases.find(({ version }) => version === '0.1.0');
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(release.readDump() + RELEASED_STATES),
});
const queryRows = async (statement: string) =>
  (await server.pool.query({ text: statement, rowMode: 'array' })).rows;

test('a setting out of its range takes the nearest value in it', async () => {
  const rows = await queryRows(`
    SELECT DISTINCT reminder_days_before, default_due_day, late_fee_pct, passing_grade, minimum_attendance_pct
    FROM settings`);
  expect(rows).toEqual([[30, 1, '0.00', '10.00', '100.0']]);
});

test('only a Pix key that could be a CPF or a phone has no type, and gets a task', async () => {
  const rows = await queryRows(`
    SELECT pix_key_type, tasks.id IS NOT NULL FROM payment_details
    LEFT JOIN tasks ON tasks.unit_id = payment_details.unit_id AND deduplication_key = 'pix_key_type'
    ORDER BY pix_key`);
  expect(rows).toEqual([
    [null, true],
    ['email', false],
    ['email', false],
  ]);
});

test("a notice keeps its installments and its answer, and a cancelled invoice's is open", async () => {
  const rows = await queryRows(`
    SELECT amount, status, (SELECT count(*)::int FROM payment_notice_installments WHERE notice_id = id)
    FROM payment_notices ORDER BY sequence`);
  expect(rows).toEqual([
    ['336.60', 'open', 2],
    ['306.00', 'open', 1],
    ['306.00', 'declined', 1],
  ]);
});

test('an attempt keeps its installments and its receipt', async () => {
  const rows = await queryRows(`
    SELECT status, (SELECT amount FROM receipts WHERE id = receipt_id),
      (SELECT count(*)::int FROM payment_attempt_installments WHERE attempt_id = id)
    FROM payment_attempts ORDER BY status`);
  expect(rows).toEqual([
    ['unknown', null, 1],
    ['paid', '90.00', 2],
  ]);
});
