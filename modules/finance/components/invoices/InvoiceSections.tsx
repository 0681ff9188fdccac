import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { Card, RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { isPositiveAmount } from '../../invoiceLabels';
import { PayerAvatar } from '../payers/PayerAvatar';

interface InvoiceSectionProps {
  invoice: Schemas['InvoiceDetail'];
}

export function RenegotiationLinks({ invoice }: InvoiceSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const renderLink = (invoiceId: string | null, message: string): ReactElement | null =>
    invoiceId === null ? null : (
      <Notice
        icon="git-branch-outline"
        message={message}
        action={{ label: t('invoice.open'), onPress: () => router.push(`/invoices/${invoiceId}`) }}
      />
    );
  return (
    <>
      {renderLink(invoice.renegotiatedToInvoiceId, t('renegotiation.replaced'))}
      {renderLink(invoice.renegotiatedFromInvoiceId, t('renegotiation.replaces'))}
    </>
  );
}

/** The student and the payer. Staff can open the record and the account. */
export function InvoiceParties({ invoice }: InvoiceSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatDate } = useFormatter();
  const isStaff = usePermissions().hasPermission('invoices.manage');
  const { studentId, studentName, payerId, payerName, payerKind } = invoice;
  const openAccount = (): void => router.push(`/payers/${payerId}`);
  return (
    <RowGroup>
      <ListRow
        title={studentName}
        subtitle={t('invoice.issuedOn', { date: formatDate(invoice.issuedOn, 'short') })}
        leading={<Avatar name={studentName} />}
        action={
          isStaff &&
          payerId === studentId && (
            <Button label={t('payer.account')} variant="text" size="small" onPress={openAccount} />
          )
        }
        onPress={isStaff ? () => router.push(`/people/${studentId}?tab=finance`) : undefined}
      />
      {payerId !== studentId && (
        <ListRow
          title={payerName}
          subtitle={t(isStaff ? 'payer.accountLink' : 'payer.label')}
          leading={<PayerAvatar kind={payerKind} name={payerName} />}
          onPress={isStaff ? openAccount : undefined}
        />
      )}
    </RowGroup>
  );
}

export function InvoiceItemsSection({ invoice }: InvoiceSectionProps): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney } = useFormatter();
  return (
    <Section title={t('items.title')}>
      <Card>
        {invoice.items.map(({ description, quantity, unitPrice, amount }, index) => (
          <DetailRow
            key={index}
            label={
              quantity > 1 ? `${description}, ${quantity}\u00a0×\u00a0${formatMoney(unitPrice)}` : description
            }
            value={formatMoney(amount)}
          />
        ))}
        {isPositiveAmount(invoice.discount) && (
          <DetailRow
            label={t('terms.discount')}
            value={formatMoney(`-${invoice.discount}`)}
            valueColor="success"
          />
        )}
        {isPositiveAmount(invoice.adjustedAmount) && (
          <DetailRow
            label={t('adjustment.listTitle')}
            value={formatMoney(`-${invoice.adjustedAmount}`)}
            valueColor="success"
          />
        )}
        <DetailRow label={t('total')} value={formatMoney(invoice.total)} isTotal />
      </Card>
    </Section>
  );
}
