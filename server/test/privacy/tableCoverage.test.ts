import PizZip from 'pizzip';
import { expect, test } from 'vitest';
import { freeTextTables } from '../../src/workflows/privacy/freeTextTables.js';
import { personalTables } from '../../src/workflows/privacy/personalTables.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const tableByTarget = {
  person: 'people',
  guardian: 'guardians',
  payer: 'payers',
  user: 'users',
  author: 'users',
  lead: 'leads',
  enrolment: 'enrolments',
};

/** The unique keys whose collisions workflows/merge resolves in code. */
const resolvedUniqueKeys = [
  'enrolments: class_id, student_id',
  'statements: kind, month, teacher_id',
  'users: guardian_id',
  'users: person_id',
  // Only staff close a till, and staff accounts are never merged.
  'till_closings: date, user_id',
];

/** Anonymization deletes or clears the person's rows in these tables. */
const clearedTables = [
  'absence_reports',
  'activities',
  'certificate_records',
  'conversations',
  'documents',
  'email_changes',
  'files',
  'guardians',
  'idempotency_keys',
  'logins',
  'notification_opt_outs',
  'notifications',
  'users',
];

/** No text in these tables is about a student, guardian or teacher. */
const impersonalTables = [
  'branding',
  'catalogue_items',
  'class_topics',
  'discounts',
  'inbound_messages',
  'lesson_requests',
  'teacher_availability',
  'titles',
  'migrations',
  'notification_channels',
  'order_groups',
  'order_lines',
  'password_tokens',
  'payment_attempts',
  'payment_details',
  'private_links',
  'rate_limits',
  'seat_holds',
  'second_factors',
  'sessions',
  'settings',
  'statements',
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

/** Every foreign key to the id of a person, or of a record that stands for one. */
async function listReferences() {
  const { rows } = await server.pool.query(
    `SELECT conrelid::regclass::text AS table, source.attname AS column, confrelid::regclass::text AS "targetTable",
       confdeltype = 'c' AS "isDeletedWithTarget"
     FROM pg_constraint CROSS JOIN unnest(conkey, confkey) AS pair (source_number, target_number)
     JOIN pg_attribute AS source ON (source.attrelid, source.attnum) = (conrelid, source_number)
     JOIN pg_attribute AS target ON (target.attrelid, target.attnum) = (confrelid, target_number)
     WHERE confrelid = ANY($1::regclass[]) AND target.attname = 'id'`,
    [Object.values(tableByTarget)],
  );
  return rows;
}

async function listUniqueKeys() {
  const { rows } = await server.pool.query(
    `SELECT indrelid::regclass::text AS table, array_agg(attname::text ORDER BY attname) AS columns
     FROM pg_index JOIN pg_attribute ON attrelid = indrelid AND attnum = ANY(indkey[0:indnkeyatts - 1])
     WHERE indisunique AND attname <> 'unit_id' AND indrelid = ANY($1::regclass[])
     GROUP BY indexrelid, indrelid HAVING bool_and(attname <> 'id')`,
    [Object.keys(personalTables)],
  );
  return rows;
}

test('personalTables, which merge, export and anonymization read, lists every reference to a person', async () => {
  const references = (await listReferences()).map(
    (row) => `${row.table}.${row.column} -> ${row.targetTable}`,
  );
  const registeredReferences = Object.entries(personalTables).flatMap(([table, { columns }]) =>
    Object.entries(columns).map(([column, target]) => `${table}.${column} -> ${tableByTarget[target]}`),
  );
  expect(new Set(registeredReferences)).toEqual(new Set(references));
});

test('a merge has a rule for every unique key that it can violate', async () => {
  const unhandledKeys = (await listUniqueKeys()).filter(({ table, columns }) => {
    const { isMoved = true, uniqueKey = [], columns: references } = personalTables[table];
    return (
      isMoved &&
      columns.some((column) => column in references) &&
      uniqueKey.toSorted().join() !== columns.join()
    );
  });
  const descriptions = unhandledKeys.map(({ table, columns }) => `${table}: ${columns.join(', ')}`);
  expect(descriptions.sort()).toEqual(resolvedUniqueKeys.toSorted());
});

test('the export has a section for every table with rows about a person', async () => {
  const expectedTables = Object.entries(personalTables)
    .filter(([, { columns }]) => Object.values(columns).some((target) => target !== 'author'))
    .filter(([, { isExported = true }]) => isExported)
    .map(([table]) => table);
  expect(await listExportedTables()).toEqual(expect.arrayContaining(expectedTables));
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
