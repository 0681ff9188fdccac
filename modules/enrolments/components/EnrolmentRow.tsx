import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Avatar } from '@/common/components/content/Avatar';
import { RowMenuButton } from '@/common/components/controls/IconButton';
import { ListRow } from '@/common/components/lists/ListRow';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useIsNarrowScreen } from '@/common/hooks/useIsNarrowScreen';
import { LevelTile } from '@/modules/classes';
import { describeResultMetrics } from '../describeResultMetrics';
import { useDescribePause } from '../pauses/useDescribePause';
import { ResultBadge } from './ResultBadge';

type Enrolment = Schemas['Enrolment'];

interface EnrolmentRowProps {
  enrolment: Enrolment;
  /** The side of the enrolment that the row names. */
  subject: 'student' | 'class';
  onPress?(): void;
  /** Shows the button for `useEnrolmentActions` while the enrolment is active. */
  onOpenActions?(enrolment: Enrolment): void;
}

export function EnrolmentRow({
  enrolment,
  subject,
  onPress,
  onOpenActions,
}: EnrolmentRowProps): ReactElement {
  const { t } = useTranslation(['enrolments', 'enrolmentChanges']);
  const { formatDate, formatDateRange, formatNumber, formatSlots, getToday } = useFormatter();
  const describePause = useDescribePause();
  const isNarrowScreen = useIsNarrowScreen();
  const { status, startDate, discountPct, transferredToClassName, scheduledChange, leavingReason } =
    enrolment;
  const endDate = enrolment.endDate ?? startDate;
  const title = subject === 'student' ? enrolment.studentName : enrolment.className;
  const period = endDate < startDate ? t('neverStarted') : formatDateRange(startDate, endDate);

  const terms = joinDetails(
    scheduledChange
      ? t(`enrolmentChanges:scheduled.${scheduledChange === 'leaving' ? 'leaving' : 'nextClass'}`, {
          date: formatDate(endDate, 'short'),
          className: transferredToClassName,
        })
      : t(startDate > getToday() ? 'starts' : 'since', { date: formatDate(startDate, 'short') }),
    discountPct ? t('discountOf', { percent: formatNumber(discountPct) }) : null,
  );
  const pause = enrolment.pauses.find((item) => !item.endDate || item.endDate >= getToday());
  const lines = [subject === 'class' && formatSlots(enrolment.slots), terms, pause && describePause(pause)];
  const leading = subject === 'student' ? <Avatar name={title} /> : <LevelTile level={enrolment.level} />;
  const subtitles = {
    active: lines.filter(Boolean).join('\n'),
    finished: describeResultMetrics(enrolment) || period,
    cancelled: joinDetails(
      transferredToClassName ? t('movedTo', { className: transferredToClassName }) : t('cancelled'),
      period,
      leavingReason && t(`enrolmentChanges:reasons.${leavingReason}`),
      enrolment.cancellationReason,
    ),
  };

  return (
    <ListRow
      title={title}
      subtitle={subtitles[status]}
      lineCount={pause ? 4 : 2}
      leading={!isNarrowScreen && leading}
      trailing={status === 'finished' ? <ResultBadge result={enrolment.result} /> : undefined}
      action={
        onOpenActions &&
        status === 'active' && (
          <RowMenuButton
            label={t('actionsLabel', { name: title })}
            onPress={() => onOpenActions(enrolment)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
