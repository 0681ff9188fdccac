import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { isCurrentGuest, selectGuests } from '../../modules/guests/index.js';

const MAX_TRIAL_COUNT = 100;

export function findGuest(context: UnitContext, id: string) {
  return selectGuests(context).where('lessonGuests.id', '=', id).executeTakeFirst();
}

export function findBooking(context: UnitContext, lessonId: string, learnerId: string) {
  return selectGuests(context)
    .where('lessonGuests.lessonId', '=', lessonId)
    .where('lessonGuests.learnerId', '=', learnerId)
    .executeTakeFirst();
}

export async function isStudentOfLesson({ database }: UnitContext, lessonId: string, studentId: string) {
  const { rows } = await sql`
    select student_id from lesson_enrolments
    where lesson_id = ${lessonId} and student_id = ${studentId}`.execute(database);
  return rows.length > 0;
}

export function findLeadGuests(context: UnitContext, leadId: string) {
  return selectGuests(context)
    .where('leadLearners.leadId', '=', leadId)
    .where(isCurrentGuest)
    .orderBy('startsAt', 'desc')
    .orderBy('lessonGuests.id')
    .limit(MAX_TRIAL_COUNT)
    .execute();
}

/** The guests who may still need a reminder, news of their lesson or a follow-up. */
export function findPendingGuests(context: UnitContext) {
  return selectGuests(context)
    .where(sql<boolean>`not lesson_guests.is_followed_up`)
    .execute();
}
