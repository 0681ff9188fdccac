import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import type { StudentMoves } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, decodeSequenceCursor, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import type { DestinationQuery, RequestMoveInput } from './schemas.js';

/** The moves from or to the active unit. A receiving unit that has accepted reads the name on its own record. */
function selectVisibleMoves(context: RequestContext) {
  const isSender = matchUnitScope(context, 'studentMoves.unitId');
  const isReceiver = matchUnitScope(context, 'studentMoves.toUnitId');
  return context.database
    .selectFrom('studentMoves')
    .innerJoin('units', 'units.id', 'studentMoves.unitId')
    .innerJoin('units as toUnits', 'toUnits.id', 'studentMoves.toUnitId')
    .innerJoin('people', (join) =>
      join.on(
        'people.id',
        '=',
        sql`case when ${isSender} then student_id else coalesce(to_student_id, student_id) end`,
      ),
    )
    .selectAll('studentMoves')
    .select([
      'units.name as unitName',
      'toUnits.name as toUnitName',
      'people.fullName as studentName',
      isSender.as('isSender'),
      isReceiver.as('isReceiver'),
    ])
    .where(sql<boolean>`(${isSender} or ${isReceiver})`);
}

export function findMove(context: RequestContext, id: string) {
  return selectVisibleMoves(context).where('studentMoves.id', '=', id).executeTakeFirst();
}

export type MoveRow = NonNullable<Awaited<ReturnType<typeof findMove>>>;

/** A pending move comes before any other. */
export function findLatestMove(context: RequestContext, studentId: string) {
  return selectVisibleMoves(context)
    .where(sql<boolean>`(student_id = ${studentId} or to_student_id = ${studentId})`)
    .orderBy(sql`student_moves.status <> 'pending'`)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Oldest first. */
export function findIncomingMoves(context: RequestContext, { cursor, limit }: PageQuery) {
  let query = selectVisibleMoves(context)
    .where(sql<boolean>`student_moves.status = 'pending'`)
    .where(matchUnitScope(context, 'studentMoves.toUnitId'));
  if (cursor) query = query.where('sequence', '>', decodeSequenceCursor(cursor));
  return query
    .orderBy('sequence')
    .limit(limit + 1)
    .execute();
}

/** The other units of the network. The head office counts only when it has students. */
export function findDestinations(
  { database, unit }: UnitContext,
  { id, search, cursor, limit }: DestinationQuery & { id?: string },
) {
  const headOfficeId = unit.parentUnitId ?? unit.id;
  let query = database
    .selectFrom('units')
    .select(['id', 'name', 'searchName'])
    .where('id', '<>', unit.id)
    .where(
      sql<boolean>`(parent_unit_id = ${headOfficeId} or id = ${headOfficeId}
        and exists (select from people where unit_id = ${headOfficeId} and kind = 'student'))`,
    );
  if (id) query = query.where('id', '=', id);
  if (search) query = query.where(matchSearch('searchName', search));
  if (cursor) {
    const sortKey = decodeCursor(cursor, z.tuple([z.string(), idSchema]));
    query = query.where(sql<boolean>`(search_name, id) > (${sql.join(sortKey)})`);
  }
  return query
    .orderBy('searchName')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
}

export function insertMove({ database, unit, now }: UnitContext, studentId: string, input: RequestMoveInput) {
  return database
    .insertInto('studentMoves')
    .values({ ...input, studentId, unitId: unit.id, updatedAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

/** Serializes the two units' decisions on one move. */
export async function lockMove({ database }: UnitContext, id: string) {
  await database.selectFrom('studentMoves').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

export async function updateMove(
  { database, now }: UnitContext,
  id: string,
  values: Updateable<StudentMoves>,
) {
  await database
    .updateTable('studentMoves')
    .set({ ...values, updatedAt: now })
    .where('id', '=', id)
    .execute();
}
