import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Text } from '@/common/components/content/Text';
import { FormSheet } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { reviewFormSchema } from '../validation/homeworkForms';
import { SubmittedWork, type StudentWorkProps } from './SubmittedWork';

export function ReviewSheet({ onClose, ...work }: StudentWorkProps & { onClose(): void }): ReactElement {
  const { t } = useTranslation('homework');
  const { homeworkId, student } = work;
  const review = useApiMutation('put', '/homework/{id}/students/{studentId}/review');
  const form = useAppForm({
    schema: reviewFormSchema,
    defaultValues: { isDone: student.status === 'done', comment: student.comment ?? '' },
    async onSubmit(_input, changes) {
      const path = { id: homeworkId, studentId: student.studentId };
      if (changes) await review.mutateAsync({ path, body: changes });
      onClose();
    },
  });

  return (
    <FormSheet title={student.fullName} needsConnection form={form} onClose={onClose}>
      {student.submittedAt ? (
        <SubmittedWork {...work} />
      ) : (
        <Text color="secondaryText">{t('review.noSubmission')}</Text>
      )}
      <SwitchField control={form.control} name="isDone" label={t('statuses.done')} />
      <TextField
        control={form.control}
        name="comment"
        kind="paragraph"
        label={t('review.comment')}
        hint={t('review.commentHint')}
      />
    </FormSheet>
  );
}
