import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { showToast } from '@/common/feedback/toastStore';
import { getFirstName } from '@/common/format/text';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { linkFormSchema } from '../../validation/guardianForm';
import { MoveInvoicesField } from './MoveInvoicesField';

const removalSchema = linkFormSchema.pick({ moveOpenInvoices: true });

interface RemoveGuardianSheetProps {
  student: Schemas['Person'];
  guardian: Schemas['StudentGuardian'];
  onClose(): void;
}

export function RemoveGuardianSheet({ student, guardian, onClose }: RemoveGuardianSheetProps): ReactElement {
  const { t } = useTranslation('people');
  const names = { name: guardian.fullName, studentName: getFirstName(student.fullName) };
  const removeGuardian = useApiMutation('delete', '/people/{id}/guardians/{guardianId}');
  const form = useAppForm({
    schema: removalSchema,
    defaultValues: { moveOpenInvoices: true },
    async onSubmit({ moveOpenInvoices }) {
      await removeGuardian.mutateAsync({
        path: { id: student.id, guardianId: guardian.id },
        query: { moveOpenInvoices: `${moveOpenInvoices}` },
      });
      showToast(t('family.removed', names));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('family.remove')}
      subtitle={guardian.fullName}
      submitLabel={t('guardian.unlink')}
      submitVariant="danger"
      needsConnection
      onClose={onClose}
    >
      <Notice tone="warning" message={t('family.removalEffect', names)} />
      {guardian.id === student.payerId && (
        <>
          <Text variant="detail">{t('payment.nextPayer', names)}</Text>
          <MoveInvoicesField control={form.control} name="moveOpenInvoices" studentId={student.id} />
        </>
      )}
    </FormSheet>
  );
}
