import type { RequestContext } from '../context.js';
import { InvalidFieldError, NotFoundError } from '../errors/httpErrors.js';
import type { Period } from '../values/dates.js';
import { isNetworkRole } from './accountRoles.js';
import { createUnitContext } from './unitContext.js';

/** Validates a report's period, and narrows the context to the unit that `unitId` selects. */
export async function createFilterContext(
  context: RequestContext,
  { from, to, unitId }: Period & { unitId?: string },
): Promise<RequestContext> {
  if (from && to && to < from) {
    throw new InvalidFieldError('to', 'too_small', `to ${to} is before from ${from}`);
  }
  if (!unitId) return context;
  if (unitId === context.unit.id) return { ...context, isNetworkScope: false };
  if (!isNetworkRole(context.actor)) throw new NotFoundError('unit', unitId);
  return { ...(await createUnitContext(context, unitId)), actor: context.actor, isNetworkScope: false };
}
