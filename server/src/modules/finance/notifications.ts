import type { UnitContext } from '../../context.js';
import { publishEvents } from '../../live/events.js';
import type { Activity } from '../activity/schemas.js';
import { recordActivity } from '../activity/service.js';

interface InvoiceReference {
  invoiceId: string;
  invoiceNumber: number;
  studentId: string;
  studentName: string;
}

/** The activity's parameters are `name`, `number` and `currency`, with `parameters` added. */
export function recordInvoiceActivity(
  context: UnitContext,
  type: Activity['type'],
  { invoiceId, invoiceNumber, studentId, studentName }: InvoiceReference,
  parameters: Activity['parameters'],
): Promise<void> {
  return recordActivity(context, {
    type,
    parameters: { name: studentName, number: invoiceNumber, currency: context.unit.currency, ...parameters },
    entity: 'invoice',
    entityId: invoiceId,
    personId: studentId,
  });
}

export function publishInstallmentEvents(
  context: UnitContext,
  installments: { installmentId: string; invoiceId: string; studentId: string }[],
): Promise<void> {
  return publishEvents(
    context,
    installments.map(({ installmentId, invoiceId, studentId }) => ({
      type: 'installment',
      unitId: context.unit.id,
      studentId,
      invoiceId,
      installmentId,
    })),
  );
}
