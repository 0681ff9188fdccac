import { getIsoWeekday } from '@/common/format/calendar';
import { useFormatter } from '@/common/format/useFormatter';

interface LessonFormatter {
  /** "Thu 14 Jan" */
  formatLessonDate(date: string): string;
  /** "Thu 14 Jan, 14:30" */
  formatLessonTime(lesson: { date: string; start: string }): string;
}

export function useLessonFormatter(): LessonFormatter {
  const { formatDate, formatWeekday } = useFormatter();
  const formatLessonDate = (date: string): string =>
    `${formatWeekday(getIsoWeekday(date))} ${formatDate(date, 'short')}`;
  return { formatLessonDate, formatLessonTime: ({ date, start }) => `${formatLessonDate(date)}, ${start}` };
}
