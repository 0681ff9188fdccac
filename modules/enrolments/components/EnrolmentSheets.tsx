import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireDate, requireSelection, requireText } from '@/common/forms/validation';
import { usePermissions } from '@/common/session/usePermissions';
import { ClassField } from '@/modules/classes';

interface EnrolmentSheetProps {
  enrolment: Schemas['Enrolment'];
  onSaved(): unknown;
  onClose(): void;
}

function describeEnrolment({ studentName, className }: Schemas['Enrolment']): string {
  return joinDetails(studentName, className);
}

export function CancelEnrolmentSheet({ enrolment, onSaved, onClose }: EnrolmentSheetProps): ReactElement {
  const { t } = useTranslation('enrolments');
  const canBackdate = usePermissions().hasPermission('debts.reduce');
  const cancelEnrolment = useApiMutation('post', '/enrolments/{id}/cancel');
  const form = useAppForm({
    schema: z.object({ endDate: requireDate(), reason: allowBlank(requireText(300)) }),
    defaultValues: { endDate: useFormatter().getToday(), reason: '' },
    async onSubmit(body) {
      await cancelEnrolment.mutateAsync({ path: { id: enrolment.id }, body });
      showToast(t('cancel.done'));
      await onSaved();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('cancel.title')}
      subtitle={describeEnrolment(enrolment)}
      submitLabel={t('cancel.title')}
      submitVariant="danger"
      onClose={onClose}
    >
      {canBackdate ? (
        <DateField control={form.control} name="endDate" label={t('cancel.endDate')} />
      ) : (
        <Text>{t('cancel.endsToday')}</Text>
      )}
      <TextField control={form.control} name="reason" label={t('cancel.reason')} />
      <Notice message={t('cancel.effect')} />
    </FormSheet>
  );
}

export function TransferSheet({ enrolment, onSaved, onClose }: EnrolmentSheetProps): ReactElement {
  const { t } = useTranslation('enrolments');
  const transferEnrolment = useApiMutation('post', '/enrolments/{id}/transfer');
  const form = useAppForm({
    schema: z.object({ schoolClass: requireSelection<Schemas['ClassSummary']>(), startDate: requireDate() }),
    defaultValues: { schoolClass: null, startDate: useFormatter().getToday() },
    async onSubmit({ schoolClass, startDate }) {
      await transferEnrolment.mutateAsync({
        path: { id: enrolment.id },
        body: { classId: schoolClass.id, startDate },
      });
      showToast(t('movedTo', { className: schoolClass.name }));
      await onSaved();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('transfer.title')}
      subtitle={describeEnrolment(enrolment)}
      submitLabel={t('transfer.submit')}
      onClose={onClose}
    >
      <ClassField control={form.control} name="schoolClass" label={t('transfer.newClass')} />
      <DateField control={form.control} name="startDate" label={t('fields.startDate')} />
      <Notice message={t('transfer.effect', { className: enrolment.className })} />
    </FormSheet>
  );
}

export function StartDateSheet({ enrolment, onClose }: Omit<EnrolmentSheetProps, 'onSaved'>): ReactElement {
  const { t } = useTranslation('enrolments');
  const { formatDate } = useFormatter();
  const updateEnrolment = useApiMutation('patch', '/enrolments/{id}');
  const form = useAppForm({
    schema: z.object({ startDate: requireDate() }),
    defaultValues: { startDate: enrolment.startDate },
    async onSubmit(body, changes) {
      if (!changes) return onClose();
      const { startDate } = await updateEnrolment.mutateAsync({ path: { id: enrolment.id }, body });
      showToast(t('startDate.done', { date: formatDate(startDate) }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('startDate.title')}
      subtitle={describeEnrolment(enrolment)}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="startDate"
        label={t('fields.startDate')}
        hint={t('startDate.hint')}
      />
    </FormSheet>
  );
}
