import type { HttpError } from '../errors/httpErrors.js';
import type { TaskReference } from './defineTask.js';

export interface TaskRequest extends TaskReference {
  taskArguments: unknown[];
}

/** A cloned error loses its class and its own fields, so an HttpError is sent as plain data. */
export type TaskResponse<TResult = unknown> =
  | { result: TResult }
  | { httpError: Pick<HttpError, 'status' | 'code' | 'message' | 'details'> }
  | { error: unknown };
