import type { UnitContext } from '../../../context.js';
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
