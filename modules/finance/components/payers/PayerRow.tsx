import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { ListRow } from '@/common/components/lists/ListRow';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { isPositiveAmount } from '../../invoiceLabels';
import { describePayer } from '../../payerLabels';
import { RowAmount } from '../RowAmount';
import { PayerAvatar } from './PayerAvatar';

/** Shows what is overdue, else the credit, else what is still to pay. */
function PayerAmount({ payer }: { payer: Schemas['PayerSummary'] }): ReactElement | null {
  const { t } = useTranslation('finance');
  const { currency, overdueAmount, creditAmount, unpaidAmount } = payer;
  if (isPositiveAmount(overdueAmount)) {
    return <RowAmount amount={overdueAmount} currency={currency} color="error" caption={t('overdue')} />;
  }
  if (isPositiveAmount(creditAmount)) {
    return (
      <RowAmount amount={creditAmount} currency={currency} color="success" caption={t('payer.credit')} />
    );
  }
  if (!isPositiveAmount(unpaidAmount)) return null;
  return <RowAmount amount={unpaidAmount} currency={currency} caption={t('payer.toPay')} />;
}

export function PayerRow({
  payer,
  onPress,
}: {
  payer: Schemas['PayerSummary'];
  onPress(): void;
}): ReactElement {
  const isNarrow = useIsNarrowScreen();
  return (
    <ListRow
      title={payer.name}
      subtitle={describePayer(payer)}
      lineCount={2}
      leading={!isNarrow && <PayerAvatar kind={payer.kind} name={payer.name} />}
      trailing={<PayerAmount payer={payer} />}
      onPress={onPress}
    />
  );
}
