import { describe, expect, test } from 'vitest';
import { resolveBlankScores } from '../../src/modules/grades/blankScoreService.js';
import { createTestClassroom, getTranscriptItem, saveTestMarkSeries } from '../factories/attendance.js';
import { createTestClass, createTestEnrolment } from '../factories/classes.js';
import { createScoredAssessment, createTestAssessment, saveTestScores } from '../factories/grades.js';
import { createTestStudent } from '../factories/people.js';
import { readPdfText } from '../support/readPdf.js';
import { readBody } from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Gives the first student one assessment per `[score, weight]`. */
async function createGradedClassroom(scores: [number | null, number][] = []) {
  const classroom = await createTestClassroom(server);
  const { teacher, classId } = classroom;
  const [ana, bruno] = classroom.students;
  const assessments = [];
  for (const [score, weight] of scores) {
    assessments.push(await createScoredAssessment(teacher, classId, { [ana.id]: score }, { weight }));
  }
  return { ...classroom, ana, bruno, assessments };
}

describe('final grade', () => {
  test.each([
    {
      scores: [
        [8, 2],
        [null, 3],
      ],
      finalGrade: 8,
      isProvisional: true,
    },
    {
      scores: [
        [8, 2],
        [0, 3],
      ],
      finalGrade: 3.2,
      isProvisional: false,
    },
    {
      scores: [
        [8.1, 1],
        [8.2, 1],
      ],
      finalGrade: 8.2,
      isProvisional: false,
    },
    {
      scores: [
        [7.44, 1],
        [7.45, 1],
      ],
      finalGrade: 7.4,
      isProvisional: false,
    },
    { scores: [[null, 1]], finalGrade: null, isProvisional: false },
  ])('is $finalGrade for [score, weight] pairs $scores', async ({ scores, ...expectedItem }) => {
    const { admin, ana } = await createGradedClassroom(scores);
    expect(await getTranscriptItem(admin, ana.id)).toMatchObject(expectedItem);
  });

  test('leaves out an exemption and is no longer provisional', async () => {
    const { teacher, ana, assessments } = await createGradedClassroom([
      [8, 2],
      [null, 3],
    ]);
    const grades = [{ studentId: ana.id, score: null, isExempt: true }];
    const sheet = await readBody(teacher.put(`/assessments/${assessments[1].id}/grades`, { grades }));
    expect(sheet.grades[0]).toMatchObject({ isExempt: true, finalGrade: 8, isProvisional: false });
  });

  test('follows a changed weight', async () => {
    const { admin, teacher, ana, assessments } = await createGradedClassroom([
      [10, 1],
      [6, 1],
    ]);
    await readBody(teacher.patch(`/assessments/${assessments[0].id}`, { weight: 3 }));
    expect((await getTranscriptItem(admin, ana.id)).finalGrade).toBe(9);
  });

  test('drops the scores of a deleted assessment', async () => {
    const { admin, teacher, ana, assessments } = await createGradedClassroom([
      [10, 1],
      [6, 1],
    ]);
    await readBody(teacher.delete(`/assessments/${assessments[0].id}`));
    expect((await getTranscriptItem(admin, ana.id)).finalGrade).toBe(6);
  });

  test('resolveBlankScores fills a blank and keeps an entered score', async () => {
    const { admin, classId, ana, assessments } = await createGradedClassroom([
      [8, 2],
      [null, 3],
    ]);
    const resolutions = assessments.map(({ id }) => ({
      assessmentId: id,
      studentId: ana.id,
      resolution: 'zero',
    }));
    await resolveBlankScores(await admin.createContext(), classId, resolutions);
    expect((await getTranscriptItem(admin, ana.id)).finalGrade).toBe(3.2);
  });
});

describe('saveGrades', () => {
  test('changes only the listed students and returns the class average', async () => {
    const { teacher, bruno, assessments } = await createGradedClassroom([[8, 1]]);
    const sheet = await saveTestScores(teacher, assessments[0].id, { [bruno.id]: 6.5 });
    expect(sheet).toMatchObject({ averageScore: 7.3, grades: [{ score: 8 }, { score: 6.5 }] });
  });

  test('a null score makes the score blank again', async () => {
    const { teacher, ana, assessments } = await createGradedClassroom([[8, 1]]);
    const sheet = await saveTestScores(teacher, assessments[0].id, { [ana.id]: null });
    expect(sheet).toMatchObject({ averageScore: null, blankCount: 2 });
  });

  test.each([10.5, -1, 7.555, '7'])('returns 400 for score %s', async (score) => {
    const { teacher, ana, assessments } = await createGradedClassroom([[8, 1]]);
    const grades = [{ studentId: ana.id, score }];
    expect((await teacher.put(`/assessments/${assessments[0].id}/grades`, { grades })).status).toBe(400);
  });

  test('returns 400 and stores nothing when a student is not in the class', async () => {
    const { admin, teacher, ana, assessments } = await createGradedClassroom([[8, 1]]);
    const outsider = await createTestStudent(admin);
    const grades = [ana, outsider].map(({ id }) => ({ studentId: id, score: 5 }));
    const response = await teacher.put(`/assessments/${assessments[0].id}/grades`, { grades });
    expect([response.status, (await getTranscriptItem(admin, ana.id)).finalGrade]).toEqual([400, 8]);
  });

  test('returns 409 class_closed for a closed class', async () => {
    const { teacher, classId, assessments } = await createGradedClassroom([[8, 1]]);
    await server.database
      .updateTable('classes')
      .set({ closedAt: new Date() })
      .where('id', '=', classId)
      .execute();
    const response = await teacher.put(`/assessments/${assessments[0].id}/grades`, { grades: [] });
    expect([response.status, response.body.code]).toEqual([409, 'class_closed']);
  });

  test('logs the first score and a correction, but not the scores between', async () => {
    const { admin, teacher, ana, bruno, assessments } = await createGradedClassroom([[8, 1]]);
    await saveTestScores(teacher, assessments[0].id, { [bruno.id]: 7 });
    await saveTestScores(teacher, assessments[0].id, { [ana.id]: 9 });
    const { items } = await readBody(admin.get('/activities').query({ entityId: assessments[0].id }));
    expect(items.map((activity) => activity.type)).toEqual([
      'scores_corrected',
      'scores_entered',
      'assessment_created',
    ]);
  });
});

