import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { LiveEvent } from '../../live/events.js';
import { recordActivity, type Activity } from '../activity/index.js';
import { findVisibleTeachers, type Teacher } from './queries.js';

/** Throws 404 for another unit's teacher, and for a teacher's colleague. */
export async function getTeacher(context: UnitContext, teacherId: string): Promise<Teacher> {
  const [teacher] = await findVisibleTeachers(context, teacherId);
  if (!teacher) throw new NotFoundError('teacher', teacherId);
  return teacher;
}

export function createPayEvent({ unit }: UnitContext, teacherId: string): LiveEvent {
  return { type: 'pay', unitId: unit.id, contactId: teacherId };
}

/** `permissionByType` limits these types to those who manage pay. */
export function recordPayActivity(
  context: UnitContext,
  type: Extract<Activity['type'], `pay_${string}`>,
  { id, fullName }: Pick<Teacher, 'id' | 'fullName'>,
  values: { amount: string; date?: string; month?: string },
): Promise<void> {
  const parameters = { ...values, name: fullName, currency: context.unit.currency };
  const activity = { type, parameters, entity: 'person', entityId: id, personId: id } as const;
  return recordActivity(context, activity, [createPayEvent(context, id)]);
}
