import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';

/** For the portal's home: the contracts that wait for this user. Without any, it renders nothing. */
export function ContractsToAccept(): ReactElement | null {
  const { t } = useTranslation('documents');
  const { data } = useApiQuery('/documents', { query: { unaccepted: 'true' } });
  const contracts = data?.items.filter(({ allowedActions }) => allowedActions.includes('accept')) ?? [];
  if (contracts.length === 0) return null;
  return (
    <RowGroup>
      {contracts.map(({ id, studentName, className }) => (
        <ListRow
          key={id}
          title={t('acceptance.toAccept')}
          subtitle={joinDetails(studentName, className)}
          lineCount={2}
          leading={<IconTile icon="document-text-outline" tone="warning" />}
          onPress={() => router.push(`/documents/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
