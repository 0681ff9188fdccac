import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ActionSheet, closeSheetThen, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { useOpenUrl } from '@/common/device/useOpenUrl';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { LeadPickerSheet } from './LeadPickerSheet';

export function LeadHeaderActions({ lead }: { lead: Schemas['Lead'] }): ReactElement {
  const { t } = useTranslation(['leads', 'common', 'merge']);
  const confirm = useConfirm();
  const openUrl = useOpenUrl();
  const menu = useDisclosure();
  const duplicatePicker = useDisclosure();
  const { id, name, phone, aiPaused } = lead;
  const updateLead = useApiMutation('patch', '/leads/{id}', {
    onSuccess: (savedLead) => showToast(t(savedLead.aiPaused ? 'toasts.aiPaused' : 'toasts.aiResumed')),
    onError: showErrorToast,
  });
  const deleteLead = useApiMutation('delete', '/leads/{id}', { onSuccess: goBack, onError: showErrorToast });

  async function confirmDeletion(): Promise<void> {
    const question = { title: t('deletion.title', { name }), message: t('deletion.message') };
    if (await confirm({ ...question, confirmLabel: t('common:delete'), isDestructive: true })) {
      deleteLead.mutate({ path: { id } });
    }
  }

  const actions: (SheetAction | false)[] = [
    { label: t('editTitle'), icon: 'create-outline', onPress: () => router.push(`/leads/${id}/edit`) },
    !lead.studentId && {
      label: t(aiPaused ? 'ai.resume' : 'ai.pause'),
      description: t(aiPaused ? 'ai.resumeEffect' : 'ai.pauseEffect'),
      icon: aiPaused ? 'play-outline' : 'pause-outline',
      onPress: () => updateLead.mutate({ path: { id }, body: { aiPaused: !aiPaused } }),
    },
    {
      label: t('merge:action'),
      description: t('merge:hint'),
      icon: 'git-merge-outline',
      needsConnection: true,
      onPress: duplicatePicker.open,
    },
    { label: t('deletion.action'), icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      {phone ? (
        <IconButton icon="call-outline" label={t('call')} onPress={() => openUrl(`tel:${phone}`)} />
      ) : null}
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && <ActionSheet title={name} actions={actions} onClose={menu.close} />}
      {duplicatePicker.isOpen && (
        <LeadPickerSheet
          title={t('merge:pickerTitle')}
          excludedId={id}
          onSelect={(duplicateId) =>
            closeSheetThen(duplicatePicker.close, () =>
              router.push(`/leads/${id}/merge?duplicateId=${duplicateId}`),
            )
          }
          onClose={duplicatePicker.close}
        />
      )}
    </>
  );
}
