import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { addCalendarMonths, getMonthStart } from '@/common/format/calendar';
import { DateField } from '@/common/forms/DateField';
import { FormSheet } from '@/common/forms/FormScreen';
import { useAppForm } from '@/common/forms/useAppForm';
import { requireDate } from '@/common/forms/validation';
import type { Period } from '../reportFilters';

const MAX_MONTH_COUNT = 120;

const periodSchema = z.object({ from: requireDate(), to: requireDate() }).superRefine(
  ({ from, to }, context) => {
    if (to < from) context.addIssue({ code: 'custom', path: ['to'], message: 'before_start' });
    else if (to >= addCalendarMonths(getMonthStart(from), MAX_MONTH_COUNT)) {
      context.addIssue({ code: 'custom', path: ['to'], message: 'period_too_long' });
    }
  },
  { when: ({ issues }) => issues.length === 0 },
);

interface CustomPeriodSheetProps {
  period: Period;
  onSelect(period: Period): void;
  onClose(): void;
}

export function CustomPeriodSheet({ period, onSelect, onClose }: CustomPeriodSheetProps): ReactElement {
  const { t } = useTranslation('reports');
  const form = useAppForm({
    schema: periodSchema,
    defaultValues: { from: period.from ?? '', to: period.to ?? '' },
    async onSubmit(selectedPeriod) {
      onClose();
      onSelect(selectedPeriod);
    },
  });
  return (
    <FormSheet title={t('periods.custom')} form={form} submitLabel={t('filters.apply')} onClose={onClose}>
      <DateField control={form.control} name="from" label={t('filters.from')} />
      <DateField control={form.control} name="to" label={t('filters.to')} />
    </FormSheet>
  );
}
