import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { Skeleton } from '@/common/feedback/Skeleton';
import { showToast } from '@/common/feedback/toastStore';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireSelection } from '@/common/forms/validation';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { MoveInvoicesSwitch } from '@/modules/people';
import { PayerAvatar } from './PayerAvatar';
import { PayerField, type PayerReference } from './PayerField';

const payerChangeSchema = z.object({
  payer: requireSelection<PayerReference>(),
  moveOpenInvoices: z.boolean(),
});

interface ChangePayerSheetProps {
  student: Schemas['Person'];
  studentPayer: Schemas['StudentPayer'];
  onClose(): void;
}

function ChangePayerSheet({ student, studentPayer, onClose }: ChangePayerSheetProps): ReactElement {
  const { t } = useTranslation(['finance', 'common']);
  const { name } = studentPayer.payer;
  const changePayer = useApiMutation('put', '/students/{id}/payer');
  const form = useAppForm({
    schema: payerChangeSchema,
    defaultValues: { payer: null, moveOpenInvoices: true },
    async onSubmit({ payer, moveOpenInvoices }) {
      await changePayer.mutateAsync({
        path: { id: student.id },
        body: { payerId: payer.id, moveOpenInvoices },
      });
      showToast(t('payerChange.done', { name: payer.name }));
      onClose();
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t('payerChange.title')}
      subtitle={student.fullName}
      form={form}
      needsConnection
      onClose={onClose}
    >
      <PayerField
        control={control}
        name="payer"
        label={t('payerChange.newPayer')}
        studentId={student.id}
        placeholder={t('common:choose')}
      />
      <MoveInvoicesSwitch control={control} name="moveOpenInvoices" studentPayer={studentPayer} />
      <Notice message={t('payerChange.effect', { name })} />
    </FormSheet>
  );
}

/** Who pays for a student by default. It opens their account, and lets staff choose another. */
export function StudentPayerCard({ student }: { student: Schemas['Person'] }): ReactElement | null {
  const { t } = useTranslation('finance');
  const changeSheet = useDisclosure();
  const { data, isLoading } = useApiQuery('/students/{id}/payer', { path: { id: student.id } });
  // The invoices under this card show the error or offline state, with its retry.
  if (!data) return isLoading ? <Skeleton blocks={[1]} /> : null;
  const { id, kind, name } = data.payer;
  return (
    <>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={t('payer.accountLink')}
          lineCount={2}
          leading={<PayerAvatar kind={kind} name={name} />}
          action={
            <Button
              label={t('payerChange.action')}
              accessibilityLabel={t('payerChange.title')}
              variant="text"
              size="small"
              needsConnection
              onPress={changeSheet.open}
            />
          }
          onPress={() => router.push(`/payers/${id}`)}
        />
      </RowGroup>
      {changeSheet.isOpen && (
        <ChangePayerSheet student={student} studentPayer={data} onClose={changeSheet.close} />
      )}
    </>
  );
}
