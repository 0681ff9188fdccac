import { setImmediate as flushTasks } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { FairQueue } from '../../src/FairQueue.js';

/** The first letter of a task's name is its key. A task runs until `finishTask`. */
function createTestQueue(limits = {}) {
  const queue = new FairQueue({
    concurrency: 1,
    concurrencyPerKey: 1,
    maxWaitingPerKey: 5,
    maxWaitMs: 60_000,
    ...limits,
  });
  const finishCallbacks = new Map();
  return {
    queue,
    /** Resolves to the task's error, if it has one. */
    addTask: (name, signal?) =>
      queue
        .run(name[0], signal, () => new Promise((finish) => finishCallbacks.set(name, finish)))
        .catch((error) => error),
    async finishTask(name) {
      await flushTasks();
      finishCallbacks.get(name)();
    },
    async listStartedTasks() {
      await flushTasks();
      return [...finishCallbacks.keys()];
    },
  };
}

test('no more than concurrency tasks run at once', async () => {
  const { addTask, listStartedTasks } = createTestQueue({ concurrency: 2 });
  for (const name of ['a1', 'b1', 'c1']) void addTask(name);
  expect(await listStartedTasks()).toEqual(['a1', 'b1']);
});

test('a key at concurrencyPerKey leaves the other slots to other keys', async () => {
  const { addTask, listStartedTasks } = createTestQueue({ concurrency: 2 });
  for (const name of ['a1', 'a2', 'b1']) void addTask(name);
  expect(await listStartedTasks()).toEqual(['a1', 'b1']);
});

test("a released slot goes to another key before the same key's earlier tasks", async () => {
  const { addTask, finishTask, listStartedTasks } = createTestQueue();
  for (const name of ['a1', 'a2', 'b1']) void addTask(name);
  await finishTask('a1');
  expect(await listStartedTasks()).toEqual(['a1', 'b1']);
});

test('a task past maxWaitingPerKey gets 429', async () => {
  const { addTask } = createTestQueue({ maxWaitingPerKey: 1 });
  for (const name of ['a1', 'a2']) void addTask(name);
  expect(await addTask('a3')).toMatchObject({ status: 429, details: { retryAfterSeconds: 5 } });
});

test('a task that waits past maxWaitMs gets 429', async () => {
  const { addTask } = createTestQueue({ maxWaitMs: 10 });
  void addTask('a1');
  expect(await addTask('b1')).toMatchObject({ status: 429 });
});

test('a task whose signal aborts while it waits never runs', async () => {
  const { addTask, finishTask, listStartedTasks } = createTestQueue();
  const controller = new AbortController();
  void addTask('a1');
  void addTask('a2', controller.signal);
  void addTask('a3');
  controller.abort();
  await finishTask('a1');
  expect(await listStartedTasks()).toEqual(['a1', 'a3']);
});

test('a task that fails releases its slot', async () => {
  const { queue } = createTestQueue();
  await queue.run('a', undefined, () => Promise.reject(new Error('failed'))).catch(() => undefined);
  expect(await queue.run('a', undefined, async () => 'result')).toBe('result');
});
