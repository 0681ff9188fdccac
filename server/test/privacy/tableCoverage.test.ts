import PizZip from 'pizzip';
import { expect, test } from 'vitest';
import { freeTextTables } from '../../src/workflows/privacy/freeTextTables.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** References to a person, guardian or user whose rows have no section of their own in the export. */
const unexportedReferences = [
  // Exported inside `person`.
  'people -> guardians',
  // Credentials and stored responses.
  'email_changes -> users',
  'idempotency_keys -> users',
  'password_tokens -> users',
  'sessions -> users',
  'till_closings -> users',
  // The user is the staff member who acted, and staff have no person record.
  'credit_transactions -> users',
  'order_events -> users',
];

/** Anonymization deletes or clears the person's rows in these tables. */
const clearedTables = [
  'activities',
  'documents',
  'email_changes',
  'files',
  'guardians',
  'idempotency_keys',
  'logins',
  'users',
];

/** No text in these tables is about a student, guardian or teacher. */
const impersonalTables = [
  'catalogue_items',
  'inbound_messages',
  'materials',
  'migrations',
  'order_groups',
  'order_lines',
  'password_tokens',
  'payment_attempts',
  'payment_details',
  'rate_limits',
  'second_factors',
  'sessions',
  'settings',
  'templates',
  'unit_counters',
  'units',
];

async function listExportedTables() {
  const { admin } = await createTestSchool(server);
  const { id } = await createTestStudent(admin);
  const archive = new PizZip(await readBody(admin.get(`/people/${id}/export`).responseType('blob')));
  const sections = Object.keys(JSON.parse(archive.file('data.json').asText()));
  return sections.map((section) => section.replace(/[A-Z]/g, '_$&').toLowerCase());
}

test('the export covers every table that refers to a person, guardian or user', async () => {
  const { rows } = await server.pool.query(
    `SELECT DISTINCT conrelid::regclass || ' -> ' || confrelid::regclass AS reference FROM pg_constraint
     WHERE confrelid = ANY('{people, guardians, users}'::regclass[]) AND conrelid::regclass::text <> ALL($1)`,
    [await listExportedTables()],
  );
  expect(rows.map(({ reference }) => reference).sort()).toEqual(unexportedReferences.toSorted());
});

test('anonymization covers every table with text that can name a person', async () => {
  const { rows } = await server.pool.query(
    `SELECT DISTINCT tablename FROM information_schema.columns JOIN pg_tables ON tablename = table_name
     WHERE table_schema = 'public' AND udt_name IN ('text', '_text', 'varchar', 'jsonb')`,
  );
  expect(rows.map(({ tablename }) => tablename).sort()).toEqual(
    [...clearedTables, ...impersonalTables, ...Object.keys(freeTextTables)].sort(),
  );
});
