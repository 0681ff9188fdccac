import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { getFirstName, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '../../invoiceLabels';
import { Panel } from '../Panel';

const totalFields = ['creditAmount', 'waivedLateFee', 'remainingAmount'] as const;

/** Where the money of a transfer goes when it is confirmed. */
export function TransferEffect({ preview }: { preview: Schemas['ReceiptPreview'] }): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatMoney, formatDate } = useFormatter();
  return (
    <>
      <Panel isPadded>
        {preview.installments
          .filter(({ appliedAmount }) => isPositiveAmount(appliedAmount))
          .map(({ id, studentName, dueDate, appliedAmount }) => (
            <DetailRow
              key={id}
              label={joinDetails(
                getFirstName(studentName),
                t('lines.dueOn', { date: formatDate(dueDate, 'short') }),
              )}
              value={formatMoney(appliedAmount)}
            />
          ))}
        {totalFields
          .filter((field) => isPositiveAmount(preview[field]))
          .map((field) => (
            <DetailRow
              key={field}
              label={t(`review.${field}`)}
              value={formatMoney(preview[field])}
              valueColor="warning"
            />
          ))}
      </Panel>
      {preview.requiresAdmin && <Notice tone="warning" message={t('review.needsAdmin')} />}
    </>
  );
}
