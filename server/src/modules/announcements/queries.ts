import { sql, type Insertable, type SqlBool, type Updateable } from 'kysely';
import { z } from 'zod';
import { hasPermission } from '../../access/roles.js';
import { matchUnitScope } from '../../access/scope.js';
import type { Context, RequestContext, UnitContext } from '../../context.js';
import type { Announcements } from '../../database/schema.generated.js';
import { decodeCursor, nameSortKeySchema, type PageQuery } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';
import { selectOwnNotifications } from '../notifications/index.js';
import type { AnnouncementQuery, AnnouncementStudent } from './schemas.js';

const EVENT_KEY_PREFIX = 'announcement:';
const sortKeySchema = z.tuple([instantSchema, idSchema]);
const eventKey = sql`${sql.lit(EVENT_KEY_PREFIX)} || announcements.id`;

export function getEventKey(announcementId: string): string {
  return `${EVENT_KEY_PREFIX}${announcementId}`;
}

/** The office sees its unit's and the network's, and a teacher those of their classes. */
function matchSenderScope(context: RequestContext) {
  const isInUnit = matchUnitScope(context, 'announcements.unitId');
  if (hasPermission(context.actor, 'announcements.sendToUnit')) {
    return sql<SqlBool>`(${isInUnit} or announcements.audience = 'network')`;
  }
  return sql<SqlBool>`(${isInUnit} and classes.teacher_id = ${context.actor.personId})`;
}

function matchRecipientScope(context: RequestContext) {
  const ownNotification = selectOwnNotifications(context)
    .select('id')
    .where('eventKey', '=', eventKey.$castTo<string>());
  return sql<SqlBool>`exists ${ownNotification}`;
}

function selectVisibleAnnouncements(context: RequestContext) {
  const isSender = hasPermission(context.actor, 'announcements.send');
  // A unit's staff count only their own unit's recipients of a network announcement.
  const counts = sql<{ recipientCount: number; readCount: number }>`lateral (
    select count(*)::int as recipient_count, count(read_at)::int as read_count from notifications
    where ${sql.lit(isSender)} and event_key = ${eventKey} and ${matchUnitScope(context, 'notifications.unitId')})`;
  return context.database
    .selectFrom('announcements')
    .innerJoin('units', 'units.id', 'announcements.unitId')
    .leftJoin('classes', 'classes.id', 'announcements.classId')
    .leftJoin('users', 'users.id', 'announcements.authorUserId')
    .leftJoin('files', 'files.key', 'announcements.fileKey')
    .crossJoin(counts.as('counts'))
    .selectAll(['announcements', 'counts'])
    .select(['users.displayName as authorName', 'files.name as fileName', 'files.contentType'])
    .select(sql<string>`coalesce(classes.name, units.name)`.as('audienceName'))
    .where(isSender ? matchSenderScope(context) : matchRecipientScope(context));
}

export type AnnouncementRow = Awaited<ReturnType<typeof findAnnouncements>>[number];

export function findAnnouncement(context: RequestContext, id: string) {
  return selectVisibleAnnouncements(context).where('announcements.id', '=', id).executeTakeFirst();
}

export function findAnnouncements(context: RequestContext, { classId, cursor, limit }: AnnouncementQuery) {
  let query = selectVisibleAnnouncements(context);
  if (classId) query = query.where('announcements.classId', '=', classId);
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<SqlBool>`(announcements.created_at, announcements.id) < (${sortKey})`);
  }
  return query
    .orderBy('announcements.createdAt', 'desc')
    .orderBy('announcements.id', 'desc')
    .limit(limit + 1)
    .execute();
}

/** The students about whom the announcement was sent, by name, with what reached their families. */
export async function findAnnouncementStudents(
  context: RequestContext,
  id: string,
  { cursor, limit }: PageQuery,
) {
  const sortKey = cursor && sql.join(decodeCursor(cursor, nameSortKeySchema));
  const { rows } = await sql<AnnouncementStudent & { searchName: string }>`
    select people.id, people.full_name, people.search_name, bool_or(read_at is not null) as is_read,
      bool_or(users.login_id is not null) as has_app, bool_or(copy_status = 'whatsapp') as has_whats_app,
      bool_or(copy_status in ('email_queued', 'email')) as has_email
    from notifications
    join notification_students on notification_id = notifications.id
    join people on people.id = notification_students.student_id
    left join lateral (
      select login_id from users where (person_id = recipient_id or guardian_id = recipient_id) and active limit 1
    ) as users on true
    where event_key = ${getEventKey(id)} and ${matchUnitScope(context, 'notifications.unitId')}
      and ${sortKey ? sql`(people.search_name, people.id) > (${sortKey})` : sql`true`}
    group by people.id
    order by people.search_name, people.id
    limit ${limit + 1}`.execute(context.database);
  return rows;
}

export function insertAnnouncement(
  { database, unit, now, actor }: UnitContext,
  values: Omit<Insertable<Announcements>, 'unitId' | 'createdAt'>,
) {
  return database
    .insertInto('announcements')
    .values({ ...values, unitId: unit.id, authorUserId: actor.userId, createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** For the job, which works across units. */
export function selectUnfinishedAnnouncement({ database }: Context, id: string) {
  return database
    .selectFrom('announcements')
    .selectAll()
    .where('id', '=', id)
    .where('finishedAt', 'is', null);
}

export async function updateAnnouncementRow(
  { database }: Context,
  id: string,
  values: Updateable<Announcements>,
) {
  await database.updateTable('announcements').set(values).where('id', '=', id).execute();
}

export async function deleteAnnouncementRow({ database }: Context, id: string) {
  await database.deleteFrom('announcements').where('id', '=', id).execute();
}
