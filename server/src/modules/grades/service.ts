import type { UnitContext } from '../../context.js';
import { InvalidFieldError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page, type PageQuery } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { assertGroupClass, getOpenClassRow } from '../classes/index.js';
import { createNotifications } from '../notifications/index.js';
import { findGradebook, findGradebookSummaries } from './gradebookQueries.js';
import {
  deleteAssessmentRow,
  findAssessment,
  findEnrolledStudentIds,
  findGrades,
  findScoreSheet,
  insertAssessment,
  lockAssessmentRow,
  replaceGrades,
  updateAssessmentRow,
} from './queries.js';
import type {
  Assessment,
  CreateAssessmentInput,
  Gradebook,
  GradebookSummary,
  GradeInput,
  ScoreSheet,
  UpdateAssessmentInput,
} from './schemas.js';

type ClassAssessment = Assessment & { className: string };

export async function listGradebooks(
  context: UnitContext,
  query: PageQuery,
): Promise<Page<GradebookSummary>> {
  const rows = await findGradebookSummaries(context, query);
  return toPage(rows, query.limit, (row) => [row.isClassClosed, row.searchName, row.classId]);
}

export async function getGradebook(context: UnitContext, classId: string): Promise<Gradebook> {
  const gradebook = await findGradebook(context, classId);
  if (!gradebook) throw new NotFoundError('class', classId);
  return gradebook;
}

export async function getScoreSheet(context: UnitContext, assessmentId: string): Promise<ScoreSheet> {
  const scoreSheet = await findScoreSheet(context, assessmentId);
  if (!scoreSheet) throw new NotFoundError('assessment', assessmentId);
  return scoreSheet;
}

async function getAssessment(context: UnitContext, id: string): Promise<Assessment> {
  const assessment = await findAssessment(context, id);
  if (!assessment) throw new NotFoundError('assessment', id);
  return assessment;
}

async function getEditableAssessment(context: UnitContext, id: string): Promise<ClassAssessment> {
  const assessment = await getAssessment(context, id);
  const { name } = await getOpenClassRow(context, assessment.classId);
  return { ...assessment, className: name };
}

function recordAssessmentActivity(
  context: UnitContext,
  type: Activity['type'],
  { id, classId, className, title }: ClassAssessment,
): Promise<void> {
  const record =
    type === 'assessment_deleted'
      ? ({ entity: 'class', entityId: classId } as const)
      : ({ entity: 'assessment', entityId: id } as const);
  return recordActivity(context, { type, parameters: { className, title }, ...record });
}

function publishGradeChanges(
  context: UnitContext,
  { id, classId }: Assessment,
  studentIds: string[],
): Promise<void> {
  const unitId = context.unit.id;
  return publishEvents(
    context,
    studentIds.map((studentId) => ({ type: 'grade', unitId, studentId, classId, assessmentId: id })),
  );
}

/** Adding, reweighting or deleting an assessment can change the final grade of every student in the class. */
async function recordAssessmentChange(
  context: UnitContext,
  type: Activity['type'],
  assessment: ClassAssessment,
): Promise<void> {
  await recordAssessmentActivity(context, type, assessment);
  await publishGradeChanges(context, assessment, await findEnrolledStudentIds(context, assessment.classId));
}

export async function createAssessment(
  context: UnitContext,
  classId: string,
  input: CreateAssessmentInput,
): Promise<Assessment> {
  const { name, isPrivate } = await getOpenClassRow(context, classId);
  assertGroupClass({ id: classId, isPrivate });
  const { id } = await insertAssessment(context, classId, input);
  const assessment = await getAssessment(context, id);
  await recordAssessmentChange(context, 'assessment_created', { ...assessment, className: name });
  return assessment;
}

export async function updateAssessment(
  context: UnitContext,
  id: string,
  input: UpdateAssessmentInput,
): Promise<Assessment> {
  const { className, date } = await getEditableAssessment(context, id);
  const isRedated = input.date !== undefined && input.date !== date;
  await updateAssessmentRow(context, id, { ...input, ...(isRedated && { lessonNumber: null }) });
  const assessment = await getAssessment(context, id);
  await recordAssessmentChange(context, 'assessment_updated', { ...assessment, className });
  return assessment;
}

/** Deletes the assessment with its scores. */
export async function deleteAssessment(context: UnitContext, id: string): Promise<void> {
  const assessment = await getEditableAssessment(context, id);
  await deleteAssessmentRow(context, id);
  await recordAssessmentChange(context, 'assessment_deleted', assessment);
}

async function assertStudentsEnrolled(
  context: UnitContext,
  classId: string,
  grades: GradeInput[],
): Promise<void> {
  const enrolledStudentIds = new Set(await findEnrolledStudentIds(context, classId));
  for (const [index, { studentId }] of grades.entries()) {
    if (enrolledStudentIds.has(studentId)) continue;
    const message = `studentId ${studentId} has no enrolment in classId ${classId}`;
    throw new InvalidFieldError(`grades.${index}.studentId`, 'not_enrolled', message);
  }
}

/** A notification shows the current score, so a correction needs no second one. */
async function notifyNewScores(
  context: UnitContext,
  { id, title, className }: ClassAssessment,
  studentIds: string[],
): Promise<void> {
  if (studentIds.length === 0) return;
  await createNotifications(context, [
    {
      kind: 'grade',
      eventKey: `grade:${id}`,
      audience: { studentIds },
      parameters: { title, className },
      record: { type: 'assessment', id },
    },
  ]);
}

/** Changes only the students in `grades`. */
export async function saveGrades(
  context: UnitContext,
  id: string,
  grades: GradeInput[],
): Promise<ScoreSheet> {
  await lockAssessmentRow(context, id);
  const assessment = await getEditableAssessment(context, id);
  await assertStudentsEnrolled(context, assessment.classId, grades);
  const storedScores = new Map(
    (await findGrades(context, id)).map((grade) => [grade.studentId, grade.score]),
  );
  await replaceGrades(context, id, grades);

  // The app saves score by score, so only the first score and later corrections are logged.
  const hasCorrection = grades.some(
    ({ studentId, score }) => storedScores.has(studentId) && storedScores.get(studentId) !== score,
  );
  const hasFirstScore = storedScores.size === 0 && grades.some(({ score }) => score !== null);
  if (hasFirstScore) await recordAssessmentActivity(context, 'scores_entered', assessment);
  if (hasCorrection) await recordAssessmentActivity(context, 'scores_corrected', assessment);
  const newGrades = grades.filter(
    ({ studentId, score }) => score !== null && (storedScores.get(studentId) ?? null) === null,
  );
  await notifyNewScores(
    context,
    assessment,
    newGrades.map(({ studentId }) => studentId),
  );
  const studentIds = grades.map((grade) => grade.studentId);
  await publishGradeChanges(context, assessment, studentIds);
  return getScoreSheet(context, id);
}
