import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { useFormatter } from '@/common/format/useFormatter';
import type { FieldProps } from '@/common/forms/Field';
import { SwitchField } from '@/common/forms/SwitchField';

/** Offers to move a student's open invoices to their next payer. It shows nothing when there are none. */
export function MoveInvoicesSwitch<TValues extends FieldValues>({
  studentPayer: { payer, openInvoiceCount, unpaidAmount },
  ...fieldProps
}: Pick<FieldProps<TValues>, 'control' | 'name'> & {
  studentPayer: Schemas['StudentPayer'];
}): ReactElement | null {
  const { t } = useTranslation('people');
  const { formatMoney } = useFormatter();
  const movesInvoices = useWatch(fieldProps);
  if (openInvoiceCount === 0) return null;
  return (
    <SwitchField
      {...fieldProps}
      label={t('payment.moveInvoices', { count: openInvoiceCount })}
      hint={t(movesInvoices ? 'payment.movedEffect' : 'payment.keptEffect', {
        name: payer.name,
        amount: formatMoney(unpaidAmount),
      })}
    />
  );
}
