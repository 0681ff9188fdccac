import { z } from 'zod';
import type { UnitContext } from '../../../context.js';
import { ConflictError } from '../../../errors/httpErrors.js';
import { enqueueJob, type Job } from '../../../jobs/defineJob.js';
import type { Lesson } from './lessonSchemas.js';
import { getPackageLimits } from './privateLessonQueries.js';

export const checkRenewalsJob: Job<{ unitId: string }> = {
  name: 'check_package_renewals',
  payloadSchema: z.object({ unitId: z.string() }),
};

/** Call it when a private lesson has come to use hours, or a package's expiry has changed. */
export function queueRenewalCheck(context: UnitContext): Promise<void> {
  return enqueueJob(context, checkRenewalsJob, { unitId: context.unit.id });
}

/** Call it after storing private lessons. It throws, and so rolls them back, when their package cannot take them. */
export async function assertWithinPackage(
  context: UnitContext,
  { classId, date, status }: Pick<Lesson, 'classId' | 'date' | 'status'>,
): Promise<void> {
  const { freeMinutes, expiresOn, studentId, hasStudentLeft } = await getPackageLimits(context, classId);
  if (freeMinutes < 0) {
    const message = `the lessons exceed the free minutes of packageId ${classId} by ${-freeMinutes}`;
    throw new ConflictError('hours_exceeded', message, { missingMinutes: -freeMinutes });
  }
  if (status === 'cancelled') return;
  if (expiresOn && date > expiresOn) {
    throw new ConflictError('package_expired', `date ${date} is after expiresOn ${expiresOn}`, { expiresOn });
  }
  if (hasStudentLeft && date > context.today) {
    throw new ConflictError('package_student_left', `studentId ${studentId} has left or is archived`);
  }
}
