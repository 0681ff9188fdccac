import { t } from 'i18next';
import type { Schemas } from '@/common/api/types';
import { getFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '@/modules/finance';

function describeSettlement({
  className,
  unpaidAmount,
  reducedAmount,
  creditAmount,
}: Schemas['Settlement']): string {
  const { formatMoney } = getFormatter();
  const sentences = [
    t('enrolmentChanges:departure.ends', { className }),
    isPositiveAmount(unpaidAmount) &&
      t('enrolmentChanges:departure.unpaid', { amount: formatMoney(unpaidAmount) }),
    isPositiveAmount(reducedAmount) &&
      t('enrolmentChanges:settlement.reduced', { amount: formatMoney(reducedAmount) }),
    isPositiveAmount(creditAmount) &&
      t('enrolmentChanges:departure.credit', { amount: formatMoney(creditAmount) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** What archiving a student, or giving them the status `left`, does to each enrolment. Empty when there is none. */
export function describeDeparture(settlements: Schemas['Settlement'][]): string {
  return settlements.map(describeSettlement).join('\n\n');
}
