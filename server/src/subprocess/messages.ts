import type { HttpError } from '../http/errors.js';
import type { TaskArguments, TaskName, TaskResult } from './tasks.js';

export interface TaskRequest<TName extends TaskName = TaskName> {
  name: TName;
  taskArguments: TaskArguments<TName>;
}

/** A cloned error loses its class and its own fields, so an HttpError is sent as plain data. */
export type TaskResponse<TName extends TaskName = TaskName> =
  | { result: TaskResult<TName> }
  | { httpError: Pick<HttpError, 'status' | 'code' | 'message' | 'details'> }
  | { error: unknown };
