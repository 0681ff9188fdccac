import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import { Icon } from '@/common/components/content/Icon';
import { IconTile } from '@/common/components/content/IconTile';
import { Button } from '@/common/components/controls/Button';
import { ListRow } from '@/common/components/lists/ListRow';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import type { ReportFilters } from '../hooks/useReportFilters';

export function UnitFilterSheet({
  filters,
  onClose,
}: {
  filters: ReportFilters;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['reports', 'units']);
  const search = useSearch();
  const units = useApiList('/units', { query: { search: search.query } }, { keepsPreviousData: true });

  const selectUnit: ReportFilters['setUnit'] = (unit) => {
    onClose();
    filters.setUnit(unit);
  };

  return (
    <SearchSheet
      title={t('filters.unit')}
      placeholder={t('filters.searchUnits')}
      search={search}
      list={units}
      getKey={(unit) => unit.id}
      renderRow={(unit) => (
        <ListRow
          title={unit.name}
          subtitle={t('units:studentCount', { count: unit.activeStudentCount })}
          leading={<IconTile icon="business-outline" />}
          trailing={
            unit.id === filters.query.unitId ? (
              <Icon name="checkmark-circle" size="lg" color="primary" />
            ) : undefined
          }
          onPress={() => selectUnit(unit)}
        />
      )}
      empty={<NoMatchState onClear={() => selectUnit(null)} />}
      footer={<Button label={t('filters.allUnits')} variant="tonal" onPress={() => selectUnit(null)} />}
      onClose={onClose}
    />
  );
}
