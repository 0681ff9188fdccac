import { sql, type Updateable } from 'kysely';
import { z } from 'zod';
import type { Permission } from '../../access/permissions.js';
import { getRolesWithPermission, hasPermission } from '../../access/roles.js';
import { matchPermission, matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import type { Tasks } from '../../database/schema.generated.js';
import { decodeCursor } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import type { TaskQuery } from './schemas.js';

export interface NewTask {
  title: string;
  note?: string | null;
  /** Defaults to now. */
  dueAt?: Date;
  assigneeId?: string | null;
  assignedByUserId?: string;
  leadId?: string | null;
  studentId?: string | null;
  /** Hides the task from staff who lack it. */
  permission?: Permission;
  /** Hides the task from everyone but its assignee. */
  isPrivate?: boolean;
  /** A unit has at most one open task per key. */
  deduplicationKey?: string;
}

const taskPermission = sql<Permission | null>`tasks.permission`.as('permission');

export function insertTasks({ database, unit, now }: UnitContext, tasks: NewTask[]) {
  return database
    .insertInto('tasks')
    .values(tasks.map((task) => ({ ...task, unitId: unit.id, dueAt: task.dueAt ?? now, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning(['id', taskPermission])
    .execute();
}

const sortKeySchema = z.tuple([z.boolean(), instantSchema, idSchema]);
const localDueAt = sql`(tasks.due_at at time zone units.time_zone)`;

/** A task that is assigned to a colleague is visible to them, to whoever assigned it and, unless private, to those who manage staff. */
function matchTaskReader({ actor }: RequestContext) {
  if (hasPermission(actor, 'staff.manage')) {
    return sql<boolean>`(not tasks.is_private or tasks.assignee_id = ${actor.userId})`;
  }
  return sql<boolean>`(tasks.assignee_id is null or ${actor.userId} in (tasks.assignee_id, tasks.assigned_by_user_id))`;
}

function selectVisibleTasks(context: RequestContext) {
  return context.database
    .selectFrom('tasks')
    .innerJoin('units', 'units.id', 'tasks.unitId')
    .leftJoin('users', 'users.id', 'tasks.assigneeId')
    .leftJoin('people', 'people.id', 'tasks.studentId')
    .leftJoin('leads', 'leads.id', 'tasks.leadId')
    .selectAll('tasks')
    .select([
      'units.name as unitName',
      'users.displayName as assigneeName',
      'leads.name as leadName',
      'people.fullName as studentName',
      sql<string>`to_char(${localDueAt}, 'YYYY-MM-DD')`.as('dueDate'),
      sql<string>`to_char(${localDueAt}, 'HH24:MI')`.as('dueTime'),
      sql<boolean>`not tasks.done and tasks.due_at < ${context.now}`.as('isOverdue'),
    ])
    .where(matchUnitScope(context, 'tasks.unitId'))
    .where(matchPermission(context, 'tasks.permission'))
    .where(matchTaskReader(context));
}

export function findTask(context: RequestContext, id: string) {
  return selectVisibleTasks(context)
    .where('tasks.id', '=', id)
    .$narrowType<{ permission: Permission | null }>()
    .executeTakeFirst();
}

/** Open tasks come first, the earliest due first. A list of only done tasks starts with the latest. */
export function findTasks(context: RequestContext, filter: TaskQuery) {
  const direction = filter.done ? 'desc' : 'asc';
  let query = selectVisibleTasks(context);
  if (filter.done !== undefined) query = query.where('tasks.done', '=', filter.done);
  if (filter.assigneeId) query = query.where('tasks.assigneeId', '=', filter.assigneeId);
  if (filter.leadId) query = query.where('tasks.leadId', '=', filter.leadId);
  if (filter.due) {
    const unitDate = sql`(${context.now}::timestamptz at time zone units.time_zone)::date`;
    query = query.where(sql`${localDueAt}::date`, '<=', unitDate);
  }
  if (filter.cursor) {
    const [done, dueAt, id] = decodeCursor(filter.cursor, sortKeySchema);
    const sortKey = sql`(tasks.done, tasks.due_at, tasks.id)`;
    query = query.where(sortKey, direction === 'asc' ? '>' : '<', sql`(${done}, ${dueAt}, ${id})`);
  }
  return query
    .orderBy('tasks.done', direction)
    .orderBy('tasks.dueAt', direction)
    .orderBy('tasks.id', direction)
    .limit(filter.limit + 1)
    .execute();
}

/** The unit's active office staff, and the actor. */
export function findAssignees({ database, unit, actor }: RequestContext) {
  return database
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where((user) =>
      user.or([
        user.and({ unitId: unit.id, active: true }).and('role', 'in', getRolesWithPermission('tasks.manage')),
        user('id', '=', actor.userId),
      ]),
    )
    .orderBy('displayName')
    .execute();
}

export async function updateTaskRow({ database, unit }: UnitContext, id: string, values: Updateable<Tasks>) {
  await database
    .updateTable('tasks')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

export async function deleteTaskRow({ database, unit }: UnitContext, id: string) {
  await database.deleteFrom('tasks').where('unitId', '=', unit.id).where('id', '=', id).execute();
}

export async function updateOpenTaskTexts({ database, unit }: UnitContext, tasks: NewTask[]) {
  const { rows } = await sql<{ id: string; permission: Permission | null }>`
    update tasks set title = input.title, note = input.note
    from jsonb_to_recordset(${JSON.stringify(tasks)}) as input (title text, note text, "deduplicationKey" text)
    where unit_id = ${unit.id} and deduplication_key = input."deduplicationKey" and not done
    returning id, permission`.execute(database);
  return rows;
}

export function completeOpenTask({ database, unit }: UnitContext, deduplicationKey: string) {
  return database
    .updateTable('tasks')
    .set({ done: true })
    .where('unitId', '=', unit.id)
    .where('deduplicationKey', '=', deduplicationKey)
    .where('done', '=', false)
    .returning(['id', taskPermission])
    .executeTakeFirst();
}
