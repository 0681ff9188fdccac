import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { useConfirm } from '@/common/feedback/useConfirm';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';

const faqEntrySchema = z.object({ question: requireText(300), answer: requireText(1500) });

export type FaqDraft = Partial<Schemas['FaqEntry']>;

/** Edits the entry with `draft.id`, or creates one. */
export function FaqEntrySheet({ draft, onClose }: { draft: FaqDraft; onClose(): void }): ReactElement {
  const { t } = useTranslation(['leads', 'common']);
  const confirm = useConfirm();
  const createEntry = useApiMutation('post', '/faq-entries');
  const updateEntry = useApiMutation('patch', '/faq-entries/{id}');
  const deleteEntry = useApiMutation('delete', '/faq-entries/{id}', { onSuccess: onClose });
  const { id, question = '', answer = '' } = draft;
  const form = useAppForm({
    schema: faqEntrySchema,
    defaultValues: { question, answer },
    async onSubmit(input, changes) {
      if (!id) await createEntry.mutateAsync({ body: input });
      else if (changes) await updateEntry.mutateAsync({ path: { id }, body: changes });
      onClose();
    },
  });

  async function confirmDeletion(entryId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('assistant.deletion.title'),
      message: t('assistant.deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteEntry.mutate({ path: { id: entryId } });
  }

  return (
    <FormSheet form={form} title={t(id ? 'assistant.editTitle' : 'assistant.add')} onClose={onClose}>
      <TextField
        control={form.control}
        name="question"
        label={t('assistant.question')}
        kind="sentence"
        autoFocus={!question}
      />
      <TextField
        control={form.control}
        name="answer"
        label={t('assistant.answer')}
        hint={t('assistant.answerHint')}
        kind="paragraph"
      />
      {deleteEntry.error && <Notice tone="error" message={getErrorMessage(deleteEntry.error)} />}
      {id ? (
        <Button
          label={t('assistant.deletion.action')}
          icon="trash-outline"
          variant="danger"
          size="small"
          isLoading={deleteEntry.isPending}
          onPress={() => confirmDeletion(id)}
        />
      ) : null}
    </FormSheet>
  );
}
