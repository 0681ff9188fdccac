import { expect, test } from 'vitest';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

const RELEASED_STATES = `
  SET search_path = public;
  WITH file AS (
    INSERT INTO files (unit_id, name, content_type, content)
    SELECT unit_id, 'signed.pdf', 'application/pdf', '%PDF' FROM documents WHERE kind = 'contract' LIMIT 1
    RETURNING unit_id, key)
  INSERT INTO documents (unit_id, student_id, kind, original_id, name, file_key, created_at)
  SELECT unit_id, student_id, 'signed_copy', id, name, file.key, created_at
  FROM documents JOIN file USING (unit_id) WHERE kind = 'contract' LIMIT 1;
  UPDATE tasks SET done = false, deduplication_key = 'contract:1',
    note = 'Missing: room {{class.room}}, tuition invoice {{installments}}'
  WHERE id = (SELECT id FROM tasks LIMIT 1);`;

const release = releases.find(({ version }) => version === '0.1.0');
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(release.readDump() + RELEASED_STATES),
});

async function listContracts(query = '') {
  const { rows } = await server.pool.query(`SELECT unit_id FROM documents WHERE kind = 'signed_copy'`);
  const admin = await loginAsRole(server, rows[0].unit_id, 'admin');
  const { items } = await readBody(admin.get(`/documents?limit=200${query}`));
  return items.filter(({ kind }) => kind === 'contract');
}

test('a contract is accepted if it has a signed copy, and otherwise awaiting', async () => {
  const states = (await listContracts()).map(
    ({ signedCopies, status }) => `${signedCopies.length > 0} ${status}`,
  );
  expect(new Set(states)).toEqual(new Set(['true accepted', 'false awaiting']));
});

test('no contract is on the unaccepted list', async () => {
  expect(await listContracts('&unaccepted=true')).toEqual([]);
});

test("an open contract task's note loses its tags", async () => {
  const { rows } = await server.pool.query(`SELECT note FROM tasks WHERE deduplication_key = 'contract:1'`);
  expect(rows).toEqual([{ note: 'Missing: room, tuition invoice' }]);
});
