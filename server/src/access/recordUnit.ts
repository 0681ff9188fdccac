import { sql } from 'kysely';
import type { Context } from '../context.js';
import type { DB } from '../database/schema.generated.js';

/**
 * The table that holds the `{id}` of each path prefix. It lets a franchisor open any unit's record.
 * `null` marks a record that selects no unit.
 */
const tableByPathPrefix = {
  users: 'users',
  announcements: 'announcements',
  tasks: 'tasks',
  people: 'people',
  students: 'people',
  guardians: 'guardians',
  templates: 'templates',
  documents: 'documents',
  imports: 'imports',
  classes: 'classes',
  courses: 'courses',
  lessons: 'lessons',
  homework: 'homework',
  'class-materials': 'classMaterials',
  holidays: 'holidays',
  rooms: 'rooms',
  enrolments: 'enrolments',
  pauses: 'enrolmentPauses',
  'seat-holds': 'seatHolds',
  'hour-packages': 'hourPackages',
  'private-lessons': 'lessons',
  'lesson-requests': 'lessonRequests',
  discounts: 'discounts',
  assessments: 'assessments',
  invoices: 'invoices',
  installments: 'installments',
  adjustments: 'adjustments',
  payments: 'payments',
  payers: 'payers',
  receipts: 'receipts',
  'payment-notices': 'paymentNotices',
  expenses: 'expenses',
  'teacher-pay': 'people',
  'pay-rates': 'payRates',
  'pay-extras': 'payExtras',
  'pay-queries': 'payQueries',
  'pay-statements': 'statements',
  'bank-statements': 'bankStatements',
  'bank-lines': 'bankLines',
  'till-closings': 'tillClosings',
  'data-exports': 'dataExports',
  leads: 'leads',
  'lead-learners': 'leadLearners',
  conversations: 'contacts',
  'conversation-messages': 'conversationMessages',
  messages: 'outboundMessages',
  guests: 'lessonGuests',
  'make-ups': 'lessonGuests',
  'faq-entries': 'faqEntries',
  materials: 'materials',
  'material-titles': 'materials',
  'material-transactions': 'materialTransactions',
  orders: 'orders',
  'student-moves': null,
  'royalty-statements': 'statements',
  'royalty-terms': 'royaltyTerms',
  'catalogue-items': null,
  certificates: null,
  'order-groups': null,
  units: null,
} satisfies Record<string, keyof DB | null>;

type PathPrefix = keyof typeof tableByPathPrefix;

/** Makes a route on `/<prefix>/{id}` fail to compile until tableByPathPrefix has that prefix. */
export type RequireRegisteredPrefix<TPath> = TPath extends `/${infer TPrefix}/{id}${string}`
  ? TPrefix extends PathPrefix
    ? unknown
    : { missingFromTableByPathPrefix: TPrefix }
  : unknown;

/** The unit of the record that `id` names on the route `path`. */
export async function findRecordUnitId(
  context: Context,
  path: string,
  id?: string,
): Promise<string | undefined> {
  const table = Object.entries(tableByPathPrefix).find(([prefix]) => path.startsWith(`/${prefix}/{id}`))?.[1];
  if (!table || !id) return undefined;
  const query = sql<{ unitId: string }>`select unit_id from ${sql.table(table)} where id = ${id}`;
  const { rows } = await query.execute(context.database);
  return rows[0]?.unitId;
}
