import { describe, expect, test } from 'vitest';
import { createUnitContext } from '../../src/access/unitContext.js';
import { reportAbsence } from '../../src/modules/absences/index.js';
import { saveTestMarks } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { recordTestReceipt } from '../factories/finance.js';
import { createScoredAssessment, createTestAssessment, saveTestScores } from '../factories/grades.js';
import { createPackageFixture } from '../factories/hourPackages.js';
import {
  cancelTestLesson,
  createNotifiedClass,
  listNotificationKinds,
  listTestNotifications,
} from '../factories/notifications.js';
import {
  addTestGuardian,
  createTestStudent,
  createTestTeacher,
  mergeTestPeople,
} from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

describe('lessons', () => {
  test('a cancellation gives the guardian of two siblings one notification, which opens the lesson', async () => {
    const { admin, guardian, lesson } = await createNotifiedClass(server);
    await cancelTestLesson(admin, lesson.id);
    expect(await listTestNotifications(guardian)).toMatchObject([
      {
        title: 'Lesson cancelled',
        text: 'The English B1 lesson on Monday 15 March at 18:00 is cancelled.',
        students: [{ fullName: 'Bruno Carvalho' }, { fullName: 'Clara Carvalho' }],
        recordType: 'lesson',
        recordId: lesson.id,
        isRead: false,
      },
    ]);
  });

  test("a cancellation notifies the lesson's teacher", async () => {
    const { admin, teacher, lesson } = await createNotifiedClass(server);
    await cancelTestLesson(admin, lesson.id);
    expect(await listNotificationKinds(teacher)).toEqual(['lesson_cancelled']);
  });

  test('a cancellation and its replacement are one notification', async () => {
    const { admin, guardian, lesson } = await createNotifiedClass(server);
    await cancelTestLesson(admin, lesson.id, { addReplacement: true });
    expect(await listTestNotifications(guardian)).toMatchObject([
      { text: expect.stringContaining('The make-up is on Monday 5 July at 18:00.') },
    ]);
  });

  test('cancelling a past lesson notifies nobody', async () => {
    const { admin, guardian, classId } = await createNotifiedClass(server);
    await cancelTestLesson(admin, (await getTestLesson(admin, classId, '2027-03-08')).id);
    expect(await listTestNotifications(guardian)).toEqual([]);
  });

  test('restoring a lesson withdraws a cancellation that was not seen', async () => {
    const { admin, guardian, lesson } = await createNotifiedClass(server);
    await cancelTestLesson(admin, lesson.id);
    await readBody(admin.post(`/lessons/${lesson.id}/restore`));
    expect(await listTestNotifications(guardian)).toEqual([]);
  });

  test('restoring a lesson corrects a cancellation that was read', async () => {
    const { admin, guardian, lesson } = await createNotifiedClass(server);
    await cancelTestLesson(admin, lesson.id);
    await readBody(guardian.post('/notifications/read', {}));
    await readBody(admin.post(`/lessons/${lesson.id}/restore`));
    expect(await listNotificationKinds(guardian)).toEqual(['lesson_restored']);
  });

  test('a second move replaces the notification of the first', async () => {
    const { admin, guardian, lesson } = await createNotifiedClass(server);
    await readBody(admin.patch(`/lessons/${lesson.id}`, { start: '17:00' }));
    await readBody(admin.patch(`/lessons/${lesson.id}`, { date: '2027-03-16' }));
    expect(await listTestNotifications(guardian)).toMatchObject([
      {
        text: 'The English B1 lesson of Monday 15 March has a new time: Tuesday 16 March, from 17:00 to 18:30.',
      },
    ]);
  });

  test('a second move names the date that each recipient knew', async () => {
    const { admin, guardian, teacher, lesson } = await createNotifiedClass(server);
    await readBody(admin.patch(`/lessons/${lesson.id}`, { date: '2027-03-16' }));
    await readBody(teacher.post('/notifications/read', {}));
    await readBody(admin.patch(`/lessons/${lesson.id}`, { date: '2027-03-18' }));
    expect(await listTestNotifications(guardian)).toMatchObject([
      { text: expect.stringContaining('of Monday 15 March has a new time: Thursday 18 March') },
    ]);
    expect(await listTestNotifications(teacher)).toMatchObject([
      { text: expect.stringContaining('of Tuesday 16 March has a new time: Thursday 18 March') },
    ]);
  });

  test.each([
    ['en', 'The private lesson on '],
    ['pt-BR', 'A aula particular de quinta-feira'],
    ['es', 'La clase particular del jueves'],
  ])('in %s, a private lesson is not named after its student', async (language, expectedText) => {
    const { admin, student, bookLesson } = await createPackageFixture(server);
    await readBody(student.patch('/auth/me', { language }));
    await cancelTestLesson(admin, (await bookLesson()).id);
    expect(await listTestNotifications(student)).toMatchObject([
      { text: expect.stringContaining(expectedText) },
    ]);
  });

  test('a substitute is told of the lesson, and the family of the substitute', async () => {
    const { unit, admin, guardian, lesson } = await createNotifiedClass(server);
    const { id: teacherId } = await createTestTeacher(admin, { fullName: 'Tom Baker' });
    const substitute = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
    await readBody(admin.patch(`/lessons/${lesson.id}`, { teacherId }));
    expect(await listNotificationKinds(substitute)).toEqual(['lesson_assigned']);
    expect(await listTestNotifications(guardian)).toMatchObject([
      { text: expect.stringContaining('Tom Baker will teach') },
    ]);
  });

  test("a holiday's ten lessons give one notification", async () => {
    const { admin, guardian } = await createNotifiedClass(server);
    const holiday = await readBody(
      admin.post('/holidays', { name: 'Autumn break', startDate: '2027-04-05', endDate: '2027-05-07' }),
    );
    expect(holiday.cancelledLessonCount).toBe(10);
    expect(await listTestNotifications(guardian)).toMatchObject([{ title: 'No lessons: Autumn break' }]);
  });

  test('deleting a holiday corrects its notification once that was read', async () => {
    const { admin, guardian } = await createNotifiedClass(server);
    const holiday = await readBody(admin.post('/holidays', { name: 'Fair', startDate: '2027-04-05' }));
    await readBody(guardian.post('/notifications/read', {}));
    await readBody(admin.delete(`/holidays/${holiday.id}`));
    expect(await listNotificationKinds(guardian)).toEqual(['holiday_removed']);
  });

  test.each([
    [{ slots: [{ weekday: 2, start: '17:00', minutes: 90 }] }, ['schedule_changed']],
    [{ capacity: 10 }, []],
  ])('editing a class with %j gives %j', async (changes, expectedKinds) => {
    const { admin, guardian, classId } = await createNotifiedClass(server);
    await readBody(admin.patch(`/classes/${classId}`, changes));
    expect(await listNotificationKinds(guardian)).toEqual(expectedKinds);
  });
});

