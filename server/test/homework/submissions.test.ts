import { expect, test } from 'vitest';
import { createJpegFile, uploadTestFile } from '../factories/documents.js';
import { countStoredFiles, createClassWithHomework } from '../factories/homework.js';
import { listNotificationKinds } from '../factories/notifications.js';
import { mergeTestPeople } from '../factories/people.js';
import { loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function submitPhoto(guardian, studentPath) {
  return readBody(uploadTestFile(guardian, `${studentPath}/photo`, createJpegFile()));
}

test('the teacher reads the submitted text', async () => {
  const { teacher, guardian, homework, studentPath } = await createClassWithHomework(server);
  await readBody(guardian.put(`${studentPath}/submission`, { text: '1 b, 2 a' }));
  expect((await readBody(teacher.get(`/homework/${homework.id}`))).students).toMatchObject([
    { status: 'submitted', text: '1 b, 2 a' },
    { status: 'pending' },
  ]);
});

test('a second photo deletes the first', async () => {
  const { unit, guardian, studentPath } = await createClassWithHomework(server);
  await submitPhoto(guardian, studentPath);
  await submitPhoto(guardian, studentPath);
  expect(await countStoredFiles(server, unit.id)).toBe(1);
});

test('removing the only content withdraws the submission', async () => {
  const { guardian, studentPath } = await createClassWithHomework(server);
  await submitPhoto(guardian, studentPath);
  const { students } = await readBody(guardian.put(`${studentPath}/submission`, { removesPhoto: true }));
  expect(students[0].status).toBe('pending');
});

test('a classmate gets 404 for the photo', async () => {
  const { unit, guardian, clara, studentPath } = await createClassWithHomework(server);
  await submitPhoto(guardian, studentPath);
  const classmate = await loginAsRole(server, unit.id, 'student', { personId: clara.id });
  expect((await classmate.get(`${studentPath}/photo`)).status).toBe(404);
});

test('a student reads only their own entry', async () => {
  const { unit, clara, homework } = await createClassWithHomework(server);
  const student = await loginAsRole(server, unit.id, 'student', { personId: clara.id });
  expect((await readBody(student.get(`/homework/${homework.id}`))).students).toMatchObject([
    { studentId: clara.id },
  ]);
});

test('submitting after the tick returns 409 homework_checked', async () => {
  const { teacher, guardian, studentPath } = await createClassWithHomework(server);
  await readBody(teacher.put(`${studentPath}/review`, { isDone: true }));
  expect((await guardian.put(`${studentPath}/submission`, { text: 'Late' })).body.code).toBe(
    'homework_checked',
  );
});

test('removing the tick keeps the submission and the comment', async () => {
  const { teacher, guardian, studentPath } = await createClassWithHomework(server);
  await readBody(guardian.put(`${studentPath}/submission`, { text: '1 b' }));
  await readBody(teacher.put(`${studentPath}/review`, { isDone: true, comment: 'Good' }));
  const { students } = await readBody(teacher.put(`${studentPath}/review`, { isDone: false }));
  expect(students[0]).toMatchObject({ status: 'submitted', text: '1 b', comment: 'Good' });
});

test('a comment notifies the family', async () => {
  const { teacher, guardian, studentPath } = await createClassWithHomework(server);
  await readBody(teacher.put(`${studentPath}/review`, { comment: 'Check number 3' }));
  expect(await listNotificationKinds(guardian)).toEqual(['homework_comment', 'homework']);
});

test("a merge moves the duplicate's submission to the kept student", async () => {
  const { admin, guardian, bruno, clara, homework, studentPath } = await createClassWithHomework(server);
  await readBody(guardian.put(`${studentPath}/submission`, { text: '1 b' }));
  await mergeTestPeople(admin, clara.id, bruno.id);
  expect((await readBody(admin.get(`/homework/${homework.id}`))).students).toMatchObject([
    { studentId: clara.id, text: '1 b' },
  ]);
});
