import type { UnitContext } from '../../context.js';
import { getTranslator } from '../../i18n/translator.js';
import { recordActivity, type Activity } from '../activity/index.js';
import type { PackageSummary } from './schemas.js';

/** Such as "4 h 30", in the unit's language. */
export function formatHours({ unit }: UnitContext, totalMinutes: number): string {
  const t = getTranslator(unit.language, 'hourPackages', 'duration');
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (minutes === 0) return t('hours', { hours });
  if (hours === 0) return t('minutes', { minutes });
  return t('hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

export function recordPackageActivity(
  context: UnitContext,
  type: Activity['type'],
  { id: classId, studentId, studentName }: PackageSummary,
): Promise<void> {
  const unitId = context.unit.id;
  return recordActivity(
    context,
    { type, parameters: { name: studentName }, entity: 'person', entityId: studentId, personId: studentId },
    [
      { type: 'student', unitId, studentId },
      { type: 'schedule', unitId, classId },
    ],
  );
}
