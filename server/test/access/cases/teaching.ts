import { EARLY_MARK_TIME } from '../../factories/attendance.js';
import { createTestClass, createTestEnrolment, listTestLessons } from '../../factories/classes.js';
import { createScoredAssessment } from '../../factories/grades.js';
import { readBody } from '../../support/testClient.js';
import type { AccessCases } from '../accessFixture.js';

async function createRecords({ admin, teacherPerson, studentPerson }) {
  const studentId = studentPerson.id;
  const { id: classId } = await createTestClass(admin, { teacherId: teacherPerson.id });
  await createTestEnrolment(admin, { classId, studentId });
  const [lesson] = await listTestLessons(admin, classId, { from: '2027-03-10' });
  const assessment = await createScoredAssessment(admin, classId, { [studentId]: 2 });
  return { classId, studentId, lessonId: lesson.id, assessmentId: assessment.id };
}

/** A case whose path holds the record's `idName`. */
function defineRecordCase(idName: string, createBody?: (studentId: string) => object): AccessCases[string] {
  return async (owners) => {
    const records = await createRecords(owners);
    return { params: { id: records[idName] }, body: createBody?.(records.studentId) };
  };
}

/** A case whose response lists the records' `idNames`. */
function defineListCase(idNames: string[]): AccessCases[string] {
  return async (owners) => {
    const records = await createRecords(owners);
    return { privateIds: idNames.map((idName) => records[idName]) };
  };
}

export const accessCases: AccessCases = {
  getRoster: defineRecordCase('lessonId'),
  saveAttendance: defineRecordCase('lessonId', (studentId) => ({
    marks: [{ studentId, mark: 'present', updatedAt: EARLY_MARK_TIME }],
  })),
  undoAttendance: defineRecordCase('lessonId'),
  getTeacherSchedule: defineListCase(['classId', 'lessonId', 'studentId']),
  listAttendanceRecords: defineRecordCase('studentId'),
  listGradebooks: defineListCase(['classId']),
  getGradebook: defineRecordCase('classId'),
  createAssessment: defineRecordCase('classId', () => ({ title: 'Quiz', weight: 1, date: '2027-03-10' })),
  updateAssessment: defineRecordCase('assessmentId', () => ({ weight: 2 })),
  deleteAssessment: defineRecordCase('assessmentId'),
  getScoreSheet: defineRecordCase('assessmentId'),
  saveGrades: defineRecordCase('assessmentId', (studentId) => ({ grades: [{ studentId, score: 8 }] })),
  listStudentScores: defineRecordCase('studentId'),
  getTranscript: defineRecordCase('studentId'),
  getTranscriptPdf: defineRecordCase('studentId'),
  getSkillSheet: defineRecordCase('classId'),
  saveSkills: defineRecordCase('classId', (studentId) => ({
    records: [{ studentId, reading: 'B1', comment: 'Good' }],
  })),
  getProgress: defineRecordCase('studentId'),
  async getProgressReport(owners) {
    const { classId, studentId } = await createRecords(owners);
    await readBody(
      owners.admin.put(`/classes/${classId}/skills`, { records: [{ studentId, reading: 'B1' }] }),
    );
    return { params: { id: studentId, classId } };
  },
  listAtRiskStudents: defineListCase(['studentId']),
};
