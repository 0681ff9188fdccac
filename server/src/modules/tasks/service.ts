import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import { insertTask, type NewTask } from './queries.js';

/**
 * Raises a task for the unit's staff, with `title` in the unit's language. Returns its id, or null when
 * an open task has the same `deduplicationKey`.
 */
export async function raiseTask(context: UnitContext, task: NewTask): Promise<string | null> {
  const insertedTask = await insertTask(context, task);
  if (!insertedTask) return null;
  await publishEvents(context, [{ type: 'task', unitId: context.unit.id, taskId: insertedTask.id }]);
  return insertedTask.id;
}
