import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';
import type { UserIdChange } from '../messaging/index.js';
import { selectVisibleLeads } from './queries.js';

export interface KnownContact {
  fullName: string;
  studentId: string | null;
}

/** The guardian, student or teacher with one of `phones`. An earlier phone wins, then a guardian. */
export async function findKnownContact({ database, unit }: UnitContext, phones: string[]) {
  const { rows } = await sql<KnownContact>`
    select full_name, student_id from (
      select full_name, phone, 0 as rank,
        (select id from people join student_guardians on student_id = people.id
          where student_guardians.guardian_id = guardians.id
          order by archived_at is not null, search_name limit 1) as student_id
      from guardians where unit_id = ${unit.id} and phone = any(${phones})
      union all
      select full_name, phone, 1, case kind when 'student' then id end
      from people where unit_id = ${unit.id} and phone = any(${phones})
      union all
      select coalesce(contact_name, name), phone, 2, null
      from payers where unit_id = ${unit.id} and kind = 'company' and phone = any(${phones})
    ) as contacts
    order by array_position(${phones}::text[], phone), rank, full_name
    limit 1`.execute(database);
  return rows[0];
}

/** Prefers the lead with `userId`, then an earlier phone, then the latest activity. */
export function findSenderLead(context: UnitContext, phones: string[], userId: string | null) {
  return selectVisibleLeads(context)
    .selectAll()
    .where(sql<boolean>`(whatsapp_user_id = ${userId} or phone = any(${phones}))`)
    .orderBy(sql`(whatsapp_user_id = ${userId}) is true desc`)
    .orderBy(sql`array_position(${phones}::text[], phone)`)
    .orderBy('lastActivityAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function replaceUserId(
  { database, unit }: UnitContext,
  { previousUserId, userId }: UserIdChange,
) {
  await database
    .updateTable('leads')
    .set({ whatsappUserId: userId })
    .where('unitId', '=', unit.id)
    .where('whatsappUserId', '=', previousUserId)
    .execute();
}
