import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import {
  matchCurrentHold,
  selectFreeSeatCount,
  selectHeldSeatCount,
  selectVacantSeatCount,
  selectVisibleClasses,
} from '../../classes/index.js';

interface SeatClaim {
  classId: string;
  studentId: string;
}

export interface HoldReference extends SeatClaim {
  id: string;
}

function selectClaims(claims: SeatClaim[]) {
  const rows = claims.map(({ classId, studentId }) => ({ classId, studentId }));
  return sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as claims("classId" uuid, "studentId" uuid)`;
}

/** The classes of `claims`, each with the seats that its claiming students can take. */
export function findClaimedClasses(context: UnitContext, claims: SeatClaim[]) {
  const studentIds = sql<string[]>`array(
    select "studentId" from (${selectClaims(claims)}) as claims where "classId" = classes.id)`;
  const renewalHoldCount = sql`(
    select count(*)::int from seat_holds
    where class_id = classes.id and kind = 'renewal' and ${matchCurrentHold(context)}
      and student_id <> all(${studentIds}))`;
  return selectVisibleClasses(context)
    .selectAll('classes')
    .select([
      selectFreeSeatCount(context, studentIds).as('freeSeatCount'),
      sql<number>`${selectVacantSeatCount(context)} - ${renewalHoldCount}`.as('overridableSeatCount'),
      sql<boolean>`exists (select from seat_holds where class_id = classes.id)`.as('hasHolds'),
    ])
    .where(sql<boolean>`classes.id = any(${claims.map(({ classId }) => classId)}::uuid[])`)
    .execute();
}

export type ClaimedClass = Awaited<ReturnType<typeof findClaimedClasses>>[number];

export async function markHoldsAccepted({ database, unit }: UnitContext, claims: SeatClaim[]) {
  const { rows } = await sql<HoldReference>`
    update seat_holds set status = 'accepted'
    where unit_id = ${unit.id} and (class_id, student_id) in (${selectClaims(claims)})
    returning id, class_id, student_id`.execute(database);
  return rows;
}

/** Where a class has more holds than vacant seats, the last of its waiting list wait again, in the same order. */
export async function requeueDisplacedHolds(
  context: UnitContext,
  classIds: string[],
): Promise<HoldReference[]> {
  const { rows } = await sql<HoldReference>`
    update seat_holds set status = 'waiting', expires_at = null
    where id in (
      select displaced.id from classes, lateral (
        select id from seat_holds as holds
        where holds.class_id = classes.id and holds.kind = 'waiting_list' and ${matchCurrentHold(context, 'holds')}
        order by holds.sequence desc
        limit greatest(0, ${selectHeldSeatCount(context)} - ${selectVacantSeatCount(context)})) as displaced
      where classes.unit_id = ${context.unit.id} and classes.id = any(${classIds}::uuid[]))
    returning id, class_id, student_id`.execute(context.database);
  return rows;
}
