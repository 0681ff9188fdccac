import type { ReactElement } from 'react';
import { RowValue } from '@/common/components/lists/RowValue';
import { useFormatter } from '@/common/format/useFormatter';
import type { ColorRole } from '@/common/theme';

interface RowAmountProps {
  amount: string;
  currency: string;
  color?: ColorRole;
  caption?: string;
}

/** The `trailing` of a ListRow: an amount above a caption. */
export function RowAmount({ amount, currency, color, caption }: RowAmountProps): ReactElement {
  const { formatMoney } = useFormatter();
  return <RowValue value={formatMoney(amount, { currency })} color={color} caption={caption} />;
}
