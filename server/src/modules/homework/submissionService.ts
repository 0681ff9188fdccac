import type { UnitContext } from '../../context.js';
import { ConflictError, NotFoundError } from '../../errors/httpErrors.js';
import { assertClassOpen } from '../classes/index.js';
import { publishCourseworkChange } from '../classMaterials/index.js';
import { openFile, storeFile, type FileStream, type StoredFile } from '../files/index.js';
import { createNotifications, withdrawNotifications } from '../notifications/index.js';
import { upsertSubmission, type HomeworkRow, type SubmissionKey } from './queries.js';
import type { Homework, HomeworkStudent, ReviewInput, SubmissionInput } from './schemas.js';
import { getCommentEventKey, getHomework, getHomeworkRow } from './service.js';

interface Submission {
  homework: HomeworkRow;
  student: HomeworkStudent;
}

async function getSubmission(context: UnitContext, key: SubmissionKey): Promise<Submission> {
  const homework = await getHomeworkRow(context, key.homeworkId);
  const student = homework.students.find(({ studentId }) => studentId === key.studentId);
  if (!student) throw new NotFoundError('student', key.studentId);
  return { homework, student };
}

async function getOpenSubmission(context: UnitContext, key: SubmissionKey): Promise<Submission> {
  const { homework, student } = await getSubmission(context, key);
  assertClassOpen({ id: homework.classId, closedAt: homework.closedAt });
  return { homework, student };
}

export async function openSubmissionPhoto(context: UnitContext, key: SubmissionKey): Promise<FileStream> {
  const { student } = await getSubmission(context, key);
  if (!student.photoKey) throw new NotFoundError('photo', key.studentId);
  return openFile(context, student.photoKey);
}

/** Leaving neither text nor photo withdraws the submission. */
export async function submitHomework(
  context: UnitContext,
  key: SubmissionKey,
  input: SubmissionInput,
  photo?: StoredFile,
): Promise<Homework> {
  const { homework, student } = await getOpenSubmission(context, key);
  if (student.status === 'done') {
    throw new ConflictError('homework_checked', `homeworkId ${homework.id} is done for ${key.studentId}`);
  }
  const { text = student.text, removesPhoto } = input;
  const keptPhotoKey = removesPhoto ? null : student.photoKey;
  const fileKey = photo ? await storeFile(context, photo) : keptPhotoKey;
  await upsertSubmission(context, key, { text, fileKey, submittedAt: text || fileKey ? context.now : null });
  await publishCourseworkChange(context, homework.classId, key.studentId);
  return getHomework(context, homework.id);
}

/** Needs no submission, because homework is often shown on paper. */
export async function reviewHomework(
  context: UnitContext,
  key: SubmissionKey,
  input: ReviewInput,
): Promise<Homework> {
  const { homework, student } = await getOpenSubmission(context, key);
  await upsertSubmission(context, key, input);
  const { comment = student.comment } = input;
  const eventKey = getCommentEventKey(key);
  if (comment !== student.comment) await withdrawNotifications(context, [eventKey]);
  if (comment && comment !== student.comment) {
    await createNotifications(context, [
      {
        kind: 'homework_comment',
        eventKey,
        audience: { studentIds: [key.studentId] },
        parameters: { className: homework.className },
        record: { type: 'homework', id: homework.id },
      },
    ]);
  }
  await publishCourseworkChange(context, homework.classId, key.studentId);
  return getHomework(context, homework.id);
}
