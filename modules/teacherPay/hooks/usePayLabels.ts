import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';

type PayGroup = Schemas['PayGroup'];

interface PayLabels {
  formatMonth(month: string): string;
  /** "46 h 30 in 36 lessons" */
  formatWorkload(totals: { minutes: number; lessonCount: number }): string;
  formatQuerySubject(query: Pick<Schemas['PayQuery'], 'month' | 'lineDescription' | 'lineDate'>): string;
  getGroupTitle(group: PayGroup): string;
  /** "18 h × R$ 60.00", or what kind of amount the group is. */
  getGroupDetail(group: PayGroup, month: string): string;
}

export function usePayLabels(): PayLabels {
  const { t } = useTranslation('teacherPay');
  const { formatDate, formatMoney } = useFormatter();
  const formatMonth = (month: string): string => formatDate(`${month}-01`, 'month');
  return {
    formatMonth,
    formatWorkload: ({ minutes, lessonCount }) =>
      lessonCount === 0
        ? t('noLessons')
        : t('workload', { duration: formatDuration(minutes), count: lessonCount }),
    formatQuerySubject: ({ month, lineDescription, lineDate }) =>
      joinDetails(lineDescription, lineDate ? formatDate(lineDate, 'short') : formatMonth(month)),
    getGroupTitle: ({ type, description }) => description ?? t(`types.${type}`, t('types.class')),
    getGroupDetail({ type, minutes, hourlyRate, amount, lines }, month) {
      if (minutes !== null && hourlyRate !== null)
        return `${formatDuration(minutes)} × ${formatMoney(hourlyRate)}`;
      const lineMonth = lines[0]?.date.slice(0, 7) ?? month;
      if (lineMonth !== month) return formatMonth(lineMonth);
      if (type === 'carry') return t('carriedForward');
      return t(Number(amount) < 0 ? 'extra.deduction' : 'types.extra');
    },
  };
}
