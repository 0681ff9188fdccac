import type { Context } from '../context.js';
import { FairQueue } from '../FairQueue.js';

const MAX_WAIT_MS = 45_000;

export type QueueContext = Pick<Context, 'database' | 'signal'> & { unit: { id: string } };

/** Runs one operation at a time, round-robin between units. */
export class SerialQueue {
  private readonly queue: FairQueue;

  constructor({ maxWaitingPerUnit }: { maxWaitingPerUnit: number }) {
    this.queue = new FairQueue({
      concurrency: 1,
      concurrencyPerKey: 1,
      maxWaitingPerKey: maxWaitingPerUnit,
      maxWaitMs: MAX_WAIT_MS,
    });
  }

  /** Throws in a transaction, which would hold its connection and its locks during the wait. */
  async runOperation<TResult>(context: QueueContext, operation: () => Promise<TResult>): Promise<TResult> {
    if (context.database.isTransaction) {
      throw new Error("a transaction must not wait in a queue; use the route's prepare option or a job");
    }
    return this.queue.run(context.unit.id, context.signal, operation);
  }
}
