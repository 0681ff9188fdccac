import { expect, test } from 'vitest';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createHtmlFile, createPdfFile, uploadTestFile } from '../factories/documents.js';
import {
  assignTestSubstitute,
  countStoredFiles,
  createClassWithHomework,
  shareTestFile,
} from '../factories/homework.js';
import { createNotifiedClass } from '../factories/notifications.js';
import { createTestTeacher } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createClassWithFile() {
  const school = await createNotifiedClass(server);
  const { id } = await shareTestFile(school.teacher, school.classId);
  return { ...school, materialId: id, filePath: `/class-materials/${id}/file` };
}

test("lists a student's materials newest first", async () => {
  const { teacher, guardian, classId, bruno } = await createClassWithFile();
  await readBody(
    teacher.post(`/classes/${classId}/links`, { title: 'Quiz', url: 'https://example.com/quiz' }),
  );
  const { items } = await readBody(guardian.get('/class-materials').query({ studentId: bruno.id }));
  expect(items.map(({ kind }) => kind)).toEqual(['link', 'pdf']);
});

test('does not list the files of homework', async () => {
  const { teacher, lesson } = await createClassWithHomework(server);
  await readBody(uploadTestFile(teacher, `/lessons/${lesson.id}/homework-files`, await createPdfFile()));
  expect((await readBody(teacher.get('/class-materials'))).items).toEqual([]);
});

test('refuses an HTML file', async () => {
  const { teacher, classId } = await createNotifiedClass(server);
  const response = await uploadTestFile(teacher, `/classes/${classId}/files`, createHtmlFile('<p>Hi</p>'));
  expect(response.body.code).toBe('attachment_type_unsupported');
});

test('deleting a material deletes its file', async () => {
  const { unit, teacher, materialId } = await createClassWithFile();
  await teacher.delete(`/class-materials/${materialId}`);
  expect(await countStoredFiles(server, unit.id)).toBe(0);
});

test('a student of another class gets 404 for the file', async () => {
  const { unit, admin, filePath } = await createClassWithFile();
  const { studentId } = await createTestEnrolment(admin, { classId: (await createTestClass(admin)).id });
  const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
  expect((await student.get(filePath)).status).toBe(404);
});

test('a student loses the file on leaving the class', async () => {
  const { unit, admin, classId, filePath } = await createClassWithFile();
  const { id, studentId } = await createTestEnrolment(admin, { classId });
  const student = await loginAsRole(server, unit.id, 'student', { personId: studentId });
  const statusBefore = (await student.get(filePath)).status;
  await readBody(admin.post(`/enrolments/${id}/cancel`, {}));
  expect([statusBefore, (await student.get(filePath)).status]).toEqual([200, 404]);
});

test('a substitute opens the file', async () => {
  const { admin, lesson, filePath } = await createClassWithFile();
  const substitute = await assignTestSubstitute(server, admin, lesson.id);
  expect((await substitute.get(filePath)).status).toBe(200);
});

test('a replaced teacher gets 404 for the file', async () => {
  const { admin, teacher, classId, filePath } = await createClassWithFile();
  await readBody(admin.patch(`/classes/${classId}`, { teacherId: (await createTestTeacher(admin)).id }));
  expect((await teacher.get(filePath)).status).toBe(404);
});
