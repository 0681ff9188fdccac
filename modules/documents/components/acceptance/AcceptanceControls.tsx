import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Button } from '@/common/components/controls/Button';
import { SubmitErrorNotice } from '@/common/feedback/SubmitErrorNotice';
import { showToast } from '@/common/feedback/toastStore';
import { useDocumentPage } from '../../hooks/useDocumentContent';
import { AgreementCheckbox } from './AgreementCheckbox';

/** The payer's footer of an awaiting contract. */
export function AcceptanceControls({ id, payerName }: { id: string; payerName: string }): ReactElement {
  const { t } = useTranslation('documents');
  const [hasAgreed, setHasAgreed] = useState(false);
  const isTextLoaded = useDocumentPage(id).isSuccess;
  const acceptance = useApiMutation('post', '/documents/{id}/accept', {
    onSuccess: () => showToast(t('acceptance.done')),
  });
  return (
    <>
      <SubmitErrorNotice error={acceptance.error} />
      <AgreementCheckbox fullName={payerName} isChecked={hasAgreed} onChange={setHasAgreed} />
      <Button
        label={t('acceptance.accept')}
        disabled={!hasAgreed || !isTextLoaded}
        needsConnection
        isLoading={acceptance.isPending || acceptance.isSuccess}
        onPress={() => acceptance.mutate({ path: { id }, body: { fullName: payerName } })}
      />
    </>
  );
}
