import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';
import { releases } from './releases.js';
import { createUpgradedDatabase } from './upgradedDatabase.js';

/** Two messages of one guardian, as release 0.1.0 stored them, and a copy of the tables that the upgrade changes. */
const RELEASED_STATES = `
  SET search_path = public;
  INSERT INTO tasks (unit_id, title, note, student_id, due_at, created_at)
    SELECT unit_id, full_name || ' escreveu no WhatsApp', note, student_id, now(), now() + delay
    FROM (SELECT guardians.*, people.id AS student_id FROM guardians JOIN people ON guardian_id = guardians.id
      ORDER BY people.id LIMIT 1) AS sender,
      (VALUES ('First note', interval '1 minute'), ('Second note', interval '2 minutes')) AS notes (note, delay);
  CREATE TABLE released_interactions AS SELECT id, lead_id, text, at FROM interactions;
  CREATE TABLE released_leads AS SELECT id, whatsapp_phone, last_inbound_at FROM leads WHERE last_inbound_at IS NOT NULL;`;

const release = releases.find(({ version }) => version === '0.1.0');
const server = await startTestServer({
  templateSuffix: await createUpgradedDatabase(release.readDump() + RELEASED_STATES),
});
const queryRows = async (statement: string) =>
  (await server.pool.query({ text: statement, rowMode: 'array' })).rows;

test("every entry of a lead's timeline is kept", async () => {
  expect(
    await queryRows(`
      SELECT id, lead_id, text, at FROM interactions
      UNION ALL
      SELECT message.id, conversation_id, text, at FROM conversation_messages AS message JOIN leads ON leads.id = conversation_id
      ORDER BY id`),
  ).toEqual(await queryRows('SELECT * FROM released_interactions ORDER BY id'));
});

test("a lead's reply window is kept", async () => {
  expect(
    await queryRows(
      'SELECT id, whatsapp_phone, last_inbound_at FROM conversations WHERE lead_id IS NOT NULL ORDER BY id',
    ),
  ).toEqual(await queryRows('SELECT * FROM released_leads ORDER BY id'));
});

test("every sent message is in its recipient's conversation", async () => {
  const rows = await queryRows(`
    SELECT DISTINCT contacts.name = recipient_name FROM outbound_messages
    LEFT JOIN conversation_messages ON outbound_message_id = outbound_messages.id
    LEFT JOIN contacts ON contacts.id = conversation_id`);
  expect(rows).toEqual([[true]]);
});

test("message tasks become the guardian's unanswered messages", async () => {
  const rows = await queryRows(`
    SELECT text, kind, is_unanswered FROM conversation_messages JOIN contacts ON contacts.id = conversation_id
    WHERE text LIKE '% note' ORDER BY at`);
  expect(rows).toEqual([
    ['First note', 'guardian', true],
    ['Second note', 'guardian', true],
  ]);
});

test("only a sender's latest message task stays open", async () => {
  expect(await queryRows(`SELECT note FROM tasks WHERE note LIKE '% note' AND NOT done`)).toEqual([
    ['Second note'],
  ]);
});
