import { describe, expect, test, vi } from 'vitest';
import { MAX_AUTO_REPLIES_PER_DAY } from '../../src/workflows/selfService/service.js';
import { toOptionId } from '../../src/workflows/selfService/requests.js';
import { createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createReportedAbsence } from '../factories/makeUps.js';
import { addTestGuardian, createTestStudent } from '../factories/people.js';
import { createWhatsAppSchool, SENDER_PHONE, whatsAppEnvironment } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';
import { createSenderFamily } from './selfServiceFixture.js';

const server = await startTestServer({ environment: whatsAppEnvironment });
const MONDAY_TITLE = 'Mon 15 Mar, 18:00';

describe('routing', () => {
  test('a row of the menu gives its answer', async () => {
    const { receiveMessage, selectRow, listSentTexts } = await createSenderFamily(server);
    await receiveMessage('Menu');
    await selectRow('Last receipt');
    expect(listSentTexts().at(-1)).toBe('You have no receipts yet.');
  });

  test('an answered request does not wait for staff', async () => {
    const { receiveMessage, countUnansweredMessages } = await createSenderFamily(server);
    await receiveMessage('lessons');
    expect(await countUnansweredMessages()).toBe(0);
  });

  test('a sentence that contains a keyword waits for staff', async () => {
    const { receiveMessage, listSentTexts, countUnansweredMessages } = await createSenderFamily(server);
    await receiveMessage('I think my balance is wrong');
    expect([listSentTexts(), await countUnansweredMessages()]).toEqual([[], 1]);
  });

  test.each(['balance', 'How is Bruno doing?'])('"%s" never reaches the language model', async (text) => {
    const { receiveMessage } = await createSenderFamily(server);
    const answer = vi.spyOn(server.adapters.languageModel, 'answer');
    await receiveMessage(text);
    expect(answer).not.toHaveBeenCalled();
  });

  test('a request that arrives after its reply window waits for staff', async () => {
    const { receiveMessage, countUnansweredMessages } = await createSenderFamily(server);
    await receiveMessage('lessons', {}, new Date('2027-03-08T15:00:00Z'));
    expect(await countUnansweredMessages()).toBe(1);
  });

  test('replies stop at MAX_AUTO_REPLIES_PER_DAY', async () => {
    const { unit, student, receiveMessage, listSentTexts } = await createSenderFamily(server);
    await receiveMessage('menu');
    await server.pool.query(
      `INSERT INTO conversation_messages (unit_id, conversation_id, channel, sender, text, at)
       SELECT $1, $2, 'whatsapp', 'automatic', '', $3 FROM generate_series(2, $4)`,
      [unit.id, student.guardianId, server.adapters.clock.getTime(), MAX_AUTO_REPLIES_PER_DAY],
    );
    await receiveMessage('menu');
    expect(listSentTexts()).toHaveLength(1);
  });
});

describe('next lessons', () => {
  test("start with today's, and flag a cancelled one", async () => {
    const { admin, classId, receiveMessage, listSentTexts } = await createSenderFamily(server);
    const lesson = await getTestLesson(admin, classId, '2027-03-15');
    await server.database
      .updateTable('lessons')
      .set({ status: 'cancelled' })
      .where('id', '=', lesson.id)
      .execute();
    await receiveMessage('lessons');
    expect(listSentTexts()[0].split('\n').slice(1, 3)).toEqual([
      '• Wed 10 Mar, 18:00 · Bruno Carvalho · English B1',
      '• Mon 15 Mar, 18:00 · Bruno Carvalho · English B1 · cancelled',
    ]);
  });

  test('omit a lesson that has ended', async () => {
    const { receiveMessage, listSentTexts } = await createSenderFamily(server);
    server.adapters.clock.setTime('2027-03-10T22:30:00Z');
    await receiveMessage('lessons');
    expect(listSentTexts()[0].split('\n')[1]).toContain(MONDAY_TITLE);
  });

  test('are told to a number that a guardian who does not pay shares', async () => {
    const { admin, student, receiveMessage, listSentTexts } = await createSenderFamily(server);
    await addTestGuardian(admin, student.id, { phone: SENDER_PHONE });
    await receiveMessage('lessons');
    expect(listSentTexts()[0]).toContain(MONDAY_TITLE);
  });
});

describe('reported absence', () => {
  async function createAbsenceChat() {
    const family = await createSenderFamily(server);
    const lesson = await getTestLesson(family.admin, family.classId, '2027-03-15');
    await family.receiveMessage('absence');
    async function listReportedAbsences() {
      const { students } = await readBody(family.admin.get(`/lessons/${lesson.id}/attendance`));
      return students.map(({ reportedAbsence }) => reportedAbsence);
    }
    return { ...family, lesson, listReportedAbsences };
  }

  test('shows on the roster', async () => {
    const { selectRow, listReportedAbsences } = await createAbsenceChat();
    await selectRow(MONDAY_TITLE);
    expect(await listReportedAbsences()).toEqual([{ reason: null, reportedAt: '2027-03-10T15:00:00.000Z' }]);
  });

  test('takes the selected reason', async () => {
    const { selectRow, listReportedAbsences } = await createAbsenceChat();
    await selectRow(MONDAY_TITLE);
    await selectRow('Sick');
    expect(await listReportedAbsences()).toMatchObject([{ reason: 'sick' }]);
  });

  test('can be withdrawn', async () => {
    const { selectRow, listReportedAbsences } = await createAbsenceChat();
    await selectRow(MONDAY_TITLE);
    await selectRow('Coming after all');
    expect(await listReportedAbsences()).toEqual([null]);
  });

  test('lapses when the lesson moves to another date', async () => {
    const { admin, lesson, selectRow, listReportedAbsences } = await createAbsenceChat();
    await selectRow(MONDAY_TITLE);
    await readBody(admin.patch(`/lessons/${lesson.id}`, { date: '2027-03-16' }));
    expect(await listReportedAbsences()).toEqual([null]);
  });

  test('goes to staff when the selected lesson has ended', async () => {
    const { selectRow, countUnansweredMessages } = await createAbsenceChat();
    server.adapters.clock.setTime('2027-03-16T15:00:00Z');
    await selectRow(MONDAY_TITLE);
    expect(await countUnansweredMessages()).toBe(1);
  });

  test("is refused for another family's student", async () => {
    const { admin, classId, lesson, receiveSelection, listReportedAbsences } = await createAbsenceChat();
    const { studentId } = await createTestEnrolment(admin, { classId });
    const id = toOptionId({ type: 'report_absence', language: 'en', lessonId: lesson.id, studentId });
    await receiveSelection({ id, title: MONDAY_TITLE });
    expect(await listReportedAbsences()).toEqual([null, null]);
  });
});

test('the next lessons include a booked make-up', async () => {
  const { admin, receiveMessage } = await createWhatsAppSchool(server);
  const { id: studentId } = await createTestStudent(admin, {
    guardian: { fullName: 'Paula Carvalho', phone: SENDER_PHONE },
  });
  const { missedLessonId, hostLessonId } = await createReportedAbsence(admin, studentId);
  await readBody(admin.post(`/lessons/${hostLessonId}/guests`, { studentId, missedLessonId }));
  await receiveMessage('lessons');
  expect(server.adapters.whatsAppSender.acceptedMessages.at(-1).content.body).toContain('Tue 16 Mar');
});
