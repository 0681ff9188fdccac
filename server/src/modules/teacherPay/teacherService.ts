import type { UnitContext } from '../../context.js';
import { NotFoundError } from '../../errors/httpErrors.js';
import type { LiveEvent } from '../../live/events.js';
import { recordActivities, type Activity } from '../activity/index.js';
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
type PayActivityType = Extract<Activity['type'], `pay_${string}`>;

interface PayChange {
  teacher: Pick<Teacher, 'id' | 'fullName'>;
  values: { amount: string; date?: string; month?: string };
}

export function recordPayActivities(
  context: UnitContext,
  type: PayActivityType,
  changes: PayChange[],
): Promise<void> {
  const { id: unitId, currency } = context.unit;
  return recordActivities(
    context,
    changes.map(({ teacher, values }) => ({
      type,
      unitId,
      parameters: { ...values, name: teacher.fullName, currency },
      entity: 'person',
      entityId: teacher.id,
      personId: teacher.id,
    })),
    changes.map(({ teacher }) => createPayEvent(context, teacher.id)),
  );
}

export function recordPayActivity(
  context: UnitContext,
  type: PayActivityType,
  teacher: PayChange['teacher'],
  values: PayChange['values'],
): Promise<void> {
  return recordPayActivities(context, type, [{ teacher, values }]);
}
