import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { ProgressBar } from '@/common/components/content/ProgressBar';
import { Button } from '@/common/components/controls/Button';
import { ActionCard } from '@/common/components/layout/ActionCard';
import { DetailRow } from '@/common/components/lists/DetailRow';
import { showErrorToast } from '@/common/feedback/toastStore';
import { useFormatter } from '@/common/format/useFormatter';
import { useShareArchive } from '../hooks/useShareArchive';

const BYTES_PER_MEGABYTE = 1_000_000;

export function FullExportCard({ dataExport }: { dataExport: Schemas['DataExport'] | null }): ReactElement {
  const { t } = useTranslation('dataExport');
  const { formatDateTime, formatNumber, formatPercent } = useFormatter();
  const shareArchive = useShareArchive();
  const startExport = useApiMutation('post', '/data-exports', { onError: (error) => showErrorToast(error) });
  const startProps = {
    isLoading: startExport.isPending,
    needsConnection: true,
    onPress: () => startExport.mutate({}),
  };

  if (dataExport?.status === 'running') {
    return (
      <ActionCard icon="hourglass-outline" title={t('running.title')} message={t('running.message')}>
        <DetailRow label={t('running.progress')} value={formatPercent(dataExport.progressPct)} />
        <ProgressBar fraction={dataExport.progressPct / 100} />
      </ActionCard>
    );
  }
  if (dataExport?.status === 'ready') {
    const size = formatNumber(dataExport.byteLength / BYTES_PER_MEGABYTE, 2);
    return (
      <ActionCard icon="checkmark" tone="success" title={t('ready.title')} message={t('ready.message')}>
        <DetailRow label={t('ready.createdAt')} value={formatDateTime(dataExport.createdAt)} />
        <DetailRow label={t('ready.expiresAt')} value={formatDateTime(dataExport.expiresAt)} />
        <Button
          label={t('ready.download', { size })}
          icon="download-outline"
          isLoading={shareArchive.isPending}
          needsConnection
          onPress={() => shareArchive.mutate(dataExport)}
        />
        <Button
          {...startProps}
          label={t('ready.startAgain')}
          variant="text"
          disabled={shareArchive.isPending}
        />
      </ActionCard>
    );
  }
  return (
    <ActionCard icon="archive-outline" title={t('everything.title')} message={t('everything.message')}>
      {dataExport && <Notice tone="error" message={t('everything.failed')} />}
      <Button {...startProps} label={t('everything.start')} />
    </ActionCard>
  );
}
