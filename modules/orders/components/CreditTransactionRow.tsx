import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { RowValue } from '@/common/components/lists/RowValue';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';

const iconByKind = {
  adjustment: 'wallet-outline',
  order: 'cube-outline',
  refund: 'return-down-back-outline',
  royalty: 'business-outline',
  transfer: 'swap-horizontal-outline',
} as const;

interface CreditTransactionRowProps {
  transaction: Schemas['CreditTransaction'];
  onPress?(): void;
}

export function CreditTransactionRow({ transaction, onPress }: CreditTransactionRowProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney, formatDate } = useFormatter();
  const isNarrow = useIsNarrowScreen();
  const { kind, amount, currency, note } = transaction;
  const date = formatDate(toCalendarDate(new Date(transaction.at)), 'short');
  const isDebit = amount.startsWith('-');
  const titleKey =
    kind === 'adjustment' || kind === 'transfer' ? (`${kind}${isDebit ? 'Out' : 'In'}` as const) : kind;
  return (
    <ListRow
      title={t(`credit.kinds.${titleKey}`, {
        number: transaction.orderNumber,
        unit: transaction.counterpartUnitName,
        month: transaction.statementMonth && formatDate(`${transaction.statementMonth}-01`, 'month'),
      })}
      subtitle={note ? `${date}\n${note}` : date}
      lineCount={4}
      leading={!isNarrow && <IconTile icon={iconByKind[kind]} tone={isDebit ? 'neutral' : 'success'} />}
      trailing={
        <RowValue
          value={`${isDebit ? '' : '+'}${formatMoney(amount, { currency, isCompact: true })}`}
          color={isDebit ? 'text' : 'success'}
          caption={t('credit.balanceAfter', {
            amount: formatMoney(transaction.balanceAfter, { currency, isCompact: true }),
          })}
        />
      }
      onPress={onPress}
    />
  );
}
