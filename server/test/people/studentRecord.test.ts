import { describe, expect, test } from 'vitest';
import { raiseAdultReviewTasks } from '../../src/modules/people/adultReviewService.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../factories/classes.js';
import { createTestDocument, uploadTestFile } from '../factories/documents.js';
import { createTestInvoice } from '../factories/finance.js';
import { createTestStudent, createTestTeacher, testPhoto } from '../factories/people.js';
import { createTestSchool, loginAsRole } from '../factories/users.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

// The server's date is 10 March 2027.
const server = await startTestServer();

async function createRecord(overrides = {}) {
  const { admin, unit } = await createTestSchool(server);
  const { id } = await createTestStudent(admin, overrides);
  return { admin, unit, id, getOverview: () => readBody(admin.get(`/students/${id}/overview`)) };
}

describe('getStudentOverview', () => {
  test('amountDue includes what is due today and nothing later', async () => {
    const { admin, id, getOverview } = await createRecord();
    await createTestInvoice(admin, id, { amount: '300.00', installmentCount: 3, firstDueDate: '2027-03-10' });
    expect((await getOverview()).amountDue).toMatchObject({ amount: '100.00', oldestDueDate: '2027-03-10' });
  });

  test('lists a contract that has no signed copy', async () => {
    const { admin, id, getOverview } = await createRecord();
    const contract = await createTestDocument(admin, id);
    expect((await getOverview()).unacceptedContracts).toMatchObject([{ id: contract.id }]);
  });

  test('omits a contract that has a signed copy', async () => {
    const { admin, id, getOverview } = await createRecord();
    const contract = await createTestDocument(admin, id);
    await readBody(uploadTestFile(admin, `/documents/${contract.id}/signed-copies`, testPhoto));
    expect((await getOverview()).unacceptedContracts).toEqual([]);
  });
});

test("a teacher's roster has the care note", async () => {
  const { admin, unit, id } = await createRecord({ careNote: 'Peanut allergy.' });
  const { id: teacherId } = await createTestTeacher(admin);
  const { id: classId } = await createTestClass(admin, { teacherId });
  await createTestEnrolment(admin, { classId, studentId: id });
  const [lesson] = await listTestLessons(admin, classId, { from: '2027-03-10' });
  const teacher = await loginAsRole(server, unit.id, 'teacher', { personId: teacherId });
  expect((await teacher.get(`/lessons/${lesson.id}/attendance`)).text).toContain('Peanut allergy.');
});

describe('a photo', () => {
  const uploadPhoto = (admin, id, file = testPhoto) => uploadTestFile(admin, `/people/${id}/photo`, file);
  const listFiles = (unit) =>
    server.database.selectFrom('files').select('key').where('unitId', '=', unit.id).execute();

  test('is returned as it was uploaded', async () => {
    const { admin, id } = await createRecord();
    await readBody(uploadPhoto(admin, id));
    expect(await readBody(admin.get(`/people/${id}/photo`).responseType('blob'))).toEqual(testPhoto.content);
  });

  test('replaces the stored file of the previous one', async () => {
    const { admin, unit, id } = await createRecord();
    await readBody(uploadPhoto(admin, id));
    const { photoKey } = await readBody(uploadPhoto(admin, id));
    expect(await listFiles(unit)).toEqual([{ key: photoKey }]);
  });

  test('is deleted with its person', async () => {
    const { admin, unit, id } = await createRecord();
    await readBody(uploadPhoto(admin, id));
    await readBody(admin.delete(`/people/${id}`));
    expect(await listFiles(unit)).toEqual([]);
  });

  test('is deleted by anonymization', async () => {
    const { admin, unit, id } = await createRecord();
    await readBody(uploadPhoto(admin, id));
    await readBody(admin.post(`/people/${id}/archive`));
    await readBody(admin.post(`/people/${id}/anonymize`));
    expect(await listFiles(unit)).toEqual([]);
  });

  test.each([
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['an empty file', Buffer.alloc(0)],
    ['a PNG over 1 MB', Buffer.concat([testPhoto.content, Buffer.alloc(1024 * 1024)])],
  ])('is refused when it is %s', async (_label, content) => {
    const { admin, id } = await createRecord();
    expect((await uploadPhoto(admin, id, { name: 'photo.png', content })).body.code).toBe(
      'photo_unsupported',
    );
  });
});

describe('archivePerson', () => {
  test('keeps a person whom deletePerson would delete', async () => {
    const { admin, id } = await createRecord();
    await readBody(admin.post(`/people/${id}/archive`));
    expect((await readBody(admin.get('/people?archived=true'))).items).toMatchObject([{ id }]);
  });

  test("frees the student's seats", async () => {
    const { admin, id } = await createRecord();
    await createTestEnrolment(admin, { classId: (await createTestClass(admin)).id, studentId: id });
    await readBody(admin.post(`/people/${id}/archive`));
    expect((await readBody(admin.get(`/enrolments?studentId=${id}&status=active`))).items).toEqual([]);
  });
});

describe('previewPersonDeletion', () => {
  test('is true for a person who has no records', async () => {
    const { admin, id } = await createRecord();
    expect(await readBody(admin.get(`/people/${id}/deletion-preview`))).toEqual({ isDeletable: true });
  });

  test('is false for a person who has an invoice', async () => {
    const { admin, id } = await createRecord();
    await createTestInvoice(admin, id);
    expect(await readBody(admin.get(`/people/${id}/deletion-preview`))).toEqual({ isDeletable: false });
  });

  test('changes nothing', async () => {
    const { admin, id } = await createRecord();
    await readBody(admin.get(`/people/${id}/deletion-preview`));
    expect((await readBody(admin.get(`/people/${id}`))).archivedAt).toBeNull();
  });
});

describe('raiseAdultReviewTasks', () => {
  async function listRaisedTasks(admin) {
    await raiseAdultReviewTasks(server.createContext());
    return (await readBody(admin.get('/tasks'))).items;
  }

  test.each([
    ['turns 18 today', { birthDate: '2009-03-10', guardianName: 'Paula' }, 1],
    ['turned 18 last week', { birthDate: '2009-03-03', guardianName: 'Paula' }, 1],
    ['turns 18 tomorrow', { birthDate: '2009-03-11', guardianName: 'Paula' }, 0],
    ['turns 19 today', { birthDate: '2008-03-10', guardianName: 'Paula' }, 0],
    ['has no guardian', { birthDate: '2009-03-10' }, 0],
  ])('for a student who %s (%j) raises %i tasks', async (_label, student, expectedCount) => {
    const { admin } = await createRecord(student);
    expect(await listRaisedTasks(admin)).toHaveLength(expectedCount);
  });

  test('does not raise a deleted task again', async () => {
    const { admin } = await createRecord({ birthDate: '2009-03-10', guardianName: 'Paula' });
    const [task] = await listRaisedTasks(admin);
    await readBody(admin.delete(`/tasks/${task.id}`));
    expect(await listRaisedTasks(admin)).toEqual([]);
  });
});

test("an activity has its date in the unit's time zone", async () => {
  const { admin } = await createTestSchool(server, { timeZone: 'Pacific/Kiritimati' });
  await createTestStudent(admin);
  expect((await readBody(admin.get('/activities'))).items).toMatchObject([{ date: '2027-03-11' }]);
});
