import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { countDaysBetween } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';

/** Returns a function that gives "Due today", "Due tomorrow" or "Due 14 Jan". */
export function useDueLabel(): (dueLesson: Schemas['LessonTime'] | null) => string {
  const { t } = useTranslation('homework');
  const { formatDate, getToday } = useFormatter();
  return (dueLesson) => {
    if (!dueLesson) return t('due.nextLesson');
    const dayCount = countDaysBetween(getToday(), dueLesson.date);
    if (dayCount === 0) return t('due.today');
    if (dayCount === 1) return t('due.tomorrow');
    return t('due.date', { date: formatDate(dueLesson.date, 'short') });
  };
}
