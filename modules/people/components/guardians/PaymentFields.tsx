import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { SwitchField } from '@/common/forms/SwitchField';
import type { LinkValues } from '../../validation/guardianForm';
import { MoveInvoicesField } from './MoveInvoicesField';

interface PaymentFieldsProps {
  studentId: string;
  guardians: Schemas['StudentGuardian'][];
  /** The guardian who is being edited or replaced. */
  current?: Schemas['StudentGuardian'];
  isReplacement?: boolean;
}

/** Needs a FormProvider whose values include `LinkValues`. */
export function PaymentFields({
  studentId,
  guardians,
  current,
  isReplacement,
}: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation('people');
  const { control } = useFormContext<LinkValues>();
  const [pays, isDefaultPayer] = useWatch({ control, name: ['pays', 'isDefaultPayer'] });
  const hasPayingGuardian = guardians.some((guardian) => guardian.pays);
  const changesPayer = current?.isDefaultPayer
    ? isReplacement || !pays
    : pays && (isDefaultPayer || !hasPayingGuardian);

  return (
    <>
      <SwitchField
        control={control}
        name="pays"
        label={t('payment.pays')}
        hint={t(pays ? 'payment.paysHint' : 'payment.doesNotPayHint')}
      />
      {pays && hasPayingGuardian && !current?.isDefaultPayer && (
        <SwitchField control={control} name="isDefaultPayer" label={t('payment.isDefaultPayer')} />
      )}
      {changesPayer && <MoveInvoicesField control={control} name="moveOpenInvoices" studentId={studentId} />}
    </>
  );
}
