import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type pg from 'pg';
import { createContext, systemActor, type Runtime } from '../context.js';
import { isTransientDatabaseError } from '../database/transientErrors.js';
import type { JobHandler } from './defineJob.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';
import { workerPoolNames, workerPools, type WorkerPoolName } from './workerPools.js';

const UNLOCK_INTERVAL_MS = 15_000;

export function createWorkerOptions(runtime: Runtime, pool: pg.Pool, handlers: JobHandler[]): RunnerOptions {
  const tasks = handlers.map(
    (handler) =>
      [
        handler.name,
        (payload: unknown) => handler.run(createContext(runtime, systemActor), payload),
      ] as const,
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

function startRunner(
  runtime: Runtime,
  pool: pg.Pool,
  jobHandlers: JobHandler[],
  poolName: WorkerPoolName,
): Promise<Runner> {
  const handlers = jobHandlers.filter((handler) => handler.pool === poolName);
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createWorkerOptions(runtime, pool, handlers),
    concurrency: workerPools[poolName].concurrency,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Resolves to a function that finishes the jobs in progress and stops. */
export async function startWorker(
  runtime: Runtime,
  pool: pg.Pool,
  jobHandlers: JobHandler[],
): Promise<() => Promise<void>> {
  const { database, logger } = runtime;
  // graphile-worker does not await the query that releases a job, so its failure would end the process.
  process.on('unhandledRejection', (error) => {
    if (!isTransientDatabaseError(error)) throw error;
    logger.warn({ error }, 'a job was not released');
  });

  const runners: Runner[] = [];
  for (const poolName of workerPoolNames)
    runners.push(await startRunner(runtime, pool, jobHandlers, poolName));
  // A timer, because a scheduled job would wait behind stalled jobs.
  const unlockTimer = setInterval(() => {
    unlockAbandonedJobs(database).catch((error: unknown) =>
      logger.warn({ error }, 'unlockAbandonedJobs failed'),
    );
  }, UNLOCK_INTERVAL_MS);

  return async () => {
    clearInterval(unlockTimer);
    await Promise.all(runners.map((runner) => runner.stop()));
  };
}
