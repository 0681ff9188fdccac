import { sql, type Insertable, type Updateable } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { Imports } from '../../database/schema.generated.js';
import { findOpeningBalances } from '../finance/invoiceWriteQueries.js';

export function insertImport(
  { database, unit, now }: UnitContext,
  values: Pick<Insertable<Imports>, 'fileName' | 'sheet' | 'options'>,
) {
  return database
    .insertInto('imports')
    .values({ ...values, unitId: unit.id, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findImport({ database, unit }: UnitContext, id: string) {
  return database
    .selectFrom('imports')
    .selectAll()
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .executeTakeFirst();
}

export async function updateImportRow({ database }: UnitContext, id: string, values: Updateable<Imports>) {
  await database.updateTable('imports').set(values).where('id', '=', id).execute();
}

/** Held until the transaction ends, so that two commits of one file cannot both find its people new. */
export async function lockUnitImports({ database, unit }: UnitContext) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`imports ${unit.id}`}, 0))`.execute(database);
}

function findClassRosters({ database, unit }: UnitContext) {
  return database
    .selectFrom('classes')
    .leftJoin('enrolments', 'enrolments.classId', 'classes.id')
    .select([
      'classes.id',
      'name',
      'capacity',
      'closedAt',
      sql<number>`(count(*) filter (where enrolments.status = 'active'))::int`.as('activeCount'),
      sql<string[]>`array_remove(array_agg(student_id::text), null)`.as('studentIds'),
    ])
    .where('classes.unitId', '=', unit.id)
    .groupBy('classes.id')
    .execute();
}

export type ClassRoster = Awaited<ReturnType<typeof findClassRosters>>[number];

/** Everything that a row can match. */
export async function getUnitRecords(context: UnitContext) {
  const { database, unit } = context;
  return {
    students: await database
      .selectFrom('people')
      .select([
        'id',
        'fullName',
        'docId',
        'birthDate',
        'phone',
        sql<boolean>`archived_at is not null`.as('isArchived'),
      ])
      .where('unitId', '=', unit.id)
      .where('kind', '=', 'student')
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    guardians: await database
      .selectFrom('guardians')
      .select(['id', 'fullName', 'docId', 'phone', 'email'])
      .where('unitId', '=', unit.id)
      .execute(),
    classes: await findClassRosters(context),
    balances: await findOpeningBalances(context),
  };
}

export type UnitRecords = Awaited<ReturnType<typeof getUnitRecords>>;
