import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { showToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { isPositiveAmount } from '@/modules/finance';

const COMMIT_TIMEOUT_MS = 300_000;

/** Records every preselected match in one tap, under a sentence that states the effect. */
export function CommitButton({ statement }: { statement: Schemas['BankStatement'] }): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { formatMoney } = useFormatter();
  const commit = useApiMutation('post', '/bank-statements/{id}/commit', { timeoutMs: COMMIT_TIMEOUT_MS });
  const { createdCount, createdAmount, linkedCount, waivedLateFee, deferredCount } = statement.commitEffect;
  const effects = [
    createdCount > 0 && t('commit.created', { count: createdCount, amount: formatMoney(createdAmount) }),
    linkedCount > 0 && t('commit.linked', { count: linkedCount }),
    isPositiveAmount(waivedLateFee) && t('commit.waived', { amount: formatMoney(waivedLateFee) }),
    deferredCount > 0 && t('commit.deferred', { count: deferredCount }),
  ];

  async function commitStatement(): Promise<void> {
    const { recordedCount, skippedCount } = await commit.mutateAsync({ path: { id: statement.id } });
    if (skippedCount > 0) showToast(t('commit.skipped', { count: skippedCount, recordedCount }), 'error');
    else showToast(t('commit.done', { count: recordedCount }));
  }

  return (
    <>
      <Text variant="secondary" color="secondaryText" align="center">
        {effects.filter(Boolean).join(' ')}
      </Text>
      <Button
        label={t('commit.action', { count: createdCount + linkedCount })}
        isLoading={commit.isPending}
        needsConnection
        onPress={commitStatement}
      />
    </>
  );
}
