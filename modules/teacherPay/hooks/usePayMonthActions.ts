import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';

interface PayMonthActions {
  approve(): void;
  undoApproval(): Promise<void>;
  sharePdf(): void;
  isApproving: boolean;
  isUndoing: boolean;
  isSharing: boolean;
}

export function usePayMonthActions(payMonth: Schemas['PayMonth']): PayMonthActions {
  const { teacherId, teacherName, month, total, statementId } = payMonth;
  const { t } = useTranslation('teacherPay');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const { shareDownload, isSharing } = useShareDownload();
  const approval = useApiMutation('post', '/pay-statements', {
    onSuccess: () => showToast(t('month.approvedToast')),
    onError: (error) => showErrorToast(error),
  });
  const undo = useApiMutation('delete', '/pay-statements/{id}', {
    onSuccess: () => showToast(t('month.undone')),
    onError: (error) => showErrorToast(error),
  });

  return {
    approve: () => approval.mutate({ body: { teacherId, month, expectedAmount: total } }),
    async undoApproval() {
      const isConfirmed = await confirm({
        title: t('month.undoQuestion'),
        message: t('month.undoEffect', { amount: formatMoney(total) }),
        confirmLabel: t('month.undo'),
        isDestructive: true,
      });
      if (isConfirmed && statementId) undo.mutate({ path: { id: statementId } });
    },
    sharePdf() {
      if (!statementId) return;
      const fileName = `${t('month.fileName')} ${month} ${teacherName}.pdf`;
      shareDownload('/pay-statements/{id}/pdf', { path: { id: statementId } }, fileName);
    },
    isApproving: approval.isPending,
    isUndoing: undo.isPending,
    isSharing,
  };
}
