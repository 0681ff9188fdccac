import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { ApiInput, Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireDate, requireSelection, requireTime } from '@/common/forms/validation';
import { PersonField, type PersonReference } from '@/modules/people';
import { RoomField } from '../../rooms/RoomField';
import { requireLessonMinutes, requireRoomName } from '../../validation/classForm';
import { ClashNotices } from './ClashNotices';
import { LessonTimeFields } from './LessonTimeFields';

type LessonInput = ApiInput<'post', '/classes/{id}/lessons'>['body'];

const lessonFormSchema = z
  .object({
    date: requireDate(),
    start: requireTime(),
    minutes: requireLessonMinutes(),
    room: allowBlank(requireRoomName()),
    teacher: requireSelection<PersonReference>(),
  })
  .transform(({ teacher, ...occurrence }): LessonInput => ({ ...occurrence, teacherId: teacher.id }));

interface LessonFormSheetProps {
  title: string;
  subtitle: string;
  submitLabel: string;
  fields: 'time' | 'teacher' | 'all';
  lesson: Pick<
    Schemas['Lesson'],
    'classId' | 'date' | 'start' | 'minutes' | 'room' | 'teacherId' | 'teacherName'
  >;
  onSubmit(input: LessonInput, changes: FormChanges<LessonInput>): Promise<void>;
  onClose(): void;
}

function LessonWarnings({ classId, input }: { classId: string; input: LessonInput }): ReactElement | null {
  const { t } = useTranslation('classes');
  const { formatDate } = useFormatter();
  const warnings = useApiQuery('/classes/{id}/lesson-warnings', { path: { id: classId }, query: input }).data;
  if (!warnings) return null;
  return (
    <>
      {warnings.holidayName ? (
        <Notice tone="warning" message={t('calendar.clash.holiday', { name: warnings.holidayName })} />
      ) : null}
      {warnings.exceededEndDate ? (
        <Notice
          tone="warning"
          message={t('calendar.clash.afterLastDay', { date: formatDate(warnings.exceededEndDate) })}
        />
      ) : null}
      <ClashNotices clashes={warnings.clashes} />
    </>
  );
}

export function LessonFormSheet({
  fields,
  lesson,
  onSubmit,
  ...sheetProps
}: LessonFormSheetProps): ReactElement {
  const { t } = useTranslation('classes');
  const form = useAppForm({
    schema: lessonFormSchema,
    defaultValues: {
      date: lesson.date,
      start: lesson.start,
      minutes: String(lesson.minutes),
      room: lesson.room ?? '',
      teacher: { id: lesson.teacherId, fullName: lesson.teacherName },
    },
    onSubmit,
  });
  const { control } = form;
  const input = lessonFormSchema.safeParse(useWatch({ control })).data;

  return (
    <FormSheet form={form} {...sheetProps}>
      {fields !== 'teacher' && (
        <>
          <DateField control={control} name="date" label={t('calendar.fields.date')} />
          <LessonTimeFields control={control} startName="start" minutesName="minutes" />
          <RoomField control={control} name="room" />
        </>
      )}
      {fields !== 'time' && (
        <PersonField control={control} name="teacher" label={t('calendar.fields.teacher')} kind="teacher" />
      )}
      {input && <LessonWarnings classId={lesson.classId} input={input} />}
    </FormSheet>
  );
}
