import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { ActionSheet } from '@/common/components/sheets/ActionSheet';
import { showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';

export function StatementMenu({
  statement: { id, fileName, layout },
}: {
  statement: Schemas['BankStatement'];
}): ReactElement {
  const { t } = useTranslation('bankStatements');
  const menu = useDisclosure();
  const confirm = useConfirm();
  const rematch = useApiMutation('post', '/bank-statements/{id}/rematch');
  const deletion = useApiMutation('delete', '/bank-statements/{id}');

  async function rematchStatement(): Promise<void> {
    await rematch.mutateAsync({ path: { id } });
    showToast(t('rematch.done'));
  }

  async function deleteStatement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('remove.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync({ path: { id } });
    showToast(t('remove.done'));
    goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('menu')} onPress={menu.open} />
      {menu.isOpen && (
        <ActionSheet
          title={t('title')}
          subtitle={fileName}
          actions={[
            {
              label: t('rematch.action'),
              description: t('rematch.description'),
              icon: 'sync-outline',
              needsConnection: true,
              onPress: rematchStatement,
            },
            layout !== null && {
              label: t('columns.title'),
              icon: 'grid-outline',
              onPress: () => router.push(`/bank-statements/${id}/columns`),
            },
            {
              label: t('remove.action'),
              icon: 'trash-outline',
              isDestructive: true,
              needsConnection: true,
              onPress: deleteStatement,
            },
          ]}
          onClose={menu.close}
        />
      )}
    </>
  );
}
