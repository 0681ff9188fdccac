import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { learnerFormSchema } from '../../validation/learnerForm';

interface LearnerSheetProps {
  lead: Schemas['Lead'];
  /** The learner being edited. */
  learner?: Schemas['LeadLearner'];
  onClose(): void;
}

export function LearnerSheet({ lead, learner, onClose }: LearnerSheetProps): ReactElement {
  const { t } = useTranslation(['trials', 'leads']);
  const confirm = useConfirm();
  const addLearner = useApiMutation('post', '/leads/{id}/learners');
  const updateLearner = useApiMutation('patch', '/lead-learners/{id}');
  const deleteLearner = useApiMutation('delete', '/lead-learners/{id}', {
    onSuccess: onClose,
    onError: showErrorToast,
  });
  const form = useAppForm({
    schema: learnerFormSchema,
    defaultValues: {
      name: learner?.name ?? '',
      age: String(learner?.age ?? ''),
      level: learner?.level ?? '',
    },
    async onSubmit(input, changes) {
      if (!learner) await addLearner.mutateAsync({ path: { id: lead.id }, body: input });
      else if (changes) await updateLearner.mutateAsync({ path: { id: learner.id }, body: changes });
      onClose();
    },
  });
  const { control } = form;

  async function confirmRemoval({ id, name }: Schemas['LeadLearner']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('learners.removeTitle', { name }),
      message: t('learners.removeEffect'),
      confirmLabel: t('learners.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteLearner.mutate({ path: { id } });
  }

  return (
    <FormSheet
      form={form}
      title={t(learner ? 'learners.edit' : 'learners.add')}
      subtitle={lead.name}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('leads:fields.name')}
        kind="name"
        autoFocus={!learner}
      />
      <FieldRow>
        <TextField control={control} name="age" label={t('learners.ageLabel')} kind="integer" grows />
        <TextField
          control={control}
          name="level"
          label={t('learners.levelLabel')}
          placeholder={t('learners.levelPlaceholder')}
          kind="name"
          grows
        />
      </FieldRow>
      {learner && (
        <Button
          label={t('learners.remove')}
          variant="danger"
          isLoading={deleteLearner.isPending}
          needsConnection
          onPress={() => confirmRemoval(learner)}
        />
      )}
    </FormSheet>
  );
}
