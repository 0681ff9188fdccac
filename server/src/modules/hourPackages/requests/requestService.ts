import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { toInstant } from '../../../values/dates.js';
import { withdrawAbsenceReport } from '../../absences/index.js';
import { publishScheduleChanges, type Occurrence } from '../../classes/index.js';
import { createNotifications, withdrawNotifications } from '../../notifications/index.js';
import { findPrivateLesson } from '../booking/bookingQueries.js';
import type { PackageLesson } from '../booking/bookingSchemas.js';
import { bookLessons } from '../booking/bookingService.js';
import { cancelPrivateLesson, getPrivateLesson, movePrivateLesson } from '../booking/lessonService.js';
import { getUnvoidedPackage, type PackageRecord } from '../readService.js';
import { assertStillFree, createUnavailableError, listOpenOccurrences } from './availabilityService.js';
import {
  findPendingLessonRequest,
  findPendingRequests,
  findRequest,
  insertRequest,
  sumRequestedMinutes,
  updateRequestStatus,
  type RequestRow,
} from './requestQueries.js';
import type { CreateRequestInput, LessonRequest, RequestQuery } from './requestSchemas.js';

type RequestedChange = Occurrence & { lessonId?: string; isLate?: boolean };

function toRequest({ actor }: UnitContext, row: RequestRow): LessonRequest {
  const isAnswerer = hasPermission(actor, 'privateLessons.manage');
  return { ...row, allowedActions: isAnswerer ? ['confirm', 'decline'] : ['withdraw'] };
}

function getEventKey(id: string): string {
  return `lesson_requested:${id}`;
}

export async function listRequests(context: UnitContext, query: RequestQuery): Promise<Page<LessonRequest>> {
  const requests = (await findPendingRequests(context, query)).map((row) => toRequest(context, row));
  return toPage(requests, query.limit, ({ date, start, id }) => [date, start, id]);
}

async function getPendingRequest(context: UnitContext, id: string): Promise<RequestRow> {
  const request = await findRequest(context, id);
  if (!request) throw new NotFoundError('lessonRequest', id);
  if (!request.isPending)
    throw new ConflictError('request_closed', `requestId ${id} was answered or has lapsed`);
  return request;
}

async function assertOpenTime(
  context: UnitContext,
  record: PackageRecord,
  change: RequestedChange,
): Promise<void> {
  if (record.hasStudentLeft) {
    throw new ConflictError('package_student_left', `studentId ${record.studentId} has left or is archived`);
  }
  const openTimes = await listOpenOccurrences(context, record, change);
  if (!openTimes.some(({ date, start }) => date === change.date && start === change.start)) {
    throw createUnavailableError(change);
  }
}

/** Pending requests count against the free hours, so that all of them can be confirmed. */
async function assertHoursFree(
  context: UnitContext,
  { id, freeMinutes }: PackageRecord,
  minutes: number,
): Promise<void> {
  const missingMinutes = minutes + (await sumRequestedMinutes(context, id)) - freeMinutes;
  if (missingMinutes <= 0) return;
  const message = `the requests exceed the free minutes of packageId ${id} by ${missingMinutes}`;
  throw new ConflictError('hours_exceeded', message, { missingMinutes });
}

async function getChangeableLesson(
  context: UnitContext,
  packageId: string,
  lessonId: string,
): Promise<PackageLesson> {
  const lesson = await getPrivateLesson(context, lessonId);
  if (lesson.classId !== packageId) throw new NotFoundError('lesson', lessonId);
  if (lesson.outcome !== 'booked') {
    throw new ConflictError('lesson_not_scheduled', `lessonId ${lessonId} has outcome ${lesson.outcome}`);
  }
  if (lesson.packageActions.length === 0) {
    throw new ConflictError('request_pending', `lessonId ${lessonId} has a pending request`);
  }
  return lesson;
}

