import { describe, expect, test } from 'vitest';
import { createTestStudent, createTestTeacher } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createFamily } from './familyFixture.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const SICK_NOTE = 'She has a fever';
const NEXT_DAY = '2027-03-11T15:00:00Z';

describe('receiving', () => {
  test('four messages make one conversation that needs a reply', async () => {
    const { receiveMessage, listItems, guardianId } = await createFamily(server);
    for (const text of ['Hi', 'One', 'more', 'thing']) await receiveMessage(text);
    expect(await listItems('/conversations')).toMatchObject([
      { id: guardianId, kind: 'guardian', unreadCount: 4, needsReply: true, lastMessage: { text: 'thing' } },
    ]);
  });

  test("a reply to one child's reminder is linked to that child", async () => {
    const { clara, sendReminder, receiveMessage, listMessages } = await createFamily(server);
    await sendReminder(clara);
    await receiveMessage('Tomorrow, sorry');
    expect((await listMessages())[0]).toMatchObject({ sender: 'contact', studentId: clara.id });
  });

  test("a quoted reminder's child takes precedence over the latest reminder's", async () => {
    const { bruno, clara, sendReminder, receiveMessage, listMessages } = await createFamily(server);
    await sendReminder(clara);
    await sendReminder(bruno);
    const [{ providerMessageId }] = server.adapters.whatsAppSender.acceptedMessages;
    await receiveMessage('Tomorrow, sorry', { context: { id: providerMessageId } });
    expect((await listMessages())[0].studentId).toBe(clara.id);
  });

  test('a reminder shows its delivery state', async () => {
    const { bruno, sendReminder, receiveStatus, listMessages } = await createFamily(server);
    await sendReminder(bruno);
    await receiveStatus(server.adapters.whatsAppSender.acceptedMessages[0], 'read');
    expect(await listMessages()).toMatchObject([{ sender: 'reminder', status: 'read' }]);
  });

  test.each(['paula', '98888-7777', 'clara', 'fever'])(
    'a search for "%s" finds the conversation',
    async (search) => {
      const { receiveMessage, listItems, guardianId } = await createFamily(server);
      await receiveMessage(SICK_NOTE);
      await receiveMessage('Olá', { from: '5511900001111' });
      expect(await listItems(`/conversations?search=${search}`)).toMatchObject([{ id: guardianId }]);
    },
  );
});

describe('state', () => {
  test('a conversation that needs a reply is listed before a later one, across pages', async () => {
    const { admin, guardianId, receiveMessage } = await createFamily(server);
    const student = await createTestStudent(admin, { fullName: 'Hugo Batista', phone: '+5511900001111' });
    await receiveMessage(SICK_NOTE);
    server.adapters.clock.setTime(NEXT_DAY);
    await readBody(admin.post(`/conversations/${student.id}/messages`, { text: 'Hello' }));
    const firstPage = await readBody(admin.get('/conversations?limit=1'));
    const secondPage = await readBody(admin.get(`/conversations?limit=1&cursor=${firstPage.nextCursor}`));
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ id: guardianId }, { id: student.id }]);
  });

  test('reading clears unreadCount and keeps needsReply', async () => {
    const { admin, path, receiveMessage, getConversation } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    await readBody(admin.post(`${path}/read`));
    expect(await getConversation()).toMatchObject({ unreadCount: 0, needsReply: true });
  });

  test('a reply clears needsReply', async () => {
    const { admin, receiveMessage, sendMessage, listItems } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    await sendMessage(admin, 'Get well soon');
    expect(await listItems('/conversations?filter=needs_reply')).toEqual([]);
  });

  test('marking a conversation as handled clears the badge', async () => {
    const { admin, path, receiveMessage } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    await readBody(admin.post(`${path}/handled`));
    expect((await readBody(admin.get('/conversations/counts'))).badgeCount).toBe(0);
  });

  test("a contact's read marks the office's message as read, and not their own", async () => {
    const { admin, guardian, path, sendMessage, listMessages, getConversation } = await createFamily(server);
    await sendMessage(guardian, SICK_NOTE);
    await sendMessage(admin, 'Get well soon');
    await sendMessage(guardian, 'Thanks');
    await readBody(guardian.post(`${path}/read`));
    expect([(await listMessages())[1].status, (await getConversation()).unreadCount]).toEqual(['read', 1]);
  });
});

