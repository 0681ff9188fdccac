import { sql } from 'kysely';
import type { LessonTime } from '../homework/index.js';
import type { Roster } from './schemas.js';

const NEXT_LESSON_COUNT = 4;

const classLessons = sql`lessons as others where others.class_id = lessons.class_id and others.status <> 'cancelled'`;

/** For a row of `lessons`: the uncancelled lesson before it. */
export const previousLesson = sql<Roster['previousLesson']>`(
  select json_build_object('id', others.id, 'date', others.date, 'topic', others.topic, 'note', others.note)
  from ${classLessons} and (others.date, others.start) < (lessons.date, lessons.start)
  order by others.date desc, others.start desc limit 1)`;

/** For a row of `lessons`: the first uncancelled lessons after it. */
export const nextLessons = sql<LessonTime[]>`(
  select coalesce(json_agg(upcoming order by upcoming.date, upcoming.start), '[]') from (
    select others.id, others.date, others.start
    from ${classLessons} and (others.date, others.start) > (lessons.date, lessons.start)
    order by others.date, others.start limit ${sql.lit(NEXT_LESSON_COUNT)}
  ) as upcoming)`;
