import { getRolesWithPermission } from '../../../access/roles.js';
import type { RequestContext, UnitContext } from '../../../context.js';
import type { PaymentDetails } from './detailsSchemas.js';

const detailColumns = ['transferInstructions', 'pixKey', 'pixKeyType', 'pixCity'] as const;

export function findPaymentDetails({ database, unit }: UnitContext) {
  return database
    .selectFrom('units')
    .leftJoin('paymentDetails', 'paymentDetails.unitId', 'units.id')
    .select([...detailColumns, 'legalName'])
    .where('units.id', '=', unit.id)
    .executeTakeFirstOrThrow();
}

export function upsertPaymentDetails({ database, unit }: UnitContext, details: Partial<PaymentDetails>) {
  const values = { ...details, unitId: unit.id };
  return database
    .insertInto('paymentDetails')
    .values(values)
    .onConflict((conflict) => conflict.column('unitId').doUpdateSet(values))
    .returning(detailColumns)
    .executeTakeFirstOrThrow();
}

/** The unit's users who may change its payment details, other than invitations and the caller's login. */
export function findOtherDetailsManagers({ database, unit, actor }: RequestContext) {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'language'])
    .where((user) => user.and({ unitId: unit.id, active: true }))
    .where('role', 'in', getRolesWithPermission('paymentDetails.manage'))
    .where('loginId', '!=', actor.loginId)
    .execute();
}
