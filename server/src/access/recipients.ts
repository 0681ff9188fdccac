import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Permission } from './permissions.js';
import { getRolesWithPermission, getRowScope, userRoles } from './roles.js';
import { needsTwoFactorSetup } from './twoFactorRequirement.js';

/** What a live event or a notification is about. */
export interface Subject {
  /** A recipient has at least one of these. */
  permissions: Permission[];
  unitId: string;
  studentId?: string;
  /** Among families, only this guardian is a recipient. */
  guardianId?: string;
  /** Only the user of this person or guardian is a recipient. */
  recipientId?: string;
  /** Outside the office, only this teacher, student or guardian is a recipient. */
  contactId?: string;
  invoiceId?: string;
  classId?: string;
  lessonId?: string;
}

/** A subject that needs one of these reaches a guardian only for the students that they pay for. */
const financePermissions: Permission[] = ['invoices.read', 'documents.read', 'portal.pay'];

interface Recipient {
  userId: string;
  sessionIds: string[];
  subjectIndexes: number[];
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
  select users.person_id where users.person_id is not null
  union all
  select student_id from student_guardians where guardian_id = users.guardian_id and (pays or not subject."isFinance")`;

const isFamilyInvoice = sql`exists (
  select from invoices join payers on payers.id = invoices.payer_id
  where invoices.id = subject."invoiceId" and (payers.id in (users.person_id, users.guardian_id)
    or payers.kind <> 'company' and invoices.student_id in (${familyStudentIds})))`;

const isAboutFamily = sql`
  case
    when subject."guardianId" is not null then subject."guardianId" = users.guardian_id
    when subject."invoiceId" is not null then ${isFamilyInvoice}
    when subject."studentId" is null
      then exists (select from enrolments where class_id = subject."classId" and student_id in (${familyStudentIds}))
    else subject."studentId" in (${familyStudentIds})
  end`;

/** Those of `userIds` who are active and may read any of `subjects`, each with the indexes of those subjects. */
export async function findRecipients(
  database: Database,
  subjects: Subject[],
  userIds: string[],
): Promise<Recipient[]> {
  const subjectRows = subjects.map(({ permissions, ...ids }, index) => ({
    ...ids,
    index,
    roles: permissions.flatMap(getRolesWithPermission),
    isFinance: permissions.some((permission) => financePermissions.includes(permission)),
  }));
  const { rows } = await sql<Recipient>`
    select users.id as user_id, array_agg(subject.index order by subject.index) as subject_indexes,
      array(select id from sessions where user_id = users.id) as session_ids
    from users
    cross join lateral (select ${rowScopeByRole}::jsonb ->> users.role::text as name) as row_scope
    join jsonb_to_recordset(${JSON.stringify(subjectRows)}::jsonb)
      as subject (index int, roles text[], "isFinance" boolean, "recipientId" uuid, "contactId" uuid,
        "unitId" uuid, "studentId" uuid, "guardianId" uuid, "invoiceId" uuid, "classId" uuid, "lessonId" uuid)
      on row_scope.name = 'network' or subject."unitId" = users.unit_id
    where users.id = any(${userIds}::uuid[]) and users.active and users.role::text = any(subject.roles)
      and not ${needsTwoFactorSetup}
      and case
        when subject."recipientId" is not null then subject."recipientId" in (users.person_id, users.guardian_id)
        when row_scope.name in ('network', 'unit') then true
        when subject."contactId" is not null then subject."contactId" in (users.person_id, users.guardian_id)
        when row_scope.name = 'taught' then ${isTaught}
        when row_scope.name in ('own', 'linked') then ${isAboutFamily}
      end
    group by users.id`.execute(database);
  return rows;
}
