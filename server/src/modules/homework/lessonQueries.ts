import { sql } from 'kysely';
import { homeworkFiles } from '../classMaterials/index.js';
import type { EarlierHomework, LessonHomework, LessonTime } from './schemas.js';

/**
 * For a row of `homework`: the first uncancelled lesson from the chosen one on, after the lesson that set it.
 * It is derived on each read, so cancelling, restoring, moving or deleting a lesson needs no write here.
 */
export const dueLessonRow = sql<LessonTime>`(
  select candidates.id, candidates.date, candidates.start
  from lessons as candidates
  left join lessons as origin on origin.id = homework.lesson_id
  left join lessons as chosen on chosen.id = homework.chosen_lesson_id
  where candidates.class_id = homework.class_id and candidates.status <> 'cancelled'
    and (candidates.date, candidates.start) > (coalesce(origin.date, homework.date), coalesce(origin.start, '24:00'))
    and (candidates.date, candidates.start)
      >= (coalesce(chosen.date, homework.chosen_date, homework.date), coalesce(chosen.start, '00:00'))
  order by candidates.date, candidates.start limit 1)`;

/** For a row of `lessons`: the homework that it sets. */
export const lessonHomework = sql<LessonHomework | null>`(
  select json_build_object('id', homework.id, 'text', homework.text, 'links', homework.links,
    'dueLesson', to_json(due), 'files', ${homeworkFiles})
  from homework left join lateral ${dueLessonRow} as due on true
  where homework.lesson_id = lessons.id)`;

// Bounds the due lessons that one roster derives.
const EARLIER_HOMEWORK_COUNT = 10;

/** For a row of `lessons`: the homework of earlier lessons that is due at it or later. */
export const earlierHomework = sql<EarlierHomework[]>`(
  select coalesce(json_agg(json_build_object('id', homework.id, 'lessonId', homework.lesson_id, 'text', homework.text,
    'dueLesson', to_json(due)) order by due.date, due.start, homework.date), '[]')
  from (
    select * from homework
    where class_id = lessons.class_id and date <= lessons.date and lesson_id is distinct from lessons.id
    order by date desc limit ${sql.lit(EARLIER_HOMEWORK_COUNT)}
  ) as homework
  cross join lateral ${dueLessonRow} as due
  where (due.date, due.start) >= (lessons.date, lessons.start) and (homework.date < lessons.date or due.id = lessons.id))`;
