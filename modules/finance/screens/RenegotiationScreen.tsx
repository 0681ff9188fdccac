import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FormScreen } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { useAppForm } from '@/common/forms/useAppForm';
import { usePermissions } from '@/common/session/usePermissions';
import { InvoicePlanPreview } from '../components/invoices/InvoicePlanPreview';
import { DiscountField, InstallmentPlanFields } from '../components/invoices/InvoiceTermsFields';
import { isPositiveAmount } from '../invoiceLabels';
import { defaultInvoiceTerms, renegotiationFormSchema } from '../validation/invoiceForm';

function RenegotiationForm({ invoice }: { invoice: Schemas['Invoice'] }): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const canReduceDebt = usePermissions().hasPermission('debts.reduce');
  const path = { id: invoice.id };
  const outstandingCount = invoice.installments.filter((installment) => installment.outstanding).length;
  const renegotiateInvoice = useApiMutation('post', '/invoices/{id}/renegotiate');
  const form = useAppForm({
    schema: renegotiationFormSchema,
    defaultValues: {
      ...defaultInvoiceTerms,
      installmentCount: String(outstandingCount || 1),
      waiveLateFees: false,
    },
    async onSubmit(values): Promise<void> {
      const body = { ...values, expectedAmount: total };
      const newInvoice = await renegotiateInvoice.mutateAsync({ path, body });
      showToast(t('invoice.created', { number: newInvoice.number }));
      router.replace(`/invoices/${newInvoice.id}`);
    },
  });
  const terms = renegotiationFormSchema.safeParse(useWatch({ control: form.control })).data;
  const preview = useApiPreview('/invoices/{id}/renegotiation-preview', terms ? { path, body: terms } : null);
  const total = preview.isCurrent ? preview.query.data?.total : undefined;

  return (
    <FormScreen
      title={t('renegotiation.title')}
      subtitle={invoice.studentName}
      form={form}
      submitLabel={
        total ? t('renegotiation.submit', { amount: formatMoney(total) }) : t('renegotiation.title')
      }
      isSubmitDisabled={preview.isLoading}
      needsConnection
    >
      <Notice
        message={t('renegotiation.effect', {
          number: invoice.number,
          amount: formatMoney(invoice.amountDue),
        })}
      />
      {canReduceDebt && isPositiveAmount(invoice.lateFee) && (
        <SwitchField
          control={form.control}
          name="waiveLateFees"
          label={t('renegotiation.waiveLateFees')}
          hint={formatMoney(invoice.lateFee)}
        />
      )}
      <FormProvider {...form}>
        {canReduceDebt && <DiscountField />}
        <InstallmentPlanFields />
      </FormProvider>
      <InvoicePlanPreview preview={preview} hasInput={terms !== undefined} />
    </FormScreen>
  );
}

export function RenegotiationScreen(): ReactElement {
  const { t } = useTranslation('finance');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditScreenLoader
      query={useApiQuery('/invoices/{id}', { path: { id } })}
      title={t('renegotiation.title')}
    >
      {(invoice) => <RenegotiationForm invoice={invoice} />}
    </EditScreenLoader>
  );
}
