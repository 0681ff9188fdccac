import { readBody } from '../support/testClient.js';
import type { TestUser } from './users.js';

export function createTestAssessment(user: TestUser, classId: string, overrides = {}) {
  const input = { title: 'Speaking test', weight: 1, date: '2027-03-08', ...overrides };
  return readBody(user.post(`/classes/${classId}/assessments`, input));
}

export function saveTestScores(
  user: TestUser,
  assessmentId: string,
  scoreByStudentId: Record<string, number | null>,
) {
  const grades = Object.entries(scoreByStudentId).map(([studentId, score]) => ({ studentId, score }));
  return readBody(user.put(`/assessments/${assessmentId}/grades`, { grades }));
}

/** Creates an assessment with scores, and returns its score sheet. */
export async function createScoredAssessment(
  user: TestUser,
  classId: string,
  scoreByStudentId: Record<string, number | null>,
  overrides = {},
) {
  const assessment = await createTestAssessment(user, classId, overrides);
  return saveTestScores(user, assessment.id, scoreByStudentId);
}
