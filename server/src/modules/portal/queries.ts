import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { matchFinanceScope, matchPayerScope } from '../../access/scope.js';
import type { UnitContext } from '../../context.js';
import { selectVisiblePeople } from '../people/index.js';

export function getPortal(context: UnitContext) {
  const students = selectVisiblePeople(context)
    .select(['people.id', 'people.fullName'])
    .select(matchFinanceScope(context, 'people.id').$castTo<boolean>().as('hasFinanceAccess'))
    .orderBy('people.archivedAt', 'desc')
    .orderBy('people.searchName');
  return context.database
    .selectFrom('units')
    .select(['phone as schoolPhone', jsonArrayFrom(students).as('students')])
    .select(
      sql<boolean>`exists (select from people where ${matchFinanceScope(context, 'people.id')})
        or exists (select from invoices where ${matchPayerScope(context, 'invoices.payerId')})`.as(
        'hasFinanceAccess',
      ),
    )
    .where('id', '=', context.unit.id)
    .executeTakeFirstOrThrow();
}

/** Finds nothing for a student or guardian who has neither an invoice to pay nor a receipt. */
export function findOwnPayer(context: UnitContext) {
  return context.database
    .selectFrom('payers')
    .select('id')
    .where('unitId', '=', context.unit.id)
    .where(matchPayerScope(context, 'payers.id'))
    .where(
      sql<boolean>`(exists (select from invoices where payer_id = payers.id)
        or exists (select from receipts where payer_id = payers.id))`,
    )
    .executeTakeFirst();
}
