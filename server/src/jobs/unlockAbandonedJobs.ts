import { sql } from 'kysely';
import type { Database } from '../database/connection.js';

/** Each outside call times out after 15 seconds or less. A rendering job can take longer, and is safe to repeat. */
const JOB_LOCK_TIMEOUT_SECONDS = 60;

/**
 * Frees the jobs of an instance that was killed, or that lost its connection while it released one.
 * graphile-worker would keep them locked for four hours. All of a worker pool's locks are freed together,
 * so a pool with any recent lock is skipped: it is still running that job.
 */
export async function unlockAbandonedJobs(database: Database): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
    group by locked_by
    having max(locked_at) < now() - make_interval(secs => ${JOB_LOCK_TIMEOUT_SECONDS})`.execute(database);
}
