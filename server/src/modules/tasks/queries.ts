import type { UnitContext } from '../../context.js';

export interface NewTask {
  title: string;
  note?: string | null;
  /** Defaults to now. */
  dueAt?: Date;
  assigneeId?: string | null;
  leadId?: string | null;
  studentId?: string | null;
  /** A unit has at most one open task per key. */
  deduplicationKey?: string;
}

export function insertTasks({ database, unit, now }: UnitContext, tasks: NewTask[]) {
  return database
    .insertInto('tasks')
    .values(tasks.map((task) => ({ ...task, unitId: unit.id, dueAt: task.dueAt ?? now, createdAt: now })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
}
