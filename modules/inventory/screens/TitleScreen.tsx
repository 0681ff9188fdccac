import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';
import { Text } from '@/common/components/content/Text';
import { Fab } from '@/common/components/controls/Fab';
import { IconButton } from '@/common/components/controls/IconButton';
import { Card } from '@/common/components/layout/Card';
import { Column, Row } from '@/common/components/layout/Layout';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { Screen, ScrollScreen } from '@/common/components/layout/Screen';
import { ListRow } from '@/common/components/lists/ListRow';
import { PagedList } from '@/common/components/lists/PagedList';
import { EmptyState } from '@/common/feedback/EmptyState';
import { hasContent, QueryFallback } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { BookCover } from '../components/BookCover';
import { NoInvoiceNotice } from '../components/BookInvoiceNotice';
import { DigitalBookRows } from '../components/DigitalBookRows';
import { MaterialStatusBadge } from '../components/MaterialStatusBadge';
import { ReceiveCopiesSheet } from '../components/ReceiveCopiesSheet';
import { StatusFilter, type MaterialStatusFilter } from '../components/StatusFilter';
import { iconByFormat } from '../materialAppearance';

function TitleSummary({ book }: { book: Schemas['MaterialTitle'] }): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatMoney, formatNumber } = useFormatter();
  return (
    <>
      <RecordHeading
        leading={<BookCover book={book} size="large" />}
        title={book.title}
        subtitle={joinDetails(
          t(`format.${book.format}`),
          formatMoney(book.price),
          book.isbn && `ISBN ${book.isbn}`,
          book.catalogueItemId && t('fromCatalogue'),
        )}
      />
      <Card>
        <Row align="flex-start" justify="space-around" wraps>
          {(['available', 'reserved', 'withdrawn'] as const).map((status) => (
            <Column key={status} gap="xxs" align="center">
              <Text variant="headline">{formatNumber(book[`${status}Count`])}</Text>
              <Text variant="secondary" color="secondaryText" align="center">
                {t(`status.${status}`)}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
      {book.format === 'digital' && <NoInvoiceNotice books={[book]} />}
    </>
  );
}

function CopyRow({ material }: { material: Schemas['Material'] }): ReactElement {
  const { t } = useTranslation('inventory');
  return (
    <ListRow
      title={t('copy', { number: material.number })}
      subtitle={material.holderName}
      leading={
        material.holderName ? (
          <Avatar name={material.holderName} />
        ) : (
          <IconTile icon={iconByFormat[material.format]} tone="neutral" />
        )
      }
      trailing={<MaterialStatusBadge status={material.status} />}
      onPress={() => router.push(`/materials/${material.id}`)}
    />
  );
}

/** One title and its copies. The `id` parameter is that of any of the copies. */
export function TitleScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const { id, ...params } = useLocalSearchParams<{ id: string; status?: Schemas['MaterialStatus'] }>();
  const [status, setStatus] = useState<MaterialStatusFilter>(params.status);
  const titleQuery = useApiQuery('/material-titles/{id}', { path: { id } });
  const copies = useApiList('/materials', { query: { titleId: id, status } }, { keepsPreviousData: true });
  const receiveSheet = useDisclosure();

  if (!hasContent(titleQuery)) {
    return (
      <ScrollScreen>
        <QueryFallback query={titleQuery} skeleton={['heading', 'card', 5]} />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      isReadOnlyOffline
      actions={
        <IconButton
          icon="create-outline"
          label={t('editTitle')}
          onPress={() => router.push(`/inventory/${id}/edit`)}
        />
      }
    >
      <PagedList
        list={copies}
        header={
          <>
            <TitleSummary book={titleQuery.data} />
            {titleQuery.data.format === 'digital' && <DigitalBookRows book={titleQuery.data} />}
            <StatusFilter value={status} onChange={setStatus} />
          </>
        }
        getKey={(material) => material.id}
        renderRow={(material) => <CopyRow material={material} />}
        empty={<EmptyState icon="library" title={t('noCopiesTitle')} message={t('noCopiesMessage')} />}
      />
      <Fab label={t('receive.action')} needsConnection onPress={receiveSheet.open} />
      {receiveSheet.isOpen && <ReceiveCopiesSheet book={titleQuery.data} onClose={receiveSheet.close} />}
    </Screen>
  );
}
