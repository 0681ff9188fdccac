import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useLineActions } from '../hooks/useLineActions';
import { resolveStatus, type LineStatus } from '../lineStatuses';
import { LineCard } from './LineCard';
import type { LineSheetState } from './lineProps';
import { LineSheets } from './LineSheets';
import { StatementHeader } from './StatementHeader';

export function StatementLines({ statement }: { statement: Schemas['BankStatement'] }): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { id } = statement;
  const [selectedStatus, setSelectedStatus] = useState<LineStatus>('to_check');
  const [sheet, setSheet] = useState<LineSheetState>();
  const actions = useLineActions();
  const status = resolveStatus(statement, selectedStatus);
  const lines = useApiList(
    '/bank-statements/{id}/lines',
    { path: { id }, query: { status } },
    { keepsPreviousData: true },
  );

  return (
    <>
      <PagedList
        list={lines}
        getKey={(line) => line.id}
        hasCardRows
        headerSkeleton={['tiles']}
        header={
          <StatementHeader statement={statement} selectedStatus={status} onSelectStatus={setSelectedStatus} />
        }
        renderRow={(line) => <LineCard key={line.id} line={line} actions={actions} onOpenSheet={setSheet} />}
        empty={
          statement.needsMapping ? (
            <EmptyState
              icon="grid"
              title={t('columns.neededTitle')}
              message={t('columns.needed')}
              action={{
                label: t('columns.choose'),
                icon: 'grid-outline',
                onPress: () => router.push(`/bank-statements/${id}/columns`),
              }}
            />
          ) : (
            <EmptyState icon="swap-horizontal" title={t('noLines.title')} message={t('noLines.message')} />
          )
        }
      />
      {sheet && (
        <LineSheets {...sheet} actions={actions} onOpenSheet={setSheet} onClose={() => setSheet(undefined)} />
      )}
    </>
  );
}
