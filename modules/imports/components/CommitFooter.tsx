import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { getErrorMessage } from '@/common/feedback/getErrorMessage';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';

const COMMIT_TIMEOUT_MS = 120_000;

interface CommitFooterProps {
  preview: Schemas['ImportPreview'];
  disabled: boolean;
  onCommitted(summary: Schemas['ImportSummary']): void;
}

export function CommitFooter({
  preview: { id, summary },
  disabled,
  onCommitted,
}: CommitFooterProps): ReactElement {
  const { t } = useTranslation('imports');
  const { formatMoney } = useFormatter();
  const confirm = useConfirm();
  const commit = useApiMutation('post', '/imports/{id}/commit', {
    timeoutMs: COMMIT_TIMEOUT_MS,
    onSuccess: onCommitted,
  });
  const { newCount, newTeacherCount, updatedCount, enrolmentCount, balanceCount } = summary;
  const hasChanges = newCount + updatedCount + enrolmentCount + balanceCount > 0;
  const label = getLabel();

  function getLabel(): string {
    if (!hasChanges) return t(summary.undecidedCount > 0 ? 'commit.undecided' : 'commit.nothing');
    if (newCount === 0) return t(updatedCount > 0 ? 'commit.update' : 'commit.action');
    if (updatedCount > 0) return t('commit.importAndUpdate');
    if (newTeacherCount === 0) return t('commit.students', { count: newCount });
    return newTeacherCount === newCount ? t('commit.teachers', { count: newCount }) : t('commit.action');
  }

  async function confirmCommit(): Promise<void> {
    const { cancelledBalanceCount, departureCount, openChangeCount, skippedCount } = summary;
    const effects = [
      cancelledBalanceCount > 0 &&
        t('commit.cancelledInvoices', {
          count: cancelledBalanceCount,
          amount: formatMoney(summary.cancelledBalanceTotal),
        }),
      balanceCount > 0 &&
        t('commit.invoices', { count: balanceCount, amount: formatMoney(summary.balanceTotal) }),
      departureCount > 0 && t('commit.departures', { count: departureCount }),
      openChangeCount > 0 && t('commit.openChanges', { count: openChangeCount }),
      skippedCount > 0 && t('commit.skipped', { count: skippedCount }),
    ].filter(Boolean);
    const confirmation = { title: label, message: effects.join(' '), confirmLabel: t('commit.action') };
    if (effects.length === 0 || (await confirm(confirmation))) commit.mutate({ path: { id } });
  }

  return (
    <>
      {commit.error && <Notice tone="error" message={getErrorMessage(commit.error)} />}
      <Button
        label={label}
        disabled={disabled || !hasChanges}
        isLoading={commit.isPending}
        needsConnection
        onPress={confirmCommit}
      />
    </>
  );
}
