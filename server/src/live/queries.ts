import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { UnitEvent } from './messages.js';

const teacherMayRead = sql`
  event.type in ('attendance', 'grade', 'schedule') and (
    exists (select from classes where id = event."classId" and teacher_id = users.person_id)
    -- A substitute or a replaced teacher reads their own lessons, without grades or students who joined later.
    or exists (
      select from lessons
      where class_id = event."classId" and teacher_id = users.person_id
        and (event.type = 'schedule' or id = event."lessonId" and exists (
          select from lesson_enrolments where lesson_id = lessons.id and student_id = event."studentId"))))`;

const ownStudentIds = sql`
  select id from people where id = users.person_id or guardian_id = users.guardian_id`;

const studentOrGuardianMayRead = sql`
  case event.type
    when 'schedule' then exists (
      select from enrolments where class_id = event."classId" and student_id in (${ownStudentIds}))
    else event."studentId" in (${ownStudentIds})
  end`;

/** Pairs each event with those of `sessionIds` that are still valid and may read the event's record. */
export async function findRecipients(database: Database, events: UnitEvent[], sessionIds: string[]) {
  const indexedEvents = JSON.stringify(events.map((event, index) => ({ ...event, index })));
  const { rows } = await sql<{ sessionId: string; eventIndexes: number[] }>`
    select sessions.id as session_id, array_agg(event.index order by event.index) as event_indexes
    from sessions
    join users on users.id = sessions.user_id and users.active
    join jsonb_to_recordset(${indexedEvents}::jsonb)
      as event (index int, type text, "unitId" uuid, "studentId" uuid, "classId" uuid, "lessonId" uuid)
      on users.role = 'franchisor' or event."unitId" = users.unit_id
    where sessions.id = any(${sessionIds}::uuid[])
      and case
        when users.role in ('franchisor', 'admin') then true
        when users.role = 'teacher' then ${teacherMayRead}
        when users.role in ('student', 'guardian') then ${studentOrGuardianMayRead}
      end
    group by sessions.id`.execute(database);
  return rows;
}

export function findValidSessions(database: Database, sessionIds: string[]) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('sessions.id')
    .where('sessions.id', '=', sql<string>`any(${sessionIds}::uuid[])`)
    .where('users.active', '=', true)
    .execute();
}
