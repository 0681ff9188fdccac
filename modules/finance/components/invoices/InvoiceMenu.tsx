import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { isPositiveAmount } from '../../invoiceLabels';

export function InvoiceMenu({ invoice }: { invoice: Schemas['Invoice'] }): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const menu = useDisclosure();
  const cancelInvoice = useApiMutation('post', '/invoices/{id}/cancel', {
    onSuccess: () => showToast(t('cancellation.done')),
    onError: (error) => showErrorToast(error),
  });
  const { id, number, amountDue, paidAmount, allowedActions } = invoice;

  async function confirmCancellation(): Promise<void> {
    const sentences = [
      isPositiveAmount(amountDue) && t('cancellation.unpaidEffect', { amount: formatMoney(amountDue) }),
      isPositiveAmount(paidAmount) && t('cancellation.paidEffect', { amount: formatMoney(paidAmount) }),
      t('cancellation.permanent'),
    ];
    const isConfirmed = await confirm({
      title: t('cancellation.question', { number }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('cancellation.action'),
      cancelLabel: t('cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancelInvoice.mutate({ path: { id } });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={t('invoice.title', { number })}
          subtitle={invoice.studentName}
          actions={[
            allowedActions.includes('renegotiate') && {
              label: t('renegotiation.title'),
              description: t('renegotiation.description'),
              icon: 'git-branch-outline',
              needsConnection: true,
              onPress: () => router.push(`/invoices/${id}/renegotiate`),
            },
            allowedActions.includes('cancel') && {
              label: t('cancellation.action'),
              icon: 'close-circle-outline',
              isDestructive: true,
              needsConnection: true,
              onPress: confirmCancellation,
            },
          ]}
          onClose={menu.close}
        />
      )}
    </>
  );
}
