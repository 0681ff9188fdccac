import { describe, expect, test } from 'vitest';
import {
  createClassInput,
  createTestClass,
  createTestEnrolment,
  listTestLessons,
} from '../factories/classes.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const mondaySlot = { weekday: 1, start: '18:00', minutes: 90 };

describe('createClass', () => {
  test('generates a lesson for each slot from startDate to endDate inclusive', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestClass(admin, { startDate: '2027-03-01', endDate: '2027-03-10' });
    const lessons = await listTestLessons(admin, id);
    expect(lessons.map(({ date, start, end }) => `${date} ${start}-${end}`)).toEqual([
      '2027-03-01 18:00-19:30',
      '2027-03-03 18:00-19:30',
      '2027-03-08 18:00-19:30',
      '2027-03-10 18:00-19:30',
    ]);
  });

  test('keeps Sundays at 10:00 in Lisbon across the change to daylight saving time', async () => {
    const { admin } = await createTestSchool(server, { timeZone: 'Europe/Lisbon' });
    const slots = [{ weekday: 7, start: '10:00', minutes: 60 }];
    const { id } = await createTestClass(admin, { startDate: '2027-03-21', endDate: '2027-03-28', slots });
    expect(await listTestLessons(admin, id)).toMatchObject([
      { date: '2027-03-21', start: '10:00', startsAt: '2027-03-21T10:00:00.000Z' },
      { date: '2027-03-28', start: '10:00', startsAt: '2027-03-28T09:00:00.000Z' },
    ]);
  });

  test.each([
    [{ endDate: '2027-01-31' }, { field: 'endDate', reason: 'before_start' }],
    [{ endDate: '2031-01-01' }, { field: 'endDate', reason: 'period_too_long' }],
    [
      { startDate: '2027-03-11', endDate: '2027-03-12' },
      { field: 'slots', reason: 'no_lessons' },
    ],
    [
      { slots: [mondaySlot, { ...mondaySlot, start: '19:00' }] },
      { field: 'slots', reason: 'overlapping_slots' },
    ],
    [{ tuitionAmount: '10.005' }, { field: 'tuitionAmount', reason: 'too_precise' }],
  ])('returns 400 naming the field for %j', async (overrides, expectedField) => {
    const { admin } = await createTestSchool(server);
    const response = await admin.post('/classes', await createClassInput(admin, overrides));
    expect([response.status, response.body.details.fields]).toEqual([400, [expectedField]]);
  });

  test('returns 404 when teacherId is a student', async () => {
    const { admin } = await createTestSchool(server);
    const input = await createClassInput(admin, { teacherId: (await createTestStudent(admin)).id });
    expect((await admin.post('/classes', input)).status).toBe(404);
  });
});

describe('listClasses', () => {
  test.each([
    ['upcoming', 'Autumn'],
    ['running', 'Spring'],
    ['ended', 'Winter'],
  ])("filters status %s by the unit's date", async (status, expectedName) => {
    const { admin } = await createTestSchool(server);
    await createTestClass(admin, { name: 'Winter', endDate: '2027-03-09' });
    await createTestClass(admin, { name: 'Spring', endDate: '2027-03-10' });
    await createTestClass(admin, { name: 'Autumn', startDate: '2027-03-11' });
    const { items } = await readBody(admin.get('/classes').query({ status }));
    expect(items).toMatchObject([{ name: expectedName, status }]);
  });

  test('omits the price for a teacher', async () => {
    const { unit, admin } = await createTestSchool(server);
    const { teacherId } = await createTestClass(admin, { tuitionAmount: '1800', installmentCount: 6 });
    const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
    const { items } = await readBody(teacher.get('/classes'));
    expect(items).toMatchObject([{ tuitionAmount: null, installmentCount: null }]);
  });
});

describe('previewSchedule', () => {
  async function previewAgainstExistingClass(createOverrides) {
    const { admin } = await createTestSchool(server);
    const existingClass = await createTestClass(admin, { name: 'French A1', room: 'Sala Três' });
    const input = await createClassInput(admin, createOverrides(existingClass));
    return readBody(admin.post('/classes/preview', input));
  }

  test('counts the lessons and their minutes', async () => {
    const preview = await previewAgainstExistingClass(() => ({}));
    expect(preview).toEqual({ lessonCount: 44, totalMinutes: 3960, holidayLessonCount: 0, clashes: [] });
  });

  test('names the class that has the teacher at the same time', async () => {
    const { clashes } = await previewAgainstExistingClass(({ teacherId }) => ({ teacherId }));
    expect(clashes).toMatchObject([{ className: 'French A1', sharesTeacher: true, sharesRoom: false }]);
  });

  test('matches a room whatever its accents and letter case', async () => {
    const { clashes } = await previewAgainstExistingClass(() => ({ room: 'sala tres' }));
    expect(clashes).toMatchObject([{ className: 'French A1', sharesTeacher: false, sharesRoom: true }]);
  });

  test('reports no clash for a slot that starts when the other ends', async () => {
    const slots = [{ ...mondaySlot, start: '19:30' }];
    const { clashes } = await previewAgainstExistingClass(({ teacherId }) => ({ teacherId, slots }));
    expect(clashes).toEqual([]);
  });

  test('reports no clash of an edited class with itself', async () => {
    const { clashes } = await previewAgainstExistingClass(({ id, teacherId }) => ({
      classId: id,
      teacherId,
    }));
    expect(clashes).toEqual([]);
  });
});

describe('deleteClass', () => {
  test('deletes a class without records', async () => {
    const { admin } = await createTestSchool(server);
    const { id } = await createTestClass(admin);
    await readBody(admin.delete(`/classes/${id}`));
    expect((await admin.get(`/classes/${id}`)).status).toBe(404);
  });

  test('returns 409 class_in_use and keeps the lessons when the class has an enrolment', async () => {
    const { admin } = await createTestSchool(server);
    const { classId } = await createTestEnrolment(admin);
    const response = await admin.delete(`/classes/${classId}`);
    expect([response.body.code, (await listTestLessons(admin, classId)).length]).toEqual([
      'class_in_use',
      44,
    ]);
  });
});
