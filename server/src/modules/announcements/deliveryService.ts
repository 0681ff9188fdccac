import type { Selectable } from 'kysely';
import { z } from 'zod';
import { createUnitContext } from '../../access/unitContext.js';
import { runInTransaction, type Context, type UnitContext } from '../../context.js';
import type { Announcements } from '../../database/schema.generated.js';
import { enqueueJob, type Job } from '../../jobs/defineJob.js';
import { publishEvents } from '../../live/events.js';
import { createNotifications } from '../notifications/index.js';
import { findNextStudents } from './audienceQueries.js';
import { getEventKey, selectUnfinishedAnnouncement, updateAnnouncementRow } from './queries.js';

const BATCH_SIZE = 250;

type StoredAnnouncement = Selectable<Announcements>;

export const deliverAnnouncementJob: Job<{ announcementId: string }> = {
  name: 'deliver_announcement',
  payloadSchema: z.object({ announcementId: z.string() }),
};

export function publishAnnouncementChange(
  context: Context,
  { unitId, classId }: Pick<StoredAnnouncement, 'unitId' | 'classId'>,
): Promise<void> {
  return publishEvents(context, [{ type: 'announcement', unitId, classId: classId ?? undefined }]);
}

/** Notifies the next students that belong to the context's unit, moves the cursor, and queues the following batch. */
export async function deliverBatch(context: UnitContext, announcement: StoredAnnouncement): Promise<void> {
  const { id, sendsCopies } = announcement;
  const nextStudents = await findNextStudents(context, announcement, BATCH_SIZE + 1);
  const endIndex = nextStudents.findIndex(
    ({ unitId }, index) => unitId !== context.unit.id || index === BATCH_SIZE,
  );
  const isLastBatch = endIndex === -1;
  const students = isLastBatch ? nextStudents : nextStudents.slice(0, endIndex);
  await createNotifications(context, [
    {
      kind: 'announcement',
      eventKey: getEventKey(id),
      audience: { studentIds: students.map((student) => student.id) },
      parameters: {},
      record: { type: 'announcement', id },
      sendsCopies,
    },
  ]);
  await updateAnnouncementRow(context, id, {
    processedStudentCount: announcement.processedStudentCount + students.length,
    lastUnitId: students.at(-1)?.unitId,
    lastStudentId: students.at(-1)?.id,
    finishedAt: isLastBatch ? context.now : null,
  });
  if (!isLastBatch) await enqueueJob(context, deliverAnnouncementJob, { announcementId: id });
  await publishAnnouncementChange(context, announcement);
}

/** One batch per job, under a shared lock of that batch's unit. The cursor commits with the batch, so a repeat is safe. */
export async function deliverAnnouncement(
  baseContext: Context,
  { announcementId }: { announcementId: string },
): Promise<void> {
  const announcement = await selectUnfinishedAnnouncement(baseContext, announcementId).executeTakeFirst();
  if (!announcement) return;
  const senderContext = await createUnitContext(baseContext, announcement.unitId);
  const [nextStudent] = await findNextStudents(senderContext, announcement, 1);
  const unitContext = nextStudent ? await createUnitContext(baseContext, nextStudent.unitId) : senderContext;
  await runInTransaction({ ...unitContext, unitLock: 'shared' as const }, async (context) => {
    const lockedAnnouncement = await selectUnfinishedAnnouncement(context, announcementId)
      .forUpdate()
      .executeTakeFirst();
    if (lockedAnnouncement) await deliverBatch(context, lockedAnnouncement);
  });
}
