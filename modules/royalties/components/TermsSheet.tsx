import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { FieldRow } from '@/common/forms/FieldRow';
import { FormSheet } from '@/common/forms/FormScreen';
import { SelectField } from '@/common/forms/SelectField';
import { MoneyField, TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireAmount, requireNumber } from '@/common/forms/validation';
import { addMonths, useMonths } from '@/common/hooks/useMonths';

const MONTH_OPTION_COUNT = 24;
/** How far back a unit's first terms can start. */
const PAST_MONTH_COUNT = 12;

const pctSchema = requireNumber({ min: 0, max: 100, maxDecimals: 2 });

interface TermsSheetProps {
  unitId: string;
  royalties: Schemas['UnitRoyalties'];
  /** Terms of which no month is issued. Without them, the sheet adds terms. */
  editedTerms?: Schemas['RoyaltyTerms'];
  onClose(): void;
}

export function TermsSheet({ unitId, royalties, editedTerms, onClose }: TermsSheetProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatDecimalInput } = useFormatter();
  const { currentMonth, formatMonth, createMonthOptions } = useMonths();
  const confirm = useConfirm();
  const setTerms = useApiMutation('put', '/units/{id}/royalty-terms');
  const deleteTerms = useApiMutation('delete', '/royalty-terms/{id}', {
    onSuccess: onClose,
    onError: (error) => showErrorToast(error),
  });
  const { currency, lastIssuedMonth, unitName } = royalties;
  const initialTerms = editedTerms ?? royalties.terms[0];
  const firstOpenMonth = lastIssuedMonth && addMonths(lastIssuedMonth, 1);
  const monthOptions = editedTerms
    ? createMonthOptions(editedTerms.startMonth, 1, 1)
    : createMonthOptions(addMonths(currentMonth, -PAST_MONTH_COUNT), MONTH_OPTION_COUNT + 1, 1).filter(
        ({ value }) => !firstOpenMonth || value >= firstOpenMonth,
      );

  const form = useAppForm({
    schema: z.object({
      royaltyPct: pctSchema,
      marketingPct: allowBlank(pctSchema),
      minimumAmount: allowBlank(requireAmount({ currency, allowsZero: true })),
      startMonth: z.string(),
    }),
    defaultValues: {
      royaltyPct: formatDecimalInput(initialTerms?.royaltyPct),
      marketingPct: formatDecimalInput(initialTerms?.marketingPct),
      minimumAmount: formatDecimalInput(initialTerms?.minimumAmount),
      startMonth: editedTerms?.startMonth ?? currentMonth,
    },
    async onSubmit({ marketingPct, minimumAmount, ...values }) {
      const body = { ...values, marketingPct: marketingPct ?? 0, minimumAmount: minimumAmount ?? '0' };
      await setTerms.mutateAsync({ path: { id: unitId }, body });
      onClose();
      showToast(t('terms.saved'));
    },
  });

  async function removeTerms({ id, startMonth }: Schemas['RoyaltyTerms']): Promise<void> {
    const isConfirmed = await confirm({
      title: t('terms.remove'),
      message: t('terms.removeMessage', { month: formatMonth(startMonth) }),
      confirmLabel: t('terms.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTerms.mutate({ path: { id } });
  }

  return (
    <FormSheet title={t('terms.title')} subtitle={unitName} form={form} needsConnection onClose={onClose}>
      <FieldRow>
        <TextField control={form.control} name="royaltyPct" kind="decimal" label={t('terms.royaltyPct')} />
        <TextField
          control={form.control}
          name="marketingPct"
          kind="decimal"
          label={t('terms.marketingPct')}
        />
      </FieldRow>
      <MoneyField
        control={form.control}
        name="minimumAmount"
        currency={currency}
        label={t('terms.minimumAmount')}
        hint={t('terms.minimumHint')}
      />
      <SelectField
        control={form.control}
        name="startMonth"
        label={t('terms.startMonth')}
        hint={t('terms.startHint')}
        options={monthOptions}
        disabled={editedTerms !== undefined}
      />
      {editedTerms && (
        <Button
          label={t('terms.remove')}
          variant="danger"
          needsConnection
          isLoading={deleteTerms.isPending}
          onPress={() => removeTerms(editedTerms)}
        />
      )}
    </FormSheet>
  );
}
