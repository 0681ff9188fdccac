import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { IconTile } from '@/common/components/content/IconTile';
import { ListRow } from '@/common/components/lists/ListRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';

interface DestinationSheetProps {
  onSelect(unit: Schemas['MoveDestination']): void;
  onClose(): void;
}

export function DestinationSheet({ onSelect, onClose }: DestinationSheetProps): ReactElement {
  const { t } = useTranslation('studentMoves');
  const search = useSearch();
  const units = useApiList(
    '/student-moves/destinations',
    { query: { search: search.query } },
    { keepsPreviousData: true },
  );
  return (
    <SearchSheet
      title={t('toUnit')}
      onClose={onClose}
      search={search}
      placeholder={t('search', { ns: 'common' })}
      list={units}
      getKey={(unit) => unit.id}
      renderRow={(unit) => (
        <ListRow
          title={unit.name}
          leading={<IconTile icon="business-outline" />}
          onPress={() => onSelect(unit)}
        />
      )}
      empty={
        <EmptyState icon="business" title={t('request.noUnitsTitle')} message={t('request.noUnitsMessage')} />
      }
    />
  );
}
