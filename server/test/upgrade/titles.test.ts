import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

// Copy 9001 was ordered at 89.90. Copy 9002 was added by hand at 120.00, with the catalogue's link of that day.
const RELEASED_STATES = `
  SET search_path = public;
  WITH item AS (
    INSERT INTO catalogue_items (title, format, textbook_url)
    VALUES ('Online Reader', 'digital', 'https://example.com/new') RETURNING id
  ), copies AS (
    INSERT INTO materials (unit_id, number, catalogue_item_id, title, format, price, textbook_url, updated_at)
    SELECT unit_id, number, CASE WHEN number = 9001 THEN item.id END, 'Online Reader', 'digital', price, url, now()
    FROM item, (SELECT unit_id FROM materials LIMIT 1) AS school,
      (VALUES (9001, 89.90, NULL), (9002, 120.00, 'https://example.com/old')) AS copy_values (number, price, url)
    RETURNING unit_id, id)
  INSERT INTO material_transactions (unit_id, material_id, type, at) SELECT unit_id, id, 'receive', now() FROM copies;
  UPDATE people SET archived_at = now() WHERE id IN (SELECT holder_student_id FROM materials WHERE status = 'reserved');`;

const release = releases.find(({ version }) => version === '0.1.0');
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(release.readDump() + RELEASED_STATES),
});
const queryRows = async (statement: string) =>
  (await server.pool.query({ text: statement, rowMode: 'array' })).rows;

test('an ordered and a hand-added copy share a title with the newest price and the catalogue’s link', async () => {
  const rows = await queryRows(`
    SELECT price, catalogue_item_id IS NOT NULL, textbook_url, (SELECT count(*)::int FROM materials WHERE title_id = titles.id)
    FROM titles WHERE title = 'Online Reader'`);
  expect(rows).toEqual([['120.00', true, null, 2]]);
});

test('a copy’s replaced price or link is in its history', async () => {
  const rows = await queryRows(`
    SELECT note FROM material_transactions JOIN materials ON materials.id = material_id
    WHERE number > 9000 ORDER BY number`);
  expect(rows).toEqual([['BRL 89.90'], ['https://example.com/old']]);
});

test('the reservations of archived students are released', async () => {
  const rows = await queryRows(`
    SELECT DISTINCT status FROM materials
    WHERE status = 'reserved' OR id IN (SELECT material_id FROM material_transactions WHERE adjustment = 'release')`);
  expect(rows).toEqual([['available']]);
});

test('only a received order has its copies counted as received', async () => {
  const rows = await queryRows(`
    SELECT DISTINCT status = 'received', received_qty / qty FROM order_lines JOIN orders ON orders.id = order_id ORDER BY 1`);
  expect(rows).toEqual([
    [false, 0],
    [true, 1],
  ]);
});
