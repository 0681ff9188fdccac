import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiPreview } from '@/common/api/hooks/useApiPreview';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormSheet } from '@/common/forms/FormScreen';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireAmount, requireText } from '@/common/forms/validation';
import { Panel } from '../Panel';
import { PreviewView } from '../PreviewView';
import { CashCountRows } from './CashCountRows';

const optionalAmountSchema = allowBlank(requireAmount({ allowsZero: true })).transform(
  (amount) => amount ?? '0',
);
const closingSchema = z.object({
  openingFloat: optionalAmountSchema,
  cashRemoved: optionalAmountSchema,
  countedAmount: requireAmount({ allowsZero: true }),
  note: allowBlank(requireText(300)),
});

interface CloseTillSheetProps {
  date: string;
  /** The closing that a new count replaces. */
  outdatedClosing?: Schemas['TillClosing'];
  onClose(): void;
}

export function CloseTillSheet({ date, outdatedClosing, onClose }: CloseTillSheetProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatDate, formatDecimalInput } = useFormatter();
  const closeTill = useApiMutation('post', '/till-closings');
  const form = useAppForm({
    schema: closingSchema,
    defaultValues: {
      openingFloat: '',
      cashRemoved: formatDecimalInput(outdatedClosing?.cashRemoved),
      countedAmount: '',
      note: outdatedClosing?.note ?? '',
    },
    async onSubmit(values) {
      await closeTill.mutateAsync({ body: { ...values, date } });
      showToast(t('till.closed'));
      onClose();
    },
  });
  const { control, getFieldState, resetField } = form;
  const typedValues = useWatch({ control });
  const parseField = (name: 'openingFloat' | 'cashRemoved' | 'countedAmount'): string | undefined =>
    closingSchema.shape[name].safeParse(typedValues[name]).data;
  const countedAmount = parseField('countedAmount');
  const openingFloat = form.formState.dirtyFields.openingFloat ? parseField('openingFloat') : undefined;
  const preview = useApiPreview('/till-closings/preview', {
    body: { date, openingFloat, cashRemoved: parseField('cashRemoved'), countedAmount },
  });

  // The field shows the previous closing's float until the user edits it.
  const defaultFloat = preview.isCurrent ? preview.query.data?.openingFloat : undefined;
  useEffect(() => {
    if (defaultFloat === undefined || getFieldState('openingFloat').isDirty) return;
    resetField('openingFloat', { defaultValue: formatDecimalInput(defaultFloat) });
  }, [defaultFloat, formatDecimalInput, getFieldState, resetField]);

  return (
    <FormSheet
      title={t('till.close')}
      subtitle={formatDate(date)}
      form={form}
      submitLabel={t('till.submit')}
      isSubmitDisabled={preview.isLoading}
      needsConnection
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField control={control} name="openingFloat" label={t('till.openingFloat')} />
        <MoneyField control={control} name="cashRemoved" label={t('till.cashRemoved')} />
      </FieldRow>
      <MoneyField
        control={control}
        name="countedAmount"
        label={t('till.countedAmount')}
        hint={t('till.countHint')}
      />
      <PreviewView preview={preview}>
        {(count) => (
          <Panel isPadded>
            <CashCountRows count={count} isCounted={countedAmount !== undefined} />
          </Panel>
        )}
      </PreviewView>
      <TextField control={control} name="note" label={t('till.note')} enterKeyHint="done" />
      <Text variant="secondary" color="secondaryText">
        {t('till.closeEffect')}
      </Text>
    </FormSheet>
  );
}
