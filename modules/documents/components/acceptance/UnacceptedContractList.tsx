import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { toCalendarDate } from '@/common/format/calendar';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { RemindButton } from './RemindButton';

function UnacceptedContractRow({ document }: { document: Schemas['Document'] }): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatter();
  const { id, studentName, className, createdAt, contract } = document;
  const formatDay = (instant: string): string => formatDate(toCalendarDate(new Date(instant)), 'short');
  const dateText = contract?.remindedAt
    ? t('unaccepted.remindedOn', { date: formatDay(contract.remindedAt) })
    : t('unaccepted.since', { date: formatDay(createdAt) });
  const isOwnPayer = contract?.payerName === studentName;
  return (
    <ListRow
      title={studentName}
      subtitle={joinDetails(className, isOwnPayer ? null : contract?.payerName)}
      footnote={contract?.blocker ? t(`unaccepted.${contract.blocker}`) : dateText}
      footnoteColor={contract?.blocker ? 'warning' : 'secondaryText'}
      lineCount={2}
      leading={<IconTile icon="document-text-outline" tone="warning" />}
      action={contract?.blocker ? undefined : <RemindButton document={document} />}
      onPress={() => router.push(`/documents/${id}`)}
    />
  );
}

export function UnacceptedContractList(): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <PagedList
      list={useApiList('/documents', { query: { unaccepted: 'true' } })}
      getKey={(document) => document.id}
      renderRow={(document) => <UnacceptedContractRow key={document.id} document={document} />}
      empty={
        <EmptyState
          icon="documents"
          title={t('unaccepted.emptyTitle')}
          message={t('unaccepted.emptyMessage')}
        />
      }
    />
  );
}
