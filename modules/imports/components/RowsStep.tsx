import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '@/common/api/hooks/useApiList';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { FilterChips } from '@/common/components/controls/Chip';
import { PagedList } from '@/common/components/lists/PagedList';
import { NoMatchState } from '@/common/feedback/EmptyState';
import { useFormatter } from '@/common/format/useFormatter';
import type { ImportChanges } from '../useImportPreview';
import { ImportRowItem } from './ImportRowItem';
import { ImportTotals } from './ImportTotals';
import { MatchSheet } from './MatchSheet';

type Status = Schemas['ImportRowStatus'];
const statuses: Status[] = ['error', 'undecided', 'new', 'existing'];

interface RowsStepProps {
  preview: Schemas['ImportPreview'];
  onChange(changes: ImportChanges): void;
}

export function RowsStep({ preview: { id, summary }, onChange }: RowsStepProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const { formatNumber } = useFormatter();
  const [chosenStatus, setChosenStatus] = useState<Status>();
  const [decidedRow, setDecidedRow] = useState<Schemas['ImportRow']>();
  const presentStatuses = statuses.filter((value) => summary[`${value}Count`] > 0);
  const status = presentStatuses.find((value) => value === chosenStatus);
  const rows = useApiList(
    '/imports/{id}/rows',
    { path: { id }, query: { status } },
    { keepsPreviousData: true },
  );

  const filters = [
    { value: undefined, label: t('common:all') },
    ...presentStatuses.map((value) => ({
      value,
      label: `${t(`filters.${value}`)} ${formatNumber(summary[`${value}Count`])}`,
    })),
  ];
  const acceptAll = { label: t('match.acceptAll'), onPress: () => onChange({ acceptNameMatches: true }) };
  const header = (
    <>
      <ImportTotals summary={summary} />
      {summary.undecidedCount > 0 && (
        <Notice
          tone="warning"
          message={t('match.notice', { count: summary.undecidedCount })}
          action={summary.undecidedCount > 1 ? acceptAll : undefined}
        />
      )}
      {presentStatuses.length > 1 && (
        <FilterChips options={filters} value={status} onChange={setChosenStatus} />
      )}
    </>
  );

  return (
    <>
      <PagedList
        list={rows}
        getKey={(row) => String(row.rowNumber)}
        renderRow={(row) => <ImportRowItem row={row} onDecide={() => setDecidedRow(row)} />}
        header={header}
        empty={<NoMatchState onClear={() => setChosenStatus(undefined)} />}
      />
      {decidedRow && (
        <MatchSheet
          row={decidedRow}
          onDecide={(decision) => onChange({ decisions: { [decidedRow.rowNumber]: decision } })}
          onClose={() => setDecidedRow(undefined)}
        />
      )}
    </>
  );
}
