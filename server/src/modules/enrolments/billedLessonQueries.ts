import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** For a row of `enrolments`: its id, and those of the enrolments that it was transferred from. */
export const transferChainIds = sql`array(
  with recursive chain (id) as (
    select enrolments.id
    union all
    select source.transferred_from_enrolment_id from chain join enrolments as source using (id))
  select id from chain where id is not null)`;

const waivingPauses = sql`
  enrolment_pauses as pauses
  where pauses.enrolment_id = any(${transferChainIds}) and pauses.billing = 'waive'
    and lessons.date between pauses.start_date and pauses.end_date and is_paused(enrolments.id, lessons.date)`;

/** For rows of `enrolments` and `lessons`: the pause that waives the lesson, or null. */
export const waivingPauseId = sql`(select pauses.id from ${waivingPauses} limit 1)`;

/** A pause from before a transfer has already taken the lesson's price off what the transfer brought of a course. */
const isWaivedBeforeTransfer = sql<boolean>`(enrolments.billing_mode = 'course'
  and exists (select from ${waivingPauses} and pauses.enrolment_id <> enrolments.id))`;

/** The uncancelled lessons from the enrolment's first day to the end of its class, whatever its last day. */
export function findBilledLessons({ database, unit }: UnitContext, enrolmentId: string) {
  return database
    .selectFrom('enrolments')
    .innerJoin('lessons', 'lessons.classId', 'enrolments.classId')
    .select(['lessons.date', sql<boolean>`${waivingPauseId} is not null`.as('isWaived')])
    .where('enrolments.unitId', '=', unit.id)
    .where('enrolments.id', '=', enrolmentId)
    .whereRef('lessons.date', '>=', 'enrolments.startDate')
    .where('lessons.status', '<>', 'cancelled')
    .where(({ not }) => not(isWaivedBeforeTransfer))
    .execute();
}
export type BilledLesson = Awaited<ReturnType<typeof findBilledLessons>>[number];
