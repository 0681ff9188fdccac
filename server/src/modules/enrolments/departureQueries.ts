import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import { matchElapsedEnrolment } from '../classes/index.js';

/** Includes a seat that awaits a transfer. An enrolment in a class that has ended stays, so that closing gives it a result. */
export function cancelCurrentEnrolments({ database, unit, today }: UnitContext, studentIds: string[]) {
  return database
    .updateTable('enrolments')
    .from('classes')
    .set({ status: 'cancelled', endDate: sql`least(enrolments.end_date, ${today})` })
    .whereRef('classes.id', '=', 'enrolments.classId')
    .where('enrolments.unitId', '=', unit.id)
    .where('classes.isPrivate', '=', false)
    .where(sql<boolean>`student_id = any(${studentIds}::uuid[])`)
    .where(({ eb, or }) =>
      or([
        eb('enrolments.status', '=', 'active').and('classes.endDate', '>=', today),
        eb('enrolments.status', '=', 'cancelled').and('enrolments.endDate', '>', today),
      ]),
    )
    .returning(['enrolments.classId', 'enrolments.studentId'])
    .execute();
}

export function cancelElapsedEnrolments({ database, unit, today }: UnitContext) {
  return database
    .updateTable('enrolments')
    .from('classes')
    .set({ status: 'cancelled' })
    .whereRef('classes.id', '=', 'enrolments.classId')
    .where('enrolments.unitId', '=', unit.id)
    .where(matchElapsedEnrolment(today))
    .returning(['enrolments.classId', 'enrolments.studentId'])
    .execute();
}

/** Makes the enrolment that `targetId` was transferred from end the day before `targetId` starts. */
export function alignTransferSourceEnd({ database }: UnitContext, targetId: string) {
  return database
    .updateTable('enrolments')
    .from('enrolments as target')
    .set({ endDate: sql`target.start_date - 1` })
    .whereRef('enrolments.id', '=', 'target.transferredFromEnrolmentId')
    .where('target.id', '=', targetId)
    .returning('enrolments.classId')
    .execute();
}

/** A pause with an end has already changed the invoices, so its copy keeps the billing as it is. */
export async function copyRemainingPauses({ database, now }: UnitContext, targetId: string) {
  await sql`
    insert into enrolment_pauses (unit_id, enrolment_id, start_date, end_date, billing, created_at)
    select target.unit_id, target.id, greatest(pauses.start_date, target.start_date), pauses.end_date,
      case when pauses.end_date is null then pauses.billing else 'keep' end, ${now}
    from enrolments as target
    join enrolment_pauses as pauses on pauses.enrolment_id = target.transferred_from_enrolment_id
    where target.id = ${targetId} and coalesce(pauses.end_date, 'infinity') >= target.start_date
      -- The status 'paused' has already given the target its open pause.
      and not (pauses.end_date is null and pauses.billing = 'keep' and is_paused(target.id, 'infinity'))
  `.execute(database);
}
