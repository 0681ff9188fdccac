import { expect, test } from 'vitest';
import { createTestClass, createTestEnrolment, getTestLesson } from '../factories/classes.js';
import { createMakeUpSchool } from '../factories/makeUps.js';
import { cancelTestLesson } from '../factories/notifications.js';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const date = '2027-03-15';

async function createTimetable() {
  const { admin } = await createTestSchool(server);
  const { id: classId, roomId, teacherId } = await createTestClass(admin, { room: 'Blue' });
  const { id: lessonId } = await getTestLesson(admin, classId, date);
  const getTimetable = () => readBody(admin.get('/timetable').query({ date }));
  return { admin, classId, roomId, teacherId, lessonId, getTimetable };
}

test("counts the students enrolled by the lesson's date", async () => {
  const { admin, classId, roomId, getTimetable } = await createTimetable();
  await createTestEnrolment(admin, { classId });
  await createTestEnrolment(admin, { classId, startDate: '2027-04-01' });
  expect((await getTimetable()).lessons).toMatchObject([{ roomId, start: '18:00', studentCount: 1 }]);
});

test('stops counting a guest whose make-up has lapsed', async () => {
  const { admin, bookMakeUp, missedLessonId } = await createMakeUpSchool(server);
  const listLessons = async () => (await readBody(admin.get('/timetable?date=2027-03-16'))).lessons;
  await readBody(bookMakeUp(admin));
  expect(await listLessons()).toMatchObject([{ guestCount: 1 }]);
  await cancelTestLesson(admin, missedLessonId);
  expect(await listLessons()).toMatchObject([{ guestCount: 0 }]);
});

test('places a lesson in its own room', async () => {
  const { admin, lessonId, getTimetable } = await createTimetable();
  const { id: roomId } = await readBody(admin.post('/rooms', { name: 'Green' }));
  await readBody(admin.patch(`/lessons/${lessonId}`, { room: 'Green' }));
  expect((await getTimetable()).lessons).toMatchObject([{ roomId }]);
});

test('a cancelled lesson frees its time', async () => {
  const { admin, lessonId, getTimetable } = await createTimetable();
  await readBody(admin.post(`/lessons/${lessonId}/cancel`, {}));
  expect((await getTimetable()).lessons).toEqual([]);
});

test('offers unused rooms, except archived ones', async () => {
  const { admin, getTimetable } = await createTimetable();
  await readBody(admin.post('/rooms', { name: 'Green' }));
  const { id } = await readBody(admin.post('/rooms', { name: 'Attic' }));
  await readBody(admin.patch(`/rooms/${id}`, { isArchived: true }));
  expect((await getTimetable()).rooms).toMatchObject([{ name: 'Blue' }, { name: 'Green' }]);
});

test('sorts numbered rooms by their number', async () => {
  const { admin, getTimetable } = await createTimetable();
  for (const name of ['Room 10', 'Room 2']) await readBody(admin.post('/rooms', { name }));
  expect((await getTimetable()).rooms.map(({ name }) => name)).toEqual(['Blue', 'Room 2', 'Room 10']);
});

test('omits a teacher who has left', async () => {
  const { admin, teacherId, getTimetable } = await createTimetable();
  await createTestTeacher(admin, { status: 'left' });
  expect((await getTimetable()).teachers).toMatchObject([{ id: teacherId }]);
});
