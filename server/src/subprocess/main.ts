import { HttpError } from '../http/errors.js';
import type { TaskRequest, TaskResponse } from './messages.js';
import { runInThisProcess } from './tasks.js';

async function handleRequest({ name, taskArguments }: TaskRequest): Promise<TaskResponse> {
  try {
    return { result: await runInThisProcess(name, taskArguments) };
  } catch (error) {
    if (!(error instanceof HttpError)) return { error };
    const { status, code, message, details } = error;
    return { httpError: { status, code, message, details } };
  }
}

// A supervisor signals the whole process group. The server finishes its requests first, so the task must too.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

process.on('message', async (request: TaskRequest) => {
  process.send?.(await handleRequest(request));
});
