import { sql } from 'kysely';
import { z } from 'zod';
import { hasPermission } from '../../access/roles.js';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import { toLiteralArray } from '../../database/preparedStatements.js';
import type { DB } from '../../database/schema.generated.js';
import { decodeCursor, getPageLimit } from '../../http/pagination.js';
import { instantSchema } from '../../http/schemas.js';
import { permissionByEntity, permissionByType } from './activityPermissions.js';
import type { Activity, ActivityQuery } from './schemas.js';

type ActivityContent = Pick<Activity, 'type' | 'parameters' | 'entity' | 'entityId'>;

export interface NewActivity extends ActivityContent {
  /** The person or guardian whom `parameters.name` names, so that anonymization can find the row. */
  personId?: string;
}

const sortKeySchema = z.tuple([instantSchema, z.string().regex(/^\d{1,18}$/)]);

const tableByEntity: Record<Activity['entity'], keyof DB> = {
  unit: 'units',
  user: 'users',
  person: 'people',
  guardian: 'guardians',
  course: 'courses',
  class: 'classes',
  lesson: 'lessons',
  holiday: 'holidays',
  room: 'rooms',
  assessment: 'assessments',
  invoice: 'invoices',
  receipt: 'receipts',
  payer: 'payers',
  expense: 'expenses',
  material: 'materials',
  order: 'orders',
  template: 'templates',
  document: 'documents',
  lead: 'leads',
};

// Scalar subqueries: the planner may answer `exists` by hashing a whole table.
const recordIdCases = Object.entries(tableByEntity).map(
  ([entity, table]) =>
    sql`when ${sql.lit(entity)} then (select id from ${sql.table(table)} where id = activities.entity_id)`,
);
const isRecordDeleted = sql<boolean>`case activities.entity ${sql.join(recordIdCases, sql` `)} end is null`;

function matchReadableActivities({ actor }: RequestContext) {
  const entities = Object.entries(permissionByEntity)
    .filter(([, permission]) => hasPermission(actor, permission))
    .map(([entity]) => entity);
  const hiddenTypes = Object.entries(permissionByType)
    .filter(([, permission]) => !hasPermission(actor, permission))
    .map(([type]) => type);
  return sql<boolean>`activities.entity = any(${toLiteralArray(entities)})
    and activities.type <> all(${toLiteralArray(hiddenTypes)})`;
}

export function findActivities(context: RequestContext, { limit, cursor, entityId }: ActivityQuery) {
  let query = context.database
    .selectFrom('activities')
    .innerJoin('units', 'units.id', 'activities.unitId')
    .leftJoin('users', 'users.id', 'activities.actorUserId')
    .selectAll('activities')
    .select(['units.name as unitName', 'users.displayName as actorName'])
    .select(sql<string>`(activities.at at time zone ${context.unit.timeZone})::date`.as('date'))
    .select(isRecordDeleted.as('isRecordDeleted'))
    .where(matchUnitScope(context, 'activities.unitId'))
    .where(matchReadableActivities(context));
  if (entityId) query = query.where('entityId', '=', entityId);
  if (cursor) {
    const [at, sequence] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(at, sequence) < (${at}, ${sequence})`);
  }
  return query
    .orderBy('at', 'desc')
    .orderBy('sequence', 'desc')
    .limit(getPageLimit({ limit }))
    .$narrowType<ActivityContent>()
    .execute();
}

export type NewUnitActivity = NewActivity & { unitId: string };

/** One JSON parameter, since a statement takes at most 65,535. */
export async function insertActivities({ database, actor, now }: UnitContext, activities: NewUnitActivity[]) {
  await sql`
    insert into activities (actor_user_id, at, unit_id, type, parameters, entity, entity_id, person_id)
    select ${actor.userId}, ${now}, input.*
    from jsonb_to_recordset(${JSON.stringify(activities)})
      as input("unitId" uuid, type text, parameters jsonb, entity text, "entityId" uuid, "personId" uuid)
  `.execute(database);
}

export async function removeActivityNames({ database, unit }: UnitContext, recordIds: string[]) {
  await sql`
    update activities set parameters = parameters - 'name'
    where unit_id = ${unit.id} and (person_id = any(${recordIds}) or entity_id = any(${recordIds}))`.execute(
    database,
  );
}
