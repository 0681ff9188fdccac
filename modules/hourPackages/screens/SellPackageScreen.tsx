import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { EditScreenLoader } from '@/common/forms/EditScreenLoader';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormScreen } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { useDebouncedValue } from '@/common/hooks/useDebouncedValue';
import { InvoicePlanCard, isPositiveAmount, PayerField, PreviewView } from '@/modules/finance';
import { PersonField } from '@/modules/people';
import { invoiceTermsSchema, packageMinutesSchema, saleFormSchema } from '../validation/packageForms';

const DEFAULT_HOURS = 10;
const DEFAULTS_PATH = '/students/{id}/hour-package-defaults';

interface SaleFormProps {
  studentId: string;
  defaults: Schemas['HourPackageDefaults'];
}

function SaleForm({ studentId, defaults }: SaleFormProps): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { formatDecimalInput, formatMoney } = useFormatter();
  const sellPackage = useApiMutation('post', '/hour-packages');
  const form = useAppForm({
    schema: saleFormSchema,
    defaultValues: {
      hours: String(DEFAULT_HOURS),
      teacher: defaults.teacher,
      price: formatDecimalInput(defaults.price),
      installmentCount: '1',
      payer: null,
      expiresOn: '',
    },
    async onSubmit(sale) {
      const { id, invoice } = await sellPackage.mutateAsync({ body: { ...sale, studentId } });
      showToast(invoice ? t('sell.invoiced', { number: invoice.number }) : t('sell.done'));
      router.replace(`/hour-packages/${id}`);
    },
  });
  const { control, resetField } = form;
  const values = useWatch({ control });

  // The suggested price follows the hours until the user types a price.
  const minutes = useDebouncedValue(packageMinutesSchema.safeParse(values.hours).data ?? DEFAULT_HOURS * 60);
  const suggestion = useApiQuery(DEFAULTS_PATH, { path: { id: studentId }, query: { minutes } }).data?.price;
  const suggestedPrice = formatDecimalInput(suggestion);
  const isPriceTyped = form.formState.dirtyFields.price;
  useEffect(() => {
    if (suggestedPrice && !isPriceTyped) resetField('price', { defaultValue: suggestedPrice });
  }, [suggestedPrice, isPriceTyped, resetField]);

  const terms = invoiceTermsSchema.safeParse(values).data;
  const isInvoiced = terms !== undefined && isPositiveAmount(terms.price);
  const preview = useApiPreview(
    '/invoices/preview',
    isInvoiced
      ? {
          body: {
            items: [{ quantity: 1, unitPrice: terms.price }],
            installmentCount: terms.installmentCount,
          },
        }
      : null,
  );

  return (
    <FormScreen
      form={form}
      title={t('sell.title')}
      subtitle={defaults.studentName}
      submitLabel={
        isInvoiced ? t('sell.submitWithInvoice', { amount: formatMoney(terms.price) }) : t('sell.submit')
      }
      needsConnection
    >
      <FieldRow>
        <TextField control={control} name="hours" label={t('fields.hours')} kind="decimal" />
        <MoneyField control={control} name="price" label={t('fields.price')} />
      </FieldRow>
      <PersonField control={control} name="teacher" label={t('fields.teacher')} kind="teacher" />
      <PayerField control={control} name="payer" label={t('fields.payer')} studentId={studentId} />
      <TextField control={control} name="installmentCount" label={t('fields.installments')} kind="integer" />
      <DateField control={control} name="expiresOn" label={t('fields.optionalExpiry')} />
      {isInvoiced && <PreviewView preview={preview}>{(plan) => <InvoicePlanCard plan={plan} />}</PreviewView>}
      {terms && !isInvoiced && <Notice message={t('sell.free')} />}
    </FormScreen>
  );
}

export function SellPackageScreen(): ReactElement {
  const { t } = useTranslation('hourPackages');
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const query = useApiQuery(DEFAULTS_PATH, {
    path: { id: studentId },
    query: { minutes: DEFAULT_HOURS * 60 },
  });
  return (
    <EditScreenLoader query={query} title={t('sell.title')}>
      {(defaults) => <SaleForm studentId={studentId} defaults={defaults} />}
    </EditScreenLoader>
  );
}
