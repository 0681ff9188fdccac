export { selectBlankScores } from './blankScoreQueries.js';
export { resolveBlankScores } from './blankScoreService.js';
export { finalGrade, selectFinalGrades, selectResultGrade, selectScores } from './finalGradeQueries.js';
export { studentScoreSchema } from './schemas.js';
export { carryTranscript } from './transcriptQueries.js';
export { getTranscript, listStudentScores } from './transcriptService.js';
export { deleteUnenrolledScores } from './queries.js';
