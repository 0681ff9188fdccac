import type { Permission } from '../../access/permissions.js';
import type { Activity } from './schemas.js';

/** Reading an activity takes the permission of the record that it opens. */
export const permissionByEntity: Record<Activity['entity'], Permission> = {
  unit: 'settings.manage',
  user: 'staff.manage',
  person: 'people.manage',
  guardian: 'people.manage',
  course: 'classes.manage',
  class: 'classes.manage',
  lesson: 'classes.manage',
  holiday: 'classes.manage',
  room: 'classes.manage',
  assessment: 'grades.record',
  invoice: 'invoices.manage',
  payer: 'invoices.manage',
  receipt: 'payments.take',
  expense: 'expenses.manage',
  material: 'books.manage',
  order: 'orders.manage',
  template: 'templates.manage',
  document: 'documents.manage',
  lead: 'leads.manage',
};

/** The types that take a narrower permission than their record. */
export const permissionByType: Partial<Record<Activity['type'], Permission>> = {
  late_fee_waived: 'debts.reduce',
  payment_reversed: 'payments.refund',
  receipt_refunded: 'payments.refund',
  receipt_reversed: 'payments.refund',
  installment_discounted: 'debts.reduce',
  installment_written_off: 'debts.reduce',
  adjustment_undone: 'debts.reduce',
  till_closed: 'revenue.read',
  pay_rate_set: 'pay.manage',
  pay_rate_deleted: 'pay.manage',
  pay_extra_added: 'pay.manage',
  pay_extra_deleted: 'pay.manage',
  pay_approved: 'pay.manage',
  pay_approval_undone: 'pay.manage',
  material_written_off: 'books.writeOff',
  personal_data_exported: 'privacy.manage',
  person_anonymized: 'privacy.manage',
};
