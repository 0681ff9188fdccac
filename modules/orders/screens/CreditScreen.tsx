import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { Row } from '@/common/components/layout/Layout';
import { Screen } from '@/common/components/layout/Screen';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { toCalendarDate } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { openStatement } from '@/modules/royalties';
import { CreditBalanceCard } from '../components/CreditBalanceCard';
import { CreditChangeSheet, type CreditChange } from '../components/CreditChangeSheet';
import { CreditTransactionRow } from '../components/CreditTransactionRow';

const iconByChange = { add: 'add', remove: 'remove', transfer: 'swap-horizontal' } as const;

function createOpenHandler({
  unitId,
  orderId,
  statementMonth,
}: Schemas['CreditTransaction']): (() => void) | undefined {
  if (statementMonth) return () => openStatement({ unitId, month: statementMonth });
  return orderId ? () => router.push(`/orders/${orderId}`) : undefined;
}

export function CreditScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const { formatDate } = useFormatter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canManageCredit = usePermissions().hasPermission('credit.manage');
  const unit = useApiQuery('/units/{id}', { path: { id } }).data;
  const transactions = useApiList('/units/{id}/credit-transactions', { path: { id } });
  const [change, setChange] = useState<CreditChange | null>(null);

  const header = (
    <>
      <CreditBalanceCard unit={unit} />
      {canManageCredit && (
        <Row gap="sm" align="stretch" wraps>
          {(['add', 'remove', 'transfer'] as const).map((name) => (
            <Button
              key={name}
              label={t(`credit.${name}.action`)}
              icon={iconByChange[name]}
              variant="tonal"
              size="small"
              grows
              needsConnection
              onPress={() => setChange(name)}
            />
          ))}
        </Row>
      )}
    </>
  );

  return (
    <Screen isReadOnlyOffline={canManageCredit} title={t('credit.title')} subtitle={unit?.name}>
      <PagedList
        list={transactions}
        header={header}
        headerSkeleton={['card']}
        getKey={(transaction) => transaction.id}
        getGroupTitle={(transaction) => formatDate(toCalendarDate(new Date(transaction.at)), 'month')}
        renderRow={(transaction) => (
          <CreditTransactionRow transaction={transaction} onPress={createOpenHandler(transaction)} />
        )}
        empty={
          <EmptyState
            icon="wallet"
            title={t('credit.emptyTitle')}
            message={t(canManageCredit ? 'credit.emptyMessage' : 'credit.emptyMessageForUnit')}
            action={
              canManageCredit
                ? { label: t('credit.add.title'), needsConnection: true, onPress: () => setChange('add') }
                : undefined
            }
          />
        }
      />
      {unit && change && <CreditChangeSheet unit={unit} change={change} onClose={() => setChange(null)} />}
    </Screen>
  );
}
