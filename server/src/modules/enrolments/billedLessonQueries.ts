import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** A pause from before a transfer has already taken the lesson's price off what the transfer brought. */
const isWaivedBeforeTransfer = sql<boolean>`exists (
  with recursive sources (id) as (
    select enrolments.transferred_from_enrolment_id
    union all
    select source.transferred_from_enrolment_id from sources join enrolments as source using (id))
  select from sources join enrolment_pauses as pauses on pauses.enrolment_id = sources.id
  where pauses.billing = 'waive' and lessons.date between pauses.start_date and pauses.end_date
    and is_paused(enrolments.id, lessons.date))`;

/** The uncancelled lessons from the enrolment's first day to the end of its class, whatever its last day. */
export function findBilledLessons({ database, unit }: UnitContext, enrolmentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('lessons', 'lessons.classId', 'enrolments.classId')
    .select([
      'lessons.date',
      sql<boolean>`exists (
        select from enrolment_pauses as pauses
        where pauses.enrolment_id = enrolments.id and pauses.billing = 'waive'
          and lessons.date between pauses.start_date and pauses.end_date)`.as('isWaived'),
    ])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.id', '=', enrolmentId)
    .whereRef('lessons.date', '>=', 'enrolments.startDate')
    .where('lessons.status', '<>', 'cancelled')
    .where(({ not }) => not(isWaivedBeforeTransfer))
    .execute();
}
export type BilledLesson = Awaited<ReturnType<typeof findBilledLessons>>[number];
