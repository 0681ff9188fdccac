import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { selectHeldSeatCount, selectVacantSeatCount } from '../../classes/index.js';
import type { HoldReference } from './claimQueries.js';
import { selectHoldStatus } from './holdQueries.js';

/** Ends the open holds that have expired, whose class is over, or whose student a merge has put in the class. */
export async function endStaleHolds(context: UnitContext): Promise<HoldReference[]> {
  const currentStatus = sql`case
    when exists (
      select from enrolments
      where class_id = classes.id and student_id = seat_holds.student_id and enrolments.status = 'active')
    then 'accepted' else ${selectHoldStatus(context)} end`;
  const { rows } = await sql<HoldReference>`
    update seat_holds set status = ${currentStatus}
    from classes
    where seat_holds.unit_id = ${context.unit.id} and seat_holds.status in ('waiting', 'held')
      and classes.id = seat_holds.class_id and seat_holds.status <> ${currentStatus}
    returning seat_holds.id, class_id, student_id`.execute(context.database);
  return rows;
}

/** Gives each vacant seat that nobody holds to the first student in line. */
export async function holdVacantSeats(context: UnitContext, expiresAt: Date): Promise<HoldReference[]> {
  const { rows } = await sql<HoldReference>`
    update seat_holds set status = 'held', expires_at = ${expiresAt}
    where id in (
      select next.id from classes, lateral (
        select id from seat_holds as holds
        where holds.class_id = classes.id and holds.status = 'waiting'
        order by holds.sequence
        limit greatest(0, ${selectVacantSeatCount(context)} - ${selectHeldSeatCount(context)})) as next
      where classes.id in (select class_id from seat_holds where unit_id = ${context.unit.id} and status = 'waiting'))
    returning id, class_id, student_id`.execute(context.database);
  return rows;
}

export function withdrawStudentHolds({ database, unit }: UnitContext, studentIds: string[]) {
  return database
    .updateTable('seatHolds')
    .set({ status: 'withdrawn' })
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`student_id = any(${studentIds}::uuid[])`)
    .where('status', 'not in', ['accepted', 'withdrawn'])
    .returning(['id', 'classId', 'studentId'])
    .execute();
}

export function withdrawClassHolds({ database, unit }: UnitContext, classId: string) {
  return database
    .updateTable('seatHolds')
    .set({ status: 'withdrawn' })
    .where('unitId', '=', unit.id)
    .where('classId', '=', classId)
    .where('status', 'in', ['waiting', 'held'])
    .returning(['id', 'classId', 'studentId'])
    .execute();
}

/** What the notifications of the holds `ids` say. */
export function findHoldFacts({ database, unit }: UnitContext, ids: string[]) {
  const localExpiry = sql`(seat_holds.expires_at at time zone ${unit.timeZone})`;
  return database
    .selectFrom('seatHolds')
    .innerJoin('classes', 'classes.id', 'seatHolds.classId')
    .select(['seatHolds.id', 'seatHolds.kind', 'seatHolds.studentId', 'classes.name as className'])
    .select([
      sql<string>`${localExpiry}::date`.as('date'),
      sql<string>`to_char(${localExpiry}, 'HH24:MI')`.as('time'),
    ])
    .where('seatHolds.unitId', '=', unit.id)
    .where(sql<boolean>`seat_holds.id = any(${ids}::uuid[])`)
    .execute();
}
