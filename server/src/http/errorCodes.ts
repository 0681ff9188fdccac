/** Every `code` of an error response. The app has a translation for each. */
export const errorCodes = [
  // HTTP
  'invalid_input',
  'unauthenticated',
  'forbidden',
  'not_found',
  'payload_too_large',
  'rate_limited',
  'idempotency_key_reused',
  'internal_error',
  // Accounts
  'invalid_credentials',
  'account_disabled',
  'link_expired',
  'email_taken',
  'account_exists',
  'invitation_accepted',
  'last_admin',
  'currency_locked',
  'whatsapp_number_taken',
  // People
  // Classes and enrolments
  'class_full',
  'class_closed',
  'class_not_closed',
  'class_in_use',
  'capacity_below_enrolments',
  'already_enrolled',
  'enrolment_not_active',
  'person_archived',
  'lesson_overlap',
  'blank_scores_unresolved',
  // Attendance and grades
  // Finance
  'invoice_cancelled',
  'invoice_paid',
  'installment_paid',
  'payment_exceeds_amount_due',
  'payment_not_reversible',
  // Inventory and orders
  'material_unavailable',
  'material_status_conflict',
  'invoice_has_payments',
  'catalogue_item_inactive',
  'order_status_conflict',
  'credit_currency_mismatch',
  'insufficient_credit',
  'nothing_to_order',
  // Documents and imports
  'file_empty',
  'file_damaged',
  'file_not_utf8',
  'file_inflates_too_large',
  'template_is_pdf',
  'template_is_legacy_word',
  'template_type_unsupported',
  'template_tag_unclosed',
  'template_tag_unsupported',
  'template_single_braces',
  'template_too_many_tags',
  'template_archived',
  'missing_fields',
  'enrolment_required',
  'signed_copy_type_unsupported',
  'document_is_final',
  'document_link_invalid',
  'import_type_unsupported',
  'import_no_rows',
  'import_too_many_rows',
  'import_quote_unclosed',
  'import_incomplete',
  'import_committed',
  // Messaging and leads
  // Reports
  'export_too_large',
] as const;

export type ErrorCode = (typeof errorCodes)[number];
