import type { Database } from './connection.js';

/** Runs reads that must agree with each other against one snapshot. It takes no lock, so writes go on. */
export function runInSnapshot<TContext extends { database: Database }, TResult>(
  context: TContext,
  operation: (snapshot: TContext) => Promise<TResult>,
): Promise<TResult> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((database) => operation({ ...context, database }));
}
