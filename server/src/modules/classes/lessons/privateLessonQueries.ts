import { sql } from 'kysely';

// These fragments read the row `lessons` of the enclosing query, and apply to a class with `is_private`.

/** The lesson is charged to its hour package: it was held, missed, or cancelled inside the notice period. */
export const lessonUsesHours = sql<boolean>`(lessons.status = 'held' or lessons.is_late_cancellation)`;

/** The lesson uses hours although the student did not attend: a no-show or a late cancellation. */
export const isChargedAbsence = sql<boolean>`(lessons.is_late_cancellation or lessons.status = 'held' and not exists (
  select from attendance where lesson_id = lessons.id and mark in ('present', 'late')))`;
