import { describe, expect, test } from 'vitest';
import { DEFAULT_TEST_TIME } from '../support/FakeClock.js';
import { createUnitContext } from '../../src/access/unitContext.js';
import { runInTransaction } from '../../src/context.js';
import { processUnitTrials } from '../../src/workflows/trials/scheduleService.js';
import { getTestLesson } from '../factories/classes.js';
import { createTestGuest, getUpcomingTestLesson } from '../factories/trials.js';
import { createWhatsAppSchool } from '../factories/whatsApp.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** A trial on Monday 15 March, 18:00 to 19:30. */
async function createTrialFixture() {
  const { unit, admin } = await createWhatsAppSchool(server);
  const lesson = await getUpcomingTestLesson(admin);
  const guest = await createTestGuest(admin, lesson.id, { name: 'Yuki', phone: '(11) 98888-7777' });

  async function runJobAt(localTime: string) {
    server.adapters.clock.setTime(`${localTime}:00-03:00`);
    await runInTransaction(await createUnitContext(server.createContext(), unit.id), processUnitTrials);
    server.adapters.clock.setTime(DEFAULT_TEST_TIME);
  }

  async function listNotices() {
    const { rows } = await server.pool.query(
      `SELECT kind, parameters->>'date' AS date FROM notifications WHERE lead_id = $1 ORDER BY created_at`,
      [guest.leadId],
    );
    return rows.map(({ kind, date }) => `${kind} ${date}`);
  }

  async function listOpenTaskTitles() {
    const { items } = await readBody(admin.get(`/tasks?leadId=${guest.leadId}&done=false`));
    return items.map(({ title }) => title);
  }

  return { admin, lesson, guest, runJobAt, listNotices, listOpenTaskTitles };
}

describe('the reminder', () => {
  test('is sent once on the day before', async () => {
    const { runJobAt, listNotices } = await createTrialFixture();
    await runJobAt('2027-03-14T09:00');
    await runJobAt('2027-03-14T09:05');
    expect(await listNotices()).toEqual(['trial_reminder 2027-03-15']);
  });

  test("reaches the lead's phone by WhatsApp", async () => {
    const { runJobAt } = await createTrialFixture();
    await runJobAt('2027-03-14T09:00');
    server.adapters.clock.setTime('2027-03-14T09:01:00-03:00');
    await server.runJobs();
    expect(JSON.stringify(server.adapters.whatsAppSender.acceptedMessages)).toMatch(
      /5511988887777.*Yuki.*18:00/,
    );
  });

  test.each(['2027-03-13T12:00', '2027-03-14T08:55'])('is not sent at %s', async (localTime) => {
    const { runJobAt, listNotices } = await createTrialFixture();
    await runJobAt(localTime);
    expect(await listNotices()).toEqual([]);
  });

  test('is not sent to a lost lead', async () => {
    const { admin, guest, runJobAt, listNotices } = await createTrialFixture();
    await readBody(admin.patch(`/leads/${guest.leadId}`, { stage: 'lost' }));
    await runJobAt('2027-03-14T09:00');
    expect(await listNotices()).toEqual([]);
  });

  test('is sent again for the new day of a moved trial', async () => {
    const { admin, lesson, guest, runJobAt, listNotices } = await createTrialFixture();
    await runJobAt('2027-03-14T09:00');
    const nextLesson = await getTestLesson(admin, lesson.classId, '2027-03-17');
    await readBody(admin.patch(`/guests/${guest.id}`, { lessonId: nextLesson.id }));
    await runJobAt('2027-03-16T09:00');
    expect(await listNotices()).toContain('trial_reminder 2027-03-17');
  });
});

test('an unmarked trial gets a follow-up task when its lesson has ended', async () => {
  const { runJobAt, listOpenTaskTitles } = await createTrialFixture();
  await runJobAt('2027-03-15T19:30');
  expect(await listOpenTaskTitles()).toEqual(['Follow up Yuki’s trial lesson']);
});

describe('a cancelled lesson', () => {
  async function createCancelledFixture() {
    const fixture = await createTrialFixture();
    await readBody(fixture.admin.post(`/lessons/${fixture.lesson.id}/cancel`, {}));
    await fixture.runJobAt('2027-03-10T12:05');
    return fixture;
  }

  test('tells the lead once, and sends no reminder', async () => {
    const { runJobAt, listNotices } = await createCancelledFixture();
    await runJobAt('2027-03-14T09:00');
    expect(await listNotices()).toEqual(['trial_cancelled 2027-03-15']);
  });

  test('raises a task to rebook, and no follow-up', async () => {
    const { runJobAt, listOpenTaskTitles } = await createCancelledFixture();
    await runJobAt('2027-03-16T09:00');
    expect(await listOpenTaskTitles()).toEqual(['Rebook Yuki’s trial lesson']);
  });

  test('has its task completed by moving the trial', async () => {
    const { admin, lesson, guest, listOpenTaskTitles } = await createCancelledFixture();
    const nextLesson = await getTestLesson(admin, lesson.classId, '2027-03-17');
    await readBody(admin.patch(`/guests/${guest.id}`, { lessonId: nextLesson.id }));
    expect(await listOpenTaskTitles()).toEqual([]);
  });

  test('asks staff to confirm the trial once it is restored', async () => {
    const { admin, lesson, runJobAt, listOpenTaskTitles } = await createCancelledFixture();
    await readBody(admin.post(`/lessons/${lesson.id}/restore`));
    await runJobAt('2027-03-10T12:10');
    expect(await listOpenTaskTitles()).toEqual(['Confirm Yuki’s trial lesson']);
  });
});

test('a moved lesson tells the lead, and is reminded before its new day', async () => {
  const { admin, lesson, runJobAt, listNotices } = await createTrialFixture();
  await readBody(admin.patch(`/lessons/${lesson.id}`, { date: '2027-03-16' }));
  await runJobAt('2027-03-10T12:05');
  await runJobAt('2027-03-15T09:00');
  expect(await listNotices()).toEqual(['trial_moved 2027-03-16', 'trial_reminder 2027-03-16']);
});

test('a deleted class raises a task to rebook', async () => {
  const { admin, lesson, runJobAt, listOpenTaskTitles } = await createTrialFixture();
  await readBody(admin.delete(`/classes/${lesson.classId}`));
  await runJobAt('2027-03-10T12:05');
  expect(await listOpenTaskTitles()).toEqual(['Rebook Yuki’s trial lesson']);
});
