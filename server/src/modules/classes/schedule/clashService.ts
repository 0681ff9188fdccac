import type { UnitContext } from '../../../context.js';
import { findOtherUnitClashes } from '../lessons/otherUnitService.js';
import type { Clash } from '../schemas.js';
import { findClashes, type ClashFilter } from './scheduleQueries.js';

/** The clashes with the unit's other classes, then the one with the teacher's lessons in other units. */
export async function listClashes(context: UnitContext, filter: ClashFilter): Promise<Clash[]> {
  return [...(await findClashes(context, filter)), ...(await findOtherUnitClashes(context, filter))];
}
