import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getFieldErrors } from '@/common/api/ApiError';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { Notice } from '@/common/components/content/Notice';
import { Column } from '@/common/components/layout/Layout';
import { getFieldErrorMessage } from '@/common/feedback/getErrorMessage';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { scheduleFields } from '../validation/classForm';
import { ClashNotices } from './calendar/ClashNotices';
import type { ClassFormControl } from './SlotFields';

const scheduleSchema = z.object(scheduleFields);

interface SchedulePreviewProps {
  control: ClassFormControl;
  /** The class that is being edited. */
  classId?: string;
}

/** The lessons that the form's schedule gives, and its clashes with other classes. */
export function SchedulePreview({ control, classId }: SchedulePreviewProps): ReactElement | null {
  const { t } = useTranslation('classes');
  const { formatNumber } = useFormatter();
  const values = useWatch({ control });
  const schedule = scheduleSchema.safeParse(values).data;
  const { query } = useApiPreview(
    '/classes/preview',
    schedule ? { body: { ...schedule, classId, teacherId: values.teacher?.id, room: values.room } } : null,
  );
  const { data: preview, error } = query;
  if (!schedule) return null;

  const slotError = getFieldErrors(error).find(({ field }) => field === 'slots');
  const errorReason = preview?.lessonCount === 0 ? 'no_lessons' : slotError?.reason;
  if (errorReason) return <Notice tone="error" message={getFieldErrorMessage(errorReason)} />;
  if (!preview) return null;

  const summary = joinDetails(
    t('form.lessons', { count: preview.lessonCount }),
    t('form.hours', { hours: formatNumber(preview.totalMinutes / 60, 1) }),
    preview.holidayLessonCount > 0 && t('form.skipped', { count: preview.holidayLessonCount }),
  );
  return (
    <Column gap="sm">
      <Notice icon="calendar-outline" message={summary} />
      <ClashNotices clashes={preview.clashes} />
    </Column>
  );
}
