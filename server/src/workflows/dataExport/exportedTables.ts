export interface ExportedTable {
  name: string;
  /** The rows with the unit's `unit_id`, the unit's own row, or all rows when the unit is the franchisor. */
  scope: 'unit' | 'unitRow' | 'franchisor';
}

/** Why a table is excluded: it holds credentials, or the server's working state. */
type Exclusion = 'credentials' | 'internal';

/** Credentials and search indexes, in whichever exported table they are. */
export const OMITTED_COLUMN_PATTERN = /password|token|secret|hash|recovery|^search_/;

/** Every table of the database. test/dataExport fails until a new one is listed. */
export const scopeByTable: Record<string, ExportedTable['scope'] | Exclusion> = {
  activities: 'unit',
  absence_reports: 'unit',
  adjustments: 'unit',
  assessments: 'unit',
  attendance: 'unit',
  bank_line_links: 'unit',
  bank_lines: 'unit',
  bank_payer_names: 'unit',
  bank_statement_lines: 'unit',
  bank_statements: 'unit',
  branding: 'unit',
  catalogue_items: 'franchisor',
  catalogue_prices: 'franchisor',
  class_books: 'unit',
  classes: 'unit',
  credit_transactions: 'unit',
  data_export_chunks: 'internal',
  data_exports: 'internal',
  default_templates: 'unit',
  discounts: 'unit',
  documents: 'unit',
  email_changes: 'credentials',
  enrolment_pauses: 'unit',
  enrolments: 'unit',
  expenses: 'unit',
  faq_entries: 'unit',
  files: 'unit',
  former_guardians: 'unit',
  grades: 'unit',
  guardians: 'unit',
  holidays: 'unit',
  idempotency_keys: 'internal',
  imports: 'internal',
  inbound_messages: 'internal',
  installments: 'unit',
  interactions: 'unit',
  invoice_items: 'unit',
  invoices: 'unit',
  lead_learners: 'unit',
  leads: 'unit',
  lessons: 'unit',
  logins: 'credentials',
  material_transactions: 'unit',
  materials: 'unit',
  migrations: 'internal',
  order_events: 'unit',
  order_groups: 'franchisor',
  order_lines: 'unit',
  orders: 'unit',
  outbound_messages: 'unit',
  password_tokens: 'credentials',
  payers: 'unit',
  payment_attempt_installments: 'unit',
  payment_attempts: 'unit',
  payment_details: 'unit',
  payment_notice_installments: 'unit',
  payment_notices: 'unit',
  payments: 'unit',
  people: 'unit',
  rate_limits: 'internal',
  receipt_corrections: 'unit',
  receipts: 'unit',
  replaced_teachers: 'unit',
  seat_holds: 'unit',
  second_factors: 'credentials',
  sessions: 'credentials',
  settings: 'unit',
  student_guardians: 'unit',
  tasks: 'unit',
  templates: 'unit',
  till_closings: 'unit',
  unit_counters: 'unit',
  units: 'unitRow',
  users: 'unit',
};

export const exportedTables: ExportedTable[] = Object.entries(scopeByTable).flatMap(([name, scope]) =>
  scope === 'credentials' || scope === 'internal' ? [] : [{ name, scope }],
);
