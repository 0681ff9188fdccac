import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { SearchSheet } from '@/common/components/sheets/SearchSheet';
import { EmptyState } from '@/common/feedback/EmptyState';
import { useSearch } from '@/common/hooks/useSearch';
import { UnitRow } from './UnitRow';

interface UnitPickerSheetProps {
  title: string;
  onSelect(unit: Schemas['UnitSummary']): void;
  onClose(): void;
}

export function UnitPickerSheet({ title, onSelect, onClose }: UnitPickerSheetProps): ReactElement {
  const { t } = useTranslation('units');
  const search = useSearch();
  const units = useApiList('/units', { query: { search: search.query } }, { keepsPreviousData: true });
  return (
    <SearchSheet
      title={title}
      onClose={onClose}
      search={search}
      placeholder={t('searchPlaceholder')}
      list={units}
      getKey={(unit) => unit.id}
      renderRow={(unit) => <UnitRow unit={unit} onPress={() => onSelect(unit)} />}
      empty={<EmptyState icon="business" title={t('empty.title')} message={t('empty.message')} />}
    />
  );
}
