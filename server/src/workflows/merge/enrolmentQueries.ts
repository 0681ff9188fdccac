import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MergePair } from './referenceQueries.js';
import type { Collision } from './schemas.js';

interface OverlappingEnrolments extends MergePair {
  className: string;
  isBilledTwice: boolean;
}

/**
 * Two enrolments, one of each student, that share a class and a date. The one to keep is active, or else
 * has the better result, or else ends later, or else has a price and is billed further.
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
        row_number() over (
          order by status, result, end_date desc, price is null, next_billing_month desc nulls last,
            student_id = ${duplicateId}
        ) as rank
      from enrolments where student_id in (${keptId}, ${duplicateId}))
    select kept.id as kept_id, duplicate.id as duplicate_id, classes.name as class_name,
      kept.is_billed and duplicate.is_billed as is_billed_twice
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
