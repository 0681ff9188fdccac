import type { ReactElement } from 'react';
import { Column } from '@/common/components/Layout';
import { Text } from '@/common/components/Text';
import { useFormatter } from '@/common/format/useFormatter';
import type { ColorRole } from '@/common/theme';

interface RowAmountProps {
  amount: string;
  currency: string;
  color?: ColorRole;
  caption?: string;
}

/** The `trailing` of a ListRow: an amount above a caption. It stays at the right when the row wraps. */
export function RowAmount({ amount, currency, color, caption }: RowAmountProps): ReactElement {
  const { formatMoney } = useFormatter();
  return (
    <Column gap="xxs" align="flex-end" style={{ marginLeft: 'auto' }}>
      <Text variant="row" color={color} isTabular>
        {formatMoney(amount, { currency })}
      </Text>
      {caption ? (
        <Text variant="caption" color="secondaryText">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
