import { addHours, addMinutes } from 'date-fns';
import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import { enqueueJob, type Job } from '../../jobs/defineJob.js';
import { toInstant } from '../../values/dates.js';
import { createNotifications } from '../notifications/index.js';
import { findUnreportedAbsences, type StoredMark } from './markQueries.js';

/** The time in which a teacher can correct a mark before the family hears of it. */
const DELAY_MINUTES = 15;
/** A mark that arrives later than this after the lesson's start is no longer news. */
const MAX_AGE_HOURS = 24;

const payloadSchema = z.object({
  unitId: z.string(),
  lessonId: z.string(),
  studentIds: z.array(z.string()),
  savedAtMs: z.number(),
});
type AbsencePayload = z.infer<typeof payloadSchema>;

export const notifyAbsencesJob: Job<AbsencePayload> = { name: 'notify_absences', payloadSchema };

/** Runs no statement for a batch without an absence. */
export async function queueAbsenceNotifications(
  context: UnitContext,
  lessonId: string,
  storedMarks: StoredMark[],
): Promise<void> {
  const { now, unit } = context;
  const studentIds = storedMarks.filter(({ mark }) => mark === 'absent').map(({ studentId }) => studentId);
  if (studentIds.length === 0) return;
  const payload = { unitId: unit.id, lessonId, studentIds, savedAtMs: now.getTime() };
  await enqueueJob(context, notifyAbsencesJob, payload, { runAt: addMinutes(now, DELAY_MINUTES) });
}

/** Skips a mark that was saved again after `savedAtMs`, because that save has a job of its own. */
export async function notifyAbsences(baseContext: Context, payload: AbsencePayload): Promise<void> {
  const { unitId, lessonId, studentIds } = payload;
  const savedAt = new Date(payload.savedAtMs);
  const unitContext = await createUnitContext(baseContext, unitId);
  await runInTransaction({ ...unitContext, unitLock: 'shared' as const }, async (context) => {
    const absences = await findUnreportedAbsences(context, lessonId, studentIds, savedAt);
    const [lesson] = absences;
    if (!lesson || lesson.date > context.today) return;
    const { className, date, start } = lesson;
    if (savedAt > addHours(toInstant(date, start, context.unit.timeZone), MAX_AGE_HOURS)) return;
    await createNotifications(context, [
      {
        kind: 'absence',
        eventKey: `absence:${lessonId}`,
        audience: { studentIds: absences.map(({ studentId }) => studentId) },
        parameters: { className, date, start },
        record: { type: 'attendance', id: lessonId },
      },
    ]);
  });
}
