import { expect, test } from 'vitest';
import {
  createTestClass,
  createTestEnrolment,
  getTestLesson,
  listTestLessons,
  markTestLesson,
} from '../factories/classes.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const HOLIDAY_DATE = '2027-03-15';

function createHoliday(admin, overrides = {}) {
  return readBody(admin.post('/holidays', { name: 'Founders Day', startDate: HOLIDAY_DATE, ...overrides }));
}

test('a class generates no lesson on a holiday', async () => {
  const { admin } = await createTestSchool(server);
  await createHoliday(admin, { endDate: '2027-03-19' });
  expect((await createTestClass(admin)).lessonCount).toBe(42);
});

test("another unit's holiday has no effect", async () => {
  const { admin } = await createTestSchool(server);
  await createHoliday((await createTestSchool(server)).admin);
  expect((await createTestClass(admin)).lessonCount).toBe(44);
});

test('createHoliday cancels scheduled lessons and keeps held ones', async () => {
  const { admin } = await createTestSchool(server);
  const enrolment = await createTestEnrolment(admin);
  await markTestLesson(admin, enrolment, '2027-03-10');
  await createHoliday(admin, { startDate: '2027-03-10', endDate: HOLIDAY_DATE });
  const { items } = await readBody(admin.get('/lessons').query({ from: '2027-03-10', to: HOLIDAY_DATE }));
  expect(items.map((lesson) => lesson.status)).toEqual(['held', 'cancelled']);
});

test('deleteHoliday restores the lessons that it cancelled', async () => {
  const { admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin);
  const lesson = await getTestLesson(admin, classId, HOLIDAY_DATE);
  await readBody(admin.delete(`/holidays/${(await createHoliday(admin)).id}`));
  expect(await getTestLesson(admin, classId, HOLIDAY_DATE)).toEqual(lesson);
});

test('deleteHoliday holds a lesson whose marks arrived while it was cancelled', async () => {
  const { admin } = await createTestSchool(server);
  const enrolment = await createTestEnrolment(admin);
  const holiday = await createHoliday(admin);
  const updatedAt = `${HOLIDAY_DATE}T22:00:00Z`;
  server.adapters.clock.setTime(updatedAt);
  const lesson = await getTestLesson(admin, enrolment.classId, HOLIDAY_DATE);
  const marks = [{ studentId: enrolment.studentId, mark: 'present', updatedAt }];
  await readBody(admin.put(`/lessons/${lesson.id}/attendance`, { marks }));
  await readBody(admin.delete(`/holidays/${holiday.id}`));
  expect((await getTestLesson(admin, enrolment.classId, HOLIDAY_DATE)).status).toBe('held');
});

test('deleteHoliday generates no lesson at the time of one that was moved there', async () => {
  const { admin } = await createTestSchool(server);
  const holiday = await createHoliday(admin);
  const { id: classId } = await createTestClass(admin);
  const { id } = await getTestLesson(admin, classId, '2027-03-17');
  await readBody(admin.patch(`/lessons/${id}`, { date: HOLIDAY_DATE }));
  await readBody(admin.delete(`/holidays/${holiday.id}`));
  expect(await listTestLessons(admin, classId, { from: HOLIDAY_DATE, to: HOLIDAY_DATE })).toHaveLength(1);
});

test('reopenClass leaves a lesson cancelled on a holiday that was added while the class was closed', async () => {
  const { admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin);
  await readBody(admin.post(`/classes/${classId}/close`, {}));
  await createHoliday(admin);
  await readBody(admin.post(`/classes/${classId}/reopen`));
  expect((await getTestLesson(admin, classId, HOLIDAY_DATE)).status).toBe('cancelled');
});

test('reopenClass restores the lesson of a holiday that was deleted while the class was closed', async () => {
  const { admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin);
  const holiday = await createHoliday(admin);
  await readBody(admin.post(`/classes/${classId}/close`, {}));
  await readBody(admin.delete(`/holidays/${holiday.id}`));
  await readBody(admin.post(`/classes/${classId}/reopen`));
  expect((await getTestLesson(admin, classId, HOLIDAY_DATE)).status).toBe('scheduled');
});

test('deleteHoliday generates the lessons that a later class skipped', async () => {
  const { admin } = await createTestSchool(server);
  const holiday = await createHoliday(admin);
  const { id: classId } = await createTestClass(admin);
  await readBody(admin.delete(`/holidays/${holiday.id}`));
  expect((await getTestLesson(admin, classId, HOLIDAY_DATE)).status).toBe('scheduled');
});

test('deleteHoliday leaves a lesson cancelled when another holiday covers its date', async () => {
  const { admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin);
  const holiday = await createHoliday(admin);
  await createHoliday(admin, { name: 'Spring break', endDate: '2027-03-19' });
  await readBody(admin.delete(`/holidays/${holiday.id}`));
  expect((await getTestLesson(admin, classId, HOLIDAY_DATE)).status).toBe('cancelled');
});

test("listHolidays omits another unit's holidays", async () => {
  const { admin } = await createTestSchool(server);
  await createHoliday((await createTestSchool(server)).admin);
  expect((await readBody(admin.get('/holidays'))).items).toEqual([]);
});

test.each([
  { dayCount: 120, endDate: '2027-04-30', expectedStatus: 201 },
  { dayCount: 121, endDate: '2027-05-01', expectedStatus: 400 },
])('createHoliday returns $expectedStatus for $dayCount days', async ({ endDate, expectedStatus }) => {
  const { admin } = await createTestSchool(server);
  const response = await admin.post('/holidays', { name: 'Renovation', startDate: '2027-01-01', endDate });
  expect(response.status).toBe(expectedStatus);
});
