import { hasPermission } from '../../../access/roles.js';
import type { Context, RequestContext } from '../../../context.js';
import type { ActiveUnit } from '../../../database/activeUnit.js';
import { ForbiddenError } from '../../../errors/httpErrors.js';
import { recordActivity } from '../../activity/index.js';
import { findTargetRows, upsertTargets } from './targetQueries.js';
import type { Targets, UnitTargets } from './targetSchemas.js';

type NetworkMember = Pick<ActiveUnit, 'id' | 'parentUnitId'>;

const EMPTY_TARGETS: Targets = { renewalPct: null, seatsPct: null, overduePct: null, conversionPct: null };

/** Reads the targets of `units` in one statement, and returns a lookup for them. */
export async function loadTargets(
  context: Context,
  units: NetworkMember[],
): Promise<(unit: NetworkMember) => UnitTargets> {
  const unitIds = units.flatMap(({ id, parentUnitId }) => (parentUnitId ? [id, parentUnitId] : [id]));
  const rows = await findTargetRows(context, [...new Set(unitIds)]);
  const targetsByUnitId = new Map<string | null, Targets>(rows.map((row) => [row.unitId, row]));
  return ({ id, parentUnitId }) => ({
    own: targetsByUnitId.get(id) ?? EMPTY_TARGETS,
    inherited: targetsByUnitId.get(parentUnitId) ?? EMPTY_TARGETS,
  });
}

export async function getTargets(context: RequestContext): Promise<UnitTargets> {
  const getUnitTargets = await loadTargets(context, [context.unit]);
  return getUnitTargets(context.unit);
}

export function canSetTargets({ actor, unit }: RequestContext): boolean {
  return hasPermission(actor, 'network.manage') || unit.parentUnitId === null;
}

export async function setTargets(context: RequestContext, targets: Targets): Promise<void> {
  if (!canSetTargets(context)) {
    throw new ForbiddenError('only the franchisor sets the targets of a unit in a network');
  }
  await upsertTargets(context, targets);
  await recordActivity(context, {
    type: 'targets_changed',
    parameters: { unit: context.unit.name },
    entity: 'unit',
    entityId: context.unit.id,
  });
}
