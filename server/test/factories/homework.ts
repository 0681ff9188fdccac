import { readBody } from '../support/testClient.js';
import type { TestServer } from '../support/testServer.js';
import { getTestLesson } from './classes.js';
import { createPdfFile, uploadTestFile } from './documents.js';
import { createNotifiedClass } from './notifications.js';
import { createTestTeacher } from './people.js';
import { loginAsRole, type TestUser } from './users.js';

export async function setTestHomework(user: TestUser, lessonId: string, overrides = {}) {
  const body = { homework: { text: 'Page 42', ...overrides } };
  return (await readBody(user.put(`/lessons/${lessonId}/attendance`, body))).homework;
}

/** Two siblings have homework from today's lesson, on 10 March. The next lessons are on 15 and 17 March. */
export async function createClassWithHomework(server: TestServer) {
  const { lesson: dueLesson, ...school } = await createNotifiedClass(server);
  const lesson = await getTestLesson(school.admin, school.classId, '2027-03-10');
  const laterLesson = await getTestLesson(school.admin, school.classId, '2027-03-17');
  const homework = await setTestHomework(school.teacher, lesson.id, { dueLessonId: dueLesson.id });
  const studentPath = `/homework/${homework.id}/students/${school.bruno.id}`;
  return { ...school, lesson, dueLesson, laterLesson, homework, studentPath };
}

export async function shareTestFile(user: TestUser, classId: string) {
  return readBody(uploadTestFile(user, `/classes/${classId}/files`, await createPdfFile()));
}

/** Gives the lesson to a new teacher, and signs them in. */
export async function assignTestSubstitute(server: TestServer, admin: TestUser, lessonId: string) {
  const { id: teacherId } = await createTestTeacher(admin);
  await readBody(admin.patch(`/lessons/${lessonId}`, { teacherId }));
  return loginAsRole(server, admin.user.unitId, 'teacher', { personId: teacherId });
}

export async function countStoredFiles(server: TestServer, unitId: string) {
  return (await server.pool.query('select from files where unit_id = $1', [unitId])).rowCount;
}
