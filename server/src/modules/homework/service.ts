import { hasPermission } from '../../access/roles.js';
import { systemActor, type UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { assertClassOpen } from '../classes/index.js';
import { deleteMaterialRows, publishCourseworkChange, shareFile } from '../classMaterials/index.js';
import type { Attachment } from '../files/index.js';
import { createNotifications, withdrawNotifications } from '../notifications/index.js';
import {
  deleteHomeworkRow,
  findHomework,
  findHomeworkPage,
  upsertHomework,
  type HomeworkRow,
  type SubmissionKey,
} from './queries.js';
import {
  MAX_FILE_COUNT,
  type Homework,
  type HomeworkInput,
  type HomeworkQuery,
  type HomeworkSummary,
} from './schemas.js';

function getEventKey(homeworkId: string): string {
  return `homework:${homeworkId}`;
}

export function getCommentEventKey({ homeworkId, studentId }: SubmissionKey): string {
  return `homework_comment:${homeworkId}:${studentId}`;
}

export async function getHomeworkRow(context: UnitContext, id: string): Promise<HomeworkRow> {
  const row = await findHomework(context, 'id', id);
  if (!row) throw new NotFoundError('homework', id);
  return row;
}

function listAllowedActions({ actor }: UnitContext, { closedAt }: HomeworkRow): Homework['allowedActions'] {
  if (closedAt) return [];
  return hasPermission(actor, 'coursework.manage') ? ['review', 'delete'] : ['submit'];
}

export async function getHomework(context: UnitContext, id: string): Promise<Homework> {
  const row = await getHomeworkRow(context, id);
  const previousDueDate = row.chosenDate === row.dueLesson?.date ? null : row.chosenDate;
  return { ...row, previousDueDate, allowedActions: listAllowedActions(context, row) };
}

export async function listHomework(
  context: UnitContext,
  query: HomeworkQuery,
): Promise<Page<HomeworkSummary>> {
  return toPage(await findHomeworkPage(context, query), query.limit, ({ date, id }) => [date, id]);
}

/** The caller has checked the actor's access to the lesson, which can outlast their access to the class. */
function findLessonHomework(context: UnitContext, lessonId: string): Promise<HomeworkRow | undefined> {
  return findHomework({ ...context, actor: systemActor }, 'lessonId', lessonId);
}

async function removeHomework(context: UnitContext, { id, classId, students }: HomeworkRow): Promise<void> {
  await deleteHomeworkRow(context, id);
  const commentKeys = students.map(({ studentId }) => getCommentEventKey({ homeworkId: id, studentId }));
  await withdrawNotifications(context, [getEventKey(id), ...commentKeys]);
  await publishCourseworkChange(context, classId);
}

export async function deleteHomework(context: UnitContext, id: string): Promise<void> {
  const homework = await getHomeworkRow(context, id);
  assertClassOpen({ id: homework.classId, closedAt: homework.closedAt });
  await removeHomework(context, homework);
}

/** Replaces the earlier notification. The text has no due date, because the calendar can change it. */
async function notifyHomework(context: UnitContext, homework: HomeworkRow): Promise<void> {
  const { id, className, text, dueLesson, students } = homework;
  await withdrawNotifications(context, [getEventKey(id)]);
  if (dueLesson && dueLesson.date < context.today) return;
  await createNotifications(context, [
    {
      kind: 'homework',
      eventKey: getEventKey(id),
      audience: { studentIds: students.map(({ studentId }) => studentId) },
      parameters: { className, text },
      record: { type: 'homework', id },
    },
  ]);
}

/** Sets or replaces the homework of a lesson that the caller has locked. Null removes it. */
export async function saveLessonHomework(
  context: UnitContext,
  lessonId: string,
  input: HomeworkInput | null,
): Promise<void> {
  const previous = await findLessonHomework(context, lessonId);
  if (!input) return previous && removeHomework(context, previous);
  if (previous) await deleteMaterialRows(context, input.removedFileIds, previous.id);
  await upsertHomework(context, lessonId, input);
  const homework = await findLessonHomework(context, lessonId);
  if (!homework) throw new NotFoundError('lesson', lessonId);
  if (homework.text !== previous?.text || homework.dueLesson?.id !== previous.dueLesson?.id) {
    await notifyHomework(context, homework);
  }
  await publishCourseworkChange(context, homework.classId);
}

/** For a lesson that the caller has locked. */
export async function attachHomeworkFile(
  context: UnitContext,
  lessonId: string,
  file: Attachment,
): Promise<void> {
  const homework = await findLessonHomework(context, lessonId);
  if (!homework) throw new ConflictError('homework_removed', `lessonId ${lessonId} has no homework`);
  if (homework.files.length >= MAX_FILE_COUNT) {
    throw new ConflictError('homework_file_limit', `homeworkId ${homework.id} has ${MAX_FILE_COUNT} files`);
  }
  await shareFile(context, { classId: homework.classId, homeworkId: homework.id }, file);
}
