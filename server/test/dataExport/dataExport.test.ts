import { randomBytes } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import PizZip from 'pizzip';
import { describe, expect, test } from 'vitest';
import { exportedTables, scopeByTable } from '../../src/workflows/dataExport/exportedTables.js';
import { BATCH_ROW_COUNT } from '../../src/workflows/dataExport/tableQueries.js';
import { deleteExpiredRows } from '../../src/workflows/retention/service.js';
import { proofFile } from '../factories/checkout.js';
import { uploadTestFile } from '../factories/documents.js';
import { createTestExpense, recordTestPayment } from '../factories/finance.js';
import { createTestStudent } from '../factories/people.js';
import { enableTestTwoFactor } from '../factories/security.js';
import { createTestSchool } from '../factories/users.js';
import { createInvoiceFixture } from '../finance/financeFixture.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function exportEverything(admin) {
  const { id } = await readBody(admin.post('/data-exports'));
  await server.runJobs();
  const archive = new PizZip(await readBody(admin.get(`/data-exports/${id}/file`).responseType('blob')));
  return {
    id,
    archive,
    text: archive
      .file(/^tables\//)
      .map((file) => file.asText())
      .join(''),
    readTable: (name) =>
      parse(archive.file(`tables/${name}.csv`).asNodeBuffer(), { bom: true, columns: true }),
  };
}

async function selectValues(query: string) {
  return (await server.pool.query({ text: query, rowMode: 'array' })).rows.flat();
}

describe('the table list', () => {
  test('exports or excludes every table of the database', async () => {
    const tableNames = await selectValues(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
    expect(Object.keys(scopeByTable).sort()).toEqual(tableNames.sort());
  });

  test('gives one CSV file per exported table', async () => {
    const { archive } = await exportEverything((await createTestSchool(server)).admin);
    expect(Object.keys(archive.files)).toEqual(exportedTables.map(({ name }) => `tables/${name}.csv`));
  });
});

describe('the archive', () => {
  test('holds no password hash, token or second-factor secret', async () => {
    const { admin } = await createTestSchool(server);
    await enableTestTwoFactor(server, admin);
    await readBody(admin.post('/users', { email: 'bia@example.com', role: 'secretary', displayName: 'Bia' }));
    const { text } = await exportEverything(admin);
    for (const source of [
      'password_hash FROM logins WHERE password_hash IS NOT NULL',
      'refresh_token_hash FROM sessions',
      'token_hash FROM password_tokens',
      'secret FROM second_factors',
      'unnest(recovery_code_hashes) FROM second_factors',
    ]) {
      const secrets = await selectValues(`SELECT ${source}`);
      expect(secrets, source).not.toEqual([]);
      for (const secret of secrets) expect(text, source).not.toContain(secret.toString('hex'));
    }
  });

  test('omits a credential column that is added to an exported table', async () => {
    const { admin } = await createInvoiceFixture(server);
    await server.pool.query(`ALTER TABLE unit_counters ADD COLUMN feed_token text DEFAULT 'private-feed'`);
    expect((await exportEverything(admin)).text).not.toContain('private-feed');
  });

  test('holds nothing of another unit', async () => {
    const otherSchool = await createInvoiceFixture(server);
    const { admin, student } = await createInvoiceFixture(server);
    const { text } = await exportEverything(admin);
    expect(text).toContain(student.id);
    expect(text).not.toContain(otherSchool.unit.id);
  });

  test('escapes text that starts like a formula, and leaves negative amounts as numbers', async () => {
    const { admin, installmentId } = await createInvoiceFixture(server);
    const { id } = await recordTestPayment(admin, installmentId, '100');
    await readBody(admin.post(`/payments/${id}/reverse`, { reason: '=1+1' }));
    const { readTable } = await exportEverything(admin);
    expect(readTable('receipt_corrections')).toMatchObject([{ reason: "'=1+1" }]);
    expect(readTable('payments').map(({ amount }) => amount)).toContain('-100.00');
  });

  test('holds every row of a table of several batches', async () => {
    const { admin, unit } = await createTestSchool(server);
    const rowCount = 2 * BATCH_ROW_COUNT + 1;
    await server.pool.query(
      `INSERT INTO expenses (unit_id, category, amount, date) SELECT $1, 'Rent', 1, '2027-03-01' FROM generate_series(1, $2)`,
      [unit.id, rowCount],
    );
    expect((await exportEverything(admin)).readTable('expenses')).toHaveLength(rowCount);
  });

  test('holds a stored file of several chunks unchanged', async () => {
    const { admin } = await createTestSchool(server);
    const content = Buffer.concat([proofFile.content, randomBytes(700_000)]);
    await uploadTestFile(admin, `/expenses/${(await createTestExpense(admin)).id}/photo`, {
      ...proofFile,
      content,
    });
    const [file] = (await exportEverything(admin)).archive.file(/^files\//);
    expect(file.asNodeBuffer().equals(content)).toBe(true);
  });
});

describe('an export', () => {
  test('that is running is returned by a second request', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await readBody(admin.post('/data-exports'));
    expect(await readBody(admin.post('/data-exports'))).toMatchObject({ id, status: 'running' });
  });

  test('is logged when it starts and when it is downloaded', async () => {
    const { admin } = await createTestSchool(server);
    await exportEverything(admin);
    const { items } = await readBody(admin.get('/activities').query({ limit: 2 }));
    expect(items.map(({ type }) => type)).toEqual(['data_export_downloaded', 'data_export_started']);
  });

  test('is deleted after 24 hours', async () => {
    await exportEverything((await createTestSchool(server)).admin);
    await deleteExpiredRows({ ...server.createContext(), now: new Date('2027-03-12T00:00:00Z') });
    expect(await selectValues('SELECT export_id FROM data_export_chunks')).toEqual([]);
  });

  test('is deleted when a person is anonymized', async () => {
    const { admin } = await createTestSchool(server);
    const student = await createTestStudent(admin);
    const { id } = await exportEverything(admin);
    await readBody(admin.post(`/people/${student.id}/archive`));
    await readBody(admin.post(`/people/${student.id}/anonymize`, {}));
    await admin.get(`/data-exports/${id}/file`).expect(404);
  });
});
