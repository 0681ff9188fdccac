import { runInTransaction, type UnitContext } from '../context.js';
import { runAndRollBack } from './runAndRollBack.js';

/** Makes the change and rolls it back. */
export function previewChange<TResult>(
  context: UnitContext,
  applyChange: (transaction: UnitContext) => Promise<TResult>,
): Promise<TResult> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => applyChange(transaction)),
  );
}
