import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';

interface ReceiptSharing {
  shareReceipt(paymentId: string, studentName: string): void;
  isSharing: boolean;
}

export function useShareReceipt(): ReceiptSharing {
  const { t } = useTranslation('finance');
  const { shareDownload, isSharing } = useShareDownload();
  return {
    shareReceipt: (id, studentName) =>
      shareDownload('/payments/{id}/receipt', { path: { id } }, `${t('receipt.label')} ${studentName}.pdf`),
    isSharing,
  };
}
