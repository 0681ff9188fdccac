import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';

export function AssessmentActions({ sheet }: { sheet: Schemas['ScoreSheet'] }): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const confirm = useConfirm();
  const menu = useDisclosure();
  const deleteAssessment = useApiMutation('delete', '/assessments/{id}', {
    onSuccess() {
      showToast(t('assessment.deleted'));
      goBack();
    },
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const count = sheet.scoreCount;
    const isConfirmed = await confirm({
      title: t('assessment.deleteTitle', { title: sheet.title }),
      message: count > 0 ? t('assessment.deleteMessage', { count }) : t('assessment.deleteEmptyMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAssessment.mutate({ path: { id: sheet.id } });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={sheet.title}
          onClose={menu.close}
          actions={[
            {
              label: t('assessment.edit'),
              icon: 'create-outline',
              onPress: () => router.push(`/assessments/${sheet.id}/edit`),
            },
            {
              label: t('assessment.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
    </>
  );
}
