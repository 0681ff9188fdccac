import { HttpError } from './errors/httpErrors.js';

const RETRY_AFTER_SECONDS = 5;

function createBusyError(message: string): HttpError {
  return new HttpError(429, 'unit_busy', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}

export interface FairQueueLimits {
  concurrency: number;
  concurrencyPerKey: number;
  maxWaitingPerKey: number;
  maxWaitMs: number;
}

/** Runs a bounded number of tasks at once. Keys, such as unit ids, are served in round-robin order. */
export class FairQueue {
  /** One entry for each running task. */
  private readonly runningKeys: string[] = [];
  /** The callbacks that start each key's waiting tasks. The map's order is the order of service. */
  private readonly waitersByKey = new Map<string, Set<() => void>>();

  constructor(private readonly limits: FairQueueLimits) {}

  /** Throws 429 past `maxWaitingPerKey` or `maxWaitMs`. A task whose `signal` aborts while it waits never runs. */
  async run<TResult>(
    key: string,
    signal: AbortSignal | undefined,
    task: () => Promise<TResult>,
  ): Promise<TResult> {
    await this.acquireSlot(key, signal);
    try {
      return await task();
    } finally {
      this.releaseSlot(key);
    }
  }

  private acquireSlot(key: string, signal: AbortSignal | undefined): Promise<void> {
    signal?.throwIfAborted();
    const waiters = this.waitersByKey.get(key) ?? new Set();
    if (waiters.size >= this.limits.maxWaitingPerKey)
      throw createBusyError(`${waiters.size} tasks are waiting`);

    return new Promise((resolve, reject) => {
      const settle = (error?: unknown): void => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
        waiters.delete(start);
        if (waiters.size === 0) this.waitersByKey.delete(key);
        if (error) reject(error);
        else resolve();
      };
      const start = (): void => settle();
      const abort = (): void => settle(signal?.reason);
      const timer = setTimeout(
        () => settle(createBusyError(`the wait exceeded ${this.limits.maxWaitMs} ms`)),
        this.limits.maxWaitMs,
      );
      signal?.addEventListener('abort', abort);
      this.waitersByKey.set(key, waiters.add(start));
      this.startNextTask();
    });
  }

  private releaseSlot(key: string): void {
    this.runningKeys.splice(this.runningKeys.indexOf(key), 1);
    const waiters = this.waitersByKey.get(key);
    // Inserting the key again moves it behind every other waiting key.
    this.waitersByKey.delete(key);
    if (waiters) this.waitersByKey.set(key, waiters);
    this.startNextTask();
  }

  private startNextTask(): void {
    if (this.runningKeys.length >= this.limits.concurrency) return;
    for (const [key, [start]] of this.waitersByKey) {
      const runningCount = this.runningKeys.filter((runningKey) => runningKey === key).length;
      if (start && runningCount < this.limits.concurrencyPerKey) {
        this.runningKeys.push(key);
        return start();
      }
    }
  }
}
