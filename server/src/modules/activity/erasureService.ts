import type { UnitContext } from '../../context.js';
import { clearStoredResponses } from '../../http/idempotency.js';
import { removeActivityNames } from './queries.js';

/** Call after deleting a person, guardian, lead or account. Its activities stay, without the name. */
export async function eraseDeletedRecords(context: UnitContext, recordIds: string[]): Promise<void> {
  await removeActivityNames(context, recordIds);
  await clearStoredResponses(context, recordIds);
}
