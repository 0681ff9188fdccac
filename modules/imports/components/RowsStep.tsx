import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { FilterChips } from '@/common/components/controls/Chip';
import { PagedList } from '@/common/components/lists/PagedList';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import type { ImportUpdate } from '../useImportPreview';
import { ChangesSheet } from './ChangesSheet';
import { DecisionNotices } from './DecisionNotices';
import { ImportRowItem } from './ImportRowItem';
import { ImportTotals } from './ImportTotals';
import { MatchSheet } from './MatchSheet';

const rowFilters = ['error', 'undecided', 'changed', 'new', 'existing'] as const;

interface RowsStepProps {
  preview: Schemas['ImportPreview'];
  onChange(update: ImportUpdate): void;
}

export function RowsStep({ preview, onChange }: RowsStepProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { formatNumber } = useFormatter();
  const [chosenFilter, setChosenFilter] = useState<(typeof rowFilters)[number]>();
  const [matchRow, setMatchRow] = useState<Schemas['ImportRow']>();
  const [changesRow, setChangesRow] = useState<Schemas['ImportRow']>();
  const { id, summary } = preview;
  const presentFilters = rowFilters.filter((value) => summary[`${value}Count`] > 0);
  const filter = presentFilters.find((value) => value === chosenFilter);
  const rows = useApiList(
    '/imports/{id}/rows',
    { path: { id }, query: filter === 'changed' ? { hasChanges: 'true' } : { status: filter } },
    { keepsPreviousData: true },
  );

  const filterOptions = [
    { value: undefined, label: t('common:all') },
    ...presentFilters.map((value) => ({
      value,
      label: `${t(`filters.${value}`)} ${formatNumber(summary[`${value}Count`])}`,
    })),
  ];
  const header = (
    <>
      <ImportTotals summary={summary} />
      <DecisionNotices preview={preview} onChange={onChange} />
      {presentFilters.length > 1 && (
        <FilterChips options={filterOptions} value={filter} onChange={setChosenFilter} />
      )}
    </>
  );

  function openDecisionSheet(row: Schemas['ImportRow']): void {
    if (row.changes.length > 0) setChangesRow(row);
    else setMatchRow(row);
  }

  return (
    <>
      <PagedList
        list={rows}
        getKey={(row) => String(row.rowNumber)}
        renderRow={(row) => <ImportRowItem row={row} onDecide={() => openDecisionSheet(row)} />}
        header={header}
        empty={<NoMatchState onClear={() => setChosenFilter(undefined)} />}
      />
      {matchRow && (
        <MatchSheet
          row={matchRow}
          onDecide={(decision) => onChange({ decisions: { [matchRow.rowNumber]: decision } })}
          onClose={() => setMatchRow(undefined)}
        />
      )}
      {changesRow && (
        <ChangesSheet
          row={changesRow}
          onDecide={(decisions) => onChange({ changeDecisions: { [changesRow.rowNumber]: decisions } })}
          onChangeMatch={() => setMatchRow(changesRow)}
          onClose={() => setChangesRow(undefined)}
        />
      )}
    </>
  );
}
