import type { Permission } from '../../access/permissions.js';
import type { RequestContext, UnitContext } from '../../context.js';
import { isForeignKeyViolation } from '../../database/constraintErrors.js';
import { HttpError, NotFoundError } from '../../errors/httpErrors.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents } from '../../live/events.js';
import { toInstant } from '../../values/dates.js';
import {
  completeOpenTask,
  deleteTaskRow,
  findAssignees,
  findTask,
  findTasks,
  insertTasks,
  updateOpenTaskTexts,
  updateTaskRow,
  type NewTask,
} from './queries.js';
import type { CreateTaskInput, Task, TaskQuery, UpdateTaskInput } from './schemas.js';

interface TaskReference {
  id: string;
  permission: Permission | null;
}

function publishTaskEvents(context: UnitContext, tasks: TaskReference[]): Promise<void> {
  return publishEvents(
    context,
    tasks.map(({ id, permission }) => ({
      type: 'task',
      unitId: context.unit.id,
      taskId: id,
      permission: permission ?? undefined,
    })),
  );
}

/**
 * Raises a task for the unit's staff, with `title` in the unit's language. Returns its id, or null when
 * an open task has the same `deduplicationKey`.
 */
export async function raiseTask(context: UnitContext, task: NewTask): Promise<string | null> {
  const [taskId] = await raiseTasks(context, [task]);
  return taskId ?? null;
}

/** Like `raiseTask`, in one statement. Returns the ids of the tasks that were not duplicates. */
export async function raiseTasks(context: UnitContext, tasks: NewTask[]): Promise<string[]> {
  if (tasks.length === 0) return [];
  const insertedTasks = await insertTasks(context, tasks);
  await publishTaskEvents(context, insertedTasks);
  return insertedTasks.map((task) => task.id);
}

/** Gives each open task the title and note of the entry of `tasks` with its `deduplicationKey`. */
export async function reviseTasks(context: UnitContext, tasks: NewTask[]): Promise<void> {
  if (tasks.length > 0) await publishTaskEvents(context, await updateOpenTaskTexts(context, tasks));
}

/** Completes the open task with `deduplicationKey`, if there is one. */
export async function resolveTask(context: UnitContext, deduplicationKey: string): Promise<void> {
  const task = await completeOpenTask(context, deduplicationKey);
  if (task) await publishTaskEvents(context, [task]);
}

export async function listTasks(context: RequestContext, query: TaskQuery): Promise<Page<Task>> {
  return toPage(await findTasks(context, query), query.limit, (task) => [task.done, task.dueAt, task.id]);
}

export async function getTask(context: RequestContext, id: string): Promise<Task & TaskReference> {
  const task = await findTask(context, id);
  if (!task) throw new NotFoundError('task', id);
  return task;
}

async function assertAssignable(context: RequestContext, assigneeId: string): Promise<void> {
  const assignees = await findAssignees(context);
  if (!assignees.some(({ id }) => id === assigneeId)) throw new NotFoundError('user', assigneeId);
}

/** The composite foreign keys refuse a lead or a student of another unit. */
function rethrowMissingReference(error: unknown): never {
  if (!isForeignKeyViolation(error)) throw error;
  throw new HttpError(404, 'not_found', 'leadId or studentId was not found');
}

function toTaskColumns<TInput extends UpdateTaskInput>(
  { unit }: UnitContext,
  { localDueAt, ...columns }: TInput,
): Omit<TInput, 'localDueAt'> {
  if (!localDueAt) return columns;
  return { ...columns, dueAt: toInstant(localDueAt.date, localDueAt.time, unit.timeZone) };
}

export async function createTask(context: RequestContext, input: CreateTaskInput): Promise<Task> {
  if (input.assigneeId) await assertAssignable(context, input.assigneeId);
  const task = { ...toTaskColumns(context, input), assignedByUserId: context.actor.userId };
  const id = await raiseTask(context, task).catch(rethrowMissingReference);
  if (!id) throw new Error('a task without deduplicationKey was not inserted');
  return getTask(context, id);
}

export async function updateTask(context: RequestContext, id: string, input: UpdateTaskInput): Promise<Task> {
  const task = await getTask(context, id);
  const newAssigneeId = input.assigneeId === task.assigneeId ? undefined : input.assigneeId;
  if (newAssigneeId) await assertAssignable(context, newAssigneeId);
  const assignedByUserId = newAssigneeId ? context.actor.userId : undefined;
  // A newer open task may hold the same key by now, so a reopened task gives it up.
  const deduplicationKey = task.done && input.done === false ? null : undefined;
  const columns = { ...toTaskColumns(context, input), assignedByUserId, deduplicationKey };
  await updateTaskRow(context, id, columns).catch(rethrowMissingReference);
  await publishTaskEvents(context, [task]);
  return getTask(context, id);
}

export async function deleteTask(context: RequestContext, id: string): Promise<void> {
  const task = await getTask(context, id);
  await deleteTaskRow(context, id);
  await publishTaskEvents(context, [task]);
}
