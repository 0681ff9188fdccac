import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { formatEmail, joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '../../invoiceLabels';
import { AmountCard } from '../payments/AmountCard';

interface PayerSectionProps {
  account: Schemas['PayerAccount'];
}

export function DueNowCard({ account }: PayerSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  const { overdueAmountDue, creditAmount } = account;
  return (
    <AmountCard
      label={t('payer.dueNow')}
      amount={account.dueNowAmount}
      currency={account.currency}
      caption={joinDetails(
        isPositiveAmount(overdueAmountDue)
          ? t('invoice.overdueAmount', { amount: formatMoney(overdueAmountDue) })
          : t('payer.nothingOverdue'),
        isPositiveAmount(creditAmount)
          ? t('payer.creditAmount', { amount: formatMoney(creditAmount) })
          : t('payer.noCredit'),
      )}
    />
  );
}

export function PayerStudentsSection({ account: { students } }: PayerSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  return (
    <Section title={t('payer.students')}>
      <RowGroup>
        {students.length === 0 && (
          <ListRow
            title={t('payer.noStudentsTitle')}
            subtitle={t('payer.noStudentsMessage')}
            lineCount={3}
            leading={<IconTile icon="people-outline" tone="neutral" />}
          />
        )}
        {students.map(({ id, fullName }) => (
          <ListRow
            key={id}
            title={fullName}
            leading={<Avatar name={fullName} />}
            onPress={() => router.push(`/people/${id}?tab=finance`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function BillingDetailsSection({ account }: PayerSectionProps): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatPhone } = useFormatter();
  const details = [
    { label: t('company.taxId'), value: account.taxId },
    { label: t('company.orderNumber'), value: account.orderNumber },
    { label: t('company.contactName'), value: account.contactName },
    { label: t('company.email'), value: account.email && formatEmail(account.email) },
    { label: t('company.phone'), value: account.phone && formatPhone(account.phone) },
  ];
  if (details.every(({ value }) => !value)) return null;
  return (
    <Section title={t('company.billingDetails')}>
      <Card>
        {details.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </Card>
    </Section>
  );
}
