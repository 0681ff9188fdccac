import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { termsSchema, type Terms } from '../validation/enrolmentForm';
import { TermsFields } from './TermsFields';
import { TuitionPreview } from './TuitionPreview';

interface TermsSheetProps {
  title: string;
  subtitle: string;
  classId: string;
  terms: Terms;
  onChange(terms: Terms): void;
  onClose(): void;
}

/** Edits the terms of an enrolment that is not stored yet. */
export function TermsSheet({ classId, terms, onChange, ...sheetProps }: TermsSheetProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'common']);
  const { formatDecimalInput } = useFormatter();
  const form = useAppForm({
    schema: termsSchema,
    defaultValues: { ...terms, discountPct: formatDecimalInput(terms.discountPct) },
    async onSubmit(editedTerms): Promise<void> {
      onChange(editedTerms);
      sheetProps.onClose();
    },
  });
  const typedTerms = termsSchema.safeParse(useWatch({ control: form.control })).data;
  const preview = useApiPreview(
    '/enrolments/preview',
    typedTerms ? { body: { ...typedTerms, classId } } : null,
  );

  return (
    <FormSheet {...sheetProps} form={form} submitLabel={t('common:done')}>
      <DateField control={form.control} name="startDate" label={t('fields.startDate')} />
      <FormProvider {...form}>
        <TermsFields offer={preview.query.data} />
      </FormProvider>
      <TuitionPreview preview={preview} />
    </FormSheet>
  );
}
