/** The tables that each directory or file of src/ may write. Any query may read any table. */
export const tablesByOwner = {
  http: ['idempotency_keys'],
  'rateLimits.ts': ['rate_limits'],
  'modules/activity': ['activities'],
  'modules/attendance': ['attendance'],
  'modules/auth': ['password_tokens', 'sessions'],
  'modules/checkout': ['payment_attempts', 'payment_details', 'payment_notices'],
  'modules/classes': ['classes', 'holidays', 'lessons', 'replaced_teachers'],
  'modules/documents': ['default_templates', 'documents', 'templates'],
  'modules/enrolments': ['enrolments'],
  'modules/files': ['files'],
  'modules/finance': ['expenses', 'installments', 'invoice_items', 'invoices', 'payments'],
  'modules/grades': ['assessments', 'grades'],
  'modules/inventory': ['material_transactions', 'materials'],
  'modules/leads': ['faq_entries', 'interactions', 'leads'],
  'modules/messaging': ['inbound_messages', 'outbound_messages'],
  'modules/orders': [
    'catalogue_items',
    'catalogue_prices',
    'class_books',
    'credit_transactions',
    'order_events',
    'order_groups',
    'order_lines',
    'orders',
  ],
  'modules/people': ['guardians', 'people'],
  'modules/tasks': ['tasks'],
  'modules/units': ['settings', 'unit_counters', 'units'],
  'modules/users': ['users'],
  'workflows/imports': ['imports'],
};

/** Anonymization lists every column that it clears in one place, so that the list can be audited. */
export const unrestrictedWriters = ['workflows/privacy'];
