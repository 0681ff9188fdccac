import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { usePermissions } from '@/common/session/usePermissions';
import { PageView } from '../components/PageView';
import { ReissueButton } from '../components/ReissueButton';
import { useDocumentPage, useShareDocument } from '../hooks/useDocumentContent';
import { SIGNED_COPY_MIME_TYPES } from '../mimeTypes';

function DeleteCopyButton({ id, onDeleted }: { id: string; onDeleted(): void }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const confirm = useConfirm();
  const deleteCopy = useApiMutation('delete', '/documents/{id}', {
    onSuccess: onDeleted,
    onError: showErrorToast,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('copies.deleteTitle'),
      message: t('copies.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCopy.mutate({ path: { id } });
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('copies.delete')}
      disabled={deleteCopy.isPending}
      onPress={confirmDeletion}
    />
  );
}

function DocumentViewer({ original }: { original: Schemas['Document'] }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const canManage = usePermissions().hasPermission('documents.manage');
  const [shownId, setShownId] = useState(original.id);
  const pageQuery = useDocumentPage(shownId);
  const shareDocument = useShareDocument();
  const shareShownDocument = (): void => shareDocument.mutate(shownId);
  const upload = useFileUpload('/documents/{id}/signed-copies', {
    path: { id: original.id },
    mimeTypes: SIGNED_COPY_MIME_TYPES,
    onSuccess: (copy) => {
      setShownId(copy.id);
      showToast(t('copies.attached'));
    },
  });

  const { signedCopies } = original;
  const versions = [
    { value: original.id, label: t('copies.original') },
    ...signedCopies.map(({ id }, index) => ({
      value: id,
      label: t('copies.label', { count: signedCopies.length, number: index + 1 }),
    })),
  ];

  return (
    <Screen
      title={original.kind === 'certificate' ? t('certificate') : original.name}
      subtitle={joinDetails(original.studentName, original.className)}
      actions={
        canManage && (
          <>
            {shownId !== original.id && (
              <DeleteCopyButton id={shownId} onDeleted={() => setShownId(original.id)} />
            )}
            <IconButton
              icon="share-outline"
              label={t('common:share')}
              disabled={shareDocument.isPending}
              onPress={shareShownDocument}
            />
          </>
        )
      }
      toolbar={
        <>
          {versions.length > 1 && <FilterChips options={versions} value={shownId} onChange={setShownId} />}
          <UploadStatus upload={upload} />
        </>
      }
      footer={
        canManage ? (
          <>
            <Button
              label={t('copies.attach')}
              icon="attach-outline"
              variant="tonal"
              needsConnection
              isLoading={upload.isPending}
              onPress={upload.start}
            />
            {original.kind === 'certificate' && <ReissueButton id={original.id} />}
          </>
        ) : (
          <Button
            label={t('common:share')}
            icon="share-outline"
            needsConnection
            isLoading={shareDocument.isPending}
            onPress={shareShownDocument}
          />
        )
      }
    >
      <PageView title={original.name} query={pageQuery} />
    </Screen>
  );
}

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const documentQuery = useApiQuery('/documents/{id}', { path: { id } });
  // Starts the viewer's download now, instead of after the document has loaded.
  useDocumentPage(id);
  if (hasContent(documentQuery)) return <DocumentViewer key={id} original={documentQuery.data} />;
  return (
    <ScrollScreen title={t('title')}>
      <QueryFallback query={documentQuery} skeleton={['page']} />
    </ScrollScreen>
  );
}
