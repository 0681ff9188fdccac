import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Chip } from '@/common/components/controls/Chip';
import { LoadMoreButton } from '@/common/components/lists/LoadMoreButton';
import { Timeline, type TimelineEntry } from '@/common/components/lists/Timeline';
import { QueryView } from '@/common/feedback/QueryView';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useOpenRecord } from '@/common/hooks/useOpenRecord';

type Transaction = Schemas['MaterialTransaction'];

const appearanceByOperation = {
  receive: { icon: 'download-outline', tone: 'success' },
  reserve: { icon: 'bookmark-outline', tone: 'warning' },
  withdraw: { icon: 'person-outline', tone: 'info' },
  return: { icon: 'return-down-back-outline', tone: 'success' },
  release: { icon: 'lock-open-outline', tone: 'neutral' },
  write_off: { icon: 'trash-outline', tone: 'error' },
} as const;

interface MaterialHistoryProps {
  history: ApiList<Transaction>;
  /** The record whose screen shows the history. Entries link to every other record. */
  owner: 'material' | 'person';
}

export function MaterialHistory({ history, owner }: MaterialHistoryProps): ReactElement {
  const { t } = useTranslation('inventory');
  const { formatDateTime } = useFormatter();
  const openRecord = useOpenRecord();

  function renderLinks(entry: Transaction): ReactElement[] {
    const links = [
      {
        entity: 'material',
        entityId: entry.materialId,
        icon: 'book-outline',
        label: t('copy', { number: entry.materialNumber }),
      },
      { entity: 'person', entityId: entry.studentId, icon: 'person-outline', label: entry.studentName ?? '' },
      {
        entity: 'order',
        entityId: entry.orderId,
        icon: 'cube-outline',
        label: t('history.order', { number: entry.orderNumber }),
      },
      {
        entity: 'invoice',
        entityId: entry.invoiceId,
        icon: 'receipt-outline',
        label: t('invoice', { number: entry.invoiceNumber }),
      },
    ] as const;
    return links.flatMap(({ entity, entityId, icon, label }) =>
      entityId && entity !== owner ? (
        <Chip key={entity} icon={icon} label={label} onPress={() => openRecord({ entity, entityId })} />
      ) : (
        []
      ),
    );
  }

  function toTimelineEntry(entry: Transaction): TimelineEntry {
    const operation = entry.type === 'adjust' ? (entry.adjustment ?? 'write_off') : entry.type;
    const links = renderLinks(entry);
    return {
      ...appearanceByOperation[operation],
      id: entry.id,
      title: joinDetails(t(`history.${operation}`), owner !== 'material' && entry.title),
      subtitle: joinDetails(formatDateTime(entry.at), entry.byUserName),
      note: entry.note,
      links: links.length > 0 && links,
    };
  }

  return (
    <QueryView query={history.query} skeleton={[3]}>
      {() => (
        <>
          <Timeline entries={history.items.map(toTimelineEntry)} />
          <LoadMoreButton list={history} />
        </>
      )}
    </QueryView>
  );
}