describe('channels', () => {
  test('a reply to a WhatsApp message is free text on WhatsApp', async () => {
    const { admin, receiveMessage, sendMessage } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    await sendMessage(admin, 'Get well soon');
    expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
      { recipient: { phone: SENDER_PHONE }, content: { type: 'text', body: 'Get well soon' } },
    ]);
  });

  test('a reply to a message in the app stays in the app', async () => {
    const { admin, guardian, receiveMessage, sendMessage } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    await sendMessage(guardian, 'Still sick');
    const { channel } = await sendMessage(admin, 'Get well soon');
    expect([channel, server.adapters.whatsAppSender.attempts]).toEqual(['app', []]);
  });

  test('a reply after 24 hours goes inside a template', async () => {
    const { admin, receiveMessage, sendMessage } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    server.adapters.clock.setTime(NEXT_DAY);
    await sendMessage(admin, 'Get well soon');
    expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
      { content: { type: 'template', parameters: expect.arrayContaining(['Get well soon']) } },
    ]);
  });

  test('a text that does not fit the template gets 400', async () => {
    const { admin, path } = await createFamily(server);
    expect((await admin.post(`${path}/messages`, { text: 'a'.repeat(701) })).status).toBe(400);
  });

  test("a reply goes to the guardian's new phone", async () => {
    const { admin, guardianId, receiveMessage, sendMessage } = await createFamily(server);
    await receiveMessage(SICK_NOTE);
    await readBody(admin.patch(`/guardians/${guardianId}`, { phone: '11977776666' }));
    await sendMessage(admin, 'Get well soon');
    expect(server.adapters.whatsAppSender.attempts).toMatchObject([
      { recipient: { phone: '+5511977776666' }, content: { type: 'template' } },
    ]);
  });

  test('a contact with no phone and no account gets 409 reply_unavailable', async () => {
    const { admin, bruno } = await createFamily(server);
    const { body } = await admin.post(`/conversations/${bruno.id}/messages`, { text: 'Hello' });
    expect(body).toMatchObject({ code: 'reply_unavailable', details: { whatsappState: 'no_phone' } });
  });

  test('a guardian cannot send on WhatsApp', async () => {
    const { guardian, path } = await createFamily(server);
    expect((await guardian.post(`${path}/messages`, { text: 'Hello', channel: 'whatsapp' })).status).toBe(
      409,
    );
  });
});

describe('teachers and families', () => {
  test('a teacher starts the one conversation that their list holds', async () => {
    const { admin, unit, listItems } = await createFamily(server);
    const teacher = await loginAsRole(server, unit.id, 'teacher', {
      personId: (await createTestTeacher(admin)).id,
    });
    const [{ id }] = (await readBody(teacher.get('/conversations'))).items;
    await readBody(teacher.post(`/conversations/${id}/messages`, { text: 'Running late' }));
    expect(await listItems('/conversations')).toMatchObject([{ kind: 'teacher', needsReply: true }]);
  });

  test("a child cannot read their guardian's conversation", async () => {
    const { unit, bruno, path } = await createFamily(server);
    const student = await loginAsRole(server, unit.id, 'student', { personId: bruno.id });
    expect((await student.get(`${path}/messages`)).status).toBe(404);
  });

  test('a guardian does not see a reminder that was not sent', async () => {
    const { bruno, guardian, path, sendReminder } = await createFamily(server);
    server.adapters.whatsAppSender.errorCode = 131026;
    await sendReminder(bruno);
    expect((await readBody(guardian.get(`${path}/messages`))).items).toEqual([]);
  });
});

test('merging two students combines their conversations', async () => {
  const { admin, receiveMessage, listItems } = await createFamily(server);
  const kept = await createTestStudent(admin, { fullName: 'Hugo Batista' });
  const duplicate = await createTestStudent(admin, { fullName: 'Hugo B.', phone: '+5511900001111' });
  await receiveMessage(SICK_NOTE, { from: '5511900001111' });
  await readBody(admin.post(`/people/${kept.id}/merge`, { duplicateId: duplicate.id }));
  expect(await listItems('/conversations')).toMatchObject([
    { id: kept.id, lastMessage: { text: SICK_NOTE } },
  ]);
});
