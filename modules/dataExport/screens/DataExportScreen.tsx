import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createQueryOptions, useEnabledWhileFocused } from '@/common/api/hooks/useApiQuery';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { QueryView } from '@/common/feedback/QueryView';
import { FullExportCard } from '../components/FullExportCard';
import { ListExports } from '../components/ListExports';

const PROGRESS_POLL_INTERVAL_MS = 1_500;

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation('dataExport');
  const exportQuery = useQuery({
    ...createQueryOptions('/data-exports/latest', {}),
    enabled: useEnabledWhileFocused(),
    refetchInterval: ({ state }) => state.data?.dataExport?.status === 'running' && PROGRESS_POLL_INTERVAL_MS,
  });
  return (
    <ScrollScreen title={t('title')} isReadOnlyOffline>
      <QueryView query={exportQuery} skeleton={['chart', 3]}>
        {({ dataExport }) => (
          <>
            <FullExportCard dataExport={dataExport} />
            <ListExports />
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
