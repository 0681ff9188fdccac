import { expect, test } from 'vitest';
import { saveTestMarks } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createScoredAssessment } from '../factories/grades.js';
import { cancelTestLesson, createNotifiedClass } from '../factories/notifications.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const getHome = (user) => readBody(user.get('/portal/home'));

test("each figure belongs to one of a child's classes", async () => {
  const { admin, guardian, classId, bruno } = await createNotifiedClass(server);
  const spanish = await createTestClass(admin, { name: 'Spanish A1' });
  await createTestEnrolment(admin, { classId: spanish.id, studentId: bruno.id, startDate: '2027-02-01' });
  await createScoredAssessment(admin, classId, { [bruno.id]: 8.6 });
  await saveTestMarks(admin, (await getTestLesson(admin, spanish.id, '2027-03-08')).id, {
    [bruno.id]: 'present',
  });
  const { classes } = await getHome(guardian);
  expect(classes.filter(({ studentId }) => studentId === bruno.id)).toMatchObject([
    { className: 'English B1', grade: 8.6, attendancePct: null },
    { className: 'Spanish A1', grade: null, attendancePct: 100 },
  ]);
});

test('the next lesson names each sibling who attends it', async () => {
  const { guardian, bruno, clara } = await createNotifiedClass(server);
  const { nextLesson } = await getHome(guardian);
  expect([nextLesson.date, nextLesson.studentIds.toSorted()]).toEqual([
    '2027-03-10',
    [bruno.id, clara.id].toSorted(),
  ]);
});

test.each([
  ['2027-03-10T15:00:00Z', ['lesson_cancelled']],
  ['2027-03-16T15:00:00Z', []],
])('at %s, the read cancellation of 15 March gives the changes %j', async (time, expectedKinds) => {
  const { admin, guardian, lesson } = await createNotifiedClass(server);
  await cancelTestLesson(admin, lesson.id);
  await readBody(guardian.post('/notifications/read', {}));
  server.adapters.clock.setTime(time);
  expect((await getHome(guardian)).changes.map(({ kind }) => kind)).toEqual(expectedKinds);
});
