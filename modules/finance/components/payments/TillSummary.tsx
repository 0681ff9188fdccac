import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Card } from '@/common/components/layout/Card';
import { Column } from '@/common/components/layout/Layout';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { AmountCard } from './AmountCard';

/** A period's total, then `children`, then the totals by method and by staff member. */
export function TillSummary({
  totals,
  children,
}: PropsWithChildren<{ totals: Schemas['PaymentTotals'] }>): ReactElement {
  const { t } = useTranslation('finance');
  const { formatMoney, formatNumber } = useFormatter();
  const { hasPermission } = usePermissions();
  return (
    <>
      <AmountCard
        label={t('till.received')}
        amount={totals.amount}
        currency={totals.currency}
        caption={t('till.receiptCount', { count: totals.paymentCount })}
      />
      {children}
      <Card>
        <Text variant="section" role="heading">
          {t('till.byMethod')}
        </Text>
        <Column gap="sm">
          {totals.byMethod.map(({ method, amount, paymentCount }) => (
            <DetailRow
              key={method}
              label={joinDetails(t(`method.${method}`), formatNumber(paymentCount))}
              value={formatMoney(amount)}
            />
          ))}
        </Column>
      </Card>
      {hasPermission('revenue.read') && (
        <Card>
          <Text variant="section" role="heading">
            {t('till.byStaffMember')}
          </Text>
          {totals.byStaffMember.map(({ userId, name, amount, byMethod }) => (
            <Column key={userId ?? 'portal'} gap="xxs">
              <DetailRow label={name ?? t('till.portal')} value={formatMoney(amount)} isTotal />
              {totals.byStaffMember.length > 1 && (
                <Text variant="secondary" color="secondaryText">
                  {joinDetails(
                    ...byMethod.map((row) => `${t(`method.${row.method}`)}\u00a0${formatMoney(row.amount)}`),
                  )}
                </Text>
              )}
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}
