import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { saveTestMarks } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const MONDAY = 1;
const TUESDAY = 2;
const WEDNESDAY = 3;

function createSlots(weekday: number, ...starts: string[]) {
  return starts.map((start) => ({ weekday, start, minutes: 60 }));
}

/** By default, lessons at 09:00 and 14:00 on two future Mondays, 15 and 22 March. */
async function createClass(overrides = {}) {
  const { admin } = await createTestSchool(server);
  const slots = createSlots(MONDAY, '09:00', '14:00');
  const schedule = { startDate: '2027-03-10', endDate: '2027-03-26', slots, ...overrides };
  const { id: classId } = await createTestClass(admin, schedule);
  const listLessons = () => listTestLessons(admin, classId);
  const updateClass = (changes) => readBody(admin.patch(`/classes/${classId}`, changes));
  return { admin, classId, schedule, lessons: await listLessons(), listLessons, updateClass };
}

test.each([
  ['by 30 minutes', MONDAY, '2027-03-15', '09:30', '14:30'],
  ['by four hours', MONDAY, '2027-03-15', '13:00', '18:00'],
  ['to another weekday', TUESDAY, '2027-03-16', '09:00', '14:00'],
])("moving both of a day's slots %s keeps each lesson's details", async (_case, weekday, date, ...starts) => {
  const { admin, lessons, listLessons, updateClass } = await createClass();
  const [morning, afternoon] = lessons;
  const { id: teacherId } = await createTestTeacher(admin);
  await readBody(admin.post(`/lessons/${morning.id}/cancel`, {}));
  await readBody(admin.put(`/lessons/${afternoon.id}/attendance`, { topic: 'Past tense' }));
  await readBody(admin.patch(`/lessons/${afternoon.id}`, { teacherId }));
  await updateClass({ slots: createSlots(weekday, ...starts) });
  expect((await listLessons()).slice(0, 2)).toMatchObject([
    { id: morning.id, date, start: starts[0], status: 'cancelled', topic: null },
    { id: afternoon.id, date, start: starts[1], status: 'scheduled', topic: 'Past tense', teacherId },
  ]);
});

test('the afternoon lesson moves when the morning lesson has marks and stays', async () => {
  const { admin, lessons, listLessons, updateClass } = await createClass();
  const { studentId } = await createTestEnrolment(admin, { classId: lessons[0].classId });
  await saveTestMarks(admin, lessons[0].id, { [studentId]: 'absent' });
  await updateClass({ slots: createSlots(MONDAY, '09:30', '14:30') });
  expect((await listLessons()).map(({ start }) => start)).toEqual(['09:00', '14:30', '09:30', '14:30']);
});

test('when one slot replaces two, the nearer lesson takes it', async () => {
  const { lessons, listLessons, updateClass } = await createClass();
  await updateClass({ slots: createSlots(MONDAY, '09:30') });
  expect((await listLessons()).map(({ id }) => id)).toEqual([lessons[0].id, lessons[2].id]);
});

test("today's lesson stays when its new time has passed", async () => {
  const { lessons, listLessons, updateClass } = await createClass({ slots: createSlots(WEDNESDAY, '18:00') });
  await updateClass({ slots: createSlots(WEDNESDAY, '08:00') });
  expect((await listLessons())[0]).toEqual(lessons[0]);
});

test('a lesson stays when an added lesson occupies its new time', async () => {
  const { admin, classId, lessons, listLessons, updateClass } = await createClass();
  await readBody(
    admin.post(`/classes/${classId}/lessons`, { date: '2027-03-15', start: '10:00', minutes: 60 }),
  );
  await updateClass({ slots: createSlots(MONDAY, '09:30', '14:00') });
  expect((await listLessons())[0]).toEqual(lessons[0]);
});

test('a lesson that a holiday cancelled is restored at its new time', async () => {
  const { admin, lessons, listLessons, updateClass } = await createClass();
  const dates = { startDate: '2027-03-15', endDate: '2027-03-15' };
  const holiday = await readBody(admin.post('/holidays', { name: 'Break', ...dates }));
  await updateClass({ slots: createSlots(MONDAY, '09:30', '14:30') });
  await readBody(admin.delete(`/holidays/${holiday.id}`));
  expect((await listLessons())[0]).toMatchObject({ id: lessons[0].id, start: '09:30', status: 'scheduled' });
});

test('a replacement lesson stays when its slot moves past the last day', async () => {
  const { admin, lessons, listLessons, updateClass } = await createClass();
  const { replacement } = await readBody(
    admin.post(`/lessons/${lessons[0].id}/cancel`, { addReplacement: true }),
  );
  await updateClass({ slots: createSlots(TUESDAY, '09:00', '14:00') });
  expect((await listLessons()).at(-1)).toEqual(replacement);
});

test('marks that arrive during a slot edit are stored', async () => {
  const { admin, classId, lessons, updateClass } = await createClass({ endDate: '2027-04-30' });
  const { studentId } = await createTestEnrolment(admin, { classId });
  for (const [index, { id }] of lessons.entries()) {
    const [, roster] = await Promise.all([
      updateClass({ slots: createSlots(MONDAY, `09:${10 + index}`, `14:${10 + index}`) }),
      saveTestMarks(admin, id, { [studentId]: 'late' }),
    ]);
    expect(roster.students).toMatchObject([{ studentId, mark: 'late' }]);
  }
});

test('unchanged schedule fields write no lesson row', async () => {
  const { classId, schedule, updateClass } = await createClass();
  const rowVersions = sql`select id, xmin::text from lessons where class_id = ${classId} order by id`;
  const { rows: expectedRows } = await rowVersions.execute(server.database);
  await updateClass({ ...schedule, slots: schedule.slots.toReversed(), room: '4' });
  expect((await rowVersions.execute(server.database)).rows).toEqual(expectedRows);
});
