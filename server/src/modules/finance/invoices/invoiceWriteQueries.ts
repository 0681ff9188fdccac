import { sql } from 'kysely';
import type { UnitContext } from '../../../context.js';
import { enrolmentPayerId } from '../../enrolments/index.js';
import { reserveNumbers } from '../../units/index.js';
import type { CreateInvoiceInput, InvoicePlan } from './invoiceSchemas.js';

export interface NewInvoice
  extends
    Pick<CreateInvoiceInput, 'studentId' | 'kind' | 'items' | 'enrolmentId' | 'payerId'>,
    Pick<InvoicePlan, 'discount' | 'total' | 'installments'> {
  id: string;
  renegotiatedFromInvoiceId?: string;
  openingBalanceDueDate?: string;
  billedMonth?: string | null;
  /** Defaults to now. */
  createdAt?: Date;
}

/** The invoice's payer, else its enrolment's, else its student's. */
const resolvedPayerId = sql`coalesce(
  input."payerId",
  (select ${enrolmentPayerId} from enrolments where enrolments.id = input."enrolmentId"),
  (select payer_id from people where id = input."studentId"))`;

/** Numbers and inserts invoices, with their items and installments, in two statements. Returns their payers' ids. */
export async function insertInvoices(context: UnitContext, invoices: NewInvoice[]) {
  const firstNumber = await reserveNumbers(context, 'invoice', invoices.length);
  const rows = invoices.map((invoice, index) => ({
    ...invoice,
    number: firstNumber + index,
    createdAt: invoice.createdAt ?? context.now,
    items: invoice.items.map((item, position) => ({ ...item, position })),
  }));
  const unitId = sql`${context.unit.id}::uuid`;
  const result = await sql<{ payerId: string }>`
    with source as (
      select input.*, ${resolvedPayerId} as payer_id
      from jsonb_to_recordset(${JSON.stringify(rows)}) as input(
        id uuid, number int, "studentId" uuid, "enrolmentId" uuid, "payerId" uuid, kind invoice_kind,
        discount numeric, total numeric, "renegotiatedFromInvoiceId" uuid, "openingBalanceDueDate" date,
        "billedMonth" date, "createdAt" timestamptz, items jsonb, installments jsonb)
    ), inserted_invoices as (
      insert into invoices (unit_id, id, number, student_id, payer_id, enrolment_id, kind, discount, total,
        renegotiated_from_invoice_id, opening_balance_due_date, billed_month, created_at)
      select ${unitId}, id, number, "studentId", payer_id, "enrolmentId", kind, discount, total,
        "renegotiatedFromInvoiceId", "openingBalanceDueDate", "billedMonth", "createdAt"
      from source
    ), inserted_items as (
      insert into invoice_items (unit_id, invoice_id, position, description, quantity, unit_price, material_id)
      select ${unitId}, source.id, item.*
      from source, jsonb_to_recordset(source.items)
        as item(position int, description text, quantity int, "unitPrice" numeric, "materialId" uuid)
    ), inserted_installments as (
      insert into installments (unit_id, invoice_id, student_id, payer_id, number, due_date, amount)
      select ${unitId}, source.id, source."studentId", source.payer_id, installment.*
      from source, jsonb_to_recordset(source.installments) as installment(number int, "dueDate" date, amount numeric)
    )
    select distinct payer_id from source
  `.execute(context.database);
  return result.rows.map(({ payerId }) => payerId);
}

export async function markInvoiceCancelled({ database, now }: UnitContext, id: string) {
  await database
    .updateTable('invoices')
    .set({ status: 'cancelled', cancelledAt: now })
    .where('id', '=', id)
    .execute();
  await database.updateTable('installments').set({ cancelled: true }).where('invoiceId', '=', id).execute();
}

export async function updateDueDate({ database }: UnitContext, installmentId: string, dueDate: string) {
  await database.updateTable('installments').set({ dueDate }).where('id', '=', installmentId).execute();
}

export function shiftDueDates({ database }: UnitContext, installmentIds: string[], dayCount: number) {
  return database
    .updateTable('installments')
    .set({ dueDate: sql`due_date + ${dayCount}::int` })
    .where(sql<boolean>`id = any(${installmentIds}::uuid[])`)
    .where('outstanding', '=', true)
    .returning(['id as installmentId', 'invoiceId', 'studentId'])
    .execute();
}

/** The foreign key gives the invoices' installments the same payer. */
export async function updateInvoicePayers({ database }: UnitContext, invoiceIds: string[], payerId: string) {
  await database
    .updateTable('invoices')
    .set({ payerId })
    .where(sql<boolean>`id = any(${invoiceIds}::uuid[])`)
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
