import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { useFormatter } from '@/common/format/useFormatter';
import { TransferNotices } from '@/modules/checkout';
import { isPositiveAmount } from '@/modules/finance';

/** A payer's link to their receipts, credit and statement, and the user's reported transfers. */
export function AccountSummary(): ReactElement {
  const { t } = useTranslation('portal');
  const { formatMoney } = useFormatter();
  const { account, notices = [] } = useApiQuery('/portal/balance', {}).data ?? {};
  const hasCredit = isPositiveAmount(account?.creditAmount ?? '0');
  return (
    <>
      {account && (
        <RowGroup>
          <ListRow
            title={t('account.title')}
            subtitle={
              hasCredit
                ? t('account.credit', { amount: formatMoney(account.creditAmount) })
                : t('account.subtitle')
            }
            subtitleColor={hasCredit ? 'success' : undefined}
            leading={<IconTile icon="wallet-outline" />}
            onPress={() => router.push(`/payers/${account.id}`)}
          />
        </RowGroup>
      )}
      <TransferNotices notices={notices} />
    </>
  );
}
