import { describe, expect, test } from 'vitest';
import { createTestClass, createTestEnrolment, markTestLesson } from '../factories/classes.js';
import { createTestStudent } from '../factories/people.js';
import { createTestSchool, updateTestSettings } from '../factories/users.js';
import { readPdfText } from '../support/readPdf.js';
import { createTestClient, readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** One student, in a class with four lessons of 90 minutes up to today. */
async function createClosingFixture() {
  const { unit, admin } = await createTestSchool(server);
  const { id: classId } = await createTestClass(admin, { startDate: '2027-03-01' });
  const enrolment = await createTestEnrolment(admin, { classId, startDate: '2027-03-01' });
  const { studentId } = enrolment;
  return {
    unit,
    admin,
    classId,
    studentId,
    /** An undefined score leaves a blank. Returns the pair that a resolution needs. */
    async addAssessment(weight: number, score?: number) {
      const body = { title: 'Test', weight, date: '2027-03-08' };
      const { id } = await readBody(admin.post(`/classes/${classId}/assessments`, body));
      if (score !== undefined)
        await readBody(admin.put(`/assessments/${id}/grades`, { grades: [{ studentId, score }] }));
      return { studentId, assessmentId: id };
    },
    async markLessons(marks: string[]) {
      const dates = ['2027-03-01', '2027-03-03', '2027-03-08', '2027-03-10'];
      for (const [index, mark] of marks.entries()) await markTestLesson(admin, enrolment, dates[index], mark);
    },
    closeClass: (resolutions = []) => readBody(admin.post(`/classes/${classId}/close`, { resolutions })),
    getEnrolment: async () => (await readBody(admin.get('/enrolments').query({ studentId }))).items[0],
    /** Runs the certificate job first. */
    async listDocuments() {
      await server.runJobs();
      return (await readBody(admin.get('/documents').query({ studentId }))).items;
    },
  };
}

describe('closeClass', () => {
  test('returns 409 blank_scores_unresolved while a blank has no resolution', async () => {
    const { admin, classId, addAssessment } = await createClosingFixture();
    await addAssessment(1);
    const response = await admin.post(`/classes/${classId}/close`, {});
    expect(response.body).toMatchObject({ code: 'blank_scores_unresolved', details: { count: 1 } });
  });

  test.each([
    ['exempt', { finalGrade: 8, result: 'passed' }],
    ['zero', { finalGrade: 3.2, result: 'failed' }],
  ])(
    'score 8 at weight 2 and a blank at weight 3 resolved as %s gives %j',
    async (resolution, expectedOutcome) => {
      const { addAssessment, closeClass, getEnrolment } = await createClosingFixture();
      await addAssessment(2, 8);
      await closeClass([{ ...(await addAssessment(3)), resolution }]);
      expect(await getEnrolment()).toMatchObject({ ...expectedOutcome, status: 'finished' });
    },
  );

  test('passes a grade that rounds to the passing grade', async () => {
    const { addAssessment, closeClass } = await createClosingFixture();
    await addAssessment(1, 5.95);
    expect((await closeClass()).results).toMatchObject([{ finalGrade: 6, result: 'passed' }]);
  });

  test.each([
    [75, 'passed'],
    [75.1, 'failed'],
  ])(
    'minimumAttendancePct %d makes an attendancePct of 75 %s',
    async (minimumAttendancePct, expectedResult) => {
      const { unit, markLessons, closeClass } = await createClosingFixture();
      await updateTestSettings(server, unit.id, { minimumAttendancePct });
      await markLessons(['present', 'present', 'late', 'absent']);
      expect((await closeClass()).results).toMatchObject([{ attendancePct: 75, result: expectedResult }]);
    },
  );

  test('gives no result to a student with neither a score nor a held lesson', async () => {
    const { closeClass } = await createClosingFixture();
    expect((await closeClass()).results).toMatchObject([{ result: null }]);
  });

  test('attaches a PDF certificate with the name, level and hours to a student who passed', async () => {
    const { admin, addAssessment, closeClass, listDocuments } = await createClosingFixture();
    await addAssessment(1, 9);
    await closeClass();
    const [certificate] = await listDocuments();
    const url = new URL((await readBody(admin.get(`/documents/${certificate.id}/link`))).url);
    const content = await readBody(
      createTestClient(server)
        .get(url.pathname + url.search)
        .responseType('blob'),
    );
    expect(await readPdfText(content)).toContain(
      'Ana Ribeiro has passed English B1, level B1, a course of 4.5 hours',
    );
  });

  test('attaches no certificate to a student who failed', async () => {
    const { addAssessment, closeClass, listDocuments } = await createClosingFixture();
    await addAssessment(1, 5);
    await closeClass();
    expect(await listDocuments()).toEqual([]);
  });

  test('cancels the lessons that have not started', async () => {
    const { admin, classId, closeClass } = await createClosingFixture();
    await closeClass();
    expect(await readBody(admin.get(`/classes/${classId}`))).toMatchObject({
      status: 'closed',
      lessonCount: 3,
    });
  });

  test('a closed class returns 409 class_closed to an enrolment', async () => {
    const { admin, classId, closeClass } = await createClosingFixture();
    await closeClass();
    const response = await admin.post('/enrolments', {
      classId,
      studentId: (await createTestStudent(admin)).id,
    });
    expect(response.body.code).toBe('class_closed');
  });
});

describe('previewClosing', () => {
  async function previewZeroResolution() {
    const { admin, classId, addAssessment } = await createClosingFixture();
    await addAssessment(2, 8);
    const resolutions = [{ ...(await addAssessment(3)), resolution: 'zero' }];
    const previewClosing = (body) => readBody(admin.post(`/classes/${classId}/closing-preview`, body));
    return { preview: await previewClosing({ resolutions }), previewClosing };
  }

  test('applies the resolutions to the results', async () => {
    const { preview } = await previewZeroResolution();
    expect(preview.results).toMatchObject([{ finalGrade: 3.2, isGradeBelowMinimum: true }]);
  });

  test('stores no resolution', async () => {
    const { previewClosing } = await previewZeroResolution();
    expect((await previewClosing({})).blankScores).toHaveLength(1);
  });
});

describe('reopenClass', () => {
  /** A class closed before its last day, whose one student passed and has a certificate. */
  async function createClosedClass() {
    const fixture = await createClosingFixture();
    await fixture.addAssessment(1, 9);
    await fixture.closeClass();
    await server.runJobs();
    const { admin, classId, studentId } = fixture;
    return {
      ...fixture,
      archiveStudent: () => readBody(admin.delete(`/people/${studentId}`)),
      reopenClass: () => readBody(admin.post(`/classes/${classId}/reopen`)),
    };
  }

  async function createReopenedClass() {
    const fixture = await createClosedClass();
    return { ...fixture, schoolClass: await fixture.reopenClass() };
  }

  test('reactivates the enrolments and clears their results', async () => {
    const { getEnrolment } = await createReopenedClass();
    expect(await getEnrolment()).toMatchObject({
      status: 'active',
      endDate: null,
      finalGrade: null,
      result: null,
    });
  });

  test('keeps the result of a student who was archived after closing', async () => {
    const { archiveStudent, reopenClass, getEnrolment } = await createClosedClass();
    await archiveStudent();
    await reopenClass();
    expect(await getEnrolment()).toMatchObject({ status: 'finished', finalGrade: 9, result: 'passed' });
  });

  test('keeps the certificate of a student who was archived after closing', async () => {
    const { archiveStudent, reopenClass, listDocuments } = await createClosedClass();
    await archiveStudent();
    await reopenClass();
    expect(await listDocuments()).toHaveLength(1);
  });

  test("leaves an archived student off a new assessment's sheet", async () => {
    const { admin, archiveStudent, reopenClass, addAssessment } = await createClosedClass();
    await archiveStudent();
    await reopenClass();
    const { assessmentId } = await addAssessment(1);
    expect((await readBody(admin.get(`/assessments/${assessmentId}/grades`))).grades).toEqual([]);
  });

  test('gives no seat to a student who has left', async () => {
    const { admin, studentId, reopenClass } = await createClosedClass();
    await readBody(admin.patch(`/people/${studentId}`, { status: 'left' }));
    expect(await reopenClass()).toMatchObject({ studentCount: 0 });
  });

  test('reactivates a student who has left when the class has ended, so that a grade can be corrected', async () => {
    const { admin, classId, studentId, closeClass, getEnrolment } = await createClosingFixture();
    await readBody(admin.patch(`/classes/${classId}`, { endDate: '2027-03-08' }));
    await closeClass();
    await readBody(admin.patch(`/people/${studentId}`, { status: 'left' }));
    await readBody(admin.post(`/classes/${classId}/reopen`));
    expect(await getEnrolment()).toMatchObject({ status: 'active' });
  });

  test('closing again attaches no certificate to an anonymized student', async () => {
    const { admin, studentId, archiveStudent, reopenClass, closeClass, listDocuments } =
      await createClosedClass();
    await archiveStudent();
    await readBody(admin.post(`/people/${studentId}/anonymize`));
    await reopenClass();
    await closeClass();
    expect(await listDocuments()).toEqual([]);
  });

  test('withdraws the certificates', async () => {
    const { listDocuments } = await createReopenedClass();
    expect(await listDocuments()).toEqual([]);
  });

  test('a certificate job that runs after the reopening attaches nothing', async () => {
    const { admin, classId, addAssessment, closeClass, listDocuments } = await createClosingFixture();
    await addAssessment(1, 9);
    await closeClass();
    await readBody(admin.post(`/classes/${classId}/reopen`));
    expect(await listDocuments()).toEqual([]);
  });

  test('two closings before the certificate job runs attach one certificate', async () => {
    const { admin, classId, addAssessment, closeClass, listDocuments } = await createClosingFixture();
    await addAssessment(1, 9);
    await closeClass();
    await readBody(admin.post(`/classes/${classId}/reopen`));
    await closeClass();
    expect(await listDocuments()).toHaveLength(1);
  });

  test('restores the lessons that closing cancelled', async () => {
    const { schoolClass } = await createReopenedClass();
    expect(schoolClass).toMatchObject({ status: 'running', lessonCount: 36 });
  });

  test('records an activity with the actor', async () => {
    const { admin } = await createReopenedClass();
    const { items } = await readBody(admin.get('/activities').query({ limit: 1 }));
    expect(items).toMatchObject([{ type: 'class_reopened', actorName: 'Test admin' }]);
  });
});
