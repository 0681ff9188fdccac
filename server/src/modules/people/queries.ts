import { sql, type Insertable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { matchStudentScope, matchUnitScope } from '../../access/scope.js';
import type { RequestContext, UnitContext } from '../../context.js';
import { isForeignKeyViolation } from '../../database/constraintErrors.js';
import type { PayerKind, People } from '../../database/schema.generated.js';
import { matchSearch } from '../../database/search.js';
import { decodeCursor, getPageLimit, nameSortKeySchema } from '../../http/pagination.js';
import type { PeopleQuery, PersonSummary } from './schemas.js';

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

/** With `kind` known, PostgreSQL plans only that branch. A search is planned at each request. */
function selectCurrentClasses(today: string, kind: PeopleQuery['kind']) {
  const aggregate = sql`coalesce(json_agg(json_build_object('name', name, 'slots', slots) order by name), '[]')`;
  return sql<PersonSummary['classes']>`
    case ${kind ? sql.lit(kind) : sql.ref('people.kind')}
      when 'student' then (
        select ${aggregate} from enrolments join classes on classes.id = enrolments.class_id
        where enrolments.student_id = people.id and enrolments.status = 'active')
      else (
        select ${aggregate} from classes
        where classes.teacher_id = people.id and classes.closed_at is null and classes.end_date >= ${today})
    end`;
}

export function findPeople(context: RequestContext, filter: PeopleQuery) {
  let query = context.database
    .selectFrom('people')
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
    .where(matchUnitScope(context, 'unitId'))
    .where('archivedAt', filter.archived ? 'is not' : 'is', null);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.status) query = query.where('status', '=', filter.status);
  if (filter.search) query = query.where(matchSearch('searchText', filter.search));
  if (filter.cursor) {
    const [searchName, id] = decodeCursor(filter.cursor, nameSortKeySchema);
    query = query.where(sql<boolean>`(search_name, id) > (${searchName}, ${id})`);
  }
  return query.orderBy('searchName').orderBy('id').limit(getPageLimit(filter)).execute();
}

export function countPeople(context: RequestContext) {
  return context.database
    .selectFrom('people')
    .select([
      sql<number>`(count(*) filter (where kind = 'student'))::int`.as('studentCount'),
      sql<number>`(count(*) filter (where kind = 'teacher'))::int`.as('teacherCount'),
    ])
    .where(matchUnitScope(context, 'unitId'))
    .where('archivedAt', 'is', null)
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

/** Returns false, and deletes nothing, when any record refers to the person. */
export async function deleteUnreferencedPerson({ database, unit }: UnitContext, id: string) {
  await sql`savepoint delete_person`.execute(database);
  try {
    await database.deleteFrom('people').where('unitId', '=', unit.id).where('id', '=', id).execute();
    return true;
  } catch (error) {
    if (!isForeignKeyViolation(error)) throw error;
    await sql`rollback to savepoint delete_person`.execute(database);
    return false;
  }
}

export async function setWhatsAppOptOut({ database, unit }: UnitContext, phones: string[]) {
  const hasPhone = sql<boolean>`unit_id = ${unit.id} and phone = any(${phones})`;
  await database.updateTable('people').set({ whatsappOptOut: true }).where(hasPhone).execute();
  await database.updateTable('guardians').set({ whatsappOptOut: true }).where(hasPhone).execute();
}

/** The caller has checked that `payer` is the student, one of their guardians or a company. */
export function setDefaultPayer(
  context: UnitContext,
  studentId: string,
  payer: { id: string; kind: PayerKind },
) {
  if (payer.kind === 'company') return updatePersonRow(context, studentId, { companyPayerId: payer.id });
  const guardianId = payer.kind === 'guardian' ? payer.id : null;
  return updatePersonRow(context, studentId, { companyPayerId: null, guardianId });
}
