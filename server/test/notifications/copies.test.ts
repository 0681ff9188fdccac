import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { createUnitContext } from '../../src/access/unitContext.js';
import { dispatchCopies, sendMailCopy } from '../../src/modules/notifications/copyService.js';
import { createNotifications, listNotificationTemplates } from '../../src/modules/notifications/index.js';
import { hasEnoughFixedWords } from '../../src/values/messageTemplate.js';
import { createTestLead } from '../factories/leads.js';
import {
  cancelTestLesson,
  createNotifiedClass,
  createTestAnnouncement,
  GUARDIAN_PHONE,
  listTestNotifications,
} from '../factories/notifications.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const SUNDAY_22_00 = '2027-03-15T01:00:00Z';
const MONDAY_08_00 = '2027-03-15T11:00:00Z';
const TEMPLATE_MISSING_ERROR_CODE = 132001;
const RATE_LIMIT_ERROR_CODE = 130429;

async function createWhatsAppClass(guardianOverrides = {}) {
  const school = await createNotifiedClass(
    server,
    { whatsappPhoneNumberId: randomUUID() },
    guardianOverrides,
  );
  const countCopies = () => ({
    whatsApp: server.adapters.whatsAppSender.acceptedMessages.filter(
      ({ phoneNumberId, recipient }) =>
        recipient.phone === GUARDIAN_PHONE && phoneNumberId === school.unit.whatsappPhoneNumberId,
    ).length,
    email: server.adapters.mailSender.getMessagesTo(school.guardian.user.email).length,
  });
  async function cancelLessonAndRunJobs() {
    await cancelTestLesson(school.admin, school.lesson.id);
    await server.runJobs();
  }
  return { ...school, countCopies, cancelLessonAndRunJobs };
}

describe('channel', () => {
  test("a guardian who agreed gets one WhatsApp message, with the kind's template", async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    await cancelLessonAndRunJobs();
    await server.runJobs();
    expect(countCopies()).toEqual({ whatsApp: 1, email: 0 });
    expect(server.adapters.whatsAppSender.acceptedMessages[0].content).toEqual({
      type: 'template',
      name: 'notice_lesson_cancelled',
      languageCode: 'en',
      parameters: ['Paula', 'Pinheiros', 'English B1', 'Monday 15 March', '18:00'],
    });
  });

  test('a guardian who opted out of WhatsApp gets an email', async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass({ whatsappOptOut: true });
    await cancelLessonAndRunJobs();
    expect(countCopies()).toEqual({ whatsApp: 0, email: 1 });
  });

  test('a copy that WhatsApp refuses goes by email', async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    server.adapters.whatsAppSender.errorCode = TEMPLATE_MISSING_ERROR_CODE;
    await cancelLessonAndRunJobs();
    await server.runJobs();
    expect(countCopies()).toEqual({ whatsApp: 0, email: 1 });
  });

  test.each([
    ['email', { whatsApp: 0, email: 1 }],
    ['app', { whatsApp: 0, email: 0 }],
  ])("the unit's channel %s gives %j", async (channel, expectedCounts) => {
    const { admin, countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    await readBody(admin.patch('/notification-settings', { topic: 'schedule', channel }));
    await cancelLessonAndRunJobs();
    expect(countCopies()).toEqual(expectedCounts);
  });

  test('a recipient who turned the topic off gets it only in the app', async () => {
    const { guardian, countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    await readBody(guardian.patch('/notification-preferences', { topic: 'schedule', isEnabled: false }));
    await cancelLessonAndRunJobs();
    expect(countCopies()).toEqual({ whatsApp: 0, email: 0 });
    expect(await listTestNotifications(guardian)).toHaveLength(1);
  });

  test('a lead gets an urgent kind by WhatsApp', async () => {
    const { unit, admin, lesson } = await createWhatsAppClass();
    const lead = await createTestLead(admin, { phone: '+5511977770009' });
    await createNotifications(await createUnitContext(server.createContext(), unit.id), [
      {
        kind: 'lesson_cancelled',
        eventKey: randomUUID(),
        audience: { leadIds: [lead.id] },
        parameters: { className: 'English B1', date: lesson.date, start: lesson.start },
        record: { type: 'lesson', id: lesson.id },
      },
    ]);
    await server.runJobs();
    expect(server.adapters.whatsAppSender.acceptedMessages).toMatchObject([
      { recipient: { phone: lead.phone } },
    ]);
  });
});

