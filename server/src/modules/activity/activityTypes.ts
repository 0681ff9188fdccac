/** The app has a sentence for each type, filled from the activity's parameters. */
export const activityTypes = [
  // Accounts and units
  'unit_created',
  'unit_updated',
  'settings_updated',
  'user_invited',
  'user_disabled',
  'user_enabled',
  // People
  'student_created',
  'teacher_created',
  'person_updated',
  'person_archived',
  'person_restored',
  'person_deleted',
  // Classes and enrolments
  'class_created',
  'class_updated',
  'class_deleted',
  'class_closed',
  'class_reopened',
  'class_renewed',
  'lesson_added',
  'lesson_moved',
  'lesson_cancelled',
  'lesson_restored',
  'lesson_teacher_changed',
  'holiday_created',
  'holiday_deleted',
  'enrolment_created',
  'enrolment_cancelled',
  'enrolment_transferred',
  'enrolment_start_changed',
  // Attendance and grades
  // Finance
  // Inventory and orders
  'materials_received',
  'material_title_updated',
  'material_reserved',
  'material_withdrawn',
  'material_returned',
  'material_released',
  'material_written_off',
  'order_drafted',
  'order_submitted',
  'order_grouped',
  'order_priced',
  'order_confirmed',
  'order_received',
  'order_cancelled',
  'credit_added',
  'credit_removed',
  // Documents and imports
  // Messaging and leads
] as const;

/** The kind of record that an activity opens. */
export const activityEntities = [
  'unit',
  'user',
  'person',
  'class',
  'lesson',
  'holiday',
  'assessment',
  'invoice',
  'expense',
  'material',
  'order',
  'template',
  'document',
  'lead',
  'task',
] as const;
