import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/common/components/controls/Chip';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { OptionSheet } from '@/common/components/sheets/OptionSheet';
import { useFormatter } from '@/common/format/useFormatter';
import { useSession } from '@/common/session/useSession';
import type { ReportFilters } from '../hooks/useReportFilters';
import { periodNames, type PeriodName } from '../reportFilters';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { UnitFilterSheet } from './UnitFilterSheet';

export function FilterBar({ filters }: { filters: ReportFilters }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatter();
  const isNetwork = useSession().audience === 'network';
  const [openSheet, setOpenSheet] = useState<'period' | 'customPeriod' | 'unit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { report, period, query, unitName, className } = filters;

  // The finance report lists every month of its period, so it needs a start.
  const periodOptions = periodNames
    .filter((name) => name !== 'allDates' || report !== 'finance')
    .map((value) => ({ value, label: t(`periods.${value}`) }));
  const periodLabel =
    period === 'custom' && query.from && query.to
      ? `${formatDate(query.from, 'short')} – ${formatDate(query.to, 'short')}`
      : t(`periods.${period}`);

  function selectPeriod(name: PeriodName): void {
    if (name === 'custom') closeSheetThen(closeSheet, () => setOpenSheet('customPeriod'));
    else filters.setPeriod({ period: name });
  }

  return (
    <>
      <ChipRow>
        {className ? (
          <Chip label={className} icon="close" isSelected onPress={() => filters.setClass(null)} />
        ) : null}
        <Chip label={periodLabel} icon="calendar-outline" hasMenu onPress={() => setOpenSheet('period')} />
        {isNetwork && (
          <Chip
            label={unitName ?? t('filters.allUnits')}
            icon="business-outline"
            hasMenu
            isSelected={!filters.isAllUnits}
            onPress={() => setOpenSheet('unit')}
          />
        )}
      </ChipRow>
      {openSheet === 'period' && (
        <OptionSheet
          title={t(report === 'delinquency' ? 'filters.dueDates' : 'filters.period')}
          options={periodOptions}
          value={period}
          onChange={selectPeriod}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customPeriod' && (
        <CustomPeriodSheet
          period={query}
          onSelect={(dates) => filters.setPeriod({ period: 'custom', ...dates })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'unit' && <UnitFilterSheet filters={filters} onClose={closeSheet} />}
    </>
  );
}
