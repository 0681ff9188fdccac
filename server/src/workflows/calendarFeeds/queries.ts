import { sql } from 'kysely';
import { isTeachingScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { selectLessonDetails } from '../../modules/classes/index.js';
import { matchFamilyMakeUp, selectFamilyStudentIds } from '../../modules/portal/index.js';

/** The lessons that a teacher gives, or that a family attends. `childNames` is null unless the actor is a guardian. */
export function findFeedLessons(context: UnitContext, period: { startDate: string; endDate: string }) {
  const { personId, guardianId } = context.actor;
  const childNames = guardianId
    ? sql<string | null>`(
        select string_agg(split_part(full_name, ' ', 1), ', ' order by search_name)
        from people where id = any(${selectFamilyStudentIds(context)}))`
    : sql<null>`null`;
  const isMakeUp = isTeachingScope(context) ? sql<boolean>`false` : matchFamilyMakeUp(context);
  return selectLessonDetails(context)
    .select([childNames.as('childNames'), isMakeUp.as('isMakeUp')])
    .where('lessons.date', '>=', period.startDate)
    .where('lessons.date', '<=', period.endDate)
    .$if(isTeachingScope(context), (query) => query.where('lessons.teacherId', '=', personId))
    .orderBy('lessons.date')
    .orderBy('lessons.start')
    .execute();
}

export type FeedLessonRow = Awaited<ReturnType<typeof findFeedLessons>>[number];
