import { expect, test } from 'vitest';
import { createTestClass, getTestLesson } from '../factories/classes.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const LESSON_DATE = '2027-03-15';

async function createClassInRoom() {
  const { admin } = await createTestSchool(server);
  const { id: classId, roomId } = await createTestClass(admin, { room: 'Sala Três' });
  const { id: lessonId } = await getTestLesson(admin, classId, LESSON_DATE);
  return {
    admin,
    classId,
    roomId,
    moveLesson: (room: string | null) => readBody(admin.patch(`/lessons/${lessonId}`, { room })),
    getLessonRoom: async (date = LESSON_DATE) => (await getTestLesson(admin, classId, date)).room,
    listRooms: async () => (await readBody(admin.get('/rooms'))).items,
  };
}

test('another spelling of a name refers to the same room', async () => {
  const { admin, roomId } = await createClassInRoom();
  expect(await createTestClass(admin, { room: 'sala tres' })).toMatchObject({ roomId, room: 'Sala Três' });
});

test("renaming a room renames it in the class's lessons", async () => {
  const { admin, roomId, getLessonRoom } = await createClassInRoom();
  await readBody(admin.patch(`/rooms/${roomId}`, { name: 'Blue' }));
  expect(await getLessonRoom()).toBe('Blue');
});

test("refuses another room's name", async () => {
  const { admin } = await createClassInRoom();
  const { id } = await readBody(admin.post('/rooms', { name: 'Blue' }));
  expect((await admin.patch(`/rooms/${id}`, { name: 'SALA TRES' })).body.code).toBe('room_name_taken');
});

test("a lesson's own room leaves the other lessons in the class's", async () => {
  const { moveLesson, getLessonRoom } = await createClassInRoom();
  await moveLesson('Blue');
  expect([await getLessonRoom(), await getLessonRoom('2027-03-17')]).toEqual(['Blue', 'Sala Três']);
});

test("a lesson that returns to its class's room follows the class again", async () => {
  const { admin, classId, moveLesson, getLessonRoom } = await createClassInRoom();
  await moveLesson('Blue');
  await moveLesson('Sala Três');
  await readBody(admin.patch(`/classes/${classId}`, { room: 'Green' }));
  expect(await getLessonRoom()).toBe('Green');
});

test.each([
  ['Blue', 1],
  ['Sala Três', 0],
])('with a lesson moved to Blue, a booking in %s has %i clashes', async (room, clashCount) => {
  const { admin, moveLesson } = await createClassInRoom();
  await moveLesson('Blue');
  const { id } = await createTestClass(admin);
  const query = { date: LESSON_DATE, start: '18:00', minutes: 60, room };
  expect((await readBody(admin.get(`/classes/${id}/lesson-warnings`).query(query))).clashes).toHaveLength(
    clashCount,
  );
});

test('refuses to archive a room with upcoming lessons', async () => {
  const { admin, roomId } = await createClassInRoom();
  expect((await admin.patch(`/rooms/${roomId}`, { isArchived: true })).body.code).toBe('room_in_use');
});

test('booking an archived room restores it', async () => {
  const { admin, moveLesson, listRooms } = await createClassInRoom();
  const { id } = await readBody(admin.post('/rooms', { name: 'Blue' }));
  await readBody(admin.patch(`/rooms/${id}`, { isArchived: true }));
  await moveLesson('Blue');
  expect(await listRooms()).toContainEqual({ id, name: 'Blue', isArchived: false, upcomingLessonCount: 1 });
});

test("a merge moves the duplicate's classes and lessons", async () => {
  const { admin, roomId, moveLesson, listRooms } = await createClassInRoom();
  await moveLesson('3');
  await createTestClass(admin, { room: '3' });
  const [duplicate] = await listRooms();
  await readBody(admin.post(`/rooms/${roomId}/merge`, { duplicateId: duplicate.id }));
  expect(await listRooms()).toMatchObject([{ id: roomId, upcomingLessonCount: 66 }]);
});

test('refuses to merge a room with itself', async () => {
  const { admin, roomId } = await createClassInRoom();
  expect((await admin.post(`/rooms/${roomId}/merge`, { duplicateId: roomId })).status).toBe(400);
});

test("an online class's lessons carry its link", async () => {
  const { admin, classId } = await createClassInRoom();
  await readBody(admin.patch(`/classes/${classId}`, { meetingUrl: 'https://meet.example/abc' }));
  expect((await getTestLesson(admin, classId, LESSON_DATE)).meetingUrl).toBe('https://meet.example/abc');
});

test.each(['javascript:alert(1)', 'meet.example/abc', 'http://meet.example'])(
  'refuses the link %s',
  async (meetingUrl) => {
    const { admin, classId } = await createClassInRoom();
    expect((await admin.patch(`/classes/${classId}`, { meetingUrl })).status).toBe(400);
  },
);
