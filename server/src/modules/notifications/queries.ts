import { sql, type SqlBool } from 'kysely';
import type { UnitContext } from '../../context.js';
import { decodeSequenceCursor, getPageLimit, type PageQuery } from '../../http/pagination.js';
import type { NotificationParameters } from './events.js';
import { kindSchema, type NotificationKind, type RecordType } from './kinds.js';
import type { MarkReadInput } from './schemas.js';

/** The badge shows "99+" from here on. */
const MAX_UNREAD_COUNT = 100;

/** The actor's id among recipients. Office staff have none. */
export function getRecipientId({ actor }: UnitContext): string | null {
  return actor.guardianId ?? actor.personId;
}

/**
 * For a row of `notifications`: its students who are still in the recipient's family, and for whom it still holds.
 * A corrected absence or a cleared score thus disappears without a write on the path that saves it.
 */
const currentStudents = sql`
  notification_students as links
  join people as students on students.id = links.student_id
  left join grades on notifications.kind = 'grade'
    and grades.assessment_id = notifications.record_id and grades.student_id = links.student_id
  where links.notification_id = notifications.id
    and (links.student_id = notifications.recipient_id or exists (
      select from student_guardians where student_id = links.student_id and guardian_id = notifications.recipient_id))
    and case notifications.kind
      when 'grade' then grades.score is not null
      when 'absence' then exists (
        select from attendance
        where lesson_id = notifications.record_id and student_id = links.student_id
          and mark = 'absent' and lesson_status <> 'cancelled')
      else true
    end`;

export const isCurrent = sql<boolean>`(not notifications.is_about_students or exists (select from ${currentStudents}))`;

interface ContentStudent {
  id: string;
  fullName: string;
  score: number | null;
}

/** What the texts of a row of `notifications` are made of. An announcement's text is stored once, on its record. */
export const contentColumns = [
  sql<NotificationKind>`notifications.kind`.as('kind'),
  sql<NotificationParameters>`case when notifications.kind <> 'announcement' then notifications.parameters else (
    select jsonb_build_object('title', coalesce(announcements.title, classes.name, units.name), 'text', text,
      'attachmentCount', num_nonnulls(file_key))
    from announcements
    join units on units.id = announcements.unit_id
    left join classes on classes.id = announcements.class_id
    where announcements.id = notifications.record_id) end`.as('parameters'),
  sql<boolean>`coalesce((
    select classes.is_private from lessons join classes on classes.id = lessons.class_id
    where lessons.id = notifications.record_id), false)`.as('isPrivateLesson'),
  sql<ContentStudent[]>`(
    select coalesce(json_agg(json_build_object('id', students.id, 'fullName', students.full_name, 'score', grades.score)
      order by students.search_name), '[]')
    from ${currentStudents})`.as('students'),
] as const;

/** An instance of an earlier version, running beside a newer one, has no texts for the newer kinds. */
export const isKnownKind = sql<SqlBool>`notifications.kind = any(${kindSchema.options}::text[])`;

export function selectOwnNotifications(context: UnitContext) {
  return context.database
    .selectFrom('notifications')
    .where('notifications.unitId', '=', context.unit.id)
    .where('notifications.recipientId', '=', getRecipientId(context))
    .where(isKnownKind)
    .where(isCurrent);
}

function selectOwnDetails(context: UnitContext) {
  return selectOwnNotifications(context)
    .select(['id', 'sequence', 'recordId', 'readAt', 'createdAt', ...contentColumns])
    .select(sql<RecordType>`record_type`.as('recordType'));
}

export type NotificationRow = Awaited<ReturnType<typeof findNotifications>>[number];

export function findNotifications(context: UnitContext, query: PageQuery) {
  const rows = selectOwnDetails(context).orderBy('sequence', 'desc').limit(getPageLimit(query));
  return (query.cursor ? rows.where('sequence', '<', decodeSequenceCursor(query.cursor)) : rows).execute();
}

/**
 * Those of `kinds` whose lesson starts from now until `until`, the soonest first. A later one counts while it is
 * unread, unless it is a holiday, since a school enters those months ahead.
 */
export function findOpenChanges(context: UnitContext, kinds: NotificationKind[], until: Date, limit: number) {
  return selectOwnDetails(context)
    .where(sql<SqlBool>`kind = any(${kinds}::text[])`)
    .where(
      sql<SqlBool>`coalesce(starts_at > ${context.now}, true) and (read_at is null and kind <> 'holiday' or starts_at < ${until})`,
    )
    .orderBy('startsAt')
    .orderBy('sequence', 'desc')
    .limit(sql.lit(limit))
    .execute();
}

export function countUnread(context: UnitContext) {
  const unreadRows = selectOwnNotifications(context)
    .select('id')
    .where('readAt', 'is', null)
    .limit(sql.lit(MAX_UNREAD_COUNT));
  return context.database
    .selectFrom(unreadRows.as('unread'))
    .select(sql<number>`count(*)::int`.as('unreadCount'))
    .executeTakeFirstOrThrow();
}

/** Returns the notifications that were unread. */
export function markOwnRead(context: UnitContext, { ids, recordId }: MarkReadInput) {
  let query = context.database
    .updateTable('notifications')
    .set({ readAt: context.now })
    .where('unitId', '=', context.unit.id)
    .where('recipientId', '=', getRecipientId(context))
    .where('readAt', 'is', null);
  if (ids) query = query.where(sql<SqlBool>`id = any(${ids}::uuid[])`);
  if (recordId) query = query.where('recordId', '=', recordId);
  const announcementClassId = sql<string | null>`(select class_id from announcements where id = record_id)`;
  return query.returning(['kind', announcementClassId.as('announcementClassId')]).execute();
}
