import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type pg from 'pg';
import { createContext, type Runtime } from '../context.js';
import { jobHandlers } from './jobHandlers.js';

export function createWorkerOptions(runtime: Runtime, pool: pg.Pool): RunnerOptions {
  const tasks = jobHandlers.map(
    (handler) => [handler.name, (payload: unknown) => handler.run(createContext(runtime), payload)] as const,
  );
  return {
    pgPool: pool,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') runtime.logger.error(message);
    }),
  };
}

export function startWorker(runtime: Runtime, pool: pg.Pool): Promise<Runner> {
  const cronItems = jobHandlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(runtime, pool),
    concurrency: 6,
    parsedCronItems: parseCronItems(cronItems),
  });
}
