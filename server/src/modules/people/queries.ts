import { sql, type Insertable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { matchFinanceScope, matchStudentScope, matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import { deleteUnlessReferenced } from '../../database/deleteUnlessReferenced.js';
import type { People } from '../../database/schema.generated.js';
import { decodeCursor, getPageLimit, nameSortKeySchema } from '../../http/pagination.js';
import type { PeopleFilter, PeopleQuery, PersonSummary } from './schemas.js';
import { matchPersonSearch, selectMatchedGuardianName } from './searchQueries.js';

export function selectVisiblePeople(context: UnitContext) {
  return context.database
    .selectFrom('people')
    .where('people.unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'people.id'));
}

export function findPerson(context: UnitContext, id: string) {
  return selectVisiblePeople(context)
    .selectAll('people')
    .select((person) =>
      jsonObjectFrom(
        person
          .selectFrom('guardians')
          .select(['id', 'fullName', 'docId', 'phone', 'email', 'whatsappOptOut'])
          .whereRef('guardians.id', '=', 'people.guardianId'),
      ).as('guardian'),
    )
    .where('people.id', '=', id)
    .executeTakeFirst();
}

export function findStudentInFinanceScope(context: UnitContext, id: string) {
  return selectVisiblePeople(context)
    .select('people.id')
    .where('people.id', '=', id)
    .where('kind', '=', 'student')
    .where(matchFinanceScope(context, 'people.id'))
    .executeTakeFirst();
}

/** With `kind` known, PostgreSQL plans only that branch. A search is planned at each request. */
function selectCurrentClasses(today: string, kind: PeopleQuery['kind']) {
  const aggregate = sql`coalesce(json_agg(json_build_object('name', name, 'slots', slots) order by name), '[]')`;
  return sql<PersonSummary['classes']>`
    case ${kind ? sql.lit(kind) : sql.ref('people.kind')}
      when 'student' then (
        select ${aggregate} from enrolments join classes on classes.id = enrolments.class_id
        where enrolments.student_id = people.id and enrolments.status = 'active' and not classes.is_private)
      else (
        select ${aggregate} from classes
        where classes.teacher_id = people.id and classes.closed_at is null and classes.end_date >= ${today}
          and not classes.is_private)
    end`;
}

function selectFilteredPeople(context: RequestContext, { archived, status, search }: PeopleFilter) {
  let query = context.database
    .selectFrom('people')
    .where(matchUnitScope(context, 'people.unitId'))
    .where('archivedAt', archived ? 'is not' : 'is', null);
  if (status) query = query.where('status', '=', status);
  if (search) query = query.where(matchPersonSearch(context, search));
  return query;
}

export function findPeople(context: RequestContext, filter: PeopleQuery) {
  let query = selectFilteredPeople(context, filter)
    .select([
      'id',
      'unitId',
      'kind',
      'fullName',
      'docId',
      'phone',
      'email',
      'status',
      'archivedAt',
      'searchName',
    ])
    .select(selectCurrentClasses(context.today, filter.kind).as('classes'))
    .select(
      sql<boolean>`coalesce((
        select min(due_date) < ${context.today} from installments where student_id = people.id and outstanding
      ), false)`.as('isDelinquent'),
    )
    .select(selectMatchedGuardianName(filter.search).as('matchedGuardianName'));
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.cursor) {
    const [searchName, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(search_name, id) > (${searchName}, ${id})`);
  }
  return query.orderBy('searchName').orderBy('id').limit(getPageLimit(filter)).execute();
}

export function countPeople(context: RequestContext, filter: PeopleFilter) {
  return selectFilteredPeople(context, filter)
    .select([
      sql<number>`(count(*) filter (where kind = 'student'))::int`.as('studentCount'),
      sql<number>`(count(*) filter (where kind = 'teacher'))::int`.as('teacherCount'),
    ])
    .executeTakeFirstOrThrow();
}

export function insertPerson(
  context: UnitContext,
  values: Omit<Insertable<People>, 'unitId' | `search${string}`>,
) {
  return context.database
    .insertInto('people')
    .values({ ...values, unitId: context.unit.id, createdAt: context.now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updatePersonRow(context: UnitContext, id: string, values: Updateable<People>) {
  await context.database
    .updateTable('people')
    .set({ ...values, id })
    .where('unitId', '=', context.unit.id)
    .where('id', '=', id)
    .execute();
}

/** Changes the status `left` to `active`. Any other status stays. */
export async function reactivateDepartedStudents({ database, unit }: UnitContext, ids: string[]) {
  await database
    .updateTable('people')
    .set({ status: 'active' })
    .where('unitId', '=', unit.id)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .where('status', '=', 'left')
    .execute();
}

export async function reactivatePausedStudent({ database, unit }: UnitContext, id: string) {
  await database
    .updateTable('people')
    .set({ status: 'active' })
    .where((row) => row.and({ unitId: unit.id, id, status: 'paused' }))
    .execute();
}

/** Returns false, and deletes nothing, when any record refers to the person. */
export function deleteUnreferencedPerson({ database, unit }: UnitContext, id: string) {
  const deletion = database.deleteFrom('people').where('unitId', '=', unit.id).where('id', '=', id);
  return deleteUnlessReferenced(database, deletion);
}

async function updatePhoneOwners(
  { database, unit }: UnitContext,
  phones: string[],
  values: { whatsappOptOut: boolean } | { phone: string },
) {
  const hasPhone = sql<boolean>`unit_id = ${unit.id} and phone = any(${phones})`;
  await database.updateTable('people').set(values).where(hasPhone).execute();
  await database.updateTable('guardians').set(values).where(hasPhone).execute();
}

/** For every person and guardian with one of `phones`. */
export function setWhatsAppOptOut(context: UnitContext, phones: string[], whatsappOptOut: boolean) {
  return updatePhoneOwners(context, phones, { whatsappOptOut });
}

export function replacePhone(context: UnitContext, previousPhones: string[], phone: string) {
  return updatePhoneOwners(context, previousPhones, { phone });
}
