import { sql } from 'kysely';
import { createAnnouncement } from '../../src/modules/announcements/service.js';
import { deliverBatch } from '../../src/modules/announcements/deliveryService.js';
import { selectUnfinishedAnnouncement } from '../../src/modules/announcements/queries.js';
import { updateLesson } from '../../src/modules/classes/lessons/lessonChangeService.js';
import { listLessons } from '../../src/modules/classes/lessons/lessonService.js';
import { addCalendarDays } from '../../src/values/dates.js';
import { backdateByDays, type DemoNetwork, type DemoSchool } from './demoNetwork.js';

async function seedUnitAnnouncement({ context }: DemoSchool): Promise<void> {
  const pastContext = backdateByDays(context, 2);
  const { id } = await createAnnouncement(pastContext, {
    title: 'Open day on Saturday',
    text: 'Bring a friend to our open day, from 10:00 to 14:00. There will be games, trial lessons and a book swap.\n\nNo booking is needed.',
    sendsCopies: true,
  });
  await deliverBatch(pastContext, await selectUnfinishedAnnouncement(context, id).executeTakeFirstOrThrow());
}

/** The class of the guardian login's first child gets an announcement, and a later start for one lesson. */
async function seedClassChanges({ context, students }: DemoSchool): Promise<void> {
  const { items } = await listLessons(context, {
    studentId: students[1]?.id,
    from: addCalendarDays(context.today, 15),
    status: 'scheduled',
    order: 'asc',
    limit: 1,
  });
  const [lesson] = items;
  if (!lesson) return;
  await createAnnouncement(backdateByDays(context, 1, '17:30'), {
    classId: lesson.classId,
    title: 'Show and tell next week',
    text: 'Please bring a photo of a favourite place. Each student will talk about it for a minute.',
    sendsCopies: true,
  });
  await updateLesson(context, lesson.id, { start: lesson.end });
}

/** The history that other steps wrote was read long ago, and its copies have left. */
async function settleHistory({ context }: DemoNetwork): Promise<void> {
  await sql`delete from graphile_worker._private_jobs where task_id in (
    select id from graphile_worker._private_tasks where identifier in ('notify_absences', 'dispatch_notification_copies'))`.execute(
    context.database,
  );
  await sql`
    update notifications set copy_status = case copy_status when 'pending' then 'email' else copy_status end,
      read_at = case
        when created_at < ${context.now}::timestamptz - interval '7 days' then created_at
        when kind = 'announcement' and sequence % 3 > 0
          and exists (select from users where recipient_id in (person_id, guardian_id)) then created_at
      end`.execute(context.database);
}

export async function seedNotifications(network: DemoNetwork): Promise<void> {
  const [school] = network.schools;
  if (school) {
    await seedUnitAnnouncement(school);
    await seedClassChanges(school);
  }
  await settleHistory(network);
}
