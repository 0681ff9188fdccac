import type { Expression } from 'kysely';
import type { UnitContext } from '../../context.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { findGuestLessons, getLessonSeats } from './lessonQueries.js';
import type { GuestLesson, GuestLessonQuery } from './schemas.js';

interface HostLesson {
  id: string;
  classId: string;
  className: string;
  date: string;
  status: string;
  isClassClosed: boolean;
}

/**
 * The lessons of the next 60 days that have not started and have a seat for a guest, soonest first.
 * `condition` reads the row `lessons`.
 */
export async function listGuestLessons(
  context: UnitContext,
  query: GuestLessonQuery,
  condition?: Expression<boolean>,
): Promise<Page<GuestLesson>> {
  const lessons = await findGuestLessons(context, query, condition);
  return toPage(lessons, query.limit, (lesson) => [lesson.date, lesson.start, lesson.id]);
}

/** A lesson stays bookable to the end of its day, for someone who walks in. */
export function isLessonBookable({ today }: UnitContext, lesson: HostLesson): boolean {
  return lesson.status !== 'cancelled' && !lesson.isClassClosed && lesson.date >= today;
}

export async function assertGuestSeat(context: UnitContext, lesson: HostLesson): Promise<void> {
  if (!isLessonBookable(context, lesson)) {
    throw new ConflictError('lesson_not_bookable', `lessonId ${lesson.id} is cancelled, closed or past`);
  }
  await assertFreeGuestSeat(context, lesson);
}

export async function assertFreeGuestSeat(
  context: UnitContext,
  lesson: Pick<HostLesson, 'id' | 'classId' | 'className'>,
): Promise<void> {
  const { freeSeatCount, capacity } = await getLessonSeats(context, lesson);
  if (freeSeatCount > 0) return;
  throw new ConflictError('class_full', `lessonId ${lesson.id} is at capacity ${capacity}`, {
    capacity,
    count: capacity,
    className: lesson.className,
  });
}