test.each([0, -2])('createAssessment returns 400 for weight %s', async (weight) => {
  const { teacher, classId } = await createGradedClassroom();
  const response = await teacher.post(`/classes/${classId}/assessments`, {
    title: 'Quiz',
    weight,
    date: '2027-03-10',
  });
  expect(response.status).toBe(400);
});

describe('gradebooks', () => {
  test("getGradebook gives each student's final grade and attendance", async () => {
    const { teacher, classId, lessons, ana, bruno } = await createGradedClassroom();
    await createScoredAssessment(teacher, classId, { [ana.id]: 9, [bruno.id]: 6 });
    await saveTestMarkSeries(teacher, lessons, ana.id, ['present']);
    expect(await readBody(teacher.get(`/classes/${classId}/gradebook`))).toMatchObject({
      students: [
        { finalGrade: 9, attendancePct: 100 },
        { finalGrade: 6, attendancePct: 0 },
      ],
    });
  });

  test("getGradebook gives the class's averages", async () => {
    const { teacher, classId, lessons, ana, bruno } = await createGradedClassroom();
    await createScoredAssessment(teacher, classId, { [ana.id]: 9, [bruno.id]: 6 });
    await saveTestMarkSeries(teacher, lessons, ana.id, ['present']);
    expect(await readBody(teacher.get(`/classes/${classId}/gradebook`))).toMatchObject({
      averageGrade: 7.5,
      attendancePct: 50,
    });
  });

  test('dueScoreCount leaves out assessments dated after today', async () => {
    const { teacher, classId } = await createGradedClassroom([[8, 1]]);
    await createTestAssessment(teacher, classId, { date: '2027-03-11' });
    const { items } = await readBody(teacher.get('/gradebooks'));
    expect(items).toMatchObject([{ assessmentCount: 2, dueScoreCount: 1 }]);
  });

  test('listGradebooks pages by name', async () => {
    const { admin, teacher } = await createGradedClassroom();
    await createTestClass(admin, { name: 'Spanish A1', teacherId: teacher.user.personId });
    const { nextCursor } = await readBody(teacher.get('/gradebooks').query({ limit: 1 }));
    const secondPage = await readBody(teacher.get('/gradebooks').query({ limit: 1, cursor: nextCursor }));
    expect(secondPage.items).toMatchObject([{ className: 'Spanish A1' }]);
  });
});

describe("a student's records", () => {
  test("listStudentScores pages that student's scores only", async () => {
    const { admin, teacher, classId, ana, bruno } = await createGradedClassroom();
    await createScoredAssessment(teacher, classId, { [ana.id]: 7, [bruno.id]: 3 }, { date: '2027-02-10' });
    await createScoredAssessment(teacher, classId, { [ana.id]: 9, [bruno.id]: 4 }, { date: '2027-03-01' });
    const path = `/students/${ana.id}/grades`;
    const firstPage = await readBody(admin.get(path).query({ limit: 1 }));
    const secondPage = await readBody(admin.get(path).query({ cursor: firstPage.nextCursor }));
    expect([...firstPage.items, ...secondPage.items].map((item) => item.score)).toEqual([9, 7]);
  });

  test('the transcript of a student with no enrolment has no items', async () => {
    const { admin } = await createGradedClassroom();
    const { id } = await createTestStudent(admin);
    const transcript = await readBody(admin.get(`/students/${id}/transcript`));
    expect(transcript).toMatchObject({ items: [], averageGrade: null, attendancePct: null });
  });

  test('the transcript omits an enrolment that was cancelled before it started', async () => {
    const { admin, classId } = await createGradedClassroom();
    const { id, studentId } = await createTestEnrolment(admin, { classId, startDate: '2027-04-05' });
    await readBody(admin.post(`/enrolments/${id}/cancel`, {}));
    expect((await readBody(admin.get(`/students/${studentId}/transcript`))).items).toEqual([]);
  });

  test('the transcript keeps a score of an enrolment that was cancelled before it started', async () => {
    const { admin, ana } = await createGradedClassroom([[8, 1]]);
    await readBody(admin.post(`/enrolments/${ana.enrolmentId}/cancel`, { endDate: '2027-01-31' }));
    expect((await getTranscriptItem(admin, ana.id)).finalGrade).toBe(8);
  });

  test('the transcript PDF shows the same figures as the transcript', async () => {
    const { admin, teacher, lessons, ana } = await createGradedClassroom([
      [8.1, 1],
      [8.2, 1],
      [null, 1],
    ]);
    await saveTestMarkSeries(teacher, lessons, ana.id, ['present', 'late', 'absent']);
    const text = await readPdfText(await readBody(admin.get(`/students/${ana.id}/transcript/pdf`)));
    expect(text).toMatch(/Ana Ribeiro.*English B1.*8\.2\* 66\.7%/);
  });
});
