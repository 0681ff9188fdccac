import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { getFirstName } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount, Panel } from '@/modules/finance';

interface MatchEffectProps {
  part: Schemas['MatchPreview']['parts'][number];
  onRecordNewPayment(): void;
}

/** What one payer's part of a credit pays. */
export function MatchEffect({ part, onRecordNewPayment }: MatchEffectProps): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatDate, formatMoney } = useFormatter();
  const [firstReceipt] = part.receipts;
  if (firstReceipt) {
    return (
      <Panel isPadded>
        <Text variant="detail">
          {t('match.linksReceipt', {
            count: part.receipts.length,
            number: part.receipts.map(({ number }) => number).join(', '),
            date: formatDate(firstReceipt.date),
          })}
        </Text>
        <Button label={t('match.isNewPayment')} variant="text" size="small" onPress={onRecordNewPayment} />
      </Panel>
    );
  }
  return (
    <Panel isPadded>
      {part.installments.map(({ id, studentName, number, installmentCount, appliedAmount }) => (
        <DetailRow
          key={id}
          label={t('line.installment', { names: getFirstName(studentName), number, total: installmentCount })}
          value={formatMoney(appliedAmount)}
        />
      ))}
      {isPositiveAmount(part.creditAmount) && (
        <DetailRow label={t('match.credit')} value={formatMoney(part.creditAmount)} valueColor="success" />
      )}
      <DetailRow label={t('match.receipt')} value={formatMoney(part.amount)} isTotal />
      {isPositiveAmount(part.waivedLateFee) && (
        <Text variant="secondary" color="warning">
          {t('commit.waived', { amount: formatMoney(part.waivedLateFee) })}
        </Text>
      )}
    </Panel>
  );
}
