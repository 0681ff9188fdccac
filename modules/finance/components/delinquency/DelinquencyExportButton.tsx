import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDownload } from '@/common/api/hooks/useShareDownload';
import { IconButton } from '@/common/components/controls/IconButton';
import { useFormatter } from '@/common/format/useFormatter';
import { usePermissions } from '@/common/session/usePermissions';

export function DelinquencyExportButton(): ReactElement | null {
  const { t } = useTranslation('dataExport');
  const { hasPermission } = usePermissions();
  const { shareDownload, isSharing } = useShareDownload();
  const fileName = `${t('lists.delinquency')} ${useFormatter().getToday()}.xlsx`;
  if (!hasPermission('exports.management')) return null;
  return (
    <IconButton
      icon="share-outline"
      label={t('lists.exportToExcel')}
      disabled={isSharing}
      onPress={() => shareDownload('/reports/delinquency/xlsx', {}, fileName)}
    />
  );
}
