import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/common/api/hooks/useApiMutation';
import type { Schemas } from '@/common/api/types';
import { Button } from '@/common/components/controls/Button';
import { ActionCard } from '@/common/components/layout/ActionCard';
import { playSuccessHaptic } from '@/common/feedback/haptics';
import { showErrorToast, showToast } from '@/common/feedback/toastStore';
import { joinDetails } from '@/common/format/text';
import { useFormatter } from '@/common/format/useFormatter';
import { useDisclosure } from '@/common/hooks/useDisclosure';
import { useCancelMakeUp } from '../hooks/useCancelMakeUp';
import { useStudentLabel } from '../hooks/useStudentLabel';
import { MakeUpLessonSheet } from './MakeUpLessonSheet';

const tileByStatus = {
  not_earned: { icon: 'person-remove-outline', tone: 'neutral' },
  available: { icon: 'swap-horizontal', tone: 'primary' },
  expired: { icon: 'hourglass-outline', tone: 'neutral' },
  booked: { icon: 'calendar-outline', tone: 'info' },
  attended: { icon: 'checkmark-circle-outline', tone: 'success' },
  missed: { icon: 'close-circle-outline', tone: 'error' },
} as const;

/** One absence, with the state of its make-up and what can be done about it. */
export function AbsenceCard({ absence }: { absence: Schemas['Absence'] }): ReactElement {
  const { t } = useTranslation('absences');
  const { formatDate, formatRelativeDate } = useFormatter();
  const studentLabel = useStudentLabel()(absence);
  const lessonSheet = useDisclosure();
  const cancelMakeUp = useCancelMakeUp();
  const { studentId, studentName, makeUp, makeUpStatus, makeUpExpiresOn, allowedActions } = absence;
  const bookMakeUp = useApiMutation('post', '/lessons/{id}/guests', {
    onSuccess({ date, start }) {
      playSuccessHaptic();
      showToast(t('booking.done', { date: formatDate(date, 'weekday'), start }));
    },
    onError: showErrorToast,
  });
  const expiryKey = makeUpStatus === 'expired' ? 'makeUps.expiredOn' : 'makeUps.validUntil';
  const lines = [
    makeUp && joinDetails(formatRelativeDate(makeUp.date), makeUp.start),
    makeUp && joinDetails(makeUp.className, makeUp.teacherName),
    !makeUp && makeUpExpiresOn && t(expiryKey, { date: formatDate(makeUpExpiresOn) }),
    t('makeUps.missedLesson', { className: absence.className, date: formatDate(absence.date) }),
    makeUpStatus === 'not_earned' && allowedActions.length === 0 && t('makeUps.notEarned'),
  ];

  return (
    <ActionCard
      {...tileByStatus[makeUpStatus]}
      title={joinDetails(studentLabel, t(`statuses.${makeUpStatus}`))}
      message={lines.filter(Boolean).join('\n')}
    >
      {allowedActions.includes('bookMakeUp') && (
        <Button
          label={t(makeUpStatus === 'available' ? 'booking.action' : 'booking.grant')}
          variant="tonal"
          size="small"
          needsConnection
          isLoading={bookMakeUp.isPending}
          onPress={lessonSheet.open}
        />
      )}
      {makeUp && allowedActions.includes('cancelMakeUp') && (
        <Button
          label={t('cancel.action')}
          variant="tonal"
          size="small"
          needsConnection
          onPress={() => cancelMakeUp(makeUp.id, studentName)}
        />
      )}
      {lessonSheet.isOpen && (
        <MakeUpLessonSheet
          absence={absence}
          onSelect={(id) =>
            bookMakeUp.mutate({ path: { id }, body: { studentId, missedLessonId: absence.lessonId } })
          }
          onClose={lessonSheet.close}
        />
      )}
    </ActionCard>
  );
}
