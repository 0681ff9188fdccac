import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { formatStudentNames } from '../../payerLabels';
import { EntryRow } from '../EntryRow';

function HistoryRow({ entry }: { entry: Schemas['PayerHistoryEntry'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const { kind, method, receiptId, receiptNumber, invoiceId } = entry;
  const receiptLabel = receiptNumber !== null && t('receipt.numbered', { number: receiptNumber });
  const dateLine = joinDetails(formatDate(entry.date, 'short'), method && t(`method.${method}`));
  const detailLine = entry.reason ?? formatStudentNames(entry.studentNames);
  return (
    <EntryRow
      kind={kind}
      method={method}
      title={joinDetails(kind !== 'receipt' && t(`entryKind.${kind}`), receiptLabel)}
      subtitle={[dateLine, detailLine].filter(Boolean).join('\n')}
      amount={entry.amount}
      currency={entry.currency}
      onPress={() => router.push(receiptId ? `/receipts/${receiptId}` : `/invoices/${invoiceId}`)}
    />
  );
}

export function PayerHistory({ history }: { history: ApiList<Schemas['PayerHistoryEntry']> }): ReactElement {
  const { t } = useTranslation('finance');
  return (
    <QueryView query={history.query} skeleton={[2]}>
      {() => (
        <RowGroup>
          {history.items.length === 0 && (
            <ListRow
              title={t('payer.noHistoryTitle')}
              subtitle={t('payer.noHistoryMessage')}
              lineCount={2}
              leading={<IconTile icon="receipt-outline" tone="neutral" />}
            />
          )}
          {history.items.map((entry) => (
            <HistoryRow key={entry.id} entry={entry} />
          ))}
          {history.query.hasNextPage && <LoadMoreButton list={history} />}
        </RowGroup>
      )}
    </QueryView>
  );
}
