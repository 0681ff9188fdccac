import { expect, test } from 'vitest';
import {
  createTestClassroom,
  enrolTestStudent,
  getTranscriptItem,
  saveTestMarks,
} from '../factories/attendance.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createDefaultTemplate } from '../factories/documents.js';
import { createScoredAssessment } from '../factories/grades.js';
import {
  createTestStudent,
  createTestTeacher,
  mergeTestPeople,
  previewTestMerge,
} from '../factories/people.js';
import { createTestSchool } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const LATER_MARK_TIME = '2027-03-01T00:00:00.000Z';

async function createClassmates() {
  const { students, ...classroom } = await createTestClassroom(server, ['Ana Ribeiro', 'Ana Ribeiro']);
  return { ...classroom, keptId: students[0].id, duplicateId: students[1].id, students };
}

async function createBilledClassmates(admin) {
  await readBody(admin.patch('/settings', { autoCollect: true }));
  const { id: classId } = await createTestClass(admin, { tuitionAmount: '300.00', installmentCount: 1 });
  const kept = await createTestEnrolment(admin, { classId });
  const duplicate = await createTestEnrolment(admin, { classId });
  return { keptId: kept.studentId, duplicateId: duplicate.studentId };
}

function listEnrolments(studentId) {
  return server.database.selectFrom('enrolments').selectAll().where('studentId', '=', studentId).execute();
}

test('two seats in one class become one, from the earlier start date', async () => {
  const { admin, classId, students } = await createTestClassroom(server, ['Ana Ribeiro']);
  const kept = await enrolTestStudent(admin, classId, 'Ana Ribeiro', '2027-03-01');
  await mergeTestPeople(admin, kept.id, students[0].id);
  expect(await listEnrolments(kept.id)).toMatchObject([{ status: 'active', startDate: '2027-02-01' }]);
});

test('an active enrolment replaces a cancelled one of the same dates', async () => {
  const { admin, keptId, duplicateId, students } = await createClassmates();
  await readBody(admin.post(`/people/${keptId}/archive`));
  await mergeTestPeople(admin, keptId, duplicateId);
  expect(await listEnrolments(keptId)).toMatchObject([{ id: students[1].enrolmentId, status: 'active' }]);
});

test.each([
  ['kept record', 'keptId', 'duplicateId'],
  ['duplicate', 'duplicateId', 'keptId'],
])('of two marks in one lesson, the later one of the %s is kept', async (_label, laterKey, earlierKey) => {
  const classroom = await createClassmates();
  const { admin, lessons, keptId, duplicateId } = classroom;
  await saveTestMarks(admin, lessons[0].id, { [classroom[earlierKey]]: 'present' });
  await saveTestMarks(admin, lessons[0].id, { [classroom[laterKey]]: 'absent' }, LATER_MARK_TIME);
  await mergeTestPeople(admin, keptId, duplicateId);
  expect((await getTranscriptItem(admin, keptId)).attendancePct).toBe(0);
});

test("a mark that was cleared later does not erase the other record's", async () => {
  const { admin, lessons, keptId, duplicateId } = await createClassmates();
  await saveTestMarks(admin, lessons[0].id, { [keptId]: 'present', [duplicateId]: 'present' });
  await saveTestMarks(admin, lessons[0].id, { [duplicateId]: null }, LATER_MARK_TIME);
  await mergeTestPeople(admin, keptId, duplicateId);
  expect((await getTranscriptItem(admin, keptId)).attendancePct).toBe(100);
});

test('a mark that was queued offline follows its student through two merges', async () => {
  const { admin, teacher, lessons, keptId, duplicateId } = await createClassmates();
  const { id: finalId } = await createTestStudent(admin);
  await mergeTestPeople(admin, keptId, duplicateId);
  await mergeTestPeople(admin, finalId, keptId);
  expect(await saveTestMarks(teacher, lessons[0].id, { [duplicateId]: 'late' })).toMatchObject({
    students: [{ studentId: finalId, mark: 'late' }],
    refusedStudentIds: [],
  });
});

test('of two marks that were made at the same time, the better one is kept', async () => {
  const { admin, lessons, keptId, duplicateId } = await createClassmates();
  await saveTestMarks(admin, lessons[0].id, { [keptId]: 'absent', [duplicateId]: 'present' });
  await saveTestMarks(admin, lessons[1].id, { [keptId]: 'late', [duplicateId]: 'absent' });
  await saveTestMarks(admin, lessons[2].id, { [duplicateId]: 'present' });
  await saveTestMarks(admin, lessons[3].id, { [keptId]: 'absent', [duplicateId]: 'absent' });
  await mergeTestPeople(admin, keptId, duplicateId);
  expect((await getTranscriptItem(admin, keptId)).attendancePct).toBe(75);
});

test('the higher of two scores is kept', async () => {
  const { admin, classId, keptId, duplicateId } = await createClassmates();
  await createScoredAssessment(admin, classId, { [keptId]: 0, [duplicateId]: 8 });
  await mergeTestPeople(admin, keptId, duplicateId);
  expect((await getTranscriptItem(admin, keptId)).finalGrade).toBe(8);
});

test('the preview lists the shared class and the marks and scores that differ', async () => {
  const { admin, classId, lessons, keptId, duplicateId } = await createClassmates();
  await saveTestMarks(admin, lessons[0].id, { [keptId]: 'absent', [duplicateId]: 'present' });
  await saveTestMarks(admin, lessons[1].id, { [keptId]: 'present', [duplicateId]: 'present' });
  await createScoredAssessment(admin, classId, { [keptId]: 0, [duplicateId]: 8 });
  expect((await previewTestMerge(admin, keptId, duplicateId)).collisions).toMatchObject([
    { kind: 'enrolment' },
    { kind: 'marks', count: 1 },
    { kind: 'scores', count: 1 },
  ]);
});

test('tuition that was billed to both records stays due, and the preview says so', async () => {
  const { admin } = await createTestSchool(server);
  const { keptId, duplicateId } = await createBilledClassmates(admin);
  expect(await previewTestMerge(admin, keptId, duplicateId)).toMatchObject({
    unpaidAmount: '600.00',
    collisions: [{ kind: 'enrolment' }, { kind: 'tuition' }],
  });
});

test('of two queued contracts for one class, one is issued', async () => {
  const { admin } = await createTestSchool(server);
  await createDefaultTemplate(admin);
  const { keptId, duplicateId } = await createBilledClassmates(admin);
  await mergeTestPeople(admin, keptId, duplicateId);
  await server.runJobs();
  expect((await readBody(admin.get('/documents').query({ studentId: keptId }))).items).toHaveLength(1);
});

test("a teacher's login still opens the classes of the duplicate", async () => {
  const { admin, teacher, classId } = await createClassmates();
  const kept = await createTestTeacher(admin);
  await mergeTestPeople(admin, kept.id, teacher.user.personId);
  expect((await readBody(teacher.get(`/classes/${classId}`))).teacherId).toBe(kept.id);
});
