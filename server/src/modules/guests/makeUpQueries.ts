import { sql } from 'kysely';
import { matchStudentScope } from '../../access/scope.js';
import { systemActor, type UnitContext } from '../../context.js';
import { isCurrentGuest, isLessonCancelled, selectGuestStart } from './queries.js';

/** The make-ups of the students in the actor's scope. `classId` and `className` are the host's, unless it was deleted. */
export function selectMakeUpGuests(context: UnitContext) {
  const startsAt = selectGuestStart(context);
  const localStart = sql`(${startsAt} at time zone ${context.unit.timeZone})`;
  return context.database
    .selectFrom('lessonGuests')
    .innerJoin('people', 'people.id', 'lessonGuests.studentId')
    .innerJoin('lessons as missed', 'missed.id', 'lessonGuests.missedLessonId')
    .leftJoin('lessons', 'lessons.id', 'lessonGuests.lessonId')
    .leftJoin('classes', 'classes.id', 'lessons.classId')
    .select(['lessonGuests.id', 'lessonGuests.mark', 'knownStartsAt', 'isCancellationKnown'])
    .select([
      'people.id as studentId',
      'people.fullName as studentName',
      'missed.id as missedLessonId',
      'missed.classId as missedClassId',
      'lessons.classId',
      'classes.name as className',
      startsAt.as('startsAt'),
      sql<string>`${localStart}::date`.as('date'),
      sql<string>`to_char(${localStart}, 'HH24:MI')`.as('start'),
      isLessonCancelled.as('isLessonCancelled'),
      isCurrentGuest.as('isCurrent'),
    ])
    .where('lessonGuests.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'people.id'));
}

export type MakeUpGuest = Awaited<
  ReturnType<ReturnType<typeof selectMakeUpGuests>['executeTakeFirstOrThrow']>
>;

/** The caller has checked the actor's access to the host lesson, whose teacher need not teach these students. */
export function findLessonMakeUps(context: UnitContext, lessonId: string): Promise<MakeUpGuest[]> {
  return selectMakeUpGuests({ ...context, actor: systemActor })
    .where('lessonGuests.lessonId', '=', lessonId)
    .execute();
}
