import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { useSession } from '@/common/session/useSession';
import { enqueueLessonNotes } from '../offline/outboxActions';
import { lessonNotesFormSchema } from '../validation/lessonNotesForm';

interface LessonNotesSheetProps {
  roster: Schemas['Roster'];
  onClose(): void;
}

export function LessonNotesSheet({ roster, onClose }: LessonNotesSheetProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { user } = useSession();
  const form = useAppForm({
    schema: lessonNotesFormSchema,
    defaultValues: { topic: roster.topic ?? '', note: roster.note ?? '' },
    async onSubmit(_input, changes) {
      if (changes) await enqueueLessonNotes(user, roster, changes);
      onClose();
    },
  });

  return (
    <FormSheet title={t('notes.title')} subtitle={roster.className} form={form} onClose={onClose}>
      <TextField control={form.control} name="topic" label={t('notes.topic')} hint={t('notes.topicHint')} />
      <TextField
        control={form.control}
        name="note"
        kind="paragraph"
        label={t('notes.note')}
        hint={t('notes.noteHint')}
      />
    </FormSheet>
  );
}
