import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { RowValue } from '@/common/components/lists/RowValue';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';

type Charge = Schemas['PendingCharge'];

export function PendingChargesScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const { formatMoney } = useFormatter();
  const { hasPermission } = usePermissions();
  const confirm = useConfirm();
  const [selectedCharge, setSelectedCharge] = useState<Charge | null>(null);
  const charges = useApiList('/pending-charges', {});
  const total = charges.items.length > 0 ? charges.query.data?.pages[0]?.total : undefined;
  const issueCharges = useApiMutation('post', '/pending-charges/issue', {
    onSuccess: ({ invoiceCount }) => showToast(t('pending.issued', { count: invoiceCount })),
    onError: showErrorToast,
  });
  const skipCharges = useApiMutation('post', '/pending-charges/skip', {
    onSuccess: () => showToast(t('pending.skipped')),
    onError: showErrorToast,
  });

  async function confirmSkip({ enrolmentId, studentName, amount }: Charge): Promise<void> {
    const isConfirmed = await confirm({
      title: t('pending.skipTitle', { amount: formatMoney(amount) }),
      message: t('pending.skipMessage', { name: studentName }),
      confirmLabel: t('pending.skip'),
      isDestructive: true,
    });
    if (isConfirmed) skipCharges.mutate({ body: { enrolmentId, expectedAmount: amount } });
  }

  function listActions(charge: Charge): (SheetAction | false)[] {
    const { enrolmentId, studentId, amount } = charge;
    return [
      {
        label: t('pending.issue', { amount: formatMoney(amount) }),
        icon: 'receipt-outline',
        needsConnection: true,
        onPress: () => issueCharges.mutate({ body: { enrolmentId, expectedAmount: amount } }),
      },
      {
        label: t('pending.openStudent'),
        icon: 'person-outline',
        onPress: () => router.push(`/people/${studentId}`),
      },
      hasPermission('debts.reduce') && {
        label: t('pending.skip'),
        icon: 'close-circle-outline',
        isDestructive: true,
        needsConnection: true,
        onPress: () => confirmSkip(charge),
      },
    ];
  }

  return (
    <Screen
      title={t('pending.title')}
      isReadOnlyOffline
      footer={
        total !== undefined && (
          <Button
            label={t('pending.issueAll', { amount: formatMoney(total) })}
            isLoading={issueCharges.isPending}
            needsConnection
            onPress={() => issueCharges.mutate({ body: { expectedAmount: total } })}
          />
        )
      }
    >
      <PagedList
        list={charges}
        getKey={(charge) => charge.enrolmentId}
        header={charges.items.length > 0 && <Notice message={t('pending.hint')} />}
        renderRow={(charge) => (
          <ListRow
            title={charge.studentName}
            subtitle={charge.descriptions.join('\n')}
            lineCount={charge.descriptions.length * 2}
            trailing={<RowValue value={formatMoney(charge.amount)} />}
            onPress={() => setSelectedCharge(charge)}
          />
        )}
        empty={
          <EmptyState icon="receipt" title={t('pending.emptyTitle')} message={t('pending.emptyMessage')} />
        }
      />
      {selectedCharge && (
        <ActionSheet
          title={selectedCharge.studentName}
          actions={listActions(selectedCharge)}
          onClose={() => setSelectedCharge(null)}
        />
      )}
    </Screen>
  );
}
