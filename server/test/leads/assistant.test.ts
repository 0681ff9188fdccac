import { describe, expect, test, vi } from 'vitest';
import { MAX_AI_REPLIES_PER_DAY } from '../../src/modules/leads/answerService.js';
import { MAX_FAQ_ENTRY_COUNT } from '../../src/modules/leads/assistantService.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestFaqEntry, createTestLead } from '../factories/leads.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const FAQ_QUESTION = 'Any Saturday classes?';

async function createChat() {
  const school = await createWhatsAppSchool(server);
  const faqEntry = await createTestFaqEntry(school.admin);
  const { id } = await createTestLead(school.admin, { phone: SENDER_PHONE });
  const path = `/leads/${id}`;
  return { ...school, faqEntry, leadId: id, path, getLead: () => readBody(school.admin.get(path)) };
}

function listSentTexts() {
  return server.adapters.whatsAppSender.acceptedMessages.map((message) => message.content.body);
}

describe('answers', () => {
  test('a question is answered on WhatsApp without a task', async () => {
    const { receiveMessage, listItems } = await createChat();
    await receiveMessage(FAQ_QUESTION);
    expect([listSentTexts(), await listItems('/tasks')]).toEqual([['Yes, from 09:00.'], []]);
  });

  test('the exchange is logged, with byAi true on the reply', async () => {
    const { receiveMessage, listItems, path } = await createChat();
    await receiveMessage(FAQ_QUESTION);
    expect(await listItems(`${path}/interactions`)).toMatchObject([
      { channel: 'ai', direction: 'outbound', byAi: true, text: 'Yes, from 09:00.', messageStatus: 'sent' },
      { channel: 'whatsapp', direction: 'inbound', byAi: false, text: FAQ_QUESTION },
    ]);
  });

  test('the model sees only the profile with the classes that have seats, the FAQ and the message', async () => {
    const { admin, receiveMessage, faqEntry } = await createChat();
    await createTestClass(admin, { tuitionAmount: '1800.00', installmentCount: 6 });
    await createTestEnrolment(admin, {
      classId: (await createTestClass(admin, { name: 'Full', capacity: 1 })).id,
    });
    const answer = vi.spyOn(server.adapters.languageModel, 'answer');
    await receiveMessage(FAQ_QUESTION);
    const openClass = {
      name: 'English B1',
      level: 'B1',
      schedule: ['Monday 18:00, 90 minutes', 'Wednesday 18:00, 90 minutes'],
      startDate: '2027-02-01',
      endDate: '2027-06-30',
      availableSeatCount: 12,
      tuition: 'R$1,800.00',
      installmentCount: 6,
    };
    expect(answer).toHaveBeenCalledWith(
      {
        name: 'Pinheiros',
        address: null,
        phone: null,
        language: 'en',
        today: '2027-03-10',
        classesWithSeats: [openClass],
        trialLessons: expect.any(Array),
      },
      [{ question: faqEntry.question, answer: faqEntry.answer }],
      FAQ_QUESTION,
      [],
    );
  });

  test('replies stop at the daily cap, with a task', async () => {
    const { receiveMessage, listItems } = await createChat();
    for (let count = 0; count <= MAX_AI_REPLIES_PER_DAY; count++) await receiveMessage(FAQ_QUESTION);
    expect([listSentTexts().length, (await listItems('/tasks')).length]).toEqual([MAX_AI_REPLIES_PER_DAY, 1]);
  });
});

