import { sql } from 'kysely';
import { matchUnitScope } from '../../access/scope.js';
import type { RequestContext } from '../../context.js';
import { matchSearch } from '../../database/search.js';
import { matchPersonSearch } from '../people/index.js';

const PEOPLE_LIMIT = 10;
const RECORD_LIMIT = 5;
const unitColumns = ['units.id as unitId', 'units.name as unitName'] as const;

function selectUnits(context: RequestContext) {
  return context.database.selectFrom('units').where(matchUnitScope(context, 'units.id'));
}

export function searchPeople(context: RequestContext, search: string) {
  return selectUnits(context)
    .innerJoin('people', 'people.unitId', 'units.id')
    .select([...unitColumns, 'people.id', 'fullName', 'kind'])
    .select(sql<boolean>`archived_at is not null`.as('isArchived'))
    .where(matchPersonSearch(context, search))
    .orderBy('isArchived')
    .orderBy(sql`starts_with(people.search_name, to_search_text(${search}))`, 'desc')
    .orderBy('people.searchName')
    .limit(PEOPLE_LIMIT)
    .execute();
}

export function searchClasses(context: RequestContext, search: string) {
  return selectUnits(context)
    .innerJoin('classes', 'classes.unitId', 'units.id')
    .innerJoin('people as teachers', 'teachers.id', 'classes.teacherId')
    .select([...unitColumns, 'classes.id', 'classes.name', 'teachers.fullName as teacherName'])
    .where('classes.isPrivate', '=', false)
    .where(matchSearch('classes.searchName', search))
    .orderBy('endDate', 'desc')
    .orderBy('classes.searchName')
    .limit(RECORD_LIMIT)
    .execute();
}

/** A number, with or without "#", finds that invoice. Other text finds the latest of matching students. */
export function searchInvoices(context: RequestContext, search: string) {
  const number = /^#?(\d{1,9})$/.exec(search)?.[1];
  return selectUnits(context)
    .innerJoin('invoices', 'invoices.unitId', 'units.id')
    .innerJoin('people', 'people.id', 'invoices.studentId')
    .select([...unitColumns, 'invoices.id', 'number', 'fullName as studentName'])
    .select(['total', 'currency', 'invoices.status'])
    .select(
      sql<string | null>`(
        select id from invoices as replacement where replacement.renegotiated_from_invoice_id = invoices.id
      )`.as('renegotiatedToInvoiceId'),
    )
    .where(number ? sql<boolean>`number = ${number}` : matchPersonSearch(context, search))
    .orderBy('invoices.createdAt', 'desc')
    .limit(RECORD_LIMIT)
    .execute();
}

/** Companies, and guardians who have been invoiced. A student's own account opens from their record. */
export function searchPayers(context: RequestContext, search: string) {
  return selectUnits(context)
    .innerJoin('payerProfiles as payers', 'payers.unitId', 'units.id')
    .select([...unitColumns, 'payers.id', 'payers.name', 'payers.kind'])
    .where(matchSearch('searchText', search))
    .where('payers.kind', '<>', sql.lit('student'))
    .where(
      sql<boolean>`(payers.kind = 'company' or exists (select from invoices where payer_id = payers.id))`,
    )
    .orderBy('payers.searchName')
    .limit(RECORD_LIMIT)
    .execute();
}

export function searchLeads(context: RequestContext, search: string) {
  return selectUnits(context)
    .innerJoin('leads', 'leads.unitId', 'units.id')
    .select([...unitColumns, 'leads.id', 'leads.name', 'stage'])
    .where(matchSearch('searchText', search))
    .orderBy('lastActivityAt', 'desc')
    .limit(RECORD_LIMIT)
    .execute();
}
