import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Chip } from '@/common/components/controls/Chip';
import { Card } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { Field } from '@/common/forms/Field';
import { SwitchField } from '@/common/forms/SwitchField';
import { TextField } from '@/common/forms/TextField';
import type { EnrolmentFormControl } from '../validation/enrolmentForm';

/** One of the unit's named discounts, or else a typed percentage. */
function DiscountFields({ control }: { control: EnrolmentFormControl }): ReactElement {
  const { t } = useTranslation(['billing', 'enrolments']);
  const { formatNumber } = useFormatter();
  const discounts = useApiQuery('/discounts', {}).data?.items ?? [];
  const idField = useController({ control, name: 'discountId' }).field;
  const pctField = useController({ control, name: 'discountPct' }).field;

  function toggleDiscount(id: string): void {
    idField.onChange(id === idField.value ? null : id);
    pctField.onChange('');
  }

  return (
    <>
      {discounts.length > 0 && (
        <Field label={t('terms.discount')}>
          <Row gap="sm" wraps>
            {discounts.map(({ id, name, discountPct }) => (
              <Chip
                key={id}
                label={joinDetails(name, `${formatNumber(discountPct)}%`)}
                isSelected={id === idField.value}
                onPress={() => toggleDiscount(id)}
              />
            ))}
          </Row>
        </Field>
      )}
      {idField.value === null && (
        <TextField
          control={control}
          name="discountPct"
          label={t('enrolments:fields.discountPct')}
          kind="decimal"
          placeholder="0"
        />
      )}
    </>
  );
}

interface TermsFieldsProps {
  control: EnrolmentFormControl;
  offer: Schemas['EnrolmentPreview'] | undefined;
}

/** The choices that change the price. Each switch appears only when the offer has its amount. */
export function TermsFields({ control, offer }: TermsFieldsProps): ReactElement {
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
      <DiscountFields control={control} />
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
