import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { usePayLabels } from '../hooks/usePayLabels';
import { messageFormSchema } from '../validation/payForms';

/** The line that a query is about. Both fields are null for the whole month. */
export type QuerySubject = Pick<Schemas['PayQuery'], 'lineDescription' | 'lineDate'>;

interface AskQuerySheetProps {
  month: string;
  subject: QuerySubject;
  onClose(): void;
}

export function AskQuerySheet({ month, subject, onClose }: AskQuerySheetProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatQuerySubject } = usePayLabels();
  const createQuery = useApiMutation('post', '/pay-queries');
  const form = useAppForm({
    schema: messageFormSchema,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await createQuery.mutateAsync({ body: { ...subject, month, question: text } });
      showToast(t('query.sent'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('query.ask')}
      subtitle={formatQuerySubject({ ...subject, month })}
      submitLabel={t('query.send')}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('query.question')}
        hint={t('query.hint')}
        autoFocus
      />
    </FormSheet>
  );
}

interface AnswerQuerySheetProps {
  query: Schemas['PayQuery'];
  onClose(): void;
}

export function AnswerQuerySheet({ query, onClose }: AnswerQuerySheetProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatQuerySubject } = usePayLabels();
  const answerQuery = useApiMutation('put', '/pay-queries/{id}/answer');
  const form = useAppForm({
    schema: messageFormSchema,
    defaultValues: { text: query.answer ?? '' },
    async onSubmit({ text }) {
      await answerQuery.mutateAsync({ path: { id: query.id }, body: { answer: text } });
      showToast(t('query.answerSent'));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('query.answerTitle')}
      subtitle={formatQuerySubject(query)}
      submitLabel={t('query.send')}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <Text>{query.question}</Text>
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('query.yourAnswer')}
        autoFocus
      />
    </FormSheet>
  );
}
