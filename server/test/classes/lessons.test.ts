import { describe, expect, test } from 'vitest';
import {
  createTestClass,
  createTestEnrolment,
  getTestLesson,
  listTestLessons,
  markTestLesson,
} from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createLessonFixture() {
  const { unit, admin } = await createTestSchool(server);
  const { id: classId, teacherId } = await createTestClass(admin);
  return { unit, admin, classId, teacherId, lesson: await getTestLesson(admin, classId, '2027-03-15') };
}

describe('listLessons', () => {
  test.each(['asc', 'desc'])('pages through every lesson once in %s order', async (order) => {
    const { admin, classId } = await createLessonFixture();
    const firstPage = await readBody(admin.get('/lessons').query({ order, limit: 30 }));
    const secondPage = await readBody(admin.get('/lessons').query({ order, cursor: firstPage.nextCursor }));
    expect([...firstPage.items, ...secondPage.items]).toEqual(
      await listTestLessons(admin, classId, { order }),
    );
  });

  test("gives a student only the lessons within the enrolment's dates", async () => {
    const { unit, admin, classId } = await createLessonFixture();
    const { id, studentId } = await createTestEnrolment(admin, { classId, startDate: '2027-03-08' });
    await readBody(admin.post(`/enrolments/${id}/cancel`, {}));
    const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
    const { items } = await readBody(student.get('/lessons'));
    expect(items.map((lesson) => lesson.date)).toEqual(['2027-03-08', '2027-03-10']);
  });

  test("omits the teacher's note for a student", async () => {
    const { unit, admin, classId, lesson } = await createLessonFixture();
    const { studentId } = await createTestEnrolment(admin, { classId });
    await readBody(
      admin.put(`/lessons/${lesson.id}/attendance`, { marks: [], topic: 'Travel', note: 'Noisy' }),
    );
    const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
    expect(await getTestLesson(student, classId, lesson.date)).toMatchObject({ topic: 'Travel', note: null });
  });

  test('gives a substitute that lesson and no other of the class', async () => {
    const { unit, admin, lesson } = await createLessonFixture();
    const { id: teacherId } = await createTestTeacher(admin);
    await readBody(admin.patch(`/lessons/${lesson.id}`, { teacherId }));
    const substitute = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
    const { items } = await readBody(substitute.get('/lessons'));
    expect(items).toMatchObject([{ id: lesson.id, hasSubstitute: true }]);
  });
});

describe('createLesson', () => {
  test('extends the class to a date after its endDate', async () => {
    const { admin, classId } = await createLessonFixture();
    await readBody(
      admin.post(`/classes/${classId}/lessons`, { date: '2027-07-03', start: '09:00', minutes: 60 }),
    );
    expect(await readBody(admin.get(`/classes/${classId}`))).toMatchObject({
      endDate: '2027-07-03',
      lessonCount: 45,
    });
  });

  test('returns 409 lesson_overlap when the class has a lesson at that time', async () => {
    const { admin, classId } = await createLessonFixture();
    const response = await admin.post(`/classes/${classId}/lessons`, {
      date: '2027-03-15',
      start: '19:00',
      minutes: 60,
    });
    expect(response.body).toMatchObject({ code: 'lesson_overlap', details: { start: '18:00' } });
  });
});

describe('updateLesson', () => {
  test('moves a held lesson with its marks', async () => {
    const { admin, classId } = await createLessonFixture();
    const enrolment = await createTestEnrolment(admin, { classId });
    const id = await markTestLesson(admin, enrolment, '2027-03-10', 'late');
    await readBody(admin.patch(`/lessons/${id}`, { date: '2027-03-11' }));
    const roster = await readBody(admin.get(`/lessons/${id}/attendance`));
    expect(roster).toMatchObject({ date: '2027-03-11', students: [{ mark: 'late' }] });
  });

  test("returns 400 for a date before the class's startDate", async () => {
    const { admin, lesson } = await createLessonFixture();
    const response = await admin.patch(`/lessons/${lesson.id}`, { date: '2027-01-31' });
    expect(response.body.details.fields).toEqual([{ field: 'date', reason: 'before_class_start' }]);
  });
});

describe('cancelLesson', () => {
  test('adds the replacement in the first slot after the course that is not a holiday', async () => {
    const { admin, lesson } = await createLessonFixture();
    await readBody(admin.post('/holidays', { name: 'Winter break', startDate: '2027-07-05' }));
    const result = await readBody(admin.post(`/lessons/${lesson.id}/cancel`, { addReplacement: true }));
    expect(result).toMatchObject({
      lesson: { status: 'cancelled' },
      replacement: { date: '2027-07-07', start: '18:00' },
    });
  });

  test('adds one replacement when it is called twice', async () => {
    const { admin, classId, lesson } = await createLessonFixture();
    await readBody(admin.post(`/lessons/${lesson.id}/cancel`, { addReplacement: true }));
    await readBody(admin.post(`/lessons/${lesson.id}/cancel`, { addReplacement: true }));
    expect(await listTestLessons(admin, classId)).toHaveLength(45);
  });
});

describe('restoreLesson', () => {
  test.each([
    ['2027-03-10', 'held'],
    ['2027-03-15', 'scheduled'],
  ])('returns the lesson of %s to status %s', async (date, expectedStatus) => {
    const { admin, classId } = await createLessonFixture();
    await markTestLesson(admin, await createTestEnrolment(admin, { classId }), '2027-03-10');
    const { id } = await getTestLesson(admin, classId, date);
    await readBody(admin.post(`/lessons/${id}/cancel`, {}));
    expect((await readBody(admin.post(`/lessons/${id}/restore`))).status).toBe(expectedStatus);
  });
});

test('getLessonWarnings names the class that a substitute gives at that time', async () => {
  const { admin, classId } = await createLessonFixture();
  const { teacherId } = await createTestClass(admin, { name: 'French A1' });
  const query = { date: '2027-03-15', start: '18:00', minutes: 90, teacherId };
  const { clashes } = await readBody(admin.get(`/classes/${classId}/lesson-warnings`).query(query));
  expect(clashes).toMatchObject([{ className: 'French A1', sharesTeacher: true, lessonCount: 1 }]);
});
