import { sql } from 'kysely';
import { matchStudentScope } from '../../../access/scope.js';
import type { UnitContext } from '../../../context.js';
import { toIdArray } from '../../../database/preparedStatements.js';
import { reserveNumbers } from '../../units/index.js';
import type { CreateInvoiceInput, InvoicePlan } from './invoiceSchemas.js';

export interface NewInvoice
  extends
    Pick<CreateInvoiceInput, 'studentId' | 'kind' | 'items' | 'enrolmentId' | 'renegotiatedFromInvoiceId'>,
    Pick<InvoicePlan, 'discount' | 'total' | 'installments'> {
  id: string;
  openingBalanceDueDate?: string;
  /** Defaults to now. */
  createdAt?: Date;
}

/** Numbers and inserts any number of invoices, with their items and installments, in two statements. */
export async function insertInvoices(context: UnitContext, invoices: NewInvoice[]) {
  const firstNumber = await reserveNumbers(context, 'invoice', invoices.length);
  const rows = invoices.map((invoice, index) => ({
    ...invoice,
    number: firstNumber + index,
    createdAt: invoice.createdAt ?? context.now,
    items: invoice.items.map((item, position) => ({ ...item, position })),
  }));
  const unitId = sql`${context.unit.id}::uuid`;
  await sql`
    with source as (
      select * from jsonb_to_recordset(${JSON.stringify(rows)}) as source(
        id uuid, number int, "studentId" uuid, "enrolmentId" uuid, kind invoice_kind, discount numeric,
        total numeric, "renegotiatedFromInvoiceId" uuid, "openingBalanceDueDate" date,
        "createdAt" timestamptz, items jsonb, installments jsonb)
    ), inserted_invoices as (
      insert into invoices (unit_id, id, number, student_id, enrolment_id, kind, discount, total,
        renegotiated_from_invoice_id, opening_balance_due_date, created_at)
      select ${unitId}, id, number, "studentId", "enrolmentId", kind, discount, total,
        "renegotiatedFromInvoiceId", "openingBalanceDueDate", "createdAt"
      from source
    ), inserted_items as (
      insert into invoice_items (unit_id, invoice_id, position, description, quantity, unit_price, material_id)
      select ${unitId}, source.id, item.*
      from source, jsonb_to_recordset(source.items)
        as item(position int, description text, quantity int, "unitPrice" numeric, "materialId" uuid)
    )
    insert into installments (unit_id, invoice_id, student_id, number, due_date, amount)
    select ${unitId}, source.id, source."studentId", installment.*
    from source, jsonb_to_recordset(source.installments) as installment(number int, "dueDate" date, amount numeric)
  `.execute(context.database);
}

/** Serializes payments of the same invoices, which share the unit's lock. */
export function lockInstallmentInvoices(context: UnitContext, installmentIds: string[]) {
  return context.database
    .selectFrom('invoices')
    .select('id')
    .where('unitId', '=', context.unit.id)
    .where(matchStudentScope(context, 'studentId'))
    .where(
      sql<boolean>`id in (select invoice_id from installments where id = any(${toIdArray(installmentIds)}))`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function markInvoiceCancelled({ database }: UnitContext, id: string) {
  await database.updateTable('invoices').set({ status: 'cancelled' }).where('id', '=', id).execute();
  await database.updateTable('installments').set({ cancelled: true }).where('invoiceId', '=', id).execute();
}

export async function updateDueDate({ database }: UnitContext, installmentId: string, dueDate: string) {
  await database.updateTable('installments').set({ dueDate }).where('id', '=', installmentId).execute();
}

/** Derives the status of each invoice that is not cancelled from its installments. */
export async function updateInvoiceStatuses({ database }: UnitContext, invoiceIds: string[]) {
  await sql`
    update invoices set status = (
      select case
        when bool_and(paid_amount >= amount) then 'paid'
        when bool_or(paid_amount > 0) then 'partial'
        else 'open'
      end::invoice_status
      from installments where invoice_id = invoices.id)
    where id = any(${toIdArray(invoiceIds)}) and status <> 'cancelled'`.execute(database);
}

export function findOpeningBalances({ database, unit }: UnitContext) {
  return database
    .selectFrom('invoices')
    .select(['studentId', 'openingBalanceDueDate as dueDate'])
    .where('unitId', '=', unit.id)
    .where('openingBalanceDueDate', 'is not', null)
    .$narrowType<{ dueDate: string }>()
    .execute();
}

export function findStudentEnrolment({ database }: UnitContext, studentId: string, id: string) {
  return database
    .selectFrom('enrolments')
    .select('id')
    .where('id', '=', id)
    .where('studentId', '=', studentId)
    .executeTakeFirst();
}
