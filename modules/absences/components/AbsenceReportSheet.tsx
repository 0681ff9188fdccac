import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { useStudentLabel } from '../hooks/useStudentLabel';

const reasons = ['sick', 'travel', 'school', 'other'] as const;
const reportSchema = z.object({ reason: z.string().pipe(z.enum(reasons, 'required')) });

type Lesson = Schemas['ReportableLesson'];

function MakeUpNotice({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation('absences');
  const { formatDate } = useFormatter();
  const { makeUpExpiresOn, makeUpNoticeHours, hasBookedMakeUp, reportedAbsence } = lesson;
  if (hasBookedMakeUp) return <Notice message={t('report.hasMakeUp')} />;
  if (makeUpExpiresOn) {
    const message = t('report.earnsMakeUp', { date: formatDate(makeUpExpiresOn) });
    return <Notice tone="success" icon="swap-horizontal" message={message} />;
  }
  if (!makeUpNoticeHours || reportedAbsence) return <Notice message={t('report.countsAsAbsence')} />;
  return <Notice tone="warning" message={t('report.tooLate', { count: makeUpNoticeHours })} />;
}

interface AbsenceReportSheetProps {
  lesson: Lesson;
  /** Called after a first report that earned a make-up. */
  onEarnMakeUp(): void;
  onClose(): void;
}

export function AbsenceReportSheet({ lesson, onEarnMakeUp, onClose }: AbsenceReportSheetProps): ReactElement {
  const { t } = useTranslation('absences');
  const { formatRelativeDate } = useFormatter();
  const studentLabel = useStudentLabel()(lesson);
  const { reportedAbsence } = lesson;
  const path = { id: lesson.studentId, lessonId: lesson.lessonId };
  const reportAbsence = useApiMutation('put', '/students/{id}/absences/{lessonId}');
  const withdrawReport = useApiMutation('delete', '/students/{id}/absences/{lessonId}', {
    onSuccess() {
      showToast(t('report.withdrawn'));
      onClose();
    },
    onError: showErrorToast,
  });
  const form = useAppForm({
    schema: reportSchema,
    defaultValues: { reason: reportedAbsence?.reason ?? '' },
    async onSubmit(body) {
      await reportAbsence.mutateAsync({ path, body });
      showToast(t('report.done'));
      if (!reportedAbsence && lesson.makeUpExpiresOn) closeSheetThen(onClose, onEarnMakeUp);
      else onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(reportedAbsence ? 'report.reportedTitle' : 'report.action')}
      subtitle={joinDetails(studentLabel, lesson.className, formatRelativeDate(lesson.date), lesson.start)}
      submitLabel={reportedAbsence ? undefined : t('report.submit')}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={reasons.map((value) => ({ value, label: t(`reasons.${value}`) }))}
      />
      <MakeUpNotice lesson={lesson} />
      {reportedAbsence && (
        <Button
          variant="tonal"
          icon="arrow-undo-outline"
          label={t('report.withdraw')}
          needsConnection
          isLoading={withdrawReport.isPending}
          onPress={() => withdrawReport.mutate({ path })}
        />
      )}
    </FormSheet>
  );
}
