import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip } from '@/common/components/controls/Chip';
import { Row } from '@/common/components/layout/Layout';
import { addCalendarDays, getWeekStart } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate } from '@/common/forms/validation';
import { getMonthPeriod, type Period } from '../period';

const periodSchema = z
  .object({ from: requireDate(), to: requireDate() })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'before_start' });

interface PeriodSheetProps {
  period: Period;
  onSelect(period: Period): void;
  onClose(): void;
}

export function PeriodSheet({ period, onSelect, onClose }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation('monthEnd');
  const today = useFormatter().getToday();
  const weekStart = getWeekStart(today);
  const presets = [
    ['today', { from: today, to: today }],
    ['thisWeek', { from: weekStart, to: addCalendarDays(weekStart, 6) }],
    ['thisMonth', getMonthPeriod(today)],
    ['lastMonth', getMonthPeriod(today, -1)],
    ['thisYear', { from: `${today.slice(0, 4)}-01-01`, to: today }],
  ] as const;

  async function selectPeriod(selectedPeriod: Period): Promise<void> {
    onClose();
    onSelect(selectedPeriod);
  }

  const form = useAppForm({ schema: periodSchema, defaultValues: period, onSubmit: selectPeriod });
  return (
    <FormSheet title={t('period.title')} form={form} submitLabel={t('period.apply')} onClose={onClose}>
      <Row gap="sm" wraps>
        {presets.map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`period.${name}`)}
            isSelected={preset.from === period.from && preset.to === period.to}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </Row>
      <DateField control={form.control} name="from" label={t('period.from')} />
      <DateField control={form.control} name="to" label={t('period.to')} />
    </FormSheet>
  );
}
