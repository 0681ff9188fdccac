import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { getServerTime } from '@/common/api/serverClock';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';

interface CancelLessonSheetProps {
  lesson: Schemas['Lesson'];
  subtitle: string;
  onClose(): void;
}

export function CancelLessonSheet({ lesson, subtitle, onClose }: CancelLessonSheetProps): ReactElement {
  const { t } = useTranslation('classes');
  const { formatDate } = useFormatter();
  const slot = useApiQuery(
    '/classes/{id}/replacement-slot',
    { path: { id: lesson.classId } },
    { enabled: !lesson.isPrivate },
  ).data;
  const cancelLesson = useApiMutation('post', '/lessons/{id}/cancel');
  const form = useAppForm({
    schema: z.object({ addReplacement: z.boolean() }),
    defaultValues: { addReplacement: false },
    async onSubmit(body) {
      const { replacement } = await cancelLesson.mutateAsync({ path: { id: lesson.id }, body });
      showToast(
        replacement
          ? t('calendar.cancel.replaced', { date: formatDate(replacement.date) })
          : t('calendar.cancel.done'),
      );
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('calendar.cancel.title')}
      subtitle={subtitle}
      submitLabel={t('calendar.cancel.title')}
      submitVariant="danger"
      onClose={onClose}
    >
      <Notice
        message={t(lesson.status === 'held' ? 'calendar.cancel.heldEffect' : 'calendar.cancel.effect')}
      />
      {new Date(lesson.endsAt) > getServerTime() && (
        <Notice tone="primary" icon="notifications-outline" message={t('calendar.cancel.notifies')} />
      )}
      {!lesson.isPrivate && (
        <SwitchField
          control={form.control}
          name="addReplacement"
          label={t('calendar.cancel.addReplacement')}
          hint={
            slot &&
            t('calendar.cancel.replacementHint', {
              date: formatDate(slot.date, 'weekday'),
              start: slot.start,
            })
          }
        />
      )}
    </FormSheet>
  );
}
