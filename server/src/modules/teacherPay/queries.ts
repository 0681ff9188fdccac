import { sql, type Insertable } from 'kysely';
import { matchContactScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import type { PayExtras, PayQueries, PayRates } from '../../database/schema.generated.js';
import { decodeCursor, nameSortKeySchema } from '../../http/pagination.js';

const RECENT_QUERY_COUNT = 20;

/** The unit's teachers by name, or the one with `teacherId`. A teacher finds only themselves. */
export function findVisibleTeachers(context: UnitContext, teacherId?: string) {
  let query = context.database
    .selectFrom('people')
    .select([
      'id',
      'fullName',
      'searchName',
      sql<boolean>`status <> 'left' and archived_at is null`.as('isEmployed'),
    ])
    .where('unitId', '=', context.unit.id)
    .where('kind', '=', 'teacher')
    .where(matchContactScope(context, 'people.id'));
  if (teacherId) query = query.where('id', '=', teacherId);
  return query.orderBy('searchName').orderBy('id').execute();
}
export type Teacher = Awaited<ReturnType<typeof findVisibleTeachers>>[number];

/** The teachers who follow `cursor` in the order of `findVisibleTeachers`. */
export async function findTeacherIdsAfter({ database, unit }: UnitContext, cursor: string) {
  const rows = await database
    .selectFrom('people')
    .select('id')
    .where('unitId', '=', unit.id)
    .where('kind', '=', 'teacher')
    .where(sql<boolean>`(search_name, id) > (${sql.join(decodeCursor(cursor, nameSortKeySchema))})`)
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Rates in force come first: the general ones, those for private lessons, then those for a class. */
export function findPayRates({ database, unit, today }: UnitContext, teacherId: string) {
  const isSuperseded = sql<boolean>`exists (
    select from pay_rates as later
    where later.teacher_id = pay_rates.teacher_id and later.is_private = pay_rates.is_private
      and later.class_id is not distinct from pay_rates.class_id
      and later.start_date > pay_rates.start_date and later.start_date <= ${today})`;
  return database
    .selectFrom('payRates')
    .leftJoin('classes', 'classes.id', 'payRates.classId')
    .selectAll('payRates')
    .select(['classes.name as className', isSuperseded.as('isSuperseded')])
    .where('payRates.unitId', '=', unit.id)
    .where('payRates.teacherId', '=', teacherId)
    .orderBy('isSuperseded')
    .orderBy('classes.name', (order) => order.asc().nullsFirst())
    .orderBy('payRates.isPrivate')
    .orderBy('payRates.startDate', 'desc')
    .execute();
}

/** Replaces the rate for the same lessons with the same start date. */
export function upsertPayRate({ database, unit }: UnitContext, values: Omit<Insertable<PayRates>, 'unitId'>) {
  return database
    .insertInto('payRates')
    .values({ ...values, unitId: unit.id })
    .onConflict((conflict) =>
      conflict
        .columns(['teacherId', 'startDate', 'classId', 'isPrivate'])
        .doUpdateSet({ hourlyRate: values.hourlyRate }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function deletePayRateRow({ database, unit }: UnitContext, id: string) {
  return database
    .deleteFrom('payRates')
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export function insertPayExtra(
  { database, unit }: UnitContext,
  values: Omit<Insertable<PayExtras>, 'unitId'>,
) {
  return database
    .insertInto('payExtras')
    .values({ ...values, unitId: unit.id })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function deletePayExtraRow({ database, unit }: UnitContext, id: string) {
  return database
    .deleteFrom('payExtras')
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

function selectPayQueries({ database, unit }: UnitContext, teacherId?: string) {
  const query = database
    .selectFrom('payQueries')
    .selectAll()
    .where('unitId', '=', unit.id)
    .orderBy(sql`answer is not null`)
    .orderBy('createdAt', 'desc');
  return teacherId ? query.where('teacherId', '=', teacherId) : query;
}

export function findMonthQueries(context: UnitContext, month: string, teacherId?: string) {
  return selectPayQueries(context, teacherId).where('month', '=', month).execute();
}

export function findRecentQueries(context: UnitContext, teacherId: string) {
  return selectPayQueries(context, teacherId).limit(RECENT_QUERY_COUNT).execute();
}

export function insertPayQuery(
  { database, unit, now }: UnitContext,
  values: Omit<Insertable<PayQueries>, 'unitId' | 'createdAt'>,
) {
  return database
    .insertInto('payQueries')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updatePayQueryAnswer({ database, unit }: UnitContext, id: string, answer: string) {
  return database
    .updateTable('payQueries')
    .set({ answer })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}
