/** What a column refers to. An `author` is a user who acted on the row, which is not about them. */
export type ReferenceTarget = 'person' | 'guardian' | 'payer' | 'user' | 'author' | 'lead' | 'enrolment';

export interface PersonalTable {
  columns: Record<string, ReferenceTarget>;
  /**
   * What anonymization does to the subject's rows. A list names the columns that become null.
   * `custom` is a statement in anonymizationQueries.ts.
   */
  erase: 'keep' | 'delete' | 'custom' | string[];
  /** The export holds the subject's whole rows, unless this is false or exportQueries.ts has a query. */
  isExported?: false;
  /** A merge moves the rows to the kept record, unless this is false: they then follow a cascading foreign key. */
  isMoved?: false;
  /** A unique key that includes one of `columns`. Of two rows that a merge would make equal in it, one stays. */
  uniqueKey?: string[];
  /** An SQL ordering whose first row is the one that stays. In a tie, it is the kept record's. */
  preference?: string;
}

const credentials: PersonalTable = {
  columns: { user_id: 'user' },
  erase: 'delete',
  isExported: false,
  isMoved: false,
};

const guardianLinks: PersonalTable = {
  columns: { student_id: 'person', guardian_id: 'guardian' },
  erase: 'delete',
  uniqueKey: ['student_id', 'guardian_id'],
};

