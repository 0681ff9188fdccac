import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { getServerTime } from '@/common/api/serverClock';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import type { Tone } from '@/common/theme';
import { getSourceLabel } from '../leadSources';
import type { BoardLead } from '../leadStages';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** The one fact that a card shows: what staff must do, or else what happened last. */
export function useLeadBadge(lead: BoardLead): { label: string; tone: Tone } {
  const { t } = useTranslation('leads');
  const { formatRelativeDate } = useFormatter();
  const now = getServerTime();

  function formatAge(instant: string): string {
    const minuteCount = Math.max(1, differenceInMinutes(now, instant));
    if (minuteCount < MINUTES_PER_HOUR) return t('age.minutes', { count: minuteCount });
    if (minuteCount < MINUTES_PER_DAY)
      return t('age.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
    return t('age.days', { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
  }

  if (lead.needsReply) return { label: t('badges.needsReply'), tone: 'warning' };
  const minutesUntilTask = lead.nextTaskDueAt ? differenceInMinutes(lead.nextTaskDueAt, now) : Infinity;
  if (minutesUntilTask < 0) return { label: t('badges.taskOverdue'), tone: 'error' };
  if (minutesUntilTask < MINUTES_PER_DAY) return { label: t('badges.taskDue'), tone: 'warning' };
  if (lead.lostReason) return { label: t(`lostReasons.${lead.lostReason}`), tone: 'neutral' };
  if (lead.nextTrialDate) {
    return { label: joinDetails(t('stages.trial'), formatRelativeDate(lead.nextTrialDate)), tone: 'info' };
  }
  if (lead.studentId) return { label: t('badges.student'), tone: 'success' };
  const event = lead.lastChannel ? t(`channels.${lead.lastChannel}`) : getSourceLabel(lead.source);
  return {
    label: joinDetails(event, formatAge(lead.lastActivityAt)),
    tone: lead.lastChannel === 'ai' ? 'accent' : 'neutral',
  };
}
