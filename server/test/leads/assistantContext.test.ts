import { describe, expect, test, vi } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createTestFaqEntry, createTestLead } from '../factories/leads.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const FAQ_QUESTION = 'Any Saturday classes?';

async function createChat(settings?: object) {
  const school = await createWhatsAppSchool(server);
  await createTestFaqEntry(school.admin);
  if (settings) await readBody(school.admin.patch('/settings', settings));
  const lead = await createTestLead(school.admin, { phone: SENDER_PHONE });
  const answer = vi.spyOn(server.adapters.languageModel, 'answer');
  return { ...school, lead, answer, getHistory: () => answer.mock.lastCall[3] };
}

describe('history', () => {
  test('holds the ten latest messages, oldest first', async () => {
    const { receiveMessage, getHistory } = await createChat();
    for (let index = 0; index < 7; index++) await receiveMessage(`${FAQ_QUESTION} ${index}`);
    const expectedHistory = [1, 2, 3, 4, 5].flatMap((index) => [
      { author: 'lead', text: `${FAQ_QUESTION} ${index}` },
      { author: 'school', text: 'Yes, from 09:00.' },
    ]);
    expect(getHistory()).toEqual(expectedHistory);
  });

  test('omits the contacts that staff logged', async () => {
    const { admin, lead, receiveMessage, getHistory } = await createChat();
    await readBody(
      admin.post(`/leads/${lead.id}/interactions`, { channel: 'call', text: 'May accept 20% off' }),
    );
    await receiveMessage(FAQ_QUESTION);
    expect(getHistory()).toEqual([]);
  });

  test("omits another lead's messages", async () => {
    const { receiveMessage, getHistory } = await createChat();
    await receiveMessage(FAQ_QUESTION, { from: '5511966665555' });
    await receiveMessage(FAQ_QUESTION);
    expect(getHistory()).toEqual([]);
  });

  test('omits a reply that was not sent', async () => {
    const { receiveMessage, getHistory } = await createChat();
    server.adapters.whatsAppSender.errorCode = 131026;
    await receiveMessage(FAQ_QUESTION);
    await receiveMessage(FAQ_QUESTION);
    expect(getHistory()).toEqual([{ author: 'lead', text: FAQ_QUESTION }]);
  });
});

test('the profile offers only the lessons that have a seat', async () => {
  const { admin, receiveMessage, answer } = await createChat();
  await createTestClass(admin, { endDate: '2027-03-15' });
  await createTestEnrolment(admin, {
    classId: (await createTestClass(admin, { name: 'Full', capacity: 1 })).id,
  });
  await receiveMessage('Can I book a trial?');
  expect(answer.mock.lastCall[0].trialLessons).toEqual([
    { number: 1, className: 'English B1', level: 'B1', time: 'Wednesday 2027-03-10 18:00' },
    { number: 2, className: 'English B1', level: 'B1', time: 'Monday 2027-03-15 18:00' },
  ]);
});

describe('the trial lesson that a lead picks', () => {
  async function pickTrial(trialNumber: number) {
    const { admin, lead, receiveMessage, answer } = await createChat();
    await createTestClass(admin);
    answer.mockResolvedValue({ reply: 'The school will confirm it.', handover: false, trialNumber });
    await receiveMessage('Monday, please');
    const getRequestedTrial = async () =>
      (await readBody(admin.get(`/conversations/${lead.id}`))).requestedTrial;
    return { admin, lead, getRequestedTrial };
  }

  test('waits for staff, also when the model asks for no handover', async () => {
    const { getRequestedTrial } = await pickTrial(2);
    expect(await getRequestedTrial()).toMatchObject({
      className: 'English B1',
      date: '2027-03-15',
      start: '18:00',
    });
  });

  test('is no longer offered once it is booked', async () => {
    const { admin, lead, getRequestedTrial } = await pickTrial(2);
    const { lessonId } = await getRequestedTrial();
    await readBody(admin.post(`/lessons/${lessonId}/guests`, { leadId: lead.id }));
    expect(await getRequestedTrial()).toBeNull();
  });

  test.each([0, -1, 99])('is none for trialNumber %i', async (trialNumber) => {
    const { getRequestedTrial } = await pickTrial(trialNumber);
    expect(await getRequestedTrial()).toBeNull();
  });
});

describe('dailyModelCallLimit', () => {
  test('is 200 by default', async () => {
    const { admin, receiveMessage } = await createChat();
    await receiveMessage(FAQ_QUESTION);
    expect(await readBody(admin.get('/assistant/usage'))).toEqual({
      dailyModelCallLimit: 200,
      todayCallCount: 1,
    });
  });

  test("sends any lead's further messages to staff", async () => {
    const { receiveMessage, listItems, answer } = await createChat({ dailyModelCallLimit: 1 });
    await receiveMessage(FAQ_QUESTION);
    await receiveMessage(FAQ_QUESTION, { from: '5511966665555' });
    expect(answer).toHaveBeenCalledOnce();
    expect(await listItems('/tasks')).toMatchObject([
      { note: expect.stringContaining('the school’s daily limit') },
    ]);
  });

  test("restarts at the unit's midnight", async () => {
    const { receiveMessage, answer } = await createChat({ dailyModelCallLimit: 1 });
    for (const time of ['2027-03-10T15:00:00Z', '2027-03-11T02:59:00Z', '2027-03-11T03:00:00Z']) {
      server.adapters.clock.setTime(time);
      await receiveMessage(`${FAQ_QUESTION} ${time}`);
    }
    expect(answer.mock.calls.map(([, , message]) => message.slice(-9))).toEqual(['15:00:00Z', '03:00:00Z']);
  });

  test('holds for concurrent calls', async () => {
    const { admin, answer } = await createChat({ dailyModelCallLimit: 2 });
    await Promise.all(
      [1, 2, 3, 4].map(() => readBody(admin.post('/assistant/preview', { question: FAQ_QUESTION }))),
    );
    expect(answer).toHaveBeenCalledTimes(2);
  });

  test.each([
    [0, 0],
    [null, 2],
  ])('of %s allows %i of two calls', async (dailyModelCallLimit, expectedCallCount) => {
    const { receiveMessage, answer } = await createChat({ dailyModelCallLimit });
    await receiveMessage(FAQ_QUESTION);
    await receiveMessage(FAQ_QUESTION);
    expect(answer).toHaveBeenCalledTimes(expectedCallCount);
  });
});
