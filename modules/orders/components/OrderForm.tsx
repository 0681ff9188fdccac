import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ApiInput, Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { EmptyState } from '@/common/feedback/EmptyState';
import type { FormChanges } from '@/common/forms/formChanges';
import { FormScreen } from '@/common/forms/FormScreen';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { useUndoableRemoval } from '@/common/forms/useUndoableRemoval';
import { allowBlank, requireText } from '@/common/forms/validation';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { materialFormats, requireCopyCount } from '@/modules/inventory';
import { BookLineCard } from './BookLineCard';
import { CataloguePickerSheet, type CatalogueBook } from './CataloguePickerSheet';

export type OrderInput = ApiInput<'post', '/orders'>['body'];

const schema = z.object({
  lines: z.array(
    z
      .object({
        catalogueItemId: z.string(),
        title: z.string(),
        format: z.enum(materialFormats),
        qty: requireCopyCount(),
      })
      .transform(({ catalogueItemId, qty }) => ({ catalogueItemId, qty })),
  ),
  note: allowBlank(requireText(500)),
});

interface OrderFormProps {
  title: string;
  order?: Schemas['Order'];
  onSubmit(input: OrderInput, changes: FormChanges<OrderInput>): Promise<void>;
}

export function OrderForm({ title, order, onSubmit }: OrderFormProps): ReactElement {
  const { t } = useTranslation(['orders', 'inventory', 'common']);
  const picker = useDisclosure();
  const form = useAppForm({
    schema,
    defaultValues: {
      lines: order?.lines.map((line) => ({ ...line, qty: String(line.qty) })) ?? [],
      note: order?.note ?? '',
    },
    onSubmit,
  });
  const { control } = form;
  const { fields: lines, append, insert, remove } = useFieldArray({ control, name: 'lines' });
  const removeRow = useUndoableRemoval({ rows: useWatch({ control, name: 'lines' }), insert, remove });
  const selectedIds = lines.map((line) => line.catalogueItemId);
  const hasLines = lines.length > 0;

  function toggleBook(book: CatalogueBook): void {
    const index = selectedIds.indexOf(book.catalogueItemId);
    if (index >= 0) remove(index);
    else append({ ...book, qty: '1' }, { shouldFocus: false });
  }

  return (
    <FormScreen
      title={title}
      form={hasLines ? form : { ...form, submit: async () => picker.open() }}
      submitLabel={t(hasLines ? 'form.saveDraft' : 'form.chooseBooks')}
      needsConnection
    >
      {!hasLines && <EmptyState icon="book" title={t('form.emptyTitle')} message={t('form.emptyMessage')} />}
      {lines.map((line, index) => (
        <BookLineCard
          key={line.id}
          book={line}
          details={t(`inventory:format.${line.format}`)}
          action={
            <IconButton
              icon="trash-outline"
              size="md"
              color="secondaryText"
              label={t('form.removeBook', { title: line.title })}
              ignoresDoubleTap
              onPress={() => removeRow(index)}
            />
          }
        >
          <TextField
            control={control}
            name={`lines.${index}.qty`}
            kind="integer"
            label={t('inventory:fields.quantity')}
          />
        </BookLineCard>
      ))}
      {hasLines && (
        <>
          <Button label={t('form.addBooks')} icon="add" variant="tonal" onPress={picker.open} />
          <TextField control={control} name="note" label={t('form.note')} />
        </>
      )}
      {picker.isOpen && (
        <CataloguePickerSheet
          title={t('catalogue.title')}
          selectedIds={selectedIds}
          onToggle={toggleBook}
          footer={<Button label={t('common:done')} onPress={picker.close} />}
          onClose={picker.close}
        />
      )}
    </FormScreen>
  );
}