test("a cancellation's email leaves before that of an earlier announcement", async () => {
  const { unit, admin, guardian, classId, cancelLessonAndRunJobs } = await createWhatsAppClass({
    whatsappOptOut: true,
  });
  await createTestAnnouncement(admin, { classId, title: 'Open day' });
  await dispatchCopies(server.createContext(), { unitId: unit.id });
  await cancelLessonAndRunJobs();
  expect(server.adapters.mailSender.getMessagesTo(guardian.user.email)).toMatchObject([
    { subject: expect.stringContaining('Lesson cancelled') },
    { subject: expect.stringContaining('Open day') },
  ]);
});

test("a cancellation's WhatsApp message leaves before that of an earlier announcement", async () => {
  const { unit, admin, classId, cancelLessonAndRunJobs } = await createWhatsAppClass();
  await readBody(admin.patch('/notification-settings', { topic: 'announcement', channel: 'whatsapp' }));
  await createTestAnnouncement(admin, { classId, title: 'Open day' });
  await dispatchCopies(server.createContext(), { unitId: unit.id });
  await cancelLessonAndRunJobs();
  const copies = server.adapters.whatsAppSender.acceptedMessages.filter(
    ({ recipient }) => recipient.phone === GUARDIAN_PHONE,
  );
  expect(copies.map(({ content }) => content.name)).toEqual([
    'notice_lesson_cancelled',
    'notice_announcement',
  ]);
});

describe('quiet hours', () => {
  test('a copy waits from 22:00 until 08:00', async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    server.adapters.clock.setTime(SUNDAY_22_00);
    await cancelLessonAndRunJobs();
    expect(countCopies().whatsApp).toBe(0);
    server.adapters.clock.setTime(MONDAY_08_00);
    await server.runJobs();
    expect(countCopies().whatsApp).toBe(1);
  });

  test('an email whose retry falls at 22:00 waits until 08:00', async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass({ whatsappOptOut: true });
    server.adapters.mailSender.isFailing = true;
    await cancelLessonAndRunJobs();
    server.adapters.mailSender.isFailing = false;
    server.adapters.clock.setTime(SUNDAY_22_00);
    await server.runJobs();
    expect(countCopies().email).toBe(0);
    server.adapters.clock.setTime(MONDAY_08_00);
    await server.runJobs();
    expect(countCopies().email).toBe(1);
  });

  test('a WhatsApp message whose retry falls at 22:00 waits until 08:00', async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    server.adapters.whatsAppSender.errorCode = RATE_LIMIT_ERROR_CODE;
    await cancelLessonAndRunJobs();
    server.adapters.whatsAppSender.errorCode = null;
    server.adapters.clock.setTime(SUNDAY_22_00);
    await server.runJobs();
    expect(countCopies().whatsApp).toBe(0);
    server.adapters.clock.setTime(MONDAY_08_00);
    await server.runJobs();
    expect(countCopies().whatsApp).toBe(1);
  });

  test('a copy about a lesson at 07:30 does not wait', async () => {
    const { admin, lesson, countCopies } = await createWhatsAppClass();
    server.adapters.clock.setTime(SUNDAY_22_00);
    await readBody(admin.patch(`/lessons/${lesson.id}`, { start: '07:30' }));
    await server.runJobs();
    expect(countCopies().whatsApp).toBe(1);
  });

  test('a cancellation that is undone during the night sends nothing', async () => {
    const { admin, lesson, countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    server.adapters.clock.setTime(SUNDAY_22_00);
    await cancelLessonAndRunJobs();
    await readBody(admin.post(`/lessons/${lesson.id}/restore`));
    server.adapters.clock.setTime(MONDAY_08_00);
    await server.runJobs();
    expect(countCopies()).toEqual({ whatsApp: 0, email: 0 });
  });
});

