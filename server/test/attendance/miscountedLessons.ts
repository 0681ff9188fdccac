import { sql } from 'kysely';
import { attendedCount, heldCount, matchCounted } from '../../src/modules/attendance/countQueries.js';

/** The lessons whose row of `attendance_counts` is missing, surplus or different from a count of their marks. */
export const miscountedLessons = sql`
  select unit_id, lesson_id
  from attendance_counts as stored
  natural full join (
    select unit_id, lesson_id, class_id, lesson_date,
      ${attendedCount} as attended_count, ${heldCount} as held_count, true as is_counted
    from attendance where ${matchCounted('attendance')}
    group by unit_id, lesson_id, class_id, lesson_date
  ) as counted
  where stored.lesson_id is null or is_counted is null`;