describe('absences', () => {
  const LESSON_TIME = '2027-03-15T21:10:00Z';

  async function createStartedLesson() {
    const school = await createNotifiedClass(server);
    server.adapters.clock.setTime(LESSON_TIME);
    const markBruno = (mark, time = LESSON_TIME) =>
      saveTestMarks(school.teacher, school.lesson.id, { [school.bruno.id]: mark }, time);
    return { ...school, markBruno };
  }

  test('the job is due 15 minutes after the save', async () => {
    const { lesson, markBruno } = await createStartedLesson();
    await markBruno('absent');
    const { rows } = await server.pool.query(
      `select run_at from graphile_worker._private_jobs where payload ->> 'lessonId' = $1`,
      [lesson.id],
    );
    expect(rows.map((row) => new Date(row.run_at))).toEqual([new Date('2027-03-15T21:25:00Z')]);
  });

  test('two absent siblings give one notification', async () => {
    const { teacher, guardian, lesson, clara, markBruno } = await createStartedLesson();
    await markBruno('absent');
    await saveTestMarks(teacher, lesson.id, { [clara.id]: 'absent' }, LESSON_TIME);
    await server.runJobs();
    expect(await listTestNotifications(guardian)).toMatchObject([{ title: 'Absence: Bruno and Clara' }]);
  });

  test('a mark that is corrected during the delay sends nothing', async () => {
    const { guardian, markBruno } = await createStartedLesson();
    await markBruno('absent');
    server.adapters.clock.setTime('2027-03-15T21:12:00Z');
    await markBruno('late', '2027-03-15T21:12:00Z');
    await server.runJobs();
    expect(server.adapters.mailSender.getMessagesTo(guardian.user.email)).toEqual([]);
  });

  test('a mark that is corrected later leaves the list', async () => {
    const { guardian, markBruno } = await createStartedLesson();
    await markBruno('absent');
    await server.runJobs();
    server.adapters.clock.setTime('2027-03-15T22:00:00Z');
    await markBruno('late', '2027-03-15T22:00:00Z');
    expect(await listTestNotifications(guardian)).toEqual([]);
  });

  test('a mark that syncs two days later sends nothing', async () => {
    const { guardian, markBruno } = await createStartedLesson();
    server.adapters.clock.setTime('2027-03-17T15:00:00Z');
    await markBruno('absent');
    await server.runJobs();
    expect(await listTestNotifications(guardian)).toEqual([]);
  });

  test('an absence that the family reported sends nothing', async () => {
    const { unit, teacher, guardian, lesson, bruno } = await createNotifiedClass(server);
    const context = await createUnitContext(server.createContext(), unit.id);
    await reportAbsence(context, { lessonId: lesson.id, studentId: bruno.id }, 'sick');
    server.adapters.clock.setTime(LESSON_TIME);
    await saveTestMarks(teacher, lesson.id, { [bruno.id]: 'absent' }, LESSON_TIME);
    await server.runJobs();
    expect(await listTestNotifications(guardian)).toEqual([]);
  });
});

