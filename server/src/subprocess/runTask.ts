import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { HttpError } from '../http/errors.js';
import type { TaskRequest, TaskResponse } from './messages.js';
import { runInThisProcess, type TaskArguments, type TaskName, type TaskResult } from './tasks.js';

const SUBPROCESS_TIMEOUT_MS = 100_000;

// An instance has at most one subprocess, which bounds the memory of both.
const enqueueSubprocess = pLimit(1);

async function requestTask<TName extends TaskName>(
  request: TaskRequest<TName>,
): Promise<TaskResponse<TName>> {
  const subprocess = fork(new URL('./main.js', import.meta.url), {
    // It parses uploaded files, so it gets none of the server's secrets.
    env: {},
    serialization: 'advanced',
    timeout: SUBPROCESS_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  let response: TaskResponse<TName> | undefined;
  subprocess.once('message', (message: TaskResponse<TName>) => (response = message));
  subprocess.send(request);
  const [exitCode, signal] = await once(subprocess, 'close');
  if (!response)
    throw new Error(`the subprocess of ${request.name} ended with ${signal ?? exitCode} and no response`);
  return response;
}

/** Runs a task in a new process, whose memory is released when it exits and whose work blocks no request. */
export async function runInSubprocess<TName extends TaskName>(
  name: TName,
  taskArguments: TaskArguments<TName>,
): Promise<TaskResult<TName>> {
  const response = await enqueueSubprocess(() => requestTask({ name, taskArguments }));
  if ('result' in response) return response.result;
  if ('error' in response) throw response.error;
  const { status, code, message, details } = response.httpError;
  throw new HttpError(status, code, message, details);
}

/** A subprocess takes some hundred milliseconds to start, so only a large input gets one. */
export function runTask<TName extends TaskName>(
  name: TName,
  taskArguments: TaskArguments<TName>,
  { isLarge }: { isLarge: boolean },
): Promise<TaskResult<TName>> {
  return isLarge ? runInSubprocess(name, taskArguments) : runInThisProcess(name, taskArguments);
}
