import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { MergePair } from './referenceQueries.js';

/** The two learners' bookings of one lesson. The kept booking is the marked one, else the kept learner's. */
export async function findCollidingTrials({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  const guestIds = sql`array_agg(id order by mark is null, learner_id = ${duplicateId})`;
  const { rows } = await sql<MergePair>`
    select (${guestIds})[1] as kept_id, (${guestIds})[2] as duplicate_id from lesson_guests
    where learner_id in (${keptId}, ${duplicateId}) and lesson_id is not null
    group by lesson_id having count(*) > 1`.execute(database);
  return rows;
}

/** Moves the duplicate's trials, fills the kept learner's empty columns, and deletes the duplicate. */
export async function combineLearnerRows({ database }: UnitContext, { keptId, duplicateId }: MergePair) {
  await database
    .updateTable('lessonGuests')
    .set({ learnerId: keptId })
    .where('learnerId', '=', duplicateId)
    .execute();
  await sql`
    with duplicate as (delete from lead_learners where id = ${duplicateId} returning age, level, student_id)
    update lead_learners as kept set
      age = coalesce(kept.age, duplicate.age),
      level = coalesce(kept.level, duplicate.level),
      student_id = coalesce(kept.student_id, duplicate.student_id)
    from duplicate where kept.id = ${keptId}`.execute(database);
}
