import { addHours, differenceInMinutes } from 'date-fns';
import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { ConflictError, NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import {
  attributeCancellation,
  cancelLesson,
  toLesson,
  updateLesson,
  type Lesson,
  type Occurrence,
} from '../../classes/index.js';
import { recordPackageActivity } from '../events.js';
import { getPackageRecord, getUnvoidedPackage } from '../readService.js';
import { findPendingLessonRequest } from '../requests/requestQueries.js';
import { findPackageLessons, findPrivateLesson, type PrivateLessonRow } from './bookingQueries.js';
import type { CancelledBy, PackageLesson, PackageLessonQuery } from './bookingSchemas.js';
import { assertCanScheduleAt, coverDate } from './bookingService.js';

type Outcome = PackageLesson['outcome'];

function getOutcome({ now }: UnitContext, row: PrivateLessonRow, startsAt: Date): Outcome {
  if (row.status === 'scheduled') return startsAt > now ? 'booked' : 'unmarked';
  if (row.status === 'held') return row.isChargedAbsence ? 'missed' : 'attended';
  if (!row.studentCancelledAt) return 'cancelled_by_school';
  return row.isLateCancellation ? 'cancelled_late' : 'cancelled_in_time';
}

function listActions(
  { actor }: UnitContext,
  row: PrivateLessonRow,
  outcome: Outcome,
  isInNoticePeriod: boolean,
): PackageLesson['packageActions'] {
  if (row.isClassClosed) return [];
  if (hasPermission(actor, 'privateLessons.manage')) {
    if (row.status === 'scheduled') return ['move', 'cancel'];
    return row.isChargedAbsence && hasPermission(actor, 'classes.manage') ? ['waive'] : [];
  }
  if (outcome !== 'booked' || row.hasPendingRequest) return [];
  return isInNoticePeriod ? ['cancel'] : ['move', 'cancel'];
}

function toPackageLesson(context: UnitContext, row: PrivateLessonRow): PackageLesson {
  const lesson = toLesson(context, row);
  const outcome = getOutcome(context, row, lesson.startsAt);
  const isInNoticePeriod = addHours(context.now, row.cancellationNoticeHours) > lesson.startsAt;
  return {
    ...lesson,
    outcome,
    isInNoticePeriod,
    usedMinutes: row.usesHours ? row.minutes : 0,
    noticeMinutes:
      row.studentCancelledAt && Math.max(0, differenceInMinutes(lesson.startsAt, row.studentCancelledAt)),
    packageActions: listActions(context, row, outcome, isInNoticePeriod),
  };
}

export async function getPrivateLesson(context: UnitContext, id: string): Promise<PackageLesson> {
  const row = await findPrivateLesson(context, id);
  if (!row) throw new NotFoundError('lesson', id);
  return toPackageLesson(context, row);
}

export async function listPackageLessons(
  context: UnitContext,
  packageId: string,
  query: PackageLessonQuery,
): Promise<Page<PackageLesson>> {
  await getPackageRecord(context, packageId);
  const lessons = (await findPackageLessons(context, packageId, query)).map((row) =>
    toPackageLesson(context, row),
  );
  return toPage(lessons, query.limit, ({ date, start, id }) => [date, start, id]);
}

function assertScheduled({ id, status }: Lesson): void {
  if (status !== 'scheduled')
    throw new ConflictError('lesson_not_scheduled', `lessonId ${id} has status ${status}`);
}

export async function movePrivateLesson(
  context: UnitContext,
  id: string,
  time: Occurrence,
): Promise<PackageLesson> {
  const lesson = await getPrivateLesson(context, id);
  const record = await getUnvoidedPackage(context, lesson.classId);
  assertScheduled(lesson);
  assertCanScheduleAt(context, time);
  await coverDate(context, record, time.date);
  await updateLesson(context, id, time);
  return getPrivateLesson(context, id);
}

/** A student's notice counts from their pending request to cancel, or else from now. */
export async function cancelPrivateLesson(
  context: UnitContext,
  id: string,
  cancelledBy: CancelledBy,
): Promise<PackageLesson> {
  const lesson = await getPrivateLesson(context, id);
  const request = await findPendingLessonRequest(context, id, 'cancel');
  // A timely request still holds after the student was marked absent.
  if (!request) assertScheduled(lesson);
  await cancelLesson(context, id, false);
  if (cancelledBy === 'student') {
    const notice = request ?? { givenAt: context.now, isLate: lesson.isInNoticePeriod };
    await attributeCancellation(context, lesson, notice);
  }
  return getPrivateLesson(context, id);
}

/** Returns the hours of a no-show or a late cancellation, as if the school had cancelled the lesson. */
export async function waivePrivateLesson(context: UnitContext, id: string): Promise<PackageLesson> {
  const lesson = await getPrivateLesson(context, id);
  if (!lesson.packageActions.includes('waive')) {
    throw new ConflictError('lesson_not_charged', `lessonId ${id} has outcome ${lesson.outcome}`);
  }
  await cancelLesson(context, id, false);
  await attributeCancellation(context, lesson, null);
  await recordPackageActivity(
    context,
    'package_lesson_waived',
    await getPackageRecord(context, lesson.classId),
  );
  return getPrivateLesson(context, id);
}
