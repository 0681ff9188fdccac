import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext, UnitContext } from '../context.js';

/** Matches the active unit's rows, or every unit's for a franchisor who has selected none. */
export function matchUnitScope(context: RequestContext, unitIdColumn: string): RawBuilder<SqlBool> {
  return context.isNetworkScope ? sql`true` : sql`${sql.ref(unitIdColumn)} = ${context.unit.id}`;
}

/** Limits a student to their own rows and a guardian to the linked students'. Other actors are not limited. */
export function matchStudentScope({ actor }: UnitContext, studentIdColumn: string): RawBuilder<SqlBool> {
  const studentId = sql.ref(studentIdColumn);
  if (actor?.role === 'student') return sql`${studentId} = ${actor.personId}`;
  if (actor?.role === 'guardian') {
    return sql`${studentId} in (select id from people where guardian_id = ${actor.guardianId})`;
  }
  return sql`true`;
}
