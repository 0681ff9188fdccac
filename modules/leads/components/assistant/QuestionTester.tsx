import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Card } from '@/common/components/layout/Card';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireText } from '@/common/forms/validation';
import { MessageBubble } from '@/modules/messaging';

const questionSchema = z.object({ question: requireText(1000) });

/** Asks the assistant as a lead would. Nothing is stored or sent. */
export function QuestionTester({ onAddQuestion }: { onAddQuestion(question: string): void }): ReactElement {
  const { t } = useTranslation('leads');
  const previewAnswer = useApiMutation('post', '/assistant/preview');
  const form = useAppForm({
    schema: questionSchema,
    defaultValues: { question: '' },
    onSubmit: (body) => previewAnswer.mutateAsync({ body }),
  });
  const result = previewAnswer.data;
  const addAction = {
    label: t('assistant.tester.addAnswer'),
    onPress: () => onAddQuestion(previewAnswer.variables?.body.question ?? ''),
  };

  return (
    <Card>
      <TextField
        control={form.control}
        name="question"
        label={t('assistant.tester.label')}
        placeholder={t('assistant.tester.placeholder')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('assistant.tester.submit')}
        icon="sparkles-outline"
        variant="tonal"
        size="small"
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      {form.errorMessage ? <Notice tone="error" message={form.errorMessage} /> : null}
      {result?.reply ? (
        <MessageBubble sender="assistant" label={t('assistant.name')} text={result.reply} isFullWidth />
      ) : null}
      {result && result.outcome !== 'answered' && (
        <Notice
          tone="warning"
          message={t(`assistant.tester.outcomes.${result.outcome}`)}
          action={result.outcome === 'handover' ? addAction : undefined}
        />
      )}
    </Card>
  );
}
