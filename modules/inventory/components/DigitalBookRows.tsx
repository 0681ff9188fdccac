import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { ActionSheet, closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { ClassPickerSheet } from '@/modules/classes';
import { ClassIssueSheet } from './ClassIssueSheet';

/** A digital title's PDF, and issuing it to a class. */
export function DigitalBookRows({ book }: { book: Schemas['MaterialTitle'] }): ReactElement {
  const { t } = useTranslation(['classMaterials', 'common']);
  const confirm = useConfirm();
  const pdfSheet = useDisclosure();
  const classSheet = useDisclosure();
  const [schoolClass, setSchoolClass] = useState<Schemas['ClassSummary']>();
  const { shareDownload } = useShareDownload();
  const path = { id: book.id };
  const upload = useFileUpload('/material-titles/{id}/pdf', {
    path,
    mimeTypes: ['application/pdf'],
    onSuccess: () => showToast(t('common:saved')),
  });
  const removal = useApiMutation('delete', '/material-titles/{id}/pdf', {
    onError: (error) => showErrorToast(error),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('book.removeTitle'),
      message: t('book.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ path });
  }

  return (
    <>
      <UploadStatus upload={upload} />
      <RowGroup>
        <ListRow
          title={t(book.pdfKey ? 'book.pdf' : 'book.upload')}
          subtitle={t(book.pdfKey ? 'book.pdfHint' : 'book.uploadHint')}
          lineCount={2}
          leading={<IconTile icon={book.pdfKey ? 'document-text-outline' : 'cloud-upload-outline'} />}
          disabled={upload.isPending}
          onPress={book.pdfKey ? pdfSheet.open : upload.start}
        />
        <ListRow
          title={t('issue.action')}
          subtitle={t('issue.hint')}
          lineCount={2}
          leading={<IconTile icon="people-outline" tone="accent" />}
          onPress={classSheet.open}
        />
      </RowGroup>
      {pdfSheet.isOpen && (
        <ActionSheet
          title={t('book.pdf')}
          subtitle={book.title}
          actions={[
            {
              label: t('book.open'),
              icon: 'share-outline',
              needsConnection: true,
              onPress: () => shareDownload('/materials/{id}/pdf', { path }, `${book.title}.pdf`),
            },
            {
              label: t('book.replace'),
              icon: 'cloud-upload-outline',
              needsConnection: true,
              onPress: upload.start,
            },
            {
              label: t('common:remove'),
              icon: 'trash-outline',
              isDestructive: true,
              needsConnection: true,
              onPress: confirmRemoval,
            },
          ]}
          onClose={pdfSheet.close}
        />
      )}
      {classSheet.isOpen && (
        <ClassPickerSheet
          title={t('issue.action')}
          onSelect={(selectedClass) => closeSheetThen(classSheet.close, () => setSchoolClass(selectedClass))}
          onClose={classSheet.close}
        />
      )}
      {schoolClass && (
        <ClassIssueSheet book={book} schoolClass={schoolClass} onClose={() => setSchoolClass(undefined)} />
      )}
    </>
  );
}
