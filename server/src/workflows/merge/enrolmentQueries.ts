import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MergePair } from './referenceQueries.js';
import type { Collision } from './schemas.js';

export interface OverlappingEnrolments extends MergePair {
  className: string;
  isBilledTwice: boolean;
  /** A leaving has settled its invoices, or a transfer has taken them to another class. */
  isDuplicateSettled: boolean;
}

/**
 * Two enrolments, one of each student, that share a class and a date. The one to keep is active, or else
 * has the better result, or else ends later, or else continues a transfer, or else has a price and is billed further.
 */
export async function findOverlappingEnrolments(
  { database }: UnitContext,
  { keptId, duplicateId }: MergePair,
) {
  const { rows } = await sql<OverlappingEnrolments>`
    with ranked as (
      select id, class_id, student_id, start_date,
        case when status = 'active' then 'infinity' else end_date end as end_date,
        exists (
          select from invoices where enrolment_id = enrolments.id and kind = 'tuition' and status <> 'cancelled' and total > 0
        ) as is_billed,
        transferred_to_class_id is not null or (
          settlement_mode is not null and exists (select from invoices where enrolment_id = enrolments.id)
        ) as is_settled,
        row_number() over (
          order by status, result, end_date desc, transferred_from_enrolment_id is null, price is null,
            next_billing_month desc nulls last, student_id = ${duplicateId}
        ) as rank
      from enrolments
      where student_id in (${keptId}, ${duplicateId}) and (status = 'active' or end_date >= start_date))
    select kept.id as kept_id, duplicate.id as duplicate_id, classes.name as class_name,
      kept.is_billed and duplicate.is_billed as is_billed_twice, duplicate.is_settled as is_duplicate_settled
    from ranked as kept
    join ranked as duplicate using (class_id)
    join classes on classes.id = class_id
    where kept.rank < duplicate.rank and kept.student_id <> duplicate.student_id
      and kept.start_date <= duplicate.end_date and duplicate.start_date <= kept.end_date
    order by kept.rank limit 1`.execute(database);
  return rows[0];
}

/** Deletes the duplicate enrolment. The kept one starts on the earlier of their dates. */
export async function combineEnrolmentRows({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  const { startDate } = await database
    .deleteFrom('enrolments')
    .where('id', '=', duplicateId)
    .returning('startDate')
    .executeTakeFirstOrThrow();
  await database
    .updateTable('enrolments')
    .set({ startDate })
    .where('id', '=', keptId)
    .where('startDate', '>', startDate)
    .execute();
}

/** Ends the duplicate enrolment before the kept one starts. It has no day left unless it started earlier. */
export async function endDuplicateEnrolment({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  await sql`
    update enrolments as duplicate
    set status = 'cancelled', end_date = greatest(duplicate.start_date, kept.start_date) - 1
    from enrolments as kept where kept.id = ${keptId} and duplicate.id = ${duplicateId}`.execute(database);
}

export interface DeletedPause {
  keptPauseId: string;
  postponedInstallmentIds: string[];
  /** The days by which the deleted pause postponed billing, and those by which the kept one does. */
  dayCount: number;
  keptDayCount: number;
}

function selectPostponedDayCount(table: string) {
  const pause = sql.table(table);
  return sql`case when ${pause}.billing = 'postpone' then coalesce(${pause}.end_date - ${pause}.start_date + 1, 0) else 0 end`;
}

/** Of two pauses that share a date, the kept enrolment's stays, and takes over the other's waived tuition. */
export async function deleteOverlappingPauses({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  const { rows } = await sql<DeletedPause>`
    with deleted as (
      delete from enrolment_pauses as duplicate using enrolment_pauses as kept
      where kept.enrolment_id = ${keptId} and duplicate.enrolment_id = ${duplicateId}
        and daterange(kept.start_date, kept.end_date, '[]') && daterange(duplicate.start_date, duplicate.end_date, '[]')
      returning duplicate.id as duplicate_id, kept.id as kept_pause_id, duplicate.postponed_installment_ids::text[],
        ${selectPostponedDayCount('duplicate')} as day_count, ${selectPostponedDayCount('kept')} as kept_day_count
    ), moved as (
      update adjustments set change_id = kept_pause_id from deleted where change_id = duplicate_id)
    select kept_pause_id, postponed_installment_ids, day_count, kept_day_count from deleted`.execute(
    database,
  );
  return rows;
}

export async function countPauses({ database }: UnitContext, enrolmentId: string) {
  const { pauseCount } = await database
    .selectFrom('enrolmentPauses')
    .select(sql<number>`count(*)::int`.as('pauseCount'))
    .where('enrolmentId', '=', enrolmentId)
    .executeTakeFirstOrThrow();
  return pauseCount;
}

/** Decides again which lessons count for the student. No trigger does so when a mark changes its student_id. */
export async function syncStudentAttendance({ database }: UnitContext, studentId: string) {
  await sql`
    select sync_attendance_of_enrolment(enrolments) from enrolments where student_id = ${studentId}`.execute(
    database,
  );
}

/** Of the two students' make-ups in one lesson, deletes an unmarked one: the duplicate's, if neither is marked. */
export async function deleteCollidingMakeUps({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  await sql`
    delete from lesson_guests where mark is null and id in (
      select (array_agg(id order by mark is null, student_id = ${duplicateId}))[2] from current_make_ups
      join lesson_guests using (id, lesson_id, student_id)
      where student_id in (${keptId}, ${duplicateId}) and lesson_id is not null
      group by lesson_id having count(*) > 1)`.execute(database);
}

/** By class, the number of lessons and assessments in which the two students have different marks or scores. */
export async function findDifferingResults({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  const isPair = sql`kept.student_id = ${keptId} and duplicate.student_id = ${duplicateId}`;
  const { rows } = await sql<Collision>`
    select differences.kind, name, count(*)::int as count from (
      select 'marks' as kind, kept.class_id
      from attendance as kept join attendance as duplicate using (lesson_id)
      where ${isPair} and kept.mark <> duplicate.mark
      union all
      select 'scores', class_id
      from grades as kept join grades as duplicate using (assessment_id)
      join assessments on assessments.id = assessment_id
      where ${isPair} and kept.score is distinct from duplicate.score
    ) as differences
    join classes on classes.id = class_id
    group by differences.kind, classes.id order by name, differences.kind`.execute(database);
  return rows;
}
