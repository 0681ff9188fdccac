import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { PersonField, type PersonReference } from '@/modules/people';
import { EnrolmentSuggestions } from '../components/invoices/EnrolmentSuggestions';
import { InvoiceItemFields } from '../components/invoices/InvoiceItemFields';
import { InvoicePlanPreview } from '../components/invoices/InvoicePlanPreview';
import { DiscountField, InstallmentPlanFields } from '../components/invoices/InvoiceTermsFields';
import { PayerField } from '../components/payers/PayerField';
import {
  blankInvoiceItem,
  defaultInvoiceTerms,
  invoiceFormSchema,
  invoiceKinds,
  invoicePreviewSchema,
  toTuitionValues,
} from '../validation/invoiceForm';

interface InvoiceFormProps {
  initialStudent: PersonReference | null;
  initialEnrolment?: Schemas['UninvoicedEnrolment'];
}

function InvoiceForm({ initialStudent, initialEnrolment }: InvoiceFormProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const params = useLocalSearchParams<{ studentId?: string; enrolmentId?: string }>();
  // The link applies only while the form's student is the enrolment's.
  const [link, setLink] = useState({ ...params, payerName: initialEnrolment?.payerName });
  const createInvoice = useApiMutation('post', '/invoices');
  const form = useAppForm({
    schema: invoiceFormSchema,
    defaultValues: {
      ...defaultInvoiceTerms,
      student: initialStudent,
      payer: null,
      kind: 'tuition',
      items: [blankInvoiceItem],
      ...(initialEnrolment && toTuitionValues(initialEnrolment)),
    },
    async onSubmit({ student, payer, ...input }) {
      const enrolmentId = student.id === link.studentId ? link.enrolmentId : undefined;
      const invoice = await createInvoice.mutateAsync({
        body: { ...input, studentId: student.id, payerId: payer?.id, enrolmentId },
      });
      showToast(t('invoice.created', { number: invoice.number }));
      router.replace(`/invoices/${invoice.id}`);
    },
  });
  const { control } = form;
  const studentId = useWatch({ control, name: 'student' })?.id;
  const enrolmentPayerName = studentId === link.studentId ? link.payerName : null;
  const linkedEnrolmentId = studentId === link.studentId ? link.enrolmentId : undefined;
  const body = invoicePreviewSchema.safeParse(useWatch({ control })).data;
  const preview = useApiPreview(
    '/invoices/preview',
    body ? { body: { ...body, enrolmentId: linkedEnrolmentId } } : null,
  );
  const total = preview.isCurrent ? preview.query.data?.total : undefined;

  function selectEnrolment(enrolment: Schemas['UninvoicedEnrolment'] | undefined): void {
    setLink({ studentId, enrolmentId: enrolment?.id, payerName: enrolment?.payerName });
    if (enrolment)
      form.reset({ ...form.getValues(), ...toTuitionValues(enrolment) }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t('invoice.new')}
      form={form}
      submitLabel={total ? t('invoice.issueAmount', { amount: formatMoney(total) }) : t('invoice.issue')}
      needsConnection
    >
      <FormProvider {...form}>
        <PersonField control={control} name="student" kind="student" label={t('student')} />
        {studentId ? (
          <>
            <EnrolmentSuggestions
              studentId={studentId}
              selectedId={link.enrolmentId}
              onSelect={selectEnrolment}
            />
            <PayerField
              control={control}
              name="payer"
              label={t('payer.label')}
              studentId={studentId}
              placeholder={enrolmentPayerName ?? undefined}
            />
          </>
        ) : null}
        <ChoiceField
          control={control}
          name="kind"
          label={t('invoice.kind')}
          options={invoiceKinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
        <InvoiceItemFields />
        <DiscountField />
        <InstallmentPlanFields />
        <InvoicePlanPreview preview={preview} hasInput={body !== undefined} />
      </FormProvider>
    </FormScreen>
  );
}

function StudentInvoiceForm({
  studentId,
  enrolmentId,
}: {
  studentId: string;
  enrolmentId?: string;
}): ReactElement {
  const { t } = useTranslation('finance');
  const path = { id: studentId };
  const studentQuery = useApiQuery('/people/{id}', { path });
  const enrolmentsQuery = useApiQuery('/students/{id}/uninvoiced-enrolments', { path });
  return (
    <EditScreenLoader query={studentQuery} title={t('invoice.new')}>
      {({ id, fullName }) => (
        <EditScreenLoader query={enrolmentsQuery} title={t('invoice.new')}>
          {({ items }) => (
            <InvoiceForm
              initialStudent={{ id, fullName }}
              initialEnrolment={items.find((enrolment) => enrolment.id === enrolmentId)}
            />
          )}
        </EditScreenLoader>
      )}
    </EditScreenLoader>
  );
}

export function NewInvoiceScreen(): ReactElement {
  const { studentId, enrolmentId } = useLocalSearchParams<{ studentId?: string; enrolmentId?: string }>();
  return studentId ? (
    <StudentInvoiceForm studentId={studentId} enrolmentId={enrolmentId} />
  ) : (
    <InvoiceForm initialStudent={null} />
  );
}
