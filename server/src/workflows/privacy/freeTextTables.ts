import { sql, type RawBuilder } from 'kysely';
import type { Mention } from './schemas.js';

interface FreeTextTable {
  source: Mention['source'];
  columns: string[];
  /** The ids of the people, leads or users to whom a row belongs, as a comma-separated list. */
  ownerIds?: RawBuilder<unknown>;
}

/** Text that can mention a person without referring to them, such as the name of a private class. */
export const freeTextTables: Record<string, FreeTextTable> = {
  adjustments: {
    source: 'invoice',
    columns: ['reason'],
    ownerIds: sql`(select student_id from installments where installments.id = installment_id)`,
  },
  announcements: { source: 'message', columns: ['title', 'text'] },
  assessments: { source: 'assessment', columns: ['title'] },
  bank_lines: { source: 'payment', columns: ['memo'] },
  bank_payer_names: { source: 'payment', columns: ['name'], ownerIds: sql`payer_id` },
  bank_statements: { source: 'import', columns: ['file_name'] },
  carried_results: { source: 'enrolment', columns: ['class_name'], ownerIds: sql`student_id` },
  class_materials: { source: 'class', columns: ['title'] },
  classes: {
    source: 'class',
    columns: ['name'],
    ownerIds: sql`(select student_id from hour_packages where hour_packages.id = classes.id)`,
  },
  conversation_messages: { source: 'message', columns: ['text'], ownerIds: sql`conversation_id, student_id` },
  contracts: {
    source: 'enrolment',
    columns: ['accepted_name', 'void_reason'],
    ownerIds: sql`payer_id, (select student_id from documents where documents.id = contracts.id)`,
  },
  courses: { source: 'class', columns: ['name'] },
  credit_transactions: { source: 'credit', columns: ['note'] },
  enrolments: { source: 'enrolment', columns: ['cancellation_reason'], ownerIds: sql`student_id` },
  expenses: { source: 'expense', columns: ['category', 'note'] },
  faq_entries: { source: 'faq', columns: ['question', 'answer'] },
  holidays: { source: 'holiday', columns: ['name'] },
  rooms: { source: 'class', columns: ['name'] },
  homework: { source: 'lesson', columns: ['text'] },
  homework_submissions: { source: 'lesson', columns: ['text', 'comment'], ownerIds: sql`student_id` },
  imports: { source: 'import', columns: ['file_name'] },
  interactions: { source: 'message', columns: ['text'], ownerIds: sql`lead_id` },
  invoice_items: {
    source: 'invoice',
    columns: ['description'],
    ownerIds: sql`(select student_id from invoices where invoices.id = invoice_id)`,
  },
  lead_consents: { source: 'lead', columns: ['given_by_name'], ownerIds: sql`lead_id` },
  lead_learners: { source: 'lead', columns: ['name', 'level'], ownerIds: sql`coalesce(student_id, lead_id)` },
  leads: { source: 'lead', columns: ['source', 'notes'], ownerIds: sql`id` },
  lesson_guests: {
    source: 'lead',
    columns: ['suggested_level'],
    ownerIds: sql`(select coalesce(student_id, lead_id) from lead_learners where lead_learners.id = learner_id)`,
  },
  lessons: { source: 'lesson', columns: ['topic', 'note'] },
  material_transactions: { source: 'material', columns: ['note'], ownerIds: sql`student_id` },
  order_events: { source: 'order', columns: ['note'] },
  orders: { source: 'order', columns: ['note'] },
  outbound_messages: { source: 'message', columns: ['text'], ownerIds: sql`student_id, lead_id` },
  pay_extras: { source: 'expense', columns: ['description'], ownerIds: sql`teacher_id` },
  pay_queries: {
    source: 'expense',
    columns: ['line_description', 'question', 'answer'],
    ownerIds: sql`teacher_id`,
  },
  payers: { source: 'payment', columns: ['contact_name'] },
  people: { source: 'person', columns: ['address', 'notes', 'care_note'], ownerIds: sql`id` },
  receipt_corrections: {
    source: 'payment',
    columns: ['reason'],
    ownerIds: sql`(select payer_id from receipts where receipts.id = receipt_id), (
      select student_id from payments join installments on installments.id = installment_id
      where payments.receipt_id = receipt_corrections.receipt_id order by payments.sequence limit 1)`,
  },
  receipts: { source: 'payment', columns: ['external_ref'], ownerIds: sql`payer_id` },
  statement_lines: { source: 'expense', columns: ['description'] },
  student_moves: { source: 'person', columns: ['note', 'decline_reason'], ownerIds: sql`student_id` },
  skill_records: { source: 'assessment', columns: ['comment'], ownerIds: sql`student_id` },
  tasks: { source: 'task', columns: ['title', 'note'], ownerIds: sql`student_id, lead_id` },
  till_closings: { source: 'payment', columns: ['note'] },
};
