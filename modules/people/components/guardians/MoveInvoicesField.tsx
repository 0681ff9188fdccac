import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { QueryView } from '@/common/feedback/QueryView';
import { useFormatter } from '@/common/format/useFormatter';
import type { FieldProps } from '@/common/forms/Field';
import { SwitchField } from '@/common/forms/SwitchField';

/** Offers to move the open invoices to the student's next payer. A company stays the payer, whoever the guardians are. */
export function MoveInvoicesField<TValues extends FieldValues>({
  studentId,
  ...fieldProps
}: Pick<FieldProps<TValues>, 'control' | 'name'> & { studentId: string }): ReactElement {
  const { t } = useTranslation('people');
  const { formatMoney } = useFormatter();
  const payerQuery = useApiQuery('/students/{id}/payer', { path: { id: studentId } });
  return (
    <QueryView query={payerQuery} skeleton={[1]}>
      {({ payer, openInvoiceCount, unpaidAmount }) =>
        payer.kind !== 'company' &&
        openInvoiceCount > 0 && (
          <SwitchField
            {...fieldProps}
            label={t('payment.moveInvoices', { count: openInvoiceCount })}
            hint={t('payment.moveInvoicesHint', { name: payer.name, amount: formatMoney(unpaidAmount) })}
          />
        )
      }
    </QueryView>
  );
}
