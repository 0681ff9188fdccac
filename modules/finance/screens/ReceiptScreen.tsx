import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Button } from '@/common/components/controls/Button';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryView } from '@/common/feedback/QueryView';
import { ReceiptMenu } from '../components/receipts/ReceiptMenu';
import {
  ReceiptCorrectionsSection,
  ReceiptPaymentsSection,
  ReceiptSummary,
} from '../components/receipts/ReceiptSections';
import { useShareReceiptPdf } from '../hooks/useShareReceiptPdf';

/** One amount from one payer, with what it paid and its corrections, for staff and for that payer. */
export function ReceiptScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { shareReceiptPdf, isSharing } = useShareReceiptPdf();
  const receiptQuery = useApiQuery('/receipts/{id}', { path: { id } });
  const data = hasContent(receiptQuery) ? receiptQuery.data : undefined;

  return (
    <ScrollScreen
      isReadOnlyOffline
      title={data ? t('receipt.numbered', { number: data.number }) : t('receipt.label')}
      actions={data && <ReceiptMenu receipt={data} />}
      footer={
        data && (
          <Button
            label={t('receipt.share')}
            icon="share-outline"
            isLoading={isSharing}
            needsConnection
            onPress={() => shareReceiptPdf(data)}
          />
        )
      }
    >
      <QueryView query={receiptQuery} skeleton={['card', 1, 2]}>
        {(receipt) => (
          <>
            <ReceiptSummary receipt={receipt} />
            <ReceiptCorrectionsSection receipt={receipt} />
            <ReceiptPaymentsSection receipt={receipt} />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
