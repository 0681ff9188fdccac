import { runInTransaction, type RequestContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import type { MergePreview } from './schemas.js';

type MergeRecords = (context: RequestContext, id: string, duplicateId: string) => Promise<MergePreview>;

/** The preview is a merge that is rolled back. */
export function previewMerge(
  context: RequestContext,
  mergeRecords: MergeRecords,
  id: string,
  duplicateId: string,
): Promise<MergePreview> {
  return runInTransaction(context, (transaction) =>
    runAndRollBack(transaction.database, () => mergeRecords(transaction, id, duplicateId)),
  );
}
