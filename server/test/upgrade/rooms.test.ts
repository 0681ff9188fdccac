import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

const RELEASED_SPELLINGS = `
  SET search_path = public;
  UPDATE classes SET room = 'Sala Três';
  UPDATE classes SET room = 'SALA TRES' WHERE id = (
    SELECT min(id::text)::uuid FROM classes GROUP BY unit_id ORDER BY count(*) DESC LIMIT 1);`;

const release = releases.find(({ version }) => version === '0.1.0');
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(release.readDump() + RELEASED_SPELLINGS),
});

test("a room's spellings become one record with the most frequent one", async () => {
  const { rows } = await server.pool.query(
    'SELECT DISTINCT rooms.name FROM classes LEFT JOIN rooms ON rooms.id = room_id',
  );
  expect(rows).toEqual([{ name: 'Sala Três' }]);
});
