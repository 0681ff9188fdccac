import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireEmail, requireText } from '@/common/forms/validation';

const companySchema = z.object({
  name: requireText(200),
  taxId: allowBlank(requireText(40)),
  orderNumber: allowBlank(requireText(60)),
  contactName: allowBlank(requireText(200)),
  email: allowBlank(requireEmail()),
  phone: allowBlank(requireText(40)),
  whatsappOptOut: z.boolean(),
});

interface CompanySheetProps {
  /** Without it, the sheet creates a company. */
  company?: Schemas['Payer'];
  onSaved(company: Schemas['Payer']): void;
  onClose(): void;
}

/** A sheet, so that a company can also be created in the middle of an invoice or an enrolment. */
export function CompanySheet({ company, onSaved, onClose }: CompanySheetProps): ReactElement {
  const { t } = useTranslation('finance');
  const createCompany = useApiMutation('post', '/payers');
  const updateCompany = useApiMutation('patch', '/payers/{id}');
  const form = useAppForm({
    schema: companySchema,
    defaultValues: {
      name: company?.name ?? '',
      taxId: company?.taxId ?? '',
      orderNumber: company?.orderNumber ?? '',
      contactName: company?.contactName ?? '',
      email: company?.email ?? '',
      phone: company?.phone ?? '',
      whatsappOptOut: company?.whatsappOptOut ?? false,
    },
    async onSubmit(body, changes) {
      if (!changes) return onClose();
      const savedCompany = company
        ? await updateCompany.mutateAsync({ path: { id: company.id }, body: changes })
        : await createCompany.mutateAsync({ body });
      showToast(t('company.saved'));
      onSaved(savedCompany);
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={t(company ? 'company.edit' : 'company.new')}
      subtitle={t('company.requiredFields')}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <TextField control={control} name="name" kind="name" label={t('company.name')} autoFocus={!company} />
      <TextField control={control} name="taxId" kind="code" label={t('company.taxId')} />
      <TextField
        control={control}
        name="orderNumber"
        kind="code"
        label={t('company.orderNumber')}
        hint={t('company.orderNumberHint')}
      />
      <TextField control={control} name="contactName" kind="name" label={t('company.contactName')} />
      <TextField control={control} name="email" kind="email" label={t('company.email')} />
      <TextField control={control} name="phone" kind="phone" label={t('company.phone')} enterKeyHint="done" />
      <SwitchField control={control} name="whatsappOptOut" label={t('company.whatsappOptOut')} />
    </FormSheet>
  );
}
