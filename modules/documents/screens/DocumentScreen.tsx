import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { joinDetails } from '@/common/format/text';
import { AcceptanceControls } from '../components/acceptance/AcceptanceControls';
import { ContractStatusNotice } from '../components/acceptance/ContractStatusNotice';
import { ContractSummary } from '../components/acceptance/ContractSummary';
import { PageView } from '../components/PageView';
import { DocumentMenu } from '../components/viewer/DocumentMenu';
import { PdfView } from '../components/viewer/PdfView';
import { SigningActions } from '../components/viewer/SigningActions';
import { useDocumentPage, useShareDocument } from '../hooks/useDocumentContent';
import { PDF_MIME_TYPE } from '../mimeTypes';

function HtmlView({ id, title }: { id: string; title: string }): ReactElement {
  return <PageView title={title} query={useDocumentPage(id)} />;
}

function DocumentViewer({ original }: { original: Schemas['Document'] }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { id, name, kind, contract, signedCopies, allowedActions } = original;
  const [selectedId, setSelectedId] = useState(id);
  const shownCopy = signedCopies.find((copy) => copy.id === selectedId);
  const shownFile = shownCopy ?? original;
  const shareDocument = useShareDocument();
  const copyUpload = useFileUpload('/documents/{id}/signed-copies', {
    path: { id },
    onSuccess: (copy) => {
      setSelectedId(copy.id);
      showToast(t('copies.attached'));
    },
  });

  const versions = [
    { value: id, label: t('copies.original') },
    ...signedCopies.map((copy, index) => ({
      value: copy.id,
      label: t('copies.label', { count: signedCopies.length, number: index + 1 }),
    })),
  ];

  function renderFooter(): ReactElement | undefined {
    if (contract && allowedActions.includes('accept'))
      return <AcceptanceControls id={id} payerName={contract.payerName} />;
    if (allowedActions.includes('addSignedCopy'))
      return <SigningActions document={original} copyUpload={copyUpload} />;
    return undefined;
  }

  return (
    <Screen
      title={kind === 'certificate' ? t('certificate') : name}
      subtitle={joinDetails(
        original.studentName,
        original.className,
        original.isShared ? null : t('attachment.staffOnly'),
      )}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('common:share')}
            disabled={shareDocument.isPending}
            onPress={() => shareDocument.mutate(shownFile.id)}
          />
          <DocumentMenu document={original} copyId={shownCopy?.id} onCopyDeleted={() => setSelectedId(id)} />
        </>
      }
      toolbar={
        <>
          {contract && <ContractStatusNotice document={original} contract={contract} />}
          {versions.length > 1 && (
            <FilterChips options={versions} value={shownFile.id} onChange={setSelectedId} />
          )}
          <UploadStatus upload={copyUpload} />
        </>
      }
      footer={renderFooter()}
    >
      {contract && !shownCopy && <ContractSummary terms={contract.terms} payerName={contract.payerName} />}
      {shownFile.contentType === PDF_MIME_TYPE ? (
        <PdfView key={shownFile.id} id={shownFile.id} />
      ) : (
        <HtmlView id={shownFile.id} title={name} />
      )}
    </Screen>
  );
}

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation('documents');
  const { id } = useLocalSearchParams<{ id: string }>();
  const documentQuery = useApiQuery('/documents/{id}', { path: { id } });
  if (hasContent(documentQuery)) return <DocumentViewer key={id} original={documentQuery.data} />;
  return (
    <ScrollScreen title={t('title')}>
      <QueryFallback query={documentQuery} skeleton={['page']} />
    </ScrollScreen>
  );
}
