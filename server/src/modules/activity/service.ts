import type { RequestContext, UnitContext } from '../../context.js';
import { toPage, type Page } from '../../http/pagination.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import { permissionByEntity, permissionByType } from './activityPermissions.js';
import { findActivities, insertActivities, type NewActivity, type NewUnitActivity } from './queries.js';
import type { Activity, ActivityQuery } from './schemas.js';

function toLiveEvent({ unitId, type, entity, entityId }: NewUnitActivity): LiveEvent {
  const permission = permissionByType[type] ?? permissionByEntity[entity];
  return { type: 'activity', unitId, entity, entityId, permission };
}

/** Logs a change and tells the unit's staff of it when the transaction commits. `otherEvents` cost no further statement. */
export async function recordActivity(
  context: UnitContext,
  activity: NewActivity,
  otherEvents: LiveEvent[] = [],
): Promise<void> {
  await recordActivities(context, [{ ...activity, unitId: context.unit.id }], otherEvents);
}

/** `recordActivity` for many changes, in any units, in two statements. */
export async function recordActivities(
  context: UnitContext,
  activities: NewUnitActivity[],
  otherEvents: LiveEvent[] = [],
): Promise<void> {
  if (activities.length === 0) return;
  await insertActivities(context, activities);
  await publishEvents(context, [...activities.map(toLiveEvent), ...otherEvents]);
}

function describeActivity({ type, parameters }: Pick<Activity, 'type' | 'parameters'>): string {
  const values = Object.entries(parameters).map(([name, value]) => `${name}: ${value}`);
  return [type.replaceAll('_', ' '), ...values].join(', ');
}

export async function listActivities(context: RequestContext, query: ActivityQuery): Promise<Page<Activity>> {
  const rows = await findActivities(context, query);
  const activities = rows.map((row) => ({ ...row, text: describeActivity(row) }));
  return toPage(activities, query.limit, (activity) => [activity.at, activity.sequence]);
}
