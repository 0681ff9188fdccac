import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

interface ContractNoticeProps {
  document: Schemas['Document'];
  contract: Schemas['Contract'];
}

function AcceptedNotice({ document, contract: { acceptance } }: ContractNoticeProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const { formatDateTime } = useFormatter();
  const { shareDownload, isSharing } = useShareDownload();
  if (!acceptance) return null;
  const { method, fullName, acceptedAt } = acceptance;
  const fileName = `${t('acceptance.record')} - ${document.studentName}.pdf`;
  return (
    <Notice
      tone={document.status === 'accepted' ? 'success' : 'neutral'}
      message={`${t(`acceptance.methods.${method}`)}\n${joinDetails(fullName, formatDateTime(acceptedAt))}`}
      action={{
        label: t('acceptance.record'),
        needsConnection: true,
        isLoading: isSharing,
        onPress: () =>
          shareDownload('/documents/{id}/acceptance-record', { path: { id: document.id } }, fileName),
      }}
    />
  );
}

function UnacceptedNotice({
  document: { status, allowedActions },
  contract,
}: ContractNoticeProps): ReactElement | null {
  const { t } = useTranslation(['documents', 'errors']);
  const { voidReason: reason, blocker, isLegacy, payerName: name } = contract;
  if (status === 'void') {
    return (
      <Notice tone="error" message={reason ? t('notices.void', { reason }) : t('notices.enrolmentEnded')} />
    );
  }
  if (status === 'superseded') return <Notice message={t('notices.superseded')} />;
  if (status !== 'awaiting' || isLegacy || allowedActions.includes('accept')) return null;
  if (blocker) return <Notice tone="warning" message={t(`errors:contract_${blocker}`)} />;
  return <Notice tone="warning" icon="time-outline" message={t('notices.awaiting', { name })} />;
}

/** A contract that was accepted and later voided or replaced shows both facts. */
export function ContractStatusNotice(props: ContractNoticeProps): ReactElement {
  return (
    <>
      <UnacceptedNotice {...props} />
      <AcceptedNotice {...props} />
    </>
  );
}
