import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { fileFormSchema, linkFormSchema } from '../validation/materialForms';

interface ShareSheetProps {
  classId: string;
  onClose(): void;
}

export function ShareLinkSheet({ classId, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation(['classMaterials', 'common']);
  const sharing = useApiMutation('post', '/classes/{id}/links');
  const form = useAppForm({
    schema: linkFormSchema,
    defaultValues: { title: '', url: '' },
    async onSubmit(body) {
      await sharing.mutateAsync({ path: { id: classId }, body });
      showToast(t('shared'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('shareLink')}
      submitLabel={t('common:share')}
      needsConnection
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="url"
        kind="url"
        label={t('kinds.link')}
        placeholder="https://"
        autoFocus
      />
      <TextField control={form.control} name="title" label={t('fields.title')} />
    </FormSheet>
  );
}

export function ShareFileSheet({
  classId,
  file,
  onClose,
}: ShareSheetProps & { file: PickedFile }): ReactElement {
  const { t } = useTranslation(['classMaterials', 'common']);
  const upload = useFileUpload('/classes/{id}/files', { path: { id: classId } });
  const form = useAppForm({
    schema: fileFormSchema,
    defaultValues: { title: file.name.replace(/\.\w+$/, '') },
    async onSubmit(fields) {
      await upload.submitFile(file, fields);
      showToast(t('shared'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('shareFile')}
      subtitle={file.name}
      submitLabel={t('common:share')}
      needsConnection
      form={form}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t('fields.title')} />
      {upload.isPending && <UploadStatus upload={upload} />}
    </FormSheet>
  );
}
