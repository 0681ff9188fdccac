import { sql } from 'kysely';
import type { UnitContext } from '../../context.js';

/** Gives the accounts of any number of people and guardians the names on their records. */
export async function renameHolderAccounts(
  { database, unit }: UnitContext,
  holders: { id: string; fullName: string }[],
) {
  await sql`
    update users set display_name = holder."fullName"
    from jsonb_to_recordset(${JSON.stringify(holders, ['id', 'fullName'])}) as holder(id uuid, "fullName" text)
    where users.unit_id = ${unit.id} and coalesce(users.person_id, users.guardian_id) = holder.id
  `.execute(database);
}
