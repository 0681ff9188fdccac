import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { matchFinanceScope } from '../../access/scope.js';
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
    .where('id', '=', context.unit.id)
    .executeTakeFirstOrThrow();
}
