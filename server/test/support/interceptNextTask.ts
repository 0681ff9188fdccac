import { onTestFinished, vi } from 'vitest';
import { TaskProcess } from '../../src/subprocess/TaskProcess.js';

/** Runs `operation` while the next subprocess task is in progress. */
export function interceptNextTask(operation: () => Promise<unknown>) {
  const { sendRequest } = TaskProcess.prototype;
  const spy = vi.spyOn(TaskProcess.prototype, 'sendRequest');
  spy.mockImplementationOnce(async function (...requestArguments) {
    await operation();
    return sendRequest.apply(this, requestArguments);
  });
  onTestFinished(() => spy.mockRestore());
}
