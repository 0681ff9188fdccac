import type { RequestContext, UnitContext } from '../../context.js';
import { toPage, type Page } from '../../http/pagination.js';
import { addCalendarDays } from '../../values/dates.js';
import { findHolidaysInRange, toLesson } from '../classes/index.js';
import { findUpcomingHomework } from '../homework/index.js';
import { listNotifications, listOpenChanges } from '../notifications/index.js';
import { findFamilyClasses, findFamilyLessons, findLatestScores } from './homeQueries.js';
import type { FamilyHolidays, FamilyHome, FamilyLesson, FamilyLessonQuery } from './schemas.js';

const OTHER_LESSON_COUNT = 4;
const LATEST_COUNT = 3;
// Leaves room for finished and cancelled lessons before the next one.
const CANDIDATE_LESSON_COUNT = 20;
// Leaves room for the notifications that other sections show.
const CANDIDATE_NOTIFICATION_COUNT = 10;
const HOLIDAY_HORIZON_DAY_COUNT = 366;

/** The lessons of the actor's students in `query.period`, cancelled ones included. */
export async function listFamilyLessons(
  context: UnitContext,
  query: FamilyLessonQuery,
): Promise<Page<FamilyLesson>> {
  const rows = await findFamilyLessons(context, query);
  const lessons = rows.map((row) => ({ ...row, ...toLesson(context, row) }));
  return toPage(lessons, query.limit, ({ date, start, id }) => [date, start, id]);
}

export async function listFamilyHolidays(context: UnitContext): Promise<FamilyHolidays> {
  const endDate = addCalendarDays(context.today, HOLIDAY_HORIZON_DAY_COUNT);
  return { items: await findHolidaysInRange(context, { startDate: context.today, endDate }) };
}

export async function getFamilyHome(context: RequestContext): Promise<FamilyHome> {
  const [classes, homework, lessons, latestScores, changes, notifications] = await Promise.all([
    findFamilyClasses(context),
    findUpcomingHomework(context),
    listFamilyLessons(context, { limit: CANDIDATE_LESSON_COUNT }),
    findLatestScores(context, LATEST_COUNT),
    listOpenChanges(context),
    listNotifications(context, { limit: CANDIDATE_NOTIFICATION_COUNT }),
  ]);
  const upcomingLessons = lessons.items.filter(({ endsAt }) => endsAt > context.now);
  const nextLesson = upcomingLessons.find(({ status }) => status !== 'cancelled') ?? null;
  return {
    changes,
    nextLesson,
    otherLessons: upcomingLessons.filter((lesson) => lesson !== nextLesson).slice(0, OTHER_LESSON_COUNT),
    classes,
    homework,
    latestScores,
    latestNotifications: notifications.items
      .filter(({ id, kind }) => kind !== 'grade' && !changes.some((change) => change.id === id))
      .slice(0, LATEST_COUNT),
  };
}
