import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useFileUpload } from '@/common/api/hooks/useFileUpload';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { AttachmentSheet } from '@/common/components/sheets/AttachmentSheet';
import type { PickedFile } from '@/common/device/deviceAdapters';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { createStyles, radii } from '@/common/theme';
import { submissionFormSchema } from '../validation/homeworkForms';
import type { StudentWorkProps } from './SubmittedWork';

export function SubmissionSheet({
  homeworkId,
  student,
  onClose,
}: StudentWorkProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation(['homework', 'common']);
  const styles = useStyles();
  const sourceSheet = useDisclosure();
  /** Undefined keeps the stored photo, and null removes it. */
  const [photo, setPhoto] = useState<PickedFile | null>();
  const hasPhoto = Boolean(photo === undefined ? student.photoKey : photo);
  const path = { id: homeworkId, studentId: student.studentId };
  const submission = useApiMutation('put', '/homework/{id}/students/{studentId}/submission');
  const upload = useFileUpload('/homework/{id}/students/{studentId}/photo', { path });
  const form = useAppForm({
    schema: submissionFormSchema.refine(({ text }) => text || hasPhoto || student.submittedAt, {
      path: ['text'],
      error: 'required',
    }),
    defaultValues: { text: student.text ?? '' },
    async onSubmit({ text }) {
      if (photo) await upload.submitFile(photo, { text: text ?? '' });
      else await submission.mutateAsync({ path, body: { text, removesPhoto: photo === null } });
      showToast(t(text || hasPhoto ? 'submission.sent' : 'submission.withdrawn'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('submission.title')}
      subtitle={student.fullName}
      submitLabel={t('submission.send')}
      needsConnection
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges || photo !== undefined }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('submission.answer')}
        hint={t('submission.answerHint')}
      />
      {photo && <Image aria-hidden source={{ uri: photo.uri }} resizeMode="contain" style={styles.photo} />}
      {hasPhoto ? (
        <Notice
          icon="image-outline"
          message={t('submission.photoAttached')}
          action={{ label: t('common:remove'), onPress: () => setPhoto(null) }}
        />
      ) : (
        <Button
          label={t('submission.addPhoto')}
          icon="camera-outline"
          variant="tonal"
          onPress={sourceSheet.open}
        />
      )}
      {sourceSheet.isOpen && (
        <AttachmentSheet
          title={t('submission.addPhoto')}
          kinds={['image']}
          onPick={setPhoto}
          onClose={sourceSheet.close}
        />
      )}
    </FormSheet>
  );
}

const useStyles = createStyles((colors) => ({
  photo: { width: '100%', height: 140, borderRadius: radii.control, backgroundColor: colors.page },
}));
