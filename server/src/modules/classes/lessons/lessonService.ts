import { addMinutes } from 'date-fns';
import { hasPermission } from '../../../access/roles.js';
import type { UnitContext } from '../../../context.js';
import { NotFoundError } from '../../../errors/httpErrors.js';
import { toPage, type Page } from '../../../http/pagination.js';
import { toInstant } from '../../../values/dates.js';
import { listLessonActions } from '../actions.js';
import { getEndTime } from '../schedule/schedule.js';
import { getClass } from '../service.js';
import { findLesson, findLessons, updateLessonRow } from './lessonQueries.js';
import type { Lesson, LessonQuery } from './lessonSchemas.js';

type LessonRow = Omit<Lesson, 'allowedActions' | 'end' | 'startsAt' | 'endsAt'>;

/** Completes a row of `selectLessonDetails`. */
export function toLesson({ unit, actor, now }: UnitContext, row: LessonRow): Lesson {
  const startsAt = toInstant(row.date, row.start, unit.timeZone);
  const endsAt = addMinutes(startsAt, row.minutes);
  const isJoinable = row.status !== 'cancelled' && endsAt > now;
  const readsStaffFields = hasPermission(actor, 'classes.read');
  return {
    ...row,
    allowedActions: listLessonActions(actor, row),
    end: getEndTime(row),
    startsAt,
    endsAt,
    meetingUrl: readsStaffFields || isJoinable ? row.meetingUrl : null,
    note: readsStaffFields ? row.note : null,
  };
}

/** Throws 404 when the lesson is outside the actor's scope. */
export async function getLesson(context: UnitContext, id: string): Promise<Lesson> {
  const row = await findLesson(context, id);
  if (!row) throw new NotFoundError('lesson', id);
  return toLesson(context, row);
}

export async function listLessons(context: UnitContext, query: LessonQuery): Promise<Page<Lesson>> {
  const lessons = (await findLessons(context, query)).map((row) => toLesson(context, row));
  return toPage(lessons, query.limit, (lesson) => [lesson.date, lesson.start, lesson.id]);
}

export async function listClassLessons(
  context: UnitContext,
  classId: string,
  query: LessonQuery,
): Promise<Page<Lesson>> {
  await getClass(context, classId);
  return listLessons(context, { ...query, classId });
}

/**
 * Stores what attendance records about a lesson. An undefined field keeps the stored value.
 * The caller has already locked the lesson and checked the actor's access to it.
 */
export function saveLessonRecord(
  context: UnitContext,
  id: string,
  record: {
    status?: 'held' | 'scheduled';
    heldAt?: Date | null;
    topic?: string | null;
    note?: string | null;
  },
): Promise<void> {
  return updateLessonRow(context, id, record);
}
