import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { goBack } from '@/common/components/layout/ScreenHeader';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';
import { ClassField } from '@/modules/classes';
import { PayerField, PreviewView } from '@/modules/finance';
import { MaterialsField } from '@/modules/inventory';
import { PersonField, type PersonReference } from '@/modules/people';
import { SeatAvailability } from '../holds/SeatAvailability';
import { useJoinWaitingList } from '../holds/useJoinWaitingList';
import { useFirstPayment } from '../hooks/useFirstPayment';
import { createDefaultTerms, enrolmentFormSchema, termsSchema } from '../validation/enrolmentForm';
import { EnrolmentWarnings } from './EnrolmentWarnings';
import { FirstPaymentCard, PaymentChoiceField } from './FirstPayment';
import { TermsFields } from './TermsFields';
import { TuitionPreview } from './TuitionPreview';

interface EnrolmentFormProps {
  student?: PersonReference;
  schoolClass?: Schemas['ClassSummary'];
}

export function EnrolmentForm(presets: EnrolmentFormProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'classes', 'finance', 'seatHolds']);
  const { formatDate, formatMoney, formatSlots } = useFormatter();
  const createEnrolment = useApiMutation('post', '/enrolments');
  const joining = useJoinWaitingList(goBack);
  const form = useAppForm({
    schema: enrolmentFormSchema,
    defaultValues: {
      student: presets.student ?? null,
      schoolClass: presets.schoolClass ?? null,
      ...createDefaultTerms(),
      discountPct: '',
      overridesWaitingList: false,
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
          ...expectedAmounts,
          firstPayment: firstPayment.input,
          expectedMaterialAmounts: materials.map(({ issueCharge }) => issueCharge ?? '0'),
        },
      });
      const messages = [
        t('created.enrolled', { name: student.fullName, className: schoolClass.name }),
        enrolment.tuitionInvoiceId && t('created.invoice'),
        enrolment.receiptId && t('firstPayment.taken'),
        enrolment.contractOutcome !== 'no_template' && t(`created.${enrolment.contractOutcome}`),
      ];
      showToast(messages.filter(Boolean).join(' '));
      goBack();
    },
  });
  const { control } = form;
  const [student, schoolClass] = useWatch({ control, name: ['student', 'schoolClass'] });
  const terms = termsSchema.safeParse(useWatch({ control })).data;
  const previewInput =
    schoolClass && terms ? { body: { ...terms, classId: schoolClass.id, studentId: student?.id } } : null;
  const preview = useApiPreview('/enrolments/preview', previewInput);
  const offer = preview.query.data;
  const expectedAmounts = preview.isCurrent &&
    offer && {
      expectedAmount: offer.tuition.plan?.total ?? '0',
      expectedAgreedTotal: offer.agreedPlan?.total ?? '0',
      expectedEnrolmentFee: offer.terms.enrolmentFee ?? '0',
    };
  const [payer, materials, overridesWaitingList] = useWatch({
    control,
    name: ['payer', 'materials', 'overridesWaitingList'],
  });
  const hasCharge =
    offer?.tuition.outcome === 'invoice' ||
    Boolean(offer?.terms.enrolmentFee) ||
    materials.some(({ issueCharge }) => issueCharge !== null);
  const chargedEnrolment =
    hasCharge && student && previewInput
      ? {
          ...previewInput.body,
          studentId: student.id,
          payerId: payer?.id,
          overridesWaitingList,
          materialIds: materials.map(({ id }) => id),
        }
      : null;
  const firstPayment = useFirstPayment(chargedEnrolment);
  const isBeforeClass = schoolClass && terms && terms.startDate < schoolClass.startDate;
  const classHint =
    schoolClass &&
    joinDetails(
      formatSlots(schoolClass.slots),
      t('classes:seatsTaken', {
        studentCount: schoolClass.studentCount + schoolClass.heldSeatCount,
        capacity: schoolClass.capacity,
      }),
    );

  return (
    <FormScreen
      form={{ ...form, hasUnsavedChanges: form.hasUnsavedChanges && !joining.isPending }}
      title={t('title')}
      submitLabel={
        firstPayment.input
          ? t('firstPayment.submit', { amount: formatMoney(firstPayment.input.expectedAmount) })
          : t('enrol')
      }
      isSubmitDisabled={preview.isLoading || firstPayment.isPending}
      needsConnection
    >
      <PersonField control={control} name="student" label={t('fields.student')} kind="student" />
      <ClassField
        control={control}
        name="schoolClass"
        label={t('classes:singular')}
        hint={classHint ?? undefined}
      />
      {schoolClass && (
        <SeatAvailability
          schoolClass={schoolClass}
          studentId={student?.id}
          renderOverride={(name) => (
            <SwitchField
              control={control}
              name="overridesWaitingList"
              label={t('seatHolds:form.override')}
              hint={t('seatHolds:form.overrideHint', { name })}
            />
          )}
          joining={joining}
        />
      )}
      {offer && <EnrolmentWarnings offer={offer} />}
      <DateField
        control={control}
        name="startDate"
        label={t('fields.startDate')}
        hint={isBeforeClass ? t('startsWithClass', { date: formatDate(schoolClass.startDate) }) : undefined}
      />
      <FormProvider {...form}>
        <TermsFields offer={offer} />
      </FormProvider>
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
      {chargedEnrolment && (
        <PaymentChoiceField value={firstPayment.choice} onChange={firstPayment.setChoice} />
      )}
      {firstPayment.preview && (
        <PreviewView preview={firstPayment.preview}>
          {(payment) => <FirstPaymentCard payment={payment} />}
        </PreviewView>
      )}
    </FormScreen>
  );
}
