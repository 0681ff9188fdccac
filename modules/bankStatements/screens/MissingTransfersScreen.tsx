import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Notice } from '@/common/components/content/Notice';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { RowValue } from '@/common/components/lists/RowValue';
import { EmptyState } from '@/common/feedback/EmptyState';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

/** The transfers that staff recorded in a statement's period, and that the statement does not have. */
export function MissingTransfersScreen(): ReactElement {
  const { t } = useTranslation(['bankStatements', 'finance']);
  const { formatDate, formatMoney } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipts = useApiList('/bank-statements/{id}/missing-transfers', { path: { id } });
  return (
    <Screen title={t('missing.title')}>
      <PagedList
        list={receipts}
        getKey={(receipt) => receipt.id}
        header={receipts.items.length > 0 && <Notice message={t('missing.hint')} />}
        renderRow={(receipt) => (
          <ListRow
            title={receipt.payerName}
            subtitle={joinDetails(
              t('finance:receipt.numbered', { number: receipt.number }),
              formatDate(receipt.receivedOn, 'short'),
            )}
            lineCount={2}
            trailing={
              <RowValue value={formatMoney(receipt.amount)} caption={t(`finance:method.${receipt.method}`)} />
            }
            onPress={() => router.push(`/receipts/${receipt.id}`)}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('missing.emptyTitle')}
            message={t('missing.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
