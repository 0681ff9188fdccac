import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';
import { BookCover } from '@/modules/inventory';

type Line = Pick<
  Schemas['Order']['lines'][number],
  'catalogueItemId' | 'title' | 'format' | 'qty' | 'unitPrice'
> & { receivedQty?: number };

interface OrderLinesProps {
  lines: Line[];
  currency: string;
  /** Null until the lines are priced. */
  total: string | null;
  /** Says how many copies of each line have arrived. */
  showsProgress?: boolean;
}

/** The titles of an order or of a group, with their quantities and the total. */
export function OrderLines({ lines, currency, total, showsProgress }: OrderLinesProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney, formatNumber } = useFormatter();
  const copyCount = lines.reduce((count, line) => count + line.qty, 0);
  return (
    <RowGroup>
      {lines.map((line) => (
        <ListRow
          key={line.catalogueItemId}
          title={line.title}
          subtitle={
            line.unitPrice
              ? t('priceEach', { amount: formatMoney(line.unitPrice, { currency }) })
              : t(`format.${line.format}`, { ns: 'inventory' })
          }
          footnote={
            showsProgress
              ? t('delivery.progress', { received: line.receivedQty, total: line.qty })
              : undefined
          }
          lineCount={2}
          leading={<BookCover book={line} />}
          trailing={<Text variant="row" isTabular>{`× ${formatNumber(line.qty)}`}</Text>}
        />
      ))}
      <ListRow
        title={t('total')}
        subtitle={t('bookCount', { count: copyCount })}
        trailing={
          total === null ? (
            <Text variant="detail" color="secondaryText">
              {t('notPriced')}
            </Text>
          ) : (
            <Text variant="stat">{formatMoney(total, { currency })}</Text>
          )
        }
      />
    </RowGroup>
  );
}
