import { describe, expect, test } from 'vitest';
import { getTranscriptItem } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { readLinkedFile } from '../factories/documents.js';
import { createNotifiedClass, listNotificationKinds } from '../factories/notifications.js';
import { createTestStudent } from '../factories/people.js';
import { readPdfPages, readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const record = {
  listening: 'B1',
  reading: 'B1',
  speaking: 'A2',
  writing: 'A2',
  comment: 'Follows films now.',
};

/** Bruno has `record`, and his sister has none. */
async function createAssessedClass() {
  const school = await createNotifiedClass(server);
  const { admin, guardian, classId, bruno } = school;
  const saveSkills = (change: object, id = classId) =>
    admin.put(`/classes/${id}/skills`, { records: [{ studentId: bruno.id, ...change }] });
  await readBody(saveSkills(record));
  return {
    ...school,
    saveSkills,
    listTerms: async () => (await readBody(guardian.get(`/students/${bruno.id}/progress`))).terms,
    listDocuments: async () => (await readBody(guardian.get('/documents'))).items,
  };
}

async function createClosedClass(change = {}) {
  const school = await createAssessedClass();
  await readBody(school.saveSkills(change));
  await readBody(school.admin.post(`/classes/${school.classId}/close`, {}));
  await server.runJobs();
  return school;
}

describe('saveSkills', () => {
  test("stores a whole class in one of its teacher's requests", async () => {
    const { teacher, classId, bruno, clara } = await createNotifiedClass(server);
    const records = [bruno, clara].map(({ id }) => ({ studentId: id, ...record }));
    const { students } = await readBody(teacher.put(`/classes/${classId}/skills`, { records }));
    expect(students).toMatchObject([{ record }, { record }]);
  });

  test('keeps the fields that it omits', async () => {
    const { saveSkills } = await createAssessedClass();
    const { students } = await readBody(saveSkills({ speaking: 'B1', writing: null }));
    expect(students[0].record).toEqual({ ...record, speaking: 'B1', writing: null });
  });

  test('deletes a record whose fields are all cleared', async () => {
    const { saveSkills, listTerms } = await createAssessedClass();
    await readBody(
      saveSkills({ listening: null, reading: null, speaking: null, writing: null, comment: '' }),
    );
    expect(await listTerms()).toEqual([]);
  });

  test('returns 400 for a student of another class', async () => {
    const { admin, saveSkills } = await createAssessedClass();
    const { id: studentId } = await createTestStudent(admin);
    expect((await saveSkills({ studentId, reading: 'A1' })).status).toBe(400);
  });

  test('returns 409 class_closed after closing', async () => {
    const { saveSkills } = await createClosedClass();
    expect((await saveSkills({ reading: 'C1' })).body.code).toBe('class_closed');
  });
});

describe('getProgress', () => {
  async function assessInSecondClass(classOverrides: object) {
    const { admin, bruno, saveSkills, listTerms } = await createAssessedClass();
    const slots = [{ weekday: 5, start: '18:00', minutes: 90 }];
    const { id: classId } = await createTestClass(admin, { slots, ...classOverrides });
    await createTestEnrolment(admin, { classId, studentId: bruno.id });
    await readBody(saveSkills({ listening: 'B2' }, classId));
    return (await listTerms())[0].skills[0];
  }

  test('gives B1, B1, A2 and A2 the level A2, working towards B1', async () => {
    const { listTerms } = await createAssessedClass();
    expect(await listTerms()).toMatchObject([{ level: 'A2', nextLevel: 'B1' }]);
  });

  test('compares a skill with the previous term', async () => {
    const skill = await assessInSecondClass({ startDate: '2027-08-01', endDate: '2027-11-30' });
    expect(skill).toMatchObject({ level: 'B2', previousLevel: 'B1' });
  });

  test('does not compare it with a class taken at the same time', async () => {
    const skill = await assessInSecondClass({ name: 'Spanish A1', startDate: '2027-03-01' });
    expect(skill).toMatchObject({ level: 'B2', previousLevel: null });
  });
});

describe('the transcript', () => {
  test('has the levels and the comment', async () => {
    const { guardian, bruno } = await createAssessedClass();
    expect((await getTranscriptItem(guardian, bruno.id)).skills).toEqual(record);
  });

  test('prints the levels', async () => {
    const { guardian, bruno } = await createAssessedClass();
    const { body } = await guardian.get(`/students/${bruno.id}/transcript/pdf`);
    expect(await readPdfText(body)).toContain('English B1 B1 B1 A2 A2');
  });
});

describe('the progress report', () => {
  test('is shared at closing, for each student with a record', async () => {
    const { bruno, listDocuments } = await createClosedClass();
    expect(await listDocuments()).toMatchObject([{ kind: 'progress_report', studentId: bruno.id }]);
  });

  test('is announced to the family', async () => {
    const { guardian } = await createClosedClass();
    expect(await listNotificationKinds(guardian)).toContain('progress_report');
  });

  test('is withdrawn by reopening', async () => {
    const { admin, classId, listDocuments } = await createClosedClass();
    await readBody(admin.post(`/classes/${classId}/reopen`));
    expect(await listDocuments()).toEqual([]);
  });

  test('describes the levels on one page, with a comment of 300 lines', async () => {
    const { admin, listDocuments } = await createClosedClass({ comment: 'W\n'.repeat(300) });
    const [{ id }] = await listDocuments();
    expect(await readPdfPages(await readLinkedFile(server, admin, id))).toEqual([
      expect.stringContaining('Understands articles and letters on everyday subjects.'),
    ]);
  });
});
