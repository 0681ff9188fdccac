import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { IconButton } from '@/common/components/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { usePermissions } from '@/common/session/usePermissions';
import { VoidContractSheet } from '../acceptance/VoidContractSheet';
import { AttachmentFormSheet } from '../attachments/AttachmentFormSheet';

interface DocumentMenuProps {
  document: Schemas['Document'];
  /** The signed copy on screen, if any. */
  copyId: string | undefined;
  onCopyDeleted(): void;
}

/** Staff's less frequent actions. Without any, it renders nothing. */
export function DocumentMenu({ document, copyId, onCopyDeleted }: DocumentMenuProps): ReactElement | null {
  const { t } = useTranslation(['documents', 'common']);
  const confirm = useConfirm();
  const canManage = usePermissions().hasPermission('documents.manage');
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'void' | 'edit'>();
  const closeSheet = (): void => setVisibleSheet(undefined);
  const update = useApiMutation('patch', '/documents/{id}');
  const deletion = useApiMutation('delete', '/documents/{id}', {
    onSuccess: () => (copyId ? onCopyDeleted() : router.back()),
    onError: showErrorToast,
  });
  const revocation = useApiMutation('delete', '/documents/{id}/acceptance-links', {
    onSuccess: () => showToast(t('request.revoked')),
    onError: showErrorToast,
  });
  const { id, name, isShared, allowedActions, contract, signedCopies } = document;
  const isOnlyProof = contract?.acceptance?.method === 'paper' && signedCopies.length === 1;

  async function confirmDeletion(documentId: string, title: string, message: string): Promise<void> {
    const isConfirmed = await confirm({
      title,
      message,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id: documentId } });
  }

  const actions: (SheetAction | false)[] = [
    allowedActions.includes('edit') && {
      label: t('attachment.edit'),
      icon: 'create-outline',
      onPress: () => setVisibleSheet('edit'),
    },
    allowedActions.includes('edit') && {
      label: t('common:delete'),
      icon: 'trash-outline',
      isDestructive: true,
      needsConnection: true,
      onPress: () =>
        confirmDeletion(id, t('attachment.deleteTitle', { name }), t('attachment.deleteMessage')),
    },
    allowedActions.includes('revokeLinks') && {
      label: t('request.revoke'),
      description: t('request.revokeHint'),
      icon: 'unlink-outline',
      needsConnection: true,
      onPress: () => revocation.mutate({ path: { id } }),
    },
    canManage &&
      copyId !== undefined && {
        label: t('copies.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        needsConnection: true,
        onPress: () =>
          confirmDeletion(
            copyId,
            t('copies.deleteTitle'),
            t(isOnlyProof ? 'copies.deleteLastMessage' : 'copies.deleteMessage'),
          ),
      },
    allowedActions.includes('void') && {
      label: t('voiding.action'),
      description: t('voiding.hint'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => setVisibleSheet('void'),
    },
  ];
  if (!actions.some(Boolean)) return null;

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:moreActions')}
        onPress={() => setVisibleSheet('menu')}
      />
      {visibleSheet === 'menu' && (
        <ActionSheet title={name} subtitle={document.studentName} actions={actions} onClose={closeSheet} />
      )}
      {visibleSheet === 'void' && <VoidContractSheet document={document} onClose={closeSheet} />}
      {visibleSheet === 'edit' && (
        <AttachmentFormSheet
          title={t('attachment.edit')}
          subtitle={document.studentName}
          defaultValues={{ name, isShared }}
          onSave={(_values, changes) => changes && update.mutateAsync({ path: { id }, body: changes })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
