import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/useApiMutation';
import { useApiPreview } from '@/common/api/useApiPreview';
import { useApiQuery } from '@/common/api/useApiQuery';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { ChoiceField } from '@/common/forms/ChoiceField';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { PersonField, type PersonReference } from '@/modules/people/components/PersonPicker';
import { InvoiceItemFields } from '../components/InvoiceItemFields';
import { InvoicePlanPreview } from '../components/InvoicePlanPreview';
import { InvoiceTermsFields } from '../components/InvoiceTermsFields';
import {
  blankInvoiceItem,
  defaultInvoiceTerms,
  invoiceFormSchema,
  invoiceKinds,
  invoicePreviewSchema,
} from '../validation/invoiceForm';

function InvoiceForm({ initialStudent }: { initialStudent: PersonReference | null }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const linked = useLocalSearchParams<{ studentId?: string; enrolmentId?: string }>();
  const createInvoice = useApiMutation('post', '/invoices');
  const form = useAppForm({
    schema: invoiceFormSchema,
    defaultValues: {
      ...defaultInvoiceTerms,
      student: initialStudent,
      kind: 'tuition',
      items: [blankInvoiceItem],
    },
    async onSubmit({ student, ...input }) {
      const enrolmentId = student.id === linked.studentId ? linked.enrolmentId : undefined;
      const invoice = await createInvoice.mutateAsync({
        body: { ...input, studentId: student.id, enrolmentId },
      });
      showToast(t('invoice.created', { number: invoice.number }));
      router.replace(`/invoices/${invoice.id}`);
    },
  });
  const { control } = form;
  const body = invoicePreviewSchema.safeParse(useWatch({ control })).data;
  const preview = useApiPreview('/invoices/preview', body ? { body } : null);
  const total = preview.isCurrent ? preview.query.data?.total : undefined;

  return (
    <FormScreen
      title={t('invoice.new')}
      form={form}
      submitLabel={total ? t('invoice.issueAmount', { amount: formatMoney(total) }) : t('invoice.issue')}
      needsConnection
    >
      <FormProvider {...form}>
        <PersonField control={control} name="student" kind="student" label={t('student')} />
        <ChoiceField
          control={control}
          name="kind"
          label={t('invoice.kind')}
          options={invoiceKinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
        <InvoiceItemFields />
        <InvoiceTermsFields />
        <InvoicePlanPreview preview={preview} hasInput={body !== undefined} />
      </FormProvider>
    </FormScreen>
  );
}

function StudentInvoiceForm({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation('finance');
  const studentQuery = useApiQuery('/people/{id}', { path: { id: studentId } });
  return (
    <EditScreenLoader query={studentQuery} title={t('invoice.new')}>
      {({ id, fullName }) => <InvoiceForm initialStudent={{ id, fullName }} />}
    </EditScreenLoader>
  );
}

export function NewInvoiceScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId?: string }>();
  return studentId ? <StudentInvoiceForm studentId={studentId} /> : <InvoiceForm initialStudent={null} />;
}
