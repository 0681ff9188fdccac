import pRetry from 'p-retry';
import { isTransientDatabaseError } from '../database/transientErrors.js';

// With the send's own timeout, this stays under the 60 seconds after which a job counts as abandoned.
const RETRY_OPTIONS = { minTimeout: 100, maxRetryTime: 20_000 };

/** Retries the `write` that follows a send, because its failure would run the job again and send twice. */
export async function recordOutcome(write: () => Promise<unknown>): Promise<void> {
  await pRetry(write, { ...RETRY_OPTIONS, shouldRetry: ({ error }) => isTransientDatabaseError(error) });
}
