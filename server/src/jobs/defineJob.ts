import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context.js';
import type { JobName } from './jobNames.js';
import { workerPools, type WorkerPoolName } from './workerPools.js';

const unitPayloadSchema = z.object({ unitId: z.string() });

/** A job's name and payload. It is declared apart from its handler, so any feature can enqueue it. */
export interface Job<TPayload> {
  name: JobName;
  payloadSchema: z.ZodType<TPayload>;
  /** Defaults to 10. A handler that throws is retried with exponential backoff. */
  maxAttempts?: number;
  /** Defaults to 0. A lower number runs first. */
  priority?: number;
  /** Defaults to `default`. */
  pool?: WorkerPoolName;
}

export interface JobHandler {
  name: string;
  pool: WorkerPoolName;
  /** A crontab expression in UTC. */
  schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
}

export function defineJobHandler<TPayload>(
  job: Job<TPayload>,
  handler: (context: Context, payload: TPayload) => Promise<void>,
): JobHandler {
  return {
    name: job.name,
    pool: job.pool ?? 'default',
    run: (context, payload) => handler(context, job.payloadSchema.parse(payload)),
  };
}

/** A job that one instance runs at each time that matches `schedule`. */
export function defineScheduledJob(
  name: string,
  schedule: string,
  handler: (context: Context) => Promise<void>,
): JobHandler {
  return { name, pool: 'default', schedule, run: handler };
}

/** A named queue runs one job at a time, so a unit's jobs are spread over `unitConcurrency` of them. */
function selectQueueName<TPayload>(
  { name, pool = 'default' }: Job<TPayload>,
  payload: TPayload,
): string | null {
  const { unitConcurrency } = workerPools[pool];
  if (!unitConcurrency) return null;
  return `${name}:${unitPayloadSchema.parse(payload).unitId}:${randomInt(unitConcurrency)}`;
}

/** Enqueues in the context's transaction, so the job exists only if the change commits. */
export async function enqueueJob<TPayload>(
  context: Context,
  job: Job<TPayload>,
  payload: TPayload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)},
      queue_name => ${selectQueueName(job, payload)},
      run_at => ${options.runAt ?? null},
      max_attempts => ${job.maxAttempts ?? 10},
      priority => ${job.priority ?? 0},
      job_key => ${options.jobKey ?? null}
    )`.execute(context.database);
}

/** Like `enqueueJob`, in one statement for any number of payloads. */
export async function enqueueJobs<TPayload>(
  context: Context,
  job: Job<TPayload>,
  payloads: TPayload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const options = { identifier: job.name, max_attempts: job.maxAttempts ?? 10, priority: job.priority ?? 0 };
  const specifications = JSON.stringify(
    payloads.map((payload) => ({ ...options, payload, queue_name: selectQueueName(job, payload) })),
  );
  await sql`
    select from graphile_worker.add_jobs(
      array(select json_populate_recordset(null::graphile_worker.job_spec, ${specifications}))
    )`.execute(context.database);
}
