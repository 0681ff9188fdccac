import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { Text } from '@/common/components/content/Text';
import { Button } from '@/common/components/controls/Button';
import { Sheet } from '@/common/components/sheets/Sheet';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { useConfirm } from '@/common/feedback/useConfirm';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';
import { Panel } from '../Panel';
import { CashCountRows } from './CashCountRows';

interface ClosingSheetProps {
  closing: Schemas['TillClosing'];
  onClose(): void;
}

export function ClosingSheet({ closing, onClose }: ClosingSheetProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatDateTime } = useFormatter();
  const { hasPermission } = usePermissions();
  const { shareDownload, isSharing } = useShareDownload();
  const confirm = useConfirm();
  const { id, staffName, date } = closing;
  const reopenTill = useApiMutation('delete', '/till-closings/{id}', {
    onSuccess: () => showToast(t('till.reopened')),
    onError: (error) => showErrorToast(error),
  });

  async function confirmReopening(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('till.reopenQuestion'),
      message: t('till.reopenEffect', { name: staffName }),
      confirmLabel: t('till.reopen'),
      isDestructive: true,
    });
    if (isConfirmed) reopenTill.mutate({ path: { id } });
  }

  return (
    <Sheet
      title={staffName}
      subtitle={t('till.closedAt', { time: formatDateTime(closing.closedAt) })}
      onClose={onClose}
    >
      {closing.isOutdated && <Notice tone="warning" message={t('till.outdated')} />}
      <Panel isPadded>
        <CashCountRows count={closing} isCounted />
      </Panel>
      {closing.note !== null && <Text color="secondaryText">{closing.note}</Text>}
      <Button
        label={t('till.sharePdf')}
        icon="share-outline"
        isLoading={isSharing}
        needsConnection
        onPress={() =>
          shareDownload(
            '/till-closings/{id}/pdf',
            { path: { id } },
            `${t('till.fileName')} ${date} ${staffName}.pdf`,
          )
        }
      />
      {hasPermission('payments.refund') && (
        <Button
          label={t('till.reopen')}
          variant="text"
          isLoading={reopenTill.isPending}
          needsConnection
          onPress={confirmReopening}
        />
      )}
    </Sheet>
  );
}
