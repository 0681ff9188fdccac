import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { Sheet } from '@/common/components/sheets/Sheet';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount, Panel } from '@/modules/finance';

interface AgreedTermsSheetProps {
  enrolment: Schemas['Enrolment'];
  terms: NonNullable<Schemas['Enrolment']['terms']>;
  onClose(): void;
}

export function AgreedTermsSheet({ enrolment, terms, onClose }: AgreedTermsSheetProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'billing']);
  const { formatDate, formatMoney, formatNumber } = useFormatter();
  const { discountAmount, priceDifference, enrolmentFee } = terms;
  const isMonthly = terms.billingMode === 'monthly';
  return (
    <Sheet
      title={t('billing:terms.title')}
      subtitle={joinDetails(enrolment.studentName, enrolment.className)}
      onClose={onClose}
    >
      <Panel isPadded>
        <DetailRow
          label={t(isMonthly ? 'tuition.monthlyPrice' : 'tuition.price')}
          value={formatMoney(terms.price)}
        />
        {isPositiveAmount(discountAmount) && (
          <DetailRow
            label={terms.discountName ?? t('tuition.discount')}
            value={`− ${formatMoney(discountAmount)}`}
            valueColor="success"
          />
        )}
        {priceDifference ? (
          <DetailRow label={t('tuition.priceDifference')} value={formatMoney(priceDifference)} />
        ) : null}
        <DetailRow
          label={t(isMonthly ? 'billing:terms.monthly' : 'tuition.total')}
          value={formatMoney(terms.amount)}
          isTotal
        />
      </Panel>
      <Panel isPadded>
        {!isMonthly && (
          <DetailRow label={t('tuition.installments')} value={formatNumber(terms.installmentCount)} />
        )}
        <DetailRow label={t('tuition.firstDueDate')} value={formatDate(terms.firstDueDate)} />
        {enrolmentFee ? (
          <DetailRow label={t('tuition.enrolmentFee')} value={formatMoney(enrolmentFee)} />
        ) : null}
        <DetailRow label={t('tuition.payer')} value={terms.payerName} />
      </Panel>
    </Sheet>
  );
}
