import { expect, test } from 'vitest';
import { createClassInput, createTestClass, getTestLesson } from '../factories/classes.js';
import { createTestTeacher } from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function listOpenTasks(admin) {
  return (await readBody(admin.get('/tasks').query({ done: 'false' }))).items;
}

async function createDepartureFixture() {
  const { admin } = await createTestSchool(server);
  const { id: classId, teacherId } = await createTestClass(admin);
  await readBody(admin.patch(`/people/${teacherId}`, { status: 'left' }));
  return { admin, classId, teacherId };
}

test('a new class for a teacher who left returns 409 teacher_left', async () => {
  const { admin, teacherId } = await createDepartureFixture();
  const response = await admin.post('/classes', await createClassInput(admin, { teacherId }));
  expect(response.body.code).toBe('teacher_left');
});

test('a substitution by a teacher who left returns 409 teacher_left', async () => {
  const { admin, teacherId } = await createDepartureFixture();
  const lesson = await getTestLesson(admin, (await createTestClass(admin)).id, '2027-03-15');
  expect((await admin.patch(`/lessons/${lesson.id}`, { teacherId })).body.code).toBe('teacher_left');
});

test('a task lists the lessons to reassign', async () => {
  const { admin } = await createDepartureFixture();
  expect(await listOpenTasks(admin)).toMatchObject([
    { note: 'English B1: 10/03/2027, 15/03/2027, 17/03/2027, 22/03/2027 and 29 more' },
  ]);
});

test('archiving a teacher raises the task too', async () => {
  const { admin } = await createTestSchool(server);
  await readBody(admin.post(`/people/${(await createTestClass(admin)).teacherId}/archive`));
  expect(await listOpenTasks(admin)).toHaveLength(1);
});

test('giving the class another teacher completes the task', async () => {
  const { admin, classId } = await createDepartureFixture();
  await readBody(admin.patch(`/classes/${classId}`, { teacherId: (await createTestTeacher(admin)).id }));
  expect(await listOpenTasks(admin)).toEqual([]);
});

test('a teacher with no lessons raises no task', async () => {
  const { admin } = await createTestSchool(server);
  await readBody(admin.patch(`/people/${(await createTestTeacher(admin)).id}`, { status: 'left' }));
  expect(await listOpenTasks(admin)).toEqual([]);
});
