import type { UnitContext } from '../../../context.js';
import { getTranslator } from '../../../i18n/translator.js';
import type { AgreedTerms } from '../../enrolments/index.js';
import { raiseTask, resolveTask } from '../../tasks/index.js';
import { planFirstInvoice } from './tuitionService.js';

function getTaskKey(enrolmentId: string): string {
  return `invoice_course:${enrolmentId}`;
}

/** Asks staff to invoice an accepted seat. Monthly tuition gets no task: it joins the pending charges, which have one. */
export async function raiseInvoiceTask(
  context: UnitContext,
  enrolment: { enrolmentId: string; studentId: string; studentName: string; className: string },
  terms: AgreedTerms,
): Promise<void> {
  if (terms.billingMode === 'monthly' || !planFirstInvoice(context, true, terms).plan) return;
  const { enrolmentId, studentId, studentName: name, className } = enrolment;
  const t = getTranslator(context.unit.language, 'terms', 'invoiceTask');
  await raiseTask(context, {
    title: t('title', { name }),
    note: t('note', { className }),
    studentId,
    deduplicationKey: getTaskKey(enrolmentId),
  });
}

export function resolveInvoiceTask(context: UnitContext, enrolmentId: string): Promise<void> {
  return resolveTask(context, getTaskKey(enrolmentId));
}
