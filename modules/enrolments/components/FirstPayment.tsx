import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { SegmentedControl } from '@/common/components/controls/SegmentedControl';
import { Card } from '@/common/components/layout/Card';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { useFormatter } from '@/common/format/useFormatter';
import { Field } from '@/common/forms/Field';
import { isPositiveAmount, useDeskPaymentMethods } from '@/modules/finance';

export type PaymentChoice = Schemas['PaymentMethod'] | 'later';

const charges = ['tuitionAmount', 'feeAmount', 'materialAmount'] as const;

interface FirstPaymentCardProps {
  payment: Schemas['FirstPayment'];
  footnote?: string | null;
}

export function FirstPaymentCard({ payment, footnote }: FirstPaymentCardProps): ReactElement {
  const { t } = useTranslation('enrolments');
  const { formatMoney } = useFormatter();
  return (
    <Card>
      {charges
        .filter((charge) => isPositiveAmount(payment[charge]))
        .map((charge) => (
          <DetailRow key={charge} label={t(`firstPayment.${charge}`)} value={formatMoney(payment[charge])} />
        ))}
      {isPositiveAmount(payment.creditAmount) && (
        <DetailRow
          label={t('firstPayment.creditAmount')}
          value={`− ${formatMoney(payment.creditAmount)}`}
          valueColor="success"
        />
      )}
      <DetailRow label={t('firstPayment.title')} value={formatMoney(payment.amountDue)} isTotal />
      {footnote ? (
        <Text variant="secondary" color="secondaryText">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}

interface PaymentChoiceFieldProps {
  value: PaymentChoice;
  onChange(value: PaymentChoice): void;
}

export function PaymentChoiceField(props: PaymentChoiceFieldProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'finance']);
  const methodOptions = useDeskPaymentMethods().map((value) => ({
    value,
    label: t(`finance:method.${value}`),
  }));
  return (
    <Field label={t('firstPayment.method')}>
      <SegmentedControl<PaymentChoice>
        {...props}
        options={[...methodOptions, { value: 'later', label: t('firstPayment.later') }]}
      />
    </Field>
  );
}
