import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Card } from '@/common/components/layout/Card';
import { useFormatter } from '@/common/format/useFormatter';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import type { TermsValues } from '../validation/enrolmentForm';
import { DiscountChips } from './DiscountChips';

/** One of the unit's named discounts, or else a typed percentage. */
function DiscountFields(): ReactElement {
  const { t } = useTranslation('enrolments');
  const { control } = useFormContext<TermsValues>();
  const idField = useController({ control, name: 'discountId' }).field;
  const pctField = useController({ control, name: 'discountPct' }).field;

  function selectDiscount(id: string | null): void {
    idField.onChange(id);
    pctField.onChange('');
  }

  return (
    <>
      <DiscountChips discountId={idField.value} onChange={selectDiscount} />
      {idField.value === null && (
        <TextField
          control={control}
          name="discountPct"
          label={t('fields.discountPct')}
          kind="decimal"
          placeholder="0"
        />
      )}
    </>
  );
}

interface TermsFieldsProps {
  offer: Schemas['EnrolmentPreview'] | undefined;
}

/**
 * The choices that change the price. Each switch appears only when the offer has its amount. Needs a
 * FormProvider whose values have the fields of `TermsValues`.
 */
export function TermsFields({ offer }: TermsFieldsProps): ReactElement {
  const { control } = useFormContext<TermsValues>();
  const { t } = useTranslation('billing');
  const { formatMoney } = useFormatter();
  return (
    <>
      {offer?.proration && (
        <Card>
          <SwitchField
            control={control}
            name="prorate"
            label={t('terms.prorate')}
            hint={t(`terms.prorateHint.${offer.terms.billingMode}`, {
              ...offer.proration,
              price: formatMoney(offer.proration.price),
              fullPrice: formatMoney(offer.proration.fullPrice),
            })}
          />
        </Card>
      )}
      <DiscountFields />
      {offer?.unitEnrolmentFee ? (
        <Card>
          <SwitchField
            control={control}
            name="waiveEnrolmentFee"
            label={t('terms.waiveFee')}
            hint={formatMoney(offer.unitEnrolmentFee)}
          />
        </Card>
      ) : null}
    </>
  );
}
