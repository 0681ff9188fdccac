import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';

/** Replaces the certificate that the screen shows. */
export function ReissueButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('documents');
  const confirm = useConfirm();
  const reissueCertificate = useApiMutation('post', '/documents/{id}/reissue', {
    onSuccess(certificate) {
      router.setParams({ id: certificate.id });
      showToast(t('reissue.done'));
    },
    onError: showErrorToast,
  });

  async function confirmReissue(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('reissue.confirmTitle'),
      message: t('reissue.effect'),
      confirmLabel: t('reissue.label'),
    });
    if (isConfirmed) reissueCertificate.mutate({ path: { id } });
  }

  return (
    <Button
      label={t('reissue.label')}
      icon="refresh-outline"
      variant="text"
      size="small"
      needsConnection
      isLoading={reissueCertificate.isPending}
      onPress={confirmReissue}
    />
  );
}
