import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import { insertTasks, type NewTask } from './queries.js';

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
  const taskIds = (await insertTasks(context, tasks)).map((task) => task.id);
  await publishEvents(
    context,
    taskIds.map((taskId) => ({ type: 'task', unitId: context.unit.id, taskId })),
  );
  return taskIds;
}
