import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { FormSheet } from '@/common/forms/FormScreen';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import { useAppForm } from '@/common/forms/useAppForm';
import { allowBlank, requireSelection, requireText } from '@/common/forms/validation';
import { usePermissions } from '@/common/session/usePermissions';
import { PersonField, type PersonReference } from '@/modules/people';
import { BookInvoiceNotice } from './BookInvoiceNotice';

interface MaterialOperationSheetProps {
  material: Schemas['Material'];
  operation: Schemas['MaterialAction'];
  onClose(): void;
}

export function MaterialOperationSheet({
  material,
  operation,
  onClose,
}: MaterialOperationSheetProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { hasPermission } = usePermissions();
  const { formatMoney } = useFormatter();
  const createTransaction = useApiMutation('post', '/materials/{id}/transactions');
  const { id, status, holderStudentId, holderName, invoice } = material;
  const needsStudent = operation === 'reserve' || operation === 'withdraw';
  const isAdjustment = operation === 'release' || operation === 'write_off';
  const returnedInvoice = operation === 'return' ? invoice : null;
  const canCancelInvoice = hasPermission('debts.reduce');
  const isReserved = status === 'reserved' && holderStudentId && holderName;

  const form = useAppForm({
    schema: z.object({
      student: needsStudent ? requireSelection<PersonReference>() : z.custom<PersonReference | null>(),
      cancelInvoice: z.boolean(),
      note: allowBlank(requireText(500)),
    }),
    defaultValues: {
      student: needsStudent && isReserved ? { id: holderStudentId, fullName: holderName } : null,
      cancelInvoice: canCancelInvoice && returnedInvoice?.status === 'open',
      note: '',
    },
    async onSubmit({ student, ...fields }) {
      const action = isAdjustment ? { type: 'adjust' as const, adjustment: operation } : { type: operation };
      const expectedAmount = operation === 'withdraw' ? (material.issueCharge ?? '0') : undefined;
      await createTransaction.mutateAsync({
        path: { id },
        body: { ...action, ...fields, studentId: student?.id, expectedAmount },
      });
      onClose();
      showToast(t(`operations.${operation}.done`, { name: student?.fullName }));
    },
  });

  return (
    <FormSheet
      title={t(`operations.${operation}.title`)}
      subtitle={joinDetails(material.title, t('copy', { number: material.number }))}
      form={form}
      submitLabel={t(`operations.${operation}.submit`)}
      submitVariant={operation === 'write_off' ? 'danger' : 'primary'}
      needsConnection
      onClose={onClose}
    >
      {needsStudent ? (
        <PersonField control={form.control} name="student" kind="student" label={t('fields.student')} />
      ) : (
        <Text>{t(`operations.${operation}.effect`)}</Text>
      )}
      {operation === 'withdraw' && status !== 'withdrawn' && <BookInvoiceNotice books={[material]} />}
      {returnedInvoice?.status === 'open' && !canCancelInvoice && (
        <Notice message={t('operations.return.staysOpen', { number: returnedInvoice.number })} />
      )}
      {returnedInvoice?.status === 'open' && canCancelInvoice && (
        <SwitchField
          control={form.control}
          name="cancelInvoice"
          label={t('operations.return.cancelInvoice', { number: returnedInvoice.number })}
          hint={t('operations.return.unpaid', { amount: formatMoney(returnedInvoice.total) })}
        />
      )}
      {(returnedInvoice?.status === 'paid' || returnedInvoice?.status === 'partial') && (
        <Notice message={t('operations.return.paid', { number: returnedInvoice.number })} />
      )}
      <TextField control={form.control} name="note" label={t('fields.note')} />
    </FormSheet>
  );
}
