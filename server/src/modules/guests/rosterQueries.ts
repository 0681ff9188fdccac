import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { isCurrentGuest } from './queries.js';
import type { GuestRecords, RosterGuest } from './schemas.js';

export type RosterGuestRow = Omit<RosterGuest, 'allowedActions'>;

/** The guests of a row of `lessons`. */
export const rosterGuests = sql<RosterGuestRow[]>`(
  select coalesce(json_agg(json_build_object(
    'guestId', lesson_guests.id,
    'kind', case when people.id is null then 'trial' else 'make_up' end,
    'fullName', coalesce(lead_learners.name, people.full_name),
    'studentId', people.id,
    'careNote', people.care_note,
    'missedLesson', (
      select json_build_object('className', classes.name, 'date', missed.date)
      from lessons as missed join classes on classes.id = missed.class_id
      where missed.id = lesson_guests.missed_lesson_id),
    'age', lead_learners.age,
    'level', lead_learners.level,
    'suggestedLevel', lesson_guests.suggested_level,
    'mark', lesson_guests.mark,
    'updatedAt', to_char(lesson_guests.marked_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'leadId', lead_learners.lead_id
  ) order by coalesce(lead_learners.name, people.full_name), lesson_guests.id), '[]')
  from lesson_guests
  left join lead_learners on lead_learners.id = lesson_guests.learner_id
  left join people on people.id = lesson_guests.student_id
  where lesson_guests.lesson_id = lessons.id and ${isCurrentGuest})`;

/** Applies the rule of a student's mark: the greatest (updatedAt, mark) wins, and a bulk mark fills a cleared one. */
export async function updateGuestMarks(
  { database, now }: UnitContext,
  lessonId: string,
  marks: NonNullable<GuestRecords['guestMarks']>,
) {
  await sql`
    update lesson_guests set mark = latest.mark, marked_at = latest.marked_at
    from (
      select distinct on (id) id, mark, least(updated_at, ${now}) as marked_at
      from unnest(
        ${marks.map((item) => item.guestId)}::uuid[],
        ${marks.map((item) => item.mark)}::attendance_mark[],
        ${marks.map((item) => item.updatedAt)}::timestamptz[]
      ) as marks (id, mark, updated_at)
      order by id, marked_at desc, mark desc nulls last
    ) as latest
    where lesson_guests.id = latest.id and lesson_id = ${lessonId} and (lesson_guests.marked_at is null
      or (lesson_guests.mark is null and latest.mark is not null and latest.marked_at = 'epoch')
      or (latest.marked_at, latest.mark is not null, latest.mark)
        > (lesson_guests.marked_at, lesson_guests.mark is not null, lesson_guests.mark))`.execute(database);
}

export async function updateSuggestedLevels(
  { database }: UnitContext,
  lessonId: string,
  suggestions: NonNullable<GuestRecords['suggestedLevels']>,
) {
  await sql`
    update lesson_guests set suggested_level = input.level
    from unnest(
      ${suggestions.map((item) => item.guestId)}::uuid[], ${suggestions.map((item) => item.level ?? null)}::text[]
    ) as input (id, level)
    where lesson_guests.id = input.id and lesson_id = ${lessonId} and learner_id is not null`.execute(
    database,
  );
}
