import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { isWholeMonth, shiftPeriod, type Period } from '../period';
import { DropdownButton } from './DateButton';
import { PeriodSheet } from './PeriodSheet';
import { PeriodStepper } from './PeriodStepper';

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
}

/** Steps through days, months or periods of any length, and opens a sheet to choose another. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  const { formatDate, formatDateRange, formatRelativeDate, getToday } = useFormatter();
  const sheet = useDisclosure();
  const { from, to } = period;
  const isOneDay = from === to;
  const rangeLabel = isWholeMonth(period) ? formatDate(from, 'month') : formatDateRange(from, to);
  return (
    <>
      <PeriodStepper
        previousLabel={t(isOneDay ? 'period.previousDay' : 'period.previous')}
        nextLabel={t(isOneDay ? 'period.nextDay' : 'period.next')}
        isLast={to >= getToday()}
        onStep={(stepCount) => onChange(shiftPeriod(period, stepCount))}
      >
        <DropdownButton
          label={t('period.title')}
          value={isOneDay ? formatRelativeDate(from) : rangeLabel}
          onPress={sheet.open}
        />
      </PeriodStepper>
      {sheet.isOpen && <PeriodSheet period={period} onSelect={onChange} onClose={sheet.close} />}
    </>
  );
}
