import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/common/api/connectivity';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconButton } from '@/common/components/controls/IconButton';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { UploadStatus } from '@/common/feedback/UploadStatus';
import { joinDetails } from '@/common/format/text';
import { CommitButton } from '../components/CommitButton';
import { StatementLines } from '../components/StatementLines';
import { StatementMenu } from '../components/StatementMenu';
import { useStatementUpload } from '../hooks/useStatementUpload';
import { formatPeriod } from '../labels';
import { getStatusTotal } from '../lineStatuses';

export function BankStatementScreen(): ReactElement {
  const { t } = useTranslation('bankStatements');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOnline = useIsOnline();
  const upload = useStatementUpload('replace');
  const query = useApiQuery('/bank-statements/{id}', { path: { id } });
  if (!hasContent(query)) {
    return (
      <ScrollScreen title={t('title')}>
        <QueryFallback query={query} skeleton={['tiles', 'card', 'card', 'card']} />
      </ScrollScreen>
    );
  }

  const statement = query.data;
  const hasMatches = getStatusTotal(statement, 'matched').count > 0;
  // Two dates with their years fill the subtitle on a narrow phone.
  const isOneYear = statement.startDate?.slice(0, 4) === statement.endDate?.slice(0, 4);
  const showsCreditCount = !statement.needsMapping && isOneYear;
  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails(
        formatPeriod(statement),
        showsCreditCount && t('creditCount', { count: statement.creditCount }),
      )}
      isReadOnlyOffline
      actions={
        <>
          <IconButton
            icon="cloud-upload-outline"
            label={t('upload')}
            disabled={!isOnline || upload.isPending}
            onPress={upload.start}
          />
          <StatementMenu statement={statement} />
        </>
      }
      footer={
        (hasMatches || upload.isPending || upload.error !== null) && (
          <>
            <UploadStatus upload={upload} />
            {hasMatches && <CommitButton statement={statement} />}
          </>
        )
      }
    >
      <StatementLines statement={statement} />
    </Screen>
  );
}
