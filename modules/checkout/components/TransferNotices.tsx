import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useDevice } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { useFormatter } from '@/common/format/useFormatter';

/** The longer side of a proof, in pixels. Its small print stays legible. */
const PROOF_SIZE = 2000;

function OpenTransferNotice({ notice }: { notice: Schemas['PaymentNotice'] }): ReactElement {
  const { t } = useTranslation(['checkout', 'errors']);
  const { formatMoney, formatDate } = useFormatter();
  const { pickPhoto } = useDevice();
  const upload = useFileUpload('/payment-notices/{id}/proof', {
    mimeTypes: ['image/jpeg', 'image/png'],
    path: { id: notice.id },
    onSuccess: () => showToast(t('proof.sent')),
  });

  function uploadProof(): void {
    pickPhoto({ source: 'library', maxSize: PROOF_SIZE, isSquare: false }).then(
      (file) => file && upload.sendFile(file),
      () => showToast(t('errors:proof_unsupported'), 'error'),
    );
  }

  return (
    <>
      <Notice
        icon={notice.proofKey ? 'image-outline' : 'time-outline'}
        message={t('transfer.open', {
          amount: formatMoney(notice.amount),
          date: formatDate(notice.reportedOn, 'short'),
        })}
        action={{
          label: t(notice.proofKey ? 'proof.replace' : 'proof.add'),
          needsConnection: true,
          isLoading: upload.isPending,
          onPress: uploadProof,
        }}
      />
      <SubmitErrorNotice error={upload.error} />
    </>
  );
}

interface TransferNoticesProps {
  notices: Schemas['PaymentNotice'][];
  /** True when the installments on screen are reported, possibly in a notice that only their payer sees. */
  isReported?: boolean;
}

/** What became of each "I've paid". */
export function TransferNotices({ notices, isReported }: TransferNoticesProps): ReactElement {
  const { t } = useTranslation('checkout');
  const { formatMoney } = useFormatter();
  const hasOpenNotice = notices.some(({ status }) => status === 'open');
  return (
    <>
      {notices.map((notice) =>
        notice.status === 'open' ? (
          <OpenTransferNotice key={notice.id} notice={notice} />
        ) : (
          <Notice
            key={notice.id}
            tone="warning"
            message={t('transfer.declined', { amount: formatMoney(notice.amount) })}
          />
        ),
      )}
      {isReported && !hasOpenNotice && <Notice icon="time-outline" message={t('transfer.reportedByPayer')} />}
    </>
  );
}
