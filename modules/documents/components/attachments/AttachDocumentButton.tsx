import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { AttachmentFormSheet } from './AttachmentFormSheet';

/** The file's name without its extension. The camera and the library call every photo "photo". */
function suggestName({ name }: PickedFile): string {
  const baseName = name.replace(/\.\w+$/, '');
  return baseName === 'photo' ? '' : baseName;
}

export function AttachDocumentButton({ student }: { student: Schemas['Person'] }): ReactElement {
  const { t } = useTranslation('documents');
  const sourceSheet = useDisclosure();
  const formSheet = useDisclosure();
  const [file, setFile] = useState<PickedFile>();
  const upload = useFileUpload('/people/{id}/documents', {
    path: { id: student.id },
    onSuccess: () => showToast(t('attachment.attached')),
  });

  function openForm(pickedFile: PickedFile): void {
    setFile(pickedFile);
    formSheet.open();
  }

  return (
    <>
      <UploadStatus upload={upload} />
      <Button
        label={t('attachment.attach')}
        icon="attach-outline"
        variant="tonal"
        needsConnection
        isLoading={upload.isPending}
        onPress={sourceSheet.open}
      />
      {sourceSheet.isOpen && (
        <AttachmentSheet
          title={t('attachment.attach')}
          subtitle={t('attachment.typesHint')}
          kinds={['image', 'pdf', 'word']}
          onPick={openForm}
          onClose={sourceSheet.close}
        />
      )}
      {formSheet.isOpen && file && (
        <AttachmentFormSheet
          title={t('attachment.attach')}
          subtitle={student.fullName}
          defaultValues={{ name: suggestName(file), isShared: false }}
          onSave={({ name, isShared }) => upload.sendFile(file, { name, isShared: String(isShared) })}
          onClose={formSheet.close}
        />
      )}
    </>
  );
}