describe('handover', () => {
  test('acceptance check 11: an unreachable model creates a task and sends no reply', async () => {
    const { receiveMessage, listItems, leadId } = await createChat();
    server.adapters.languageModel.isUnreachable = true;
    await receiveMessage(FAQ_QUESTION);
    expect(await listItems('/tasks')).toMatchObject([{ leadId, title: 'Reply to Lucas Prado', done: false }]);
    expect(server.adapters.whatsAppSender.attempts).toEqual([]);
  });

  test('without a model, two messages create one open task and no reply', async () => {
    const { receiveMessage, listItems } = await createChat();
    server.adapters.languageModel = null;
    await receiveMessage('Olá');
    await receiveMessage('Tudo bem?');
    expect([(await listItems('/tasks')).length, listSentTexts()]).toEqual([1, []]);
  });

  test('a model failure does not pause the AI', async () => {
    const { receiveMessage } = await createChat();
    await receiveMessage('#fail');
    await receiveMessage(FAQ_QUESTION);
    expect(listSentTexts()).toEqual(['Yes, from 09:00.']);
  });

  test.each([
    ['a question outside the FAQ', 'Do you teach Klingon?', {}],
    ['a request for a person that the model misses', 'Can I talk to someone about Saturday classes?', {}],
    ['a request for a person in Portuguese', 'Saturday classes? Quero falar com alguém', {}],
    ['media', '', { type: 'audio', text: undefined }],
  ])('%s creates a task and pauses the AI', async (_label, text, overrides) => {
    const { receiveMessage, getLead } = await createChat();
    await receiveMessage(text, overrides);
    expect(await getLead()).toMatchObject({ needsReply: true, aiPaused: true });
  });

  test('a paused lead gets a task instead of a reply', async () => {
    const { admin, path, receiveMessage, getLead } = await createChat();
    await readBody(admin.patch(path, { aiPaused: true }));
    await receiveMessage(FAQ_QUESTION);
    expect([(await getLead()).needsReply, listSentTexts()]).toEqual([true, []]);
  });

  test('a message delivered more than 24 hours late gets a task instead of a reply', async () => {
    const { receiveMessage, getLead } = await createChat();
    await receiveMessage(FAQ_QUESTION, {}, new Date('2027-03-08T15:00:00Z'));
    expect([(await getLead()).needsReply, server.adapters.whatsAppSender.attempts]).toEqual([true, []]);
  });

  test('an AI reply that cannot be sent creates a task', async () => {
    const { receiveMessage, getLead } = await createChat();
    server.adapters.whatsAppSender.errorCode = 131026;
    await receiveMessage(FAQ_QUESTION);
    expect((await getLead()).needsReply).toBe(true);
  });

  test('the answer is dropped when staff reply while the model runs', async () => {
    const { admin, path, receiveMessage } = await createChat();
    vi.spyOn(server.adapters.languageModel, 'answer').mockImplementation(async () => {
      await readBody(admin.post(`${path}/replies`, { text: 'Sofia here' }));
      return { reply: 'Late answer', handover: false };
    });
    await receiveMessage(FAQ_QUESTION);
    expect(listSentTexts()).toEqual(['Sofia here']);
  });
});

describe('staff replies', () => {
  test('a reply pauses the AI and completes the handover task', async () => {
    const { admin, path, receiveMessage, getLead } = await createChat();
    await receiveMessage('#fail');
    await readBody(admin.post(`${path}/replies`, { text: 'Hello!' }));
    await server.runJobs();
    expect(await getLead()).toMatchObject({ aiPaused: true, needsReply: false });
  });

  test('a reply 24 hours after the last message gets 409 with window_closed', async () => {
    const { admin, path, receiveMessage } = await createChat();
    await receiveMessage(FAQ_QUESTION);
    server.adapters.clock.setTime('2027-03-11T15:00:00Z');
    const { body } = await admin.post(`${path}/replies`, { text: 'Hello!' });
    expect(body).toMatchObject({ code: 'reply_unavailable', details: { replyState: 'window_closed' } });
  });

  test("changing the lead's phone closes the conversation", async () => {
    const { admin, path, receiveMessage } = await createChat();
    await receiveMessage(FAQ_QUESTION);
    expect((await readBody(admin.patch(path, { phone: '11977776666' }))).replyState).toBe('no_conversation');
  });
});

describe('FAQ', () => {
  test('a trial question uses the edited answer and sends nothing', async () => {
    const { admin, faqEntry } = await createChat();
    await readBody(admin.put(`/faq-entries/${faqEntry.id}`, { ...faqEntry, answer: 'No.' }));
    const result = await readBody(admin.post('/assistant/preview', { question: FAQ_QUESTION }));
    await server.runJobs();
    expect([result, listSentTexts()]).toEqual([{ outcome: 'answered', reply: 'No.' }, []]);
  });

  test('a deleted entry leaves the list', async () => {
    const { admin, faqEntry, listItems } = await createChat();
    await readBody(admin.delete(`/faq-entries/${faqEntry.id}`));
    expect(await listItems('/faq-entries')).toEqual([]);
  });

  test('createFaqEntry returns 409 faq_full at the limit', async () => {
    const { admin, faqEntry } = await createChat();
    for (let count = 1; count < MAX_FAQ_ENTRY_COUNT; count++) await createTestFaqEntry(admin);
    expect((await admin.post('/faq-entries', faqEntry)).body.code).toBe('faq_full');
  });
});
