import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';

interface ReceiptPdfSharing {
  shareReceiptPdf(receipt: Schemas['Receipt']): void;
  isSharing: boolean;
}

/** Shares a whole receipt, which only staff and its payer can read. */
export function useShareReceiptPdf(): ReceiptPdfSharing {
  const { t } = useTranslation('finance');
  const { shareDownload, isSharing } = useShareDownload();
  return {
    shareReceiptPdf: ({ id, number, payerName }) =>
      shareDownload(
        '/receipts/{id}/pdf',
        { path: { id } },
        `${t('receipt.numbered', { number })} ${payerName}.pdf`,
      ),
    isSharing,
  };
}
