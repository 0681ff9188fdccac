import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Permission } from './permissions.js';
import { getRolesWithPermission, getRowScope, userRoles } from './roles.js';

/** What a live event or a notification is about. */
export interface Subject {
  /** A recipient has at least one of these. */
  permissions: Permission[];
  unitId: string;
  studentId?: string;
  classId?: string;
  lessonId?: string;
}

const rowScopeByRole = JSON.stringify(
  Object.fromEntries(userRoles.map((role) => [role, getRowScope({ role })])),
);

const isTaught = sql`
  exists (select from classes where id = subject."classId" and teacher_id = users.person_id)
  -- A substitute or a replaced teacher reads their own lessons, without grades or students who joined later.
  or exists (
    select from lessons
    where class_id = subject."classId" and teacher_id = users.person_id
      and (subject."studentId" is null or id = subject."lessonId" and exists (
        select from lesson_enrolments where lesson_id = lessons.id and student_id = subject."studentId")))`;

const familyStudentIds = sql`
  select id from people where id = users.person_id or guardian_id = users.guardian_id`;

const isAboutFamily = sql`
  case when subject."studentId" is null
    then exists (select from enrolments where class_id = subject."classId" and student_id in (${familyStudentIds}))
    else subject."studentId" in (${familyStudentIds})
  end`;

/** Those of `userIds` who are active and may read any of `subjects`, each with the indexes of those subjects. */
export async function findRecipients(database: Database, subjects: Subject[], userIds: string[]) {
  const subjectRows = subjects.map(({ permissions, ...ids }, index) => ({
    ...ids,
    index,
    roles: permissions.flatMap(getRolesWithPermission),
  }));
  const { rows } = await sql<{ userId: string; sessionIds: string[]; subjectIndexes: number[] }>`
    select users.id as user_id, array_agg(subject.index order by subject.index) as subject_indexes,
      array(select id from sessions where user_id = users.id) as session_ids
    from users
    cross join lateral (select ${rowScopeByRole}::jsonb ->> users.role::text as name) as row_scope
    join jsonb_to_recordset(${JSON.stringify(subjectRows)}::jsonb)
      as subject (index int, roles text[], "unitId" uuid, "studentId" uuid, "classId" uuid, "lessonId" uuid)
      on row_scope.name = 'network' or subject."unitId" = users.unit_id
    where users.id = any(${userIds}::uuid[]) and users.active and users.role::text = any(subject.roles)
      and case
        when row_scope.name in ('network', 'unit') then true
        when row_scope.name = 'taught' then ${isTaught}
        when row_scope.name in ('own', 'linked') then ${isAboutFamily}
      end
    group by users.id`.execute(database);
  return rows;
}