describe('grades and receipts', () => {
  test('a corrected score updates its one notification', async () => {
    const { teacher, guardian, classId, clara } = await createNotifiedClass(server);
    const assessment = await createTestAssessment(teacher, classId);
    await saveTestScores(teacher, assessment.id, { [clara.id]: 5.9 });
    await saveTestScores(teacher, assessment.id, { [clara.id]: 9.5 });
    expect(await listTestNotifications(guardian)).toMatchObject([
      { title: 'Clara scored 9.5', text: 'Speaking test · English B1' },
    ]);
  });

  test("a classmate's guardian is not told of the score", async () => {
    const { admin, teacher, guardian, classId } = await createNotifiedClass(server);
    const { studentId } = await createTestEnrolment(admin, { classId, startDate: '2027-02-01' });
    await createScoredAssessment(teacher, classId, { [studentId]: 7 });
    expect(await listTestNotifications(guardian)).toEqual([]);
  });

  test('a receipt reaches its payer and no other guardian', async () => {
    const { unit, admin, guardian, bruno } = await createNotifiedClass(server);
    const father = await loginAsRole(server, unit.id, 'guardian', {
      guardianId: (await addTestGuardian(admin, bruno.id)).id,
    });
    const receipt = await recordTestReceipt(admin, bruno.guardianId, '120.00');
    expect(await listTestNotifications(guardian)).toMatchObject([
      { text: expect.stringMatching(/R\$120\.00/), recordId: receipt.id },
    ]);
    expect(await listTestNotifications(father)).toEqual([]);
  });

  test('voiding a receipt withdraws its notification', async () => {
    const { admin, guardian, bruno } = await createNotifiedClass(server);
    const receipt = await recordTestReceipt(admin, bruno.guardianId, '120.00');
    await readBody(admin.post(`/receipts/${receipt.id}/void`, { reason: 'Wrong payer' }));
    expect(await listTestNotifications(guardian)).toEqual([]);
  });
});

describe('recipients', () => {
  test('a guardian who is unlinked loses the notifications about the student', async () => {
    const { unit, admin, bruno, clara, teacher, classId } = await createNotifiedClass(server);
    const { id: guardianId } = await addTestGuardian(admin, bruno.id);
    await readBody(admin.post(`/people/${clara.id}/guardians`, { id: guardianId, fullName: 'Rui Carvalho' }));
    const father = await loginAsRole(server, unit.id, 'guardian', { guardianId });
    await createScoredAssessment(teacher, classId, { [bruno.id]: 7 });
    await readBody(admin.delete(`/people/${bruno.id}/guardians/${guardianId}`));
    expect(await listTestNotifications(father)).toEqual([]);
  });

  test('merging two students who both have the notification keeps one', async () => {
    const { unit, admin, classId, lesson } = await createNotifiedClass(server);
    const [kept, duplicate] = [await createTestStudent(admin), await createTestStudent(admin)];
    for (const { id } of [kept, duplicate]) await createTestEnrolment(admin, { classId, studentId: id });
    const student = await loginAsRole(server, unit.id, 'student', { personId: kept.id });
    await cancelTestLesson(admin, lesson.id);
    await mergeTestPeople(admin, kept.id, duplicate.id);
    expect(await listNotificationKinds(student)).toEqual(['lesson_cancelled']);
  });

  test('reading one notification lowers the unread count by one', async () => {
    const { admin, guardian, bruno, lesson } = await createNotifiedClass(server);
    await cancelTestLesson(admin, lesson.id);
    await recordTestReceipt(admin, bruno.guardianId, '120.00');
    await readBody(guardian.post('/notifications/read', { recordId: lesson.id }));
    expect(await readBody(guardian.get('/notifications/unread-count'))).toEqual({ unreadCount: 1 });
  });
});

describe('a transfer', () => {
  async function transferBruno() {
    const { admin, guardian, bruno } = await createNotifiedClass(server);
    const [{ id }] = (await readBody(admin.get('/enrolments').query({ studentId: bruno.id }))).items;
    const { id: classId } = await createTestClass(admin, { name: 'English B2' });
    await readBody(admin.post(`/enrolments/${id}/transfer`, { classId, startDate: '2027-03-15' }));
    return { admin, guardian, enrolmentId: id };
  }

  test('tells the family both classes and the date', async () => {
    const { guardian } = await transferBruno();
    expect(await listTestNotifications(guardian)).toMatchObject([
      { text: 'The move from English B1 to English B2 takes effect on Monday 15 March.' },
    ]);
  });

  test('that is undone leaves no notification', async () => {
    const { admin, guardian, enrolmentId } = await transferBruno();
    await readBody(admin.post(`/enrolments/${enrolmentId}/undo-change`));
    expect(await listNotificationKinds(guardian)).toEqual([]);
  });
});
