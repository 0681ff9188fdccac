import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { QueryView } from '@/common/feedback/QueryView';
import type { FieldProps } from '@/common/forms/Field';
import { MoveInvoicesSwitch } from '../MoveInvoicesSwitch';

/** Offers to move the open invoices to the student's next payer. A company stays the payer, whoever the guardians are. */
export function MoveInvoicesField<TValues extends FieldValues>({
  studentId,
  ...fieldProps
}: Pick<FieldProps<TValues>, 'control' | 'name'> & { studentId: string }): ReactElement {
  const payerQuery = useApiQuery('/students/{id}/payer', { path: { id: studentId } });
  return (
    <QueryView query={payerQuery} skeleton={[1]}>
      {(studentPayer) =>
        studentPayer.payer.kind !== 'company' && (
          <MoveInvoicesSwitch {...fieldProps} studentPayer={studentPayer} />
        )
      }
    </QueryView>
  );
}
