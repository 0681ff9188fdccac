import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount, Panel } from '@/modules/finance';

export function PauseEffect({ effect }: { effect: Schemas['PausePreview'] }): ReactElement {
  const { t } = useTranslation('pauses');
  const { formatDate, formatMoney } = useFormatter();
  const { pausedLessonCount, lessonCount, returnDate, waivedAmount, creditAmount, nextDueDate } = effect;
  return (
    <Panel isPadded>
      <DetailRow label={t('effect.lessons')} value={t('effect.share', { pausedLessonCount, lessonCount })} />
      {returnDate ? <DetailRow label={t('effect.returnDate')} value={formatDate(returnDate)} /> : null}
      {isPositiveAmount(waivedAmount) && (
        <DetailRow label={t('effect.waived')} value={formatMoney(waivedAmount)} valueColor="success" />
      )}
      {effect.postponedInstallmentCount > 0 && (
        <DetailRow label={t('effect.postponed')} value={String(effect.postponedInstallmentCount)} />
      )}
      {nextDueDate ? <DetailRow label={t('effect.nextDueDate')} value={formatDate(nextDueDate)} /> : null}
      <DetailRow label={t('effect.unpaid')} value={formatMoney(effect.unpaidAmount)} isTotal />
      {isPositiveAmount(creditAmount) && (
        <Text variant="secondary" color="success">
          {t('effect.credit', { amount: formatMoney(creditAmount) })}
        </Text>
      )}
      {effect.isInvoicePending && (
        <Text variant="secondary" color="secondaryText">
          {t('effect.invoicePending')}
        </Text>
      )}
    </Panel>
  );
}
