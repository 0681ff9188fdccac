import { sql } from 'kysely';
import { z } from 'zod';
import { matchInvoiceScope, matchUnitScope } from '../../../access/scope.js';
import type { Context, RequestContext, UnitContext } from '../../../context.js';
import type { PayerKind } from '../../../database/schema.generated.js';
import { decodeCursor } from '../../../http/pagination.js';
import { idSchema, instantSchema } from '../../../http/schemas.js';
import { matchPersonSearch } from '../../people/index.js';
import { matchOverdue, selectLateFee, selectUnpaidAmount, type AsOfDate } from '../amountDueQueries.js';
import { selectRemainder } from '../payments/paymentQueries.js';
import type { InvoiceFilter, InvoiceQuery } from './invoiceSchemas.js';

const sortKeySchema = z.tuple([instantSchema, z.int32(), idSchema]);

function selectInvoiceRows({ database }: Context) {
  return database
    .selectFrom('invoices')
    .innerJoin('people', 'people.id', 'invoices.studentId')
    .innerJoin('units', 'units.id', 'invoices.unitId')
    .selectAll('invoices')
    .select(['people.fullName as studentName', 'units.currency', 'units.timeZone'])
    .select([
      sql<string>`(select name from payer_profiles where id = invoices.payer_id)`.as('payerName'),
      sql<PayerKind>`(select kind from payers where id = invoices.payer_id)`.as('payerKind'),
    ])
    .select(
      sql<string | null>`(
        select id from invoices as replacement where replacement.renegotiated_from_invoice_id = invoices.id
      )`.as('renegotiatedToInvoiceId'),
    );
}

export function findInvoice(context: UnitContext, id: string) {
  return selectInvoiceRows(context)
    .where('invoices.unitId', '=', context.unit.id)
    .where(matchInvoiceScope(context, 'invoices'))
    .where('invoices.id', '=', id)
    .executeTakeFirst();
}
export type InvoiceRow = NonNullable<Awaited<ReturnType<typeof findInvoice>>>;

function matchInvoiceSearch(context: RequestContext, search: string) {
  const studentMatch = sql`invoices.student_id in (select id from people where ${matchPersonSearch(context, search)})`;
  const number = /^#?(\d{1,9})$/.exec(search)?.[1];
  if (!number) return studentMatch;
  // A short number is part of most phones and document ids, so it means only an invoice number.
  const numberMatch = sql`invoices.number = ${Number(number)}`;
  return number.length <= 5 ? numberMatch : sql`(${numberMatch} or ${studentMatch})`;
}

function matchOverdueInvoice(today: AsOfDate) {
  return sql<boolean>`exists (
    select from installments
    where installments.unit_id = invoices.unit_id and installments.invoice_id = invoices.id and ${matchOverdue(today)}
  )`;
}

const isRenegotiated = sql<boolean>`exists (
  select from invoices as replacement where replacement.renegotiated_from_invoice_id = invoices.id)`;

function matchVisibleInvoices(context: RequestContext, filter: InvoiceFilter, today: AsOfDate) {
  const conditions = [
    matchUnitScope(context, 'invoices.unitId'),
    matchInvoiceScope(context, 'invoices'),
    filter.studentId && sql`invoices.student_id = ${filter.studentId}`,
    filter.payerId && sql`invoices.payer_id = ${filter.payerId}`,
    filter.enrolmentId && sql`invoices.enrolment_id = ${filter.enrolmentId}`,
    filter.status && sql`invoices.status = ${filter.status}`,
    filter.renegotiated === true && sql`invoices.status = 'cancelled' and ${isRenegotiated}`,
    filter.renegotiated === false && sql`not ${isRenegotiated}`,
    filter.overdue === true && matchOverdueInvoice(today),
    filter.overdue === false && sql`not ${matchOverdueInvoice(today)}`,
    filter.search && matchInvoiceSearch(context, filter.search),
  ];
  return sql<boolean>`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

export function findInvoices(context: RequestContext, filter: InvoiceQuery, today: AsOfDate) {
  let query = selectInvoiceRows(context).where(matchVisibleInvoices(context, filter, today));
  if (filter.cursor) {
    const [createdAt, number, id] = decodeCursor(filter.cursor, sortKeySchema);
    query = query.where(
      sql<boolean>`(invoices.created_at, invoices.number, invoices.id) < (${createdAt}, ${number}, ${id})`,
    );
  }
  return query
    .orderBy('invoices.createdAt', 'desc')
    .orderBy('invoices.number', 'desc')
    .orderBy('invoices.id', 'desc')
    .limit(filter.limit + 1)
    .execute();
}

export function countInvoices(context: RequestContext, filter: InvoiceFilter, today: AsOfDate) {
  const countStatus = (status: string) => sql<number>`(count(*) filter (where status = ${status}))::int`;
  const countMatches = (extraFilter: InvoiceFilter) => sql<number>`(
    select count(*)::int from invoices where ${matchVisibleInvoices(context, { ...filter, ...extraFilter }, today)})`;
  return context.database
    .selectFrom('invoices')
    .select([
      countMatches({ overdue: true }).as('overdue'),
      countStatus('open').as('open'),
      countStatus('partial').as('partial'),
      countStatus('paid').as('paid'),
      countStatus('cancelled').as('cancelled'),
      countMatches({ renegotiated: true }).as('renegotiated'),
    ])
    .where(matchVisibleInvoices(context, filter, today))
    .executeTakeFirstOrThrow();
}

export function sumInvoices(context: RequestContext, filter: InvoiceFilter, today: AsOfDate) {
  return context.database
    .selectFrom('invoices')
    .innerJoin('installments', 'installments.invoiceId', 'invoices.id')
    .innerJoin('units', 'units.id', 'invoices.unitId')
    .select([
      'units.currency',
      sql<string>`sum(installments.paid_amount)`.as('paidAmount'),
      sql<string>`sum(${selectUnpaidAmount()})`.as('unpaidAmount'),
      sql<string>`coalesce(sum(${selectUnpaidAmount()}) filter (where ${matchOverdue(today)}), 0)`.as(
        'overdueAmount',
      ),
    ])
    .where(matchUnitScope(context, 'installments.unitId'))
    .where(matchVisibleInvoices(context, filter, today))
    .groupBy('units.currency')
    .orderBy('units.currency')
    .execute();
}

export function findInvoiceItems({ database }: Context, invoiceIds: string[]) {
  return database
    .selectFrom('invoiceItems')
    .selectAll()
    .where(sql<boolean>`invoice_id = any(${invoiceIds})`)
    .orderBy('position')
    .execute();
}

export function findInstallments({ database }: Context, invoiceIds: string[], today: AsOfDate) {
  return database
    .selectFrom('installments')
    .selectAll()
    .select([
      selectUnpaidAmount().as('unpaidAmount'),
      selectLateFee(today).as('lateFee'),
      sql<number>`case when ${matchOverdue(today)} then ${today}::date - due_date else 0 end`.as(
        'daysOverdue',
      ),
      sql<string | null>`(
        select id from payments
        where installment_id = installments.id and ${selectRemainder('amount')} > 0
        order by sequence desc limit 1
      )`.as('lastPaymentId'),
    ])
    .where(sql<boolean>`invoice_id = any(${invoiceIds})`)
    .orderBy('number')
    .execute();
}
export type InstallmentRow = Awaited<ReturnType<typeof findInstallments>>[number];
