import { useState, type ReactElement } from 'react';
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
  const [original] = useState(roster);
  const form = useAppForm({
    schema: lessonNotesFormSchema,
    defaultValues: { topic: original.topic ?? '', note: original.note ?? '' },
    async onSubmit({ topic, note }) {
      // An unchanged field is left out, so that a cached value does not replace a colleague's edit.
      const changes = { ...(topic !== original.topic && { topic }), ...(note !== original.note && { note }) };
      if (Object.keys(changes).length > 0) await enqueueLessonNotes(user, roster, changes);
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
