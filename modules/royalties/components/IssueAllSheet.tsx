import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { Sheet } from '@/common/components/sheets/Sheet';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { useMonths } from '@/common/hooks/useMonths';

interface IssueAllSheetProps {
  royalties: Schemas['NetworkRoyalties'];
  onClose(): void;
}

export function IssueAllSheet({ royalties, onClose }: IssueAllSheetProps): ReactElement {
  const { t } = useTranslation('royalties');
  const { formatMoney } = useFormatter();
  const { formatMonth } = useMonths();
  const issueAll = useApiMutation('post', '/royalty-statements/issue-all', {
    onSuccess({ issuedCount }) {
      onClose();
      showToast(t('issueAll.done', { count: issuedCount }));
    },
  });
  const { month, statements } = royalties;
  const currencies = royalties.currencies.filter(({ issuableCount }) => issuableCount > 0);
  const count = currencies.reduce((sum, { issuableCount }) => sum + issuableCount, 0);
  const skippedCount = statements.filter(({ refusal }) => refusal !== null).length;
  const expectedTotals = currencies.map(({ currency, issuableTotal }) => ({
    currency,
    amount: issuableTotal,
  }));

  return (
    <Sheet
      title={t('issueAll.title')}
      subtitle={formatMonth(month)}
      onClose={onClose}
      footer={
        <Button
          label={t('issueAll.submit', { count })}
          needsConnection
          isLoading={issueAll.isPending}
          onPress={() => issueAll.mutate({ body: { month, expectedTotals } })}
        />
      }
    >
      {currencies.map(({ currency, issuableCount, issuableTotal }) => (
        <DetailRow
          key={currency}
          label={t('issueAll.unitCount', { count: issuableCount })}
          value={formatMoney(issuableTotal, { currency })}
          isTotal
        />
      ))}
      <Text variant="detail" color="secondaryText">
        {t('issueAll.message')}
      </Text>
      {skippedCount > 0 && <Notice tone="warning" message={t('issueAll.skipped', { count: skippedCount })} />}
      {issueAll.error && <Notice tone="error" message={getErrorMessage(issueAll.error)} />}
    </Sheet>
  );
}
