import { sql } from 'kysely';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { matchSearch } from '../../database/search.js';

/** Matches a row of `people` by its own name, phone or document id, or by a guardian's. */
export function matchPersonSearch(context: RequestContext, search: string) {
  // Unlike `in`, `any(array(...))` lets PostgreSQL combine the trigram index with the primary key.
  return sql<boolean>`(${matchSearch('people.searchText', search)} or people.id = any(array(
    select student_id from student_guardians join guardians on guardians.id = student_guardians.guardian_id
    where ${matchUnitScope(context, 'guardians.unitId')} and ${matchSearch('guardians.searchText', search)})))`;
}

/** Null unless `search` matches the row of `people` only through a guardian. */
export function selectMatchedGuardianName(search: string | undefined) {
  if (!search) return sql<string | null>`null`;
  return sql<string | null>`case when not ${matchSearch('people.searchText', search)} then (
    select min(guardians.full_name)
    from student_guardians join guardians on guardians.id = student_guardians.guardian_id
    where student_id = people.id and ${matchSearch('guardians.searchText', search)}) end`;
}
