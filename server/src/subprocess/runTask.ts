import { HttpError } from '../errors/httpErrors.js';
import type { SubprocessTask } from './defineTask.js';
import type { TaskRequest, TaskResponse } from './messages.js';
import { SerialQueue, type QueueContext } from './SerialQueue.js';
import { TaskProcess } from './TaskProcess.js';

const SMALL_TASK_TIMEOUT_MS = 30_000;
const LARGE_TASK_TIMEOUT_MS = 100_000;
const IDLE_TIMEOUT_MS = 60_000;

// An instance has at most one subprocess per queue, which bounds their memory.
const smallTaskQueue = new SerialQueue({ maxWaitingPerUnit: 30 });
const largeTaskQueue = new SerialQueue({ maxWaitingPerUnit: 6 });

let sharedProcess: TaskProcess | undefined;
let idleTimer: NodeJS.Timeout | undefined;

async function requestFromSharedProcess<TResult>(
  request: TaskRequest,
  signal?: AbortSignal,
): Promise<TaskResponse<TResult>> {
  clearTimeout(idleTimer);
  if (!sharedProcess?.isRunning) sharedProcess = new TaskProcess();
  try {
    return await sharedProcess.sendRequest(request, SMALL_TASK_TIMEOUT_MS, signal);
  } finally {
    idleTimer = setTimeout(() => sharedProcess?.killProcess(), IDLE_TIMEOUT_MS).unref();
  }
}

async function requestFromNewProcess<TResult>(
  request: TaskRequest,
  signal?: AbortSignal,
): Promise<TaskResponse<TResult>> {
  const taskProcess = new TaskProcess();
  try {
    return await taskProcess.sendRequest(request, LARGE_TASK_TIMEOUT_MS, signal);
  } finally {
    taskProcess.killProcess();
  }
}

/**
 * Runs a task in a subprocess, so that it blocks no request. A process takes some hundred milliseconds to start,
 * so small tasks share one. A large task gets its own, whose memory is released afterwards.
 */
export async function runTask<TArguments extends unknown[], TResult>(
  context: QueueContext,
  { declarationUrl, name }: SubprocessTask<TArguments, TResult>,
  taskArguments: NoInfer<TArguments>,
  { isLarge = false } = {},
): Promise<TResult> {
  const request = { declarationUrl, name, taskArguments };
  const response = isLarge
    ? await largeTaskQueue.runOperation(context, () =>
        requestFromNewProcess<TResult>(request, context.signal),
      )
    : await smallTaskQueue.runOperation(context, () =>
        requestFromSharedProcess<TResult>(request, context.signal),
      );
  if ('result' in response) return response.result;
  if ('error' in response) throw response.error;
  const { status, code, message, details } = response.httpError;
  throw new HttpError(status, code, message, details);
}