describe('delivery once', () => {
  test('two concurrent dispatches and a repeat queue one WhatsApp message', async () => {
    const { unit, admin, lesson, countCopies } = await createWhatsAppClass();
    await cancelTestLesson(admin, lesson.id);
    await Promise.all([1, 2].map(() => dispatchCopies(server.createContext(), { unitId: unit.id })));
    await server.runJobs();
    expect(countCopies().whatsApp).toBe(1);
  });

  /** Starts the mail job, and leaves it waiting for the mail server, as a killed instance does. */
  async function startStalledMailJob() {
    const school = await createWhatsAppClass({ whatsappOptOut: true });
    await cancelTestLesson(school.admin, school.lesson.id);
    await dispatchCopies(server.createContext(), { unitId: school.unit.id });
    const [{ id: notificationId }] = await listTestNotifications(school.guardian);
    const sendMail = vi
      .spyOn(server.adapters.mailSender, 'sendMail')
      .mockReturnValueOnce(new Promise(() => {}));
    void sendMailCopy(server.createContext(), { unitId: school.unit.id, notificationId });
    await vi.waitFor(() => expect(sendMail).toHaveBeenCalled(), 10_000);
    return { ...school, notificationId, stalledMail: sendMail.mock.calls[0][0] };
  }

  test('an email whose job was interrupted is sent by the retry, with the same Message-ID', async () => {
    const { guardian, stalledMail } = await startStalledMailJob();
    await server.runJobs();
    expect(stalledMail.messageId).toMatch(/^<.+@school\.example\.com>$/);
    expect(server.adapters.mailSender.getMessagesTo(guardian.user.email)).toEqual([stalledMail]);
  });

  test('an undo during the send of an email is followed by a correction', async () => {
    const { admin, guardian, lesson } = await startStalledMailJob();
    await readBody(admin.post(`/lessons/${lesson.id}/restore`));
    expect(await listTestNotifications(guardian)).toMatchObject([{ kind: 'lesson_restored' }]);
  });

  test('a repeated mail job sends no second email', async () => {
    const { unit, guardian, countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass({
      whatsappOptOut: true,
    });
    await cancelLessonAndRunJobs();
    const [{ id: notificationId }] = await listTestNotifications(guardian);
    await sendMailCopy(server.createContext(), { unitId: unit.id, notificationId });
    expect(countCopies().email).toBe(1);
  });

  test('"Send all again" leaves out a copy that went by email instead', async () => {
    const { admin, countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass();
    server.adapters.whatsAppSender.errorCode = TEMPLATE_MISSING_ERROR_CODE;
    await cancelLessonAndRunJobs();
    await server.runJobs();
    server.adapters.whatsAppSender.errorCode = null;
    await readBody(admin.post('/messages/resend'));
    await server.runJobs();
    expect(countCopies()).toEqual({ whatsApp: 0, email: 1 });
  });

  test('a cancellation that waits for a retry is not sent after its undo', async () => {
    const { admin, lesson, cancelLessonAndRunJobs } = await createWhatsAppClass();
    server.adapters.whatsAppSender.errorCode = RATE_LIMIT_ERROR_CODE;
    await cancelLessonAndRunJobs();
    server.adapters.whatsAppSender.errorCode = null;
    await readBody(admin.post(`/lessons/${lesson.id}/restore`));
    await server.runJobs();
    const copies = server.adapters.whatsAppSender.acceptedMessages.filter(
      ({ recipient }) => recipient.phone === GUARDIAN_PHONE,
    );
    expect(copies.map(({ content }) => content.name)).toEqual(['notice_lesson_restored']);
  });

  test('an email that the mail server refused is sent by the retry', async () => {
    const { countCopies, cancelLessonAndRunJobs } = await createWhatsAppClass({ whatsappOptOut: true });
    server.adapters.mailSender.isFailing = true;
    await cancelLessonAndRunJobs();
    server.adapters.mailSender.isFailing = false;
    await server.runJobs();
    expect(countCopies().email).toBe(1);
  });
});

test.each(['en', 'pt-BR', 'es'] as const)('each %s template has enough fixed words for Meta', (language) => {
  expect(listNotificationTemplates(language).filter(({ wording }) => !hasEnoughFixedWords(wording))).toEqual(
    [],
  );
});
