import { sql, type Expression, type RawBuilder } from 'kysely';
import type { UnitContext } from '../../context.js';
import { LIVE_CHANNEL } from '../../live/events.js';
import type { NotificationEvent, NotificationParameters } from './events.js';
import { topicByKind } from './kinds.js';

/**
 * The rows (payer_id, gets_copy) of those who are told about the student in `studentId`. A minor with a guardian
 * is told only in the app.
 */
export function selectFamilyMembers(studentId: Expression<unknown>, today: string): RawBuilder<unknown> {
  return sql`
    select guardian_id as payer_id, true as gets_copy from student_guardians where student_id = ${studentId}
    union all
    select student.id, independence.is_independent
    from people as student, lateral (
      select coalesce(student.birth_date <= ${today}::date - interval '18 years', false)
        or not exists (select from student_guardians where student_id = student.id) as is_independent
    ) as independence
    where student.id = ${studentId} and student.anonymized_at is null
      and (independence.is_independent or exists (select from users where person_id = student.id and active))`;
}

/** For a row of `notifications`: publishes its live event. */
const notifyRecipient = sql`pg_notify(${LIVE_CHANNEL},
  json_build_object('type', 'notification', 'unitId', unit_id, 'recipientId', recipient_id)::text)`;

function toEventRow({ audience, record, sendsCopies = true, ...event }: NotificationEvent, index: number) {
  const isUrgent = sendsCopies && topicByKind[event.kind] !== null;
  return { ...event, ...audience, index, isUrgent, recordType: record.type, recordId: record.id };
}

/**
 * One statement, which also publishes the live events. A recipient who already has the event's notification gets
 * only the further students added to it. Returns the number of copies that await dispatch.
 */
export async function insertNotifications(
  { database, unit, now, today }: UnitContext,
  events: NotificationEvent[],
): Promise<number> {
  const { rows } = await sql<{ pendingCopyCount: number }>`
    with events as (
      select * from jsonb_to_recordset(${JSON.stringify(events.map(toEventRow))}::jsonb) as event (
        index int, kind text, "eventKey" text, parameters jsonb, "recordType" text, "recordId" uuid,
        "startsAt" timestamptz, "isUrgent" boolean, "parametersByRecipientId" jsonb,
        "studentIds" uuid[], "payerIds" uuid[], "teacherIds" uuid[], "leadIds" uuid[])
    ), members as (
      select events.index, events."eventKey" as event_key, member.*,
        coalesce(member.payer_id, member.teacher_id, member.lead_id) as recipient_id
      from events, lateral (
        select family.payer_id, null::uuid as teacher_id, null::uuid as lead_id, listed.student_id, family.gets_copy
        from unnest("studentIds") as listed (student_id),
          lateral (${selectFamilyMembers(sql`listed.student_id`, today)}) as family
        union all select unnest("payerIds"), null, null, null, true
        union all select null, unnest("teacherIds"), null, null, true
        union all select null, null, unnest("leadIds"), null, true
      ) as member
    ), stored as (
      insert into notifications (unit_id, payer_id, teacher_id, lead_id, kind, event_key, parameters, record_type,
        record_id, is_about_students, starts_at, copy_status, created_at)
      select distinct on (event_key, recipient_id)
        ${unit.id}::uuid, payer_id, teacher_id, lead_id, kind, event_key,
        parameters || coalesce("parametersByRecipientId" -> recipient_id::text, '{}'), "recordType", "recordId",
        student_id is not null, "startsAt", case when "isUrgent" and gets_copy then 'pending' else 'none' end,
        ${now}::timestamptz
      from members join events using (index)
      order by event_key, recipient_id, index
      on conflict (event_key, recipient_id) do update set parameters = notifications.parameters
      returning id, unit_id, event_key, recipient_id, copy_status
    ), linked as (
      insert into notification_students (unit_id, notification_id, student_id)
      select ${unit.id}::uuid, stored.id, members.student_id
      from stored join members using (event_key, recipient_id)
      where members.student_id is not null
      on conflict do nothing
    )
    select count(*) filter (where copy_status = 'pending')::int as pending_copy_count,
      count(${notifyRecipient})
    from stored`.execute(database);
  return rows[0]?.pendingCopyCount ?? 0;
}

/** For a row of `notifications`: true when it was read, or its copy may have left. */
const wasSeen = sql<boolean>`(read_at is not null or copy_status in ('whatsapp', 'email_sending', 'email'))`;

export async function findUnseenNotifications({ database }: UnitContext, eventKey: string) {
  const { rows } = await sql<{ recipientId: string; parameters: NotificationParameters }>`
    select recipient_id, parameters from notifications where event_key = ${eventKey} and not ${wasSeen}`.execute(
    database,
  );
  return rows;
}

interface DeletedNotification {
  payerId: string | null;
  teacherId: string | null;
  leadId: string | null;
  /** Its WhatsApp copy. */
  messageId: string | null;
  wasSeen: boolean;
}

/** A key holds a record's id, so it is unique across units. That of a network's announcement spans them. */
export async function deleteEventNotifications(
  { database }: UnitContext,
  eventKeys: string[],
): Promise<DeletedNotification[]> {
  const { rows } = await sql<DeletedNotification>`
    delete from notifications where event_key = any(${eventKeys}::text[])
    returning payer_id, teacher_id, lead_id, message_id, ${wasSeen} as was_seen, ${notifyRecipient}`.execute(
    database,
  );
  return rows;
}
