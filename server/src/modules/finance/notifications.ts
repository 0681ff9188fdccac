import type { UnitContext } from '../../context.js';
import { publishEvents, type LiveEvent } from '../../live/events.js';
import { recordActivity, type Activity, type NewActivity } from '../activity/index.js';

interface InvoiceReference {
  invoiceId: string;
  invoiceNumber: number;
  studentId: string;
  studentName: string;
}

interface InstallmentReference {
  installmentId: string;
  invoiceId: string;
  studentId: string;
}

export function toInstallmentEvents(
  { unit }: UnitContext,
  installments: InstallmentReference[],
): LiveEvent[] {
  return installments.map(({ installmentId, invoiceId, studentId }) => ({
    type: 'installment',
    unitId: unit.id,
    studentId,
    invoiceId,
    installmentId,
  }));
}

/** The activity's parameters are `name`, `number` and `currency`, with `parameters` added. */
export function toInvoiceActivity(
  { unit }: UnitContext,
  type: Activity['type'],
  { invoiceId, invoiceNumber, studentId, studentName }: InvoiceReference,
  parameters: Activity['parameters'],
): NewActivity {
  return {
    type,
    parameters: { name: studentName, number: invoiceNumber, currency: unit.currency, ...parameters },
    entity: 'invoice',
    entityId: invoiceId,
    personId: studentId,
  };
}

/** Each of `changedInstallments` gets a live event. */
export function recordInvoiceActivity(
  context: UnitContext,
  type: Activity['type'],
  invoice: InvoiceReference,
  parameters: Activity['parameters'],
  changedInstallments: InstallmentReference[] = [],
): Promise<void> {
  const activity = toInvoiceActivity(context, type, invoice, parameters);
  return recordActivity(context, activity, toInstallmentEvents(context, changedInstallments));
}

export function getReceiptEventKey(receiptId: string): string {
  return `receipt:${receiptId}`;
}

export function publishInstallmentEvents(
  context: UnitContext,
  installments: InstallmentReference[],
): Promise<void> {
  return publishEvents(context, toInstallmentEvents(context, installments));
}
