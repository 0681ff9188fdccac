import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';

export function ClassHeaderActions({ schoolClass }: { schoolClass: Schemas['Class'] }): ReactElement {
  const { t } = useTranslation(['classes', 'common', 'dataExport', 'announcements', 'absences']);
  const confirm = useConfirm();
  const { hasPermission } = usePermissions();
  const { shareDownload } = useShareDownload();
  const menu = useDisclosure();
  const { id, name, allowedActions } = schoolClass;
  const reopenClass = useApiMutation('post', '/classes/{id}/reopen', {
    onSuccess: () => showToast(t('reopen.done')),
    onError: showErrorToast,
  });
  const deleteClass = useApiMutation('delete', '/classes/{id}', {
    onSuccess() {
      showToast(t('delete.done'));
      goBack();
    },
    onError: showErrorToast,
  });

  async function confirmAction(action: 'reopen' | 'delete'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(action === 'reopen' ? 'reopen.confirm' : 'common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) (action === 'reopen' ? reopenClass : deleteClass).mutate({ path: { id } });
  }

  const actions: (SheetAction | false)[] = [
    hasPermission('announcements.send') && {
      label: t('announcements:writeToClass'),
      icon: 'megaphone-outline',
      onPress: () =>
        router.push({ pathname: '/announcements/new', params: { classId: id, className: name } }),
    },
    hasPermission('makeUps.grant') &&
      allowedActions.includes('edit') && {
        label: t('absences:equivalents.title'),
        icon: 'swap-horizontal-outline',
        onPress: () => router.push(`/classes/${id}/equivalents`),
      },
    allowedActions.includes('renew') && {
      label: t('detail.renew'),
      description: t('detail.renewDescription'),
      icon: 'repeat-outline',
      onPress: () => router.push(`/classes/${id}/renew`),
    },
    allowedActions.includes('close') && {
      label: t('detail.close'),
      description: t('detail.closeDescription'),
      icon: 'ribbon-outline',
      onPress: () => router.push(`/classes/${id}/close`),
    },
    allowedActions.includes('reopen') && {
      label: t('reopen.action'),
      icon: 'lock-open-outline',
      onPress: () => confirmAction('reopen'),
    },
    hasPermission('exports.management') && {
      label: t('dataExport:lists.exportClassList'),
      icon: 'share-outline',
      onPress: () => shareDownload('/reports/class-lists/xlsx', { query: { classId: id } }, `${name}.xlsx`),
    },
    allowedActions.includes('delete') && {
      label: t('delete.action'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => confirmAction('delete'),
    },
  ];

  return (
    <>
      {allowedActions.includes('edit') && (
        <IconButton
          icon="create-outline"
          label={t('common:edit')}
          onPress={() => router.push(`/classes/${id}/edit`)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label={t('common:moreActions')} onPress={menu.open} />
      {menu.isOpen && <ActionSheet title={name} actions={actions} onClose={menu.close} />}
    </>
  );
}
