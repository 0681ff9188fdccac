import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { RowGroup } from '@/common/components/layout/Card';
import { Section } from '@/common/components/layout/Section';
import { ListRow } from '@/common/components/lists/ListRow';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { QueryView } from '@/common/feedback/QueryView';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';

const PAGE_SIZE = 10;

/** The copies that receiving an order added to its unit's inventory. */
export function ReceivedCopies({ order }: { order: Schemas['Order'] }): ReactElement {
  const { t } = useTranslation(['orders', 'inventory']);
  const openRecord = useOpenRecord();
  const entries = useApiList('/orders/{id}/material-transactions', {
    path: { id: order.id },
    query: { limit: PAGE_SIZE },
  });
  return (
    <Section title={t('receivedCopies')}>
      <QueryView query={entries.query} skeleton={[3]}>
        {() => (
          <RowGroup>
            {entries.items.map(({ id, title, materialId, materialNumber }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={t('inventory:copy', { number: materialNumber })}
                leading={<IconTile icon="download-outline" tone="success" />}
                onPress={() => openRecord({ entity: 'material', entityId: materialId, unitId: order.unitId })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <LoadMoreButton list={entries} />
    </Section>
  );
}
