import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';

/** The office is the school's side of every conversation. Anyone else is the contact of their own. */
export function isOfficeActor({ actor }: UnitContext): boolean {
  return hasPermission(actor, 'messages.manage');
}

/** For a message joined to its `outbound_messages` row. A contact does not see what was never sent to them. */
export function matchVisibleMessage(context: UnitContext): RawBuilder<SqlBool> {
  return isOfficeActor(context)
    ? sql`true`
    : sql`(outbound_messages.status in ('queued', 'not_sent')) is not true`;
}
