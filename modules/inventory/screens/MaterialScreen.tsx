import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { useApiQuery } from '@/common/api/hooks/useApiQuery';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { IconButton } from '@/common/components/controls/IconButton';
import { RowGroup } from '@/common/components/layout/Card';
import { Row } from '@/common/components/layout/Layout';
import { RecordHeading } from '@/common/components/layout/RecordHeading';
import { ScrollScreen } from '@/common/components/layout/Screen';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { BookCover } from '../components/BookCover';
import { MaterialHistory } from '../components/MaterialHistory';
import { MaterialOperationSheet } from '../components/MaterialOperationSheet';
import { MaterialStatusBadge } from '../components/MaterialStatusBadge';

const HISTORY_PAGE_SIZE = 20;
const FOOTER_ACTIONS: Schemas['MaterialAction'][] = ['reserve', 'release', 'withdraw', 'return'];

function listFooterOperations({ status, allowedActions }: Schemas['Material']): Schemas['MaterialAction'][] {
  const operations = allowedActions.filter((action) => FOOTER_ACTIONS.includes(action));
  // Withdraw is also offered for a withdrawn copy, so that the server's refusal names its holder.
  return status === 'withdrawn' ? ['withdraw', ...operations] : operations;
}

function MaterialSummary({ material }: { material: Schemas['Material'] }): ReactElement {
  const { t } = useTranslation(['inventory', 'finance']);
  const { formatMoney } = useFormatter();
  const { id, status, holderName, holderStudentId, invoice } = material;
  return (
    <>
      <RecordHeading
        leading={<BookCover book={material} size="large" />}
        title={material.title}
        subtitle={joinDetails(
          t('copy', { number: material.number }),
          t(`format.${material.format}`),
          formatMoney(material.price),
        )}
        badge={<MaterialStatusBadge status={status} />}
      />
      <RowGroup>
        {holderName ? (
          <ListRow
            title={holderName}
            subtitle={t(status === 'reserved' ? 'holder.reserved' : 'holder.withdrawn')}
            leading={<Avatar name={holderName} />}
            onPress={() => router.push(`/people/${holderStudentId}?tab=materials`)}
          />
        ) : null}
        {invoice && (
          <ListRow
            title={t('invoice', { number: invoice.number })}
            subtitle={joinDetails(formatMoney(invoice.total), t(`finance:status.${invoice.status}`))}
            leading={<IconTile icon="receipt-outline" tone="accent" />}
            onPress={() => router.push(`/invoices/${invoice.id}`)}
          />
        )}
        <ListRow
          title={t('allCopies')}
          leading={<IconTile icon="library-outline" />}
          onPress={() => router.push(`/inventory/${id}`)}
        />
      </RowGroup>
    </>
  );
}

export function MaterialScreen(): ReactElement {
  const { t } = useTranslation('inventory');
  const { id } = useLocalSearchParams<{ id: string }>();
  const materialQuery = useApiQuery('/materials/{id}', { path: { id } });
  const history = useApiList('/materials/{id}/transactions', {
    path: { id },
    query: { limit: HISTORY_PAGE_SIZE },
  });
  const [operation, setOperation] = useState<Schemas['MaterialAction'] | null>(null);
  const material = materialQuery.data;
  const operations = material ? listFooterOperations(material) : [];

  const footer = (
    <Row gap="sm" align="stretch" wraps>
      {operations.map((name, index) => (
        <Button
          key={name}
          label={t(`operations.${name}.action`)}
          variant={index === operations.length - 1 ? 'primary' : 'tonal'}
          grows
          needsConnection
          onPress={() => setOperation(name)}
        />
      ))}
    </Row>
  );

  return (
    <ScrollScreen
      isReadOnlyOffline
      actions={
        material?.allowedActions.includes('write_off') && (
          <IconButton
            icon="trash-outline"
            label={t('operations.write_off.action')}
            onPress={() => setOperation('write_off')}
          />
        )
      }
      footer={operations.length > 0 && footer}
    >
      <QueryView query={materialQuery} skeleton={['heading', 2, 3]}>
        {(loadedMaterial) => (
          <>
            <MaterialSummary material={loadedMaterial} />
            <Section title={t('history.title')}>
              <MaterialHistory history={history} owner="material" />
            </Section>
          </>
        )}
      </QueryView>
      {material && operation && (
        <MaterialOperationSheet
          material={material}
          operation={operation}
          onClose={() => setOperation(null)}
        />
      )}
    </ScrollScreen>
  );
}
