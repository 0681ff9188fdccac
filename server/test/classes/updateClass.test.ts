import { expect, test } from 'vitest';
import {
  createTestClass,
  createTestEnrolment,
  getTestLesson,
  listTestLessons,
  markTestLesson,
} from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function createSlots(weekday: number, start = '18:00') {
  return [{ weekday, start, minutes: 60 }];
}

/** Mondays at 18:00: 1 and 8 March are past, 15 and 22 March are future. */
async function createMondayClass() {
  const { admin } = await createTestSchool(server);
  const schedule = { startDate: '2027-03-01', endDate: '2027-03-26', slots: createSlots(1) };
  const { id: classId } = await createTestClass(admin, schedule);
  return {
    admin,
    classId,
    enrolment: await createTestEnrolment(admin, { classId, startDate: '2027-03-01' }),
    updateClass: (changes) => readBody(admin.patch(`/classes/${classId}`, changes)),
    async listLessonTimes() {
      const lessons = await listTestLessons(admin, classId);
      return lessons.map(({ date, start }) => `${date.slice(5)} ${start}`);
    },
  };
}

test('new slots regenerate only future lessons', async () => {
  const { updateClass, listLessonTimes } = await createMondayClass();
  await updateClass({ slots: createSlots(2, '09:00') });
  expect(await listLessonTimes()).toEqual(['03-01 18:00', '03-08 18:00', '03-16 09:00', '03-23 09:00']);
});

test('a future lesson with marks stays, and its day gets no second lesson', async () => {
  const { admin, enrolment, updateClass, listLessonTimes } = await createMondayClass();
  await markTestLesson(admin, enrolment, '2027-03-15');
  await updateClass({ slots: createSlots(1, '20:00') });
  expect(await listLessonTimes()).toEqual(['03-01 18:00', '03-08 18:00', '03-15 18:00', '03-22 20:00']);
});

test("a new time keeps a lesson's id and its cancellation", async () => {
  const { admin, classId, updateClass } = await createMondayClass();
  const { id } = await getTestLesson(admin, classId, '2027-03-15');
  await readBody(admin.post(`/lessons/${id}/cancel`, {}));
  await updateClass({ slots: createSlots(1, '20:00') });
  expect(await getTestLesson(admin, classId, '2027-03-15')).toMatchObject({
    id,
    start: '20:00',
    status: 'cancelled',
  });
});

test('a moved lesson stays where it was moved', async () => {
  const { admin, classId, updateClass, listLessonTimes } = await createMondayClass();
  const { id } = await getTestLesson(admin, classId, '2027-03-15');
  await readBody(admin.patch(`/lessons/${id}`, { date: '2027-03-17' }));
  await updateClass({ slots: createSlots(1, '20:00') });
  expect(await listLessonTimes()).toEqual(['03-01 18:00', '03-08 18:00', '03-17 18:00', '03-22 20:00']);
});

test('a new slot generates no lesson that overlaps a moved one', async () => {
  const { admin, classId, updateClass, listLessonTimes } = await createMondayClass();
  const { id } = await getTestLesson(admin, classId, '2027-03-15');
  await readBody(admin.patch(`/lessons/${id}`, { date: '2027-03-17' }));
  await updateClass({ slots: createSlots(3, '18:30') });
  expect(await listLessonTimes()).toEqual([
    '03-01 18:00',
    '03-08 18:00',
    '03-10 18:30',
    '03-17 18:00',
    '03-24 18:30',
  ]);
});

test('a later endDate adds lessons', async () => {
  const { updateClass, listLessonTimes } = await createMondayClass();
  await updateClass({ endDate: '2027-03-29' });
  expect((await listLessonTimes()).slice(3)).toEqual(['03-22 18:00', '03-29 18:00']);
});

test('an earlier endDate removes the lessons after it, except those with marks', async () => {
  const { admin, enrolment, updateClass, listLessonTimes } = await createMondayClass();
  await markTestLesson(admin, enrolment, '2027-03-22');
  await updateClass({ endDate: '2027-03-12' });
  expect(await listLessonTimes()).toEqual(['03-01 18:00', '03-08 18:00', '03-22 18:00']);
});

test('a new name leaves every lesson as it was', async () => {
  const { admin, classId, updateClass } = await createMondayClass();
  const lessons = await listTestLessons(admin, classId);
  await updateClass({ name: 'Evening B1' });
  const expectedLessons = lessons.map((lesson) => ({ ...lesson, className: 'Evening B1' }));
  expect(await listTestLessons(admin, classId)).toEqual(expectedLessons);
});

test('enrolments that start on the first day follow an earlier startDate', async () => {
  const { admin, classId, updateClass } = await createMondayClass();
  await createTestEnrolment(admin, { classId, startDate: '2027-03-08' });
  await updateClass({ startDate: '2027-02-22' });
  const { items } = await readBody(admin.get('/enrolments').query({ classId }));
  expect(items.map((enrolment) => enrolment.startDate).sort()).toEqual(['2027-02-22', '2027-03-08']);
});

test('a new teacher takes only the remaining lessons', async () => {
  const { admin, classId, updateClass } = await createMondayClass();
  await updateClass({ teacherId: (await createTestTeacher(admin, { fullName: 'Tom Reed' })).id });
  const teacherNames = (await listTestLessons(admin, classId)).map((lesson) => lesson.teacherName);
  expect(teacherNames).toEqual(['Marta Lopes', 'Marta Lopes', 'Tom Reed', 'Tom Reed']);
});

test('returns 409 when capacity is below the active enrolment count', async () => {
  const { admin, classId } = await createMondayClass();
  await createTestEnrolment(admin, { classId });
  const response = await admin.patch(`/classes/${classId}`, { capacity: 1 });
  expect(response.body).toMatchObject({ code: 'capacity_below_enrolments', details: { studentCount: 2 } });
});
