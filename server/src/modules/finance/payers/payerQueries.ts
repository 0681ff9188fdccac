import { sql } from 'kysely';
import { matchPayerScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { deleteUnlessReferenced } from '../../../database/deleteUnlessReferenced.js';
import type { PayerKind } from '../../../database/schema.generated.js';
import { matchSearch } from '../../../database/search.js';
import { decodeCursor, getPageLimit, nameSortKeySchema } from '../../../http/pagination.js';
import { selectPayerBalance } from './balanceQueries.js';
import {
  payerKindSchema,
  type CreateCompanyInput,
  type PayerQuery,
  type PayerSummary,
  type UpdateCompanyInput,
} from './payerSchemas.js';

function selectVisiblePayers(context: UnitContext) {
  return context.database
    .selectFrom('payerProfiles')
    .selectAll()
    .where('unitId', '=', context.unit.id)
    .where(matchPayerScope(context, 'payerProfiles.id'));
}

export function findPayer(context: UnitContext, id: string) {
  return selectVisiblePayers(context).where('id', '=', id).executeTakeFirst();
}

/** The student's own payer, then those of their guardians. */
export function findFamilyPayers(context: UnitContext, studentId: string) {
  return selectVisiblePayers(context)
    .where(
      sql<boolean>`id in (
        select ${studentId}::uuid union all select guardian_id from student_guardians where student_id = ${studentId})`,
    )
    .orderBy('kind')
    .orderBy('searchName')
    .execute();
}

const payerStudents = sql<PayerSummary['students']>`(
  select coalesce(json_agg(json_build_object('id', id, 'fullName', full_name) order by search_name, id), '[]')
  from people where id = any(array(
    select id from people where payer_id = payers.id and archived_at is null
    union all select student_id from installments where payer_id = payers.id and outstanding
    union all select student_id from enrolments where payer_id = payers.id and status = 'active')))`;

function selectSummaries(context: UnitContext, payers: ReturnType<typeof selectVisiblePayers>) {
  return context.database
    .selectFrom(payers.as('payers'))
    .crossJoinLateral(selectPayerBalance(context, sql.ref('payers.id')).as('balance'))
    .selectAll(['payers', 'balance'])
    .select(payerStudents.as('students'));
}

export function findPayerSummary(context: UnitContext, id: string) {
  return selectSummaries(context, selectVisiblePayers(context).where('id', '=', id)).executeTakeFirst();
}

// Every student and guardian has a row in `payers`, also one who never pays.
const isPaying = sql<boolean>`exists (
  select from people where payer_id = candidates.id and archived_at is null
  union all select from invoices where payer_id = candidates.id
  union all select from receipts where payer_id = candidates.id)`;

/** Each kind is read from the table whose index has its names in order, which `payer_profiles` cannot use. */
const candidateSources = {
  student: { table: 'people', searchColumn: 'searchName', condition: sql`kind = 'student' and ${isPaying}` },
  guardian: { table: 'guardians', searchColumn: 'searchName', condition: isPaying },
  company: { table: 'payerProfiles', searchColumn: 'searchText', condition: sql`kind = 'company'` },
};

function selectPageCandidates({ unit }: UnitContext, kind: PayerKind, filter: PayerQuery) {
  const { table, searchColumn, condition } = candidateSources[kind];
  const conditions = [
    sql`unit_id = ${unit.id}`,
    condition,
    filter.search && matchSearch(searchColumn, filter.search),
    filter.cursor && sql`(search_name, id) > (${sql.join(decodeCursor(filter.cursor, nameSortKeySchema))})`,
  ];
  return sql`(
    select id from ${sql.table(table)} as candidates where ${sql.join(conditions.filter(Boolean), sql` and `)}
    order by search_name, id limit ${getPageLimit(filter)})`;
}

export function findPayerSummaries(context: UnitContext, filter: PayerQuery) {
  const kinds = filter.kind ? [filter.kind] : payerKindSchema.options;
  const candidates = kinds.map((kind) => selectPageCandidates(context, kind, filter));
  // The page is cut first, so that balances are calculated for its payers only.
  const page = selectVisiblePayers(context)
    .where(sql<boolean>`id = any(array(${sql.join(candidates, sql` union all `)}))`)
    .orderBy('searchName')
    .orderBy('id')
    .limit(getPageLimit(filter));
  return selectSummaries(context, page).orderBy('searchName').orderBy('id').execute();
}

export function insertCompany({ database, unit }: UnitContext, values: CreateCompanyInput) {
  return database
    .insertInto('payers')
    .values({ ...values, unitId: unit.id, kind: 'company' })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function updateCompanyRow({ database, unit }: UnitContext, id: string, values: UpdateCompanyInput) {
  return database
    .updateTable('payers')
    .set({ ...values, id })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .where('kind', '=', 'company')
    .returning('id')
    .executeTakeFirst();
}

/** Returns false while a student, an enrolment or a money record refers to the company. */
export function deleteCompanyRow({ database, unit }: UnitContext, id: string) {
  const deletion = database.deleteFrom('payers').where('unitId', '=', unit.id).where('id', '=', id);
  return deleteUnlessReferenced(database, deletion);
}

export async function setCompanyOptOut(
  { database, unit }: UnitContext,
  phones: string[],
  whatsappOptOut: boolean,
) {
  await database
    .updateTable('payers')
    .set({ whatsappOptOut })
    .where(sql<boolean>`unit_id = ${unit.id} and kind = 'company' and phone = any(${phones})`)
    .execute();
}

export async function setCompanyPhone({ database, unit }: UnitContext, id: string, phone: string) {
  await database
    .updateTable('payers')
    .set({ phone })
    .where('unitId', '=', unit.id)
    .where('id', '=', id)
    .execute();
}

// Receipts share the unit's lock. The payer's row lock serializes those that can reach the same invoice.
function selectPayersForUpdate({ database, unit }: UnitContext) {
  return database
    .selectFrom('payers')
    .select(['id', sql<string>`(select name from payer_profiles where id = payers.id)`.as('name')])
    .where('unitId', '=', unit.id)
    .forNoKeyUpdate();
}

export function lockPayer(context: UnitContext, id: string) {
  return selectPayersForUpdate(context).where('id', '=', id).executeTakeFirst();
}

export function lockPayers(context: UnitContext, ids: string[]) {
  return selectPayersForUpdate(context)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .orderBy('id')
    .execute();
}

export function lockInstallmentPayer(context: UnitContext, installmentId: string) {
  return selectPayersForUpdate(context)
    .where(sql<boolean>`id = (select payer_id from installments where id = ${installmentId})`)
    .executeTakeFirst();
}
