import { describe, expect, test } from 'vitest';
import { createJpegFile } from '../factories/documents.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestLead } from '../factories/leads.js';
import {
  createWhatsAppSchool,
  SENDER_DIGITS,
  SENDER_PHONE,
  whatsAppEnvironment,
} from '../factories/whatsApp.js';
import { createSenderFamily } from '../selfService/selfServiceFixture.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });

function createEventChange(type: string, fields: object) {
  return {
    messages: [{ id: `wamid.${type}`, from: SENDER_DIGITS, timestamp: '1804690800', type, [type]: fields }],
  };
}

describe('user_changed_number', () => {
  const numberChange = createEventChange('system', { type: 'user_changed_number', wa_id: '5511966665555' });

  test('the next reminder goes to the new number', async () => {
    const { admin, student, receiveChange } = await createSenderFamily(server);
    await createTestInvoice(admin, student.id, { firstDueDate: '2027-03-01' });
    await receiveChange(numberChange);
    await readBody(admin.post(`/students/${student.id}/reminders`));
    await server.runJobs();
    expect(server.adapters.whatsAppSender.attempts).toMatchObject([
      { recipient: { phone: '+5511966665555' } },
    ]);
  });

  test('raises one task that names both numbers', async () => {
    const { receiveChange, listItems } = await createSenderFamily(server);
    await receiveChange(numberChange);
    expect(await listItems('/tasks')).toMatchObject([
      {
        title: 'Paula Carvalho has a new WhatsApp number',
        note: expect.stringMatching(/88887777.*66665555/),
      },
    ]);
  });

  test("a repeated delivery keeps staff's correction", async () => {
    const { admin, receiveChange } = await createWhatsAppSchool(server);
    const path = `/leads/${(await createTestLead(admin, { phone: SENDER_PHONE })).id}`;
    await receiveChange(numberChange);
    await readBody(admin.patch(path, { phone: SENDER_PHONE }));
    await receiveChange(numberChange);
    expect((await readBody(admin.get(path))).phone).toBe(SENDER_PHONE);
  });

  test("changes a lead's phone", async () => {
    const { admin, receiveChange } = await createWhatsAppSchool(server);
    const lead = await createTestLead(admin, { phone: SENDER_PHONE });
    await receiveChange(numberChange);
    expect((await readBody(admin.get(`/leads/${lead.id}`))).phone).toBe('+5511966665555');
  });
});

describe('edits and deletions', () => {
  const original = { id: 'wamid.original' };
  const edit = createEventChange('edit', {
    original_message_id: original.id,
    message: { type: 'text', text: { body: 'On Wednesday' } },
  });
  const deletion = createEventChange('revoke', { original_message_id: original.id });

  function listMessages(unitId: string) {
    return server.database
      .selectFrom('conversationMessages')
      .selectAll()
      .where('unitId', '=', unitId)
      .execute();
  }

  test("an edit replaces the original's text", async () => {
    const { unit, receiveMessage, receiveChange } = await createSenderFamily(server);
    await receiveMessage('On Monday', original);
    await receiveChange(edit);
    expect(await listMessages(unit.id)).toMatchObject([{ text: 'On Wednesday (edited)', mediaType: null }]);
  });

  test('a deleted message no longer needs a reply', async () => {
    const { unit, receiveMessage, receiveChange } = await createSenderFamily(server);
    await receiveMessage('On Monday', original);
    await receiveChange(deletion);
    expect(await listMessages(unit.id)).toMatchObject([
      { text: 'This message was deleted.', isUnanswered: false },
    ]);
  });

  test("a deletion removes the message's file", async () => {
    const { unit, receiveMedia, receiveChange } = await createSenderFamily(server);
    await receiveMedia('image', createJpegFile().content, 'image/jpeg', {}, original);
    const [{ fileKey }] = await listMessages(unit.id);
    await receiveChange(deletion);
    const files = await server.database
      .selectFrom('files')
      .select('key')
      .where('key', '=', fileKey)
      .execute();
    expect([fileKey, files]).toEqual([expect.any(String), []]);
  });

  test.each([
    ['an edit', edit],
    ['a deletion', deletion],
    ['an unsupported edit', createEventChange('unsupported', { type: 'edit' })],
  ])('%s without an original creates no lead', async (_label, change) => {
    const { receiveChange, listItems } = await createWhatsAppSchool(server);
    await receiveChange(change);
    expect(await listItems('/leads')).toEqual([]);
  });
});
