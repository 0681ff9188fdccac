import { randomBytes } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { createSiblingDatabase, dropSiblingDatabase } from '../../dev/databases.js';
import { parseConfig } from '../../src/config.js';
import { createContext, systemActor } from '../../src/context.js';
import { jobHandlers } from '../../src/jobHandlers.js';
import { createWorkerOptions } from '../../src/jobs/worker.js';
import { startServer } from '../../src/startServer.js';
import { createFakeAdapters } from './createFakeAdapters.js';

const SELECT_LOCKED_JOBS =
  'SELECT FROM graphile_worker._private_jobs WHERE id = ANY ($1) AND locked_at IS NOT NULL';
const SELECT_DUE_JOBS = `SELECT FROM graphile_worker.jobs
  WHERE queue_name IS NOT NULL AND run_at <= now() AND last_error IS NULL AND locked_at IS NULL AND attempts < max_attempts`;

/**
 * Starts the real server on a database of its own, until the end of the test file. Each test gets new
 * fakes, with `adapterOverrides` on top. Jobs run only when the test calls `runJobs`.
 */
export async function startTestServer({
  environment = {},
  adapterOverrides = {},
  stallTimeoutMs = undefined,
  templateSuffix = inject('templateSuffix'),
} = {}) {
  const suffix = `test_${randomBytes(6).toString('hex')}`;
  const config = parseConfig({
    DATABASE_URL: await createSiblingDatabase(suffix, templateSuffix),
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'https://school.example.com',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const adapters = { ...createFakeAdapters(), ...adapterOverrides };
  const { port, runtime, pool, stop } = await startServer(config, adapters, {
    runJobs: false,
    stallTimeoutMs,
  });

  beforeEach(() => {
    Object.assign(adapters, createFakeAdapters(), adapterOverrides);
  });
  afterAll(async () => {
    await stop();
    await dropSiblingDatabase(suffix);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    config,
    adapters,
    database: runtime.database,
    pool,
    createContext: () => createContext(runtime, systemActor),
    /** Runs every queued job once, delayed ones and pending retries included. */
    async runJobs() {
      await pool.query('UPDATE graphile_worker._private_jobs SET run_at = now(), last_error = NULL');
      const failedJobIds = [];
      const events = new EventEmitter().on('job:error', ({ job }) => failedJobIds.push(job.id));
      // runOnce returns early when the next job's named queue is not released yet.
      do await runOnce({ ...createWorkerOptions(runtime, pool, jobHandlers), events });
      while ((await pool.query(SELECT_DUE_JOBS)).rowCount);
      // It also returns before a failed job is unlocked, and the next call would then skip its retry.
      await vi.waitUntil(async () => (await pool.query(SELECT_LOCKED_JOBS, [failedJobIds])).rowCount === 0, {
        timeout: 10_000,
      });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
