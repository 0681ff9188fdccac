import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireDate, requireNumber, requireSelection } from '@/common/forms/validation';
import { ClassField } from '@/modules/classes';
import { PayerField, type PayerReference } from '@/modules/finance';
import { MaterialsField, type IssuableMaterial } from '@/modules/inventory';
import { PersonField, type PersonReference } from '@/modules/people';
import { TuitionPreview } from './TuitionPreview';

const termsSchema = z.object({
  startDate: requireDate(),
  discountPct: allowBlank(requireNumber({ min: 0, max: 100, maxDecimals: 2 })),
});

const enrolmentFormSchema = termsSchema.extend({
  student: requireSelection<PersonReference>(),
  schoolClass: requireSelection<Schemas['ClassSummary']>(),
  payer: z.custom<PayerReference | null>(),
  materials: z.custom<IssuableMaterial[]>(),
});

interface EnrolmentFormProps {
  student?: PersonReference;
  schoolClass?: Schemas['ClassSummary'];
}

export function EnrolmentForm(presets: EnrolmentFormProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'classes', 'finance']);
  const { getToday, formatDate, formatSlots } = useFormatter();
  const createEnrolment = useApiMutation('post', '/enrolments');
  const form = useAppForm({
    schema: enrolmentFormSchema,
    defaultValues: {
      student: presets.student ?? null,
      schoolClass: presets.schoolClass ?? null,
      startDate: getToday(),
      discountPct: '',
      payer: null,
      materials: [],
    },
    async onSubmit({ student, schoolClass, payer, materials, ...terms }): Promise<void> {
      const materialIds = materials.map((material) => material.id);
      const enrolment = await createEnrolment.mutateAsync({
        body: {
          ...terms,
          studentId: student.id,
          classId: schoolClass.id,
          payerId: payer?.id,
          materialIds,
          expectedAmount,
          expectedMaterialAmounts: materials.map(({ issueCharge }) => issueCharge ?? '0'),
        },
      });
      const messages = [
        t('created.enrolled', { name: student.fullName, className: schoolClass.name }),
        enrolment.tuitionInvoiceId && t('created.invoice'),
        enrolment.contractOutcome !== 'no_template' && t(`created.${enrolment.contractOutcome}`),
      ];
      showToast(messages.filter(Boolean).join(' '));
      goBack();
    },
  });
  const { control } = form;
  const [student, schoolClass, startDate, discountPct] = useWatch({
    control,
    name: ['student', 'schoolClass', 'startDate', 'discountPct'],
  });
  const terms = termsSchema.safeParse({ startDate, discountPct }).data;
  const previewInput = schoolClass && terms ? { body: { ...terms, classId: schoolClass.id } } : null;
  const preview = useApiPreview('/enrolments/preview', previewInput);
  const expectedAmount = preview.isCurrent ? (preview.query.data?.tuition.plan?.total ?? '0') : undefined;
  const isBeforeClass = schoolClass && terms && terms.startDate < schoolClass.startDate;
  const classHint =
    schoolClass &&
    joinDetails(
      formatSlots(schoolClass.slots),
      t('classes:seatsTaken', { studentCount: schoolClass.studentCount, capacity: schoolClass.capacity }),
    );

  return (
    <FormScreen
      form={form}
      title={t('title')}
      submitLabel={t('enrol')}
      isSubmitDisabled={preview.isLoading}
      needsConnection
    >
      <PersonField control={control} name="student" label={t('fields.student')} kind="student" />
      <ClassField
        control={control}
        name="schoolClass"
        label={t('classes:singular')}
        hint={classHint ?? undefined}
      />
      <DateField
        control={control}
        name="startDate"
        label={t('fields.startDate')}
        hint={isBeforeClass ? t('startsWithClass', { date: formatDate(schoolClass.startDate) }) : undefined}
      />
      <TextField
        control={control}
        name="discountPct"
        label={t('fields.discountPct')}
        kind="decimal"
        placeholder="0"
      />
      {student && (
        <PayerField control={control} name="payer" label={t('finance:payer.label')} studentId={student.id} />
      )}
      <MaterialsField
        control={control}
        name="materials"
        label={t('fields.materials')}
        studentId={student?.id}
        classId={schoolClass?.id}
      />
      {schoolClass && terms && <TuitionPreview preview={preview} />}
    </FormScreen>
  );
}
