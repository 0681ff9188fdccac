import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/common/api/types';
import { Notice } from '@/common/components/content/Notice';
import { ListRow } from '@/common/components/lists/ListRow';
import { closeSheetThen } from '@/common/components/sheets/ActionSheet';
import { Sheet } from '@/common/components/sheets/Sheet';
import { formatDuration } from '@/common/format/duration';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { usePermissions } from '@/common/session/usePermissions';
import { PayRateSheet } from './PayRateSheet';

interface UnmarkedLessonsSheetProps {
  lessons: Schemas['UncountedLesson'][];
  onClose(): void;
}

function UnmarkedLessonsSheet({ lessons, onClose }: UnmarkedLessonsSheetProps): ReactElement {
  const { t } = useTranslation('teacherPay');
  const { formatDate } = useFormatter();
  return (
    <Sheet
      layout="rows"
      title={t('month.unmarkedTitle')}
      subtitle={t('month.unmarkedHint')}
      onClose={onClose}
    >
      {lessons.map(({ lessonId, className, date, minutes }) => (
        <ListRow
          key={lessonId}
          title={className}
          subtitle={joinDetails(formatDate(date, 'weekday'), formatDuration(minutes))}
          onPress={() => closeSheetThen(onClose, () => router.push(`/lessons/${lessonId}`))}
        />
      ))}
    </Sheet>
  );
}

/** What the month's total leaves out, each with the way to put it right. */
export function PayMonthNotices({ payMonth }: { payMonth: Schemas['PayMonth'] }): ReactElement {
  const { month, unmarkedLessons, unratedLessons, pendingChangeCount } = payMonth;
  const { t } = useTranslation('teacherPay');
  const canManage = usePermissions().hasPermission('pay.manage');
  const lessonsSheet = useDisclosure();
  const rateSheet = useDisclosure();
  return (
    <>
      {unmarkedLessons.length > 0 && (
        <Notice
          tone="warning"
          message={t('month.unmarked', { count: unmarkedLessons.length })}
          action={{ label: t('month.review'), onPress: lessonsSheet.open }}
        />
      )}
      {unratedLessons.length > 0 && (
        <Notice
          tone="warning"
          message={t('month.unrated', { count: unratedLessons.length })}
          action={
            canManage
              ? { label: t('month.setRate'), needsConnection: true, onPress: rateSheet.open }
              : undefined
          }
        />
      )}
      {pendingChangeCount > 0 && <Notice message={t('month.pending', { count: pendingChangeCount })} />}
      {lessonsSheet.isOpen && <UnmarkedLessonsSheet lessons={unmarkedLessons} onClose={lessonsSheet.close} />}
      {rateSheet.isOpen && (
        <PayRateSheet teacher={payMonth} defaultStartDate={`${month}-01`} onClose={rateSheet.close} />
      )}
    </>
  );
}
