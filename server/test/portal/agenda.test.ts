import { expect, test } from 'vitest';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createMakeUpSchool, reportTestAbsence } from '../factories/makeUps.js';
import { createTestFamily, createTestStudent } from '../factories/people.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createEnrolledFamily(classOverrides = {}) {
  const family = await createTestFamily(server);
  const { id: classId } = await createTestClass(family.admin, classOverrides);
  await createTestEnrolment(family.admin, { classId, studentId: family.student.id, startDate: '2027-03-01' });
  const getPage = (query = {}) =>
    readBody(family.mother.get('/portal/lessons').query({ limit: 200, ...query }));
  return { ...family, classId, getPage, listLessons: async (query = {}) => (await getPage(query)).items };
}

test('a lesson that a holiday cancelled names it', async () => {
  const { admin, listLessons } = await createEnrolledFamily();
  await readBody(admin.post('/holidays', { name: 'Easter', startDate: '2027-03-29' }));
  expect((await listLessons()).filter(({ holidayName }) => holidayName)).toMatchObject([
    { date: '2027-03-29', status: 'cancelled', holidayName: 'Easter' },
  ]);
});

test('lists a holiday in progress and omits one that has ended', async () => {
  const { admin, mother } = await createEnrolledFamily();
  await readBody(admin.post('/holidays', { name: 'Carnival', startDate: '2027-02-09' }));
  await readBody(admin.post('/holidays', { name: 'Break', startDate: '2027-03-09', endDate: '2027-03-11' }));
  expect((await readBody(mother.get('/portal/holidays'))).items).toMatchObject([{ name: 'Break' }]);
});

test('marks a replacement', async () => {
  const { admin, classId, listLessons } = await createEnrolledFamily();
  const { id } = await getTestLesson(admin, classId, '2027-03-15');
  await readBody(admin.post(`/lessons/${id}/cancel`, { addReplacement: true }));
  expect((await listLessons()).filter(({ isReplacement }) => isReplacement)).toMatchObject([
    { date: '2027-07-05' },
  ]);
});

test("pages past lessons backwards to the enrolment's start", async () => {
  const { getPage } = await createEnrolledFamily();
  const firstPage = await getPage({ period: 'past', limit: 2 });
  const secondPage = await getPage({ period: 'past', cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...secondPage.items].map(({ date }) => date)).toEqual([
    '2027-03-08',
    '2027-03-03',
    '2027-03-01',
  ]);
});

test('marks a booked make-up', async () => {
  const { guardian, hostLessonId, bookMakeUp } = await createMakeUpSchool(server);
  await readBody(bookMakeUp(guardian));
  const { items } = await readBody(guardian.get('/portal/lessons'));
  expect(items.filter(({ isMakeUp }) => isMakeUp)).toMatchObject([{ id: hostLessonId }]);
});

test('filters by one child', async () => {
  const { admin, motherId, listLessons } = await createEnrolledFamily();
  const { id: studentId } = await createTestStudent(admin);
  await readBody(admin.post(`/people/${studentId}/guardians`, { guardianId: motherId }));
  const { classId } = await createTestEnrolment(admin, { studentId });
  expect(new Set((await listLessons({ studentId })).map((lesson) => lesson.classId))).toEqual(
    new Set([classId]),
  );
});

test("a classmate's id matches no lesson", async () => {
  const { admin, classId, listLessons } = await createEnrolledFamily();
  const { studentId } = await createTestEnrolment(admin, { classId });
  expect(await listLessons({ studentId })).toEqual([]);
});

test.each([
  ['upcoming', 'https://meet.example/abc'],
  ['past', null],
])("an online class's %s lesson has the link %s", async (period, meetingUrl) => {
  const { listLessons } = await createEnrolledFamily({ meetingUrl: 'https://meet.example/abc' });
  expect((await listLessons({ period })).at(-1).meetingUrl).toBe(meetingUrl);
});

test("a lesson's new room notifies the family", async () => {
  const { admin, mother, classId } = await createEnrolledFamily();
  const { id } = await getTestLesson(admin, classId, '2027-03-15');
  await readBody(admin.patch(`/lessons/${id}`, { room: 'Blue' }));
  expect((await readBody(mother.get('/notifications'))).items).toMatchObject([
    { kind: 'room_changed', text: expect.stringContaining('Blue') },
  ]);
});

test("a lesson has the family's reported absences, and no classmate's", async () => {
  const { admin, guardian, studentId, classId, missedLessonId } = await createMakeUpSchool(server);
  const classmate = await createTestEnrolment(admin, { classId });
  await readBody(reportTestAbsence(admin, classmate.studentId, missedLessonId));
  const { items } = await readBody(guardian.get('/portal/lessons').query({ lessonId: missedLessonId }));
  expect(items[0].absentStudentIds).toEqual([studentId]);
});
