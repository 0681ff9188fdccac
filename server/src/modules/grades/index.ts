export { selectBlankScores } from './blankScoreQueries.js';
export { resolveBlankScores } from './blankScoreService.js';
export { finalGrade, selectFinalGrades, selectResultGrade, selectScores } from './finalGradeQueries.js';
export { carryTranscript } from './transcriptQueries.js';
export {
  deleteUnscoredCourseAssessments,
  insertCourseAssessments,
  rescheduleCourseAssessments,
} from './courseAssessmentQueries.js';
export { createAssessmentSchema, studentScoreSchema } from './schemas.js';
export { getTranscript, listStudentScores } from './transcriptService.js';
export { deleteUnenrolledScores } from './queries.js';
export {
  cefrLevelSchema,
  nullableLevelSchema,
  skillLevelsSchema,
  skillRecordSchema,
  skillSchema,
  type SkillLevels,
  type SkillRecord,
} from './skillSchemas.js';
export { selectSkillRecord } from './transcriptQueries.js';
