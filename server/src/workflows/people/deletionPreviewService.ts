import { runInTransaction, type UnitContext } from '../../context.js';
import { runAndRollBack } from '../../database/runAndRollBack.js';
import { ConflictError } from '../../errors/httpErrors.js';
import { deletePersonRecord } from '../../modules/people/index.js';
import { deleteGuardian } from './guardianService.js';
import type { DeletionPreview } from './schemas.js';

/** The foreign keys decide what can be deleted, so the preview is a deletion that is rolled back. */
function previewDeletion(
  context: UnitContext,
  deleteRecord: (transaction: UnitContext) => Promise<boolean>,
): Promise<DeletionPreview> {
  return runInTransaction(context, async (transaction) => ({
    isDeletable: await runAndRollBack(transaction.database, () => deleteRecord(transaction)),
  }));
}

export function previewPersonDeletion(context: UnitContext, id: string): Promise<DeletionPreview> {
  return previewDeletion(context, async (transaction) => {
    const { outcome } = await deletePersonRecord(transaction, id);
    return outcome === 'deleted';
  });
}

export function previewGuardianDeletion(context: UnitContext, id: string): Promise<DeletionPreview> {
  return previewDeletion(context, async (transaction) => {
    try {
      await deleteGuardian(transaction, id);
      return true;
    } catch (error) {
      if (error instanceof ConflictError) return false;
      throw error;
    }
  });
}
