import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

// Every class's price is raised after invoicing, and one invoiced enrolment is transferred twice.
const releasedChanges = `
  SET search_path = public;
  UPDATE classes SET tuition_amount = 9000.00;
  CREATE TABLE transfer_fixture AS
    SELECT enrolments.*, invoices.id AS invoice_id, invoices.total, gen_random_uuid() AS last_id,
      array(SELECT id FROM classes WHERE unit_id = enrolments.unit_id AND NOT EXISTS (
        SELECT FROM enrolments AS others WHERE class_id = classes.id AND student_id = enrolments.student_id)) AS class_ids
    FROM enrolments JOIN invoices ON enrolment_id = enrolments.id
    WHERE kind = 'tuition' AND invoices.status = 'partial' AND renegotiated_from_invoice_id IS NULL
    LIMIT 1;
  UPDATE enrolments SET status = 'cancelled', end_date = enrolments.start_date, transferred_to_class_id = class_ids[1]
    FROM transfer_fixture WHERE enrolments.id = transfer_fixture.id;
  INSERT INTO enrolments (unit_id, class_id, student_id, status, start_date, end_date, transferred_to_class_id, created_at)
    SELECT unit_id, class_ids[1], student_id, 'cancelled', start_date, start_date, class_ids[2], created_at + '1 day'
    FROM transfer_fixture;
  INSERT INTO enrolments (id, unit_id, class_id, student_id, start_date, created_at)
    SELECT last_id, unit_id, class_ids[2], student_id, start_date, created_at + '2 days' FROM transfer_fixture`;
const dump = releases.find(({ version }) => version === '0.1.0').readDump();
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(dump + releasedChanges),
});

const readRows = async (query: string) => (await server.pool.query(query)).rows;

test('an invoiced enrolment takes the total and installment count of its first invoice', async () => {
  const rows = await readRows(`
    SELECT DISTINCT price - discount_amount = total
      AND installment_count = (SELECT count(*) FROM installments WHERE invoice_id = invoices.id) AS matches
    FROM enrolments JOIN invoices ON enrolment_id = enrolments.id
    WHERE kind = 'tuition' AND renegotiated_from_invoice_id IS NULL`);
  expect(rows).toEqual([{ matches: true }]);
});

test('an enrolment from two transfers takes the total of the original invoice', async () => {
  const rows = await readRows(`
    SELECT price - discount_amount = total AS matches FROM enrolments JOIN transfer_fixture ON last_id = enrolments.id`);
  expect(rows).toEqual([{ matches: true }]);
});

test('the tuition invoice of two earlier transfers belongs to the last enrolment', async () => {
  const rows = await readRows(`
    SELECT invoices.enrolment_id = last_id AS matches FROM invoices JOIN transfer_fixture ON invoice_id = invoices.id`);
  expect(rows).toEqual([{ matches: true }]);
});

test('two earlier transfers link the last enrolment to the first', async () => {
  const rows = await readRows(`
    SELECT middle.transferred_from_enrolment_id = transfer_fixture.id AS matches
    FROM transfer_fixture
    JOIN enrolments AS last ON last.id = last_id
    JOIN enrolments AS middle ON middle.id = last.transferred_from_enrolment_id`);
  expect(rows).toEqual([{ matches: true }]);
});

test('nobody is settled', async () => {
  expect(await readRows('SELECT id FROM enrolments WHERE settlement_mode IS NOT NULL')).toEqual([]);
});
