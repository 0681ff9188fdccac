import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { PickerField } from '@/common/forms/SelectField';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireAmount, requireSelection, requireText } from '@/common/forms/validation';
import { TransferTargetSheet } from './TransferTargetSheet';

export type CreditChange = 'add' | 'remove' | 'transfer';

type CreditAccount = Pick<Schemas['Unit'], 'id' | 'name' | 'currency' | 'creditBalance'>;

interface CreditChangeSheetProps {
  unit: CreditAccount;
  change: CreditChange;
  defaultAmount?: string;
  onClose(): void;
}

export function CreditChangeSheet({
  unit,
  change,
  defaultAmount,
  onClose,
}: CreditChangeSheetProps): ReactElement {
  const { t } = useTranslation('orders');
  const { formatMoney, formatDecimalInput } = useFormatter();
  const adjustCredit = useApiMutation('post', '/units/{id}/credit-transactions');
  const transferCredit = useApiMutation('post', '/units/{id}/credit-transfers');
  const { id, currency } = unit;
  const amountSchema = requireAmount({ currency });

  const form = useAppForm({
    schema: z.object({
      amount: amountSchema,
      note: requireText(500),
      toUnit: change === 'transfer' ? requireSelection<CreditAccount>() : z.custom<CreditAccount | null>(),
    }),
    defaultValues: { amount: formatDecimalInput(defaultAmount), note: '', toUnit: null },
    async onSubmit({ amount, note, toUnit }) {
      const { balanceAfter } = toUnit
        ? await transferCredit.mutateAsync({ path: { id }, body: { amount, note, toUnitId: toUnit.id } })
        : await adjustCredit.mutateAsync({
            path: { id },
            body: { amount: change === 'remove' ? `-${amount}` : amount, note },
          });
      onClose();
      showToast(t('credit.changed', { unit: unit.name, amount: formatMoney(balanceAfter, { currency }) }));
    },
  });
  const typedAmount = amountSchema.safeParse(useWatch({ control: form.control, name: 'amount' })).data;

  return (
    <FormSheet
      title={t(`credit.${change}.title`)}
      subtitle={joinDetails(
        unit.name,
        t('credit.balanceAfter', { amount: formatMoney(unit.creditBalance, { currency }) }),
      )}
      form={form}
      submitLabel={
        typedAmount
          ? t(`credit.${change}.submit`, { amount: formatMoney(typedAmount, { currency }) })
          : t(`credit.${change}.title`)
      }
      needsConnection
      onClose={onClose}
    >
      {change === 'transfer' && (
        <PickerField
          control={form.control}
          name="toUnit"
          label={t('credit.toUnit')}
          getValueLabel={(toUnit) => toUnit?.name}
          renderSheet={(sheet) => (
            <TransferTargetSheet sourceUnit={unit} onSelect={sheet.onSelect} onClose={sheet.onClose} />
          )}
        />
      )}
      <MoneyField
        control={form.control}
        name="amount"
        currency={currency}
        label={t('credit.amount')}
        isLarge
      />
      <TextField control={form.control} name="note" label={t('credit.note')} hint={t('credit.noteHint')} />
    </FormSheet>
  );
}
