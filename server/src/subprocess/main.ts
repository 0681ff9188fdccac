import { HttpError } from '../errors/httpErrors.js';
import type { SubprocessTask } from './defineTask.js';
import type { TaskRequest, TaskResponse } from './messages.js';

async function executeTask({ declarationUrl, name, taskArguments }: TaskRequest): Promise<unknown> {
  const tasks: Record<string, SubprocessTask<unknown[], unknown>> = await import(declarationUrl);
  const task = Object.values(tasks).find((candidate) => candidate.name === name);
  if (!task) throw new Error(`${declarationUrl} exports no task named ${name}`);
  return (await task.loadFunction())(...taskArguments);
}

async function handleRequest(request: TaskRequest): Promise<TaskResponse> {
  try {
    return { result: await executeTask(request) };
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
