import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { FieldRow } from '@/common/forms/FieldRow';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useUndoableRemoval } from '@/common/forms/useUndoableRemoval';
import { blankInvoiceItem, MAX_ITEM_COUNT, type InvoiceFormValues } from '../../validation/invoiceForm';

/** The items of the invoice form in the enclosing FormProvider. */
export function InvoiceItemFields(): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { control } = useFormContext<InvoiceFormValues>();
  const { fields, append, insert, remove } = useFieldArray({ control, name: 'items' });
  const removeRow = useUndoableRemoval({ rows: useWatch({ control, name: 'items' }), insert, remove });
  return (
    <Section
      title={t('items.title')}
      action={{
        label: t('items.add'),
        disabled: fields.length >= MAX_ITEM_COUNT,
        onPress: () => append(blankInvoiceItem),
      }}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`items.${index}.description`}
            label={t('items.description')}
            labelAction={
              fields.length > 1 && {
                label: t('common:remove'),
                ignoresDoubleTap: true,
                onPress: () => removeRow(index),
              }
            }
          />
          <FieldRow>
            <TextField
              control={control}
              name={`items.${index}.quantity`}
              kind="integer"
              label={t('items.quantity')}
            />

            <MoneyField control={control} name={`items.${index}.unitPrice`} label={t('items.unitPrice')} />
          </FieldRow>
        </Card>
      ))}
    </Section>
  );
}
