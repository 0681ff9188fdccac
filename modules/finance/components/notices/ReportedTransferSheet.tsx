import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { Notice } from '@/common/components/content/Notice';
import { Row } from '@/common/components/layout/Layout';
import { Sheet } from '@/common/components/sheets/Sheet';
import { hasContent, QueryFallback, QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { DateField } from '@/common/forms/DateField';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormFooter } from '@/common/forms/FormScreen';
import { MoneyField } from '@/common/forms/TextField';
import { useConfirmDiscard } from '@/common/forms/useDiscardGuard';
import { iconByPaymentMethod } from '../../invoiceLabels';
import { NoticeAnswerButton } from './NoticeAnswerButton';
import { ProofImage } from './ProofImage';
import { TransferEffect } from './TransferEffect';
import { useTransferForm, type TransferForm } from './useTransferForm';

function TransferFields({ form: { control }, methods, preview }: TransferForm): ReactElement {
  const { t } = useTranslation(['checkout', 'finance']);
  return (
    <>
      <FieldRow>
        <MoneyField control={control} name="amount" label={t('review.amount')} />
        <DateField control={control} name="receivedOn" label={t('review.receivedOn')} />
      </FieldRow>
      {methods.length > 1 && (
        <ChoiceField
          control={control}
          name="method"
          label={t('finance:payment.method')}
          options={methods.map((value) => ({
            value,
            label: t(`finance:method.${value}`),
            icon: iconByPaymentMethod[value],
          }))}
        />
      )}
      {(preview.isLoading || preview.isCurrent || preview.query.isError) && (
        <QueryView query={preview.query} skeleton={[1]}>
          {(effect) => <TransferEffect preview={effect} />}
        </QueryView>
      )}
    </>
  );
}

/** Staff compare a reported transfer with the bank, then confirm or decline it. */
export function ReportedTransferSheet({
  noticeId,
  onClose,
}: {
  noticeId: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['checkout', 'errors']);
  const { formatMoney, formatDate } = useFormatter();
  const confirmDiscard = useConfirmDiscard();
  const query = useApiQuery('/payment-notices/{id}', { path: { id: noticeId } });
  const transferForm = useTransferForm(query.data, onClose);
  const { form, preview } = transferForm;

  // Every state returns a Sheet at the root, so the same modal stays presented throughout.
  if (!hasContent(query)) {
    return (
      <Sheet title={t('review.title')} onClose={onClose}>
        <QueryFallback query={query} skeleton={['card', 2]} />
      </Sheet>
    );
  }
  const notice = query.data;
  const subtitle = joinDetails(
    notice.payerName,
    formatMoney(notice.amount),
    formatDate(notice.reportedOn, 'short'),
  );
  if (notice.status !== 'open' && !form.isSubmitting) {
    return (
      <Sheet title={t('review.title')} subtitle={subtitle} onClose={onClose}>
        <Notice message={t('errors:notice_answered')} />
      </Sheet>
    );
  }
  const footer = (
    <>
      <FormFooter
        form={form}
        submitLabel={t('review.confirm')}
        isSubmitDisabled={preview.isLoading}
        needsConnection
      />
      <Row gap="sm" wraps>
        <NoticeAnswerButton notice={notice} answer="decline" onAnswered={onClose} />
        <NoticeAnswerButton notice={notice} answer="close" onAnswered={onClose} />
      </Row>
    </>
  );
  return (
    <Sheet
      title={t('review.title')}
      subtitle={subtitle}
      onClose={onClose}
      confirmClose={form.hasUnsavedChanges ? confirmDiscard : undefined}
      footer={footer}
    >
      {notice.proofKey ? <ProofImage noticeId={notice.id} proofKey={notice.proofKey} /> : null}
      <TransferFields {...transferForm} />
    </Sheet>
  );
}
