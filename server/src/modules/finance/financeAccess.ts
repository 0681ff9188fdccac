import { hasPermission } from '../../access/roles.js';
import type { UnitContext } from '../../context.js';
import { ForbiddenError } from '../../errors/httpErrors.js';

export function isStaffActor({ actor }: UnitContext): boolean {
  return hasPermission(actor, 'payments.take');
}

/** The staff member whom a record names. Null for the system, a student or a guardian. */
export function getStaffUser(context: UnitContext): { userId: string; displayName: string } | null {
  const { actor } = context;
  return actor.userId !== null && isStaffActor(context) ? actor : null;
}

export function canCorrectAnyReceipt({ actor }: UnitContext): boolean {
  return hasPermission(actor, 'payments.refund');
}

export function canLowerDebt({ actor }: UnitContext): boolean {
  return hasPermission(actor, 'debts.reduce');
}

/** For a route that lowers a debt only with some inputs. */
export function assertCanLowerDebt(context: UnitContext, action: string): void {
  if (canLowerDebt(context)) return;
  throw new ForbiddenError(`${action} requires the permission debts.reduce`, 'admin_required');
}