async function validateRequest(
  context: UnitContext,
  record: PackageRecord,
  input: CreateRequestInput,
): Promise<RequestedChange> {
  if (input.kind === 'book') {
    await assertHoursFree(context, record, input.minutes);
    await assertOpenTime(context, record, input);
    return input;
  }
  const {
    id: lessonId,
    date,
    start,
    minutes,
    isInNoticePeriod,
  } = await getChangeableLesson(context, record.id, input.lessonId);
  if (input.kind === 'cancel') return { lessonId, date, start, minutes, isLate: isInNoticePeriod };
  // A move inside the notice period would avoid the charge of a late cancellation.
  if (isInNoticePeriod) {
    const noticeHours = record.cancellationNoticeHours;
    throw new ConflictError('too_late_to_move', `lessonId ${lessonId} starts within ${noticeHours} hours`, {
      noticeHours,
    });
  }
  await assertOpenTime(context, record, { ...input, minutes });
  return { ...input, minutes };
}

export async function createRequest(
  context: UnitContext,
  packageId: string,
  input: CreateRequestInput,
): Promise<LessonRequest> {
  const record = await getUnvoidedPackage(context, packageId);
  const change = await validateRequest(context, record, input);
  const { id } = await insertRequest(context, { ...change, packageId, kind: input.kind });
  const request = await getPendingRequest(context, id);
  const { date, start, lesson } = request;
  await createNotifications(context, [
    {
      kind: `${input.kind}_requested`,
      eventKey: getEventKey(id),
      audience: { teacherIds: [record.teacherId] },
      parameters: { className: record.studentName, date, start, previousDate: lesson?.date ?? date },
      record: { type: 'hour_package', id: packageId },
      startsAt: toInstant(date, start, context.unit.timeZone),
    },
  ]);
  await publishScheduleChanges(context, [packageId]);
  return toRequest(context, request);
}

async function closeRequest(
  context: UnitContext,
  { id, packageId }: RequestRow,
  status: Parameters<typeof updateRequestStatus>[2],
): Promise<void> {
  await updateRequestStatus(context, id, status);
  await withdrawNotifications(context, [getEventKey(id)]);
  await publishScheduleChanges(context, [packageId]);
}

/** Makes the requested change, whose own notification tells the family. */
export async function confirmRequest(context: UnitContext, id: string): Promise<void> {
  const request = await getPendingRequest(context, id);
  const { packageId, kind, lesson, date, start, minutes } = request;
  const time = { date, start, minutes };
  if (kind !== 'cancel') await assertStillFree(context, packageId, time, lesson?.id);
  if (!lesson) await bookLessons(context, packageId, time);
  else if (kind === 'move') await movePrivateLesson(context, lesson.id, time);
  else await cancelPrivateLesson(context, lesson.id, 'student');
  await closeRequest(context, request, 'confirmed');
}

export async function declineRequest(context: UnitContext, id: string): Promise<void> {
  const request = await getPendingRequest(context, id);
  const { studentId, studentName, packageId, date, start } = request;
  await closeRequest(context, request, 'declined');
  await createNotifications(context, [
    {
      kind: 'request_declined',
      eventKey: `request_declined:${id}`,
      audience: { studentIds: [studentId] },
      parameters: { className: studentName, date, start },
      record: { type: 'hour_package', id: packageId },
      startsAt: toInstant(date, start, context.unit.timeZone),
    },
  ]);
}

/** Withdrawing a cancellation also withdraws the absence report that may have caused it. */
export async function withdrawRequest(context: UnitContext, id: string): Promise<void> {
  const request = await getPendingRequest(context, id);
  const { kind, lesson, studentId } = request;
  await closeRequest(context, request, 'withdrawn');
  if (kind === 'cancel' && lesson) await withdrawAbsenceReport(context, { lessonId: lesson.id, studentId });
}

/** Replaces a pending request to move the lesson. Ignores a group lesson, and one that has started. */
export async function requestCancellation(context: UnitContext, lessonId: string): Promise<void> {
  const lesson = await findPrivateLesson(context, lessonId);
  if (!lesson || toInstant(lesson.date, lesson.start, context.unit.timeZone) <= context.now) return;
  if (await findPendingLessonRequest(context, lessonId, 'cancel')) return;
  const moveRequest = await findPendingLessonRequest(context, lessonId, 'move');
  if (moveRequest) await withdrawRequest(context, moveRequest.id);
  await createRequest(context, lesson.classId, { kind: 'cancel', lessonId });
}

export async function withdrawCancellation(context: UnitContext, lessonId: string): Promise<void> {
  const request = await findPendingLessonRequest(context, lessonId, 'cancel');
  if (request) await withdrawRequest(context, request.id);
}