/** Every table that refers to a person. Export, anonymization and merging all read this list. */
export const personalTables: Record<string, PersonalTable> = {
  absence_reports: {
    columns: { student_id: 'person' },
    erase: 'delete',
    uniqueKey: ['lesson_id', 'student_id'],
    preference: 'reported_at desc',
  },
  activities: { columns: { actor_user_id: 'author' }, erase: 'custom' },
  adjustments: { columns: { recorded_by_user_id: 'author' }, erase: 'keep' },
  announcements: { columns: { author_user_id: 'author' }, erase: 'keep' },
  attendance: {
    columns: { student_id: 'person' },
    erase: 'keep',
    uniqueKey: ['lesson_id', 'student_id'],
    preference: 'mark is null, updated_at desc nulls last, mark',
  },
  bank_payer_names: { columns: { payer_id: 'payer' }, erase: 'delete' },
  carried_results: {
    columns: { student_id: 'person' },
    erase: 'delete',
    uniqueKey: ['student_id', 'class_id'],
  },
  certificate_records: { columns: { student_id: 'person', enrolment_id: 'enrolment' }, erase: 'delete' },
  classes: { columns: { teacher_id: 'person' }, erase: 'keep' },
  conversation_messages: { columns: { student_id: 'person', author_user_id: 'author' }, erase: 'delete' },
  // A conversation has its contact's id, so a merge moves its messages with mergeConversations.
  conversations: {
    columns: { lead_id: 'lead', guardian_id: 'guardian', person_id: 'person', company_id: 'payer' },
    erase: 'delete',
    isMoved: false,
  },
  contracts: {
    columns: { payer_id: 'payer', accepted_by_user_id: 'author' },
    erase: ['accepted_name', 'ip_address'],
  },
  credit_transactions: { columns: { by_user_id: 'author' }, erase: 'keep' },
  documents: { columns: { student_id: 'person', enrolment_id: 'enrolment' }, erase: 'custom' },
  email_changes: { ...credentials, columns: { user_id: 'user', requested_by: 'author' } },
  enrolment_pauses: { columns: { enrolment_id: 'enrolment' }, erase: 'keep' },
  enrolments: {
    columns: { student_id: 'person', payer_id: 'payer', transferred_from_enrolment_id: 'enrolment' },
    erase: 'custom',
  },
  former_guardians: guardianLinks,
  grades: {
    columns: { student_id: 'person' },
    erase: 'keep',
    uniqueKey: ['assessment_id', 'student_id'],
    preference: 'score desc nulls last',
  },
  homework_submissions: {
    columns: { student_id: 'person' },
    erase: 'delete',
    uniqueKey: ['homework_id', 'student_id'],
    preference: 'submitted_at desc nulls last, is_done desc',
  },
  hour_packages: { columns: { student_id: 'person', enrolment_id: 'enrolment' }, erase: 'keep' },
  idempotency_keys: credentials,
  installments: { columns: { student_id: 'person' }, erase: 'keep', isMoved: false },
  interactions: { columns: { lead_id: 'lead', author_user_id: 'author' }, erase: 'delete' },
  invoices: {
    columns: { student_id: 'person', payer_id: 'payer', enrolment_id: 'enrolment' },
    erase: 'keep',
  },
  lead_consents: { columns: { lead_id: 'lead' }, erase: 'delete' },
  lead_learners: { columns: { lead_id: 'lead', student_id: 'person' }, erase: 'custom' },
  leads: { columns: { student_id: 'person' }, erase: 'custom' },
  lesson_guests: {
    columns: { student_id: 'person' },
    erase: 'keep',
    uniqueKey: ['student_id', 'missed_lesson_id'],
    preference: 'mark nulls last',
  },
  lessons: { columns: { teacher_id: 'person' }, erase: 'keep' },
  material_transactions: { columns: { student_id: 'person', by_user_id: 'author' }, erase: 'keep' },
  materials: { columns: { holder_student_id: 'person' }, erase: 'keep' },
  notification_opt_outs: {
    columns: { person_id: 'person', guardian_id: 'guardian' },
    erase: 'delete',
    uniqueKey: ['person_id', 'guardian_id', 'topic'],
  },
  notification_students: {
    columns: { student_id: 'person' },
    erase: 'delete',
    uniqueKey: ['notification_id', 'student_id'],
  },
  notifications: {
    columns: { payer_id: 'payer', teacher_id: 'person', lead_id: 'lead' },
    erase: 'delete',
    uniqueKey: ['payer_id', 'teacher_id', 'lead_id', 'event_key'],
  },
  order_events: { columns: { by_user_id: 'author' }, erase: 'keep' },
  outbound_messages: {
    columns: { student_id: 'person', payer_id: 'payer', lead_id: 'lead' },
    erase: 'delete',
  },
  password_tokens: credentials,
  pay_extras: { columns: { teacher_id: 'person' }, erase: 'keep' },
  pay_queries: { columns: { teacher_id: 'person' }, erase: 'delete' },
  pay_rates: {
    columns: { teacher_id: 'person' },
    erase: 'keep',
    uniqueKey: ['teacher_id', 'start_date', 'class_id', 'is_private'],
  },
  payers: { columns: { student_id: 'person', guardian_id: 'guardian' }, erase: 'custom', isMoved: false },
  payment_attempts: { columns: { payer_id: 'payer' }, erase: 'keep' },
  payment_notices: { columns: { payer_id: 'payer' }, erase: 'custom' },
  people: {
    columns: { guardian_id: 'guardian', company_payer_id: 'payer' },
    erase: 'custom',
    isExported: false,
  },
  receipt_corrections: { columns: { recorded_by_user_id: 'author' }, erase: 'keep' },
  receipts: { columns: { payer_id: 'payer', recorded_by_user_id: 'author' }, erase: 'keep' },
  replaced_teachers: {
    columns: { teacher_id: 'person' },
    erase: 'keep',
    uniqueKey: ['lesson_id', 'teacher_id'],
  },
  seat_holds: {
    columns: { student_id: 'person', payer_id: 'payer' },
    erase: 'delete',
    uniqueKey: ['class_id', 'student_id'],
    preference: `status <> 'held', status <> 'waiting', sequence`,
  },
  sessions: credentials,
  statements: { columns: { teacher_id: 'person' }, erase: 'keep' },
  skill_records: {
    columns: { student_id: 'person' },
    erase: ['comment'],
    uniqueKey: ['class_id', 'student_id'],
    preference: 'recorded_on desc',
  },
  student_guardians: guardianLinks,
  student_moves: { columns: { student_id: 'person', to_student_id: 'person' }, erase: 'delete' },
  tasks: {
    columns: { student_id: 'person', lead_id: 'lead', assignee_id: 'author', assigned_by_user_id: 'author' },
    erase: 'delete',
  },
  teacher_availability: { columns: { teacher_id: 'person' }, erase: 'delete', uniqueKey: ['teacher_id'] },
  till_closings: { columns: { user_id: 'author' }, erase: 'keep' },
  users: { columns: { person_id: 'person', guardian_id: 'guardian' }, erase: 'custom' },
};

export function getReferenceColumns({ columns }: PersonalTable, targets: ReferenceTarget[]): string[] {
  return Object.entries(columns)
    .filter(([, target]) => targets.includes(target))
    .map(([column]) => column);
}
