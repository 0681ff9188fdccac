import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import type { IconName } from '@/common/components/content/Icon';
import { joinDetails, NO_BREAK_SPACE } from '@/common/format/text';

export const iconByPaymentMethod: Record<Schemas['PaymentMethod'], IconName> = {
  cash: 'cash-outline',
  pix: 'qr-code-outline',
  transfer: 'swap-horizontal-outline',
  card: 'card-outline',
  online: 'globe-outline',
};

export function isPositiveAmount(amount: string): boolean {
  return Number(amount) > 0;
}

export function isInvoiceOutstanding({ status }: Schemas['Invoice']): boolean {
  return status === 'open' || status === 'partial';
}

/** "Tuition · English A2" */
export function getInvoiceTitle({ kind, items }: Schemas['Invoice']): string {
  const descriptions = items.map((item) => item.description).join(', ');
  return joinDetails(kind !== 'other' && t(`finance:kind.${kind}`), descriptions);
}

/** A renegotiated invoice is stored as cancelled, with a link to its replacement. */
export function getDisplayStatus({
  status,
  renegotiatedToInvoiceId,
}: Pick<Schemas['Invoice'], 'status' | 'renegotiatedToInvoiceId'>):
  Schemas['InvoiceStatus'] | 'renegotiated' {
  return renegotiatedToInvoiceId ? 'renegotiated' : status;
}

/** "English A2, 2 of 4", or the description alone for an invoice's only installment. */
export function getInstallmentLabel({
  description,
  number,
  installmentCount: total,
}: Pick<Schemas['PayerInstallment'], 'description' | 'number' | 'installmentCount'>): string {
  const position = t('finance:installment.position', { number, total }).replaceAll(' ', NO_BREAK_SPACE);
  return total > 1 ? `${description}, ${position}` : description;
}

/** The outstanding installment that falls due first. */
export function findNextInstallment({
  installments,
}: Schemas['Invoice']): Schemas['Installment'] | undefined {
  return installments
    .filter((installment) => installment.outstanding)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate))[0];
}
