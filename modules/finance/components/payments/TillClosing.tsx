import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Button } from '@/common/components/controls/Button';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';

/** Closes the user's own till of the day, or says when they did. It shows nothing to a user who took no money. */
export function TillClosing({ totals }: { totals: Schemas['PaymentTotals'] }): ReactElement | null {
  const { t } = useTranslation('finance');
  const { formatMoney, formatDateTime } = useFormatter();
  const { user } = useSession();
  const confirm = useConfirm();
  const closeTill = useApiMutation('post', '/till-closings', { onError: (error) => showErrorToast(error) });
  const ownTill = totals.byStaffMember.find(({ userId }) => userId === user.id);

  if (totals.closedAt) {
    return (
      <Notice
        tone="success"
        icon="lock-closed-outline"
        message={t('till.closedAt', { time: formatDateTime(totals.closedAt) })}
      />
    );
  }
  if (!ownTill) return null;
  const methodLines = ownTill.byMethod.map(
    ({ method, amount }) => `${t(`method.${method}`)}: ${formatMoney(amount)}`,
  );

  async function confirmClosing(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('till.closeQuestion'),
      message: `${methodLines.join('\n')}\n\n${t('till.closeEffect')}`,
      confirmLabel: t('till.close'),
    });
    if (isConfirmed) closeTill.mutate({ body: { date: totals.date } });
  }

  return (
    <Button
      label={t('till.close')}
      icon="lock-closed-outline"
      variant="tonal"
      isLoading={closeTill.isPending}
      needsConnection
      onPress={confirmClosing}
    />
  );
}
