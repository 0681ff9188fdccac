import type { ReactElement } from 'react';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { iconByPaymentMethod } from '../invoiceLabels';
import { RowAmount } from './RowAmount';

const tileByKind = {
  void: { icon: 'close-circle-outline', tone: 'neutral' },
  refund: { icon: 'return-up-back-outline', tone: 'warning' },
  reversal: { icon: 'arrow-undo-outline', tone: 'error' },
  discount: { icon: 'pricetag-outline', tone: 'info' },
  write_off: { icon: 'remove-circle-outline', tone: 'neutral' },
  settlement: { icon: 'school-outline', tone: 'neutral' },
  undo: { icon: 'arrow-undo-outline', tone: 'warning' },
  credit: { icon: 'wallet-outline', tone: 'info' },
} as const;

interface EntryRowProps {
  kind: 'receipt' | keyof typeof tileByKind;
  /** Selects the icon of a receipt. */
  method?: Schemas['PaymentMethod'] | null;
  title: string;
  subtitle: string;
  amount: string;
  currency: string;
  caption?: string;
  onPress?(): void;
}

/** Money received, taken back or no longer charged, in a history or a till. */
export function EntryRow({
  kind,
  method,
  amount,
  currency,
  caption,
  ...rowProps
}: EntryRowProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const tile =
    kind === 'receipt' ? (
      <IconTile icon={method ? iconByPaymentMethod[method] : 'receipt-outline'} tone="success" />
    ) : (
      <IconTile {...tileByKind[kind]} />
    );
  return (
    <ListRow
      {...rowProps}
      lineCount={3}
      leading={!isNarrow && tile}
      trailing={<RowAmount amount={amount} currency={currency} caption={caption} />}
    />
  );
}
