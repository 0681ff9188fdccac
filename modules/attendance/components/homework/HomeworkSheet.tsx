import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { SelectField } from '@/common/forms/SelectField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { useSession } from '@/common/session/useSession';
import { listQueuedFiles } from '../../offline/applyHomework';
import { enqueueHomework } from '../../offline/outboxActions';
import { useOutbox } from '../../offline/outboxStore';
import { homeworkFormSchema } from '../../validation/homeworkForm';
import { HomeworkAttachments } from './HomeworkAttachments';

interface HomeworkSheetProps {
  roster: Schemas['Roster'];
  onClose(): void;
}

export function HomeworkSheet({ roster, onClose }: HomeworkSheetProps): ReactElement {
  const { t } = useTranslation(['homework', 'attendance', 'common']);
  const { formatRelativeDate } = useFormatter();
  const { user } = useSession();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { homework, nextLessons } = roster;
  const queuedFiles = listQueuedFiles(useOutbox(), roster.id);
  const [initialFiles] = useState([
    ...(homework?.files ?? []).map(({ id, title, fileName }) => ({ fileId: id, name: fileName ?? title })),
    ...queuedFiles.map(({ key, name }) => ({ fileId: key, name })),
  ]);
  const storedDueLessons = homework?.dueLesson ? [homework.dueLesson] : [];
  const dueLessons = [
    ...nextLessons,
    ...storedDueLessons.filter(({ id }) => !nextLessons.some((next) => next.id === id)),
  ];

  const form = useAppForm({
    schema: homeworkFormSchema,
    defaultValues: {
      text: homework?.text ?? '',
      dueLessonId: (homework?.dueLesson ?? nextLessons[0])?.id ?? null,
      links: (homework?.links ?? []).map((url) => ({ url })),
      files: initialFiles,
    },
    async onSubmit({ text, dueLessonId, links, files }) {
      const keptFileIds = new Set(files.map(({ fileId }) => fileId));
      const edit = {
        text,
        links: links.flatMap(({ url }) => url ?? []),
        dueLesson: dueLessons.find(({ id }) => id === dueLessonId) ?? null,
        removedFileIds: initialFiles.map(({ fileId }) => fileId).filter((id) => !keptFileIds.has(id)),
      };
      await enqueueHomework(
        user,
        roster,
        edit,
        files.flatMap(({ pickedFile }) => pickedFile ?? []),
      );
      showToast(t(isOnline ? 'form.saved' : 'attendance:savedOffline'));
      onClose();
    },
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) await enqueueHomework(user, roster, null).then(onClose, showErrorToast);
  }

  return (
    <FormSheet title={t('title')} subtitle={roster.className} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="text"
        kind="paragraph"
        label={t('form.text')}
        hint={t('form.textHint')}
        autoFocus={!homework}
      />
      <SelectField
        control={form.control}
        name="dueLessonId"
        label={t('form.due')}
        placeholder={t('form.nextLesson')}
        disabled={dueLessons.length === 0}
        options={dueLessons.map(({ id, date, start }) => ({
          value: id,
          label: joinDetails(formatRelativeDate(date), start),
        }))}
      />
      <HomeworkAttachments control={form.control} />
      {homework && <Button label={t('removal.label')} variant="text" size="small" onPress={confirmRemoval} />}
    </FormSheet>
  );
}
