import { describe, expect, test } from 'vitest';
import { createTestLead } from '../factories/leads.js';
import { createTestStudent } from '../factories/people.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });

describe('senders', () => {
  test('an unknown sender becomes a lead with the profile name', async () => {
    const { receiveMessage, listItems } = await createWhatsAppSchool(server);
    await receiveMessage('Olá');
    expect(await listItems('/leads')).toMatchObject([
      { name: 'João Prado', phone: SENDER_PHONE, stage: 'new', source: 'whatsapp' },
    ]);
  });

  test('a referral sets the source to ad', async () => {
    const { receiveMessage, listItems } = await createWhatsAppSchool(server);
    await receiveMessage('Olá', { referral: { source_type: 'ad' } });
    expect(await listItems('/leads')).toMatchObject([{ source: 'ad' }]);
  });

  test.each([
    ['553188887777', '+5531988887777'],
    ['5215512345678', '+525512345678'],
    ['541123456789', '+5491123456789'],
    ['5491123456789', '+541123456789'],
  ])('sender %s matches the lead stored as %s', async (from, phone) => {
    const { admin, receiveMessage, listItems } = await createWhatsAppSchool(server);
    const lead = await createTestLead(admin, { phone });
    await receiveMessage('Olá', { from });
    expect(await listItems('/leads')).toMatchObject([{ id: lead.id, excerpt: 'Olá' }]);
  });

  test('a sender with an invalid number is answered at that number', async () => {
    const { receiveMessage } = await createWhatsAppSchool(server);
    await receiveMessage('Olá', { from: '99912' });
    expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
      { recipient: { phone: '+99912' } },
    ]);
  });

  test('a sender without a number is answered at the user id', async () => {
    const { receiveMessage } = await createWhatsAppSchool(server);
    await receiveMessage('Olá', { from: undefined, from_user_id: 'BR.1' });
    expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
      { recipient: { userId: 'BR.1' } },
    ]);
  });

  test('a changed user id keeps its lead', async () => {
    const { receiveMessage, listItems } = await createWhatsAppSchool(server);
    await receiveMessage('Olá', { from: undefined, from_user_id: 'BR.1' });
    await receiveMessage('', { type: 'system', system: { previous_user_id: 'BR.1', user_id: 'BR.2' } });
    await receiveMessage('Voltei', { from: undefined, from_user_id: 'BR.2' });
    expect(await listItems('/leads')).toMatchObject([{ excerpt: 'Voltei' }]);
  });

  test.each([
    ['student', { phone: SENDER_PHONE }],
    ['guardian', { guardian: { fullName: 'Paula Carvalho', phone: SENDER_PHONE } }],
  ])("a %s's message creates neither a lead nor a task", async (_role, overrides) => {
    const { admin, receiveMessage, listItems } = await createWhatsAppSchool(server);
    await createTestStudent(admin, overrides);
    await receiveMessage('I paid yesterday');
    expect([await listItems('/leads'), await listItems('/tasks')]).toEqual([[], []]);
  });
});

describe('message types', () => {
  test.each([
    [{ type: 'button', button: { text: 'Prices' } }],
    [{ type: 'interactive', interactive: { button_reply: { title: 'Prices' } } }],
    [{ type: 'interactive', interactive: { list_reply: { title: 'Prices' } } }],
  ])('%j is read as text', async (fields) => {
    const { receiveMessage, listItems } = await createWhatsAppSchool(server);
    await receiveMessage('', { ...fields, text: undefined });
    expect(await listItems('/leads')).toMatchObject([{ excerpt: 'Prices' }]);
  });

  test.each(['reaction', 'system'])('a %s message is ignored', async (type) => {
    const { receiveMessage, listItems } = await createWhatsAppSchool(server);
    await receiveMessage('', { type, text: undefined });
    expect(await listItems('/leads')).toEqual([]);
  });
});

describe('opt-out', () => {
  test.each(['STOP', 'parar.', ' Baja '])('"%s" opts the guardian out', async (text) => {
    const { admin, receiveMessage } = await createWhatsAppSchool(server);
    const student = await createTestStudent(admin, { guardian: { fullName: 'Paula', phone: SENDER_PHONE } });
    await receiveMessage(text);
    expect((await readBody(admin.get(`/people/${student.id}`))).guardian.whatsappOptOut).toBe(true);
  });

  test('a sentence that contains stop does not opt out', async () => {
    const { admin, receiveMessage } = await createWhatsAppSchool(server);
    const student = await createTestStudent(admin, { phone: SENDER_PHONE });
    await receiveMessage('Is there a bus stop nearby?');
    expect((await readBody(admin.get(`/people/${student.id}`))).whatsappOptOut).toBe(false);
  });

  test("a lead's STOP gets only a confirmation and blocks staff replies", async () => {
    const { admin, receiveMessage } = await createWhatsAppSchool(server);
    const lead = await createTestLead(admin, { phone: SENDER_PHONE });
    await receiveMessage('STOP');
    expect(server.adapters.whatsAppSender.attempts).toMatchObject([
      { content: { body: expect.stringContaining('no more WhatsApp messages') } },
    ]);
    expect((await readBody(admin.get(`/leads/${lead.id}`))).replyState).toBe('opted_out');
  });

  test('a lead who writes after STOP is answered again', async () => {
    const { admin, receiveMessage } = await createWhatsAppSchool(server);
    await createTestLead(admin, { phone: SENDER_PHONE });
    await receiveMessage('STOP');
    server.adapters.clock.setTime('2027-03-12T15:00:00Z');
    await receiveMessage('Olá');
    expect(server.adapters.whatsAppSender.acceptedMessages.at(-1).content.body).toContain(
      'Thanks for writing!',
    );
  });
});
