import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Badge } from '@/common/components/content/Badge';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { Screen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { joinDetails } from '@/common/format/text';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { useStatementUpload } from '../hooks/useStatementUpload';
import { formatPeriod } from '../labels';

function StatementBadge({ statement }: { statement: Schemas['BankStatementSummary'] }): ReactElement {
  const { t } = useTranslation('bankStatements');
  if (statement.needsMapping) return <Badge label={t('columns.choose')} tone="info" />;
  if (statement.openCreditCount === 0) return <Badge label={t('list.done')} tone="success" />;
  return <Badge label={t('list.open', { total: statement.openCreditCount })} tone="warning" />;
}

export function BankStatementsScreen(): ReactElement {
  const { t } = useTranslation('bankStatements');
  const isNarrow = useIsNarrowScreen();
  const upload = useStatementUpload('push');
  const statements = useApiList('/bank-statements', {});
  return (
    <Screen
      title={t('list.title')}
      isReadOnlyOffline
      footer={
        <>
          <UploadStatus upload={upload} />
          <Button
            label={t('upload')}
            icon="cloud-upload-outline"
            isLoading={upload.isPending}
            needsConnection
            onPress={upload.start}
          />
        </>
      }
    >
      <PagedList
        list={statements}
        getKey={({ id }) => id}
        renderRow={(statement) => (
          <ListRow
            title={formatPeriod(statement)}
            subtitle={
              statement.startDate &&
              joinDetails(t('creditCount', { count: statement.creditCount }), statement.fileName)
            }
            lineCount={2}
            leading={!isNarrow && <IconTile icon="swap-horizontal" />}
            trailing={<StatementBadge statement={statement} />}
            onPress={() => router.push(`/bank-statements/${statement.id}`)}
          />
        )}
        empty={
          <EmptyState icon="swap-horizontal" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        }
      />
    </Screen>
  );
}
