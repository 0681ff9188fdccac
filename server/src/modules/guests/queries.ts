import { sql, type Insertable, type NotNull, type Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { LessonGuests } from '../../database/schema.generated.js';

/**
 * For a row of `lesson_guests`: false when the guest is unmarked and has since enrolled in the lesson's class, or
 * no longer has an absence to make up.
 */
export const isCurrentGuest = sql<boolean>`(lesson_guests.mark is not null or not exists (
  select from lesson_enrolments as enrolled
  where enrolled.lesson_id = lesson_guests.lesson_id and enrolled.student_id = coalesce(
    lesson_guests.student_id, (select student_id from lead_learners where id = lesson_guests.learner_id))
) and (lesson_guests.student_id is null or exists (select from current_make_ups where id = lesson_guests.id)))`;

/** For a row of `lessons`. */
export const guestCount = sql<number>`(
  select count(*)::int from lesson_guests where lesson_id = lessons.id and ${isCurrentGuest})`;

/** For a row of `lesson_guests` and its row of `lessons`, which is null when the lesson was deleted. */
export function selectGuestStart({ unit }: UnitContext) {
  return sql<Date>`coalesce(
    (lessons.date + lessons.start::time) at time zone ${unit.timeZone}, lesson_guests.known_starts_at)`;
}

export const isLessonCancelled = sql<boolean>`coalesce(lessons.status = 'cancelled', true)`;

/** The unit's trial guests with their learner and lead, and their lesson and class unless those were deleted. */
export function selectGuests(context: UnitContext) {
  return context.database
    .selectFrom('lessonGuests')
    .innerJoin('leadLearners', 'leadLearners.id', 'lessonGuests.learnerId')
    .innerJoin('leads', 'leads.id', 'leadLearners.leadId')
    .leftJoin('lessons', 'lessons.id', 'lessonGuests.lessonId')
    .leftJoin('classes', 'classes.id', 'lessons.classId')
    .selectAll('lessonGuests')
    .select([
      'leadLearners.leadId',
      'leadLearners.name as learnerName',
      'leadLearners.studentId',
      'leads.name as leadName',
      'leads.stage as leadStage',
      'lessons.classId',
      'lessons.minutes',
      'classes.name as className',
      selectGuestStart(context).as('startsAt'),
      isLessonCancelled.as('isLessonCancelled'),
    ])
    .where('lessonGuests.unitId', '=', context.unit.id)
    .$narrowType<{ learnerId: NotNull }>();
}

export type GuestRow = Awaited<ReturnType<ReturnType<typeof selectGuests>['executeTakeFirstOrThrow']>>;

export type GuestSchedule = Pick<
  GuestRow,
  'id' | 'startsAt' | 'knownStartsAt' | 'isLessonCancelled' | 'isCancellationKnown'
>;

export function insertGuest(
  { database, unit, now }: UnitContext,
  values: Pick<
    Insertable<LessonGuests>,
    'lessonId' | 'learnerId' | 'studentId' | 'missedLessonId' | 'knownStartsAt'
  >,
) {
  return database
    .insertInto('lessonGuests')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateGuestRows(
  { database, unit }: UnitContext,
  ids: string[],
  values: Updateable<LessonGuests>,
) {
  if (ids.length === 0) return;
  await database
    .updateTable('lessonGuests')
    .set(values)
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
}

/** Records that the guests know their lesson's present time and status. A new time gets a new reminder. */
export async function syncKnownSchedules({ database, unit }: UnitContext, guests: GuestSchedule[]) {
  if (guests.length === 0) return;
  await sql`
    update lesson_guests set known_starts_at = input.starts_at, is_cancellation_known = input.is_cancelled,
      is_reminded = is_reminded and known_starts_at = input.starts_at
    from unnest(
      ${guests.map((guest) => guest.id)}::uuid[],
      ${guests.map((guest) => guest.startsAt)}::timestamptz[],
      ${guests.map((guest) => guest.isLessonCancelled)}::boolean[]
    ) as input (id, starts_at, is_cancelled)
    where unit_id = ${unit.id} and lesson_guests.id = input.id`.execute(database);
}

export async function deleteGuestRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('lessonGuests').where('unitId', '=', unit.id).where('id', '=', id).execute();
}
