import { sql, type Insertable, type Updateable } from 'kysely';
import { z } from 'zod';
import { hasPermission } from '../../../access/roles.js';
import { matchFinanceScope, matchPayerScope, matchStudentScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import type { SeatHolds } from '../../../database/schema.generated.js';
import { decodeCursor } from '../../../http/pagination.js';
import { ADULT_AGE } from '../../people/index.js';
import type { SeatHold, SeatHoldQuery } from './holdSchemas.js';

export type NewHold = Omit<Insertable<SeatHolds>, 'unitId' | 'createdAt'>;

const sortKeySchema = z.tuple([z.string().regex(/^-?\d{1,18}$/)]);

/** The status now, whether or not the job that stores it has run. It reads the rows `seat_holds` and `classes`. */
export function selectHoldStatus({ now, today }: UnitContext) {
  return sql<SeatHold['status']>`case
    when seat_holds.status = 'accepted' then 'accepted'
    when classes.closed_at is not null or classes.end_date < ${today} then 'withdrawn'
    when seat_holds.status = 'held' and seat_holds.expires_at <= ${now} then 'expired'
    else seat_holds.status end`;
}

/** Staff, the payer unless a minor, and any paying guardian unless a company pays. */
function matchCanAnswer(context: UnitContext) {
  const { actor, today } = context;
  const isMinorActor = sql`coalesce(students.id = ${actor.personId}
    and students.birth_date > ${today}::date - make_interval(years => ${ADULT_AGE}), false)`;
  const isPayingGuardian = sql`${actor.guardianId}::uuid is not null
    and ${matchFinanceScope(context, 'students.id')} and payers.kind <> 'company'`;
  return sql<boolean>`((${matchPayerScope(context, 'payers.id')} and not ${isMinorActor}) or (${isPayingGuardian}))`;
}

function selectHolds(context: UnitContext) {
  return context.database
    .selectFrom('seatHolds')
    .innerJoin('classes', 'classes.id', 'seatHolds.classId')
    .innerJoin('people as students', 'students.id', 'seatHolds.studentId')
    .innerJoin('payers', (join) =>
      join.on('payers.id', '=', sql`coalesce(seat_holds.payer_id, students.payer_id)`),
    )
    .select([
      'seatHolds.id',
      'seatHolds.sequence',
      'seatHolds.expiresAt',
      'seatHolds.createdAt',
      'seatHolds.studentId',
      'seatHolds.classId',
      'seatHolds.price',
      'seatHolds.billingMode',
      'seatHolds.installmentCount',
      'seatHolds.discountName',
      'seatHolds.payerId',
      sql<number | null>`seat_holds.discount_pct::float8`.as('discountPct'),
      sql<SeatHold['kind']>`seat_holds.kind`.as('kind'),
      selectHoldStatus(context).as('status'),
      sql<number | null>`case when seat_holds.status = 'waiting' then (
        select count(*)::int from seat_holds as other
        where other.class_id = classes.id and other.status = 'waiting' and other.sequence <= seat_holds.sequence) end`.as(
        'position',
      ),
      matchCanAnswer(context).as('canAnswer'),
      'students.fullName as studentName',
      'classes.name as className',
      'classes.level',
      'classes.slots',
    ])
    .where('seatHolds.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'seatHolds.studentId'));
}

export function findHold(context: UnitContext, id: string) {
  return selectHolds(context).where('seatHolds.id', '=', id).executeTakeFirst();
}

export type HoldRow = NonNullable<Awaited<ReturnType<typeof findHold>>>;

/** The open holds, in the waiting list's order. Staff also get those that were declined or have expired. */
export function findHolds(context: UnitContext, filter: SeatHoldQuery) {
  const statuses: SeatHold['status'][] = ['waiting', 'held'];
  if (hasPermission(context.actor, 'enrolments.manage')) statuses.push('declined', 'expired');
  let query = selectHolds(context).where(selectHoldStatus(context), 'in', statuses);
  if (filter.classId) query = query.where('seatHolds.classId', '=', filter.classId);
  if (filter.studentId) query = query.where('seatHolds.studentId', '=', filter.studentId);
  if (filter.cursor)
    query = query.where('seatHolds.sequence', '>', decodeCursor(filter.cursor, sortKeySchema)[0]);
  return query
    .orderBy('seatHolds.sequence')
    .limit(filter.limit + 1)
    .execute();
}

export function insertHolds({ database, unit, now }: UnitContext, holds: NewHold[]) {
  return database
    .insertInto('seatHolds')
    .values(holds.map((hold) => ({ ...hold, unitId: unit.id, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', 'classId', 'studentId'])
    .execute();
}

/** A student has one row per class, so an ended hold makes way for a new one. */
export async function deleteEndedHold({ database, unit }: UnitContext, classId: string, studentId: string) {
  await database
    .deleteFrom('seatHolds')
    .where('unitId', '=', unit.id)
    .where('classId', '=', classId)
    .where('studentId', '=', studentId)
    .where('status', 'not in', ['waiting', 'held'])
    .execute();
}

export async function updateHoldRow(
  { database, unit }: UnitContext,
  id: string,
  values: Updateable<SeatHolds>,
) {
  await database
    .updateTable('seatHolds')
    .set(values)
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function moveHoldToFront({ database, unit }: UnitContext, id: string) {
  await sql`
    update seat_holds set sequence = (
      select min(other.sequence) - 1 from seat_holds as other where other.class_id = seat_holds.class_id)
    where unit_id = ${unit.id} and id = ${id}`.execute(database);
}
