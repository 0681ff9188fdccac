import { Logger as WorkerLogger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type pg from 'pg';
import { createContext, type Runtime } from '../context.js';
import { isTransientDatabaseError } from '../database/transientErrors.js';
import { jobHandlers } from './jobHandlers.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';

const UNLOCK_INTERVAL_MS = 15_000;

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

/** Resolves to a function that finishes the jobs in progress and stops. */
export async function startWorker(runtime: Runtime, pool: pg.Pool): Promise<() => Promise<void>> {
  const { database, logger } = runtime;
  // graphile-worker does not await the query that releases a job, so its failure would end the process.
  process.on('unhandledRejection', (error) => {
    if (!isTransientDatabaseError(error)) throw error;
    logger.warn({ error }, 'a job was not released');
  });

  const cronItems = jobHandlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  const runner = await run({
    ...createWorkerOptions(runtime, pool),
    concurrency: 6,
    parsedCronItems: parseCronItems(cronItems),
  });
  // A timer, because a scheduled job would wait behind stalled jobs.
  const unlockTimer = setInterval(() => {
    unlockAbandonedJobs(database).catch((error: unknown) =>
      logger.warn({ error }, 'unlockAbandonedJobs failed'),
    );
  }, UNLOCK_INTERVAL_MS);

  return () => {
    clearInterval(unlockTimer);
    return runner.stop();
  };
}
