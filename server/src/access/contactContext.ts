import type { UnitContext } from '../context.js';

/** The context of a guardian or student whom a WhatsApp number identifies. It has the row scope of their role. */
export function toContactContext(
  context: UnitContext,
  role: 'guardian' | 'student',
  id: string,
): UnitContext {
  const ids = role === 'guardian' ? { guardianId: id, personId: null } : { guardianId: null, personId: id };
  return { ...context, actor: { role, userId: null, displayName: null, ...ids } };
}
